"""The ranked participants of a hunt."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from huntdesk.models.participants import Participant
from huntdesk.pagination import build_single_page
from huntdesk.participants.schemas import ParticipantResponse
from huntdesk.schemas import Page

SELECT_RANKING = select(*Participant.__table__.columns[*ParticipantResponse.model_fields]).order_by(
    Participant.xp_total.desc(), Participant.xp_reached_at, Participant.joined_at, Participant.id
)


def list_ranked_participants(session: Session, hunt_id: UUID) -> Page[ParticipantResponse]:
    statement = SELECT_RANKING.where(Participant.hunt_id == hunt_id)
    return build_single_page(ParticipantResponse, session.execute(statement))
