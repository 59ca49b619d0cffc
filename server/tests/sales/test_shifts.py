from datetime import UTC, datetime, timedelta

import pytest

from huntdesk.clock import get_current_time
from tests.support.factories import assign_concierge
from tests.support.responses import get_error
from tests.support.sales import (
    build_report_parameters,
    get_fields,
    post_card_sale,
    post_cash_sale,
    post_paid_card_sale,
    post_price_conflict,
    post_refund,
    post_replay,
)


def open_shift(staff, location_id, opening_cash_cents=10_000):
    body = {"locationId": str(location_id), "openingCashCents": opening_cash_cents}
    return staff.post("/shifts", body)


def close_shift(staff, shift, counted_cash_cents=10_000):
    return staff.post(f"/shifts/{shift['id']}/close", {"countedCashCents": counted_cash_cents})


def fetch_current_shift(staff):
    return staff.get("/shifts/current").json()["shift"]


def fetch_shifts(staff, **overrides):
    return staff.get("/shifts", params=build_report_parameters(**overrides)).json()["items"]


@pytest.fixture
def shift(operator, location):
    """The open shift of `operator`, with an opening cash of 10,000."""
    return open_shift(operator, location.id).json()


def test_opened_shift_is_the_current_shift(operator, location):
    response = open_shift(operator, location.id)

    assert (response.status_code, response.json()) == (201, fetch_current_shift(operator))


def test_new_shift_expects_its_opening_cash(shift):
    assert get_fields(shift, "expectedCashCents", "differenceCents") == (10_000, None)


def test_current_shift_is_null_after_closing(operator, shift):
    close_shift(operator, shift)

    assert fetch_current_shift(operator) is None


def test_last_closed_shift_is_the_most_recent_one(operator, location, shift):
    close_shift(operator, shift)
    summary = close_shift(operator, open_shift(operator, location.id).json()).json()

    assert operator.get("/shifts/current").json()["lastClosedShift"] == summary


def test_last_closed_shift_excludes_other_sellers(director, operator, shift):
    close_shift(operator, shift)

    assert director.get("/shifts/current").json()["lastClosedShift"] is None


def test_shift_with_cash_card_refund_and_replay_closes_with_expected_cash(operator, hunt, shift):
    queued_at = get_current_time().isoformat()
    sale = post_cash_sale(operator, hunt, 3, tenderedCents=5000).json()
    post_paid_card_sale(operator, hunt, 4)
    post_refund(operator, sale, sale["codes"][:1])
    post_replay(operator, hunt, 2, queuedAt=queued_at)

    summary = close_shift(operator, shift, 15_900).json()

    expected_fields = {
        "saleCount": 3,
        "cashGrossCents": 7500,
        "cashRefundedCents": 1500,
        "cardGrossCents": 6000,
        "expectedCashCents": 16_000,
        "countedCashCents": 15_900,
        "differenceCents": -100,
    }
    assert summary.items() >= expected_fields.items()


def test_expected_cash_includes_conflicts(operator, hunt, shift):
    post_price_conflict(operator, hunt)

    assert fetch_current_shift(operator)["expectedCashCents"] == 11_000


def test_card_refund_does_not_change_expected_cash(operator, hunt, shift):
    post_refund(operator, post_paid_card_sale(operator, hunt).json())

    summary = fetch_current_shift(operator)

    assert get_fields(summary, "cardRefundedCents", "expectedCashCents") == (1500, 10_000)


def test_unpaid_card_sale_is_excluded(operator, hunt, shift):
    post_card_sale(operator, hunt).raise_for_status()

    assert fetch_current_shift(operator) == shift


def test_refund_counts_for_the_user_who_recorded_it(operator, seller, hunt, shift):
    open_shift(seller, hunt.location_id)

    post_refund(operator, post_cash_sale(seller, hunt).json())

    assert fetch_current_shift(seller)["expectedCashCents"] == 11_500
    assert fetch_current_shift(operator)["expectedCashCents"] == 8500


