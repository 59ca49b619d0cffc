from uuid import UUID

from fastapi import APIRouter

from huntdesk.auth.dependencies import CurrentDirector, CurrentStaff
from huntdesk.database import begin_transaction
from huntdesk.locations import service
from huntdesk.locations.schemas import (
    CreateLocationRequest,
    LocationOptionsResponse,
    LocationResponse,
    UpdateLocationRequest,
)
from huntdesk.schemas import Page

router = APIRouter(tags=["locations"])


@router.get("/locations")
def list_locations(staff: CurrentStaff) -> Page[LocationResponse]:
    with begin_transaction() as session:
        return service.list_locations(session, staff)


@router.get("/location-options")
def get_location_options(_staff: CurrentDirector) -> LocationOptionsResponse:
    return service.get_location_options()


@router.post("/locations", status_code=201)
def create_location(staff: CurrentDirector, body: CreateLocationRequest) -> LocationResponse:
    with begin_transaction() as session:
        return service.create_location(session, staff, body)


@router.patch("/locations/{location_id}", tags=["hunts"])
def update_location(
    staff: CurrentDirector, location_id: UUID, body: UpdateLocationRequest
) -> LocationResponse:
    with begin_transaction() as session:
        return service.update_location(session, staff, location_id, body)
