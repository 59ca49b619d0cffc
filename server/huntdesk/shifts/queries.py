"""Builds shift responses."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import UTC, datetime
from itertools import count
from uuid import UUID

from sqlalchemy import ColumnElement, and_, case, func, or_, select
from sqlalchemy.orm import Session

from huntdesk.auth.dependencies import AuthenticatedStaff
from huntdesk.locations.scope import build_location_condition
from huntdesk.models.locations import Location
from huntdesk.models.sales import PaymentMethod, Refund, Sale
from huntdesk.models.shifts import Shift
from huntdesk.models.staff import StaffProfile
from huntdesk.money import build_integer_sum
from huntdesk.pagination import fetch_page
from huntdesk.schemas import Page
from huntdesk.shifts.schemas import ShiftFields, ShiftListQuery, ShiftResponse

MAX_TIME = datetime.max.replace(tzinfo=UTC)

SELECT_SHIFT_FIELDS = (
    select(
        Shift.__table__,
        StaffProfile.name.label("seller_name"),
        Location.name.label("location_name"),
        Location.timezone,
    )
    .join_from(Shift, StaffProfile)
    .join_from(Shift, Location)
)


@dataclass(frozen=True)
class Subtotal:
    transaction_count: int = 0
    amount_cents: int = 0


def sum_transactions(
    session: Session, model: type[Sale | Refund], shifts: list[ShiftFields]
) -> defaultdict[tuple[UUID, PaymentMethod], Subtotal]:
    """Sum the rows of `model` that each shift's seller recorded during it, in its currency."""
    # Constant bounds give one index range per shift; a join would scan each seller's history.
    shift_conditions = [
        and_(
            model.staff_id == shift.staff_id,
            model.created_at >= shift.opened_at,
            model.created_at < (shift.closed_at or MAX_TIME),
        )
        for shift in shifts
    ]
    shift_index = case(*zip(shift_conditions, count())).label("shift_index")
    keys = (shift_index, Sale.currency, Sale.method)
    statement = (
        select(*keys, func.count(), build_integer_sum(model.amount_cents))
        .where(or_(*shift_conditions), Sale.paid_at.is_not(None))
        .group_by(*keys)
    )
    if model is Refund:
        statement = statement.join_from(Refund, Sale)
    subtotals: defaultdict[tuple[UUID, PaymentMethod], Subtotal] = defaultdict(Subtotal)
    for index, currency, method, transaction_count, amount_cents in session.execute(statement):
        if currency == shifts[index].currency:
            subtotals[shifts[index].id, method] = Subtotal(transaction_count, amount_cents)
    return subtotals


def add_totals(session: Session, shifts: list[ShiftFields]) -> list[ShiftResponse]:
    if not shifts:
        return []
    sales = sum_transactions(session, Sale, shifts)
    refunds = sum_transactions(session, Refund, shifts)
    return [
        ShiftResponse(
            **dict(shift),
            sale_count=sum(sales[shift.id, method].transaction_count for method in PaymentMethod),
            cash_gross_cents=sales[shift.id, PaymentMethod.CASH].amount_cents,
            cash_refunded_cents=refunds[shift.id, PaymentMethod.CASH].amount_cents,
            card_gross_cents=sales[shift.id, PaymentMethod.CARD].amount_cents,
            card_refunded_cents=refunds[shift.id, PaymentMethod.CARD].amount_cents,
        )
        for shift in shifts
    ]


def get_shift(session: Session, shift_id: UUID) -> ShiftResponse:
    row = session.execute(SELECT_SHIFT_FIELDS.where(Shift.id == shift_id)).one()
    [shift] = add_totals(session, [ShiftFields.model_validate(row)])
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
        build_shift_condition(staff), Shift.local_day.between(query.start_date, query.end_date)
    )
    if query.location_id:
        statement = statement.where(Shift.location_id == query.location_id)
    sort_keys = (Shift.local_day, Shift.opened_at, Shift.id)
    page = fetch_page(
        session, statement, ShiftFields, query, sort_keys=sort_keys, is_descending=True
    )
    return Page(items=add_totals(session, page.items), next_cursor=page.next_cursor)
