"""Daily counters. With no time of day and no row id, no row can be matched to a request."""

from datetime import date
from enum import StrEnum, auto

from sqlalchemy import BigInteger, String
from sqlalchemy.orm import Mapped, mapped_column

from huntdesk.models.base import Base, LongString


class AppPlatform(StrEnum):
    IOS = auto()
    ANDROID = auto()
    OTHER = auto()


class CounterColumns:
    """sort_order makes these the first columns of the primary key."""

    # In UTC.
    day: Mapped[date] = mapped_column(primary_key=True, sort_order=-1)
    app_version: Mapped[str] = mapped_column(String(16), primary_key=True, sort_order=-1)
    platform: Mapped[AppPlatform] = mapped_column(primary_key=True, sort_order=-1)
    event_count: Mapped[int] = mapped_column(BigInteger)


class ScreenViewCounter(CounterColumns, Base):
    __tablename__ = "screen_view_counters"

    screen_name: Mapped[str] = mapped_column(String(40), primary_key=True)


class ErrorCounter(CounterColumns, Base):
    __tablename__ = "error_counters"

    error_type: Mapped[str] = mapped_column(String(64), primary_key=True)
    # SHA-256 of `stack`, which is too long for a key.
    stack_digest: Mapped[str] = mapped_column(String(64), primary_key=True)
    stack: Mapped[LongString]
