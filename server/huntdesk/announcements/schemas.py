from datetime import datetime
from uuid import UUID

from huntdesk.fields import LongText
from huntdesk.schemas import RequestSchema, ResponseSchema


class CreateAnnouncementRequest(RequestSchema):
    message: LongText


class ParticipantAnnouncement(ResponseSchema):
    id: UUID
    message: str
    created_at: datetime


class AnnouncementResponse(ParticipantAnnouncement):
    author_name: str
