from datetime import timedelta

import pytest
from sqlalchemy import select

from huntdesk.database import begin_transaction
from huntdesk.models.audit import AuditEvent
from tests.support.clients import run_concurrently
from tests.support.factories import create_challenge, create_stop, create_unlock_codes
from tests.support.participants import (
    ParticipantClient,
    redeem_code,
    refund_participant,
    revoke_completion,
)
from tests.support.responses import get_error, get_item_values


@pytest.fixture
def second_participant(client, hunt, participant):
    """Joined after `participant`."""
    joined_at = participant.record.joined_at + timedelta(seconds=1)
    return ParticipantClient(client, hunt, joined_at=joined_at)


def get_ranked_ids(staff, hunt):
    return get_item_values(staff.get(f"/hunts/{hunt.id}/participants"), "id")


@pytest.mark.parametrize("display_name", ["Équipe 🦊", 'The "A\\B" team', "null", "007"])
def test_listed_row_equals_redeemed_participant(client, operator, hunt, display_name):
    [code] = create_unlock_codes(hunt, 1)

    participant = redeem_code(client, code.code, displayName=display_name).json()["participant"]

    assert operator.get(f"/hunts/{hunt.id}/participants").json()["items"] == [participant]


def test_more_xp_ranks_first(operator, hunt, question, participant, second_participant):
    second_participant.answer_correctly(question)

    assert get_ranked_ids(operator, hunt) == [second_participant.id, participant.id]


def test_first_to_reach_equal_xp_ranks_first(
    clock, operator, hunt, question, participant, second_participant
):
    second_participant.answer_correctly(question)
    clock.shift(timedelta(minutes=10))
    participant.answer_correctly(question)

    assert get_ranked_ids(operator, hunt) == [second_participant.id, participant.id]


def test_join_time_ranks_participants_who_reached_equal_xp_together(
    clock, operator, hunt, question, participant, second_participant
):
    second_participant.answer_correctly(question)
    participant.answer_correctly(question)

    assert get_ranked_ids(operator, hunt) == [participant.id, second_participant.id]


def test_repeat_and_wrong_answer_do_not_lose_tie(
    operator, hunt, stop, question, participant, second_participant
):
    second_participant.answer_correctly(question)
    participant.answer_correctly(question)

    second_participant.answer_correctly(question)
    second_participant.submit_completion(create_challenge(stop), answer="wrong")

    assert get_ranked_ids(operator, hunt) == [second_participant.id, participant.id]


def test_revocation_restores_earlier_tie(
    operator, hunt, stop, question, participant, second_participant
):
    second_participant.answer_correctly(question)
    participant.answer_correctly(question)
    completion = second_participant.answer_correctly(create_challenge(stop)).json()

    revoke_completion(operator, completion).raise_for_status()

    assert get_ranked_ids(operator, hunt) == [second_participant.id, participant.id]


def test_stop_progress_counts_participants_with_no_challenge_left(
    partner, hunt, stop, question, participant, second_participant
):
    second_question = create_challenge(stop)
    unvisited_stop = create_stop(hunt, order=2)
    participant.answer_correctly(question)
    participant.answer_correctly(second_question)
    second_participant.answer_correctly(question)

    assert partner.get(f"/hunts/{hunt.id}/stop-progress").json()["items"] == [
        {"stopId": str(stop.id), "completedParticipantCount": 1},
        {"stopId": str(unvisited_stop.id), "completedParticipantCount": 0},
    ]


def test_detail_has_rank(partner, question, participant, second_participant):
    second_participant.answer_correctly(question)

    assert partner.get(f"/participants/{participant.id}").json()["rank"] == 2


def test_detail_flags_only_refunded_participant(operator, participant, second_participant):
    refund_participant(operator, participant)

    assert operator.get(f"/participants/{participant.id}").json()["isRefunded"]
    assert not operator.get(f"/participants/{second_participant.id}").json()["isRefunded"]


def test_timeline_lists_newest_first_and_keeps_revoked(operator, participant, question):
    revoke_completion(operator, participant.answer_correctly(question).json(), "Copied")
    participant.answer_correctly(question)

    completions = operator.get(f"/participants/{participant.id}").json()["completions"]

    assert [completion["revokeReason"] for completion in completions] == [None, "Copied"]


def test_detail_out_of_scope_returns_404(concierge, participant):
    assert concierge.get(f"/participants/{participant.id}").status_code == 404


@pytest.mark.parametrize(
    "path",
    ["participants", "stop-progress", "photos", "inactivity", "finish-time", "announcements"],
)
def test_hunt_out_of_scope_returns_404(concierge, hunt, path):
    assert concierge.get(f"/hunts/{hunt.id}/{path}").status_code == 404


def test_revocation_removes_xp_as_awarded(operator, participant, question):
    completion = participant.answer_correctly(question).json()
    operator.patch(f"/challenges/{question.id}", {"version": 1, "xp": 500})

    revoke_completion(operator, completion)

    assert participant.get_progress()["xpTotal"] == 0


def test_participant_can_retry_after_revocation(operator, participant, question):
    revoke_completion(operator, participant.answer_correctly(question).json())

    response = participant.answer_correctly(question)

    assert (response.status_code, participant.get_progress()["xpTotal"]) == (201, 50)


def test_concurrent_revocations_remove_xp_once(operator, participant, question):
    completion = participant.answer_correctly(question).json()

    responses = run_concurrently(lambda _: revoke_completion(operator, completion), range(6))

    assert {response.status_code for response in responses} == {200}
    assert participant.get_progress()["xpTotal"] == 0


def test_revocation_is_audited(operator, participant, question):
    revoke_completion(operator, participant.answer_correctly(question).json(), "Copied")

    with begin_transaction() as session:
        event = session.scalars(select(AuditEvent)).one()
    assert (event.actor_id, event.details["reason"]) == (operator.id, "Copied")


@pytest.mark.parametrize(("length", "expected_status"), [(0, 422), (2000, 200), (2001, 422)])
def test_revocation_reason_length(operator, participant, question, length, expected_status):
    completion = participant.answer_correctly(question).json()

    assert revoke_completion(operator, completion, "é" * length).status_code == expected_status


def test_partner_cannot_revoke(partner, participant, question):
    completion = participant.answer_correctly(question).json()

    assert get_error(revoke_completion(partner, completion)) == (403, "forbidden")


def test_revocation_in_ended_hunt_returns_409(operator, hunt, participant, question):
    completion = participant.answer_correctly(question).json()
    operator.post(f"/hunts/{hunt.id}/end")

    assert get_error(revoke_completion(operator, completion)) == (409, "hunt_read_only")
