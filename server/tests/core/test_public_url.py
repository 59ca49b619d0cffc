"""Links while PUBLIC_URL is unset."""

import pytest

from huntdesk.settings import get_settings
from tests.support.accounts import EMAIL, deliver_mail, invite_staff
from tests.support.images import build_photo
from tests.support.scenario import Scenario

PUBLIC_URL = "https://huntdesk.example"


@pytest.fixture(autouse=True)
def unset_public_url(monkeypatch):
    monkeypatch.setattr(get_settings(), "public_url", "")


def test_profile_has_the_address_of_the_request(operator):
    assert operator.get("https://venue.example/me").json()["publicUrl"] == "https://venue.example"


def test_public_url_overrides_the_address_of_the_request(operator):
    get_settings().public_url = PUBLIC_URL

    assert operator.get("https://venue.example/me").json()["publicUrl"] == PUBLIC_URL


def test_signed_photo_url_has_the_address_of_the_request(client):
    scenario = Scenario(client)
    url = f"https://venue.example/hunts/{scenario.completion.hunt_id}/photos"

    [photo] = scenario.caller.get(url).json()["items"]

    assert photo["mediaUrl"].startswith("https://venue.example/completions/")


def test_photo_url_that_watchers_receive_has_no_address_from_the_participant(client):
    scenario = Scenario(client, hunt="live", challenge={"type": "photo", "answer": None})

    completion = scenario.participant.upload_photo(scenario.challenge, build_photo()).json()

    assert completion["mediaUrl"] == f"/completions/{completion['id']}/media"


def test_mail_is_held_with_a_reason_that_names_the_variable(director):
    staff_id = invite_staff(director).json()["id"]

    assert deliver_mail() == []
    assert "PUBLIC_URL" in director.get(f"/staff/{staff_id}").text


def test_held_mail_is_sent_once_public_url_is_set(clock, director):
    invite_staff(director)
    deliver_mail()

    get_settings().public_url = PUBLIC_URL
    clock.shift(60)

    assert [mail.recipient for mail in deliver_mail()] == [EMAIL]
