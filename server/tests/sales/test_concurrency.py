"""Concurrent requests, divided between two API processes."""

from collections import Counter
from itertools import cycle
from uuid import uuid4

import httpx2
import pytest

from tests.support.clients import run_concurrently
from tests.support.factories import create_hunt, create_unlock_codes
from tests.support.responses import get_error
from tests.support.sales import (
    build_replay_body,
    build_sale_body,
    fetch_sale,
    fetch_sales,
    post_card_sale,
    post_cash_sale,
    post_payment_result,
    post_price_conflict,
)


@pytest.fixture
def post_concurrently(api_urls, operator):
    """A function that posts each (path, body) pair as `operator`, all at the same time."""
    limits = httpx2.Limits(max_connections=None, max_keepalive_connections=0)
    with httpx2.Client(
        headers=operator.headers, limits=limits, timeout=60, trust_env=False
    ) as client:

        def post_requests(requests):
            return run_concurrently(
                client.send,
                [
                    client.build_request("POST", api_url + path, json=body)
                    for api_url, (path, body) in zip(cycle(api_urls), requests, strict=False)
                ],
            )

        yield post_requests


def count_status_codes(responses):
    return Counter(response.status_code for response in responses)


def count_codes(staff):
    return sum(len(sale["codes"]) for sale in fetch_sales(staff))


def test_200_sales_for_a_capacity_of_20_sell_exactly_20(post_concurrently, operator, hunt):
    responses = post_concurrently([("/sales", build_sale_body(hunt)) for _ in range(200)])

    assert count_status_codes(responses) == {201: 20, 409: 180}
    assert count_codes(operator) == 20


def test_one_of_two_sales_gets_the_last_two_tickets(post_concurrently, operator, hunt):
    create_unlock_codes(hunt, 18)

    responses = post_concurrently([("/sales", build_sale_body(hunt, 2)) for _ in range(2)])

    assert count_status_codes(responses) == {201: 1, 409: 1}
    assert count_codes(operator) == 20


def test_cash_sales_and_reservations_share_one_capacity(post_concurrently, hunt):
    bodies = [build_sale_body(hunt, method=method) for method in ("cash", "card") * 20]

    responses = post_concurrently([("/sales", body) for body in bodies])

    assert count_status_codes(responses) == {201: 20, 409: 20}


def test_replays_over_capacity_are_all_stored(post_concurrently, hunt):
    responses = post_concurrently([("/sales", build_replay_body(hunt)) for _ in range(30)])

    assert count_status_codes(responses) == {201: 20, 202: 10}


def test_50_posts_of_one_client_ref_create_one_sale(post_concurrently, operator, hunt):
    responses = post_concurrently([("/sales", build_sale_body(hunt, 2))] * 50)

    [sale] = fetch_sales(operator)
    assert count_status_codes(responses) == {201: 1, 200: 49}
    assert [response.json() for response in responses] == [sale] * 50


def test_one_client_ref_for_different_hunts_creates_one_sale(post_concurrently, location):
    hunts = [create_hunt(location, "live") for _ in range(20)]
    client_ref = str(uuid4())

    responses = post_concurrently(
        [("/sales", build_sale_body(hunt, clientRef=client_ref)) for hunt in hunts]
    )

    assert Counter(map(get_error, responses)) == {(201, None): 1, (409, "client_ref_mismatch"): 19}


def test_repeated_paid_results_issue_one_set_of_codes(post_concurrently, operator, hunt):
    path = f"/sales/{post_card_sale(operator, hunt, 2).json()['id']}/payment-result"

    responses = post_concurrently([(path, {"outcome": "paid"})] * 20)

    assert (count_status_codes(responses), count_codes(operator)) == ({200: 20}, 2)


def test_late_payments_do_not_exceed_capacity(post_concurrently, operator, small_hunt):
    sales = [
        post_payment_result(
            operator, post_card_sale(operator, small_hunt).json(), "cancelled"
        ).json()
        for _ in range(10)
    ]

    responses = post_concurrently(
        [(f"/sales/{sale['id']}/payment-result", {"outcome": "paid"}) for sale in sales]
    )

    assert Counter(response.json()["status"] for response in responses) == {"paid": 2, "pending": 8}


def test_repeated_refunds_return_the_money_once(post_concurrently, operator, hunt):
    sale = post_cash_sale(operator, hunt, 2).json()

    responses = post_concurrently([(f"/sales/{sale['id']}/refund", {"reason": "Rain"})] * 20)

    assert count_status_codes(responses) == {200: 20}
    assert fetch_sale(operator, sale)["refundedCents"] == 3000


def test_repeated_acceptances_issue_one_set_of_codes(post_concurrently, operator, hunt):
    conflict = post_price_conflict(operator, hunt, 2).json()

    responses = post_concurrently([(f"/sales/{conflict['id']}/accept", None)] * 20)

    assert (count_status_codes(responses), count_codes(operator)) == ({200: 20}, 2)


def test_refunds_redemptions_and_sales_do_not_deadlock(post_concurrently, operator, hunt):
    requests = []
    for _ in range(20):
        [code] = post_cash_sale(operator, hunt).json()["codes"]
        redemption = {"code": code["code"], "displayName": "Team Blue", "clientRef": str(uuid4())}
        requests += [
            (f"/sales/{code['saleId']}/refund", {"reason": "Rain"}),
            ("/participant/redemptions", redemption),
            ("/sales", build_sale_body(hunt)),
        ]

    assert count_status_codes(post_concurrently(requests)).keys() <= {200, 201, 409}


def test_one_of_several_shifts_opens(post_concurrently, location):
    body = {"locationId": str(location.id), "openingCashCents": 0}

    assert count_status_codes(post_concurrently([("/shifts", body)] * 10)) == {201: 1, 409: 9}
