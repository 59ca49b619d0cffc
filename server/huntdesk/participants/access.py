"""The participant token, and the checks that redemptions and completions share."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends
from sqlalchemy import exists

from huntdesk.auth.dependencies import BearerToken
from huntdesk.auth.tokens import TokenType, decode_token, encode_token
from huntdesk.errors import ConflictError, UnauthorizedError
from huntdesk.models.hunts import Hunt, HuntStatus
from huntdesk.models.participants import Participant
from huntdesk.models.sales import UnlockCode, UnlockCodeStatus

# A column for a statement that selects from Participant.
IS_REFUNDED = (
    exists()
    .where(UnlockCode.id == Participant.unlock_code_id, UnlockCode.status == UnlockCodeStatus.VOID)
    .label("is_refunded")
)
# Participants learn that a hunt is suspended; the reason is for staff.
IS_SUSPENDED = Hunt.suspension_reason.is_not(None).label("is_suspended")


def issue_participant_token(participant_id: UUID) -> str:
    """The token has no expiry time; `check_hunt_not_archived` ends its validity."""
    return encode_token(TokenType.PARTICIPANT, participant_id, lifetime=None)


async def authenticate_participant(participant_token: BearerToken) -> UUID:
    return UUID(decode_token(TokenType.PARTICIPANT, participant_token)["sub"])


CurrentParticipantId = Annotated[UUID, Depends(authenticate_participant)]


def check_hunt_not_archived(hunt_status: HuntStatus) -> None:
    if hunt_status == HuntStatus.ARCHIVED:
        raise UnauthorizedError(message="This hunt is no longer available")


def check_not_refunded(is_refunded: bool) -> None:
    if is_refunded:
        raise ConflictError("code_void", "This ticket was refunded")


def check_not_suspended(is_suspended: bool) -> None:
    if is_suspended:
        raise ConflictError("hunt_suspended", "This hunt is suspended")
