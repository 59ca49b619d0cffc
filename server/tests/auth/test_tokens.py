from datetime import timedelta
from secrets import token_hex

import jwt
import pytest

from huntdesk.auth.tasks import delete_expired_tokens
from huntdesk.auth.tokens import TokenType, decode_token, encode_token
from huntdesk.clock import get_current_time
from huntdesk.models.auth import LinkToken, SignIn, UsedSsoToken
from tests.support.accounts import (
    create_link_token,
    create_staff_account,
    get_own_profile,
    list_records,
    post_login,
    post_refresh,
)
from tests.support.clients import run_concurrently
from tests.support.factories import save_record
from tests.support.responses import get_error

INVALID_TOKEN = (401, "invalid_token")


@pytest.fixture
def tokens(client):
    create_staff_account()
    return post_login(client).json()


def test_access_token_expires_after_15_minutes(clock, client, tokens):
    clock.shift(timedelta(minutes=15))

    assert get_error(get_own_profile(client, tokens)) == INVALID_TOKEN


def test_refresh_token_expires_after_30_days(clock, client, tokens):
    clock.shift(timedelta(days=30))

    assert get_error(post_refresh(client, tokens)) == INVALID_TOKEN


def test_refresh_replaces_an_expired_access_token(clock, client, tokens):
    clock.shift(timedelta(days=29))

    assert get_own_profile(client, post_refresh(client, tokens).json()).status_code == 200


def test_refresh_can_be_retried_after_a_lost_response(client, tokens):
    post_refresh(client, tokens)

    retried_tokens = post_refresh(client, tokens).json()

    assert post_refresh(client, retried_tokens).status_code == 200


def test_concurrent_refreshes_keep_the_sign_in(client, tokens):
    responses = run_concurrently(lambda _: post_refresh(client, tokens), range(5))

    assert {get_own_profile(client, item.json()).status_code for item in responses} == {200}


def test_reuse_after_successor_was_used_revokes_the_sign_in(client, tokens):
    newest_tokens = post_refresh(client, post_refresh(client, tokens).json()).json()

    assert get_error(post_refresh(client, tokens)) == INVALID_TOKEN
    assert get_error(post_refresh(client, newest_tokens)) == INVALID_TOKEN


@pytest.mark.parametrize("send_request", [get_own_profile, post_refresh])
def test_sign_out_revokes_both_tokens(client, tokens, send_request):
    client.post("/auth/logout", json=tokens)

    assert get_error(send_request(client, tokens)) == INVALID_TOKEN


def test_sign_out_keeps_other_sign_ins(client, tokens):
    client.post("/auth/logout", json=post_login(client).json())

    assert get_own_profile(client, tokens).status_code == 200


@pytest.mark.parametrize("token_type", [item for item in TokenType if item != TokenType.ACCESS])
def test_other_token_type_is_not_an_access_token(client, operator, token_type):
    token = encode_token(token_type, operator.sign_in.id, timedelta(minutes=1))

    assert get_error(get_own_profile(client, {"accessToken": token})) == INVALID_TOKEN


def test_access_token_is_not_a_refresh_token(client, tokens):
    assert get_error(post_refresh(client, {"refreshToken": tokens["accessToken"]})) == INVALID_TOKEN


def test_token_signed_with_another_key_is_rejected(client, tokens):
    claims = decode_token(TokenType.ACCESS, tokens["accessToken"])
    token = jwt.encode(claims, jwt.Key.load(token_hex(32), "HS256"))

    assert get_error(get_own_profile(client, {"accessToken": token})) == INVALID_TOKEN


@pytest.mark.parametrize("model", [SignIn, LinkToken, UsedSsoToken])
@pytest.mark.parametrize(("elapsed_days", "expected_count"), [(1, 1), (31, 0)])
def test_cleanup_deletes_only_expired_rows(clock, operator, model, elapsed_days, expected_count):
    create_link_token(operator.profile.account_id, "invitation")
    save_record(UsedSsoToken(jti_hash="hash", expires_at=get_current_time() + timedelta(days=2)))
    clock.shift(timedelta(days=elapsed_days))

    delete_expired_tokens()

    assert len(list_records(model)) == expected_count
