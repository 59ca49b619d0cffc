from uuid import UUID

from fastapi import APIRouter

from huntdesk.auth.dependencies import CurrentManager, CurrentStaff
from huntdesk.database import begin_transaction
from huntdesk.hunts.scope import get_visible_hunt
from huntdesk.schemas import Page
from huntdesk.stops import queries, service
from huntdesk.stops.schemas import (
    CreateStopRequest,
    StopOrderRequest,
    StopResponse,
    UpdateStopRequest,
)
from huntdesk.stops.scope import get_visible_stop

router = APIRouter(tags=["hunts"])


@router.get("/hunts/{hunt_id}/stops")
def list_stops(staff: CurrentStaff, hunt_id: UUID) -> Page[StopResponse]:
    with begin_transaction() as session:
        hunt = get_visible_hunt(session, staff, hunt_id)
        return queries.list_stops(session, hunt.id)


@router.post("/hunts/{hunt_id}/stops", status_code=201)
def create_stop(staff: CurrentManager, hunt_id: UUID, body: CreateStopRequest) -> StopResponse:
    with begin_transaction() as session:
        stop = service.create_stop(session, staff, hunt_id, body)
        return queries.get_stop(session, stop.id)


@router.put("/hunts/{hunt_id}/stop-order")
def reorder_stops(
    staff: CurrentManager, hunt_id: UUID, body: StopOrderRequest
) -> Page[StopResponse]:
    with begin_transaction() as session:
        service.reorder_stops(session, staff, hunt_id, body.stop_ids)
        return queries.list_stops(session, hunt_id)


@router.get("/stops/{stop_id}")
def get_stop(staff: CurrentStaff, stop_id: UUID) -> StopResponse:
    with begin_transaction() as session:
        stop = get_visible_stop(session, staff, stop_id)
        return queries.get_stop(session, stop.id)


@router.patch("/stops/{stop_id}")
def update_stop(staff: CurrentManager, stop_id: UUID, body: UpdateStopRequest) -> StopResponse:
    with begin_transaction() as session:
        service.update_stop(session, staff, stop_id, body)
        return queries.get_stop(session, stop_id)


@router.delete("/stops/{stop_id}", status_code=204)
def delete_stop(staff: CurrentManager, stop_id: UUID) -> None:
    with begin_transaction() as session:
        service.delete_stop(session, staff, stop_id)
