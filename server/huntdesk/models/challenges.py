from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from huntdesk.models.base import (
    TABLE_OPTIONS,
    Base,
    CreationTime,
    LongString,
    PrimaryKey,
    ShortString,
    Versioned,
)


class ChallengeType(StrEnum):
    PHOTO = auto()
    POSE = auto()
    QUESTION = auto()
    CHECKIN = auto()


class ChallengeStatus(StrEnum):
    DRAFT = auto()
    PENDING = auto()
    APPROVED = auto()
    REJECTED = auto()


class Challenge(Versioned, Base):
    __tablename__ = "challenges"
    __table_args__ = (
        Index(None, "status", "created_at"),
        Index(None, "status", "stop_id"),
        TABLE_OPTIONS,
    )

    id: Mapped[PrimaryKey]
    stop_id: Mapped[UUID] = mapped_column(ForeignKey("stops.id", ondelete="CASCADE"), index=True)
    title: Mapped[ShortString]
    type: Mapped[ChallengeType]
    instructions: Mapped[LongString]
    answer: Mapped[ShortString | None]
    xp: Mapped[int]
    status: Mapped[ChallengeStatus]
    reject_reason: Mapped[LongString | None]
    # The staff member who saved the current text; a rejection returns to them.
    author_id: Mapped[UUID] = mapped_column(ForeignKey("staff_profiles.id"), index=True)
    created_at: Mapped[CreationTime]
