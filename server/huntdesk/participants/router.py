"""The API of the player's app."""

from typing import Annotated, Any

from fastapi import APIRouter, Form, Request, Response

from huntdesk.database import begin_transaction
from huntdesk.media import uploads
from huntdesk.participants import queries, redemptions, submissions
from huntdesk.participants.access import CurrentParticipantId, issue_participant_token
from huntdesk.participants.schemas import (
    CompletionRequest,
    CompletionResponse,
    MediaCompletionRequest,
    ParticipantHuntResponse,
    RedemptionRequest,
    RedemptionResponse,
)
from huntdesk.rate_limits import get_client_address
from huntdesk.schemas import ResponseSchema

router = APIRouter(prefix="/participant", tags=["participantApi"])


def declare_repeat_response(schema: type[ResponseSchema]) -> dict[int | str, dict[str, Any]]:
    return {200: {"model": schema, "description": "Repeated request; the existing record"}}


@router.post("/redemptions", status_code=201, responses=declare_repeat_response(RedemptionResponse))
def redeem_code(
    body: RedemptionRequest, request: Request, response: Response
) -> RedemptionResponse:
    participant, is_created = redemptions.redeem_code(body, get_client_address(request))
    response.status_code = 201 if is_created else 200
    return RedemptionResponse(
        participant_token=issue_participant_token(participant.id), participant=participant
    )


@router.get("/hunt")
def get_participant_hunt(participant_id: CurrentParticipantId) -> ParticipantHuntResponse:
    with begin_transaction() as session:
        return queries.get_participant_hunt(session, participant_id)


@router.post("/completions", status_code=201, responses=declare_repeat_response(CompletionResponse))
def submit_completion(
    participant_id: CurrentParticipantId, body: CompletionRequest, response: Response
) -> CompletionResponse:
    completion, is_created = submissions.submit_completion(participant_id, body)
    response.status_code = 201 if is_created else 200
    return completion


@router.post(
    "/media-completions",
    status_code=201,
    responses=declare_repeat_response(CompletionResponse),
    dependencies=[uploads.SERIALIZED_CONVERSION],
    max_body_size=uploads.MAX_UPLOAD_BODY_SIZE,
)
def submit_media_completion(
    participant_id: CurrentParticipantId,
    form: Annotated[MediaCompletionRequest, Form(media_type="multipart/form-data")],
    response: Response,
) -> CompletionResponse:
    completion, is_created = uploads.submit_photo(participant_id, form.challenge_id, form.file)
    response.status_code = 201 if is_created else 200
    return completion
