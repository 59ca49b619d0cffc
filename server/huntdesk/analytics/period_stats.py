"""Writes the period tables, which let the dashboard read one row for each location."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from huntdesk.analytics.aggregates import (
    build_figure_aggregates,
    build_range_condition,
    build_range_parameters,
)
from huntdesk.analytics.date_ranges import DateRange, PeriodDays, build_period
from huntdesk.clock import get_current_time, get_local_day
from huntdesk.models.analytics import (
    DailyLocationStat,
    DailyStopStat,
    PeriodLocationStat,
    PeriodTopStop,
)
from huntdesk.models.locations import Location
from huntdesk.money import build_integer_sum

TOP_STOP_COUNT = 5

SELECT_LOCATION_TOTALS = select(*build_figure_aggregates(DailyLocationStat)).where(
    build_range_condition(DailyLocationStat)
)
SELECT_DAILY_FIGURES = select(
    *(column for column in DailyLocationStat.__table__.columns if column.name != "location_id")
).where(build_range_condition(DailyLocationStat))

STOP_COMPLETIONS = build_integer_sum(DailyStopStat.completions).label("completions")
SELECT_STOP_TOTALS = (
    select(DailyStopStat.stop_id, STOP_COMPLETIONS)
    .where(build_range_condition(DailyStopStat), DailyStopStat.completions > 0)
    .group_by(DailyStopStat.stop_id)
    .order_by(STOP_COMPLETIONS.desc(), DailyStopStat.stop_id.desc())
    .limit(TOP_STOP_COUNT)
)


def add_location_stat(session: Session, location: Location, period: DateRange) -> None:
    parameters = build_range_parameters(location.id, period)
    totals = session.execute(SELECT_LOCATION_TOTALS, parameters).one()
    daily_rows = session.execute(SELECT_DAILY_FIGURES, parameters)
    completions_by_day = {row.day: row.completions for row in daily_rows}
    session.add(
        PeriodLocationStat(
            period_days=len(period),
            location_id=location.id,
            end_date=period.end_date,
            timezone=location.timezone,
            daily_completions=[completions_by_day.get(day, 0) for day in period],
            **totals._asdict(),
        )
    )


def add_top_stops(session: Session, location_id: UUID, period: DateRange) -> None:
    parameters = build_range_parameters(location_id, period)
    session.add_all(
        PeriodTopStop(period_days=len(period), location_id=location_id, **row._asdict())
        for row in session.execute(SELECT_STOP_TOTALS, parameters)
    )


def recompute_period_stats(session: Session, location: Location) -> None:
    for model in (PeriodLocationStat, PeriodTopStop):
        # The condition on period_days makes the statement use the primary key.
        session.execute(
            delete(model).where(
                model.period_days.in_(map(int, PeriodDays)), model.location_id == location.id
            )
        )
    end_date = get_local_day(get_current_time(), location.timezone)
    for period_days in PeriodDays:
        period = build_period(end_date, period_days)
        add_location_stat(session, location, period)
        add_top_stops(session, location.id, period)
