"""The sales report."""

from collections import Counter, defaultdict
from typing import Literal

from sqlalchemy import ColumnElement, Subquery, case, func, literal, select, text, union_all
from sqlalchemy.orm import Session

from huntdesk.auth.dependencies import AuthenticatedStaff
from huntdesk.models.locations import Location
from huntdesk.models.sales import PaymentMethod, Refund, Sale
from huntdesk.money import build_integer_sum
from huntdesk.reports.filters import ReportFilter, build_report_filter
from huntdesk.reports.schemas import (
    CurrencySalesTotal,
    DailySalesTotal,
    LocationSalesTotal,
    ReportQuery,
    SalesReportResponse,
)

# Applies to the next transaction only, whose statements then read one snapshot.
SET_REPEATABLE_READ = text("SET TRANSACTION ISOLATION LEVEL REPEATABLE READ")

FIGURE_NAMES = CurrencySalesTotal.model_fields.keys() - {"currency"}


def select_subtotals(
    report_filter: ReportFilter, column_name: Literal["local_day", "location_id"]
) -> Subquery:
    """Group sales, and separately refunds, by `column_name`, currency and method."""
    sale_keys = (getattr(Sale, column_name), Sale.currency, Sale.method)
    refund_keys = (getattr(Refund, column_name), Sale.currency, Sale.method)
    return union_all(
        select(
            *sale_keys,
            func.count().label("sale_count"),
            func.sum(Sale.amount_cents).label("gross_cents"),
            literal(0).label("refunded_cents"),
        )
        .where(report_filter.sale_condition)
        .group_by(*sale_keys),
        select(*refund_keys, literal(0), literal(0), func.sum(Refund.amount_cents))
        .join_from(Refund, Sale)
        .where(report_filter.refund_condition)
        .group_by(*refund_keys),
    ).subquery()


def build_figure_columns(subtotals: Subquery) -> list[ColumnElement[int]]:
    net_cents = subtotals.c.gross_cents - subtotals.c.refunded_cents
    figures = {
        "sale_count": subtotals.c.sale_count,
        "gross_cents": subtotals.c.gross_cents,
        "refunded_cents": subtotals.c.refunded_cents,
        "net_cents": net_cents,
        "cash_net_cents": case((subtotals.c.method == PaymentMethod.CASH, net_cents)),
        "card_net_cents": case((subtotals.c.method == PaymentMethod.CARD, net_cents)),
    }
    return [build_integer_sum(column).label(name) for name, column in figures.items()]


def fetch_daily_totals(session: Session, report_filter: ReportFilter) -> list[DailySalesTotal]:
    subtotals = select_subtotals(report_filter, "local_day")
    day = subtotals.c.local_day.label("day")
    statement = (
        select(day, subtotals.c.currency, subtotals.c.method, *build_figure_columns(subtotals))
        .group_by(day, subtotals.c.currency, subtotals.c.method)
        .order_by(day.desc(), subtotals.c.currency, subtotals.c.method)
    )
    return [DailySalesTotal.model_validate(row) for row in session.execute(statement)]


def fetch_location_totals(
    session: Session, report_filter: ReportFilter
) -> list[LocationSalesTotal]:
    subtotals = select_subtotals(report_filter, "location_id")
    keys = (Location.name.label("location_name"), subtotals.c.location_id, subtotals.c.currency)
    statement = (
        select(*keys, *build_figure_columns(subtotals))
        .join_from(subtotals, Location, Location.id == subtotals.c.location_id)
        .group_by(*keys)
        .order_by(*keys)
    )
    return [LocationSalesTotal.model_validate(row) for row in session.execute(statement)]


def sum_by_currency(location_totals: list[LocationSalesTotal]) -> list[CurrencySalesTotal]:
    figures_by_currency: defaultdict[str, Counter[str]] = defaultdict(Counter)
    for total in location_totals:
        figures_by_currency[total.currency].update(
            total.model_dump(include=FIGURE_NAMES, by_alias=False)
        )
    return [
        CurrencySalesTotal(currency=currency, **figures)
        for currency, figures in sorted(figures_by_currency.items())
    ]


def get_sales_report(
    session: Session, staff: AuthenticatedStaff, query: ReportQuery
) -> SalesReportResponse:
    """`session` must be unused: the daily and location totals agree only within one snapshot."""
    session.execute(SET_REPEATABLE_READ)
    report_filter = build_report_filter(session, staff, query)
    location_totals = fetch_location_totals(session, report_filter)
    return SalesReportResponse(
        items=fetch_daily_totals(session, report_filter),
        next_cursor=None,
        totals=sum_by_currency(location_totals),
        location_totals=location_totals,
    )
