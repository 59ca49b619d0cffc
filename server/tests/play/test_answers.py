from datetime import timedelta

import pytest

from tests.support.clients import run_concurrently
from tests.support.factories import create_challenge
from tests.support.participants import ParticipantClient
from tests.support.responses import get_error


@pytest.mark.parametrize(
    ("typed_answer", "stored_answer"),
    [
        ("lion’s gate", "Lion's Gate"),
        ("lion´s gate", "Lion’s Gate"),
        ("hawai'i", "Hawaiʻi"),
        ('"the bean"', "“The Bean”"),
        ("«the bean»", "„The Bean“"),
        ("1914-1918", "1914–1918"),
        ("cafe", "Café"),
        ("CAFÉ", "Cafe"),
        ("cafe\u0301", "Café"),
        ("lodz", "Łódź"),
        ("da nang", "Đà Nẵng"),
        ("aero", "Ærø"),
        ("istanbul", "İstanbul"),
        ("TOPKAPI", "Topkapı"),
        ("STRASSE", "Straße"),
        ("  cloud \t\u00a0gate\n", "Cloud Gate"),
        ("\u200bcloud gate", "Cloud Gate"),
        ("１８９３", "1893"),
        ("ｶﾞｲﾄﾞ", "ガイド"),
        ("москва", "МОСКВА"),
        ("🦊", "🦊"),
    ],
)
def test_equivalent_answer_is_correct(participant, stop, typed_answer, stored_answer):
    question = create_challenge(stop, answer=stored_answer)

    assert participant.submit_completion(question, answer=typed_answer).status_code == 201


@pytest.mark.parametrize(
    ("typed_answer", "stored_answer"),
    [
        ("cloud", "Cloud Gate"),
        ("мои", "мой"),
        ("かき", "かぎ"),
        ("कल", "कुल"),
        ("ขาว", "ข้าว"),
        ("京都", "東京"),
        ("5", "-5"),
        ("15", "1.5"),
        ("🐺", "🦊"),
    ],
)
def test_different_answer_is_incorrect(participant, stop, typed_answer, stored_answer):
    question = create_challenge(stop, answer=stored_answer)

    response = participant.submit_completion(question, answer=typed_answer)

    assert get_error(response) == (409, "incorrect_answer")


@pytest.mark.parametrize("answer", [None, "", "  ", "a" * 121])
def test_missing_or_overlong_answer_is_field_error(participant, question, answer):
    response = participant.submit_completion(question, answer=answer)

    assert (response.status_code, list(response.json()["fields"])) == (422, ["answer"])


def test_answer_at_length_limit_may_expand_when_normalized(participant, question):
    response = participant.submit_completion(question, answer="㍿" * 120)

    assert get_error(response) == (409, "incorrect_answer")


def submit_wrong_answers(participant, question, count):
    return run_concurrently(
        lambda index: participant.submit_completion(question, answer=str(index)), range(count)
    )


def test_only_ten_concurrent_wrong_answers_are_checked(participant, question):
    responses = submit_wrong_answers(participant, question, 12)

    assert sorted(response.status_code for response in responses) == [409] * 10 + [429] * 2


def test_rate_limit_refuses_correct_answer_with_retry_delay(clock, participant, question):
    submit_wrong_answers(participant, question, 10)
    clock.shift(timedelta(seconds=45.5))

    response = participant.answer_correctly(question)

    assert (response.status_code, response.headers["Retry-After"]) == (429, "15")


def test_rate_limit_ends_after_one_minute(clock, participant, question):
    submit_wrong_answers(participant, question, 10)

    clock.shift(timedelta(seconds=61))

    assert participant.answer_correctly(question).status_code == 201


def test_rate_limit_excludes_other_challenges(participant, stop, question):
    submit_wrong_answers(participant, question, 10)

    assert participant.answer_correctly(create_challenge(stop)).status_code == 201


def test_rate_limit_excludes_other_participants(client, hunt, participant, question):
    submit_wrong_answers(participant, question, 10)

    assert ParticipantClient(client, hunt).answer_correctly(question).status_code == 201
