from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from huntdesk.models.base import Base, CreationTime, PrimaryKey, ShortString


class StaffRole(StrEnum):
    DIRECTOR = auto()
    OPERATOR = auto()
    CONCIERGE = auto()
    PARTNER = auto()


class StaffStatus(StrEnum):
    ACTIVE = auto()
    SUSPENDED = auto()


class StaffProfile(Base):
    __tablename__ = "staff_profiles"

    id: Mapped[PrimaryKey]
    account_id: Mapped[UUID] = mapped_column(ForeignKey("accounts.id"), unique=True)
    name: Mapped[ShortString] = mapped_column(index=True)
    role: Mapped[StaffRole]
    status: Mapped[StaffStatus] = mapped_column(default=StaffStatus.ACTIVE)
    created_at: Mapped[CreationTime]


class StaffLocation(Base):
    __tablename__ = "staff_locations"

    staff_id: Mapped[UUID] = mapped_column(ForeignKey("staff_profiles.id"), primary_key=True)
    location_id: Mapped[UUID] = mapped_column(
        ForeignKey("locations.id"), primary_key=True, index=True
    )
