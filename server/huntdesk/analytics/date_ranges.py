"""Ranges of calendar days."""

from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from enum import IntEnum
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, SQLColumnExpression

from huntdesk.clock import get_current_time, get_local_day
from huntdesk.database import build_between_condition

ONE_DAY = timedelta(days=1)


class PeriodDays(IntEnum):
    WEEK = 7
    MONTH = 30
    QUARTER = 90


@dataclass(frozen=True)
class DateRange:
    """Includes both `start_date` and `end_date`."""

    start_date: date
    end_date: date

    def __iter__(self) -> Iterator[date]:
        return (self.start_date + timedelta(days=offset) for offset in range(len(self)))

    def __len__(self) -> int:
        return max(0, (self.end_date - self.start_date).days + 1)

    def __contains__(self, day: date) -> bool:
        return self.start_date <= day <= self.end_date

    def build_condition(self, day: SQLColumnExpression[date]) -> ColumnElement[bool]:
        return build_between_condition(day, self.start_date, self.end_date)

    def get_time_bounds(self, timezone: str) -> tuple[datetime, datetime]:
        """Return the inclusive start and the exclusive end of the range in `timezone`."""
        zone = ZoneInfo(timezone)
        return (
            datetime.combine(self.start_date, time.min, zone),
            datetime.combine(self.end_date + ONE_DAY, time.min, zone),
        )


ALL_DATES = DateRange(date(1970, 1, 1), date(2999, 12, 31))


def build_period(end_date: date, period_days: int) -> DateRange:
    return DateRange(end_date - timedelta(days=period_days - 1), end_date)


def build_current_period(timezone: str, period_days: int) -> DateRange:
    return build_period(get_local_day(get_current_time(), timezone), period_days)


def group_consecutive_days(days: Iterable[date]) -> list[DateRange]:
    date_ranges: list[DateRange] = []
    for day in sorted(days):
        if date_ranges and date_ranges[-1].end_date + ONE_DAY == day:
            date_ranges[-1] = DateRange(date_ranges[-1].start_date, day)
        else:
            date_ranges.append(DateRange(day, day))
    return date_ranges
