"""Writes the daily tables."""

from collections.abc import Mapping
from datetime import date
from uuid import UUID

from sqlalchemy import delete, insert, select
from sqlalchemy.dialects.mysql import limit
from sqlalchemy.orm import Session

from huntdesk.analytics.activity import Activity, FigureTotals, StopTotals, count_activity
from huntdesk.analytics.aggregates import (
    DailyModel,
    build_figure_aggregates,
    build_range_condition,
    build_range_parameters,
)
from huntdesk.analytics.date_ranges import DateRange
from huntdesk.models.analytics import DailyHuntStat, DailyLocationStat, DailyStopStat
from huntdesk.models.locations import Location

DELETE_BATCH_SIZE = 10_000

SELECT_DAILY_TOTALS = (
    select(DailyHuntStat.location_id, DailyHuntStat.day, *build_figure_aggregates(DailyHuntStat))
    .where(build_range_condition(DailyHuntStat))
    .group_by(DailyHuntStat.location_id, DailyHuntStat.day)
)
INSERT_DAILY_LOCATION_STATS = insert(DailyLocationStat).from_select(
    SELECT_DAILY_TOTALS.selected_columns.keys(), SELECT_DAILY_TOTALS
)


def insert_totals(
    session: Session,
    activity: Activity,
    model: DailyModel,
    id_column_name: str,
    totals_by_key: Mapping[tuple[date, UUID], FigureTotals | StopTotals],
) -> None:
    rows = [
        {"location_id": activity.location.id, "day": day, id_column_name: record_id, **vars(totals)}
        for (day, record_id), totals in sorted(totals_by_key.items())
        if day in activity.date_range
    ]
    if rows:
        session.connection().execute(insert(model), rows)


def recompute_daily_stats(session: Session, location: Location, date_range: DateRange) -> None:
    activity = count_activity(session, location, date_range)
    parameters = build_range_parameters(location.id, date_range)
    for model in (DailyHuntStat, DailyStopStat, DailyLocationStat):
        statement = delete(model).where(build_range_condition(model)).ext(limit(DELETE_BATCH_SIZE))
        while session.connection().execute(statement, parameters).rowcount == DELETE_BATCH_SIZE:
            continue
    insert_totals(session, activity, DailyHuntStat, "hunt_id", activity.hunts)
    insert_totals(session, activity, DailyStopStat, "stop_id", activity.stops)
    session.connection().execute(INSERT_DAILY_LOCATION_STATS, parameters)
