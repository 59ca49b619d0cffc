"""SQL expressions over the daily tables."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Label, and_, func

from huntdesk.analytics.date_ranges import DateRange
from huntdesk.models.analytics import DailyHuntStat, DailyLocationStat, DailyStopStat, FigureColumns
from huntdesk.money import build_integer_sum

DailyModel = type[DailyLocationStat | DailyHuntStat | DailyStopStat]


def build_daily_condition(
    model: DailyModel, location_id: UUID, date_range: DateRange
) -> ColumnElement[bool]:
    return and_(model.location_id == location_id, date_range.build_condition(model.day))


def build_figure_aggregates(model: type[FigureColumns]) -> list[Label[Any]]:
    """Return an aggregate of each figure column, under that column's name."""
    summed_columns = (model.visits, model.completions, model.revenue_cents, model.finisher_count)
    total_minutes = func.sum(model.avg_completion_min * model.finisher_count)
    finisher_count = func.nullif(func.sum(model.finisher_count), 0)
    return [
        *(build_integer_sum(column).label(column.key) for column in summed_columns),
        (total_minutes / finisher_count).label("avg_completion_min"),
    ]
