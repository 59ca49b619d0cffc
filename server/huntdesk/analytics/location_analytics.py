"""Builds one location's analytics from the daily tables."""

from collections import defaultdict
from dataclasses import asdict
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from huntdesk.analytics.activity import FigureTotals
from huntdesk.analytics.aggregates import build_daily_condition, build_figure_aggregates
from huntdesk.analytics.dashboard import list_top_stops
from huntdesk.analytics.date_ranges import ONE_DAY, DateRange, build_current_period, build_period
from huntdesk.analytics.period_stats import SELECT_LOCATION_TOTALS
from huntdesk.analytics.rollup import get_watermark
from huntdesk.analytics.schemas import (
    DailyFigures,
    FunnelStop,
    HuntFigures,
    LocationAnalyticsResponse,
    PeriodFigures,
)
from huntdesk.errors import NotFoundError
from huntdesk.models.analytics import DailyHuntStat, DailyLocationStat, DailyStopStat, PeriodTopStop
from huntdesk.models.hunts import Hunt
from huntdesk.models.locations import Location
from huntdesk.models.stops import Stop
from huntdesk.money import build_integer_sum

EMPTY_FIGURES = asdict(FigureTotals())

SELECT_HUNT_TOTALS = select(
    DailyHuntStat.hunt_id, *build_figure_aggregates(DailyHuntStat)
).group_by(DailyHuntStat.hunt_id)

SELECT_FUNNEL_TOTALS = select(
    DailyStopStat.stop_id,
    build_integer_sum(DailyStopStat.completed_participant_count).label("participant_count"),
).group_by(DailyStopStat.stop_id)


def get_period_figures(session: Session, location_id: UUID, period: DateRange) -> PeriodFigures:
    condition = build_daily_condition(DailyLocationStat, location_id, period)
    totals = session.execute(SELECT_LOCATION_TOTALS.where(condition)).one()
    return PeriodFigures(**asdict(period), **totals._asdict())


def list_daily_figures(
    session: Session, location_id: UUID, period: DateRange
) -> list[DailyFigures]:
    condition = build_daily_condition(DailyLocationStat, location_id, period)
    rows = session.execute(select(DailyLocationStat.__table__).where(condition))
    figures_by_day = {row.day: row._asdict() for row in rows}
    return [
        DailyFigures.model_validate(figures_by_day.get(day, EMPTY_FIGURES | {"day": day}))
        for day in period
    ]


def load_funnels(
    session: Session, location_id: UUID, period: DateRange, hunt_ids: list[UUID]
) -> dict[UUID, list[FunnelStop]]:
    condition = build_daily_condition(DailyStopStat, location_id, period)
    totals = SELECT_FUNNEL_TOTALS.where(condition).subquery()
    participant_count = func.coalesce(totals.c.participant_count, 0)
    statement = (
        select(Stop.hunt_id, Stop.id.label("stop_id"), Stop.order, Stop.title)
        .add_columns(participant_count.label("completed_participant_count"))
        .outerjoin(totals, totals.c.stop_id == Stop.id)
        .where(Stop.hunt_id.in_(hunt_ids))
        .order_by(Stop.order)
    )
    funnels: dict[UUID, list[FunnelStop]] = defaultdict(list)
    for row in session.execute(statement):
        funnels[row.hunt_id].append(FunnelStop.model_validate(row._asdict()))
    return funnels


def list_hunt_figures(session: Session, location_id: UUID, period: DateRange) -> list[HuntFigures]:
    """Return the hunts that had any activity in `period`, latest start first."""
    condition = build_daily_condition(DailyHuntStat, location_id, period)
    totals = SELECT_HUNT_TOTALS.where(condition).subquery()
    rows = session.execute(
        select(totals, Hunt.name.label("hunt_name"), Hunt.status, Hunt.starts_at, Hunt.ends_at)
        .join_from(totals, Hunt, Hunt.id == totals.c.hunt_id)
        .order_by(Hunt.starts_at.desc(), Hunt.id)
    ).all()
    funnels = load_funnels(session, location_id, period, [row.hunt_id for row in rows])
    return [HuntFigures(**row._asdict(), funnel=funnels[row.hunt_id]) for row in rows]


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
