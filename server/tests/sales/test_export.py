import codecs
import csv
from datetime import UTC, date, datetime
from io import StringIO

import pytest

from huntdesk.auth.dependencies import AuthenticatedStaff
from huntdesk.database import get_engine
from huntdesk.reports import csv_export
from huntdesk.reports.filters import ReportFilter, ReportScope
from tests.support.clients import StaffClient
from tests.support.factories import create_hunt, create_location, create_sale, create_staff
from tests.support.sales import (
    build_report_parameters,
    get_fields,
    post_card_sale,
    post_cash_sale,
    post_paid_card_sale,
    post_price_conflict,
    post_refund,
)


def request_export(staff, **overrides):
    return staff.get("/reports/sales.csv", params=build_report_parameters(**overrides))


def fetch_export_rows(staff):
    text = request_export(staff).raise_for_status().content.decode("utf-8-sig")
    return list(csv.DictReader(StringIO(text, newline="")))


def test_export_is_an_attachment_named_after_its_range(operator):
    headers = request_export(operator, startDate="2027-01-01", endDate="2027-01-31").headers

    assert get_fields(headers, "Content-Type", "Content-Disposition") == (
        "text/csv; charset=utf-8",
        'attachment; filename="huntdesk-sales-2027-01-01-to-2027-01-31.csv"',
    )


def test_export_starts_with_a_byte_order_mark_and_the_header(operator):
    assert request_export(operator).content.startswith(codecs.BOM_UTF8 + b"Date,Time,Type,")


def test_sale_row_uses_local_time_and_major_units(operator, location, clock):
    clock.move_to(datetime(2027, 1, 16, 1, 30, tzinfo=UTC))
    sale = post_paid_card_sale(operator, create_hunt(location, "live"), 2, paymentRef="T-7").json()

    assert fetch_export_rows(operator) == [
        {
            "Date": "2027-01-15",
            "Time": "19:30:00",
            "Type": "sale",
            "Location": "Chicago Loop",
            "Hunt": "Loop Landmarks",
            "Staff": "Test operator",
            "Method": "card",
            "Tickets": "2",
            "Amount": "30.00",
            "Currency": "USD",
            "Sale status": "paid",
            "Payment reference": "T-7",
            "Reason": "",
            "Sale ID": sale["id"],
        }
    ]


def test_refund_is_a_negative_row_in_chronological_order(operator, seller, hunt):
    post_refund(operator, post_cash_sale(seller, hunt).json(), reason="Rain")
    post_cash_sale(seller, hunt, 2)

    rows = fetch_export_rows(operator)

    assert [get_fields(row, "Type", "Staff", "Tickets", "Amount", "Reason") for row in rows] == [
        ("sale", "Test concierge", "1", "15.00", ""),
        ("refund", "Test operator", "-1", "-15.00", "Rain"),
        ("sale", "Test concierge", "2", "30.00", ""),
    ]


def test_conflict_row_has_its_reason(operator, hunt):
    post_price_conflict(operator, hunt)

    [row] = fetch_export_rows(operator)

    assert get_fields(row, "Sale status", "Reason") == ("pending", "price_mismatch")


def test_unpaid_sale_has_no_row(operator, hunt):
    post_card_sale(operator, hunt).raise_for_status()

    assert fetch_export_rows(operator) == []


def test_transactions_out_of_scope_have_no_rows(operator, seller, small_hunt):
    post_refund(operator, post_cash_sale(operator, small_hunt).json())

    assert fetch_export_rows(seller) == []


@pytest.mark.parametrize(
    ("currency", "expected_amount"), [("JPY", "5510"), ("USD", "55.10"), ("OMR", "5.510")]
)
def test_amount_has_the_decimals_of_its_currency(director, currency, expected_amount):
    create_sale(create_hunt(create_location(currency=currency), "live", price_cents=2755), 2)

    assert [row["Amount"] for row in fetch_export_rows(director)] == [expected_amount]


@pytest.mark.parametrize("name", ['Café, "Night"', "浅草 🏮", "Two\nlines", "Marathon 2027", "May"])
def test_ordinary_text_is_one_unchanged_cell(operator, location, name):
    create_sale(create_hunt(location, "live", name=name))

    assert [row["Hunt"] for row in fetch_export_rows(operator)] == [name]


@pytest.mark.parametrize(
    "name", ["=1+1", "+A1", "-A1", "@SUM(A1)", "\t=A1", "007", "12E345", "3/4", "May 5", "True"]
)
def test_text_that_a_spreadsheet_would_interpret_is_prefixed(operator, location, name):
    create_sale(create_hunt(location, "live", name=name))

    assert [row["Hunt"] for row in fetch_export_rows(operator)] == [f"'{name}"]


def test_every_column_of_user_text_is_escaped(client):
    director = StaffClient(client, create_staff("director", name="=A1"))
    hunt = create_hunt(create_location(name="=A1"), "live", name="=A1")
    post_refund(
        director, post_paid_card_sale(director, hunt, paymentRef="=A1").json(), reason="=A1"
    )

    row = fetch_export_rows(director)[-1]

    cells = get_fields(row, "Location", "Hunt", "Staff", "Payment reference", "Reason")
    assert set(cells) == {"'=A1"}


@pytest.fixture
def small_batches(monkeypatch):
    monkeypatch.setattr(csv_export, "BATCH_SIZE", 2)
    monkeypatch.setattr(csv_export, "CHUNK_LENGTH", 1)


def test_batches_contain_each_simultaneous_sale_once(operator, hunt, clock, small_batches):
    expected_ids = sorted(str(create_sale(hunt).id) for _ in range(5))

    assert [row["Sale ID"] for row in fetch_export_rows(operator)] == expected_ids


def test_export_holds_no_connection_between_chunks(director, hunt, small_batches):
    for _ in range(5):
        create_sale(hunt)
    staff = AuthenticatedStaff(director.id, director.profile.role, director.sign_in.id)
    scope = ReportScope(staff, has_location_filter=False)
    all_dates = {"start_date": date.min, "end_date": date.max}
    chunks = csv_export.generate_csv_chunks(ReportFilter(scope, all_dates))

    connection_counts = [get_engine().pool.checkedout() for chunk in chunks if chunk]

    assert connection_counts == [0] * 5
