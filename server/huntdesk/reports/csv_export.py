"""The sales report as CSV, with one row per sale and one per refund."""

import calendar
import csv
import heapq
import re
from collections.abc import Iterator
from datetime import date, datetime
from io import StringIO
from operator import attrgetter
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import Select, SQLColumnExpression, literal

from huntdesk.database import begin_transaction
from huntdesk.json_rows import select_json_rows
from huntdesk.locations.columns import build_location_columns
from huntdesk.models.sales import Refund, Sale
from huntdesk.money import convert_to_major_units
from huntdesk.pagination import PageQuery, SortOrder, fetch_page
from huntdesk.reports.filters import ReportFilter, build_report_condition
from huntdesk.sales.queries import HUNT_NAME, select_staff_name
from huntdesk.schemas import ResponseSchema

BATCH_SIZE = 1000
CHUNK_LENGTH = 64 * 1024
# Without it Excel decodes the file with the system's legacy code page.
BYTE_ORDER_MARK = "\ufeff"

HEADER = (
    "Date",
    "Time",
    "Type",
    "Location",
    "Hunt",
    "Staff",
    "Method",
    "Tickets",
    "Amount",
    "Currency",
    "Sale status",
    "Payment reference",
    "Reason",
    "Sale ID",
)

FORMULA_PATTERN = r"[=+\-@＝＋－＠\s].*"
MONTH_PATTERN = "|".join([*calendar.month_name[1:], *calendar.month_abbr[1:]])
NUMBER_OR_DATE_PATTERN = rf"(?=.*\d)(?:[\d\s.,:/%()$€£¥e+-]|am|pm|{MONTH_PATTERN})++"
# Text that a spreadsheet evaluates or converts to another type.
INTERPRETED_TEXT_PATTERN = re.compile(
    f"{FORMULA_PATTERN}|{NUMBER_OR_DATE_PATTERN}|true|false", re.IGNORECASE | re.DOTALL
)


class TransactionRow(ResponseSchema):
    type: str
    local_day: date
    created_at: datetime
    timezone: str
    location_name: str
    hunt_name: str
    staff_name: str
    method: str
    ticket_count: int
    amount_cents: int
    currency: str
    stored_status: str
    payment_ref: str | None
    reason: str | None
    sale_id: UUID


def select_transactions(
    model: type[Sale | Refund], *columns: SQLColumnExpression[Any]
) -> Select[str]:
    return select_json_rows(
        *columns,
        model.local_day,
        model.created_at,
        select_staff_name(model).label("staff_name"),
        *build_location_columns(Sale.location_id),
        HUNT_NAME,
        Sale.method,
        Sale.currency,
        Sale.stored_status,
        Sale.payment_ref,
        Sale.id.label("sale_id"),
    )


SELECT_SALE_ROWS = select_transactions(
    Sale,
    literal("sale").label("type"),
    Sale.quantity.label("ticket_count"),
    Sale.amount_cents,
    Sale.conflict_reason.label("reason"),
)
SELECT_REFUND_ROWS = select_transactions(
    Refund,
    literal("refund").label("type"),
    (-Refund.ticket_count).label("ticket_count"),
    (-Refund.amount_cents).label("amount_cents"),
    Refund.reason,
).join_from(Refund, Sale)


def iterate_transactions(
    statement: Select[str], model: type[Sale | Refund], report_filter: ReportFilter
) -> Iterator[TransactionRow]:
    """Read each batch in its own transaction, so that a slow client holds no connection."""
    condition = build_report_condition(report_filter.scope, model)
    statement = statement.where(condition).params(report_filter.parameters)
    order = SortOrder(model.local_day, model.created_at, model.id)
    query = PageQuery.model_construct(limit=BATCH_SIZE)
    while True:
        with begin_transaction() as session:
            page = fetch_page(session, statement, TransactionRow, query, order)
        yield from page.items
        if page.next_cursor is None:
            return
        query.cursor = page.next_cursor


def escape_text(text: str | None) -> str | None:
    """Prefix an apostrophe to `text` if a spreadsheet would not keep it as text."""
    return f"'{text}" if text and INTERPRETED_TEXT_PATTERN.fullmatch(text) else text


def build_cells(row: TransactionRow) -> tuple[object, ...]:
    return (
        row.local_day,
        row.created_at.astimezone(ZoneInfo(row.timezone)).time().isoformat("seconds"),
        row.type,
        escape_text(row.location_name),
        escape_text(row.hunt_name),
        escape_text(row.staff_name),
        row.method,
        row.ticket_count,
        convert_to_major_units(row.amount_cents, row.currency),
        row.currency,
        row.stored_status,
        escape_text(row.payment_ref),
        escape_text(row.reason),
        row.sale_id,
    )


def generate_csv_chunks(report_filter: ReportFilter) -> Iterator[str]:
    rows = heapq.merge(
        iterate_transactions(SELECT_SALE_ROWS, Sale, report_filter),
        iterate_transactions(SELECT_REFUND_ROWS, Refund, report_filter),
        key=attrgetter("local_day", "created_at"),
    )
    buffer = StringIO()
    buffer.write(BYTE_ORDER_MARK)
    writer = csv.writer(buffer)
    writer.writerow(HEADER)
    for row in rows:
        writer.writerow(build_cells(row))
        if buffer.tell() >= CHUNK_LENGTH:
            yield buffer.getvalue()
            buffer.seek(0)
            buffer.truncate()
    yield buffer.getvalue()
