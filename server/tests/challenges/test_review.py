import pytest

from tests.support.factories import create_challenge, create_hunt, create_stop
from tests.support.responses import get_error, get_item_values


def review_challenge(staff, challenge, decision, **fields):
    body = {"version": 1, "decision": decision, **fields}
    return staff.post(f"/challenges/{challenge.id}/review", body)


def test_approval_sets_status(director, stop):
    challenge = create_challenge(stop, status="pending")

    assert review_challenge(director, challenge, "approved").json()["status"] == "approved"


def test_rejection_returns_to_its_author_with_the_reason(director, operator, stop):
    challenge = create_challenge(stop, status="pending", author_id=operator.id)
    create_challenge(stop, status="rejected", reject_reason="By another author")

    review_challenge(director, challenge, "rejected", reason="Unsafe spot")

    response = operator.get(f"/challenges?status=rejected&authorId={operator.id}")
    assert get_item_values(response, "rejectReason") == ["Unsafe spot"]


def test_rejection_requires_reason(director, stop):
    challenge = create_challenge(stop, status="pending")

    response = review_challenge(director, challenge, "rejected", reason=" ")

    assert list(response.json()["fields"]) == ["reason"]


def test_review_of_unseen_version_returns_409(director, stop):
    challenge = create_challenge(stop, status="pending", version=2)

    assert get_error(review_challenge(director, challenge, "approved")) == (409, "version_conflict")


@pytest.mark.parametrize("status", ["draft", "approved", "rejected"])
def test_only_pending_challenge_is_reviewable(director, stop, status):
    response = review_challenge(director, create_challenge(stop, status=status), "approved")

    assert get_error(response) == (409, "challenge_not_pending")


def test_queue_lists_oldest_first(director, stop):
    for title in "ABC":
        create_challenge(stop, status="pending", title=title)

    assert get_item_values(director.get("/challenges?status=pending"), "title") == ["A", "B", "C"]


def test_queue_count_omits_challenges_of_ended_hunts(director, location, stop):
    create_challenge(stop, status="pending")
    create_challenge(create_stop(create_hunt(location, "ended")), status="pending")

    assert director.get("/review-queue").json() == {"pendingCount": 1}
