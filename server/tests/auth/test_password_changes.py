import pytest

from huntdesk.models.mail import OutboxMail
from tests.support.accounts import (
    EMAIL,
    NEW_PASSWORD,
    confirm_reset,
    create_link_token,
    create_staff_account,
    list_records,
    post_login,
    post_refresh,
    request_reset,
)
from tests.support.clients import StaffClient, run_concurrently
from tests.support.factories import PASSWORD, create_account, create_staff
from tests.support.responses import get_error


@pytest.fixture
def staff(client):
    return StaffClient(client, create_staff("concierge", account=create_account(email=EMAIL)))


def change_password(staff, current_password=PASSWORD):
    body = {"currentPassword": current_password, "newPassword": NEW_PASSWORD}
    return staff.put("/me/password", body)


@pytest.mark.parametrize("email", [EMAIL, "unknown@example.com"])
def test_reset_response_does_not_reveal_whether_email_is_known(client, email):
    create_staff_account()

    response = request_reset(client, email)

    assert (response.status_code, response.content) == (202, b"")


@pytest.mark.parametrize("email", [EMAIL, "unknown@example.com"])
def test_reset_requests_are_limited_to_five(client, email):
    create_staff_account()

    responses = run_concurrently(lambda _: request_reset(client, email), range(7))

    assert sorted(response.status_code for response in responses) == [202] * 5 + [429] * 2


@pytest.mark.parametrize("overrides", [{"status": "suspended"}, {"password_hash": None}])
def test_reset_is_not_mailed_to_suspended_or_invited_staff(client, overrides):
    create_staff_account(**overrides)

    request_reset(client).raise_for_status()

    assert list_records(OutboxMail) == []


def test_change_sets_the_new_password(client, staff):
    change_password(staff)

    assert post_login(client, password=NEW_PASSWORD).status_code == 200


def test_change_keeps_the_current_sign_in(staff):
    change_password(staff).raise_for_status()

    assert staff.get("/me").status_code == 200


def test_change_revokes_other_sign_ins(client, staff):
    other_tokens = post_login(client).json()

    change_password(staff)

    assert post_refresh(client, other_tokens).status_code == 401


def test_change_revokes_reset_links(client, staff):
    token = create_link_token(staff.profile.account_id, "password_reset")

    change_password(staff)

    assert get_error(confirm_reset(client, token)) == (401, "invalid_link")


def test_incorrect_current_password_is_a_field_error(staff):
    response = change_password(staff, "an incorrect password")

    assert get_error(response) == (409, "incorrect_password")
    assert list(response.json()["fields"]) == ["currentPassword"]


def test_incorrect_current_passwords_are_limited_to_ten(staff):
    for _ in range(10):
        change_password(staff, "an incorrect password")

    assert get_error(change_password(staff)) == (429, "rate_limited")
