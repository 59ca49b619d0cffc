from datetime import UTC, datetime, timedelta
from unittest.mock import patch

import pytest

from tests.support.factories import create_hunt
from tests.support.responses import get_error
from tests.support.sales import (
    fetch_remaining_capacity,
    fetch_sale,
    get_fields,
    post_card_sale,
    post_cash_sale,
    post_paid_card_sale,
    post_payment_result,
    post_refund,
)

RESERVATION_LIFETIME = timedelta(minutes=10)


@pytest.fixture
def reservation(operator, small_hunt, clock):
    """A pending card sale of both tickets of `small_hunt`."""
    return post_card_sale(operator, small_hunt, 2).json()


def test_card_sale_is_pending_without_codes_or_change(reservation):
    assert get_fields(reservation, "status", "codes", "changeCents") == ("pending", [], None)


def test_reservation_allocates_tickets_until_it_expires(operator, small_hunt, reservation, clock):
    clock.shift(RESERVATION_LIFETIME - timedelta(seconds=1))

    assert get_error(post_cash_sale(operator, small_hunt)) == (409, "capacity_exceeded")


def test_expired_reservation_releases_its_tickets(operator, small_hunt, reservation, clock):
    clock.shift(RESERVATION_LIFETIME)

    assert fetch_remaining_capacity(operator, small_hunt) == 2


def test_expired_reservation_is_failed(operator, reservation, clock):
    clock.shift(RESERVATION_LIFETIME)

    assert fetch_sale(operator, reservation)["status"] == "failed"


def test_paid_result_issues_codes_and_stores_the_reference(operator, reservation):
    sale = post_payment_result(operator, reservation, paymentRef=" T-100 ").json()

    assert (sale["status"], sale["paymentRef"], len(sale["codes"])) == ("paid", "T-100", 2)


def test_paid_sale_does_not_expire(operator, reservation, clock):
    post_payment_result(operator, reservation)
    clock.shift(RESERVATION_LIFETIME)

    assert fetch_sale(operator, reservation)["status"] == "paid"


@pytest.mark.parametrize("outcome", ["declined", "cancelled"])
def test_unpaid_result_fails_the_sale_without_codes(operator, reservation, outcome):
    sale = post_payment_result(operator, reservation, outcome).json()

    assert get_fields(sale, "status", "codes") == ("failed", [])


def test_retry_after_a_decline_can_reserve_the_same_tickets(operator, small_hunt, reservation):
    post_payment_result(operator, reservation, "declined")

    assert post_paid_card_sale(operator, small_hunt, 2).json()["status"] == "paid"


@pytest.mark.parametrize("outcome", ["paid", "declined", "cancelled"])
def test_later_result_does_not_change_a_paid_sale(operator, reservation, outcome):
    sale = post_payment_result(operator, reservation, paymentRef="first").json()

    assert post_payment_result(operator, reservation, outcome, paymentRef="second").json() == sale


def test_repeated_paid_result_does_not_undo_a_refund(operator, reservation):
    post_payment_result(operator, reservation)
    sale = post_refund(operator, reservation).json()

    assert post_payment_result(operator, reservation).json() == sale


def test_result_resent_after_a_500_issues_one_set_of_codes(operator, reservation):
    with patch("huntdesk.sales.payments.record_audit_event", side_effect=RuntimeError):
        failed_response = post_payment_result(operator, reservation)

    sale = post_payment_result(operator, reservation).json()

    assert (failed_response.status_code, len(sale["codes"])) == (500, 2)


def test_late_payment_is_paid_when_capacity_remains(operator, reservation, clock):
    clock.shift(RESERVATION_LIFETIME)

    sale = post_payment_result(operator, reservation).json()

    assert (sale["status"], len(sale["codes"])) == ("paid", 2)


def test_late_payment_is_a_conflict_when_its_tickets_were_sold(
    operator, small_hunt, reservation, clock
):
    clock.shift(RESERVATION_LIFETIME)
    post_cash_sale(operator, small_hunt)

    sale = post_payment_result(operator, reservation).json()

    assert get_fields(sale, "status", "conflictReason") == ("pending", "capacity_exceeded")


def test_late_payment_is_a_conflict_when_the_hunt_has_ended(
    operator, small_hunt, reservation, clock
):
    clock.move_to(small_hunt.ends_at + timedelta(seconds=1))

    sale = post_payment_result(operator, reservation).json()

    assert get_fields(sale, "status", "conflictReason") == ("pending", "hunt_not_on_sale")


def test_decline_does_not_change_a_conflict(operator, reservation, clock):
    clock.shift(timedelta(days=1))
    conflict = post_payment_result(operator, reservation).json()

    assert post_payment_result(operator, reservation, "declined").json() == conflict


def test_payment_after_a_decline_is_recorded(operator, reservation):
    post_payment_result(operator, reservation, "declined")

    assert post_payment_result(operator, reservation).json()["status"] == "paid"


def test_late_payment_counts_on_the_day_of_its_reservation(operator, location, clock):
    clock.move_to(datetime(2027, 1, 15, 20, tzinfo=UTC))
    reservation = post_card_sale(operator, create_hunt(location, "live")).json()
    clock.shift(timedelta(days=1))

    assert post_payment_result(operator, reservation).json()["localDay"] == "2027-01-15"


def test_another_user_in_scope_can_send_the_result(partner, reservation):
    assert post_payment_result(partner, reservation).json()["status"] == "paid"


def test_result_from_a_user_out_of_scope_returns_404(concierge, reservation):
    assert get_error(post_payment_result(concierge, reservation)) == (404, "not_found")


def test_result_for_a_cash_sale_returns_409(operator, hunt):
    sale = post_cash_sale(operator, hunt).json()

    assert get_error(post_payment_result(operator, sale)) == (409, "not_card_sale")


@pytest.mark.parametrize(("length", "expected_status_code"), [(120, 200), (121, 422)])
def test_payment_reference_length_limit(operator, reservation, length, expected_status_code):
    response = post_payment_result(operator, reservation, paymentRef="💳" * length)

    assert response.status_code == expected_status_code
