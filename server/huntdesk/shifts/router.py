from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from huntdesk.auth.dependencies import CurrentStaff
from huntdesk.database import begin_transaction
from huntdesk.schemas import Page
from huntdesk.shifts import queries, service
from huntdesk.shifts.schemas import (
    CloseShiftRequest,
    CurrentShiftResponse,
    OpenShiftRequest,
    ShiftListQuery,
    ShiftResponse,
)

router = APIRouter(tags=["shifts"])


@router.get("/shifts", tags=["sales"])
def list_shifts(
    staff: CurrentStaff, query: Annotated[ShiftListQuery, Query()]
) -> Page[ShiftResponse]:
    with begin_transaction() as session:
        return queries.list_shifts(session, staff, query)


@router.post("/shifts", status_code=201)
def open_shift(staff: CurrentStaff, body: OpenShiftRequest) -> ShiftResponse:
    with begin_transaction() as session:
        return service.open_shift(session, staff, body)


@router.get("/shifts/current", tags=["sales"])
def get_current_shift(staff: CurrentStaff) -> CurrentShiftResponse:
    with begin_transaction() as session:
        shift = queries.find_open_shift(session, staff)
        last_closed_shift = None if shift else queries.find_last_closed_shift(session, staff)
    return CurrentShiftResponse(shift=shift, last_closed_shift=last_closed_shift)


@router.post("/shifts/{shift_id}/close")
def close_shift(staff: CurrentStaff, shift_id: UUID, body: CloseShiftRequest) -> ShiftResponse:
    with begin_transaction() as session:
        return service.close_shift(session, staff, shift_id, body.counted_cash_cents)
