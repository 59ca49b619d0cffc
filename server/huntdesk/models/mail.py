from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from huntdesk.models.auth import LinkType
from huntdesk.models.base import TABLE_OPTIONS, Base, CreationTime, PrimaryKey, ShortString


class MailStatus(StrEnum):
    PENDING = auto()
    SENT = auto()
    # The last attempt failed. Another follows if next_attempt_at is set.
    FAILED = auto()


class OutboxMail(Base):
    """The latest mail of one type to one account. The worker creates its link when it sends it."""

    __tablename__ = "outbox_mail"
    __table_args__ = (UniqueConstraint("account_id", "type"), TABLE_OPTIONS)

    id: Mapped[PrimaryKey]
    account_id: Mapped[UUID] = mapped_column(ForeignKey("accounts.id"))
    type: Mapped[LinkType]
    status: Mapped[MailStatus] = mapped_column(default=MailStatus.PENDING, index=True)
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime | None] = mapped_column(index=True)
    # Set while the status is FAILED. Shown to Directors.
    failure_reason: Mapped[ShortString | None]
    created_at: Mapped[CreationTime]
