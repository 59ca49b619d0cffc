from fastapi import APIRouter, Request

from huntdesk.auth import sign_ins
from huntdesk.auth.credentials import verify_credentials
from huntdesk.auth.passwords import SERIALIZED_HASHING
from huntdesk.auth.schemas import LoginRequest, RefreshTokenRequest, TokensResponse
from huntdesk.database import begin_transaction
from huntdesk.errors import UnauthorizedError
from huntdesk.rate_limits import get_client_address

router = APIRouter(tags=["auth"])


@router.post("/auth/login", dependencies=[SERIALIZED_HASHING])
def sign_in_with_password(body: LoginRequest, request: Request) -> TokensResponse:
    account_id = verify_credentials(body.email, body.password, get_client_address(request))
    with begin_transaction() as session:
        return sign_ins.create_sign_in(session, account_id)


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
