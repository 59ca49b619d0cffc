from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, computed_field

from huntdesk.fields import (
    LongText,
    OptionalLongText,
    OptionalShortText,
    PriceCents,
    ShortText,
    Timestamp,
    Version,
    override_message,
)
from huntdesk.hunts.capacity import MAX_CAPACITY
from huntdesk.models.hunts import HuntStatus
from huntdesk.pagination import PageQuery
from huntdesk.schemas import CurrencyFields, RequestSchema, ResponseSchema

Capacity = Annotated[
    int,
    Field(strict=True, ge=1, le=MAX_CAPACITY),
    override_message(f"Enter a whole number, 1–{MAX_CAPACITY:,}"),
]
StaffIds = Annotated[list[UUID], Field(max_length=200)]


class HuntListQuery(PageQuery):
    status: list[HuntStatus] = Field(default=[], max_length=len(HuntStatus))
    search: OptionalShortText = ""


class ScheduleRequest(RequestSchema):
    starts_at: Timestamp
    ends_at: Timestamp


class CreateHuntRequest(ScheduleRequest):
    location_id: UUID
    name: ShortText
    description: OptionalLongText = ""
    capacity: Capacity
    price_cents: PriceCents
    concierge_ids: StaffIds | None = None


class UpdateHuntRequest(RequestSchema):
    version: Version
    location_id: UUID | None = None
    name: ShortText | None = None
    description: OptionalLongText | None = None
    starts_at: Timestamp | None = None
    ends_at: Timestamp | None = None
    capacity: Capacity | None = None
    price_cents: PriceCents | None = None
    concierge_ids: StaffIds | None = None


class SuspendHuntRequest(RequestSchema):
    reason: LongText


class AssignConciergesRequest(RequestSchema):
    staff_ids: StaffIds


class ConciergeResponse(ResponseSchema):
    id: UUID
    name: str


class PublishBlocker(ResponseSchema):
    code: Literal["no_stops", "no_approved_challenge", "end_time_passed"]
    message: str
    stop_id: UUID | None


class HuntResponse(CurrencyFields):
    id: UUID
    location_id: UUID
    location_name: str
    timezone: str
    name: str
    description: str
    starts_at: datetime
    ends_at: datetime
    capacity: int
    price_cents: int
    status: HuntStatus
    suspension_reason: str | None
    created_by: UUID
    updated_at: datetime
    version: int
    stop_count: int
    participant_count: int
    allocated_ticket_count: int

    @computed_field
    def remaining_capacity(self) -> int:
        return self.capacity - self.allocated_ticket_count


class HuntDetailResponse(HuntResponse):
    has_sales: bool
    concierges: list[ConciergeResponse]
    # Empty unless the hunt is a draft.
    publish_blockers: list[PublishBlocker]
