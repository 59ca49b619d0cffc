"""Builds a participant's view of their hunt. It selects no answer and no staff-only text."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from huntdesk.announcements.service import list_announcements
from huntdesk.errors import UnauthorizedError
from huntdesk.models.challenges import Challenge
from huntdesk.models.hunts import Hunt
from huntdesk.models.locations import Location
from huntdesk.models.participants import Completion, Participant
from huntdesk.models.stops import Stop
from huntdesk.pagination import PageQuery
from huntdesk.participants.access import IS_REFUNDED, IS_SUSPENDED, check_hunt_not_archived
from huntdesk.participants.attempts import SELECT_OWN_COMPLETIONS
from huntdesk.participants.progress import IS_APPROVED, find_completed_stop_ids
from huntdesk.participants.schemas import ParticipantHuntResponse

SELECT_HUNTS = (
    select(
        Hunt.id,
        Hunt.name,
        Hunt.description,
        Hunt.starts_at,
        Hunt.ends_at,
        Hunt.status,
        Location.timezone,
        IS_SUSPENDED,
        IS_REFUNDED,
    )
    .join_from(Participant, Hunt)
    .join(Location)
)
SELECT_STOPS = select(
    Stop.id, Stop.order, Stop.title, Stop.clue, Stop.lat, Stop.lng, Stop.radius_m
).order_by(Stop.order)
SELECT_APPROVED_CHALLENGES = (
    select(
        Challenge.id,
        Challenge.stop_id,
        Challenge.title,
        Challenge.type,
        Challenge.instructions,
        Challenge.xp,
        SELECT_OWN_COMPLETIONS.where(Completion.challenge_id == Challenge.id)
        .exists()
        .label("is_completed"),
    )
    .join_from(Challenge, Stop)
    .where(IS_APPROVED)
    .order_by(Stop.order, Challenge.created_at, Challenge.id)
)


def get_participant_hunt(session: Session, participant_id: UUID) -> ParticipantHuntResponse:
    participant = session.get(Participant, participant_id)
    if participant is None:
        raise UnauthorizedError
    hunt = session.execute(SELECT_HUNTS.where(Participant.id == participant_id)).one()
    check_hunt_not_archived(hunt.status)
    is_completed = Stop.id.in_(find_completed_stop_ids(session, participant)).label("is_completed")
    stops = SELECT_STOPS.add_columns(is_completed).where(Stop.hunt_id == hunt.id)
    challenges = SELECT_APPROVED_CHALLENGES.where(Stop.hunt_id == hunt.id)
    return ParticipantHuntResponse(
        hunt=hunt,
        participant=participant,
        is_refunded=hunt.is_refunded,
        stops=session.execute(stops).all(),
        challenges=session.execute(challenges, {"participant_id": participant_id}).all(),
        announcements=list_announcements(session, hunt.id, PageQuery()).items,
    )
