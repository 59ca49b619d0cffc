import pytest

from tests.support.responses import get_error
from tests.support.sales import (
    build_replay_body,
    build_sale_body,
    fetch_remaining_capacity,
    fetch_sales,
    post_card_sale,
    post_cash_sale,
    post_replay,
)


def test_repeat_returns_200_with_the_same_sale_and_codes(operator, hunt):
    body = build_sale_body(hunt, 3)
    sale = operator.post("/sales", body).json()

    response = operator.post("/sales", body)

    assert (response.status_code, response.json()) == (200, sale)


def test_repeat_succeeds_when_the_hunt_is_full(operator, small_hunt):
    body = build_sale_body(small_hunt, 2)
    sale = operator.post("/sales", body).json()

    assert operator.post("/sales", body).json() == sale


def test_repeat_succeeds_when_the_hunt_has_ended(operator, hunt):
    body = build_sale_body(hunt)
    sale = operator.post("/sales", body).json()
    operator.post(f"/hunts/{hunt.id}/end").raise_for_status()

    assert operator.post("/sales", body).json() == sale


def test_repeated_card_sale_reserves_once(operator, hunt):
    sale = post_card_sale(operator, hunt, 2).json()

    post_card_sale(operator, hunt, 2, clientRef=sale["clientRef"]).raise_for_status()

    assert fetch_remaining_capacity(operator, hunt) == 18


def test_repeated_conflict_returns_200(operator, small_hunt):
    body = build_replay_body(small_hunt, 3)

    assert [operator.post("/sales", body).status_code for _ in range(2)] == [202, 200]


@pytest.mark.parametrize("change", [{"quantity": 1}, {"method": "card"}])
def test_repeat_with_other_details_returns_409(operator, hunt, change):
    body = build_sale_body(hunt, 2)
    operator.post("/sales", body)

    assert get_error(operator.post("/sales", body | change)) == (409, "client_ref_mismatch")


def test_repeat_for_another_hunt_returns_409(operator, hunt, small_hunt):
    sale = post_cash_sale(operator, hunt).json()

    response = post_cash_sale(operator, small_hunt, clientRef=sale["clientRef"])

    assert get_error(response) == (409, "client_ref_mismatch")


def test_replay_after_a_lost_response_returns_the_stored_sale(operator, hunt):
    sale = post_cash_sale(operator, hunt).json()

    assert post_replay(operator, hunt, clientRef=sale["clientRef"]).json() == sale


def test_queue_replayed_again_after_an_interruption_stores_each_sale_once(operator, hunt):
    queue = [build_replay_body(hunt) for _ in range(3)]
    operator.post("/sales", queue[0])

    status_codes = [operator.post("/sales", body).status_code for body in queue]

    assert status_codes == [200, 201, 201]
    assert len(fetch_sales(operator)) == 3


def test_repeat_returns_codes_to_a_seller_who_lost_scope(operator, seller, hunt):
    body = build_sale_body(hunt)
    sale = seller.post("/sales", body).json()
    operator.put(f"/hunts/{hunt.id}/concierges", {"staffIds": []}).raise_for_status()

    assert seller.post("/sales", body).json()["codes"] == sale["codes"]


def test_repeat_by_an_uploader_out_of_scope_succeeds_without_codes(operator, concierge, hunt):
    body = build_replay_body(hunt, sellerId=str(operator.id))
    sale = operator.post("/sales", body).json()

    response = concierge.post("/sales", body)

    assert (response.status_code, response.json()) == (200, sale | {"codes": []})


def test_online_repeat_by_a_user_out_of_scope_returns_404(operator, concierge, hunt):
    body = build_sale_body(hunt)
    operator.post("/sales", body)

    assert get_error(concierge.post("/sales", body)) == (404, "not_found")
