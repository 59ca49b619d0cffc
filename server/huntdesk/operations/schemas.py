from datetime import datetime
from typing import Literal
from uuid import UUID

from huntdesk.challenges.schemas import ChallengeResponse
from huntdesk.hunts.schemas import HuntResponse
from huntdesk.models.auth import LinkType
from huntdesk.sales.schemas import SaleResponse
from huntdesk.schemas import ResponseSchema


class ServiceStatus(ResponseSchema):
    name: Literal["mysql", "redis", "worker"]
    is_available: bool
    last_seen_at: datetime | None


class FailedMail(ResponseSchema):
    id: UUID
    staff_id: UUID
    staff_name: str
    email: str
    type: LinkType
    failure_reason: str
    attempt_count: int
    # Null once the worker has stopped retrying.
    next_attempt_at: datetime | None
    created_at: datetime


class OperationsSummaryResponse(ResponseSchema):
    live_hunt_count: int
    suspended_hunt_count: int
    pending_review_count: int
    sale_conflict_count: int
    failed_mail_count: int
    services: list[ServiceStatus]


class OperationsResponse(OperationsSummaryResponse):
    """Each list holds the first records of those in the matching count."""

    live_hunts: list[HuntResponse]
    suspended_hunts: list[HuntResponse]
    pending_reviews: list[ChallengeResponse]
    sale_conflicts: list[SaleResponse]
    failed_mail: list[FailedMail]
