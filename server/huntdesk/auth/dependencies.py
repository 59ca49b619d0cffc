"""Authentication of staff requests, and role checks."""

from collections.abc import AsyncIterator
from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import bindparam, select

from huntdesk.auth.tokens import TokenType, decode_token
from huntdesk.database import get_engine
from huntdesk.errors import ForbiddenError, NoStaffAccessError, UnauthorizedError
from huntdesk.models.auth import SignIn
from huntdesk.models.staff import StaffProfile, StaffRole, StaffStatus

SELECT_SIGNED_IN_PROFILE = (
    select(StaffProfile.id, StaffProfile.role, StaffProfile.status)
    .select_from(SignIn)
    .outerjoin(StaffProfile, StaffProfile.account_id == SignIn.account_id)
    .where(SignIn.id == bindparam("sign_in_id"))
)


@dataclass(frozen=True)
class AuthenticatedStaff:
    id: UUID
    role: StaffRole
    sign_in_id: UUID

    @property
    def is_manager(self) -> bool:
        """A manager is an Operator or a Director."""
        return self.role in (StaffRole.DIRECTOR, StaffRole.OPERATOR)


async def get_bearer_token(
    credentials: Annotated[
        HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
    ],
) -> str:
    if credentials is None:
        raise UnauthorizedError(message="Sign in to continue")
    return credentials.credentials


BearerToken = Annotated[str, Depends(get_bearer_token)]


def load_signed_in_staff(sign_in_id: UUID) -> AuthenticatedStaff:
    """Read the profile on every request, so a suspension or a role change applies at once."""
    with get_engine().connect() as connection:
        profile = connection.execute(SELECT_SIGNED_IN_PROFILE, {"sign_in_id": sign_in_id}).first()
    if profile is None:
        raise UnauthorizedError
    if profile.status != StaffStatus.ACTIVE:
        raise NoStaffAccessError
    return AuthenticatedStaff(profile.id, profile.role, sign_in_id)


def authenticate_staff(access_token: BearerToken) -> AuthenticatedStaff:
    return load_signed_in_staff(UUID(decode_token(TokenType.ACCESS, access_token)["sub"]))


async def acquire_request_slot() -> AsyncIterator[None]:
    yield


# A request enters the queue of the 40 worker threads three times. This limit keeps that queue
# short, so finished results do not accumulate in memory, and leaves threads for participants.
RequestSlot = Annotated[None, Depends(acquire_request_slot, scope="function", max_concurrency=30)]


def admit_staff_request(access_token: BearerToken, _slot: RequestSlot) -> AuthenticatedStaff:
    return authenticate_staff(access_token)


CurrentStaff = Annotated[AuthenticatedStaff, Depends(admit_staff_request)]


async def require_manager(staff: CurrentStaff) -> AuthenticatedStaff:
    if not staff.is_manager:
        raise ForbiddenError("Only Operators and Directors can do this")
    return staff


async def require_director(staff: CurrentStaff) -> AuthenticatedStaff:
    if staff.role != StaffRole.DIRECTOR:
        raise ForbiddenError("Only Directors can do this")
    return staff


CurrentManager = Annotated[AuthenticatedStaff, Depends(require_manager)]
CurrentDirector = Annotated[AuthenticatedStaff, Depends(require_director)]
