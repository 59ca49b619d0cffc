"""Which locations a staff member can see."""

from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, select, true
from sqlalchemy.orm import Session

from huntdesk.auth.dependencies import AuthenticatedStaff
from huntdesk.database import lock_rows
from huntdesk.errors import NotFoundError
from huntdesk.models.locations import Location
from huntdesk.models.staff import StaffLocation, StaffRole


def build_location_condition(
    staff: AuthenticatedStaff, location_id: SQLColumnExpression[UUID]
) -> ColumnElement[bool]:
    """Return the condition that the column `location_id` is a location of `staff`."""
    if staff.role == StaffRole.DIRECTOR:
        return true()
    return location_id.in_(
        select(StaffLocation.location_id).where(StaffLocation.staff_id == staff.id)
    )


def lock_visible_location(
    session: Session, staff: AuthenticatedStaff, location_id: UUID
) -> Location:
    statement = select(Location).where(
        Location.id == location_id, build_location_condition(staff, Location.id)
    )
    location = session.scalar(lock_rows(statement))
    if location is None:
        raise NotFoundError("location")
    return location
