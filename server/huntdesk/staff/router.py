from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from huntdesk.auth.dependencies import CurrentDirector, CurrentStaff
from huntdesk.database import begin_transaction
from huntdesk.schemas import Page
from huntdesk.staff import queries, service
from huntdesk.staff.schemas import (
    InviteStaffRequest,
    OwnProfileResponse,
    StaffListQuery,
    StaffResponse,
    UpdateStaffRequest,
)

router = APIRouter(tags=["staff"])


@router.get("/me")
def get_own_profile(staff: CurrentStaff) -> OwnProfileResponse:
    with begin_transaction() as session:
        return queries.get_own_profile(session, staff.id)


@router.get("/staff")
def list_staff(
    _director: CurrentDirector, query: Annotated[StaffListQuery, Query()]
) -> Page[StaffResponse]:
    with begin_transaction() as session:
        return queries.list_staff(session, query)


@router.get("/staff/{staff_id}")
def get_staff_member(_director: CurrentDirector, staff_id: UUID) -> StaffResponse:
    with begin_transaction() as session:
        return queries.get_staff_member(session, staff_id)


@router.post("/staff", status_code=201)
def invite_staff_member(director: CurrentDirector, body: InviteStaffRequest) -> StaffResponse:
    with begin_transaction() as session:
        return service.invite_staff_member(session, director, body)


@router.post("/staff/{staff_id}/invitation")
def resend_invitation(director: CurrentDirector, staff_id: UUID) -> StaffResponse:
    with begin_transaction() as session:
        return service.resend_invitation(session, director, staff_id)


@router.patch("/staff/{staff_id}", tags=["hunts"])
def update_staff_member(
    director: CurrentDirector, staff_id: UUID, body: UpdateStaffRequest
) -> StaffResponse:
    with begin_transaction() as session:
        return service.update_staff_member(session, director, staff_id, body)
