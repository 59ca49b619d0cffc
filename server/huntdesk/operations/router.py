from fastapi import APIRouter

from huntdesk.auth.dependencies import CurrentDirector
from huntdesk.database import begin_transaction
from huntdesk.operations import queries
from huntdesk.operations.schemas import OperationsResponse, OperationsSummaryResponse
from huntdesk.operations.service_status import list_service_statuses

router = APIRouter(tags=["hunts", "sales", "staff"])


@router.get("/operations")
def get_operations(staff: CurrentDirector) -> OperationsResponse:
    services = list_service_statuses()
    with begin_transaction() as session:
        return queries.get_operations(session, staff, services)


@router.get("/operations/summary")
def get_operations_summary(_staff: CurrentDirector) -> OperationsSummaryResponse:
    services = list_service_statuses()
    with begin_transaction() as session:
        return queries.get_summary(session, services)
