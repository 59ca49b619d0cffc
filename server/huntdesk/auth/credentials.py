"""Sign-in with an email and a password, and its rate limits."""

from limits import RateLimitItemPerMinute
from sqlalchemy import select

from huntdesk.auth.passwords import verify_password
from huntdesk.auth.schemas import TokensResponse
from huntdesk.auth.sign_ins import create_sign_in
from huntdesk.database import begin_transaction, lock_rows
from huntdesk.errors import UnauthorizedError
from huntdesk.models.auth import Account
from huntdesk.rate_limits import RateLimit, check_rate_limit, record_rate_limit_hit

FAILED_SIGN_INS_PER_EMAIL = RateLimit(
    "failed_sign_ins_per_email",
    RateLimitItemPerMinute(10, 15),
    "Too many failed sign-ins: the limit is 10 in 15 minutes. Try again later.",
)
FAILED_SIGN_INS_PER_ADDRESS = RateLimit(
    "failed_sign_ins_per_address",
    RateLimitItemPerMinute(100, 15),
    "Too many failed sign-ins from this network: the limit is 100 in 15 minutes. Try again later.",
)


def sign_in_with_password(email: str, password: str, client_address: str) -> TokensResponse:
    """Opens its own transaction, so that no row is locked during a Redis call."""
    check_rate_limit(FAILED_SIGN_INS_PER_EMAIL, email, client_address)
    check_rate_limit(FAILED_SIGN_INS_PER_ADDRESS, client_address)
    with begin_transaction() as session:
        # Without the lock, a sign-in with the old password could outlive a concurrent reset.
        account = session.scalar(lock_rows(select(Account).where(Account.email == email)))
        is_password_valid = verify_password(password, account.password_hash if account else None)
        if account and is_password_valid:
            return create_sign_in(session, account.id)
    record_rate_limit_hit(FAILED_SIGN_INS_PER_EMAIL, email, client_address)
    record_rate_limit_hit(FAILED_SIGN_INS_PER_ADDRESS, client_address)
    raise UnauthorizedError("invalid_credentials", "Wrong email or password")
