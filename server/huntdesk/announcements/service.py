"""Messages from staff to the participants of a hunt."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from huntdesk.announcements.schemas import AnnouncementResponse
from huntdesk.audit.service import record_audit_event
from huntdesk.auth.dependencies import AuthenticatedStaff
from huntdesk.hunts.rules import check_hunt_editable
from huntdesk.hunts.scope import lock_visible_hunt
from huntdesk.live.publisher import publish_after_commit
from huntdesk.live.schemas import AnnouncementMessage
from huntdesk.models.announcements import Announcement
from huntdesk.models.staff import StaffProfile
from huntdesk.pagination import PageQuery, fetch_page
from huntdesk.schemas import Page

SELECT_ANNOUNCEMENT_RESPONSES = select(
    Announcement.__table__, StaffProfile.name.label("author_name")
).join_from(Announcement, StaffProfile)


def list_announcements(
    session: Session, hunt_id: UUID, query: PageQuery
) -> Page[AnnouncementResponse]:
    statement = SELECT_ANNOUNCEMENT_RESPONSES.where(Announcement.hunt_id == hunt_id)
    sort_keys = (Announcement.created_at, Announcement.id)
    return fetch_page(
        session, statement, AnnouncementResponse, query, sort_keys=sort_keys, is_descending=True
    )


def create_announcement(
    session: Session, staff: AuthenticatedStaff, hunt_id: UUID, message: str
) -> AnnouncementResponse:
    hunt = lock_visible_hunt(session, staff, hunt_id)
    check_hunt_editable(hunt)
    announcement = Announcement(hunt_id=hunt_id, author_id=staff.id, message=message)
    session.add(announcement)
    session.flush()
    statement = SELECT_ANNOUNCEMENT_RESPONSES.where(Announcement.id == announcement.id)
    response = AnnouncementResponse.model_validate(session.execute(statement).one())
    record_audit_event(
        session, staff.id, "hunt.announcement_sent", hunt_id, hunt.name, {"message": message}
    )
    publish_after_commit(
        session, hunt_id, AnnouncementMessage(type="announcement", announcement=response)
    )
    return response
