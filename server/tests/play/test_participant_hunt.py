from datetime import timedelta

from tests.support.factories import create_challenge, create_stop
from tests.support.participants import ParticipantClient, refund_participant


def test_lists_only_approved_challenges(participant, stop, question):
    for status in ("draft", "pending", "rejected"):
        create_challenge(stop, status=status)

    challenges = participant.get_hunt().json()["challenges"]

    assert [challenge["id"] for challenge in challenges] == [str(question.id)]


def test_contains_no_answer(participant, stop):
    create_challenge(stop, answer="Anish Kapoor")

    assert "Kapoor" not in participant.get_hunt().raise_for_status().text


def test_reports_suspension_without_its_reason(director, hunt, participant):
    director.post(f"/hunts/{hunt.id}/suspension", {"reason": "Permit expired"})

    response = participant.get_hunt()

    assert response.json()["hunt"]["isSuspended"]
    assert "Permit" not in response.text


def test_marks_only_own_completions(client, hunt, participant, question):
    second_question = create_challenge(create_stop(hunt, order=2))
    participant.answer_correctly(question)
    ParticipantClient(client, hunt).answer_correctly(second_question)

    body = participant.get_hunt().json()

    assert [stop["isCompleted"] for stop in body["stops"]] == [True, False]
    assert [challenge["isCompleted"] for challenge in body["challenges"]] == [True, False]


def test_reports_refund(operator, participant):
    refund_participant(operator, participant)

    assert participant.get_hunt().json()["isRefunded"]


def test_token_stays_valid_after_hunt_ends(clock, participant):
    clock.shift(timedelta(days=400))

    assert participant.get_hunt().json()["hunt"]["status"] == "ended"


def test_token_is_invalid_once_hunt_is_archived(operator, hunt, participant, question):
    operator.post(f"/hunts/{hunt.id}/end")
    operator.post(f"/hunts/{hunt.id}/archive")

    assert participant.get_hunt().status_code == 401
    assert participant.answer_correctly(question).status_code == 401
