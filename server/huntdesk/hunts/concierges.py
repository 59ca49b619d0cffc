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
from huntdesk.models.hunts import ConciergeAssignment, Hunt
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


def replace_assignments(
    session: Session, staff: AuthenticatedStaff, hunt: Hunt, staff_ids: list[UUID]
) -> None:
    """Assign exactly `staff_ids` to the locked `hunt`. A suspended concierge cannot be added."""
    is_of_hunt = ConciergeAssignment.hunt_id == hunt.id
    assigned_ids = set(session.scalars(select(ConciergeAssignment.staff_id).where(is_of_hunt)))
    if assigned_ids == set(staff_ids):
        return
    added_ids = set(staff_ids) - assigned_ids
    if not added_ids.issubset(session.scalars(SELECT_ACTIVE_CONCIERGES).all()):
        raise InvalidInputError({"staffIds": "Only active concierges can be assigned"})
    session.execute(
        delete(ConciergeAssignment).where(
            is_of_hunt, ConciergeAssignment.staff_id.not_in(staff_ids)
        )
    )
    session.add_all(
        ConciergeAssignment(hunt_id=hunt.id, staff_id=staff_id) for staff_id in added_ids
    )
    names = [concierge.name for concierge in list_assigned_concierges(session, hunt.id).items]
    record_hunt_change(session, staff, hunt, "hunt.concierges_assigned", {"concierges": names})


def assign_concierges(
    session: Session, staff: AuthenticatedStaff, hunt_id: UUID, staff_ids: list[UUID]
) -> Page[ConciergeResponse]:
    hunt = lock_visible_hunt(session, staff, hunt_id)
    check_hunt_editable(hunt)
    replace_assignments(session, staff, hunt, staff_ids)
    return list_assigned_concierges(session, hunt_id)
