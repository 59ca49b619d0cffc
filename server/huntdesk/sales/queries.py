"""Builds sale responses."""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, select, union
from sqlalchemy.orm import Session

from huntdesk.auth.dependencies import AuthenticatedStaff
from huntdesk.errors import NotFoundError
from huntdesk.json_rows import build_json_array, build_json_row, find_json_row, select_json_rows
from huntdesk.locations.columns import build_location_columns
from huntdesk.models.hunts import Hunt
from huntdesk.models.sales import Refund, Sale, UnlockCode
from huntdesk.models.shifts import Shift
from huntdesk.models.staff import StaffProfile
from huntdesk.money import build_integer_sum
from huntdesk.pagination import SortOrder, fetch_page
from huntdesk.sales.schemas import SaleDetailResponse, SaleListQuery, SaleResponse
from huntdesk.sales.scope import build_sale_condition, fetch_location_ids
from huntdesk.sales.unlock_codes import normalize_unlock_code
from huntdesk.schemas import Page


def select_staff_name(model: type[Sale | Refund | Shift]) -> Select[str]:
    return select(StaffProfile.name).where(StaffProfile.id == model.staff_id)


HUNT_NAME = select(Hunt.name).where(Hunt.id == Sale.hunt_id).label("hunt_name")
UNLOCK_CODE_ARRAY = build_json_array(build_json_row(UnlockCode.__table__))

SELECT_SALE_RESPONSES = select_json_rows(
    *(column for column in Sale.__table__.columns if column.name in SaleResponse.model_fields),
    Sale.status,
    HUNT_NAME,
    *build_location_columns(Sale.location_id),
    select_staff_name(Sale).label("seller_name"),
    select(build_integer_sum(Refund.amount_cents))
    .where(Refund.sale_id == Sale.id)
    .label("refunded_cents"),
    select(UNLOCK_CODE_ARRAY).where(UnlockCode.sale_id == Sale.id).label("codes"),
)
SALE_ORDER = SortOrder(Sale.local_day, Sale.created_at, Sale.id, is_descending=True)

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
    statement = SELECT_SALE_RESPONSES.where(*conditions)
    return fetch_page(session, statement, SaleResponse, query, SALE_ORDER)


def find_sale(session: Session, *conditions: ColumnElement[bool]) -> SaleResponse | None:
    return find_json_row(session, SELECT_SALE_RESPONSES.where(*conditions), SaleResponse)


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
