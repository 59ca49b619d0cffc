from typing import Any
from uuid import UUID

from sqlalchemy import JSON, BigInteger, Index, String
from sqlalchemy.orm import Mapped, mapped_column

from huntdesk.models.base import TABLE_OPTIONS, Base, CreationTime, ShortString


class AuditEvent(Base):
    """Has no foreign keys, so it outlives the record that it describes."""

    __tablename__ = "audit_events"
    __table_args__ = (
        Index(None, "created_at"),
        Index(None, "actor_id", "created_at"),
        Index(None, "entity_type", "created_at"),
        Index(None, "entity_id", "created_at"),
        TABLE_OPTIONS,
    )

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    # NULL for the command line.
    actor_id: Mapped[UUID | None]
    entity_type: Mapped[str] = mapped_column(String(32))
    entity_id: Mapped[UUID]
    entity_name: Mapped[ShortString]
    action: Mapped[str] = mapped_column(String(64))
    details: Mapped[dict[str, Any]] = mapped_column(JSON)
    created_at: Mapped[CreationTime]
