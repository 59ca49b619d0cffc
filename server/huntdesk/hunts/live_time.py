"""Live time: time after a hunt's start during which it is neither paused nor suspended."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session

from huntdesk.clock import get_current_time
from huntdesk.models.hunts import Hunt, HuntInterruption, HuntStatus


def is_interrupted(hunt: Hunt) -> bool:
    return hunt.stored_status == HuntStatus.PAUSED or hunt.suspension_reason is not None


def get_interruption_start(hunt: Hunt) -> datetime:
    """A duplicate that inherited a suspension has no `interrupted_at`, and no live time yet."""
    return hunt.interrupted_at or min(hunt.starts_at, get_current_time())


@contextmanager
def track_interruption(session: Session, hunt: Hunt) -> Iterator[None]:
    """Record the interruption that the block begins or ends on the locked `hunt`."""
    was_interrupted = is_interrupted(hunt)
    yield
    if is_interrupted(hunt) and not was_interrupted:
        hunt.interrupted_at = get_current_time()
    elif was_interrupted and not is_interrupted(hunt):
        session.add(
            HuntInterruption(
                hunt_id=hunt.id,
                started_at=get_interruption_start(hunt),
                ended_at=get_current_time(),
            )
        )
        hunt.interrupted_at = None


def subtract_live_time(session: Session, hunt: Hunt, duration: timedelta) -> datetime | None:
    """Return the time that lies `duration` of live time ago, or None if `hunt` has had less."""
    last_live_time = get_interruption_start(hunt) if is_interrupted(hunt) else get_current_time()
    timestamp = last_live_time - duration
    for interruption in session.scalars(
        select(HuntInterruption)
        .where(HuntInterruption.hunt_id == hunt.id)
        .order_by(HuntInterruption.ended_at.desc())
    ):
        if interruption.ended_at > timestamp:
            timestamp -= interruption.ended_at - interruption.started_at
    return timestamp if timestamp >= hunt.starts_at else None
