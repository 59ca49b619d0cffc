"""Verifies the answer to a question and the position of a check-in."""

import math
from datetime import timedelta
from hashlib import sha256
from uuid import UUID

from sqlalchemy.orm import Session

from huntdesk.clock import get_current_time
from huntdesk.database import begin_transaction
from huntdesk.errors import ConflictError, InvalidInputError, RateLimitedError
from huntdesk.models.challenges import ChallengeType
from huntdesk.models.participants import WrongAnswer
from huntdesk.participants.answers import normalize_answer
from huntdesk.participants.attempts import MAX_WRONG_ANSWERS_PER_MINUTE, Attempt, begin_attempt
from huntdesk.participants.completions import create_completion, get_completion
from huntdesk.participants.schemas import CompletionRequest, CompletionResponse

EARTH_RADIUS_METERS = 6_371_009


def calculate_distance_meters(start: tuple[float, float], end: tuple[float, float]) -> float:
    """Return the great-circle distance between two (latitude, longitude) pairs in degrees."""
    start_lat, start_lng, end_lat, end_lng = map(math.radians, (*start, *end))
    haversine = (
        math.sin((end_lat - start_lat) / 2) ** 2
        + math.cos(start_lat) * math.cos(end_lat) * math.sin((end_lng - start_lng) / 2) ** 2
    )
    # Rounding can take the haversine of antipodal points above 1.
    return 2 * EARTH_RADIUS_METERS * math.asin(math.sqrt(min(haversine, 1)))


def check_position(attempt: Attempt, lat: float | None, lng: float | None) -> None:
    if lat is None or lng is None:
        field_name = "lat" if lat is None else "lng"
        raise InvalidInputError({field_name: "A check-in needs your position"})
    if calculate_distance_meters((lat, lng), (attempt.lat, attempt.lng)) > attempt.radius_m:
        raise ConflictError("outside_radius", "You're not close enough to this stop yet")


def check_wrong_answer_limit(attempt: Attempt) -> None:
    """Counted in MySQL under the participant's lock, so concurrent guesses cannot exceed it."""
    if attempt.rate_limit_window_start is None:
        return
    retry_delay = attempt.rate_limit_window_start + timedelta(minutes=1) - get_current_time()
    if retry_delay > timedelta(0):
        raise RateLimitedError(
            f"Too many wrong answers: the limit is {MAX_WRONG_ANSWERS_PER_MINUTE} a minute. "
            "Try again shortly.",
            math.ceil(retry_delay.total_seconds()),
        )


def verify_answer(session: Session, attempt: Attempt, answer: str | None) -> bool:
    """Return whether `answer` is correct, and store it if it is not."""
    if not answer:
        raise InvalidInputError({"answer": "Enter an answer"})
    check_wrong_answer_limit(attempt)
    normalized_answer = normalize_answer(answer)
    if normalized_answer == normalize_answer(attempt.expected_answer):
        return True
    session.add(
        WrongAnswer(
            participant_id=attempt.participant.id,
            challenge_id=attempt.challenge_id,
            challenge_version=attempt.challenge_version,
            answer=answer,
            answer_digest=sha256(normalized_answer.encode()).hexdigest(),
        )
    )
    return False


def submit_completion(
    participant_id: UUID, request: CompletionRequest
) -> tuple[CompletionResponse, bool]:
    """Return the completion and whether it is new."""
    with begin_transaction() as session:
        attempt = begin_attempt(session, participant_id, request.challenge_id)
        if attempt.completion_id:
            return get_completion(session, attempt.completion_id), False
        if attempt.challenge_type == ChallengeType.CHECKIN:
            check_position(attempt, request.lat, request.lng)
            return create_completion(session, attempt), True
        if attempt.challenge_type != ChallengeType.QUESTION:
            raise InvalidInputError({"challengeId": "This challenge needs a photo"})
        if verify_answer(session, attempt, request.answer):
            return create_completion(session, attempt), True
    # Raised after the commit, which stores the wrong answer.
    raise ConflictError("incorrect_answer", "That's not the right answer")
