from uuid import UUID

from fastapi import APIRouter

from huntdesk.auth.dependencies import CurrentStaff
from huntdesk.database import begin_transaction
from huntdesk.hunts.scope import get_visible_hunt
from huntdesk.participants.schemas import ParticipantResponse
from huntdesk.schemas import Page
from huntdesk.tracker import ranking

router = APIRouter(tags=["participants"])


@router.get("/hunts/{hunt_id}/participants")
def list_participants(staff: CurrentStaff, hunt_id: UUID) -> Page[ParticipantResponse]:
    """Every participant, in rank order."""
    with begin_transaction() as session:
        hunt = get_visible_hunt(session, staff, hunt_id)
        return ranking.list_ranked_participants(session, hunt.id)
