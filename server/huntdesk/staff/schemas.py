from datetime import datetime
from uuid import UUID

from huntdesk.fields import Email, NewPassword, ShortText
from huntdesk.models.staff import StaffRole, StaffStatus
from huntdesk.schemas import RequestSchema, ResponseSchema


class CreateDirectorRequest(RequestSchema):
    name: ShortText
    email: Email
    password: NewPassword


class StaffResponse(ResponseSchema):
    id: UUID
    auth_subject: str
    name: str
    email: str
    role: StaffRole
    location_ids: list[UUID]
    status: StaffStatus
    created_at: datetime


class OwnProfileResponse(StaffResponse):
    # The app builds receipt links from it, also while offline.
    public_url: str
