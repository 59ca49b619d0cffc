from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from huntdesk.announcements import service
from huntdesk.announcements.schemas import AnnouncementResponse, CreateAnnouncementRequest
from huntdesk.auth.dependencies import CurrentManager, CurrentStaff
from huntdesk.database import begin_transaction
from huntdesk.hunts.scope import get_visible_hunt
from huntdesk.pagination import PageQuery
from huntdesk.schemas import Page

router = APIRouter(tags=["announcements"])


@router.get("/hunts/{hunt_id}/announcements")
def list_announcements(
    staff: CurrentStaff, hunt_id: UUID, query: Annotated[PageQuery, Query()]
) -> Page[AnnouncementResponse]:
    """Newest first."""
    with begin_transaction() as session:
        hunt = get_visible_hunt(session, staff, hunt_id)
        return service.list_announcements(session, hunt.id, query)


@router.post("/hunts/{hunt_id}/announcements", status_code=201)
def create_announcement(
    staff: CurrentManager, hunt_id: UUID, body: CreateAnnouncementRequest
) -> AnnouncementResponse:
    with begin_transaction() as session:
        return service.create_announcement(session, staff, hunt_id, body.message)
