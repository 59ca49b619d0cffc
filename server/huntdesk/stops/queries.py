"""Builds stop responses."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from huntdesk.models.challenges import Challenge, ChallengeStatus
from huntdesk.models.stops import Stop
from huntdesk.pagination import build_single_page
from huntdesk.schemas import Page
from huntdesk.stops.schemas import StopResponse

CHALLENGE_COUNTS = [
    select(func.count())
    .where(Challenge.stop_id == Stop.id, Challenge.status == status)
    .label(f"{status}_challenge_count")
    for status in ChallengeStatus
]
SELECT_STOP_RESPONSES = select(Stop.__table__, Stop.order.label("order"), *CHALLENGE_COUNTS)


def list_stops(session: Session, hunt_id: UUID) -> Page[StopResponse]:
    statement = SELECT_STOP_RESPONSES.where(Stop.hunt_id == hunt_id).order_by(Stop.order)
    return build_single_page(StopResponse, session.execute(statement))


def get_stop(session: Session, stop_id: UUID) -> StopResponse:
    row = session.execute(SELECT_STOP_RESPONSES.where(Stop.id == stop_id)).one()
    return StopResponse.model_validate(row)
