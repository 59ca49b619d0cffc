"""The only source of the current time, in Python and in SQL."""

from datetime import UTC, date, datetime
from zoneinfo import ZoneInfo


def get_current_time() -> datetime:
    return datetime.now(UTC)


def get_local_day(timestamp: datetime, timezone: str) -> date:
    """Return the calendar day of `timestamp` in the IANA zone `timezone`."""
    return timestamp.astimezone(ZoneInfo(timezone)).date()
