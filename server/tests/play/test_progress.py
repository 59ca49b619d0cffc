from functools import partial
from operator import call

import pytest

from huntdesk.database import begin_transaction
from huntdesk.models.participants import Participant
from tests.support.clients import run_concurrently
from tests.support.factories import create_challenge, create_stop
from tests.support.participants import ParticipantClient, approve_challenge, revoke_completion


def get_stop_progress(participant):
    """Return the completed stop count and whether `participant` has finished."""
    progress = participant.get_progress()
    return progress["completedStopCount"], progress["finishedAt"] is not None


def get_update_time(participant):
    with begin_transaction() as session:
        return session.get_one(Participant, participant.record.id).updated_at


def edit_challenge(staff, challenge):
    return staff.patch(f"/challenges/{challenge.id}", {"version": 1, "title": "Edited"})


def test_stop_is_incomplete_while_approved_challenge_remains(participant, stop, question):
    create_challenge(stop)

    participant.answer_correctly(question)

    assert get_stop_progress(participant) == (0, False)


def test_pending_challenge_does_not_block_stop(participant, stop, question):
    create_challenge(stop, status="pending")

    participant.answer_correctly(question)

    assert get_stop_progress(participant) == (1, True)


def test_stops_are_completed_in_any_order(hunt, participant, question):
    participant.answer_correctly(create_challenge(create_stop(hunt, order=2)))
    assert get_stop_progress(participant) == (1, False)

    participant.answer_correctly(question)
    assert get_stop_progress(participant) == (2, True)


def test_approval_reopens_completed_stop(director, participant, stop, question):
    participant.answer_correctly(question)

    approve_challenge(director, create_challenge(stop, status="pending"))

    assert get_stop_progress(participant) == (0, False)


def test_editing_remaining_challenge_completes_stop(operator, participant, stop, question):
    remaining_challenge = create_challenge(stop)
    participant.answer_correctly(question)

    edit_challenge(operator, remaining_challenge)

    assert get_stop_progress(participant) == (1, True)


def test_deleting_remaining_challenge_finishes_at_latest_completion(
    operator, participant, stop, question
):
    remaining_challenge = create_challenge(stop)
    completion = participant.answer_correctly(question).json()

    operator.delete(f"/challenges/{remaining_challenge.id}")

    assert participant.get_progress()["finishedAt"] == completion["completedAt"]


def test_stop_in_review_counts_only_for_those_who_completed_it(
    client, operator, hunt, participant, question
):
    second_participant = ParticipantClient(client, hunt)
    participant.answer_correctly(question)

    edit_challenge(operator, question).raise_for_status()

    assert get_stop_progress(participant) == (1, True)
    assert get_stop_progress(second_participant) == (0, False)


def test_added_stop_clears_finish(operator, hunt, participant, question):
    participant.answer_correctly(question)
    operator.post(f"/hunts/{hunt.id}/pause")

    operator.post(f"/hunts/{hunt.id}/stops", {"title": "Navy Pier", "lat": 41.9, "lng": -87.6})

    assert get_stop_progress(participant) == (1, False)


def test_deleting_remaining_stop_finishes_participant(operator, hunt, participant, question):
    remaining_stop = create_stop(hunt, order=2)
    participant.submit_completion(create_challenge(remaining_stop), answer="wrong")
    participant.answer_correctly(question)
    operator.post(f"/hunts/{hunt.id}/pause")

    operator.delete(f"/stops/{remaining_stop.id}")

    assert get_stop_progress(participant) == (1, True)


def test_deleting_only_stop_finishes_nobody(operator, hunt, stop, participant):
    operator.post(f"/hunts/{hunt.id}/pause")

    operator.delete(f"/stops/{stop.id}").raise_for_status()

    assert get_stop_progress(participant) == (0, False)


def test_revocation_reopens_stop(operator, participant, question):
    revoke_completion(operator, participant.answer_correctly(question).json())

    assert get_stop_progress(participant) == (0, False)


def test_each_progress_change_advances_updated_at(director, participant, stop, question):
    update_times = [get_update_time(participant)]

    completion = participant.answer_correctly(question).json()
    update_times.append(get_update_time(participant))
    approve_challenge(director, create_challenge(stop, status="pending"))
    update_times.append(get_update_time(participant))
    revoke_completion(director, completion)
    update_times.append(get_update_time(participant))

    assert update_times == sorted(set(update_times))


@pytest.fixture
def participants(client, hunt):
    return [ParticipantClient(client, hunt) for _ in range(6)]


def test_edits_concurrent_with_completions_keep_progress_consistent(director, hunt, participants):
    responses = []
    for order in range(1, 9):
        stop = create_stop(hunt, order=order)
        questions = [create_challenge(stop) for _ in range(3)]
        requests = [
            partial(approve_challenge, director, create_challenge(stop, status="pending"))
            if order % 2
            else partial(edit_challenge, director, questions[1]),
            partial(director.delete, f"/challenges/{questions[2].id}"),
            *(
                partial(participant.answer_correctly, question)
                for question in questions
                for participant in participants
            ),
        ]
        responses += run_concurrently(call, requests)

    assert max(response.status_code for response in responses) < 500
    for participant in participants:
        body = participant.get_hunt().json()
        expected_count = sum(stop["isCompleted"] for stop in body["stops"])
        assert body["participant"]["completedStopCount"] == expected_count


def test_revocations_concurrent_with_completions_keep_xp_consistent(operator, participant, stop):
    requests = []
    for _ in range(8):
        completion = participant.answer_correctly(create_challenge(stop, xp=100)).json()
        requests.append(partial(revoke_completion, operator, completion))
        requests.append(partial(participant.answer_correctly, create_challenge(stop, xp=1)))

    run_concurrently(call, requests)

    assert participant.get_progress()["xpTotal"] == 8
