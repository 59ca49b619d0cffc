"""The ranking of a hunt, and its progress by stop."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from huntdesk.models.participants import Participant
from huntdesk.models.stops import Stop
from huntdesk.pagination import build_single_page
from huntdesk.participants.progress import SELECT_PARTICIPANT_RESPONSES, select_completed_stops
from huntdesk.participants.schemas import ParticipantResponse
from huntdesk.schemas import Page
from huntdesk.tracker.schemas import StopProgressResponse

RANK_ORDER = (
    Participant.xp_total.desc(),
    Participant.xp_reached_at,
    Participant.joined_at,
    Participant.id,
)


def list_ranked_participants(session: Session, hunt_id: UUID) -> Page[ParticipantResponse]:
    statement = SELECT_PARTICIPANT_RESPONSES.where(Participant.hunt_id == hunt_id)
    return build_single_page(ParticipantResponse, session.execute(statement.order_by(*RANK_ORDER)))


def get_rank(session: Session, participant: Participant) -> int:
    ranking = (
        select(Participant.id, func.row_number().over(order_by=RANK_ORDER).label("rank"))
        .where(Participant.hunt_id == participant.hunt_id)
        .subquery()
    )
    return int(session.scalars(select(ranking.c.rank).where(ranking.c.id == participant.id)).one())


def list_stop_progress(session: Session, hunt_id: UUID) -> Page[StopProgressResponse]:
    completed_stops = select_completed_stops(hunt_id).subquery()
    participant_count = func.count(completed_stops.c.participant_id)
    statement = (
        select(Stop.id.label("stop_id"), participant_count.label("completed_participant_count"))
        .outerjoin(completed_stops, completed_stops.c.stop_id == Stop.id)
        .where(Stop.hunt_id == hunt_id)
        .group_by(Stop.order, Stop.id)
        .order_by(Stop.order)
    )
    return build_single_page(StopProgressResponse, session.execute(statement))
