import re
from datetime import timedelta
from uuid import uuid4

import pytest

from huntdesk.sales import unlock_codes
from tests.support.factories import create_hunt, create_unlock_codes
from tests.support.responses import get_error
from tests.support.sales import build_sale_body, fetch_sale, fetch_sales, post_cash_sale


def test_cash_sale_is_paid_and_returns_change(operator, hunt):
    response = post_cash_sale(operator, hunt, 2, tenderedCents=4000)

    sale = response.json()
    assert response.status_code == 201
    assert (sale["status"], sale["amountCents"], sale["changeCents"]) == ("paid", 3000, 1000)


def test_cash_sale_issues_one_distinct_code_per_ticket(operator, hunt):
    codes = {item["code"] for item in post_cash_sale(operator, hunt, 10).json()["codes"]}

    assert len(codes) == 10
    assert all(re.fullmatch("[A-HJ-NP-Z2-9]{8}", code) for code in codes)


def test_sale_names_its_hunt_location_and_seller(operator, hunt):
    expected_fields = {
        "huntName": "Loop Landmarks",
        "locationName": "Chicago Loop",
        "timezone": "America/Chicago",
        "sellerName": "Test operator",
        "currencyDecimals": 2,
    }

    assert post_cash_sale(operator, hunt).json().items() >= expected_fields.items()


def test_stored_sale_equals_creation_response(operator, hunt):
    sale = post_cash_sale(operator, hunt, 3).json()

    assert fetch_sale(operator, sale) == sale | {"refunds": []}


def test_codes_are_retrievable_after_the_sale(operator, hunt):
    sale = post_cash_sale(operator, hunt, 3).json()

    assert operator.get(f"/sales/{sale['id']}/codes").json()["items"] == sale["codes"]


@pytest.mark.parametrize(
    ("allocated_count", "expected_message"),
    [(18, "Only 2 places left"), (19, "Only 1 place left"), (20, "No places left")],
)
def test_sale_over_capacity_names_remaining_capacity(
    operator, hunt, allocated_count, expected_message
):
    create_unlock_codes(hunt, allocated_count)

    response = post_cash_sale(operator, hunt, 3)

    assert get_error(response) == (409, "capacity_exceeded")
    assert response.json()["message"] == expected_message


@pytest.mark.parametrize("status", ["published", "live", "paused"])
def test_open_hunt_is_on_sale(operator, location, status):
    assert post_cash_sale(operator, create_hunt(location, status)).status_code == 201


@pytest.mark.parametrize("status", ["draft", "ended", "archived"])
def test_closed_hunt_is_not_on_sale(operator, location, status):
    response = post_cash_sale(operator, create_hunt(location, status))

    assert get_error(response) == (409, "hunt_not_on_sale")


def test_hunt_is_not_on_sale_after_its_end_time(operator, hunt, clock):
    clock.move_to(hunt.ends_at + timedelta(seconds=1))

    assert get_error(post_cash_sale(operator, hunt)) == (409, "hunt_not_on_sale")


def test_suspended_hunt_is_not_on_sale(operator, location):
    hunt = create_hunt(location, "live", suspension_reason="Storm")

    assert get_error(post_cash_sale(operator, hunt)) == (409, "hunt_not_on_sale")


def test_stale_price_is_rejected_and_stores_nothing(operator, hunt):
    response = post_cash_sale(operator, hunt, unitPriceCents=1400)

    assert get_error(response) == (409, "price_mismatch")
    assert fetch_sales(operator) == []


def test_sale_for_hunt_out_of_scope_returns_404(concierge, hunt):
    assert get_error(post_cash_sale(concierge, hunt)) == (404, "not_found")


def test_sale_for_unknown_hunt_returns_404(operator, hunt):
    assert get_error(post_cash_sale(operator, hunt, huntId=str(uuid4()))) == (404, "not_found")


def test_free_ticket_needs_no_cash(operator, location):
    sale = post_cash_sale(operator, create_hunt(location, "live", price_cents=0)).json()

    assert (sale["status"], sale["changeCents"]) == ("paid", 0)


def test_sale_at_every_upper_limit_is_stored(operator, location):
    hunt = create_hunt(location, "live", price_cents=100_000_000)

    sale = post_cash_sale(operator, hunt, 10, tenderedCents=2_000_000_000).json()

    assert fetch_sale(operator, sale)["changeCents"] == 1_000_000_000


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("quantity", 0),
        ("quantity", 11),
        ("quantity", 1.5),
        ("quantity", True),
        ("unitPriceCents", -1),
        ("unitPriceCents", 100_000_001),
        ("tenderedCents", None),
        ("tenderedCents", 1499),
        ("tenderedCents", 2_000_000_001),
        ("method", "cheque"),
        ("clientRef", "1"),
        ("receiptToken", "a" * 31),
        ("receiptToken", "a" * 33),
        ("receiptToken", "g" * 32),
        ("queuedAt", "2027-01-15T23:50:00"),
    ],
)
def test_invalid_field_returns_422_naming_it(operator, hunt, field_name, value):
    response = operator.post("/sales", build_sale_body(hunt) | {field_name: value})

    assert (response.status_code, list(response.json()["fields"])) == (422, [field_name])


def test_code_collision_generates_new_codes(operator, hunt, monkeypatch):
    [existing_code] = create_unlock_codes(hunt, 1)
    generated_codes = iter(["AAAAAAAA", existing_code.code, "BBBBBBBB", "CCCCCCCC"])
    monkeypatch.setattr(unlock_codes, "generate_unlock_code", lambda: next(generated_codes))

    sale = fetch_sale(operator, post_cash_sale(operator, hunt, 2).json())

    assert [item["code"] for item in sale["codes"]] == ["BBBBBBBB", "CCCCCCCC"]


def test_sale_is_rolled_back_when_every_code_collides(operator, hunt, monkeypatch):
    [existing_code] = create_unlock_codes(hunt, 1)
    monkeypatch.setattr(unlock_codes, "generate_unlock_code", lambda: existing_code.code)

    response = post_cash_sale(operator, hunt)

    assert response.status_code == 503
    assert [sale["id"] for sale in fetch_sales(operator)] == [str(existing_code.sale_id)]
