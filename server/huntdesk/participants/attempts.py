"""Locks a participant and reads, in one statement, what an attempt at a challenge depends on."""

from datetime import datetime
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import bindparam, func, select
from sqlalchemy.orm import Session, aliased

from huntdesk.errors import ConflictError, NotFoundError, UnauthorizedError
from huntdesk.json_rows import build_json_row
from huntdesk.models.challenges import Challenge, ChallengeStatus, ChallengeType
from huntdesk.models.hunts import Hunt, HuntStatus
from huntdesk.models.participants import Completion, Participant, WrongAnswer
from huntdesk.models.stops import Stop
from huntdesk.participants import access
from huntdesk.participants.progress import IS_ACTIVE, IS_APPROVED, PARTICIPANT_JSON
from huntdesk.participants.schemas import ParticipantResponse

MAX_WRONG_ANSWERS_PER_MINUTE = 10

NOT_LIVE_MESSAGES = {
    HuntStatus.PUBLISHED: "This hunt hasn't started yet",
    HuntStatus.PAUSED: "This hunt is paused",
}


class Attempt(BaseModel):
    participant: ParticipantResponse
    is_refunded: bool
    hunt_status: HuntStatus
    is_suspended: bool
    stop_count: int
    stop_id: UUID
    lat: float
    lng: float
    radius_m: int
    challenge_id: UUID
    challenge_type: ChallengeType
    challenge_version: int
    is_approved: bool
    expected_answer: str
    xp: int
    # The participant's active completion of this challenge.
    completion_id: UUID | None
    # Approved challenges at this stop that the participant has not completed.
    remaining_challenge_count: int
    # Time of the oldest of the last MAX_WRONG_ANSWERS_PER_MINUTE wrong answers, if that many exist.
    rate_limit_window_start: datetime | None


LOCK_PARTICIPANT = (
    select(Participant.id).where(Participant.id == bindparam("participant_id")).with_for_update()
)

SELECT_OWN_COMPLETIONS = (
    select(Completion.id)
    .where(Completion.participant_id == bindparam("participant_id"), IS_ACTIVE)
    .correlate_except(Completion)
)
StopChallenge = aliased(Challenge)
SELECT_REMAINING_CHALLENGE_COUNT = select(func.count()).where(
    StopChallenge.stop_id == Stop.id,
    StopChallenge.status == ChallengeStatus.APPROVED,
    ~SELECT_OWN_COMPLETIONS.where(Completion.challenge_id == StopChallenge.id).exists(),
)
SELECT_RATE_LIMIT_WINDOW_START = (
    select(WrongAnswer.created_at)
    .where(
        WrongAnswer.participant_id == bindparam("participant_id"),
        WrongAnswer.challenge_id == bindparam("challenge_id"),
    )
    .order_by(WrongAnswer.created_at.desc())
    .offset(MAX_WRONG_ANSWERS_PER_MINUTE - 1)
    .limit(1)
)
ATTEMPT_JSON = build_json_row(
    PARTICIPANT_JSON.label("participant"),
    access.IS_REFUNDED,
    Hunt.status.label("hunt_status"),
    access.IS_SUSPENDED,
    select(func.count()).where(Stop.hunt_id == Hunt.id).correlate(Hunt).label("stop_count"),
    Challenge.stop_id,
    Stop.lat,
    Stop.lng,
    Stop.radius_m,
    Challenge.id.label("challenge_id"),
    Challenge.type.label("challenge_type"),
    Challenge.version.label("challenge_version"),
    IS_APPROVED.label("is_approved"),
    func.coalesce(Challenge.answer, "").label("expected_answer"),
    Challenge.xp,
    SELECT_OWN_COMPLETIONS.where(Completion.challenge_id == Challenge.id).label("completion_id"),
    SELECT_REMAINING_CHALLENGE_COUNT.label("remaining_challenge_count"),
    SELECT_RATE_LIMIT_WINDOW_START.label("rate_limit_window_start"),
)
SELECT_ATTEMPT = (
    select(ATTEMPT_JSON)
    .join_from(Challenge, Stop)
    .join(Hunt, Hunt.id == Stop.hunt_id)
    .join(Participant, Participant.hunt_id == Hunt.id)
    .where(Challenge.id == bindparam("challenge_id"), Participant.id == bindparam("participant_id"))
)


def check_challenge_playable(attempt: Attempt) -> None:
    if not attempt.is_approved:
        raise NotFoundError("challenge")
    if attempt.hunt_status != HuntStatus.LIVE:
        message = NOT_LIVE_MESSAGES.get(attempt.hunt_status, "This hunt has ended")
        raise ConflictError("hunt_not_live", message)
    access.check_not_suspended(attempt.is_suspended)


def begin_attempt(session: Session, participant_id: UUID, challenge_id: UUID) -> Attempt:
    """Raise unless the challenge is playable or already completed. Takes no lock on the hunt."""
    connection = session.connection()
    parameters = {"participant_id": participant_id, "challenge_id": challenge_id}
    if connection.scalar(LOCK_PARTICIPANT, parameters) is None:
        raise UnauthorizedError
    # A second statement, so that its snapshot includes the commit of the previous lock holder.
    document = connection.scalar(SELECT_ATTEMPT, parameters)
    if document is None:
        raise NotFoundError("challenge")
    attempt = Attempt.model_validate_json(document)
    access.check_hunt_not_archived(attempt.hunt_status)
    access.check_not_refunded(attempt.is_refunded)
    if attempt.completion_id is None:
        check_challenge_playable(attempt)
    return attempt
