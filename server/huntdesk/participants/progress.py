"""The definition of a completed stop, and the stored progress that follows from it."""

from collections import defaultdict
from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from uuid import UUID

from sqlalchemy import ColumnElement, Select, bindparam, case, func, select, true, update
from sqlalchemy.orm import Session

from huntdesk.database import lock_rows
from huntdesk.json_rows import build_json_row, fetch_json_rows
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

SELECT_PARTICIPANTS = select(PARTICIPANT_JSON).where(Participant.hunt_id == bindparam("hunt_id"))
SELECT_STOP_COUNT = select(func.count()).where(Stop.hunt_id == bindparam("hunt_id"))

SELECT_APPROVED_IDS = (
    select(Challenge.id).join(Stop).where(Stop.hunt_id == bindparam("hunt_id"), IS_APPROVED)
)
APPROVED_COUNTS_BY_STOP = (
    select(Challenge.stop_id, func.count(case((IS_APPROVED, 1))).label("approved_count"))
    .join(Stop)
    .where(Stop.hunt_id == bindparam("hunt_id"))
    .group_by(Challenge.stop_id)
    .subquery()
)


def select_completed_stops(*completion_conditions: ColumnElement[bool]) -> Select[UUID, UUID]:
    """Select pairs of participant_id and stop_id. The statement takes the parameter hunt_id.

    A stop is completed when the participant has a completion there and no approved challenge left.
    """
    keys = (Completion.stop_id, Completion.participant_id)
    # A subquery instead of a join lets MySQL group in index order.
    approved_count = func.count(case((Completion.challenge_id.in_(SELECT_APPROVED_IDS), 1)))
    counts = (
        select(*keys, approved_count.label("approved_count"))
        .where(IS_ACTIVE, *completion_conditions)
        .group_by(*keys)
        .subquery()
    )
    return (
        select(counts.c.participant_id, counts.c.stop_id)
        .join(APPROVED_COUNTS_BY_STOP, APPROVED_COUNTS_BY_STOP.c.stop_id == counts.c.stop_id)
        .where(counts.c.approved_count == APPROVED_COUNTS_BY_STOP.c.approved_count)
    )


SELECT_OWN_COMPLETED_STOPS = select_completed_stops(
    Completion.participant_id == bindparam("participant_id")
)
COMPLETED_STOPS = select_completed_stops(Completion.hunt_id == bindparam("hunt_id")).subquery()
SELECT_COMPLETED_STOP_COUNTS = select(COMPLETED_STOPS.c.participant_id, func.count()).group_by(
    COMPLETED_STOPS.c.participant_id
)


def find_completed_stop_ids(session: Session, participant: Participant) -> set[UUID]:
    parameters = {"hunt_id": participant.hunt_id, "participant_id": participant.id}
    return {row.stop_id for row in session.execute(SELECT_OWN_COMPLETED_STOPS, parameters)}


def count_stops(session: Session, hunt_id: UUID) -> int:
    return session.scalars(SELECT_STOP_COUNT, {"hunt_id": hunt_id}).one()


def set_progress(
    participant: Participant | ParticipantResponse, completed_stop_count: int, stop_count: int
) -> None:
    """A participant finishes at their latest completion, which is at `xp_reached_at`."""
    participant.completed_stop_count = completed_stop_count
    is_finished = stop_count > 0 and completed_stop_count == stop_count
    participant.finished_at = participant.xp_reached_at if is_finished else None


def publish_participants(
    session: Session, hunt_id: UUID, participants: Iterable[Participant | ParticipantResponse]
) -> None:
    messages = [
        ParticipantMessage(type="participant", participant=ParticipantResponse.model_validate(item))
        for item in participants
    ]
    publish_after_commit(session, hunt_id, *messages)


def store_progress(session: Session, participants: Iterable[ParticipantResponse]) -> None:
    """Write the results of `set_progress`, with one statement for each distinct result."""
    ids_by_progress = defaultdict(list)
    for participant in participants:
        is_finished = participant.finished_at is not None
        ids_by_progress[participant.completed_stop_count, is_finished].append(participant.id)
    for (completed_stop_count, is_finished), participant_ids in ids_by_progress.items():
        session.execute(
            update(Participant)
            .where(Participant.id.in_(participant_ids))
            .values(
                completed_stop_count=completed_stop_count,
                finished_at=Participant.xp_reached_at if is_finished else None,
                version=Participant.version + 1,
            )
        )


@contextmanager
def recompute_progress_after(session: Session, hunt_id: UUID) -> Iterator[None]:
    """Wrap a change to the stops or challenges of the locked hunt `hunt_id`.

    A completion locks its participant, then its challenge through the foreign key. Locking every
    participant before the block keeps that order, and excludes completions until the commit.
    """
    parameters = {"hunt_id": hunt_id}
    statement = lock_rows(SELECT_PARTICIPANTS)
    participants = fetch_json_rows(session, statement, ParticipantResponse, parameters)
    yield
    session.flush()
    stop_count = count_stops(session, hunt_id)
    completed_stop_counts = dict(session.execute(SELECT_COMPLETED_STOP_COUNTS, parameters).all())
    changed_participants = []
    for participant in participants:
        previous_progress = (participant.completed_stop_count, participant.finished_at)
        set_progress(participant, completed_stop_counts.get(participant.id, 0), stop_count)
        if (participant.completed_stop_count, participant.finished_at) != previous_progress:
            participant.version += 1
            changed_participants.append(participant)
    store_progress(session, changed_participants)
    publish_participants(session, hunt_id, changed_participants)
