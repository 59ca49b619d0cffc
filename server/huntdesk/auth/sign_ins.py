"""Creation, rotation and revocation of sign-ins."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from huntdesk.auth.schemas import TokensResponse
from huntdesk.auth.tokens import TokenType, decode_token, encode_token
from huntdesk.clock import get_current_time
from huntdesk.database import lock_rows
from huntdesk.models.auth import SignIn

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
REFRESH_TOKEN_LIFETIME = timedelta(days=30)


def issue_tokens(sign_in: SignIn) -> TokensResponse:
    return TokensResponse(
        access_token=encode_token(TokenType.ACCESS, sign_in.id, ACCESS_TOKEN_LIFETIME),
        refresh_token=encode_token(
            TokenType.REFRESH, sign_in.id, REFRESH_TOKEN_LIFETIME, generation=sign_in.generation
        ),
    )


def create_sign_in(session: Session, account_id: UUID) -> TokensResponse:
    sign_in = SignIn(account_id=account_id, expires_at=get_current_time() + REFRESH_TOKEN_LIFETIME)
    session.add(sign_in)
    session.flush()
    return issue_tokens(sign_in)


def rotate_refresh_token(session: Session, refresh_token: str) -> TokensResponse | None:
    """Return new tokens, or None if the sign-in is revoked. The caller commits in both cases.

    The previous generation stays valid until its successor is used, so a client whose response
    was lost can retry. An older generation implies a second holder, and revokes the sign-in.
    """
    claims = decode_token(TokenType.REFRESH, refresh_token)
    sign_in = session.scalar(lock_rows(select(SignIn).where(SignIn.id == UUID(claims["sub"]))))
    if sign_in is None:
        return None
    if claims["generation"] < sign_in.generation - 1:
        session.delete(sign_in)
        return None
    sign_in.generation = claims["generation"] + 1
    sign_in.expires_at = get_current_time() + REFRESH_TOKEN_LIFETIME
    return issue_tokens(sign_in)


def revoke_sign_in(session: Session, refresh_token: str) -> None:
    claims = decode_token(TokenType.REFRESH, refresh_token)
    session.execute(delete(SignIn).where(SignIn.id == UUID(claims["sub"])))
