from functools import cache
from uuid import UUID

from sqlalchemy import exists
from sqlalchemy.orm import Session

from huntdesk.audit.service import record_audit_event
from huntdesk.auth.dependencies import AuthenticatedStaff
from huntdesk.edits import apply_changes, get_changes
from huntdesk.errors import FieldConflictError
from huntdesk.json_rows import fetch_json_rows, select_json_rows
from huntdesk.locations.options import get_currency_names, get_timezones
from huntdesk.locations.schemas import (
    CreateLocationRequest,
    CurrencyOption,
    LocationOptionsResponse,
    LocationResponse,
    UpdateLocationRequest,
)
from huntdesk.locations.scope import build_location_condition, lock_visible_location
from huntdesk.models.hunts import Hunt
from huntdesk.models.locations import Location
from huntdesk.schemas import Page

SELECT_LOCATIONS = select_json_rows(
    Location.__table__, exists().where(Hunt.location_id == Location.id).label("has_hunts")
).order_by(Location.name, Location.id)


def list_locations(session: Session, staff: AuthenticatedStaff) -> Page[LocationResponse]:
    statement = SELECT_LOCATIONS.where(build_location_condition(staff, Location.id))
    return Page(items=fetch_json_rows(session, statement, LocationResponse), next_cursor=None)


def get_location(session: Session, location_id: UUID) -> LocationResponse:
    statement = SELECT_LOCATIONS.where(Location.id == location_id)
    [location] = fetch_json_rows(session, statement, LocationResponse)
    return location


@cache
def get_location_options() -> LocationOptionsResponse:
    return LocationOptionsResponse(
        timezones=get_timezones(),
        currencies=[
            CurrencyOption(currency=code, name=name) for code, name in get_currency_names().items()
        ],
    )


def create_location(
    session: Session, staff: AuthenticatedStaff, request: CreateLocationRequest
) -> LocationResponse:
    location = Location(**request.model_dump())
    session.add(location)
    session.flush()
    record_audit_event(session, staff.id, "location.created", location.id, location.name)
    return get_location(session, location.id)


def update_location(
    session: Session, staff: AuthenticatedStaff, location_id: UUID, request: UpdateLocationRequest
) -> LocationResponse:
    location = lock_visible_location(session, staff, location_id)
    changes = get_changes(location, request)
    if "currency" in changes and get_location(session, location_id).has_hunts:
        message = "The currency can't change once a location has a hunt"
        raise FieldConflictError("currency_fixed", "currency", message)
    apply_changes(location, changes)
    record_audit_event(session, staff.id, "location.updated", location.id, location.name, changes)
    return get_location(session, location_id)
