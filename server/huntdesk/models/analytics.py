from datetime import date
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from huntdesk.models.base import Base, MinorUnits


class DailyLocationStat(Base):
    __tablename__ = "daily_location_stats"

    location_id: Mapped[UUID] = mapped_column(ForeignKey("locations.id"), primary_key=True)
    day: Mapped[date] = mapped_column(primary_key=True)
    visits: Mapped[int]
    completions: Mapped[int]
    revenue_cents: Mapped[MinorUnits]
    # The weight of avg_completion_min in an average over several days.
    finisher_count: Mapped[int]
    avg_completion_min: Mapped[float | None]
