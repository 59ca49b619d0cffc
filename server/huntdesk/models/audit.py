from typing import Any
from uuid import UUID

from sqlalchemy import JSON, BigInteger, String
from sqlalchemy.orm import Mapped, mapped_column

from huntdesk.models.base import Base, CreationTime, ShortString


class AuditEvent(Base):
    """Has no foreign keys, so it outlives the record that it describes."""

    __tablename__ = "audit_events"

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    # NULL for the command line.
    actor_id: Mapped[UUID | None] = mapped_column(index=True)
    entity_type: Mapped[str] = mapped_column(String(32), index=True)
    entity_id: Mapped[UUID]
    entity_name: Mapped[ShortString]
    action: Mapped[str] = mapped_column(String(64))
    details: Mapped[dict[str, Any]] = mapped_column(JSON)
    created_at: Mapped[CreationTime]
