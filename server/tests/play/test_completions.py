import pytest

from huntdesk.database import begin_transaction
from huntdesk.models.hunts import Hunt
from tests.support.clients import run_concurrently
from tests.support.factories import create_challenge, create_hunt, create_stop
from tests.support.participants import ParticipantClient, refund_participant
from tests.support.responses import get_error

METERS_PER_DEGREE = 111_195


def test_completion_awards_challenge_xp(participant, question):
    completion = participant.answer_correctly(question).json()

    assert (completion["xpAwarded"], participant.get_progress()["xpTotal"]) == (50, 50)


def test_concurrent_completions_of_one_challenge_award_xp_once(participant, question):
    responses = run_concurrently(participant.answer_correctly, [question] * 8)

    assert sorted(response.status_code for response in responses) == [200] * 7 + [201]
    assert participant.get_progress()["xpTotal"] == 50


def test_concurrent_completions_of_different_challenges_all_count(participant, stop):
    questions = [create_challenge(stop, xp=10) for _ in range(8)]

    run_concurrently(participant.answer_correctly, questions)

    progress = participant.get_progress()
    assert (progress["xpTotal"], progress["completedStopCount"]) == (80, 1)


def test_completion_does_not_wait_for_hunt_lock(hunt, participant, question):
    with begin_transaction() as session:
        session.get(Hunt, hunt.id, with_for_update=True)

        assert participant.answer_correctly(question).status_code == 201


def test_repeat_returns_existing_completion_after_hunt_ends(operator, hunt, participant, question):
    completion = participant.answer_correctly(question).json()
    operator.post(f"/hunts/{hunt.id}/end")

    response = participant.answer_correctly(question)

    assert (response.status_code, response.json()) == (200, completion)


def test_awarded_xp_stays_when_challenge_is_edited(operator, participant, question):
    participant.answer_correctly(question)

    operator.patch(f"/challenges/{question.id}", {"version": 1, "xp": 5}).raise_for_status()

    assert participant.get_progress()["xpTotal"] == 50


@pytest.mark.parametrize("status", ["published", "paused", "ended"])
def test_hunt_that_is_not_live_returns_409(client, location, status):
    hunt = create_hunt(location, status)

    response = ParticipantClient(client, hunt).answer_correctly(create_challenge(create_stop(hunt)))

    assert get_error(response) == (409, "hunt_not_live")


def test_completion_at_ends_at_returns_409(clock, hunt, participant, question):
    clock.move_to(hunt.ends_at)

    assert get_error(participant.answer_correctly(question)) == (409, "hunt_not_live")


def test_suspended_hunt_returns_409(director, hunt, participant, question):
    director.post(f"/hunts/{hunt.id}/suspension", {"reason": "Storm"})

    assert get_error(participant.answer_correctly(question)) == (409, "hunt_suspended")


def test_refunded_participant_gets_409(operator, participant, question):
    refund_participant(operator, participant)

    assert get_error(participant.answer_correctly(question)) == (409, "code_void")


@pytest.mark.parametrize("status", ["draft", "pending", "rejected"])
def test_unapproved_challenge_returns_404(participant, stop, status):
    assert participant.answer_correctly(create_challenge(stop, status=status)).status_code == 404


def test_challenge_of_another_hunt_returns_404(participant, location):
    question = create_challenge(create_stop(create_hunt(location, "live")))

    assert participant.answer_correctly(question).status_code == 404


def test_staff_access_token_returns_401(operator, question):
    body = {"challengeId": str(question.id), "answer": question.answer}

    assert operator.post("/participant/completions", body).status_code == 401


def test_photo_challenge_without_photo_returns_422(participant, photo_challenge):
    assert participant.submit_completion(photo_challenge).status_code == 422


@pytest.mark.parametrize(
    ("stop_position", "position", "expected_error"),
    [
        ((0, 0), (0, 0), (201, None)),
        ((0, 0), (49.9 / METERS_PER_DEGREE, 0), (201, None)),
        ((0, 0), (50.1 / METERS_PER_DEGREE, 0), (409, "outside_radius")),
        ((60, 0), (60, 99 / METERS_PER_DEGREE), (201, None)),
        ((-16.8, 179.9999), (-16.8, -179.9999), (201, None)),
        ((41.8827, -87.6233), (-41.8827, 92.3767), (409, "outside_radius")),
    ],
    ids=["center", "inside", "outside", "high latitude", "antimeridian", "antipode"],
)
def test_check_in_needs_position_within_radius(
    hunt, participant, stop_position, position, expected_error
):
    stop = create_stop(hunt, lat=stop_position[0], lng=stop_position[1], radius_m=50)
    check_in = create_challenge(stop, type="checkin")

    response = participant.submit_completion(check_in, lat=position[0], lng=position[1])

    assert get_error(response) == expected_error


@pytest.mark.parametrize(
    ("position", "expected_field"),
    [({}, "lat"), ({"lat": 1}, "lng"), ({"lat": 91, "lng": 0}, "lat")],
)
def test_invalid_position_is_field_error(participant, stop, position, expected_field):
    response = participant.submit_completion(create_challenge(stop, type="checkin"), **position)

    assert list(response.json()["fields"]) == [expected_field]
