"""State that the steps of the seed share."""

from dataclasses import dataclass, field
from datetime import date, datetime, time, timedelta
from random import Random
from typing import TypeVar
from uuid import UUID
from zoneinfo import ZoneInfo

from dev.seed.content import CompanyContent, LocationContent, load_company_content
from huntdesk.clock import get_current_time, get_local_day
from huntdesk.models.base import Base
from huntdesk.models.challenges import Challenge
from huntdesk.models.hunts import Hunt

RecordT = TypeVar("RecordT", bound=Base)

RANDOM_SEED = 1


@dataclass
class SeedContext:
    company: CompanyContent = field(default_factory=load_company_content)
    current_time: datetime = field(default_factory=get_current_time)
    random: Random = field(default_factory=lambda: Random(RANDOM_SEED))
    records: list[Base] = field(default_factory=list)

    def add_record(self, record: RecordT) -> RecordT:
        self.records.append(record)
        return record

    def generate_id(self) -> UUID:
        return UUID(int=self.random.getrandbits(128), version=4)

    def sample_boolean(self, probability: float) -> bool:
        return self.random.random() < probability

    def sample_duration(self, min_minutes: float, max_minutes: float) -> timedelta:
        return timedelta(minutes=self.random.uniform(min_minutes, max_minutes))

    def get_relative_day(self, day_offset: int, timezone: str) -> date:
        return get_local_day(self.current_time, timezone) + timedelta(days=day_offset)


@dataclass(frozen=True)
class SeededHunt:
    hunt: Hunt
    location: LocationContent
    seller_ids: list[UUID]
    # The approved challenges of each stop, in stop order.
    challenges_by_stop: list[list[Challenge]]


def build_local_time(day: date, hour: int, timezone: str) -> datetime:
    return datetime.combine(day, time(hour), ZoneInfo(timezone))
