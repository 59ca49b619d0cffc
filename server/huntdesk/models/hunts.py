from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, and_, case, type_coerce
from sqlalchemy.orm import Mapped, column_property, mapped_column

from huntdesk.models.base import (
    CURRENT_TIME,
    TABLE_OPTIONS,
    Base,
    CreationTime,
    CurrencyCode,
    LongString,
    MinorUnits,
    PrimaryKey,
    ShortString,
    UpdateTime,
    Versioned,
    build_enum_type,
)


class HuntStatus(StrEnum):
    DRAFT = auto()
    PUBLISHED = auto()
    LIVE = auto()
    PAUSED = auto()
    ENDED = auto()
    ARCHIVED = auto()


# Tickets are sold and codes are redeemed in these statuses.
OPEN_STATUSES = (HuntStatus.PUBLISHED, HuntStatus.LIVE, HuntStatus.PAUSED)
READ_ONLY_STATUSES = (HuntStatus.ENDED, HuntStatus.ARCHIVED)


class Hunt(Versioned, Base):
    __tablename__ = "hunts"
    __table_args__ = (
        # These cover the list of current hunts and the list of past hunts, with their search.
        Index(None, "stored_status", "ends_at", "starts_at", "name"),
        Index(None, "starts_at", "id", "stored_status", "ends_at", "name"),
        # Finds the suspended hunts, for which one character is enough.
        Index(None, "suspension_reason", mysql_length=1),
        TABLE_OPTIONS,
    )

    id: Mapped[PrimaryKey]
    location_id: Mapped[UUID] = mapped_column(ForeignKey("locations.id"), index=True)
    name: Mapped[ShortString]
    description: Mapped[LongString]
    starts_at: Mapped[datetime] = mapped_column()
    ends_at: Mapped[datetime] = mapped_column(index=True)
    capacity: Mapped[int]
    price_cents: Mapped[MinorUnits]
    currency: Mapped[CurrencyCode]
    # The result of the last staff action; never LIVE. Write this column and read `status`.
    stored_status: Mapped[HuntStatus] = mapped_column(
        build_enum_type(HuntStatus), default=HuntStatus.DRAFT
    )
    suspension_reason: Mapped[LongString | None]
    # When the current pause or suspension began.
    interrupted_at: Mapped[datetime | None]
    # The hunt that this one was duplicated from.
    source_hunt_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("hunts.id", ondelete="SET NULL"), index=True
    )
    created_by: Mapped[UUID] = mapped_column(ForeignKey("staff_profiles.id"), index=True)
    updated_at: Mapped[UpdateTime]

    # Derived in every query, so no job has to run at starts_at or ends_at.
    status: Mapped[HuntStatus] = column_property(
        type_coerce(
            case(
                (
                    and_(stored_status.in_(OPEN_STATUSES), ends_at <= CURRENT_TIME),
                    HuntStatus.ENDED.value,
                ),
                (
                    and_(stored_status == HuntStatus.PUBLISHED, starts_at <= CURRENT_TIME),
                    HuntStatus.LIVE.value,
                ),
                else_=stored_status,
            ),
            build_enum_type(HuntStatus),
        )
    )


class ConciergeAssignment(Base):
    __tablename__ = "concierge_assignments"

    hunt_id: Mapped[UUID] = mapped_column(
        ForeignKey("hunts.id", ondelete="CASCADE"), primary_key=True
    )
    staff_id: Mapped[UUID] = mapped_column(
        ForeignKey("staff_profiles.id"), primary_key=True, index=True
    )
    assigned_at: Mapped[CreationTime]


class HuntInterruption(Base):
    """A past interval during which the hunt was paused, suspended or both."""

    __tablename__ = "hunt_interruptions"

    id: Mapped[PrimaryKey]
    hunt_id: Mapped[UUID] = mapped_column(ForeignKey("hunts.id", ondelete="CASCADE"), index=True)
    started_at: Mapped[datetime]
    ended_at: Mapped[datetime]
