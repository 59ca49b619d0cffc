from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import Field

from huntdesk.fields import Email, NewPassword, OptionalShortText, ShortText
from huntdesk.models.staff import StaffRole, StaffStatus
from huntdesk.pagination import PageQuery
from huntdesk.schemas import RequestSchema, ResponseSchema

LocationIds = Annotated[list[UUID], Field(max_length=1000)]


class InvitationStatus(StrEnum):
    ACCEPTED = auto()
    PENDING = auto()
    EXPIRED = auto()
    MAIL_FAILED = auto()


class StaffListQuery(PageQuery):
    search: OptionalShortText = ""
    role: StaffRole | None = None
    status: StaffStatus | None = None


class CreateDirectorRequest(RequestSchema):
    name: ShortText
    email: Email
    password: NewPassword


class InviteStaffRequest(RequestSchema):
    name: ShortText
    email: Email
    role: StaffRole
    location_ids: LocationIds = Field(default=[])


class UpdateStaffRequest(RequestSchema):
    name: ShortText | None = None
    role: StaffRole | None = None
    location_ids: LocationIds | None = None
    status: StaffStatus | None = None


class ProfileFields(ResponseSchema):
    id: UUID
    auth_subject: str
    name: str
    email: str
    role: StaffRole
    location_ids: list[UUID]
    status: StaffStatus
    created_at: datetime


class StaffResponse(ProfileFields):
    invitation_status: InvitationStatus
    # Set while invitation_status is MAIL_FAILED.
    mail_failure_reason: str | None


class OwnProfileResponse(ProfileFields):
    # The app builds receipt links from it, also while offline.
    public_url: str
