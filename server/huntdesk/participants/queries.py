"""Builds a participant's view of their hunt. It selects no answer and no staff-only text."""

from uuid import UUID

from sqlalchemy import bindparam, select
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
from huntdesk.participants.schemas import ParticipantHuntResponse, ParticipantStop

SELECT_HUNT = (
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
    .where(Participant.id == bindparam("participant_id"))
)
SELECT_STOPS = (
    select(Stop.id, Stop.order, Stop.title, Stop.clue, Stop.lat, Stop.lng, Stop.radius_m)
    .where(Stop.hunt_id == bindparam("hunt_id"))
    .order_by(Stop.order)
)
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
    .where(Stop.hunt_id == bindparam("hunt_id"), IS_APPROVED)
    .order_by(Stop.order, Challenge.created_at, Challenge.id)
)


def get_participant_hunt(session: Session, participant_id: UUID) -> ParticipantHuntResponse:
    participant = session.get(Participant, participant_id)
    if participant is None:
        raise UnauthorizedError
    parameters = {"participant_id": participant_id, "hunt_id": participant.hunt_id}
    hunt = session.execute(SELECT_HUNT, parameters).one()
    check_hunt_not_archived(hunt.status)
    completed_stop_ids = find_completed_stop_ids(session, participant)
    return ParticipantHuntResponse(
        hunt=hunt,
        participant=participant,
        is_refunded=hunt.is_refunded,
        stops=[
            ParticipantStop(**stop._asdict(), is_completed=stop.id in completed_stop_ids)
            for stop in session.execute(SELECT_STOPS, parameters)
        ],
        challenges=session.execute(SELECT_APPROVED_CHALLENGES, parameters).all(),
        announcements=list_announcements(session, hunt.id, PageQuery()).items,
    )
