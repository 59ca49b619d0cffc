"""Builds shift responses."""

from datetime import UTC, datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, bindparam, case, func, join, or_, select, union
from sqlalchemy.orm import Session

from huntdesk.auth.dependencies import AuthenticatedStaff
from huntdesk.database import build_between_condition
from huntdesk.json_rows import fetch_json_rows, select_json_rows
from huntdesk.locations.columns import build_location_columns
from huntdesk.locations.scope import build_location_condition
from huntdesk.models.sales import PaymentMethod, Refund, Sale
from huntdesk.models.shifts import Shift
from huntdesk.models.staff import StaffLocation, StaffRole
from huntdesk.money import build_integer_sum
from huntdesk.pagination import SortOrder, fetch_page
from huntdesk.sales.queries import select_staff_name
from huntdesk.schemas import Page
from huntdesk.shifts.schemas import ShiftFields, ShiftListQuery, ShiftResponse

MAX_TIME = datetime.max.replace(tzinfo=UTC)

SELECT_SHIFT_FIELDS = select_json_rows(
    Shift.__table__,
    select_staff_name(Shift).label("seller_name"),
    *build_location_columns(Shift.location_id),
)
SELECT_SHIFT_LOCATION_IDS = union(
    select(StaffLocation.location_id).where(StaffLocation.staff_id == bindparam("staff_id")),
    select(Shift.location_id).where(Shift.staff_id == bindparam("staff_id")),
)
SHIFT_ORDER = SortOrder(Shift.local_day, Shift.opened_at, Shift.id, is_descending=True)


class Subtotal(NamedTuple):
    transaction_count: int = 0
    cash_cents: int = 0
    card_cents: int = 0


def select_subtotals(model: type[Sale | Refund]) -> Select[UUID, int, int, int]:
    """Sum the rows of `model` that each shift's seller recorded during it, in its currency."""
    # DISTINCT makes MySQL materialize these rows, with an index on the joined columns.
    shifts = (
        select(Shift.id, Shift.staff_id, Shift.currency, Shift.opened_at, Shift.closed_at)
        .where(Shift.id.in_(bindparam("shift_ids")))
        .distinct()
        .subquery()
    )
    is_in_shift = and_(
        model.staff_id == shifts.c.staff_id,
        model.created_at >= shifts.c.opened_at,
        or_(shifts.c.closed_at.is_(None), model.created_at < shifts.c.closed_at),
        Sale.currency == shifts.c.currency,
    )
    return (
        select(
            shifts.c.id,
            func.count(),
            build_integer_sum(case((Sale.method == PaymentMethod.CASH, model.amount_cents))),
            build_integer_sum(case((Sale.method == PaymentMethod.CARD, model.amount_cents))),
        )
        .select_from(join(Refund, Sale) if model is Refund else Sale)
        .join(shifts, is_in_shift)
        .where(
            model.staff_id.in_(bindparam("staff_ids")),
            build_between_condition(
                model.created_at, bindparam("start_time"), bindparam("end_time")
            ),
            Sale.paid_at.is_not(None),
        )
        .group_by(shifts.c.id)
        # Reads one index range for each seller. Any other plan scans each seller's history.
        .prefix_with("STRAIGHT_JOIN")
        .with_hint(model, f"FORCE INDEX (ix_{model.__tablename__}_staff_id_created_at)")
    )


SELECT_SALE_SUBTOTALS = select_subtotals(Sale)
SELECT_REFUND_SUBTOTALS = select_subtotals(Refund)


def fetch_subtotals(
    session: Session, statement: Select[UUID, int, int, int], shifts: list[ShiftFields]
) -> list[Subtotal]:
    """Return one subtotal for each of `shifts`."""
    parameters = {
        "shift_ids": [shift.id for shift in shifts],
        "staff_ids": list({shift.staff_id for shift in shifts}),
        "start_time": min(shift.opened_at for shift in shifts),
        "end_time": max(shift.closed_at or MAX_TIME for shift in shifts),
    }
    subtotals = {shift_id: sums for shift_id, *sums in session.execute(statement, parameters).all()}
    return [Subtotal(*subtotals.get(shift.id, ())) for shift in shifts]


def add_totals(session: Session, shifts: list[ShiftFields]) -> list[ShiftResponse]:
    if not shifts:
        return []
    sale_subtotals = fetch_subtotals(session, SELECT_SALE_SUBTOTALS, shifts)
    refund_subtotals = fetch_subtotals(session, SELECT_REFUND_SUBTOTALS, shifts)
    return [
        ShiftResponse(
            **vars(shift),
            sale_count=sales.transaction_count,
            cash_gross_cents=sales.cash_cents,
            cash_refunded_cents=refunds.cash_cents,
            card_gross_cents=sales.card_cents,
            card_refunded_cents=refunds.card_cents,
        )
        for shift, sales, refunds in zip(shifts, sale_subtotals, refund_subtotals, strict=True)
    ]


def get_shift(session: Session, shift_id: UUID) -> ShiftResponse:
    statement = SELECT_SHIFT_FIELDS.where(Shift.id == shift_id)
    [shift] = add_totals(session, fetch_json_rows(session, statement, ShiftFields))
    return shift


def find_open_shift(session: Session, staff: AuthenticatedStaff) -> ShiftResponse | None:
    shift_id = session.scalar(select(Shift.id).filter_by(staff_id=staff.id, is_open=True))
    return get_shift(session, shift_id) if shift_id else None


def find_last_closed_shift(session: Session, staff: AuthenticatedStaff) -> ShiftResponse | None:
    statement = select(Shift.id).filter_by(staff_id=staff.id, is_open=None)
    shift_id = session.scalar(statement.order_by(Shift.closed_at.desc()).limit(1))
    return get_shift(session, shift_id) if shift_id else None


def build_shift_condition(staff: AuthenticatedStaff) -> ColumnElement[bool]:
    """Everyone sees their own shifts, and a manager also those at their locations."""
    is_own_shift = Shift.staff_id == staff.id
    if staff.is_manager:
        return or_(is_own_shift, build_location_condition(staff, Shift.location_id))
    return is_own_shift


def list_shifts(
    session: Session, staff: AuthenticatedStaff, query: ShiftListQuery
) -> Page[ShiftResponse]:
    statement = SELECT_SHIFT_FIELDS.where(
        build_shift_condition(staff),
        build_between_condition(Shift.local_day, query.start_date, query.end_date),
    )
    if query.location_id:
        statement = statement.where(Shift.location_id == query.location_id)
    elif staff.role == StaffRole.OPERATOR:
        # No index serves the OR of build_shift_condition, so these locations bound the scan.
        location_ids = session.scalars(SELECT_SHIFT_LOCATION_IDS, {"staff_id": staff.id}).all()
        statement = statement.where(Shift.location_id.in_(location_ids))
    page = fetch_page(session, statement, ShiftFields, query, SHIFT_ORDER)
    return Page(items=add_totals(session, page.items), next_cursor=page.next_cursor)
