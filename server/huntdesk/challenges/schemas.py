from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from huntdesk.fields import (
    OptionalLongText,
    OptionalShortText,
    ShortText,
    Version,
    override_message,
)
from huntdesk.models.challenges import ChallengeStatus, ChallengeType
from huntdesk.pagination import PageQuery
from huntdesk.schemas import RequestSchema, ResponseSchema

Xp = Annotated[
    int, Field(strict=True, ge=1, le=1000), override_message("Enter a whole number, 1–1000")
]


class ChallengeListQuery(PageQuery):
    status: ChallengeStatus | None = None
    author_id: UUID | None = None


class CreateChallengeRequest(RequestSchema):
    title: ShortText
    type: ChallengeType
    instructions: OptionalLongText = ""
    answer: OptionalShortText | None = None
    xp: Xp
    is_draft: bool = False


class UpdateChallengeRequest(RequestSchema):
    version: Version
    title: ShortText | None = None
    type: ChallengeType | None = None
    instructions: OptionalLongText | None = None
    answer: OptionalShortText | None = None
    xp: Xp | None = None
    is_draft: bool = False


class ReviewChallengeRequest(RequestSchema):
    version: Version
    decision: Literal["approved", "rejected"]
    reason: OptionalLongText | None = None


class ChallengeResponse(ResponseSchema):
    id: UUID
    stop_id: UUID
    stop_title: str
    hunt_id: UUID
    hunt_name: str
    title: str
    type: ChallengeType
    instructions: str
    answer: str | None
    xp: int
    status: ChallengeStatus
    reject_reason: str | None
    author_id: UUID
    author_name: str
    version: int


class ReviewQueueResponse(ResponseSchema):
    pending_count: int
