import pytest

from tests.support.factories import (
    assign_concierge,
    create_challenge,
    create_hunt,
    create_participant,
    create_stop,
)
from tests.support.responses import get_item_values

SCHEDULE = {"startsAt": "2099-06-01T10:00:00Z", "endsAt": "2099-06-01T14:00:00Z"}


@pytest.fixture
def source(location):
    hunt = create_hunt(location, "ended")
    create_challenge(create_stop(hunt, order=2, title="Second"), answer="Two")
    create_challenge(create_stop(hunt, order=1, title="First"), answer="One")
    return hunt


def duplicate_hunt(staff, hunt):
    return staff.post(f"/hunts/{hunt.id}/duplicate", SCHEDULE).json()


def test_duplicate_is_a_draft_with_the_new_schedule(operator, source):
    copy = duplicate_hunt(operator, source)

    assert (copy["status"], copy["startsAt"]) == ("draft", SCHEDULE["startsAt"])


def test_duplicate_keeps_each_challenge_at_its_stop(operator, source):
    stops = operator.get(f"/hunts/{duplicate_hunt(operator, source)['id']}/stops").json()["items"]

    answers = [
        (stop["title"], get_item_values(operator.get(f"/stops/{stop['id']}/challenges"), "answer"))
        for stop in stops
    ]

    assert answers == [("First", ["One"]), ("Second", ["Two"])]


def test_duplicate_publishes_without_new_review(operator, source):
    copy = duplicate_hunt(operator, source)

    assert operator.post(f"/hunts/{copy['id']}/publish").json()["status"] == "published"


def test_duplicate_keeps_concierges(operator, concierge, source):
    assign_concierge(source, concierge)

    [assigned] = duplicate_hunt(operator, source)["concierges"]

    assert assigned["id"] == str(concierge.id)


def test_duplicate_has_no_sales_or_participants(operator, source):
    create_participant(source)

    copy = duplicate_hunt(operator, source)

    assert (copy["hasSales"], copy["participantCount"]) == (False, 0)


def test_duplicate_of_suspended_hunt_is_suspended(operator, location):
    hunt = create_hunt(location, "live", suspension_reason="Unsafe route")

    assert duplicate_hunt(operator, hunt)["suspensionReason"] == "Unsafe route"
