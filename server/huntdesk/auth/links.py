"""Single-use links that set a password. Lock the account before changing its links or mail."""

import secrets
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from huntdesk.auth.tokens import hash_token
from huntdesk.clock import get_current_time
from huntdesk.database import lock_rows
from huntdesk.errors import UnauthorizedError
from huntdesk.models.auth import Account, LinkToken, LinkType
from huntdesk.models.mail import OutboxMail
from huntdesk.settings import get_settings

LINK_LIFETIMES = {
    LinkType.INVITATION: timedelta(days=7),
    LinkType.PASSWORD_RESET: timedelta(hours=1),
}
# The same path follows PUBLIC_URL in the mail and huntdesk:// on the page.
LINK_PATHS = {
    LinkType.INVITATION: "accept-invitation",
    LinkType.PASSWORD_RESET: "reset-password",
}
INVALID_LINK_MESSAGES = {
    LinkType.INVITATION: (
        "This invitation has expired or was already used. If you've set your password, sign in. "
        "Otherwise ask a Director to send a new invitation."
    ),
    LinkType.PASSWORD_RESET: (
        "This reset link has expired or was already used. "
        "Choose “Forgot password” on the sign-in screen to get a new one."
    ),
}


def lock_account(session: Session, account_id: UUID) -> Account:
    return session.scalars(lock_rows(select(Account).where(Account.id == account_id))).one()


def create_link(session: Session, account_id: UUID, link_type: LinkType) -> str:
    """Return the URL of a new link. Only the hash of its token is stored."""
    token = secrets.token_hex(32)
    session.add(
        LinkToken(
            token_hash=hash_token(token),
            account_id=account_id,
            type=link_type,
            expires_at=get_current_time() + LINK_LIFETIMES[link_type],
        )
    )
    return f"{get_settings().public_url}/{LINK_PATHS[link_type]}?token={token}"


def find_link_account_id(session: Session, link_type: LinkType, token: str) -> UUID | None:
    return session.scalar(
        select(LinkToken.account_id).where(
            LinkToken.token_hash == hash_token(token),
            LinkToken.type == link_type,
            LinkToken.expires_at > get_current_time(),
        )
    )


def lock_link_account(session: Session, link_type: LinkType, token: str) -> Account:
    """Lock and return the account of `token`, or raise invalid_link."""
    if account_id := find_link_account_id(session, link_type, token):
        account = lock_account(session, account_id)
        # A concurrent request can use the token while this one waits for the lock.
        if find_link_account_id(session, link_type, token):
            return account
    raise UnauthorizedError("invalid_link", INVALID_LINK_MESSAGES[link_type])


def revoke_links(session: Session, account: Account) -> None:
    """Revoke the links of the locked `account`, including those not yet mailed."""
    session.execute(delete(LinkToken).where(LinkToken.account_id == account.id))
    session.execute(delete(OutboxMail).where(OutboxMail.account_id == account.id))
