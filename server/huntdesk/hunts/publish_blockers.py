"""What prevents a draft from being published."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from huntdesk.clock import get_current_time
from huntdesk.hunts.schemas import PublishBlocker
from huntdesk.models.challenges import Challenge, ChallengeStatus
from huntdesk.models.stops import Stop

HAS_APPROVED_CHALLENGE = (
    exists()
    .where(Challenge.stop_id == Stop.id, Challenge.status == ChallengeStatus.APPROVED)
    .label("has_approved_challenge")
)


def find_publish_blockers(
    session: Session, hunt_id: UUID, ends_at: datetime
) -> list[PublishBlocker]:
    stops = session.execute(
        select(Stop.id, Stop.title, HAS_APPROVED_CHALLENGE)
        .where(Stop.hunt_id == hunt_id)
        .order_by(Stop.order)
    ).all()
    blockers = [
        PublishBlocker(
            code="no_approved_challenge",
            message=f"“{stop.title}” needs an approved challenge",
            stop_id=stop.id,
        )
        for stop in stops
        if not stop.has_approved_challenge
    ]
    if not stops:
        blockers.append(
            PublishBlocker(code="no_stops", message="Add at least one stop", stop_id=None)
        )
    if ends_at <= get_current_time():
        blockers.append(
            PublishBlocker(code="end_time_passed", message="The end time has passed", stop_id=None)
        )
    return blockers
