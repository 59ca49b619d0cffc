from datetime import timedelta
from secrets import token_hex

import httpx2
import pytest
from joserfc import jwt
from joserfc.jwk import OctKey, RSAKey

from dev.sso_issuer import build_claims, get_signing_key, sign_claims
from huntdesk.auth.sso_tokens import JWKS_MIN_REFRESH_INTERVAL
from huntdesk.clock import get_current_time
from huntdesk.settings import get_settings
from tests.support.accounts import (
    EMAIL,
    create_staff_account,
    get_invitation_status,
    get_own_profile,
    invite_staff,
)
from tests.support.clients import run_concurrently
from tests.support.responses import get_error

INVALID_LINK = (401, "invalid_link")
NO_STAFF_ACCESS = (403, "no_staff_access")

pytestmark = pytest.mark.usefixtures("issuer")


@pytest.fixture(autouse=True)
def account():
    return create_staff_account()


def post_token(client, token):
    return client.post("/auth/sso", json={"token": token})


def post_claims(client, **overrides):
    return post_token(client, sign_claims(build_claims(EMAIL) | overrides))


def test_link_of_the_issuer_signs_in(client, issuer_port):
    link = httpx2.get(f"http://127.0.0.1:{issuer_port}/link", params={"email": EMAIL}).json()

    tokens = post_token(client, link["link"].removeprefix("huntdesk://sso?token=")).json()

    assert get_own_profile(client, tokens).json()["email"] == EMAIL


def test_first_use_binds_the_subject_by_email(client):
    tokens = post_claims(client, sub="subject-1", email="Staff@Example.com").json()

    assert get_own_profile(client, tokens).json()["authSubject"] == "subject-1"


def test_bound_subject_signs_in_after_its_email_changes(client):
    post_claims(client)

    tokens = post_claims(client, email="renamed@example.com").json()

    assert get_own_profile(client, tokens).json()["email"] == EMAIL


def test_bound_account_rejects_another_subject(client):
    post_claims(client, sub="subject-1")

    assert get_error(post_claims(client, sub="subject-2")) == NO_STAFF_ACCESS


@pytest.mark.parametrize("email_verified", [False, "false"])
def test_unverified_email_does_not_bind(client, email_verified):
    assert get_error(post_claims(client, email_verified=email_verified)) == NO_STAFF_ACCESS


def test_unknown_email_has_no_staff_access(client):
    assert get_error(post_claims(client, email="unknown@example.com")) == NO_STAFF_ACCESS


def test_first_use_accepts_the_invitation(client, director):
    staff_id = invite_staff(director, email="invited@example.com").json()["id"]

    post_claims(client, email="invited@example.com")

    assert get_invitation_status(director, staff_id) == "accepted"


def test_token_works_once(client):
    token = sign_claims(build_claims(EMAIL))

    responses = run_concurrently(lambda _: post_token(client, token), range(4))

    assert sorted(response.status_code for response in responses) == [200, 401, 401, 401]


def test_expired_token_is_rejected(client):
    response = post_claims(client, exp=get_current_time() - timedelta(seconds=1))

    assert get_error(response) == INVALID_LINK


def test_issuer_clock_may_be_ahead(client):
    assert post_claims(client, iat=get_current_time() + timedelta(seconds=30)).status_code == 200


@pytest.mark.parametrize(
    "overrides", [{"iss": "another-issuer"}, {"aud": "another-app"}, {"sub": "x" * 256}]
)
def test_invalid_claim_is_rejected(client, overrides):
    assert get_error(post_claims(client, **overrides)) == INVALID_LINK


@pytest.mark.parametrize("claim_name", ["iss", "aud", "sub", "exp", "jti"])
def test_missing_claim_is_rejected(client, claim_name):
    claims = build_claims(EMAIL)
    del claims[claim_name]

    assert get_error(post_token(client, sign_claims(claims))) == INVALID_LINK


@pytest.mark.parametrize(
    ("algorithm", "key"),
    [("RS256", RSAKey.generate_key()), ("HS256", OctKey.import_key(token_hex(32)))],
)
def test_token_signed_with_another_key_is_rejected(client, algorithm, key):
    token = jwt.encode({"alg": algorithm, "kid": get_signing_key().kid}, build_claims(EMAIL), key)

    assert get_error(post_token(client, token)) == INVALID_LINK


@pytest.mark.parametrize(
    "token", ["truncated", "a.b.c", "é.é.é", "e30.e30.", "MQ.e30.e30", "WyJhbGciXQ.e30.e30"]
)
def test_malformed_token_is_rejected(client, token):
    assert get_error(post_token(client, token)) == INVALID_LINK


def test_cached_keys_verify_while_the_issuer_is_down(client, issuer):
    post_claims(client)
    issuer.close()

    assert post_claims(client).status_code == 200


def test_unavailable_issuer_returns_503(client, issuer):
    issuer.close()

    assert get_error(post_claims(client)) == (503, "service_unavailable")


def test_rotated_key_is_fetched(clock, client):
    post_claims(client)
    get_signing_key.cache_clear()
    clock.shift(JWKS_MIN_REFRESH_INTERVAL)

    assert post_claims(client).status_code == 200


def test_sso_is_disabled_without_its_settings(client, monkeypatch):
    monkeypatch.setattr(get_settings(), "sso_issuer", None)

    assert get_error(post_claims(client)) == (409, "sso_disabled")
