"""The ranking of a hunt, and its progress by stop."""

from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.orm import Session

from huntdesk.models.participants import Participant
from huntdesk.models.stops import Stop
from huntdesk.pagination import build_single_page
from huntdesk.participants.progress import PARTICIPANT_JSON, SELECT_COMPLETED_STOPS
from huntdesk.participants.schemas import ParticipantResponse
from huntdesk.schemas import Page
from huntdesk.tracker.schemas import StopProgressResponse

RANK_ORDER = (
    Participant.xp_total.desc(),
    Participant.xp_reached_at,
    Participant.joined_at,
    Participant.id,
)
IS_IN_HUNT = Participant.hunt_id == bindparam("hunt_id")
SELECT_RANKED_PARTICIPANTS = select(PARTICIPANT_JSON).where(IS_IN_HUNT).order_by(*RANK_ORDER)
RANKS = (
    select(Participant.id, func.row_number().over(order_by=RANK_ORDER).label("rank"))
    .where(IS_IN_HUNT)
    .subquery()
)
SELECT_RANK = select(RANKS.c.rank).where(RANKS.c.id == bindparam("participant_id"))

COMPLETED_STOPS = SELECT_COMPLETED_STOPS.subquery()
SELECT_STOP_PROGRESS = (
    select(
        Stop.id.label("stop_id"),
        func.count(COMPLETED_STOPS.c.participant_id).label("completed_participant_count"),
    )
    .outerjoin(COMPLETED_STOPS, COMPLETED_STOPS.c.stop_id == Stop.id)
    .where(Stop.hunt_id == bindparam("hunt_id"))
    .group_by(Stop.order, Stop.id)
    .order_by(Stop.order)
)


def list_ranked_participants(session: Session, hunt_id: UUID) -> Page[ParticipantResponse]:
    documents = session.scalars(SELECT_RANKED_PARTICIPANTS, {"hunt_id": hunt_id}).all()
    participants = [ParticipantResponse.model_validate_json(document) for document in documents]
    return Page(items=participants, next_cursor=None)


def get_rank(session: Session, participant: Participant) -> int:
    parameters = {"hunt_id": participant.hunt_id, "participant_id": participant.id}
    return int(session.scalars(SELECT_RANK, parameters).one())


def list_stop_progress(session: Session, hunt_id: UUID) -> Page[StopProgressResponse]:
    rows = session.execute(SELECT_STOP_PROGRESS, {"hunt_id": hunt_id})
    return build_single_page(StopProgressResponse, rows)
