from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from huntdesk.models.base import Base, LongString, PrimaryKey, ShortString, Versioned


class Stop(Versioned, Base):
    __tablename__ = "stops"

    id: Mapped[PrimaryKey]
    hunt_id: Mapped[UUID] = mapped_column(ForeignKey("hunts.id", ondelete="CASCADE"), index=True)
    # 1-based, with no gaps inside a hunt. ORDER is a reserved word in SQL.
    order: Mapped[int] = mapped_column("sort_order")
    title: Mapped[ShortString]
    clue: Mapped[LongString]
    lat: Mapped[float]
    lng: Mapped[float]
    radius_m: Mapped[int]
