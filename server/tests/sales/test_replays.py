from datetime import UTC, datetime
from uuid import uuid4

import pytest

from tests.support.factories import create_hunt, create_staff
from tests.support.responses import get_error
from tests.support.sales import (
    fetch_remaining_capacity,
    fetch_sales,
    get_fields,
    post_price_conflict,
    post_replay,
)


def get_conflict(response):
    return response.status_code, response.json()["conflictReason"]


def test_valid_replay_is_paid_with_codes(seller, hunt):
    response = post_replay(seller, hunt, 2, sellerId=str(seller.id))

    sale = response.json()
    assert (response.status_code, sale["status"], len(sale["codes"])) == (201, "paid", 2)


@pytest.mark.parametrize(
    ("queued_at", "expected_day"),
    [
        ("2027-01-15T23:50:00-06:00", "2027-01-15"),
        ("2027-02-01T12:00:00Z", "2027-01-16"),
        ("2026-12-17T15:00:00Z", "2026-12-17"),
        ("2026-12-16T15:00:00Z", "2026-12-17"),
        ("1970-01-01T00:00:00Z", "2026-12-17"),
    ],
)
def test_replay_counts_on_its_queue_day_within_the_last_30_days(
    operator, hunt, clock, queued_at, expected_day
):
    clock.move_to(datetime(2027, 1, 16, 15, tzinfo=UTC))

    assert post_replay(operator, hunt, queuedAt=queued_at).json()["localDay"] == expected_day


def test_replay_over_capacity_is_a_conflict(operator, small_hunt):
    assert get_conflict(post_replay(operator, small_hunt, 3)) == (202, "capacity_exceeded")


@pytest.mark.parametrize("status", ["draft", "ended", "archived"])
def test_replay_for_a_closed_hunt_is_a_conflict(operator, location, status):
    response = post_replay(operator, create_hunt(location, status))

    assert get_conflict(response) == (202, "hunt_not_on_sale")


def test_replay_for_a_suspended_hunt_is_a_conflict(operator, location):
    hunt = create_hunt(location, "live", suspension_reason="Storm")

    assert get_conflict(post_replay(operator, hunt)) == (202, "hunt_not_on_sale")


def test_replay_at_a_stale_price_is_a_conflict(operator, hunt):
    assert get_conflict(post_price_conflict(operator, hunt)) == (202, "price_mismatch")


def test_replay_for_a_hunt_out_of_scope_is_a_conflict(concierge, hunt):
    assert get_conflict(post_replay(concierge, hunt)) == (202, "hunt_out_of_scope")


@pytest.mark.parametrize("status", ["active", "suspended"])
def test_replay_by_another_user_is_a_conflict_under_its_seller(operator, hunt, status):
    seller_id = str(create_staff("concierge", status=status).id)

    response = post_replay(operator, hunt, sellerId=seller_id)

    assert get_conflict(response) == (202, "seller_mismatch")
    assert response.json()["staffId"] == seller_id


def test_replay_with_an_unknown_seller_is_a_conflict_under_its_uploader(operator, hunt):
    response = post_replay(operator, hunt, sellerId=str(uuid4()))

    assert get_conflict(response) == (202, "seller_mismatch")
    assert response.json()["staffId"] == str(operator.id)


def test_sale_of_another_seller_is_a_conflict_without_queued_at(operator, seller, hunt):
    response = post_replay(operator, hunt, sellerId=str(seller.id), queuedAt=None)

    assert get_conflict(response) == (202, "seller_mismatch")


def test_conflict_is_pending_at_the_amount_paid_without_codes(operator, hunt):
    sale = post_price_conflict(operator, hunt, 2).json()

    assert get_fields(sale, "status", "amountCents", "codes") == ("pending", 2000, [])


def test_conflict_allocates_no_tickets(operator, hunt):
    post_price_conflict(operator, hunt, 2).raise_for_status()

    assert fetch_remaining_capacity(operator, hunt) == 20


def test_conflict_does_not_block_later_replays(operator, small_hunt):
    status_codes = [post_replay(operator, small_hunt, count).status_code for count in (3, 1, 1)]

    [conflict] = fetch_sales(operator, needsAttention=True)
    assert status_codes == [202, 201, 201]
    assert get_fields(conflict, "quantity", "conflictReason") == (3, "capacity_exceeded")


def test_replay_for_a_deleted_hunt_returns_404(operator, hunt):
    operator.delete(f"/hunts/{hunt.id}")

    assert get_error(post_replay(operator, hunt)) == (404, "not_found")


def test_card_sale_cannot_be_replayed(operator, hunt):
    assert get_error(post_replay(operator, hunt, method="card")) == (422, "invalid_input")
