from datetime import datetime
from typing import Annotated
from uuid import UUID

from fastapi import UploadFile
from pydantic import AfterValidator

from huntdesk.announcements.schemas import ParticipantAnnouncement
from huntdesk.fields import Latitude, Longitude, OptionalShortText, ShortText
from huntdesk.models.challenges import ChallengeType
from huntdesk.models.hunts import HuntStatus
from huntdesk.sales.unlock_codes import normalize_unlock_code
from huntdesk.schemas import RequestSchema, ResponseSchema


class RedemptionRequest(RequestSchema):
    code: Annotated[ShortText, AfterValidator(normalize_unlock_code)]
    display_name: ShortText
    client_ref: UUID


class CompletionRequest(RequestSchema):
    challenge_id: UUID
    answer: OptionalShortText | None = None
    lat: Latitude | None = None
    lng: Longitude | None = None


class MediaCompletionRequest(RequestSchema):
    challenge_id: UUID
    file: UploadFile


class ParticipantResponse(ResponseSchema):
    """Ranked by xpTotal descending, then by xpReachedAt, joinedAt and id ascending."""

    id: UUID
    hunt_id: UUID
    display_name: str
    unlock_code_id: UUID
    xp_total: int
    xp_reached_at: datetime
    completed_stop_count: int
    joined_at: datetime
    last_active_at: datetime
    finished_at: datetime | None
    version: int


class RedemptionResponse(ResponseSchema):
    participant_token: str
    participant: ParticipantResponse


class CompletionResponse(ResponseSchema):
    id: UUID
    participant_id: UUID
    challenge_id: UUID
    stop_id: UUID
    xp_awarded: int
    media_url: str | None
    completed_at: datetime


class ParticipantHunt(ResponseSchema):
    id: UUID
    name: str
    description: str
    starts_at: datetime
    ends_at: datetime
    timezone: str
    status: HuntStatus
    is_suspended: bool


class ParticipantChallenge(ResponseSchema):
    id: UUID
    stop_id: UUID
    title: str
    type: ChallengeType
    instructions: str
    xp: int
    is_completed: bool


class ParticipantStop(ResponseSchema):
    id: UUID
    order: int
    title: str
    clue: str
    lat: float
    lng: float
    radius_m: int
    is_completed: bool


class ParticipantHuntResponse(ResponseSchema):
    hunt: ParticipantHunt
    participant: ParticipantResponse
    is_refunded: bool
    stops: list[ParticipantStop]
    challenges: list[ParticipantChallenge]
    announcements: list[ParticipantAnnouncement]
