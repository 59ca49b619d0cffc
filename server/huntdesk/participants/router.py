"""The API of the player's app."""

from typing import Any

from fastapi import APIRouter, Request, Response

from huntdesk.database import begin_transaction
from huntdesk.participants import queries, redemptions, submissions
from huntdesk.participants.access import CurrentParticipantId, issue_participant_token
from huntdesk.participants.schemas import (
    CompletionRequest,
    CompletionResponse,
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
