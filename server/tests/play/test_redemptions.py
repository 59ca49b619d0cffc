from functools import partial
from operator import call
from uuid import uuid4

import pytest

from huntdesk.models.sales import UnlockCode
from tests.support.clients import build_bearer_headers, run_concurrently
from tests.support.factories import create_hunt, create_sale, create_unlock_codes, save_record
from tests.support.participants import redeem_code, refund_code
from tests.support.responses import get_error, get_item_values


@pytest.fixture
def code(hunt):
    sale = create_sale(hunt)
    return save_record(
        UnlockCode(sale_id=sale.id, hunt_id=hunt.id, code="ABCD2345", status="issued")
    )


def get_code_status(staff, code):
    [status] = get_item_values(staff.get(f"/sales/{code.sale_id}/codes"), "status")
    return status


@pytest.mark.parametrize(
    "typed_code",
    ["ABCD2345", " abcd-2345 ", "AB CD 23 45", "abcd–2345\n", "ABCD\u00a02345", "ＡＢＣＤ２３４５"],
)
def test_code_is_read_without_case_spaces_or_hyphens(client, operator, code, typed_code):
    response = redeem_code(client, typed_code)

    assert (response.status_code, get_code_status(operator, code)) == (201, "redeemed")


def test_token_authenticates_new_participant(client, code):
    token = redeem_code(client, code.code, displayName=" Équipe 🦊 ").json()["participantToken"]

    response = client.get("/participant/hunt", headers=build_bearer_headers(token))

    assert response.json()["participant"]["displayName"] == "Équipe 🦊"


@pytest.mark.usefixtures("code")
@pytest.mark.parametrize("typed_code", ["ABCD2346", "ABCD234", "ABCD23456", "ABCD%", "-", "🦊"])
def test_unknown_code_returns_404(client, typed_code):
    assert get_error(redeem_code(client, typed_code)) == (404, "not_found")


@pytest.mark.parametrize(
    ("status", "expected_status"),
    [("published", 201), ("live", 201), ("paused", 201), ("ended", 409), ("archived", 409)],
)
def test_hunt_status_decides_redemption(client, location, status, expected_status):
    [code] = create_unlock_codes(create_hunt(location, status), 1)

    assert redeem_code(client, code.code).status_code == expected_status


def test_suspended_hunt_returns_409(client, location):
    [code] = create_unlock_codes(create_hunt(location, "live", suspension_reason="Storm"), 1)

    assert get_error(redeem_code(client, code.code)) == (409, "hunt_suspended")


def test_refunded_code_returns_409(client, operator, code):
    refund_code(operator, code)

    assert get_error(redeem_code(client, code.code)) == (409, "code_void")


def test_second_client_ref_returns_409(client, code):
    redeem_code(client, code.code)

    assert get_error(redeem_code(client, code.code)) == (409, "code_already_redeemed")


def test_repeat_returns_same_participant_after_hunt_ends(client, operator, hunt, code):
    send_redemption = partial(redeem_code, client, code.code, clientRef=str(uuid4()))
    participant = send_redemption().json()["participant"]
    operator.post(f"/hunts/{hunt.id}/end")

    response = send_redemption()

    assert (response.status_code, response.json()["participant"]) == (200, participant)


def test_concurrent_redemptions_create_one_participant(client, code):
    responses = run_concurrently(lambda _: redeem_code(client, code.code), range(8))

    assert sorted(response.status_code for response in responses) == [201] + [409] * 7


def test_concurrent_repeats_return_one_participant(client, code):
    send_redemption = partial(redeem_code, client, code.code, clientRef=str(uuid4()))

    responses = run_concurrently(call, [send_redemption] * 8)

    assert len({response.json()["participant"]["id"] for response in responses}) == 1


def test_redemption_concurrent_with_refund_leaves_code_void(client, operator, hunt):
    codes = [create_unlock_codes(hunt, 1)[0] for _ in range(15)]

    for code in codes:
        requests = [partial(refund_code, operator, code), partial(redeem_code, client, code.code)]
        assert run_concurrently(call, requests)[1].status_code in (201, 409)

    assert {get_code_status(operator, code) for code in codes} == {"void"}


@pytest.mark.parametrize(("length", "expected_status"), [(0, 422), (120, 201), (121, 422)])
def test_display_name_length(client, code, length, expected_status):
    assert redeem_code(client, code.code, displayName="🦊" * length).status_code == expected_status


def test_redemption_after_60_failures_returns_429(client, code):
    failures = [redeem_code(client, "ZZZZZZZZ") for _ in range(60)]

    response = redeem_code(client, code.code)

    assert failures[-1].status_code == 404
    assert get_error(response) == (429, "rate_limited")


def test_successful_redemptions_do_not_count_toward_limit(client, location):
    codes = create_unlock_codes(create_hunt(location, "live", capacity=100), 61)

    assert {redeem_code(client, code.code).status_code for code in codes} == {201}
