from sqlalchemy import String
from sqlalchemy.orm import Mapped, mapped_column

from huntdesk.models.base import Base, CurrencyCode, PrimaryKey, ShortString


class Location(Base):
    __tablename__ = "locations"

    id: Mapped[PrimaryKey]
    name: Mapped[ShortString]
    lat: Mapped[float]
    lng: Mapped[float]
    timezone: Mapped[str] = mapped_column(String(64))
    currency: Mapped[CurrencyCode]
