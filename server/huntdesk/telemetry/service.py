"""Stores and expires usage and diagnostic counters."""

from collections import Counter
from collections.abc import Mapping, Sequence
from hashlib import sha256
from math import ceil

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session

from huntdesk.analytics.date_ranges import build_current_period
from huntdesk.clock import get_current_time
from huntdesk.errors import RateLimitedError
from huntdesk.models.telemetry import ErrorCounter, ScreenViewCounter
from huntdesk.telemetry.schemas import TelemetryBatchRequest

RETENTION_DAYS = 90
# The route takes no token, so this limit is what bounds the size of each table.
MAX_ROWS_PER_DAY = 1000

CounterModel = type[ScreenViewCounter | ErrorCounter]


def increment_counters(
    session: Session,
    model: CounterModel,
    batch: TelemetryBatchRequest,
    rows: Sequence[Mapping[str, object]],
) -> None:
    if not rows:
        return
    today = build_current_period("UTC", 1)
    row_count = session.scalars(select(func.count()).where(today.build_condition(model.day))).one()
    if row_count >= MAX_ROWS_PER_DAY:
        _, end_time = today.get_time_bounds("UTC")
        raise RateLimitedError(
            f"At most {MAX_ROWS_PER_DAY:,} different events are stored a day",
            retry_after_seconds=ceil((end_time - get_current_time()).total_seconds()),
        )
    key = {"day": today.end_date, "app_version": batch.app_version, "platform": batch.platform}
    statement = insert(model).values([{**key, **row} for row in rows])
    event_count = model.event_count + statement.inserted.event_count
    session.execute(statement.on_duplicate_key_update(event_count=event_count))


def record_batch(session: Session, batch: TelemetryBatchRequest) -> None:
    """Rows are written in sorted order, so concurrent batches cannot deadlock."""
    screen_view_rows = [
        {"screen_name": screen_name, "event_count": count}
        for screen_name, count in sorted(Counter(batch.screen_views).items())
    ]
    error_counts = Counter((error.error_type, error.stack) for error in batch.errors)
    error_rows = [
        {
            "error_type": error_type,
            "stack_digest": sha256(stack.encode()).hexdigest(),
            "stack": stack,
            "event_count": count,
        }
        for (error_type, stack), count in sorted(error_counts.items())
    ]
    increment_counters(session, ScreenViewCounter, batch, screen_view_rows)
    increment_counters(session, ErrorCounter, batch, error_rows)


def delete_expired_counters(session: Session) -> None:
    first_retained_day = build_current_period("UTC", RETENTION_DAYS).start_date
    for model in (ScreenViewCounter, ErrorCounter):
        session.execute(delete(model).where(model.day < first_retained_day))
