"""Builds one location's analytics from the daily tables."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from huntdesk.analytics.activity import FigureTotals
from huntdesk.analytics.aggregates import (
    build_figure_aggregates,
    build_range_condition,
    build_range_parameters,
)
from huntdesk.analytics.dashboard import list_top_stops
from huntdesk.analytics.date_ranges import ONE_DAY, DateRange, build_current_period, build_period
from huntdesk.analytics.period_stats import SELECT_DAILY_FIGURES, SELECT_LOCATION_TOTALS
from huntdesk.analytics.rollup import get_watermark
from huntdesk.analytics.schemas import (
    DailyFigures,
    HuntFigures,
    LocationAnalyticsResponse,
    PeriodFigures,
)
from huntdesk.errors import NotFoundError
from huntdesk.json_rows import build_json_array, build_json_row
from huntdesk.models.analytics import DailyHuntStat, DailyStopStat, PeriodTopStop
from huntdesk.models.hunts import Hunt
from huntdesk.models.locations import Location
from huntdesk.models.stops import Stop
from huntdesk.money import build_integer_sum

EMPTY_FIGURES = vars(FigureTotals())

HUNT_TOTALS = (
    select(DailyHuntStat.hunt_id, *build_figure_aggregates(DailyHuntStat))
    .where(build_range_condition(DailyHuntStat))
    .group_by(DailyHuntStat.hunt_id)
    .subquery()
)
STOP_TOTALS = (
    select(
        DailyStopStat.stop_id,
        build_integer_sum(DailyStopStat.completed_participant_count).label("participant_count"),
    )
    .where(build_range_condition(DailyStopStat), DailyStopStat.completed_participant_count > 0)
    .group_by(DailyStopStat.stop_id)
    .subquery()
)
FUNNEL_STOP_OBJECT = build_json_row(
    Stop.id.label("stop_id"),
    Stop.order.label("order"),
    Stop.title,
    func.coalesce(STOP_TOTALS.c.participant_count, 0).label("completed_participant_count"),
)
# One JSON array for each hunt, because the driver decodes it much faster than a row for each stop.
FUNNEL = (
    select(build_json_array(FUNNEL_STOP_OBJECT))
    .outerjoin_from(Stop, STOP_TOTALS, STOP_TOTALS.c.stop_id == Stop.id)
    .where(Stop.hunt_id == Hunt.id)
    .label("funnel")
)
SELECT_HUNT_FIGURES = (
    select(HUNT_TOTALS, Hunt.name.label("hunt_name"), Hunt.status, Hunt.starts_at, Hunt.ends_at)
    .add_columns(FUNNEL)
    .join_from(HUNT_TOTALS, Hunt, Hunt.id == HUNT_TOTALS.c.hunt_id)
)


def get_period_figures(session: Session, location_id: UUID, period: DateRange) -> PeriodFigures:
    totals = session.execute(SELECT_LOCATION_TOTALS, build_range_parameters(location_id, period))
    return PeriodFigures(**vars(period), **totals.one()._asdict())


def list_daily_figures(
    session: Session, location_id: UUID, period: DateRange
) -> list[DailyFigures]:
    rows = session.execute(SELECT_DAILY_FIGURES, build_range_parameters(location_id, period))
    figures_by_day = {row.day: DailyFigures(**row._asdict()) for row in rows}
    return [figures_by_day.get(day) or DailyFigures(day=day, **EMPTY_FIGURES) for day in period]


def list_hunt_figures(session: Session, location_id: UUID, period: DateRange) -> list[HuntFigures]:
    """Return the hunts that had any activity in `period`, latest start first."""
    rows = session.execute(SELECT_HUNT_FIGURES, build_range_parameters(location_id, period))
    # Sorted here, because a large JSON value can overflow MySQL's sort buffer.
    hunts = [HuntFigures(**row._asdict()) for row in rows]
    return sorted(hunts, key=lambda hunt: (hunt.starts_at, hunt.hunt_id), reverse=True)


def get_location_analytics(
    session: Session, location_id: UUID, period_days: int
) -> LocationAnalyticsResponse:
    location = session.get(Location, location_id)
    if location is None:
        raise NotFoundError("location")
    period = build_current_period(location.timezone, period_days)
    previous_period = build_period(period.start_date - ONE_DAY, period_days)
    return LocationAnalyticsResponse(
        **dict(get_period_figures(session, location_id, period)),
        location_id=location_id,
        location_name=location.name,
        currency=location.currency,
        timezone=location.timezone,
        previous_period=get_period_figures(session, location_id, previous_period),
        daily=list_daily_figures(session, location_id, period),
        top_stops=list_top_stops(session, period_days, PeriodTopStop.location_id == location_id),
        hunts=list_hunt_figures(session, location_id, period),
        updated_at=get_watermark(session),
    )
