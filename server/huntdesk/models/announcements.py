from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from huntdesk.models.base import TABLE_OPTIONS, Base, CreationTime, LongString, PrimaryKey


class Announcement(Base):
    __tablename__ = "announcements"
    __table_args__ = (Index(None, "hunt_id", "created_at"), TABLE_OPTIONS)

    id: Mapped[PrimaryKey]
    hunt_id: Mapped[UUID] = mapped_column(ForeignKey("hunts.id", ondelete="CASCADE"))
    author_id: Mapped[UUID] = mapped_column(ForeignKey("staff_profiles.id"), index=True)
    message: Mapped[LongString]
    created_at: Mapped[CreationTime]
