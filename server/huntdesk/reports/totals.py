"""The sales report."""

from collections import Counter, defaultdict

from sqlalchemy import CTE, ColumnElement, CompoundSelect, case, func, literal, select, union_all
from sqlalchemy.orm import Session

from huntdesk.auth.dependencies import AuthenticatedStaff
from huntdesk.database import cache_statement
from huntdesk.json_rows import build_json_row
from huntdesk.models.locations import Location
from huntdesk.models.sales import PaymentMethod, Refund, Sale
from huntdesk.money import build_integer_sum
from huntdesk.reports.filters import ReportScope, build_report_condition, build_report_filter
from huntdesk.reports.schemas import (
    CurrencySalesTotal,
    DailySalesTotal,
    LocationSalesTotal,
    ReportQuery,
    SalesReportResponse,
)

FIGURE_NAMES = CurrencySalesTotal.model_fields.keys() - {"currency"}


def select_subtotals(scope: ReportScope) -> CTE:
    """Group sales, and separately refunds, in the column order of ix_sales_report."""
    sale_keys = (Sale.local_day, Sale.currency, Sale.method, Sale.location_id)
    refund_keys = (Refund.local_day, Sale.currency, Sale.method, Refund.location_id)
    return union_all(
        select(
            *sale_keys,
            func.count().label("sale_count"),
            func.sum(Sale.amount_cents).label("gross_cents"),
            literal(0).label("refunded_cents"),
        )
        .where(build_report_condition(scope, Sale))
        .group_by(*sale_keys),
        select(*refund_keys, literal(0), literal(0), func.sum(Refund.amount_cents))
        .join_from(Refund, Sale)
        .where(build_report_condition(scope, Refund))
        .group_by(*refund_keys),
    ).cte()


def build_figure_columns(subtotals: CTE) -> list[ColumnElement[int]]:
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


@cache_statement
def select_totals(scope: ReportScope) -> CompoundSelect[str, bool, int]:
    """Select the daily and the location totals together, so that they share one snapshot."""
    subtotals = select_subtotals(scope)
    figures = build_figure_columns(subtotals)
    day, currency, method = subtotals.c["local_day", "currency", "method"]
    daily_totals = select(
        build_json_row(day.label("day"), currency, method, *figures),
        literal(True).label("is_daily"),
        func.row_number().over(order_by=(day.desc(), currency, method)).label("row_index"),
    ).group_by(day, currency, method)
    location_keys = (Location.name, subtotals.c.location_id, currency)
    location_totals = (
        select(
            build_json_row(Location.name.label("location_name"), *location_keys[1:], *figures),
            literal(False),
            func.row_number().over(order_by=location_keys),
        )
        .join_from(subtotals, Location, Location.id == subtotals.c.location_id)
        .group_by(*location_keys)
    )
    return union_all(daily_totals, location_totals).order_by("row_index")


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
    report_filter = build_report_filter(session, staff, query)
    rows = session.execute(select_totals(report_filter.scope), report_filter.parameters)
    daily_totals, location_totals = [], []
    for document, is_daily, _ in rows.all():
        if is_daily:
            daily_totals.append(DailySalesTotal.model_validate_json(document))
        else:
            location_totals.append(LocationSalesTotal.model_validate_json(document))
    return SalesReportResponse(
        items=daily_totals,
        next_cursor=None,
        totals=sum_by_currency(location_totals),
        location_totals=location_totals,
    )
