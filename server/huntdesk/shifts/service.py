"""Opening and closing of register shifts."""

from uuid import UUID

from sqlalchemy import exists, or_, select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from huntdesk.audit.service import record_audit_event
from huntdesk.auth.dependencies import AuthenticatedStaff
from huntdesk.clock import get_current_time, get_local_day
from huntdesk.database import lock_rows
from huntdesk.errors import ConflictError, NotFoundError
from huntdesk.hunts.scope import build_hunt_condition
from huntdesk.locations.scope import build_location_condition
from huntdesk.models.hunts import Hunt
from huntdesk.models.locations import Location
from huntdesk.models.shifts import Shift
from huntdesk.shifts.queries import get_shift
from huntdesk.shifts.schemas import OpenShiftRequest, ShiftResponse


def get_selling_location(
    session: Session, staff: AuthenticatedStaff, location_id: UUID
) -> Location:
    """A Concierge also sells at the location of each assigned hunt."""
    has_visible_hunt = exists().where(Hunt.location_id == location_id, build_hunt_condition(staff))
    location = session.scalar(
        select(Location).where(
            Location.id == location_id,
            or_(build_location_condition(staff, Location.id), has_visible_hunt),
        )
    )
    if location is None:
        raise NotFoundError("location")
    return location


def open_shift(
    session: Session, staff: AuthenticatedStaff, request: OpenShiftRequest
) -> ShiftResponse:
    location = get_selling_location(session, staff, request.location_id)
    opened_at = get_current_time()
    shift = Shift(
        **request.model_dump(),
        staff_id=staff.id,
        currency=location.currency,
        local_day=get_local_day(opened_at, location.timezone),
        opened_at=opened_at,
    )
    session.add(shift)
    try:
        session.flush()
    except IntegrityError as error:
        raise ConflictError("shift_already_open", "You already have an open shift") from error
    details = {"opening_cash_cents": shift.opening_cash_cents, "currency": shift.currency}
    record_audit_event(session, staff.id, "shift.opened", shift.id, location.name, details)
    return get_shift(session, shift.id)


def close_shift(
    session: Session, staff: AuthenticatedStaff, shift_id: UUID, counted_cash_cents: int
) -> ShiftResponse:
    shift = session.scalar(lock_rows(select(Shift).filter_by(id=shift_id, staff_id=staff.id)))
    if shift is None:
        raise NotFoundError("shift")
    if not shift.is_open:
        if shift.counted_cash_cents != counted_cash_cents:
            raise ConflictError("shift_closed", "This shift was already closed with another count")
        return get_shift(session, shift_id)

    shift.is_open = None
    shift.closed_at = get_current_time()
    shift.counted_cash_cents = counted_cash_cents
    summary = get_shift(session, shift_id)
    details = {
        "expected_cash_cents": summary.expected_cash_cents,
        "counted_cash_cents": counted_cash_cents,
        "currency": shift.currency,
    }
    record_audit_event(session, staff.id, "shift.closed", shift.id, summary.location_name, details)
    return summary
