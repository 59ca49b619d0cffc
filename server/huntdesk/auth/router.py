from fastapi import APIRouter, Request, Response
from fastapi.responses import HTMLResponse

from huntdesk.auth import credentials, password_changes, sign_ins, sso
from huntdesk.auth.dependencies import CurrentStaff
from huntdesk.auth.link_pages import render_link_page
from huntdesk.auth.links import LINK_PATHS
from huntdesk.auth.passwords import SERIALIZED_HASHING
from huntdesk.auth.schemas import (
    ChangePasswordRequest,
    LoginRequest,
    PasswordResetRequest,
    RefreshTokenRequest,
    SetPasswordRequest,
    SsoRequest,
    TokensResponse,
)
from huntdesk.auth.sso_tokens import verify_sso_token
from huntdesk.database import begin_transaction
from huntdesk.errors import UnauthorizedError
from huntdesk.models.auth import LinkType
from huntdesk.rate_limits import get_client_address

router = APIRouter(tags=["auth"])


@router.post("/auth/login", dependencies=[SERIALIZED_HASHING])
def sign_in_with_password(body: LoginRequest, request: Request) -> TokensResponse:
    return credentials.sign_in_with_password(body.email, body.password, get_client_address(request))


@router.post("/auth/sso")
def sign_in_with_sso(body: SsoRequest) -> TokensResponse:
    claims = verify_sso_token(body.token)
    with begin_transaction() as session:
        return sso.sign_in_with_claims(session, claims)


@router.post("/auth/refresh")
def refresh_tokens(body: RefreshTokenRequest) -> TokensResponse:
    with begin_transaction() as session:
        tokens = sign_ins.rotate_refresh_token(session, body.refresh_token)
    if tokens is None:
        raise UnauthorizedError
    return tokens


@router.post("/auth/logout", status_code=204)
def revoke_sign_in(body: RefreshTokenRequest) -> None:
    with begin_transaction() as session:
        sign_ins.revoke_sign_in(session, body.refresh_token)


@router.post("/auth/invitations/accept", dependencies=[SERIALIZED_HASHING])
def accept_invitation(body: SetPasswordRequest) -> TokensResponse:
    with begin_transaction() as session:
        return password_changes.accept_invitation(session, body)


@router.post("/auth/password-resets", status_code=202, response_class=Response)
def request_password_reset(body: PasswordResetRequest) -> None:
    with begin_transaction() as session:
        password_changes.request_password_reset(session, body.email)


@router.post("/auth/password-resets/confirm", status_code=204, dependencies=[SERIALIZED_HASHING])
def confirm_password_reset(body: SetPasswordRequest) -> None:
    with begin_transaction() as session:
        password_changes.confirm_password_reset(session, body)


@router.put("/me/password", status_code=204, dependencies=[SERIALIZED_HASHING])
def change_password(staff: CurrentStaff, body: ChangePasswordRequest) -> None:
    with begin_transaction() as session:
        password_changes.change_password(session, staff, body)


@router.get(f"/{LINK_PATHS[LinkType.INVITATION]}", include_in_schema=False)
def get_invitation_page(token: str = "") -> HTMLResponse:
    with begin_transaction() as session:
        return render_link_page(session, LinkType.INVITATION, token)


@router.get(f"/{LINK_PATHS[LinkType.PASSWORD_RESET]}", include_in_schema=False)
def get_password_reset_page(token: str = "") -> HTMLResponse:
    with begin_transaction() as session:
        return render_link_page(session, LinkType.PASSWORD_RESET, token)
