import pytest

from tests.support.participants import redeem_code
from tests.support.responses import get_error
from tests.support.sales import (
    fetch_remaining_capacity,
    fetch_sale,
    get_fields,
    post_acceptance,
    post_card_sale,
    post_cash_sale,
    post_refund,
    post_replay,
)


@pytest.fixture
def sale(seller, hunt):
    """Three tickets at 1500."""
    return post_cash_sale(seller, hunt, 3).json()


def get_code_statuses(sale):
    return [code["status"] for code in sale["codes"]]


def test_refund_defaults_to_every_ticket(operator, sale):
    refunded_sale = post_refund(operator, sale).json()

    assert get_fields(refunded_sale, "status", "refundedCents") == ("refunded", 4500)
    assert get_code_statuses(refunded_sale) == ["void"] * 3


def test_partial_refund_voids_only_the_selected_codes(operator, sale):
    refunded_sale = post_refund(operator, sale, sale["codes"][:1]).json()

    assert get_fields(refunded_sale, "status", "refundedCents") == ("paid", 1500)
    assert get_code_statuses(refunded_sale) == ["void", "issued", "issued"]


def test_refund_voids_a_redeemed_code(client, operator, sale):
    redeem_code(client, sale["codes"][0]["code"]).raise_for_status()

    assert get_code_statuses(post_refund(operator, sale).json()) == ["void"] * 3


def test_refund_releases_capacity(operator, hunt, sale):
    post_refund(operator, sale, sale["codes"][:2])

    assert fetch_remaining_capacity(operator, hunt) == 19


@pytest.mark.parametrize("ticket_count", [1, 3])
def test_repeated_refund_changes_nothing(operator, sale, ticket_count):
    codes = sale["codes"][:ticket_count]
    refunded_sale = post_refund(operator, sale, codes).json()

    response = post_refund(operator, sale, codes)

    assert (response.status_code, response.json()) == (200, refunded_sale)


def test_duplicate_code_id_is_refunded_once(operator, sale):
    assert post_refund(operator, sale, sale["codes"][:1] * 2).json()["refundedCents"] == 1500


def test_second_refund_covers_only_the_remaining_tickets(operator, director, sale):
    post_refund(operator, sale, sale["codes"][:1], reason="Child too young")
    post_refund(director, sale, reason="Rain")

    refunds = fetch_sale(operator, sale)["refunds"]

    assert [get_fields(refund, "staffName", "amountCents", "reason") for refund in refunds] == [
        ("Test operator", 1500, "Child too young"),
        ("Test director", 3000, "Rain"),
    ]


def test_refund_uses_the_price_paid(operator, hunt, sale):
    operator.patch(f"/hunts/{hunt.id}", {"priceCents": 9900, "version": 1}).raise_for_status()

    assert post_refund(operator, sale).json()["refundedCents"] == 4500


def test_code_of_another_sale_returns_422_and_refunds_nothing(operator, hunt, sale):
    other_codes = post_cash_sale(operator, hunt).json()["codes"]

    response = post_refund(operator, sale, sale["codes"] + other_codes)

    assert get_error(response) == (422, "invalid_input")
    assert fetch_sale(operator, sale)["refundedCents"] == 0


def test_empty_code_selection_returns_422(operator, sale):
    assert get_error(post_refund(operator, sale, [])) == (422, "invalid_input")


@pytest.mark.parametrize(("length", "expected_status_code"), [(0, 422), (2000, 200), (2001, 422)])
def test_reason_length_limit(operator, sale, length, expected_status_code):
    assert post_refund(operator, sale, reason="🌧" * length).status_code == expected_status_code


def test_unpaid_sale_cannot_be_refunded(operator, hunt):
    reservation = post_card_sale(operator, hunt).json()

    assert get_error(post_refund(operator, reservation)) == (409, "sale_not_paid")


def test_concierge_cannot_refund_own_paid_sale(seller, sale):
    assert get_error(post_refund(seller, sale)) == (403, "forbidden")


def test_operator_cannot_refund_own_paid_sale_for_a_hunt_out_of_scope(
    operator, director, tokyo_hunt
):
    sale = post_acceptance(director, post_replay(operator, tokyo_hunt).json()).json()

    assert get_error(post_refund(operator, sale)) == (403, "forbidden")
