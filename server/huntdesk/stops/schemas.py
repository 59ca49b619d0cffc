from typing import Annotated
from uuid import UUID

from pydantic import Field

from huntdesk.fields import (
    Latitude,
    Longitude,
    OptionalLongText,
    ShortText,
    Version,
    override_message,
)
from huntdesk.schemas import RequestSchema, ResponseSchema

MAX_STOPS_PER_HUNT = 200

RadiusMeters = Annotated[
    int,
    Field(strict=True, ge=10, le=500),
    override_message("The radius must be a whole number, 10–500 m"),
]


class CreateStopRequest(RequestSchema):
    title: ShortText
    clue: OptionalLongText = ""
    lat: Latitude
    lng: Longitude
    radius_m: RadiusMeters = 50


class UpdateStopRequest(RequestSchema):
    version: Version
    title: ShortText | None = None
    clue: OptionalLongText | None = None
    lat: Latitude | None = None
    lng: Longitude | None = None
    radius_m: RadiusMeters | None = None


class StopOrderRequest(RequestSchema):
    stop_ids: list[UUID] = Field(max_length=MAX_STOPS_PER_HUNT)


class StopResponse(ResponseSchema):
    id: UUID
    hunt_id: UUID
    order: int
    title: str
    clue: str
    lat: float
    lng: float
    radius_m: int
    version: int
    draft_challenge_count: int
    pending_challenge_count: int
    approved_challenge_count: int
    rejected_challenge_count: int
