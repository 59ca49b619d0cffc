"""Builds the dashboard from the period tables."""

from collections import Counter
from datetime import date

from sqlalchemy import ColumnElement, and_, bindparam, func, select
from sqlalchemy.orm import Session

from huntdesk.analytics.date_ranges import DateRange, build_current_period, build_period
from huntdesk.analytics.period_stats import TOP_STOP_COUNT
from huntdesk.analytics.rollup import get_watermark
from huntdesk.analytics.schemas import DailyCompletions, DashboardResponse, LocationFigures, TopStop
from huntdesk.models.analytics import PeriodLocationStat, PeriodTopStop
from huntdesk.models.hunts import Hunt
from huntdesk.models.locations import Location
from huntdesk.models.stops import Stop

# A location that is newer than the last roll-up has no PeriodLocationStat, and gets zeros.
SELECT_LOCATION_FIGURES = (
    select(
        Location.id.label("location_id"),
        Location.name.label("location_name"),
        Location.currency,
        Location.timezone,
        func.coalesce(PeriodLocationStat.visits, 0).label("visits"),
        func.coalesce(PeriodLocationStat.completions, 0).label("completions"),
        func.coalesce(PeriodLocationStat.revenue_cents, 0).label("revenue_cents"),
        func.coalesce(PeriodLocationStat.finisher_count, 0).label("finisher_count"),
        PeriodLocationStat.avg_completion_min,
        PeriodLocationStat.end_date,
        PeriodLocationStat.daily_completions,
    )
    .outerjoin_from(
        Location,
        PeriodLocationStat,
        and_(
            PeriodLocationStat.period_days == bindparam("period_days"),
            PeriodLocationStat.location_id == Location.id,
        ),
    )
    .order_by(Location.name, Location.id)
)

SELECT_TOP_STOPS = (
    select(
        PeriodTopStop.stop_id,
        PeriodTopStop.completions,
        Stop.title,
        Stop.hunt_id,
        Hunt.name.label("hunt_name"),
        Location.name.label("location_name"),
    )
    # Keeps PeriodTopStop first in the join, so its index supplies the order.
    .prefix_with("STRAIGHT_JOIN")
    .join_from(PeriodTopStop, Stop, Stop.id == PeriodTopStop.stop_id)
    .join(Hunt, Hunt.id == Stop.hunt_id)
    .join(Location, Location.id == Hunt.location_id)
    .where(PeriodTopStop.period_days == bindparam("period_days"))
    .order_by(PeriodTopStop.completions.desc(), PeriodTopStop.stop_id.desc())
    .limit(TOP_STOP_COUNT)
)


def list_top_stops(
    session: Session, period_days: int, *conditions: ColumnElement[bool]
) -> list[TopStop]:
    rows = session.execute(SELECT_TOP_STOPS.where(*conditions), {"period_days": period_days})
    return [TopStop.model_validate(row) for row in rows]


def sum_series_by_day(series_by_end_date: dict[date, list[list[int]]]) -> Counter[date]:
    totals: Counter[date] = Counter()
    for end_date, series in series_by_end_date.items():
        sums = [sum(values) for values in zip(*series, strict=True)]
        totals.update(dict(zip(build_period(end_date, len(sums)), sums, strict=True)))
    return totals


def build_dashboard_range(timezones: set[str], period_days: int) -> DateRange:
    """Return the range that covers the current period of every zone in `timezones`."""
    periods = [build_current_period(timezone, period_days) for timezone in timezones or {"UTC"}]
    return DateRange(
        min(period.start_date for period in periods), max(period.end_date for period in periods)
    )


def get_dashboard(session: Session, period_days: int) -> DashboardResponse:
    rows = session.execute(SELECT_LOCATION_FIGURES, {"period_days": period_days}).all()
    series_by_end_date: dict[date, list[list[int]]] = {}
    for row in rows:
        if row.end_date:
            series_by_end_date.setdefault(row.end_date, []).append(row.daily_completions)
    completions_by_day = sum_series_by_day(series_by_end_date)
    days = build_dashboard_range({row.timezone for row in rows}, period_days)
    return DashboardResponse(
        start_date=days.start_date,
        end_date=days.end_date,
        items=[LocationFigures.model_validate(row._asdict()) for row in rows],
        next_cursor=None,
        daily=[DailyCompletions(day=day, completions=completions_by_day[day]) for day in days],
        top_stops=list_top_stops(session, period_days),
        updated_at=get_watermark(session),
    )
