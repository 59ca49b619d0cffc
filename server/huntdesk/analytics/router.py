from uuid import UUID

from fastapi import APIRouter

from huntdesk.analytics import dashboard, location_analytics
from huntdesk.analytics.date_ranges import PeriodDays
from huntdesk.analytics.schemas import DashboardResponse, LocationAnalyticsResponse
from huntdesk.auth.dependencies import CurrentDirector
from huntdesk.database import begin_transaction

router = APIRouter(tags=["locations"])


@router.get("/analytics/locations")
def get_dashboard(
    _staff: CurrentDirector, days: PeriodDays = PeriodDays.MONTH
) -> DashboardResponse:
    with begin_transaction() as session:
        return dashboard.get_dashboard(session, days.value)


@router.get("/analytics/locations/{location_id}")
def get_location_analytics(
    _staff: CurrentDirector, location_id: UUID, days: PeriodDays = PeriodDays.MONTH
) -> LocationAnalyticsResponse:
    with begin_transaction() as session:
        return location_analytics.get_location_analytics(session, location_id, days.value)
