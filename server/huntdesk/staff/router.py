from fastapi import APIRouter

from huntdesk.auth.dependencies import CurrentStaff
from huntdesk.database import begin_transaction
from huntdesk.staff import service
from huntdesk.staff.schemas import OwnProfileResponse

router = APIRouter(tags=["staff"])


@router.get("/me")
def get_own_profile(staff: CurrentStaff) -> OwnProfileResponse:
    with begin_transaction() as session:
        return service.get_own_profile(session, staff.id)
