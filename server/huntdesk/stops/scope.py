"""A stop is visible to the staff who can see its hunt."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from huntdesk.auth.dependencies import AuthenticatedStaff
from huntdesk.errors import NotFoundError
from huntdesk.hunts.scope import build_hunt_condition, lock_visible_hunt
from huntdesk.models.hunts import Hunt
from huntdesk.models.stops import Stop


def get_visible_stop(session: Session, staff: AuthenticatedStaff, stop_id: UUID) -> Stop:
    statement = select(Stop).join(Hunt).where(Stop.id == stop_id, build_hunt_condition(staff))
    stop = session.scalar(statement.execution_options(populate_existing=True))
    if stop is None:
        raise NotFoundError("stop")
    return stop


def lock_stop_hunt(session: Session, staff: AuthenticatedStaff, stop_id: UUID) -> tuple[Hunt, Stop]:
    """Lock the hunt of `stop_id`, then read the stop again under that lock."""
    hunt = lock_visible_hunt(session, staff, get_visible_stop(session, staff, stop_id).hunt_id)
    return hunt, get_visible_stop(session, staff, stop_id)
