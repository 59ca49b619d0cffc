from datetime import date, datetime
from uuid import UUID

from pydantic import field_validator

from huntdesk.models.hunts import HuntStatus
from huntdesk.schemas import CurrencyFields, ResponseSchema


class AnalyticsFigures(ResponseSchema):
    visits: int
    completions: int
    revenue_cents: int
    finisher_count: int
    avg_completion_min: float | None


class PeriodDates(ResponseSchema):
    start_date: date
    end_date: date


class LocationFigures(AnalyticsFigures, CurrencyFields):
    location_id: UUID
    location_name: str


class DailyCompletions(ResponseSchema):
    day: date
    completions: int


class TopStop(ResponseSchema):
    stop_id: UUID
    title: str
    hunt_id: UUID
    hunt_name: str
    location_name: str
    completions: int


class DashboardResponse(PeriodDates):
    items: list[LocationFigures]
    next_cursor: None
    daily: list[DailyCompletions]
    top_stops: list[TopStop]
    # Null before the first roll-up.
    updated_at: datetime | None


class DailyFigures(AnalyticsFigures):
    day: date


class PeriodFigures(AnalyticsFigures, PeriodDates):
    pass


class FunnelStop(ResponseSchema):
    stop_id: UUID
    order: int
    title: str
    # Out of the hunt's `visits`, the participants who joined in the period.
    completed_participant_count: int


class HuntFigures(AnalyticsFigures):
    hunt_id: UUID
    hunt_name: str
    status: HuntStatus
    starts_at: datetime
    ends_at: datetime
    funnel: list[FunnelStop]

    @field_validator("funnel")
    @classmethod
    def sort_funnel(cls, funnel: list[FunnelStop]) -> list[FunnelStop]:
        return sorted(funnel, key=lambda stop: stop.order)


class LocationAnalyticsResponse(LocationFigures, PeriodDates):
    timezone: str
    previous_period: PeriodFigures
    daily: list[DailyFigures]
    top_stops: list[TopStop]
    hunts: list[HuntFigures]
    updated_at: datetime | None
