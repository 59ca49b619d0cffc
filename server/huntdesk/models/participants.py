from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index, String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from huntdesk.models.base import (
    TABLE_OPTIONS,
    Base,
    CreationTime,
    LongString,
    PrimaryKey,
    ShortString,
    UpdateTime,
    Versioned,
)


class Participant(Versioned, Base):
    __tablename__ = "participants"
    # This index backs the foreign key. Updating one of its columns would lock the hunt row.
    __table_args__ = (Index(None, "hunt_id", "joined_at"), TABLE_OPTIONS)

    id: Mapped[PrimaryKey]
    hunt_id: Mapped[UUID] = mapped_column(ForeignKey("hunts.id"))
    display_name: Mapped[ShortString]
    unlock_code_id: Mapped[UUID] = mapped_column(ForeignKey("unlock_codes.id"), unique=True)
    client_ref: Mapped[UUID]
    xp_total: Mapped[int] = mapped_column(default=0)
    # When xp_total reached its current value; breaks ties in the ranking.
    xp_reached_at: Mapped[CreationTime]
    completed_stop_count: Mapped[int] = mapped_column(default=0)
    joined_at: Mapped[CreationTime]
    last_active_at: Mapped[CreationTime]
    finished_at: Mapped[datetime | None]
    updated_at: Mapped[UpdateTime] = mapped_column(index=True)


class Completion(Base):
    __tablename__ = "completions"
    __table_args__ = (
        UniqueConstraint("participant_id", "challenge_id", "is_active"),
        Index(None, "hunt_id", "completed_at"),
        Index(
            "ix_completions_stop_progress",
            "hunt_id",
            "is_active",
            "stop_id",
            "participant_id",
            "challenge_id",
            "completed_at",
        ),
        TABLE_OPTIONS,
    )

    id: Mapped[PrimaryKey]
    participant_id: Mapped[UUID] = mapped_column(ForeignKey("participants.id"))
    challenge_id: Mapped[UUID] = mapped_column(ForeignKey("challenges.id"), index=True)
    # No foreign keys: their shared locks would make each completion wait for the hunt's sales.
    hunt_id: Mapped[UUID]
    stop_id: Mapped[UUID]
    xp_awarded: Mapped[int]
    media_file_name: Mapped[str | None] = mapped_column(String(64))
    completed_at: Mapped[CreationTime]
    # TRUE, or NULL once revoked: the unique constraint ignores NULL, which permits a new attempt.
    is_active: Mapped[bool | None] = mapped_column(default=True)
    revoked_at: Mapped[datetime | None]
    revoke_reason: Mapped[LongString | None]


class WrongAnswer(Base):
    __tablename__ = "wrong_answers"
    __table_args__ = (Index(None, "challenge_id", "participant_id", "created_at"), TABLE_OPTIONS)

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    participant_id: Mapped[UUID] = mapped_column(ForeignKey("participants.id"), index=True)
    challenge_id: Mapped[UUID] = mapped_column(ForeignKey("challenges.id", ondelete="CASCADE"))
    challenge_version: Mapped[int]
    answer: Mapped[ShortString]
    # SHA-256 of the normalized answer, which can be many times longer than `answer`.
    answer_digest: Mapped[str] = mapped_column(String(64))
    created_at: Mapped[CreationTime]
