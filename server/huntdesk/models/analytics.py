"""Roll-up tables, derived from sales and play.

They have no foreign keys, whose shared locks would make sales and edits wait for a roll-up.
"""

from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from sqlalchemy import JSON, Index, String
from sqlalchemy.orm import Mapped, mapped_column

from huntdesk.models.base import TABLE_OPTIONS, Base, MinorUnits

IntegerKey = Annotated[int, mapped_column(primary_key=True, autoincrement=False)]


class FigureColumns:
    visits: Mapped[int]
    completions: Mapped[int]
    revenue_cents: Mapped[MinorUnits]
    # The weight of avg_completion_min in an average over several rows.
    finisher_count: Mapped[int]
    avg_completion_min: Mapped[float | None]


class DailyLocationStat(FigureColumns, Base):
    """A day without activity has no row, here or in the other daily tables."""

    __tablename__ = "daily_location_stats"

    location_id: Mapped[UUID] = mapped_column(primary_key=True)
    day: Mapped[date] = mapped_column(primary_key=True)


class DailyHuntStat(FigureColumns, Base):
    __tablename__ = "daily_hunt_stats"

    location_id: Mapped[UUID] = mapped_column(primary_key=True)
    day: Mapped[date] = mapped_column(primary_key=True)
    hunt_id: Mapped[UUID] = mapped_column(primary_key=True)


class DailyStopStat(Base):
    __tablename__ = "daily_stop_stats"

    location_id: Mapped[UUID] = mapped_column(primary_key=True)
    day: Mapped[date] = mapped_column(primary_key=True)
    stop_id: Mapped[UUID] = mapped_column(primary_key=True)
    completions: Mapped[int]
    # Participants who joined on `day` and have completed the stop, on that day or later.
    completed_participant_count: Mapped[int]


class PeriodLocationStat(FigureColumns, Base):
    """The totals of the `period_days` days that end on `end_date`."""

    __tablename__ = "period_location_stats"

    period_days: Mapped[IntegerKey]
    location_id: Mapped[UUID] = mapped_column(primary_key=True)
    end_date: Mapped[date]
    # The zone that the location's daily rows were computed in.
    timezone: Mapped[str] = mapped_column(String(64))
    # One value for each day, oldest first.
    daily_completions: Mapped[list[int]] = mapped_column(JSON)


class PeriodTopStop(Base):
    """One of a location's most completed stops in the period of its PeriodLocationStat."""

    __tablename__ = "period_top_stops"
    __table_args__ = (Index(None, "period_days", "completions", "stop_id"), TABLE_OPTIONS)

    period_days: Mapped[IntegerKey]
    location_id: Mapped[UUID] = mapped_column(primary_key=True)
    stop_id: Mapped[UUID] = mapped_column(primary_key=True)
    completions: Mapped[int]


class RollupWatermark(Base):
    """A single row, absent before the first roll-up."""

    __tablename__ = "rollup_watermarks"

    id: Mapped[IntegerKey]
    # The start time of the last roll-up that ran to its end.
    processed_until: Mapped[datetime]
