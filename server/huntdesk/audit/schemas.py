from datetime import date, datetime
from typing import Annotated, Any
from uuid import UUID

from pydantic import Field

from huntdesk.analytics.date_ranges import ALL_DATES
from huntdesk.fields import OptionalShortText, override_message
from huntdesk.locations.schemas import Timezone
from huntdesk.pagination import PageQuery
from huntdesk.schemas import ResponseSchema

Day = Annotated[
    date,
    Field(ge=ALL_DATES.start_date, le=ALL_DATES.end_date),
    override_message("Enter a date from 1970 to 2999, such as 2027-03-13"),
]


class AuditEventListQuery(PageQuery):
    entity_type: OptionalShortText = ""
    entity_id: UUID | None = None
    actor_id: UUID | None = None
    # Inclusive calendar days in `timezone`.
    start_date: Day = ALL_DATES.start_date
    end_date: Day = ALL_DATES.end_date
    timezone: Timezone = "UTC"


class AuditEventResponse(ResponseSchema):
    id: int
    # Both are None for the command line.
    actor_id: UUID | None
    actor_name: str | None
    action: str
    entity_type: str
    entity_id: UUID
    entity_name: str
    details: dict[str, Any]
    created_at: datetime
