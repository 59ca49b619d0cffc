from datetime import UTC, date, datetime

import pytest

from huntdesk.clock import get_current_time
from tests.support.factories import create_sale
from tests.support.participants import redeem_code
from tests.support.responses import get_error, get_item_values
from tests.support.sales import fetch_sales, post_cash_sale, post_paid_card_sale, post_replay


def fetch_sale_ids(staff, **parameters):
    return [sale["id"] for sale in fetch_sales(staff, **parameters)]


def test_history_item_equals_creation_response(operator, hunt):
    sale = post_cash_sale(operator, hunt, 2).json()

    assert fetch_sales(operator) == [sale]


def test_history_shows_when_a_code_was_redeemed(client, operator, hunt, clock):
    redeem_code(client, post_cash_sale(operator, hunt).json()["codes"][0]["code"])

    [code] = fetch_sales(operator)[0]["codes"]

    assert datetime.fromisoformat(code["redeemedAt"]) == get_current_time()


def test_history_is_ordered_by_local_day_then_time_descending(director, hunt, tokyo_hunt):
    sales = [
        create_sale(
            sale_hunt,
            local_day=date(2027, 1, day),
            created_at=datetime(2027, 1, 15, hour, tzinfo=UTC),
        )
        for sale_hunt, day, hour in [(tokyo_hunt, 16, 18), (hunt, 15, 20), (hunt, 15, 17)]
    ]

    assert fetch_sale_ids(director) == [str(sale.id) for sale in sales]


def test_pages_contain_each_simultaneous_sale_once(operator, hunt, clock):
    expected_ids = sorted((str(create_sale(hunt).id) for _ in range(3)), reverse=True)

    first_page = operator.get("/sales", params={"limit": 2})
    remaining_ids = fetch_sale_ids(operator, cursor=first_page.json()["nextCursor"])

    assert get_item_values(first_page, "id") + remaining_ids == expected_ids


@pytest.mark.parametrize(("limit", "expected_status_code"), [(200, 200), (201, 422)])
def test_page_size_limit(operator, limit, expected_status_code):
    assert operator.get("/sales", params={"limit": limit}).status_code == expected_status_code


def test_hunt_filter_excludes_other_hunts(operator, hunt, small_hunt):
    sale = create_sale(hunt)
    create_sale(small_hunt)

    assert fetch_sale_ids(operator, huntId=str(hunt.id)) == [str(sale.id)]


def test_location_filter_excludes_other_locations(director, hunt, tokyo_hunt):
    sale = create_sale(hunt)
    create_sale(tokyo_hunt)

    assert fetch_sale_ids(director, locationId=str(hunt.location_id)) == [str(sale.id)]


def test_date_filters_are_inclusive(operator, hunt):
    for day in (14, 15, 16, 17):
        create_sale(hunt, local_day=date(2027, 1, day))

    sales = fetch_sales(operator, startDate="2027-01-15", endDate="2027-01-16")

    assert [sale["localDay"] for sale in sales] == ["2027-01-16", "2027-01-15"]


@pytest.mark.parametrize("template", ["{}{}", " {}-{} ", "{} – {}", "{}{:.2}"])
def test_search_finds_a_code_as_typed(operator, hunt, template):
    post_cash_sale(operator, hunt)
    sale = post_cash_sale(operator, hunt, 2).json()
    code = sale["codes"][1]["code"]

    search = template.format(code[:4].lower(), code[4:])

    assert fetch_sales(operator, search=search) == [sale]


@pytest.mark.parametrize("search", ["SLIP-0042", " slip-0042 ", "slip"])
def test_search_finds_a_payment_reference(operator, hunt, search):
    post_paid_card_sale(operator, hunt, paymentRef="T-0042")
    sale = post_paid_card_sale(operator, hunt, paymentRef="SLIP-0042").json()

    assert fetch_sale_ids(operator, search=search) == [sale["id"]]


@pytest.mark.parametrize("search", ["%", "_", "-", "\\", "' OR 1=1 --", "🎟"])
def test_search_treats_symbols_as_text(operator, hunt, search):
    post_paid_card_sale(operator, hunt, paymentRef="SLIP-0042").raise_for_status()

    assert fetch_sales(operator, search=search) == []


def test_search_excludes_sales_out_of_scope(operator, seller, small_hunt):
    [code] = post_cash_sale(operator, small_hunt).json()["codes"]

    assert fetch_sales(seller, search=code["code"]) == []


def test_concierge_lists_only_sales_of_assigned_hunts(seller, hunt, small_hunt):
    sale = create_sale(hunt)
    create_sale(small_hunt)

    assert fetch_sale_ids(seller) == [str(sale.id)]


def test_own_sale_is_listed_for_a_hunt_out_of_scope(operator, tokyo_hunt):
    sale = post_replay(operator, tokyo_hunt).json()
    create_sale(tokyo_hunt)

    assert fetch_sales(operator) == [sale]


def test_location_filter_does_not_widen_scope(operator, tokyo_hunt):
    create_sale(tokyo_hunt)

    assert fetch_sales(operator, locationId=str(tokyo_hunt.location_id)) == []


@pytest.mark.parametrize("path", ["/sales/{}", "/sales/{}/codes"])
def test_sale_out_of_scope_returns_404(operator, tokyo_hunt, path):
    response = operator.get(path.format(create_sale(tokyo_hunt).id))

    assert get_error(response) == (404, "not_found")
