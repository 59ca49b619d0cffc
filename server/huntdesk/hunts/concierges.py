"""Assignment of concierges to hunts."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from huntdesk.auth.dependencies import AuthenticatedStaff
from huntdesk.errors import InvalidInputError
from huntdesk.hunts.events import record_hunt_change
from huntdesk.hunts.rules import check_hunt_editable
from huntdesk.hunts.schemas import ConciergeResponse
from huntdesk.hunts.scope import lock_visible_hunt
from huntdesk.models.hunts import ConciergeAssignment
from huntdesk.models.staff import StaffProfile, StaffRole, StaffStatus
from huntdesk.pagination import build_single_page
from huntdesk.schemas import Page

SELECT_CONCIERGES = (
    select(StaffProfile.id, StaffProfile.name)
    .where(StaffProfile.role == StaffRole.CONCIERGE)
    .order_by(StaffProfile.name)
)
SELECT_ACTIVE_CONCIERGES = SELECT_CONCIERGES.where(StaffProfile.status == StaffStatus.ACTIVE)


def list_active_concierges(session: Session) -> Page[ConciergeResponse]:
    return build_single_page(ConciergeResponse, session.execute(SELECT_ACTIVE_CONCIERGES))


def list_assigned_concierges(session: Session, hunt_id: UUID) -> Page[ConciergeResponse]:
    statement = SELECT_CONCIERGES.join(ConciergeAssignment).where(
        ConciergeAssignment.hunt_id == hunt_id
    )
    return build_single_page(ConciergeResponse, session.execute(statement))


def assign_concierges(
    session: Session, staff: AuthenticatedStaff, hunt_id: UUID, staff_ids: set[UUID]
) -> Page[ConciergeResponse]:
    """Replace the assignments of `hunt_id`. A suspended concierge can stay but not be added."""
    hunt = lock_visible_hunt(session, staff, hunt_id)
    check_hunt_editable(hunt)
    is_assigned_to_hunt = ConciergeAssignment.hunt_id == hunt_id
    assigned_ids = session.scalars(select(ConciergeAssignment.staff_id).where(is_assigned_to_hunt))
    added_ids = staff_ids.difference(assigned_ids)
    if not added_ids.issubset(session.scalars(SELECT_ACTIVE_CONCIERGES).all()):
        raise InvalidInputError({"staffIds": "Only active concierges can be assigned"})
    session.execute(
        delete(ConciergeAssignment).where(
            is_assigned_to_hunt, ConciergeAssignment.staff_id.not_in(staff_ids)
        )
    )
    session.add_all(
        ConciergeAssignment(hunt_id=hunt_id, staff_id=staff_id) for staff_id in added_ids
    )
    concierges = list_assigned_concierges(session, hunt_id)
    names = [concierge.name for concierge in concierges.items]
    record_hunt_change(session, staff, hunt, "hunt.concierges_assigned", {"concierges": names})
    return concierges
