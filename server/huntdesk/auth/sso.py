"""Sign-in with the verified claims of an SSO link token."""

from sqlalchemy import insert, select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from huntdesk.auth.links import lock_account
from huntdesk.auth.schemas import TokensResponse
from huntdesk.auth.sign_ins import create_sign_in
from huntdesk.auth.sso_tokens import InvalidSsoLinkError, SsoClaims
from huntdesk.auth.tokens import hash_token
from huntdesk.clock import get_current_time
from huntdesk.errors import NoStaffAccessError
from huntdesk.models.auth import Account, UsedSsoToken


def bind_account(session: Session, claims: SsoClaims) -> Account:
    """Lock and return the account of `sub`. A first use finds the account by its verified email."""
    account_id = session.scalar(select(Account.id).where(Account.auth_subject == claims.sub))
    if account_id is None and claims.email_verified:
        account_id = session.scalar(select(Account.id).where(Account.email == claims.email))
    if account_id is None:
        raise NoStaffAccessError
    account = lock_account(session, account_id)
    if account.sso_bound_at is None:
        account.auth_subject = claims.sub
        account.sso_bound_at = get_current_time()
    elif account.auth_subject != claims.sub:
        raise NoStaffAccessError
    return account


def mark_token_used(session: Session, claims: SsoClaims) -> None:
    statement = insert(UsedSsoToken).values(jti_hash=hash_token(claims.jti), expires_at=claims.exp)
    try:
        session.execute(statement)
    except IntegrityError as error:
        raise InvalidSsoLinkError from error


def sign_in_with_claims(session: Session, claims: SsoClaims) -> TokensResponse:
    account = bind_account(session, claims)
    mark_token_used(session, claims)
    return create_sign_in(session, account.id)
