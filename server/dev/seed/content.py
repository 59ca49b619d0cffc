"""The schema of the seed's data files."""

import tomllib
from pathlib import Path

from pydantic import BaseModel, ConfigDict

from huntdesk.models.challenges import ChallengeStatus, ChallengeType
from huntdesk.models.hunts import HuntStatus
from huntdesk.models.staff import StaffRole, StaffStatus

DATA_DIRECTORY = Path(__file__).parent / "data"


class Content(BaseModel):
    model_config = ConfigDict(extra="forbid")


class ChallengeContent(Content):
    type: ChallengeType
    title: str
    instructions: str
    answer: str | None = None
    xp: int
    status: ChallengeStatus = ChallengeStatus.APPROVED
    reject_reason: str | None = None


class StopContent(Content):
    title: str
    clue: str
    lat: float
    lng: float
    radius_m: int = 50
    challenges: list[ChallengeContent]


class RouteContent(Content):
    description: str
    stops: list[StopContent]


class HuntContent(Content):
    name: str
    # A key of LocationContent.routes.
    route: str
    # The stored status: "published" reads as Live between the first and the last day.
    status: HuntStatus
    # The first and the last day, as offsets from the location's current day.
    days: tuple[int, int]
    capacity: int
    price_cents: int
    # Values of StaffContent.key.
    concierges: list[str] = []
    suspension_reason: str | None = None


class LocationContent(Content):
    name: str
    lat: float
    lng: float
    timezone: str
    currency: str
    # Cash is tendered in multiples of this amount.
    banknote_cents: int
    weekday_sale_count: int
    # The StaffContent.key of the author of the hunts.
    operator: str
    hunts: list[HuntContent]
    routes: dict[str, RouteContent]


class StaffContent(Content):
    key: str
    name: str
    role: StaffRole
    status: StaffStatus = StaffStatus.ACTIVE
    locations: list[str]


class CompanyContent(Content):
    staff: list[StaffContent]
    player_names: list[str]
    refund_reasons: list[str]
    locations: dict[str, LocationContent]


def read_toml_file(path: Path) -> dict[str, object]:
    return tomllib.loads(path.read_text(encoding="utf-8"))


def load_company_content() -> CompanyContent:
    location_paths = sorted(DATA_DIRECTORY.glob("locations/*.toml"))
    return CompanyContent.model_validate(
        read_toml_file(DATA_DIRECTORY / "company.toml")
        | {"locations": {path.stem: read_toml_file(path) for path in location_paths}}
    )
