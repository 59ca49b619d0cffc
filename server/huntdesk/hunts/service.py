"""Creation, editing and deletion of hunts."""

from typing import Any
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from huntdesk.auth.dependencies import AuthenticatedStaff
from huntdesk.clock import get_current_time
from huntdesk.edits import apply_changes, get_changes, increment_version
from huntdesk.errors import ConflictError, FieldConflictError
from huntdesk.hunts.capacity import count_allocated_tickets
from huntdesk.hunts.concierges import replace_assignments
from huntdesk.hunts.events import record_hunt_change
from huntdesk.hunts.rules import check_hunt_editable, check_schedule
from huntdesk.hunts.schemas import CreateHuntRequest, UpdateHuntRequest
from huntdesk.hunts.scope import lock_visible_hunt
from huntdesk.locations.scope import lock_visible_location
from huntdesk.models.hunts import Hunt, HuntStatus
from huntdesk.models.sales import Sale


def create_hunt(session: Session, staff: AuthenticatedStaff, request: CreateHuntRequest) -> Hunt:
    check_schedule(request.starts_at, request.ends_at)
    # The lock prevents a concurrent change of the currency that the hunt inherits.
    location = lock_visible_location(session, staff, request.location_id)
    hunt = Hunt(
        **request.model_dump(exclude={"concierge_ids"}),
        currency=location.currency,
        created_by=staff.id,
    )
    session.add(hunt)
    session.flush()
    record_hunt_change(session, staff, hunt, "hunt.created")
    replace_assignments(session, staff, hunt, request.concierge_ids or [])
    return hunt


def has_sales(session: Session, hunt_id: UUID) -> bool:
    return session.scalars(select(exists().where(Sale.hunt_id == hunt_id))).one()


def check_hunt_changes(session: Session, hunt: Hunt, changes: dict[str, Any]) -> None:
    is_draft = hunt.status == HuntStatus.DRAFT
    if "location_id" in changes and (not is_draft or has_sales(session, hunt.id)):
        message = "The location can't change after publishing or a sale"
        raise FieldConflictError("location_fixed", "locationId", message)
    if "starts_at" in changes and hunt.status in (HuntStatus.LIVE, HuntStatus.PAUSED):
        message = "The start can't change once the hunt has begun"
        raise FieldConflictError("start_time_fixed", "startsAt", message)
    ends_at = changes.get("ends_at", hunt.ends_at)
    check_schedule(changes.get("starts_at", hunt.starts_at), ends_at)
    if not is_draft and ends_at <= get_current_time():
        raise FieldConflictError("end_time_passed", "endsAt", "The end must be in the future")
    if "capacity" in changes:
        allocated_ticket_count = count_allocated_tickets(session, hunt.id)
        if changes["capacity"] < allocated_ticket_count:
            message = f"Capacity can't be below the {allocated_ticket_count} places already taken"
            raise FieldConflictError("capacity_below_allocated", "capacity", message)


def update_hunt(
    session: Session, staff: AuthenticatedStaff, hunt_id: UUID, request: UpdateHuntRequest
) -> None:
    hunt = lock_visible_hunt(session, staff, hunt_id)
    check_hunt_editable(hunt)
    increment_version(hunt, request.version)
    changes = get_changes(hunt, request)
    check_hunt_changes(session, hunt, changes)
    if "location_id" in changes:
        hunt.currency = lock_visible_location(session, staff, changes["location_id"]).currency
    apply_changes(hunt, changes)
    record_hunt_change(session, staff, hunt, "hunt.updated", changes | {"currency": hunt.currency})
    if request.concierge_ids is not None:
        replace_assignments(session, staff, hunt, request.concierge_ids)


def delete_hunt(session: Session, staff: AuthenticatedStaff, hunt_id: UUID) -> None:
    hunt = lock_visible_hunt(session, staff, hunt_id)
    if has_sales(session, hunt_id):
        raise ConflictError("hunt_has_sales", "A hunt with sales can't be deleted")
    record_hunt_change(session, staff, hunt, "hunt.deleted")
    session.delete(hunt)
