from collections.abc import Callable
from dataclasses import dataclass
from datetime import timedelta

import httpx2
import pytest

from huntdesk.models.auth import LinkToken
from tests.support.accounts import (
    NEW_PASSWORD,
    accept_invitation,
    confirm_reset,
    create_link_token,
    create_staff_account,
    list_records,
    post_login,
    post_refresh,
)
from tests.support.clients import run_concurrently
from tests.support.responses import get_error

INVALID_LINK = (401, "invalid_link")


@dataclass
class LinkCase:
    type: str
    path: str
    lifetime: timedelta
    submit_token: Callable
    expected_advice: str


LINK_CASES = [
    LinkCase("invitation", "accept-invitation", timedelta(days=7), accept_invitation, "a Director"),
    LinkCase("password_reset", "reset-password", timedelta(hours=1), confirm_reset, "Forgot"),
]


@pytest.fixture(params=LINK_CASES, ids=lambda case: case.type)
def case(request):
    return request.param


@pytest.fixture
def account():
    return create_staff_account()


@pytest.fixture
def token(case, account):
    return create_link_token(account.id, case.type)


def test_link_replaces_the_password(client, case, token):
    case.submit_token(client, token)

    assert post_login(client, password=NEW_PASSWORD).status_code == 200
    assert post_login(client).status_code == 401


def test_link_works_once(client, case, token):
    case.submit_token(client, token)

    assert get_error(case.submit_token(client, token)) == INVALID_LINK


def test_link_works_once_across_processes(api_urls, case, token):
    def submit_token(api_url):
        with httpx2.Client(base_url=api_url, timeout=30) as process_client:
            return case.submit_token(process_client, token)

    responses = run_concurrently(submit_token, api_urls)

    assert sorted(response.is_success for response in responses) == [False, True]


def test_link_works_until_its_lifetime_ends(clock, client, case, token):
    clock.shift(case.lifetime - timedelta(seconds=1))

    assert case.submit_token(client, token).is_success


def test_expired_link_is_rejected_with_the_next_step(clock, client, case, token):
    clock.shift(case.lifetime)

    response = case.submit_token(client, token)

    assert get_error(response) == INVALID_LINK
    assert case.expected_advice in response.json()["message"]


@pytest.mark.parametrize("password_length", [11, 129])
def test_invalid_password_does_not_consume_the_link(client, case, token, password_length):
    response = case.submit_token(client, token, "x" * password_length)

    assert response.json()["fields"] == {"password": "Use 12 to 128 characters"}
    assert case.submit_token(client, token).is_success


def test_used_link_revokes_the_other_links(client, account, case, token):
    case.submit_token(client, create_link_token(account.id, case.type))

    assert get_error(case.submit_token(client, token)) == INVALID_LINK


def test_used_link_revokes_existing_sign_ins(client, case, token):
    tokens = post_login(client).json()

    case.submit_token(client, token)

    assert post_refresh(client, tokens).status_code == 401


@pytest.mark.parametrize(
    ("link_type", "submit_token"),
    [("invitation", confirm_reset), ("password_reset", accept_invitation)],
)
def test_link_of_the_other_type_is_rejected(client, account, link_type, submit_token):
    assert get_error(submit_token(client, create_link_token(account.id, link_type))) == INVALID_LINK


def test_token_is_not_stored(token):
    [record] = list_records(LinkToken)

    assert token not in vars(record).values()


def test_page_links_to_the_app(client, case, token):
    page = client.get(f"/{case.path}?token={token}")

    assert f'href="huntdesk://{case.path}?token={token}"' in page.text


def test_page_does_not_consume_the_link(client, case, token):
    client.get(f"/{case.path}?token={token}").raise_for_status()

    assert case.submit_token(client, token).is_success


def test_page_is_not_cached_indexed_or_sent_as_referrer(client, case, token):
    headers = client.get(f"/{case.path}?token={token}").headers

    assert headers["Cache-Control"] == "no-store"
    assert headers["X-Robots-Tag"] == "noindex"
    assert headers["Referrer-Policy"] == "no-referrer"


@pytest.mark.parametrize("query", ["", "?token=unknown"])
def test_page_of_invalid_link_gives_the_next_step(client, case, query):
    page = client.get(f"/{case.path}{query}")

    assert page.status_code == 410
    assert case.expected_advice in page.text
