"""Which hunts a staff member can see. Every hunt-scoped query starts here."""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, select
from sqlalchemy.orm import Session

from huntdesk.auth.dependencies import AuthenticatedStaff
from huntdesk.database import cache_statement, lock_rows
from huntdesk.errors import NotFoundError
from huntdesk.locations.scope import build_location_condition
from huntdesk.models.hunts import ConciergeAssignment, Hunt, HuntStatus
from huntdesk.models.staff import StaffRole


@cache_statement
def build_hunt_condition(staff: AuthenticatedStaff) -> ColumnElement[bool]:
    """Return the scope of `staff` as a condition, for a statement that joins Hunt."""
    if staff.role == StaffRole.CONCIERGE:
        return Hunt.id.in_(
            select(ConciergeAssignment.hunt_id).where(ConciergeAssignment.staff_id == staff.id)
        )
    location_condition = build_location_condition(staff, Hunt.location_id)
    if staff.role == StaffRole.PARTNER:
        return and_(location_condition, Hunt.stored_status != HuntStatus.DRAFT)
    return location_condition


def select_visible_hunts(staff: AuthenticatedStaff) -> Select[Hunt]:
    return select(Hunt).where(build_hunt_condition(staff))


def fetch_hunt(session: Session, statement: Select[Hunt], hunt_id: UUID) -> Hunt:
    hunt = session.scalar(statement.where(Hunt.id == hunt_id))
    if hunt is None:
        raise NotFoundError("hunt")
    return hunt


def get_visible_hunt(session: Session, staff: AuthenticatedStaff, hunt_id: UUID) -> Hunt:
    return fetch_hunt(session, select_visible_hunts(staff), hunt_id)


def lock_visible_hunt(session: Session, staff: AuthenticatedStaff, hunt_id: UUID) -> Hunt:
    """Lock the hunt row. Take this lock before any on its stops, challenges, sales or codes."""
    return fetch_hunt(session, lock_rows(select_visible_hunts(staff)), hunt_id)
