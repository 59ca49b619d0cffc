from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from huntdesk.auth.dependencies import (
    AuthenticatedStaff,
    CurrentDirector,
    CurrentManager,
    CurrentStaff,
)
from huntdesk.database import begin_transaction
from huntdesk.hunts import concierges, duplication, lifecycle, queries, service
from huntdesk.hunts.schemas import (
    AssignConciergesRequest,
    ConciergeResponse,
    CreateHuntRequest,
    HuntDetailResponse,
    HuntListQuery,
    HuntResponse,
    ScheduleRequest,
    SuspendHuntRequest,
    UpdateHuntRequest,
)
from huntdesk.schemas import Page

router = APIRouter(tags=["hunts"])


@router.get("/hunts")
def list_hunts(staff: CurrentStaff, query: Annotated[HuntListQuery, Query()]) -> Page[HuntResponse]:
    with begin_transaction() as session:
        return queries.list_hunts(session, staff, query)


@router.post("/hunts", status_code=201)
def create_hunt(staff: CurrentManager, body: CreateHuntRequest) -> HuntDetailResponse:
    with begin_transaction() as session:
        hunt = service.create_hunt(session, staff, body)
        return queries.get_hunt_detail(session, staff, hunt.id)


@router.get("/hunts/{hunt_id}")
def get_hunt(staff: CurrentStaff, hunt_id: UUID) -> HuntDetailResponse:
    with begin_transaction() as session:
        return queries.get_hunt_detail(session, staff, hunt_id)


@router.patch("/hunts/{hunt_id}")
def update_hunt(
    staff: CurrentManager, hunt_id: UUID, body: UpdateHuntRequest
) -> HuntDetailResponse:
    with begin_transaction() as session:
        service.update_hunt(session, staff, hunt_id, body)
        return queries.get_hunt_detail(session, staff, hunt_id)


@router.delete("/hunts/{hunt_id}", status_code=204)
def delete_hunt(staff: CurrentManager, hunt_id: UUID) -> None:
    with begin_transaction() as session:
        service.delete_hunt(session, staff, hunt_id)


@router.post("/hunts/{hunt_id}/duplicate", status_code=201)
def duplicate_hunt(
    staff: CurrentManager, hunt_id: UUID, body: ScheduleRequest
) -> HuntDetailResponse:
    with begin_transaction() as session:
        hunt = duplication.duplicate_hunt(session, staff, hunt_id, body)
        return queries.get_hunt_detail(session, staff, hunt.id)


def commit_transition(
    staff: AuthenticatedStaff, hunt_id: UUID, transition: lifecycle.Transition
) -> HuntDetailResponse:
    with begin_transaction() as session:
        lifecycle.apply_transition(session, staff, hunt_id, transition)
        return queries.get_hunt_detail(session, staff, hunt_id)


@router.post("/hunts/{hunt_id}/publish")
def publish_hunt(staff: CurrentManager, hunt_id: UUID) -> HuntDetailResponse:
    return commit_transition(staff, hunt_id, lifecycle.PUBLISH)


@router.post("/hunts/{hunt_id}/pause")
def pause_hunt(staff: CurrentManager, hunt_id: UUID) -> HuntDetailResponse:
    return commit_transition(staff, hunt_id, lifecycle.PAUSE)


@router.post("/hunts/{hunt_id}/resume")
def resume_hunt(staff: CurrentManager, hunt_id: UUID) -> HuntDetailResponse:
    return commit_transition(staff, hunt_id, lifecycle.RESUME)


@router.post("/hunts/{hunt_id}/end")
def end_hunt(staff: CurrentManager, hunt_id: UUID) -> HuntDetailResponse:
    return commit_transition(staff, hunt_id, lifecycle.END)


@router.post("/hunts/{hunt_id}/archive")
def archive_hunt(staff: CurrentManager, hunt_id: UUID) -> HuntDetailResponse:
    return commit_transition(staff, hunt_id, lifecycle.ARCHIVE)


@router.post("/hunts/{hunt_id}/suspension")
def suspend_hunt(
    staff: CurrentDirector, hunt_id: UUID, body: SuspendHuntRequest
) -> HuntDetailResponse:
    with begin_transaction() as session:
        lifecycle.suspend_hunt(session, staff, hunt_id, body.reason)
        return queries.get_hunt_detail(session, staff, hunt_id)


@router.delete("/hunts/{hunt_id}/suspension")
def lift_hunt_suspension(staff: CurrentDirector, hunt_id: UUID) -> HuntDetailResponse:
    with begin_transaction() as session:
        lifecycle.lift_suspension(session, staff, hunt_id)
        return queries.get_hunt_detail(session, staff, hunt_id)


@router.get("/concierges", tags=["staff"])
def list_concierges(_staff: CurrentManager) -> Page[ConciergeResponse]:
    with begin_transaction() as session:
        return concierges.list_active_concierges(session)


@router.put("/hunts/{hunt_id}/concierges")
def assign_concierges(
    staff: CurrentManager, hunt_id: UUID, body: AssignConciergesRequest
) -> Page[ConciergeResponse]:
    with begin_transaction() as session:
        return concierges.assign_concierges(session, staff, hunt_id, body.staff_ids)
