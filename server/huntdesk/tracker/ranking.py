"""The ranking of a hunt, and its progress by stop."""

from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.orm import Session

from huntdesk.json_rows import fetch_json_rows
from huntdesk.models.participants import Participant
from huntdesk.models.stops import Stop
from huntdesk.pagination import build_single_page
from huntdesk.participants.progress import COMPLETED_STOPS, SELECT_PARTICIPANTS
from huntdesk.participants.schemas import ParticipantResponse
from huntdesk.schemas import Page
from huntdesk.tracker.schemas import StopProgressResponse

RANK_ORDER = (
    Participant.xp_total.desc(),
    Participant.xp_reached_at,
    Participant.joined_at,
    Participant.id,
)
SELECT_RANKED_PARTICIPANTS = SELECT_PARTICIPANTS.order_by(*RANK_ORDER)
RANKS = (
    select(Participant.id, func.row_number().over(order_by=RANK_ORDER).label("rank"))
    .where(Participant.hunt_id == bindparam("hunt_id"))
    .subquery()
)
SELECT_RANK = select(RANKS.c.rank).where(RANKS.c.id == bindparam("participant_id"))

COUNTS_BY_STOP = (
    select(COMPLETED_STOPS.c.stop_id, func.count().label("participant_count"))
    .group_by(COMPLETED_STOPS.c.stop_id)
    .subquery()
)
SELECT_STOP_PROGRESS = (
    select(
        Stop.id.label("stop_id"),
        func.coalesce(COUNTS_BY_STOP.c.participant_count, 0).label("completed_participant_count"),
    )
    .outerjoin(COUNTS_BY_STOP, COUNTS_BY_STOP.c.stop_id == Stop.id)
    .where(Stop.hunt_id == bindparam("hunt_id"))
    .order_by(Stop.order)
)


def list_ranked_participants(session: Session, hunt_id: UUID) -> Page[ParticipantResponse]:
    participants = fetch_json_rows(
        session, SELECT_RANKED_PARTICIPANTS, ParticipantResponse, {"hunt_id": hunt_id}
    )
    return Page(items=participants, next_cursor=None)


def get_rank(session: Session, participant: Participant) -> int:
    parameters = {"hunt_id": participant.hunt_id, "participant_id": participant.id}
    return int(session.scalars(SELECT_RANK, parameters).one())


def list_stop_progress(session: Session, hunt_id: UUID) -> Page[StopProgressResponse]:
    rows = session.execute(SELECT_STOP_PROGRESS, {"hunt_id": hunt_id})
    return build_single_page(StopProgressResponse, rows)
