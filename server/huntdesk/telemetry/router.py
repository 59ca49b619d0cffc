from fastapi import APIRouter

from huntdesk.analytics.date_ranges import PeriodDays
from huntdesk.auth.dependencies import CurrentDirector
from huntdesk.database import begin_transaction
from huntdesk.telemetry import service, summary
from huntdesk.telemetry.schemas import TelemetryBatchRequest, TelemetrySummaryResponse

router = APIRouter(tags=["telemetry"])


@router.post("/telemetry", status_code=204)
def record_telemetry(body: TelemetryBatchRequest) -> None:
    """Takes no token, so a batch cannot be linked to a user."""
    with begin_transaction() as session:
        service.record_batch(session, body)


@router.get("/telemetry/summary")
def get_telemetry_summary(
    _staff: CurrentDirector, days: PeriodDays = PeriodDays.MONTH
) -> TelemetrySummaryResponse:
    with begin_transaction() as session:
        return summary.get_summary(session, days.value)
