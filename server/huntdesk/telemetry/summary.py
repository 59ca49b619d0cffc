"""Builds the usage and diagnostics summary."""

from datetime import date

from sqlalchemy import Select, func, literal, select, union_all
from sqlalchemy.orm import Session

from huntdesk.analytics.date_ranges import DateRange, build_current_period
from huntdesk.models.telemetry import AppPlatform, ErrorCounter, ScreenViewCounter
from huntdesk.money import build_integer_sum
from huntdesk.telemetry.schemas import (
    AppVersionUsage,
    ErrorSummary,
    ScreenUsage,
    TelemetrySummaryResponse,
)

MAX_VERSION_COUNT = 20
TOP_ITEM_COUNT = 10


def parse_app_version(app_version: str) -> list[int]:
    return [int(part) for part in app_version.split(".")]


def select_daily_subtotals(
    model: type[ScreenViewCounter | ErrorCounter], period: DateRange
) -> Select[date, str, AppPlatform]:
    """Group by a prefix of the primary key, which needs no temporary table."""
    keys = (model.day, model.app_version, model.platform)
    return select(*keys).where(period.build_condition(model.day)).group_by(*keys)


def list_versions(session: Session, period: DateRange) -> list[AppVersionUsage]:
    """Return the most used combinations of version and platform, newest version first."""
    events = union_all(
        select_daily_subtotals(ScreenViewCounter, period).add_columns(
            func.sum(ScreenViewCounter.event_count).label("view_count"),
            literal(0).label("error_count"),
        ),
        select_daily_subtotals(ErrorCounter, period).add_columns(
            literal(0), func.sum(ErrorCounter.event_count)
        ),
    ).subquery()
    screen_view_count = build_integer_sum(events.c.view_count).label("screen_view_count")
    rows = session.execute(
        select(
            events.c.app_version,
            events.c.platform,
            screen_view_count,
            build_integer_sum(events.c.error_count).label("error_count"),
            func.max(events.c.day).label("last_seen_day"),
        )
        .group_by(events.c.app_version, events.c.platform)
        .order_by(screen_view_count.desc(), events.c.app_version, events.c.platform)
        .limit(MAX_VERSION_COUNT)
    )
    versions = [AppVersionUsage.model_validate(row) for row in rows]
    return sorted(versions, key=lambda usage: parse_app_version(usage.app_version), reverse=True)


def list_top_screens(session: Session, period: DateRange) -> list[ScreenUsage]:
    view_count = build_integer_sum(ScreenViewCounter.event_count).label("view_count")
    rows = session.execute(
        select(ScreenViewCounter.screen_name, view_count)
        .where(period.build_condition(ScreenViewCounter.day))
        .group_by(ScreenViewCounter.screen_name)
        .order_by(view_count.desc(), ScreenViewCounter.screen_name)
        .limit(TOP_ITEM_COUNT)
    )
    return [ScreenUsage.model_validate(row) for row in rows]


def list_top_errors(session: Session, period: DateRange) -> list[ErrorSummary]:
    group_columns = (
        ErrorCounter.app_version,
        ErrorCounter.platform,
        ErrorCounter.error_type,
        ErrorCounter.stack_digest,
    )
    error_count = build_integer_sum(ErrorCounter.event_count).label("error_count")
    rows = session.execute(
        select(
            *group_columns,
            error_count,
            func.min(ErrorCounter.stack).label("stack"),
            func.max(ErrorCounter.day).label("last_seen_day"),
        )
        .where(period.build_condition(ErrorCounter.day))
        .group_by(*group_columns)
        .order_by(error_count.desc(), *group_columns)
        .limit(TOP_ITEM_COUNT)
    )
    return [ErrorSummary.model_validate(row) for row in rows]


def get_summary(session: Session, period_days: int) -> TelemetrySummaryResponse:
    period = build_current_period("UTC", period_days)
    return TelemetrySummaryResponse(
        versions=list_versions(session, period),
        top_screens=list_top_screens(session, period),
        top_errors=list_top_errors(session, period),
    )
