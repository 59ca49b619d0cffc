from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from huntdesk.auth.dependencies import CurrentDirector, CurrentManager
from huntdesk.challenges import queries, service
from huntdesk.challenges.schemas import (
    ChallengeListQuery,
    ChallengeResponse,
    CreateChallengeRequest,
    ReviewChallengeRequest,
    ReviewQueueResponse,
    UpdateChallengeRequest,
)
from huntdesk.database import begin_transaction
from huntdesk.schemas import Page
from huntdesk.stops.scope import get_visible_stop

router = APIRouter(tags=["hunts"])


@router.get("/stops/{stop_id}/challenges")
def list_stop_challenges(staff: CurrentManager, stop_id: UUID) -> Page[ChallengeResponse]:
    with begin_transaction() as session:
        stop = get_visible_stop(session, staff, stop_id)
        return queries.list_stop_challenges(session, stop.id)


@router.post("/stops/{stop_id}/challenges", status_code=201)
def create_challenge(
    staff: CurrentManager, stop_id: UUID, body: CreateChallengeRequest
) -> ChallengeResponse:
    with begin_transaction() as session:
        challenge = service.create_challenge(session, staff, stop_id, body)
        return queries.get_challenge(session, staff, challenge.id)


@router.get("/challenges")
def list_challenges(
    staff: CurrentManager, query: Annotated[ChallengeListQuery, Query()]
) -> Page[ChallengeResponse]:
    with begin_transaction() as session:
        return queries.list_challenges(session, staff, query)


@router.get("/review-queue")
def get_review_queue(_staff: CurrentDirector) -> ReviewQueueResponse:
    with begin_transaction() as session:
        return ReviewQueueResponse(pending_count=queries.count_pending_challenges(session))


@router.get("/challenges/{challenge_id}")
def get_challenge(staff: CurrentManager, challenge_id: UUID) -> ChallengeResponse:
    with begin_transaction() as session:
        return queries.get_challenge(session, staff, challenge_id)


@router.patch("/challenges/{challenge_id}")
def update_challenge(
    staff: CurrentManager, challenge_id: UUID, body: UpdateChallengeRequest
) -> ChallengeResponse:
    with begin_transaction() as session:
        service.update_challenge(session, staff, challenge_id, body)
        return queries.get_challenge(session, staff, challenge_id)


@router.delete("/challenges/{challenge_id}", status_code=204)
def delete_challenge(staff: CurrentManager, challenge_id: UUID) -> None:
    with begin_transaction() as session:
        service.delete_challenge(session, staff, challenge_id)


@router.post("/challenges/{challenge_id}/review")
def review_challenge(
    staff: CurrentDirector, challenge_id: UUID, body: ReviewChallengeRequest
) -> ChallengeResponse:
    with begin_transaction() as session:
        service.review_challenge(session, staff, challenge_id, body)
        return queries.get_challenge(session, staff, challenge_id)
