from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, String, case, type_coerce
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
    build_enum_type,
)


class PaymentMethod(StrEnum):
    CASH = auto()
    CARD = auto()


class SaleStatus(StrEnum):
    PENDING = auto()
    PAID = auto()
    FAILED = auto()
    REFUNDED = auto()


class ConflictReason(StrEnum):
    CAPACITY_EXCEEDED = auto()
    HUNT_NOT_ON_SALE = auto()
    PRICE_MISMATCH = auto()
    HUNT_OUT_OF_SCOPE = auto()
    SELLER_MISMATCH = auto()


class UnlockCodeStatus(StrEnum):
    ISSUED = auto()
    REDEEMED = auto()
    VOID = auto()


class Sale(Base):
    __tablename__ = "sales"
    __table_args__ = (
        Index(None, "reserved_until", "hunt_id", "quantity"),
        # The sales history's sort order, alone and after each of its filters.
        Index(None, "local_day", "created_at"),
        Index(None, "location_id", "local_day", "created_at"),
        Index(None, "hunt_id", "local_day", "created_at"),
        # Covers the report of all locations.
        Index(
            "ix_sales_report",
            "local_day",
            "currency",
            "method",
            "location_id",
            "paid_at",
            "amount_cents",
        ),
        # A seller's sales during a shift, and the locations at which a seller has sold.
        Index(None, "staff_id", "created_at"),
        Index(None, "staff_id", "location_id"),
        TABLE_OPTIONS,
    )

    id: Mapped[PrimaryKey]
    hunt_id: Mapped[UUID] = mapped_column(ForeignKey("hunts.id"))
    # Copied from the hunt, whose location is fixed after Draft.
    location_id: Mapped[UUID]
    staff_id: Mapped[UUID] = mapped_column(ForeignKey("staff_profiles.id"))
    quantity: Mapped[int]
    unit_price_cents: Mapped[MinorUnits]
    amount_cents: Mapped[MinorUnits]
    currency: Mapped[CurrencyCode]
    method: Mapped[PaymentMethod]
    tendered_cents: Mapped[MinorUnits | None]
    payment_ref: Mapped[ShortString | None] = mapped_column(index=True)
    client_ref: Mapped[UUID] = mapped_column(unique=True)
    receipt_token_hash: Mapped[str | None] = mapped_column(String(64), unique=True)
    # Write this column and read `status`.
    stored_status: Mapped[SaleStatus] = mapped_column(build_enum_type(SaleStatus))
    # Set only until the conflict is accepted or refunded.
    conflict_reason: Mapped[ConflictReason | None] = mapped_column(index=True)
    # Set only while a card sale waits for its payment result.
    reserved_until: Mapped[datetime | None] = mapped_column()
    # Set once the money is taken, conflicts included. Gross revenue sums the rows that have it.
    paid_at: Mapped[datetime | None]
    # The report day, in the location's time zone.
    local_day: Mapped[date]
    # The time of the sale at the register, which for a replay precedes the insert.
    created_at: Mapped[CreationTime]
    updated_at: Mapped[UpdateTime] = mapped_column(index=True)

    # An expired reservation is failed in every query, so no job has to release it.
    status: Mapped[SaleStatus] = column_property(
        type_coerce(
            case((reserved_until <= CURRENT_TIME, SaleStatus.FAILED.value), else_=stored_status),
            build_enum_type(SaleStatus),
        )
    )


class UnlockCode(Base):
    __tablename__ = "unlock_codes"
    __table_args__ = (Index(None, "hunt_id", "status"), TABLE_OPTIONS)

    id: Mapped[PrimaryKey]
    sale_id: Mapped[UUID] = mapped_column(ForeignKey("sales.id"), index=True)
    hunt_id: Mapped[UUID]
    code: Mapped[str] = mapped_column(String(8), unique=True)
    status: Mapped[UnlockCodeStatus]
    redeemed_at: Mapped[datetime | None]


class Refund(Base):
    __tablename__ = "refunds"
    __table_args__ = (
        Index(None, "local_day", "created_at"),
        Index(None, "location_id", "local_day", "created_at"),
        Index(None, "staff_id", "created_at"),
        TABLE_OPTIONS,
    )

    id: Mapped[PrimaryKey]
    sale_id: Mapped[UUID] = mapped_column(ForeignKey("sales.id"), index=True)
    location_id: Mapped[UUID]
    staff_id: Mapped[UUID] = mapped_column(ForeignKey("staff_profiles.id"))
    ticket_count: Mapped[int]
    amount_cents: Mapped[MinorUnits]
    reason: Mapped[LongString]
    local_day: Mapped[date]
    created_at: Mapped[CreationTime] = mapped_column(index=True)
