"""Builds sale responses."""

from itertools import chain
from uuid import UUID

from sqlalchemy import JSON, ColumnElement, Select, func, select, union
from sqlalchemy.orm import Session

from huntdesk.auth.dependencies import AuthenticatedStaff
from huntdesk.errors import NotFoundError
from huntdesk.models.hunts import Hunt
from huntdesk.models.locations import Location
from huntdesk.models.sales import Refund, Sale, UnlockCode
from huntdesk.models.staff import StaffProfile
from huntdesk.money import build_integer_sum
from huntdesk.pagination import fetch_page
from huntdesk.sales.schemas import SaleDetailResponse, SaleListQuery, SaleResponse
from huntdesk.sales.scope import build_sale_condition, fetch_location_ids
from huntdesk.sales.unlock_codes import normalize_unlock_code
from huntdesk.schemas import Page


def select_staff_name(model: type[Sale | Refund]) -> Select[str]:
    return select(StaffProfile.name).where(StaffProfile.id == model.staff_id)


# Subqueries instead of joins: with one table in FROM, MySQL reads a page in index order.
HUNT_NAME = select(Hunt.name).where(Hunt.id == Sale.hunt_id).label("hunt_name")
LOCATION_NAME = select(Location.name).where(Location.id == Sale.location_id).label("location_name")
TIMEZONE = select(Location.timezone).where(Location.id == Sale.location_id).label("timezone")

UNLOCK_CODE_FIELDS = {
    "id": UnlockCode.id,
    "sale_id": UnlockCode.sale_id,
    "hunt_id": UnlockCode.hunt_id,
    "code": UnlockCode.code,
    "status": UnlockCode.status,
    "redeemed_at": func.concat(UnlockCode.redeemed_at, "Z"),
}
UNLOCK_CODE_ARRAY = func.coalesce(
    func.json_arrayagg(func.json_object(*chain.from_iterable(UNLOCK_CODE_FIELDS.items()))),
    func.json_array(),
    type_=JSON,
)

SELECT_SALE_RESPONSES = select(
    *(column for column in Sale.__table__.columns if column.name in SaleResponse.model_fields),
    Sale.status,
    HUNT_NAME,
    LOCATION_NAME,
    TIMEZONE,
    select_staff_name(Sale).label("seller_name"),
    select(build_integer_sum(Refund.amount_cents))
    .where(Refund.sale_id == Sale.id)
    .label("refunded_cents"),
    select(UNLOCK_CODE_ARRAY).where(UnlockCode.sale_id == Sale.id).label("codes"),
)

SELECT_REFUND_RESPONSES = select(
    Refund.__table__, select_staff_name(Refund).label("staff_name")
).order_by(Refund.created_at, Refund.id)


def build_search_condition(search: str) -> ColumnElement[bool]:
    """Match the sales that have an unlock code or a payment reference starting with `search`."""
    statements = [select(Sale.id).where(Sale.payment_ref.startswith(search, autoescape=True))]
    if code := normalize_unlock_code(search):
        statements.append(
            select(UnlockCode.sale_id).where(UnlockCode.code.startswith(code, autoescape=True))
        )
    return Sale.id.in_(select(union(*statements).subquery()))


def list_sales(
    session: Session, staff: AuthenticatedStaff, query: SaleListQuery
) -> Page[SaleResponse]:
    conditions = [build_sale_condition(staff)]
    location_ids = fetch_location_ids(session, staff, query.location_id)
    if location_ids is not None:
        conditions.append(Sale.location_id.in_(location_ids))
    if query.hunt_id:
        conditions.append(Sale.hunt_id == query.hunt_id)
    if query.start_date:
        conditions.append(Sale.local_day >= query.start_date)
    if query.end_date:
        conditions.append(Sale.local_day <= query.end_date)
    if query.search:
        conditions.append(build_search_condition(query.search))
    if query.needs_attention:
        conditions.append(Sale.conflict_reason.is_not(None))
        if not staff.is_manager:
            conditions.append(Sale.staff_id == staff.id)
    return fetch_page(
        session,
        SELECT_SALE_RESPONSES.where(*conditions),
        SaleResponse,
        query,
        sort_keys=(Sale.local_day, Sale.created_at, Sale.id),
        is_descending=True,
    )


def find_sale(session: Session, *conditions: ColumnElement[bool]) -> SaleResponse | None:
    row = session.execute(SELECT_SALE_RESPONSES.where(*conditions)).first()
    return SaleResponse.model_validate(row._asdict()) if row else None


def get_sale(session: Session, staff: AuthenticatedStaff, sale_id: UUID) -> SaleResponse:
    sale = find_sale(session, Sale.id == sale_id, build_sale_condition(staff))
    if sale is None:
        raise NotFoundError("sale")
    return sale


def get_sale_detail(
    session: Session, staff: AuthenticatedStaff, sale_id: UUID
) -> SaleDetailResponse:
    sale = get_sale(session, staff, sale_id)
    refunds = session.execute(SELECT_REFUND_RESPONSES.where(Refund.sale_id == sale_id)).all()
    return SaleDetailResponse.model_validate(dict(sale, refunds=refunds))
