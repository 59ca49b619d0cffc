"""Builds hunt responses."""

from uuid import UUID

from sqlalchemy import Integer, and_, bindparam, exists, func, or_, select
from sqlalchemy.orm import Session

from huntdesk.auth.dependencies import AuthenticatedStaff
from huntdesk.errors import NotFoundError
from huntdesk.hunts.capacity import ALLOCATED_TICKET_COUNT
from huntdesk.hunts.concierges import list_assigned_concierges
from huntdesk.hunts.publish_blockers import find_publish_blockers
from huntdesk.hunts.schemas import HuntDetailResponse, HuntListQuery, HuntResponse
from huntdesk.hunts.scope import build_hunt_condition
from huntdesk.json_rows import fetch_json_rows, find_json_row, select_json_rows
from huntdesk.locations.columns import build_location_columns
from huntdesk.models.base import CURRENT_TIME
from huntdesk.models.hunts import OPEN_STATUSES, READ_ONLY_STATUSES, Hunt, HuntStatus
from huntdesk.models.participants import Participant
from huntdesk.models.sales import Sale
from huntdesk.models.stops import Stop
from huntdesk.pagination import RecordKey, SortOrder, fetch_page
from huntdesk.schemas import Page

HUNT_COLUMNS = (
    *Hunt.__table__.columns,
    Hunt.status,
    *build_location_columns(Hunt.location_id),
    select(func.count()).where(Stop.hunt_id == Hunt.id).label("stop_count"),
    select(func.count()).where(Participant.hunt_id == Hunt.id).label("participant_count"),
    ALLOCATED_TICKET_COUNT,
)
SELECT_HUNT_RESPONSES = select_json_rows(*HUNT_COLUMNS)
SELECT_HUNT_KEYS = select_json_rows(Hunt.id)
SELECT_HUNTS_BY_ID = SELECT_HUNT_RESPONSES.where(Hunt.id.in_(bindparam("hunt_ids")))
SELECT_HUNT_DETAILS = select_json_rows(
    *HUNT_COLUMNS,
    exists().where(Sale.hunt_id == Hunt.id).label("has_sales"),
    func.json_array().label("concierges"),
    func.json_array().label("publish_blockers"),
)

# Neither ended nor archived. Hunt.status is derived, so no index serves a condition on it.
IS_CURRENT = or_(
    Hunt.stored_status == HuntStatus.DRAFT,
    and_(Hunt.stored_status.in_(OPEN_STATUSES), Hunt.ends_at > CURRENT_TIME),
)
CURRENT_STATUSES = (HuntStatus.LIVE, HuntStatus.PAUSED, HuntStatus.PUBLISHED, HuntStatus.DRAFT)
STATUS_SORT_KEY = func.field(Hunt.status, *map(str, CURRENT_STATUSES), type_=Integer)
# Current hunts sort by status and then earliest first, and past hunts latest first.
ORDERS_BY_STATUSES: dict[tuple[HuntStatus, ...], SortOrder] = {
    CURRENT_STATUSES: SortOrder(STATUS_SORT_KEY, Hunt.starts_at, Hunt.id, condition=IS_CURRENT),
    **{
        (status,): SortOrder(
            Hunt.starts_at,
            Hunt.id,
            is_descending=True,
            condition=and_(Hunt.status == status, Hunt.starts_at <= CURRENT_TIME),
        )
        for status in READ_ONLY_STATUSES
    },
}


def list_hunts(
    session: Session, staff: AuthenticatedStaff, query: HuntListQuery
) -> Page[HuntResponse]:
    statement = SELECT_HUNT_KEYS.where(build_hunt_condition(staff))
    if query.status:
        statement = statement.where(Hunt.status.in_(query.status))
    if query.search:
        statement = statement.where(Hunt.name.contains(query.search, autoescape=True))
    orders = [
        order
        for statuses, order in ORDERS_BY_STATUSES.items()
        if not query.status or set(statuses).intersection(query.status)
    ]
    page = fetch_page(session, statement, RecordKey, query, *orders)
    hunt_ids = [key.id for key in page.items]
    hunts = fetch_json_rows(session, SELECT_HUNTS_BY_ID, HuntResponse, {"hunt_ids": hunt_ids})
    hunts_by_id = {hunt.id: hunt for hunt in hunts}
    # Between the statements a hunt can be deleted, or can end and so match a second order.
    items = [hunts_by_id.pop(hunt_id) for hunt_id in hunt_ids if hunt_id in hunts_by_id]
    return Page(items=items, next_cursor=page.next_cursor)


def get_hunt_detail(
    session: Session, staff: AuthenticatedStaff, hunt_id: UUID
) -> HuntDetailResponse:
    statement = SELECT_HUNT_DETAILS.where(Hunt.id == hunt_id, build_hunt_condition(staff))
    hunt = find_json_row(session, statement, HuntDetailResponse)
    if hunt is None:
        raise NotFoundError("hunt")
    hunt.concierges = list_assigned_concierges(session, hunt_id).items
    if hunt.status == HuntStatus.DRAFT:
        hunt.publish_blockers = find_publish_blockers(session, hunt_id, hunt.ends_at)
    return hunt
