from sqlalchemy import select
from sqlalchemy.orm import Session

from huntdesk.analytics.date_ranges import DateRange
from huntdesk.audit.schemas import AuditEventListQuery, AuditEventResponse
from huntdesk.json_rows import select_json_rows
from huntdesk.models.audit import AuditEvent
from huntdesk.models.staff import StaffProfile
from huntdesk.pagination import SortOrder, fetch_page
from huntdesk.schemas import Page

ACTOR_NAME = select(StaffProfile.name).where(StaffProfile.id == AuditEvent.actor_id)
SELECT_AUDIT_EVENTS = select_json_rows(AuditEvent.__table__, ACTOR_NAME.label("actor_name"))
AUDIT_EVENT_ORDER = SortOrder(AuditEvent.created_at, AuditEvent.id, is_descending=True)


def list_audit_events(session: Session, query: AuditEventListQuery) -> Page[AuditEventResponse]:
    date_range = DateRange(query.start_date, query.end_date)
    start_time, end_time = date_range.get_time_bounds(query.timezone)
    statement = SELECT_AUDIT_EVENTS.where(
        AuditEvent.created_at >= start_time, AuditEvent.created_at < end_time
    )
    if query.entity_type:
        statement = statement.where(AuditEvent.entity_type == query.entity_type)
    if query.entity_id:
        statement = statement.where(AuditEvent.entity_id == query.entity_id)
    if query.actor_id:
        statement = statement.where(AuditEvent.actor_id == query.actor_id)
    return fetch_page(session, statement, AuditEventResponse, query, AUDIT_EVENT_ORDER)
