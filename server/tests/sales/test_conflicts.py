from datetime import timedelta

import pytest

from tests.support.factories import create_hunt, create_unlock_codes
from tests.support.responses import get_error
from tests.support.sales import (
    fetch_sale,
    fetch_sales,
    get_fields,
    post_acceptance,
    post_card_sale,
    post_cash_sale,
    post_price_conflict,
    post_refund,
    post_replay,
)


@pytest.fixture
def conflict(seller, hunt):
    """Two tickets that `seller` sold at a stale price of 1000."""
    return post_price_conflict(seller, hunt, 2).json()


def test_conflict_never_expires(operator, conflict, clock):
    clock.shift(timedelta(days=20))

    assert fetch_sale(operator, conflict)["status"] == "pending"


@pytest.mark.parametrize("user", ["seller", "operator", "director"])
def test_conflict_needs_attention_of_its_seller_and_managers(request, conflict, user):
    assert fetch_sales(request.getfixturevalue(user), needsAttention=True) == [conflict]


def test_conflict_needs_no_attention_of_other_sellers(partner, conflict):
    assert fetch_sales(partner, needsAttention=True) == []


def test_paid_sales_and_reservations_need_no_attention(operator, hunt):
    post_cash_sale(operator, hunt).raise_for_status()
    post_card_sale(operator, hunt).raise_for_status()

    assert fetch_sales(operator, needsAttention=True) == []


@pytest.mark.parametrize("resolve_conflict", [post_acceptance, post_refund])
def test_resolved_conflict_needs_no_attention(operator, conflict, resolve_conflict):
    resolve_conflict(operator, conflict)

    assert fetch_sales(operator, needsAttention=True) == []


def test_acceptance_issues_codes_at_the_price_paid(operator, conflict):
    sale = post_acceptance(operator, conflict).json()

    assert (sale["status"], sale["amountCents"], len(sale["codes"])) == ("paid", 2000, 2)


def test_repeated_acceptance_changes_nothing(operator, conflict):
    sale = post_acceptance(operator, conflict).json()

    assert post_acceptance(operator, conflict).json() == sale


def test_conflict_can_be_accepted_after_the_hunt_has_ended(operator, hunt, conflict):
    operator.post(f"/hunts/{hunt.id}/end").raise_for_status()

    assert post_acceptance(operator, conflict).json()["status"] == "paid"


def test_acceptance_raises_capacity_and_version_when_needed(operator, small_hunt):
    post_card_sale(operator, small_hunt)

    post_acceptance(operator, post_replay(operator, small_hunt, 3).json())

    hunt = operator.get(f"/hunts/{small_hunt.id}").json()
    assert get_fields(hunt, "capacity", "remainingCapacity", "version") == (4, 0, 2)


def test_acceptance_keeps_a_sufficient_capacity(operator, hunt, conflict):
    post_acceptance(operator, conflict)

    response = operator.get(f"/hunts/{hunt.id}")
    assert get_fields(response.json(), "capacity", "remainingCapacity", "version") == (20, 18, 1)


@pytest.mark.parametrize(
    ("quantity", "expected_result"), [(1, (200, None)), (2, (409, "capacity_limit_exceeded"))]
)
def test_acceptance_raises_capacity_to_at_most_5000(operator, location, quantity, expected_result):
    hunt = create_hunt(location, "live", capacity=4999)
    create_unlock_codes(hunt, 4999)
    conflict = post_replay(operator, hunt, quantity).json()

    assert get_error(post_acceptance(operator, conflict)) == expected_result


def test_concierge_cannot_accept_own_conflict(seller, conflict):
    assert get_error(post_acceptance(seller, conflict)) == (403, "forbidden")


def test_operator_cannot_accept_own_conflict_for_a_hunt_out_of_scope(operator, tokyo_hunt):
    conflict = post_replay(operator, tokyo_hunt).json()

    assert get_error(post_acceptance(operator, conflict)) == (403, "forbidden")


def test_unpaid_reservation_cannot_be_accepted(operator, hunt):
    reservation = post_card_sale(operator, hunt).json()

    assert get_error(post_acceptance(operator, reservation)) == (409, "sale_not_in_conflict")


def test_refunded_conflict_cannot_be_accepted(operator, conflict):
    post_refund(operator, conflict)

    assert get_error(post_acceptance(operator, conflict)) == (409, "sale_not_in_conflict")


def test_seller_refunds_own_conflict_in_full(seller, conflict):
    sale = post_refund(seller, conflict).json()

    assert get_fields(sale, "status", "refundedCents") == ("refunded", 2000)


def test_repeated_refund_of_a_conflict_changes_nothing(seller, conflict):
    sale = post_refund(seller, conflict).json()

    assert post_refund(seller, conflict).json() == sale


def test_other_seller_cannot_refund_a_conflict(partner, conflict):
    assert get_error(post_refund(partner, conflict)) == (403, "forbidden")
