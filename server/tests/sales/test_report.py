from datetime import UTC, date, datetime, timedelta

import pytest
from sqlalchemy.orm import Session

from tests.support.factories import create_hunt, create_location, create_sale
from tests.support.sales import (
    fetch_report,
    get_fields,
    post_acceptance,
    post_card_sale,
    post_cash_sale,
    post_paid_card_sale,
    post_payment_result,
    post_price_conflict,
    post_refund,
    post_replay,
)


def get_rows(records, *field_names):
    return [get_fields(record, *field_names) for record in records]


def test_sale_is_reported_on_the_local_day_of_its_location(operator, location, clock):
    clock.move_to(datetime(2027, 1, 16, 1, 30, tzinfo=UTC))
    post_cash_sale(operator, create_hunt(location, "live"), 2)

    assert fetch_report(operator)["items"] == [
        {
            "day": "2027-01-15",
            "currency": "USD",
            "method": "cash",
            "saleCount": 1,
            "grossCents": 3000,
            "refundedCents": 0,
            "netCents": 3000,
        }
    ]


def test_replay_is_reported_on_the_day_of_the_sale(operator, location, clock):
    clock.move_to(datetime(2027, 1, 16, 15, tzinfo=UTC))
    post_replay(operator, create_hunt(location, "live"), queuedAt="2027-01-15T23:50:00-06:00")

    assert get_rows(fetch_report(operator)["items"], "day", "netCents") == [("2027-01-15", 1500)]


def test_items_are_grouped_by_method(operator, hunt, clock):
    post_cash_sale(operator, hunt, 1)
    post_cash_sale(operator, hunt, 2)
    post_paid_card_sale(operator, hunt, 4)

    rows = get_rows(fetch_report(operator)["items"], "method", "saleCount", "grossCents")

    assert rows == [("card", 1, 6000), ("cash", 2, 4500)]


@pytest.mark.parametrize("section", ["items", "totals"])
def test_currencies_are_never_summed_together(director, hunt, tokyo_hunt, clock, section):
    create_sale(hunt, 2)
    create_sale(tokyo_hunt, 2)

    rows = get_rows(fetch_report(director)[section], "currency", "netCents")

    assert rows == [("JPY", 3000), ("USD", 3000)]


def test_currency_total_sums_its_locations(director, hunt):
    post_cash_sale(director, hunt, 1)
    post_cash_sale(director, create_hunt(create_location(name="Austin"), "live"), 2)

    report = fetch_report(director)

    location_rows = get_rows(report["locationTotals"], "locationName", "netCents")
    assert location_rows == [("Austin", 3000), ("Chicago Loop", 1500)]
    assert get_rows(report["totals"], "saleCount", "netCents") == [(2, 4500)]


def test_currency_total_splits_net_by_method(operator, hunt):
    post_cash_sale(operator, hunt, 1)
    sale = post_paid_card_sale(operator, hunt, 3).json()
    post_refund(operator, sale, sale["codes"][:1])

    assert fetch_report(operator)["totals"] == [
        {
            "currency": "USD",
            "currencyDecimals": 2,
            "saleCount": 2,
            "grossCents": 6000,
            "refundedCents": 1500,
            "netCents": 4500,
            "cashNetCents": 1500,
            "cardNetCents": 3000,
        }
    ]


def test_refund_counts_on_the_day_it_is_made(operator, location, clock):
    clock.move_to(datetime(2027, 1, 16, 1, 30, tzinfo=UTC))
    sale = post_cash_sale(operator, create_hunt(location, "live")).json()
    clock.shift(timedelta(days=1))
    post_refund(operator, sale)

    rows = get_rows(fetch_report(operator)["items"], "day", "saleCount", "netCents")

    assert rows == [("2027-01-16", 0, -1500), ("2027-01-15", 1, 1500)]


def test_gross_includes_conflicts(operator, hunt):
    post_price_conflict(operator, hunt)

    assert get_rows(fetch_report(operator)["items"], "saleCount", "grossCents") == [(1, 1000)]


def test_acceptance_does_not_change_the_report(operator, hunt, clock):
    conflict = post_price_conflict(operator, hunt).json()
    expected_report = fetch_report(operator)
    clock.shift(timedelta(days=1))

    post_acceptance(operator, conflict).raise_for_status()

    assert fetch_report(operator) == expected_report


def test_unpaid_card_sales_are_excluded(operator, hunt):
    post_card_sale(operator, hunt)
    post_payment_result(operator, post_card_sale(operator, hunt).json(), "declined")

    assert fetch_report(operator)["items"] == []


def test_total_above_32_bits_is_exact(operator, hunt):
    for _ in range(5):
        create_sale(hunt, amount_cents=999_999_999)

    assert fetch_report(operator)["totals"][0]["netCents"] == 4_999_999_995


def test_report_covers_only_sales_and_refunds_in_scope(operator, seller, hunt, small_hunt):
    post_cash_sale(operator, hunt)
    post_refund(operator, post_cash_sale(operator, small_hunt, 2).json())

    assert get_rows(fetch_report(seller)["totals"], "grossCents", "refundedCents") == [(1500, 0)]


def test_location_filter_excludes_other_locations(director, hunt, tokyo_hunt):
    post_refund(director, post_cash_sale(director, hunt).json())
    post_cash_sale(director, tokyo_hunt)

    report = fetch_report(director, locationId=str(tokyo_hunt.location_id))

    assert get_rows(report["items"], "currency", "netCents") == [("JPY", 1500)]


def test_date_range_is_inclusive(operator, hunt):
    for day in (14, 15, 16, 17):
        create_sale(hunt, local_day=date(2027, 1, day))

    report = fetch_report(operator, startDate="2027-01-15", endDate="2027-01-16")

    assert [item["day"] for item in report["items"]] == ["2027-01-16", "2027-01-15"]


def test_sections_agree_while_sales_commit_during_a_report(operator, hunt, monkeypatch):
    execute_statement = Session.execute

    def execute_after_concurrent_sale(*arguments, **options):
        create_sale(hunt)
        return execute_statement(*arguments, **options)

    create_sale(hunt)
    monkeypatch.setattr(Session, "execute", execute_after_concurrent_sale)

    report = fetch_report(operator)

    assert get_rows(report["items"], "saleCount") == get_rows(report["totals"], "saleCount")


@pytest.mark.parametrize("path", ["/reports/sales", "/reports/sales.csv", "/shifts"])
def test_range_of_366_days_is_accepted(operator, path):
    response = operator.get(path, params={"startDate": "2028-01-01", "endDate": "2028-12-31"})

    assert response.status_code == 200


@pytest.mark.parametrize("path", ["/reports/sales", "/reports/sales.csv", "/shifts"])
@pytest.mark.parametrize(
    ("end_date", "expected_message"),
    [
        ("2029-01-01", "Choose at most 366 days"),
        ("2027-12-31", "The end date can't be before the start date"),
    ],
)
def test_invalid_range_returns_422_naming_the_cause(operator, path, end_date, expected_message):
    response = operator.get(path, params={"startDate": "2028-01-01", "endDate": end_date})

    assert (response.status_code, response.json()["fields"]) == (422, {"endDate": expected_message})


def test_invalid_start_date_returns_an_error_for_that_field_only(operator):
    assert list(fetch_report(operator, startDate="15/01/2027")["fields"]) == ["startDate"]
