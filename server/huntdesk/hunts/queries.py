"""Builds hunt responses."""

from uuid import UUID

from sqlalchemy import Integer, case, exists, func, select
from sqlalchemy.orm import Session

from huntdesk.auth.dependencies import AuthenticatedStaff
from huntdesk.errors import NotFoundError
from huntdesk.hunts.capacity import ALLOCATED_TICKET_COUNT
from huntdesk.hunts.concierges import list_assigned_concierges
from huntdesk.hunts.publish_blockers import find_publish_blockers
from huntdesk.hunts.schemas import HuntDetailResponse, HuntListQuery, HuntResponse
from huntdesk.hunts.scope import build_hunt_condition
from huntdesk.models.hunts import READ_ONLY_STATUSES, Hunt, HuntStatus
from huntdesk.models.locations import Location
from huntdesk.models.participants import Participant
from huntdesk.models.sales import Sale
from huntdesk.models.stops import Stop
from huntdesk.pagination import fetch_page
from huntdesk.schemas import Page

SELECT_HUNT_RESPONSES = select(
    Hunt.__table__,
    Hunt.status,
    Location.name.label("location_name"),
    Location.timezone,
    select(func.count()).where(Stop.hunt_id == Hunt.id).label("stop_count"),
    select(func.count()).where(Participant.hunt_id == Hunt.id).label("participant_count"),
    ALLOCATED_TICKET_COUNT,
).join_from(Hunt, Location)

SELECT_HUNT_DETAILS = SELECT_HUNT_RESPONSES.add_columns(
    exists().where(Sale.hunt_id == Hunt.id).label("has_sales")
)

STATUS_SORT_KEY = func.field(
    Hunt.status, "live", "paused", "published", "draft", "ended", "archived", type_=Integer
)
# Upcoming hunts sort earliest first, and past hunts latest first.
START_TIME_SORT_KEY = func.to_seconds(Hunt.starts_at, type_=Integer) * case(
    (Hunt.status.in_(READ_ONLY_STATUSES), -1), else_=1
)


def list_hunts(
    session: Session, staff: AuthenticatedStaff, query: HuntListQuery
) -> Page[HuntResponse]:
    statement = SELECT_HUNT_RESPONSES.where(build_hunt_condition(staff))
    if query.status:
        statement = statement.where(Hunt.status.in_(query.status))
    if query.search:
        statement = statement.where(Hunt.name.contains(query.search, autoescape=True))
    sort_keys = (STATUS_SORT_KEY, START_TIME_SORT_KEY, Hunt.id)
    return fetch_page(session, statement, HuntResponse, query, sort_keys=sort_keys)


def get_hunt_detail(
    session: Session, staff: AuthenticatedStaff, hunt_id: UUID
) -> HuntDetailResponse:
    statement = SELECT_HUNT_DETAILS.where(Hunt.id == hunt_id, build_hunt_condition(staff))
    hunt = session.execute(statement).first()
    if hunt is None:
        raise NotFoundError("hunt")
    is_draft = hunt.status == HuntStatus.DRAFT
    return HuntDetailResponse(
        **hunt._asdict(),
        concierges=list_assigned_concierges(session, hunt_id).items,
        publish_blockers=find_publish_blockers(session, hunt_id, hunt.ends_at) if is_draft else [],
    )
