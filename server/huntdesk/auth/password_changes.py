"""Setting a password: by invitation, by reset link, or with the current password."""

from uuid import UUID

from limits import RateLimitItemPerHour, RateLimitItemPerMinute
from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from huntdesk.audit.service import record_audit_event
from huntdesk.auth.dependencies import AuthenticatedStaff
from huntdesk.auth.links import lock_account, lock_link_account, revoke_links
from huntdesk.auth.passwords import hash_password, verify_password
from huntdesk.auth.schemas import ChangePasswordRequest, SetPasswordRequest, TokensResponse
from huntdesk.auth.sign_ins import create_sign_in
from huntdesk.errors import FieldConflictError
from huntdesk.mail.outbox import queue_mail
from huntdesk.models.auth import HAS_CREDENTIALS, Account, LinkType, SignIn
from huntdesk.models.staff import StaffProfile, StaffStatus
from huntdesk.rate_limits import (
    RateLimit,
    check_rate_limit,
    consume_rate_limit,
    record_rate_limit_hit,
)

RESET_REQUESTS_PER_EMAIL = RateLimit(
    "reset_requests_per_email",
    RateLimitItemPerHour(5),
    "Too many reset requests for this email: the limit is 5 an hour. Try again later.",
)
FAILED_PASSWORD_CHANGES = RateLimit(
    "failed_password_changes",
    RateLimitItemPerMinute(10, 15),
    "Too many wrong passwords: the limit is 10 in 15 minutes. Try again later.",
)


def set_password(
    session: Session,
    account: Account,
    password: str,
    audit_action: str,
    current_sign_in_id: UUID | None = None,
) -> None:
    """Also revokes the locked account's links, and its sign-ins except `current_sign_in_id`."""
    account.password_hash = hash_password(password)
    revoke_links(session, account)
    session.execute(
        delete(SignIn).where(SignIn.account_id == account.id, SignIn.id != current_sign_in_id)
    )
    profile = session.scalars(select(StaffProfile).filter_by(account_id=account.id)).one()
    record_audit_event(session, profile.id, audit_action, profile.id, profile.name)


def accept_invitation(session: Session, request: SetPasswordRequest) -> TokensResponse:
    account = lock_link_account(session, LinkType.INVITATION, request.token)
    set_password(session, account, request.password, "staff.invitation_accepted")
    return create_sign_in(session, account.id)


def request_password_reset(session: Session, email: str) -> None:
    """Mail only active staff with credentials, so a reset cannot replace an expired invitation."""
    consume_rate_limit(RESET_REQUESTS_PER_EMAIL, email)
    account_id = session.scalar(
        select(Account.id)
        .join(StaffProfile)
        .where(Account.email == email, HAS_CREDENTIALS, StaffProfile.status == StaffStatus.ACTIVE)
    )
    if account_id:
        queue_mail(session, lock_account(session, account_id), LinkType.PASSWORD_RESET)


def confirm_password_reset(session: Session, request: SetPasswordRequest) -> None:
    account = lock_link_account(session, LinkType.PASSWORD_RESET, request.token)
    set_password(session, account, request.password, "staff.password_reset")


def change_password(
    session: Session, staff: AuthenticatedStaff, request: ChangePasswordRequest
) -> None:
    check_rate_limit(FAILED_PASSWORD_CHANGES, staff.id)
    account = lock_account(session, session.get_one(StaffProfile, staff.id).account_id)
    if not verify_password(request.current_password, account.password_hash):
        record_rate_limit_hit(FAILED_PASSWORD_CHANGES, staff.id)
        # Not a 401, on which the app signs the user out.
        message = "This isn't your current password"
        raise FieldConflictError("incorrect_password", "currentPassword", message)
    set_password(session, account, request.new_password, "staff.password_changed", staff.sign_in_id)
