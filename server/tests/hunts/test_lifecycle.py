from datetime import timedelta

import pytest

from tests.support.factories import create_challenge, create_hunt, create_stop
from tests.support.responses import get_error

STATUSES = ["draft", "published", "live", "paused", "ended", "archived"]
ACTIONS = ["publish", "pause", "resume", "end", "archive"]
VALID_TRANSITIONS = {
    ("draft", "publish"): "published",
    ("live", "pause"): "paused",
    ("paused", "resume"): "live",
    ("live", "end"): "ended",
    ("paused", "end"): "ended",
    ("ended", "archive"): "archived",
}
INVALID_TRANSITIONS = [
    (status, action)
    for status in STATUSES
    for action in ACTIONS
    if (status, action) not in VALID_TRANSITIONS
]


def create_complete_hunt(location, status):
    hunt = create_hunt(location, status)
    create_challenge(create_stop(hunt))
    return hunt


@pytest.mark.parametrize(("status", "action"), list(VALID_TRANSITIONS))
def test_valid_transition_returns_new_status(operator, location, status, action):
    hunt = create_complete_hunt(location, status)

    response = operator.post(f"/hunts/{hunt.id}/{action}")

    assert response.json()["status"] == VALID_TRANSITIONS[status, action]


@pytest.mark.parametrize(("status", "action"), INVALID_TRANSITIONS)
def test_invalid_transition_returns_409(operator, location, status, action):
    hunt = create_complete_hunt(location, status)

    response = operator.post(f"/hunts/{hunt.id}/{action}")

    assert get_error(response) == (409, "invalid_status_transition")


def test_published_hunt_is_live_at_starts_at(clock, operator, location):
    hunt = create_hunt(location, "published")

    clock.move_to(hunt.starts_at)

    assert operator.get(f"/hunts/{hunt.id}").json()["status"] == "live"


@pytest.mark.parametrize("status", ["published", "live", "paused"])
def test_open_hunt_is_ended_at_ends_at(clock, operator, location, status):
    hunt = create_hunt(location, status)

    clock.move_to(hunt.ends_at)

    assert operator.get(f"/hunts/{hunt.id}").json()["status"] == "ended"


def test_publish_names_every_stop_without_approved_challenge(operator, location):
    hunt = create_complete_hunt(location, "draft")
    create_challenge(create_stop(hunt, order=2, title="Navy Pier"), status="pending")
    create_stop(hunt, order=3, title="Riverwalk")

    response = operator.post(f"/hunts/{hunt.id}/publish")

    assert get_error(response) == (409, "publish_blocked")
    assert response.json()["message"].splitlines() == [
        "“Navy Pier” needs an approved challenge",
        "“Riverwalk” needs an approved challenge",
    ]


def test_draft_detail_lists_all_publish_blockers(clock, operator, location):
    hunt = create_hunt(location)
    clock.shift(timedelta(days=1))

    blockers = operator.get(f"/hunts/{hunt.id}").json()["publishBlockers"]

    assert [blocker["code"] for blocker in blockers] == ["no_stops", "end_time_passed"]


def test_suspension_stores_reason_and_keeps_status(director, location):
    hunt = create_hunt(location, "live")

    body = director.post(f"/hunts/{hunt.id}/suspension", {"reason": "Storm"}).json()

    assert (body["status"], body["suspensionReason"]) == ("live", "Storm")


def test_lifting_suspension_clears_reason(director, location):
    hunt = create_hunt(location, "live", suspension_reason="Storm")

    assert director.delete(f"/hunts/{hunt.id}/suspension").json()["suspensionReason"] is None
