"""What staff see of a hunt being played."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from huntdesk.auth.dependencies import CurrentManager, CurrentStaff
from huntdesk.database import begin_transaction
from huntdesk.hunts.scope import get_visible_hunt
from huntdesk.models.participants import Completion
from huntdesk.pagination import PageQuery
from huntdesk.participants.schemas import ParticipantResponse
from huntdesk.participants.scope import get_visible_participant
from huntdesk.schemas import Page
from huntdesk.tracker import attention, ranking, revocation, timeline
from huntdesk.tracker.finish_time import get_median_finish_minutes
from huntdesk.tracker.schemas import (
    CommonWrongAnswerResponse,
    CompletionDetailResponse,
    FinishTimeResponse,
    InactivityResponse,
    ParticipantDetailResponse,
    RevokeCompletionRequest,
    StopProgressResponse,
)

router = APIRouter(tags=["participants"])


@router.get("/hunts/{hunt_id}/participants")
def list_participants(staff: CurrentStaff, hunt_id: UUID) -> Page[ParticipantResponse]:
    """Every participant, in rank order."""
    with begin_transaction() as session:
        hunt = get_visible_hunt(session, staff, hunt_id)
        return ranking.list_ranked_participants(session, hunt.id)


@router.get("/hunts/{hunt_id}/stop-progress")
def list_stop_progress(staff: CurrentStaff, hunt_id: UUID) -> Page[StopProgressResponse]:
    with begin_transaction() as session:
        hunt = get_visible_hunt(session, staff, hunt_id)
        return ranking.list_stop_progress(session, hunt.id)


@router.get("/hunts/{hunt_id}/photos")
def list_photos(
    staff: CurrentStaff, hunt_id: UUID, query: Annotated[PageQuery, Query()]
) -> Page[CompletionDetailResponse]:
    """Completions that have a photo and are not revoked, newest first."""
    with begin_transaction() as session:
        hunt = get_visible_hunt(session, staff, hunt_id)
        return timeline.list_photos(session, staff, hunt.id, query)


@router.get("/hunts/{hunt_id}/inactivity")
def get_inactivity(staff: CurrentStaff, hunt_id: UUID) -> InactivityResponse:
    """Unfinished participants with no completion for thresholdMinutes of live time."""
    with begin_transaction() as session:
        return attention.get_inactivity(session, get_visible_hunt(session, staff, hunt_id))


@router.get("/hunts/{hunt_id}/wrong-answers")
def list_common_wrong_answers(
    staff: CurrentManager, hunt_id: UUID
) -> Page[CommonWrongAnswerResponse]:
    with begin_transaction() as session:
        hunt = get_visible_hunt(session, staff, hunt_id)
        return attention.list_common_wrong_answers(session, hunt.id)


@router.get("/hunts/{hunt_id}/finish-time")
def get_finish_time(staff: CurrentStaff, hunt_id: UUID) -> FinishTimeResponse:
    with begin_transaction() as session:
        hunt = get_visible_hunt(session, staff, hunt_id)
        return FinishTimeResponse(median_minutes=get_median_finish_minutes(session, hunt))


@router.get("/participants/{participant_id}")
def get_participant(staff: CurrentStaff, participant_id: UUID) -> ParticipantDetailResponse:
    with begin_transaction() as session:
        participant = get_visible_participant(session, staff, participant_id)
        return timeline.get_participant_detail(session, staff, participant)


@router.post("/completions/{completion_id}/revoke")
def revoke_completion(
    staff: CurrentManager, completion_id: UUID, body: RevokeCompletionRequest
) -> CompletionDetailResponse:
    with begin_transaction() as session:
        revocation.revoke_completion(session, staff, completion_id, body.reason)
        return timeline.list_completion_details(session, staff, Completion.id == completion_id)[0]
