from datetime import timedelta

import pytest

from tests.support.factories import create_challenge, create_hunt
from tests.support.participants import ParticipantClient, refund_participant
from tests.support.responses import get_error

pytestmark = pytest.mark.usefixtures("clock")

THRESHOLD = timedelta(minutes=20)
ONE_SECOND = timedelta(seconds=1)


def get_inactive_ids(staff, hunt):
    return staff.get(f"/hunts/{hunt.id}/inactivity").json()["participantIds"]


@pytest.fixture
def assert_inactive_after(clock, operator):
    def assert_exact_duration(duration, hunt, participant):
        clock.shift(duration - ONE_SECOND)
        assert get_inactive_ids(operator, hunt) == []
        clock.shift(2 * ONE_SECOND)
        assert get_inactive_ids(operator, hunt) == [participant.id]

    return assert_exact_duration


def test_inactivity_counts_from_joining(assert_inactive_after, hunt, participant):
    assert_inactive_after(THRESHOLD, hunt, participant)


def test_completion_restarts_inactivity(
    assert_inactive_after, clock, hunt, stop, participant, question
):
    create_challenge(stop)
    clock.shift(timedelta(minutes=15))

    participant.answer_correctly(question)

    assert_inactive_after(THRESHOLD, hunt, participant)


def test_wrong_answer_does_not_restart_inactivity(
    assert_inactive_after, clock, hunt, participant, question
):
    clock.shift(timedelta(minutes=15))

    participant.submit_completion(question, answer="wrong")

    assert_inactive_after(timedelta(minutes=5), hunt, participant)


def test_time_before_start_does_not_count(assert_inactive_after, clock, client, location):
    hunt = create_hunt(location, "published")
    participant = ParticipantClient(client, hunt)

    clock.move_to(hunt.starts_at)

    assert_inactive_after(THRESHOLD, hunt, participant)


def test_paused_time_does_not_count(assert_inactive_after, clock, operator, hunt, participant):
    for _ in range(2):
        clock.shift(timedelta(minutes=6))
        operator.post(f"/hunts/{hunt.id}/pause")
        clock.shift(timedelta(minutes=30))
        operator.post(f"/hunts/{hunt.id}/resume")

    assert_inactive_after(timedelta(minutes=8), hunt, participant)


def test_overlapping_pause_and_suspension_are_deducted_once(
    assert_inactive_after, clock, director, hunt, participant
):
    for action in ("pause", "suspension", "resume"):
        clock.shift(timedelta(minutes=15))
        director.post(f"/hunts/{hunt.id}/{action}", {"reason": "Storm"})
    clock.shift(timedelta(minutes=15))
    director.delete(f"/hunts/{hunt.id}/suspension")

    assert_inactive_after(timedelta(minutes=5), hunt, participant)


def test_inherited_suspension_does_not_count(
    assert_inactive_after, clock, client, director, location
):
    hunt = create_hunt(location, "live", suspension_reason="Storm")
    participant = ParticipantClient(client, hunt)
    clock.shift(timedelta(minutes=30))

    director.delete(f"/hunts/{hunt.id}/suspension")

    assert_inactive_after(THRESHOLD, hunt, participant)


@pytest.mark.usefixtures("participant")
@pytest.mark.parametrize("action", ["pause", "suspension", "end"])
def test_nobody_becomes_inactive_while_play_is_stopped(clock, director, hunt, action):
    director.post(f"/hunts/{hunt.id}/{action}", {"reason": "Storm"})

    clock.shift(2 * THRESHOLD)

    assert get_inactive_ids(director, hunt) == []


def test_finisher_is_not_inactive(clock, operator, hunt, participant, question):
    participant.answer_correctly(question)

    clock.shift(2 * THRESHOLD)

    assert get_inactive_ids(operator, hunt) == []


def test_refunded_participant_is_not_inactive(clock, operator, hunt, participant):
    refund_participant(operator, participant)

    clock.shift(2 * THRESHOLD)

    assert get_inactive_ids(operator, hunt) == []


@pytest.fixture
def submit_answers(client, hunt, question):
    def submit_as_new_participants(answers):
        for answer in answers:
            ParticipantClient(client, hunt).submit_completion(question, answer=answer)

    return submit_as_new_participants


def list_wrong_answers(staff, hunt):
    return staff.get(f"/hunts/{hunt.id}/wrong-answers").json()["items"]


def test_wrong_answer_of_three_participants_is_listed(operator, hunt, submit_answers):
    submit_answers(["The Bean", "the bean", " THE BEAN "])

    [item] = list_wrong_answers(operator, hunt)

    assert (item["wrongAnswer"].lower(), item["participantCount"]) == ("the bean", 3)
    assert item["expectedAnswer"] == "Cloud Gate"


def test_wrong_answer_of_two_participants_is_not_listed(operator, hunt, submit_answers):
    submit_answers(["The Bean", "The Bean", "The Egg"])

    assert list_wrong_answers(operator, hunt) == []


def test_repeated_wrong_answer_counts_once(operator, hunt, participant, question):
    for _ in range(3):
        participant.submit_completion(question, answer="The Bean")

    assert list_wrong_answers(operator, hunt) == []


def test_editing_question_clears_its_wrong_answers(operator, hunt, question, submit_answers):
    submit_answers(["The Bean"] * 3)

    operator.patch(f"/challenges/{question.id}", {"version": 1, "answer": "The Bean"})

    assert list_wrong_answers(operator, hunt) == []


def test_question_with_only_wrong_answers_can_be_deleted(operator, question, submit_answers):
    submit_answers(["The Bean"])

    assert operator.delete(f"/challenges/{question.id}").status_code == 204


def test_partner_cannot_read_wrong_answers(partner, hunt):
    assert get_error(partner.get(f"/hunts/{hunt.id}/wrong-answers")) == (403, "forbidden")
