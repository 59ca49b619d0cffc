"""The definition of a completed stop, and the stored progress that follows from it."""

from collections import Counter
from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from uuid import UUID

from sqlalchemy import Select, bindparam, case, func, select, true
from sqlalchemy.orm import Session

from huntdesk.database import lock_rows
from huntdesk.json_rows import build_json_row
from huntdesk.live.publisher import publish_after_commit
from huntdesk.live.schemas import ParticipantMessage
from huntdesk.models.challenges import Challenge, ChallengeStatus
from huntdesk.models.participants import Completion, Participant
from huntdesk.models.stops import Stop
from huntdesk.participants.schemas import ParticipantResponse

IS_APPROVED = Challenge.status == ChallengeStatus.APPROVED
# MySQL uses an index for `= true`, but not for `IS true`.
IS_ACTIVE = Completion.is_active == true()

PARTICIPANT_JSON = build_json_row(*Participant.__table__.columns[*ParticipantResponse.model_fields])

APPROVED_COUNT = func.count(case((IS_APPROVED, 1)))
APPROVED_COUNTS_BY_STOP = (
    select(Challenge.stop_id, APPROVED_COUNT.label("approved_count"))
    .join(Stop)
    .where(Stop.hunt_id == bindparam("hunt_id"))
    .group_by(Challenge.stop_id)
    .subquery()
)
# A stop is completed when the participant has a completion there and no approved challenge left.
SELECT_COMPLETED_STOPS = (
    select(Completion.participant_id, Completion.stop_id)
    .join(Challenge)
    .join(APPROVED_COUNTS_BY_STOP, APPROVED_COUNTS_BY_STOP.c.stop_id == Completion.stop_id)
    .where(Completion.hunt_id == bindparam("hunt_id"), IS_ACTIVE)
    .group_by(Completion.stop_id, Completion.participant_id)
    .having(func.max(APPROVED_COUNTS_BY_STOP.c.approved_count) == APPROVED_COUNT)
)
SELECT_OWN_COMPLETED_STOPS = SELECT_COMPLETED_STOPS.where(
    Completion.participant_id == bindparam("participant_id")
)
SELECT_STOP_COUNT = select(func.count()).where(Stop.hunt_id == bindparam("hunt_id"))


def select_completed_stops(hunt_id: UUID) -> Select[UUID, UUID]:
    return SELECT_COMPLETED_STOPS.params(hunt_id=hunt_id)


def find_completed_stop_ids(session: Session, participant: Participant) -> set[UUID]:
    parameters = {"hunt_id": participant.hunt_id, "participant_id": participant.id}
    return {row.stop_id for row in session.execute(SELECT_OWN_COMPLETED_STOPS, parameters)}


def count_stops(session: Session, hunt_id: UUID) -> int:
    return session.scalars(SELECT_STOP_COUNT, {"hunt_id": hunt_id}).one()


def set_progress(participant: Participant, completed_stop_count: int, stop_count: int) -> None:
    """A participant finishes at their latest completion, which is at `xp_reached_at`."""
    participant.completed_stop_count = completed_stop_count
    is_finished = stop_count > 0 and completed_stop_count == stop_count
    participant.finished_at = participant.xp_reached_at if is_finished else None


def publish_participants(
    session: Session, hunt_id: UUID, participants: Iterable[Participant]
) -> None:
    messages = [
        ParticipantMessage(type="participant", participant=ParticipantResponse.model_validate(item))
        for item in participants
    ]
    publish_after_commit(session, hunt_id, *messages)


@contextmanager
def recompute_progress_after(session: Session, hunt_id: UUID) -> Iterator[None]:
    """Wrap a change to the stops or challenges of the locked hunt `hunt_id`.

    A completion locks its participant, then its challenge through the foreign key. Locking every
    participant before the block keeps that order, and excludes completions until the commit.
    """
    statement = lock_rows(select(Participant).where(Participant.hunt_id == hunt_id))
    participants = session.scalars(statement).all()
    yield
    session.flush()
    stop_count = count_stops(session, hunt_id)
    completed_stop_counts = Counter(session.scalars(select_completed_stops(hunt_id)))
    changed_participants = []
    for participant in participants:
        set_progress(participant, completed_stop_counts[participant.id], stop_count)
        if session.is_modified(participant):
            participant.version += 1
            changed_participants.append(participant)
    publish_participants(session, hunt_id, changed_participants)
