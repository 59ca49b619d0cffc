from datetime import timedelta

import pytest
from fastapi.testclient import TestClient

from huntdesk.auth.credentials import FAILED_SIGN_INS_PER_ADDRESS, FAILED_SIGN_INS_PER_EMAIL
from huntdesk.auth.passwords import hash_password
from huntdesk.rate_limits import record_rate_limit_hit
from tests.support.accounts import EMAIL, create_staff_account, get_own_profile, post_login
from tests.support.factories import create_account, create_staff
from tests.support.responses import get_error

CLIENT_ADDRESS = "testclient"


def record_failures_for_email(failure_count):
    for _ in range(failure_count):
        record_rate_limit_hit(FAILED_SIGN_INS_PER_EMAIL, EMAIL, CLIENT_ADDRESS)


def test_access_token_of_sign_in_reads_own_profile(client, location):
    account = create_account(email=EMAIL)
    profile = create_staff("partner", [location], account, name="Sam Rivera")

    response = get_own_profile(client, post_login(client).json())

    assert response.json() == {
        "id": str(profile.id),
        "authSubject": account.auth_subject,
        "name": "Sam Rivera",
        "email": EMAIL,
        "role": "partner",
        "locationIds": [str(location.id)],
        "status": "active",
        "createdAt": profile.created_at.isoformat().replace("+00:00", "Z"),
        "publicUrl": "https://huntdesk.example",
    }


def test_email_case_and_surrounding_spaces_are_ignored(client):
    create_staff_account()

    assert post_login(client, " Staff@Example.com ").status_code == 200


def test_email_accents_are_significant(client):
    create_staff_account(email="josé@example.com")

    assert get_error(post_login(client, "jose@example.com")) == (401, "invalid_credentials")


def test_password_matches_in_either_unicode_form(client):
    create_staff_account(password_hash=hash_password("caf\u00e9 au lait please"))

    assert post_login(client, password="cafe\u0301 au lait please").status_code == 200


@pytest.mark.parametrize("email", [EMAIL, "unknown@example.com", "invited@example.com"])
def test_failed_sign_in_does_not_reveal_whether_email_is_known(client, email):
    create_staff_account()
    create_staff_account(email="invited@example.com", password_hash=None)

    response = post_login(client, email, "an incorrect password")

    assert (response.status_code, response.json()["message"]) == (401, "Wrong email or password")


def test_account_without_profile_has_no_staff_access(client):
    create_account(email=EMAIL)

    response = get_own_profile(client, post_login(client).json())

    assert get_error(response) == (403, "no_staff_access")


def test_tenth_failure_blocks_the_correct_password(client):
    create_staff_account()
    record_failures_for_email(9)
    post_login(client, password="an incorrect password")

    assert get_error(post_login(client)) == (429, "rate_limited")


def test_successful_sign_in_does_not_count_toward_the_limit(client):
    create_staff_account()
    record_failures_for_email(9)
    post_login(client)

    assert post_login(client).status_code == 200


def test_limit_resets_after_15_minutes(client, clock):
    create_staff_account()
    record_failures_for_email(10)
    clock.shift(timedelta(minutes=15, seconds=1))

    assert post_login(client).status_code == 200


def test_email_limit_does_not_block_another_email(client):
    create_staff_account(email="colleague@example.com")
    record_failures_for_email(10)

    assert post_login(client, "colleague@example.com").status_code == 200


def test_email_limit_does_not_block_another_address(client):
    create_staff_account()
    record_failures_for_email(10)

    assert post_login(TestClient(client.app, client=("other-client", 1))).status_code == 200


def test_hundredth_failure_blocks_the_address(client):
    create_staff_account()
    for _ in range(99):
        record_rate_limit_hit(FAILED_SIGN_INS_PER_ADDRESS, CLIENT_ADDRESS)
    post_login(client, "unknown@example.com")

    assert get_error(post_login(client)) == (429, "rate_limited")
