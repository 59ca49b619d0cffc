"""SQL expressions over the daily tables."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Label, and_, bindparam, func

from huntdesk.analytics.date_ranges import DateRange
from huntdesk.database import build_between_condition
from huntdesk.models.analytics import DailyHuntStat, DailyLocationStat, DailyStopStat, FigureColumns
from huntdesk.money import build_integer_sum

DailyModel = type[DailyLocationStat | DailyHuntStat | DailyStopStat]


def build_range_condition(model: DailyModel) -> ColumnElement[bool]:
    """Match one location's rows in a date range, given by `build_range_parameters`."""
    return and_(
        model.location_id == bindparam("range_location_id"),
        build_between_condition(model.day, bindparam("start_date"), bindparam("end_date")),
    )


def build_range_parameters(location_id: UUID, date_range: DateRange) -> dict[str, object]:
    return {"range_location_id": location_id, **vars(date_range)}


def build_figure_aggregates(model: type[FigureColumns]) -> list[Label[Any]]:
    """Return an aggregate of each figure column, under that column's name."""
    summed_columns = (model.visits, model.completions, model.revenue_cents, model.finisher_count)
    total_minutes = func.sum(model.avg_completion_min * model.finisher_count)
    finisher_count = func.nullif(func.sum(model.finisher_count), 0)
    return [
        *(build_integer_sum(column).label(column.key) for column in summed_columns),
        (total_minutes / finisher_count).label("avg_completion_min"),
    ]
