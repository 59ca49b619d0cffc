from datetime import datetime
from uuid import UUID

from huntdesk.fields import LongText
from huntdesk.models.challenges import ChallengeType
from huntdesk.participants.schemas import CompletionResponse, ParticipantResponse
from huntdesk.schemas import RequestSchema, ResponseSchema


class RevokeCompletionRequest(RequestSchema):
    reason: LongText


class CompletionDetailResponse(CompletionResponse):
    participant_name: str
    challenge_title: str
    challenge_type: ChallengeType
    stop_title: str
    thumbnail_url: str | None
    revoked_at: datetime | None
    revoke_reason: str | None


class ParticipantDetailResponse(ParticipantResponse):
    rank: int
    is_refunded: bool
    stop_count: int
    completed_stop_ids: list[UUID]
    # Newest first, revoked ones included.
    completions: list[CompletionDetailResponse]


class StopProgressResponse(ResponseSchema):
    stop_id: UUID
    completed_participant_count: int


class InactivityResponse(ResponseSchema):
    """A listed participant is active again once their lastActiveAt is later than cutoffTime."""

    participant_ids: list[UUID]
    threshold_minutes: int
    cutoff_time: datetime | None


class CommonWrongAnswerResponse(ResponseSchema):
    challenge_id: UUID
    challenge_title: str
    stop_id: UUID
    stop_title: str
    expected_answer: str
    wrong_answer: str
    participant_count: int


class FinishTimeResponse(ResponseSchema):
    """medianMinutes is null while too few participants have finished."""

    median_minutes: int | None
