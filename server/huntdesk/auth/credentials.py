"""Verification of an email and a password, with its rate limits."""

from uuid import UUID

from limits import RateLimitItemPerMinute
from sqlalchemy import select

from huntdesk.auth.passwords import verify_password
from huntdesk.database import begin_transaction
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


def verify_credentials(email: str, password: str, client_address: str) -> UUID:
    """Return the account id. Holds no database connection while it hashes `password`."""
    check_rate_limit(FAILED_SIGN_INS_PER_EMAIL, email, client_address)
    check_rate_limit(FAILED_SIGN_INS_PER_ADDRESS, client_address)
    with begin_transaction() as session:
        account = session.scalar(select(Account).where(Account.email == email))
    is_password_valid = verify_password(password, account.password_hash if account else None)
    if account is None or not is_password_valid:
        record_rate_limit_hit(FAILED_SIGN_INS_PER_EMAIL, email, client_address)
        record_rate_limit_hit(FAILED_SIGN_INS_PER_ADDRESS, client_address)
        raise UnauthorizedError("invalid_credentials", "Wrong email or password")
    return account.id