def test_sale_in_another_currency_is_excluded(director, location, tokyo_hunt):
    shift = open_shift(director, location.id).json()

    post_refund(director, post_cash_sale(director, tokyo_hunt).json())

    assert fetch_current_shift(director) == shift


def test_replay_of_a_sale_before_the_shift_is_excluded(operator, hunt, shift):
    queued_at = get_current_time() - timedelta(minutes=30)

    post_replay(operator, hunt, queuedAt=queued_at.isoformat()).raise_for_status()

    assert fetch_current_shift(operator) == shift


def test_replay_after_closing_counts_in_the_shift_of_the_sale(operator, hunt, shift):
    queued_at = get_current_time().isoformat()
    close_shift(operator, shift)
    open_shift(operator, hunt.location_id)

    post_replay(operator, hunt, queuedAt=queued_at)

    assert [item["cashGrossCents"] for item in fetch_shifts(operator)] == [0, 1500]


def test_sale_after_closing_is_excluded(operator, hunt, shift):
    summary = close_shift(operator, shift).json()

    post_cash_sale(operator, hunt).raise_for_status()

    assert fetch_shifts(operator) == [summary]


def test_second_open_shift_returns_409(operator, location, shift):
    assert get_error(open_shift(operator, location.id)) == (409, "shift_already_open")


def test_repeated_close_changes_nothing(operator, shift):
    summary = close_shift(operator, shift).json()

    assert close_shift(operator, shift).json() == summary


def test_closed_shift_cannot_be_recounted(operator, shift):
    close_shift(operator, shift, 9000)

    assert get_error(close_shift(operator, shift, 10_000)) == (409, "shift_closed")


def test_closing_the_shift_of_another_user_returns_404(partner, shift):
    assert get_error(close_shift(partner, shift)) == (404, "not_found")


def test_shift_at_a_location_out_of_scope_returns_404(operator, tokyo_hunt):
    assert get_error(open_shift(operator, tokyo_hunt.location_id)) == (404, "not_found")


def test_concierge_opens_a_shift_at_the_location_of_an_assigned_hunt(concierge, tokyo_hunt):
    assign_concierge(tokyo_hunt, concierge)

    assert open_shift(concierge, tokyo_hunt.location_id).json()["currency"] == "JPY"


@pytest.mark.parametrize(
    ("amount_cents", "is_valid"),
    [(-1, False), (0, True), (2_000_000_000, True), (2_000_000_001, False)],
)
def test_cash_amount_limits(operator, director, location, shift, amount_cents, is_valid):
    status_codes = (
        open_shift(director, location.id, amount_cents).status_code,
        close_shift(operator, shift, amount_cents).status_code,
    )

    assert status_codes == ((201, 200) if is_valid else (422, 422))


@pytest.mark.parametrize(
    ("user", "expected_names"),
    [
        ("director", ["Test director", "Test partner", "Test operator"]),
        ("operator", ["Test partner", "Test operator"]),
        ("partner", ["Test partner"]),
    ],
)
def test_shift_list_is_scoped_by_role(
    request, director, partner, location, tokyo_hunt, shift, user, expected_names
):
    open_shift(partner, location.id)
    open_shift(director, tokyo_hunt.location_id)

    shifts = fetch_shifts(request.getfixturevalue(user))

    assert [item["sellerName"] for item in shifts] == expected_names


def test_shift_list_filters_by_location(director, location, tokyo_hunt, shift):
    open_shift(director, tokyo_hunt.location_id)

    assert fetch_shifts(director, locationId=str(location.id)) == [shift]


@pytest.mark.parametrize(("day", "expected_count"), [("2027-01-15", 1), ("2027-01-16", 0)])
def test_shift_list_filters_by_local_opening_day(operator, location, clock, day, expected_count):
    clock.move_to(datetime(2027, 1, 16, 1, 30, tzinfo=UTC))
    open_shift(operator, location.id)

    assert len(fetch_shifts(operator, startDate=day, endDate=day)) == expected_count
