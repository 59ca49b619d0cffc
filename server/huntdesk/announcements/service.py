"""Messages from staff to the participants of a hunt."""

from uuid import UUID

from sqlalchemy.orm import Session

from huntdesk.announcements.schemas import AnnouncementResponse
from huntdesk.audit.service import record_audit_event
from huntdesk.auth.dependencies import AuthenticatedStaff
from huntdesk.hunts.rules import check_hunt_editable
from huntdesk.hunts.scope import lock_visible_hunt
from huntdesk.json_rows import fetch_json_rows, select_json_rows
from huntdesk.live.publisher import publish_after_commit
from huntdesk.live.schemas import AnnouncementMessage
from huntdesk.models.announcements import Announcement
from huntdesk.models.staff import StaffProfile
from huntdesk.pagination import PageQuery, SortOrder, fetch_page
from huntdesk.schemas import Page

SELECT_ANNOUNCEMENT_RESPONSES = select_json_rows(
    Announcement.__table__, StaffProfile.name.label("author_name")
).join_from(Announcement, StaffProfile)
ANNOUNCEMENT_ORDER = SortOrder(Announcement.created_at, Announcement.id, is_descending=True)


def list_announcements(
    session: Session, hunt_id: UUID, query: PageQuery
) -> Page[AnnouncementResponse]:
    statement = SELECT_ANNOUNCEMENT_RESPONSES.where(Announcement.hunt_id == hunt_id)
    return fetch_page(session, statement, AnnouncementResponse, query, ANNOUNCEMENT_ORDER)


def create_announcement(
    session: Session, staff: AuthenticatedStaff, hunt_id: UUID, message: str
) -> AnnouncementResponse:
    hunt = lock_visible_hunt(session, staff, hunt_id)
    check_hunt_editable(hunt)
    announcement = Announcement(hunt_id=hunt_id, author_id=staff.id, message=message)
    session.add(announcement)
    session.flush()
    statement = SELECT_ANNOUNCEMENT_RESPONSES.where(Announcement.id == announcement.id)
    [response] = fetch_json_rows(session, statement, AnnouncementResponse)
    record_audit_event(
        session, staff.id, "hunt.announcement_sent", hunt_id, hunt.name, {"message": message}
    )
    publish_after_commit(
        session, hunt_id, AnnouncementMessage(type="announcement", announcement=response)
    )
    return response
