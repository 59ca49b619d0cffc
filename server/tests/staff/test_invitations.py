from datetime import timedelta
from uuid import uuid4

import pytest

from huntdesk.models.mail import OutboxMail
from tests.support.accounts import (
    NEW_PASSWORD,
    accept_invitation,
    create_staff_account,
    deliver_mail,
    get_invitation_status,
    get_link_token,
    invite_staff,
    list_records,
    post_login,
)
from tests.support.clients import build_bearer_headers, run_concurrently
from tests.support.factories import create_account, create_location
from tests.support.responses import get_error, get_item_values


@pytest.fixture
def staff_id(director):
    return invite_staff(director).json()["id"]


def deliver_token():
    """Send the one queued mail, and return the token of its link."""
    [mail] = deliver_mail()
    return get_link_token(mail.link)


def resend_invitation(director, staff_id):
    return director.post(f"/staff/{staff_id}/invitation")


def test_invited_operator_sees_only_their_location(client, director, location):
    create_location(name="Tokyo")
    invite_staff(director, locationIds=[str(location.id)])

    tokens = accept_invitation(client, deliver_token()).json()

    response = client.get("/locations", headers=build_bearer_headers(tokens["accessToken"]))
    assert get_item_values(response, "name") == [location.name]


def test_email_invited_with_capitals_signs_in_without_them(client, director):
    invite_staff(director, email="Staff@Example.com")
    accept_invitation(client, deliver_token())

    assert post_login(client, "staff@example.com ", NEW_PASSWORD).status_code == 200


def test_new_invitation_is_pending(director):
    response = invite_staff(director)

    assert (response.status_code, response.json()["invitationStatus"]) == (201, "pending")


@pytest.mark.parametrize(("elapsed_days", "expected_status"), [(6, "pending"), (7, "expired")])
def test_sent_invitation_expires_after_7_days(
    clock, director, staff_id, elapsed_days, expected_status
):
    deliver_token()
    clock.shift(timedelta(days=elapsed_days))

    assert get_invitation_status(director, staff_id) == expected_status


def test_used_invitation_is_accepted(client, director, staff_id):
    accept_invitation(client, deliver_token())

    assert get_invitation_status(director, staff_id) == "accepted"


def test_email_of_existing_staff_is_rejected(director):
    create_staff_account()

    assert get_error(invite_staff(director, email="STAFF@example.com")) == (409, "email_taken")


def test_concurrent_invitations_create_one_profile(director):
    responses = run_concurrently(lambda _: invite_staff(director), range(5))

    assert sorted(response.status_code for response in responses) == [201] + [409] * 4


def test_account_without_profile_can_be_invited(director):
    account = create_account()

    assert invite_staff(director, email=account.email).json()["authSubject"] == account.auth_subject


def test_unknown_location_is_rejected_and_nothing_is_mailed(director):
    response = invite_staff(director, locationIds=[str(uuid4())])

    assert list(response.json()["fields"]) == ["locationIds"]
    assert list_records(OutboxMail) == []


def test_duplicate_location_ids_are_stored_once(director, location):
    response = invite_staff(director, locationIds=[str(location.id)] * 2)

    assert response.json()["locationIds"] == [str(location.id)]


def test_resend_replaces_an_expired_invitation(clock, client, director, staff_id):
    deliver_token()
    clock.shift(timedelta(days=8))

    resend_invitation(director, staff_id)

    assert accept_invitation(client, deliver_token()).status_code == 200


def test_accepted_invitation_cannot_be_resent(director, operator):
    assert get_error(resend_invitation(director, operator.id)) == (409, "invitation_accepted")


def test_invitation_of_suspended_staff_cannot_be_resent(director, staff_id):
    director.patch(f"/staff/{staff_id}", {"status": "suspended"})

    assert get_error(resend_invitation(director, staff_id)) == (409, "staff_suspended")


def test_suspension_revokes_the_invitation(client, director, staff_id):
    token = deliver_token()

    director.patch(f"/staff/{staff_id}", {"status": "suspended"})

    assert get_error(accept_invitation(client, token)) == (401, "invalid_link")


def test_each_invitation_step_is_audited(client, director, staff_id):
    resend_invitation(director, staff_id)
    accept_invitation(client, deliver_token())

    actions = get_item_values(director.get(f"/audit-events?entityId={staff_id}"), "action")
    assert actions == ["staff.invitation_accepted", "staff.invitation_resent", "staff.invited"]
