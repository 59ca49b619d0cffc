"""The median time that participants take to finish a hunt."""

from statistics import median
from uuid import UUID

from sqlalchemy import Integer, func, select, text
from sqlalchemy.orm import Session

from huntdesk.models.hunts import Hunt
from huntdesk.models.participants import Participant

MIN_FINISHER_COUNT = 5

PLAY_START_TIME = func.greatest(Participant.joined_at, Hunt.starts_at)
SELECT_FINISH_SECONDS = (
    select(
        func.timestampdiff(text("SECOND"), PLAY_START_TIME, Participant.finished_at, type_=Integer)
    )
    .join_from(Participant, Hunt)
    .where(Participant.finished_at.is_not(None))
)


def get_median_finish_minutes(session: Session, hunt: Hunt) -> int | None:
    """Use the finishers of `hunt`, or those of its source hunt while it has too few."""
    hunt_ids: list[UUID] = [hunt.id, hunt.source_hunt_id] if hunt.source_hunt_id else [hunt.id]
    for hunt_id in hunt_ids:
        finish_seconds = session.scalars(SELECT_FINISH_SECONDS.where(Hunt.id == hunt_id)).all()
        if len(finish_seconds) >= MIN_FINISHER_COUNT:
            return round(median(finish_seconds) / 60)
    return None
