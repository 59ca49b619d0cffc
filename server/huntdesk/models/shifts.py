from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from huntdesk.models.base import TABLE_OPTIONS, Base, CurrencyCode, MinorUnits, PrimaryKey


class Shift(Base):
    """Stores no totals, so that they include an offline sale that is replayed after the close."""

    __tablename__ = "shifts"
    __table_args__ = (
        UniqueConstraint("staff_id", "is_open"),
        Index(None, "local_day", "opened_at"),
        Index(None, "location_id", "local_day", "opened_at"),
        TABLE_OPTIONS,
    )

    id: Mapped[PrimaryKey]
    staff_id: Mapped[UUID] = mapped_column(ForeignKey("staff_profiles.id"))
    location_id: Mapped[UUID] = mapped_column(ForeignKey("locations.id"))
    currency: Mapped[CurrencyCode]
    opening_cash_cents: Mapped[MinorUnits]
    counted_cash_cents: Mapped[MinorUnits | None]
    # TRUE, or NULL once closed: the unique constraint ignores NULL, so it permits one open shift.
    is_open: Mapped[bool | None] = mapped_column(default=True)
    # The day of opened_at, in the location's time zone.
    local_day: Mapped[date]
    opened_at: Mapped[datetime]
    closed_at: Mapped[datetime | None]
