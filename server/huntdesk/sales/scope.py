"""Which sales a staff member can see: those of the hunts in scope, plus their own."""

from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, CompoundSelect, or_, select, true, union
from sqlalchemy.orm import Session

from huntdesk.auth.dependencies import AuthenticatedStaff
from huntdesk.database import cache_statement, lock_rows
from huntdesk.errors import NotFoundError
from huntdesk.hunts.scope import build_hunt_condition
from huntdesk.models.hunts import Hunt
from huntdesk.models.sales import Sale
from huntdesk.models.staff import StaffRole


class LockedSale(NamedTuple):
    sale: Sale
    hunt: Hunt
    is_hunt_in_scope: bool


@cache_statement
def build_sale_condition(staff: AuthenticatedStaff) -> ColumnElement[bool]:
    if staff.role == StaffRole.DIRECTOR:
        return true()
    hunt_ids = select(Hunt.id).where(build_hunt_condition(staff)).correlate(None)
    return or_(Sale.staff_id == staff.id, Sale.hunt_id.in_(hunt_ids))


@cache_statement
def select_location_ids(staff: AuthenticatedStaff) -> CompoundSelect[UUID]:
    return union(
        select(Hunt.location_id).where(build_hunt_condition(staff)),
        select(Sale.location_id).where(Sale.staff_id == staff.id).distinct(),
    )


def fetch_location_ids(
    session: Session, staff: AuthenticatedStaff, location_id: UUID | None
) -> Sequence[UUID] | None:
    """Return the locations to scan for the sales of `staff`, or None for all of them.

    No index serves the OR of `build_sale_condition`, so these bound a list or a report.
    """
    if location_id:
        return [location_id]
    if staff.role == StaffRole.DIRECTOR:
        return None
    return session.scalars(select_location_ids(staff)).all()


def lock_visible_sale(session: Session, staff: AuthenticatedStaff, sale_id: UUID) -> LockedSale:
    """Lock the hunt of the sale, then the sale."""
    row = session.execute(
        select(Sale.hunt_id, build_hunt_condition(staff).label("is_hunt_in_scope"))
        .join_from(Sale, Hunt)
        .where(Sale.id == sale_id, build_sale_condition(staff))
    ).first()
    if row is None:
        raise NotFoundError("sale")
    hunt = session.scalars(lock_rows(select(Hunt).where(Hunt.id == row.hunt_id))).one()
    sale = session.scalars(lock_rows(select(Sale).where(Sale.id == sale_id))).one()
    return LockedSale(sale, hunt, row.is_hunt_in_scope)
