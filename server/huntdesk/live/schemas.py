"""Messages of the WebSocket at /hunts/{hunt_id}/live."""

from typing import Literal

from pydantic import RootModel

from huntdesk.announcements.schemas import AnnouncementResponse
from huntdesk.participants.schemas import CompletionResponse, ParticipantResponse
from huntdesk.schemas import RequestSchema, ResponseSchema


class AuthenticateMessage(RequestSchema):
    type: Literal["authenticate"]
    access_token: str


class ReadyMessage(ResponseSchema):
    type: Literal["ready"]


class HeartbeatMessage(ResponseSchema):
    type: Literal["heartbeat"]


class HuntMessage(ResponseSchema):
    type: Literal["hunt"]


class ParticipantMessage(ResponseSchema):
    type: Literal["participant"]
    participant: ParticipantResponse


class CompletionMessage(ResponseSchema):
    type: Literal["completion"]
    participant: ParticipantResponse
    completion: CompletionResponse


class AnnouncementMessage(ResponseSchema):
    type: Literal["announcement"]
    announcement: AnnouncementResponse


ServerMessage = (
    ReadyMessage
    | HeartbeatMessage
    | HuntMessage
    | ParticipantMessage
    | CompletionMessage
    | AnnouncementMessage
)


class LiveMessage(RootModel[ServerMessage]):
    """Any message that the server sends."""
