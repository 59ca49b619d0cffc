import pytest

from tests.support.factories import (
    create_challenge,
    create_completion,
    create_hunt,
    create_participant,
    create_stop,
)
from tests.support.responses import get_error

CHALLENGE_BODY = {"title": "Strike a pose", "type": "pose", "instructions": "Mimic it", "xp": 50}


def post_challenge(staff, stop, **overrides):
    return staff.post(f"/stops/{stop.id}/challenges", CHALLENGE_BODY | overrides)


@pytest.mark.parametrize(("is_draft", "expected_status"), [(False, "pending"), (True, "draft")])
def test_saving_sets_status(operator, stop, is_draft, expected_status):
    assert post_challenge(operator, stop, isDraft=is_draft).json()["status"] == expected_status


@pytest.mark.parametrize("xp", [1, 1000])
def test_xp_at_limit_is_stored(operator, stop, xp):
    assert post_challenge(operator, stop, xp=xp).json()["xp"] == xp


@pytest.mark.parametrize("xp", [0, 1001, 12.5])
def test_invalid_xp_error_names_the_range(operator, stop, xp):
    assert "1–1000" in post_challenge(operator, stop, xp=xp).json()["fields"]["xp"]


@pytest.mark.parametrize("answer", [None, "  "])
def test_question_requires_answer(operator, stop, answer):
    response = post_challenge(operator, stop, type="question", answer=answer)

    assert response.json()["fields"] == {"answer": "A question needs an answer"}


def test_changing_type_removes_answer(operator, stop):
    challenge = create_challenge(stop, type="question")

    response = operator.patch(f"/challenges/{challenge.id}", {"version": 1, "type": "photo"})

    assert response.json()["answer"] is None


@pytest.mark.parametrize("status", ["approved", "rejected"])
def test_editing_discards_the_review(operator, stop, status):
    challenge = create_challenge(stop, status=status, reject_reason="Unsafe spot")

    body = operator.patch(f"/challenges/{challenge.id}", {"version": 1, "xp": 80}).json()

    assert (body["status"], body["rejectReason"]) == ("pending", None)


def test_editor_becomes_the_author(operator, stop):
    challenge = create_challenge(stop)

    response = operator.patch(f"/challenges/{challenge.id}", {"version": 1, "xp": 80})

    assert response.json()["authorId"] == str(operator.id)


def test_update_with_stale_version_returns_409(operator, stop):
    challenge = create_challenge(stop, version=2)

    response = operator.patch(f"/challenges/{challenge.id}", {"version": 1, "xp": 80})

    assert get_error(response) == (409, "version_conflict")


def test_stop_holds_at_most_50_challenges(operator, stop):
    for _ in range(49):
        create_challenge(stop, author_id=operator.id)

    at_limit, over_limit = (post_challenge(operator, stop) for _ in range(2))

    assert (at_limit.status_code, over_limit.status_code) == (201, 422)
    assert "50" in over_limit.json()["message"]


def test_ended_hunt_accepts_no_challenge(operator, location):
    stop = create_stop(create_hunt(location, "ended"))

    assert get_error(post_challenge(operator, stop)) == (409, "hunt_read_only")


def test_deleted_challenge_is_not_found(operator, stop):
    challenge = create_challenge(stop)

    operator.delete(f"/challenges/{challenge.id}")

    assert operator.get(f"/challenges/{challenge.id}").status_code == 404


def test_challenge_with_completions_cannot_be_deleted(operator, location):
    hunt = create_hunt(location, "live")
    challenge = create_challenge(create_stop(hunt))
    create_completion(create_participant(hunt), challenge)

    response = operator.delete(f"/challenges/{challenge.id}")

    assert get_error(response) == (409, "challenge_has_completions")
