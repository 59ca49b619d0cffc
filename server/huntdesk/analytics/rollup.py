"""Keeps the roll-up tables current. Every step is idempotent, so any run can be repeated."""

from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from datetime import datetime, timedelta

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from huntdesk.analytics.changes import find_changed_days
from huntdesk.analytics.daily_stats import recompute_daily_stats
from huntdesk.analytics.date_ranges import ALL_DATES, DateRange, group_consecutive_days
from huntdesk.analytics.period_stats import recompute_period_stats
from huntdesk.clock import get_current_time, get_local_day
from huntdesk.database import begin_transaction
from huntdesk.models.analytics import PeriodLocationStat, RollupWatermark
from huntdesk.models.locations import Location

# A row's timestamp precedes its commit, and comes from another process's clock.
WATERMARK_OVERLAP = timedelta(seconds=60)
WATERMARK_ID = 1
LOCK_TIMEOUT_SECONDS = 2
# Named locks are shared by every database of a server, and a name has at most 64 characters.
LOCK_NAME = func.sha2(func.concat("huntdesk-rollup:", func.database()), 256)

SELECT_WATERMARK = select(RollupWatermark.processed_until)


def get_watermark(session: Session) -> datetime | None:
    return session.scalar(SELECT_WATERMARK)


@contextmanager
def acquire_rollup_lock(timeout_seconds: int) -> Iterator[bool]:
    """Yield whether the lock was acquired. MySQL releases it if this process dies."""
    with begin_transaction() as session:
        is_acquired = bool(session.scalar(select(func.get_lock(LOCK_NAME, timeout_seconds))))
        try:
            yield is_acquired
        finally:
            session.execute(select(func.release_lock(LOCK_NAME)))


def find_outdated_ranges(
    session: Session, locations: Sequence[Location], watermark: datetime
) -> dict[Location, list[DateRange]]:
    """Return the days to recompute. A location whose periods only moved has an empty list."""
    timezones = {location.id: location.timezone for location in locations}
    changed_days = find_changed_days(session, timezones, watermark - WATERMARK_OVERLAP)
    period_stats = {stat.location_id: stat for stat in session.scalars(select(PeriodLocationStat))}
    outdated_ranges = {}
    for location in locations:
        stat = period_stats.get(location.id)
        current_day = get_local_day(get_current_time(), location.timezone)
        if stat is None or stat.timezone != location.timezone:
            outdated_ranges[location] = [ALL_DATES]
        elif changed_days[location.id] or stat.end_date != current_day:
            outdated_ranges[location] = group_consecutive_days(changed_days[location.id])
    return outdated_ranges


def run_rollup(*, is_rebuild: bool) -> None:
    start_time = get_current_time()
    with begin_transaction() as session:
        locations = session.scalars(select(Location)).all()
        watermark = get_watermark(session)
        if is_rebuild or watermark is None:
            outdated_ranges = {location: [ALL_DATES] for location in locations}
        else:
            outdated_ranges = find_outdated_ranges(session, locations, watermark)
    for location, date_ranges in outdated_ranges.items():
        with begin_transaction() as session:
            for date_range in date_ranges:
                recompute_daily_stats(session, location, date_range)
            recompute_period_stats(session, location)
    with begin_transaction() as session:
        session.merge(RollupWatermark(id=WATERMARK_ID, processed_until=start_time))


def refresh_stats() -> None:
    """Recompute the days that changed since the last run, unless another run is in progress."""
    with acquire_rollup_lock(timeout_seconds=0) as is_acquired:
        if is_acquired:
            run_rollup(is_rebuild=False)


def rebuild_stats() -> None:
    """Wait for any run in progress, then recompute every day."""
    while True:
        with acquire_rollup_lock(LOCK_TIMEOUT_SECONDS) as is_acquired:
            if is_acquired:
                run_rollup(is_rebuild=True)
                return
