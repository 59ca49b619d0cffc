from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, StringConstraints

from huntdesk.fields import Latitude, Longitude, ShortText
from huntdesk.locations.options import get_currency_names, get_timezones
from huntdesk.schemas import CurrencyFields, RequestSchema, ResponseSchema


def validate_timezone(timezone: str) -> str:
    if timezone not in get_timezones():
        raise ValueError("Choose an IANA time zone, such as Europe/London")
    return timezone


def validate_currency(currency: str) -> str:
    if currency not in get_currency_names():
        raise ValueError("Choose an ISO 4217 currency, such as USD")
    return currency


Timezone = Annotated[ShortText, AfterValidator(validate_timezone)]
Currency = Annotated[ShortText, StringConstraints(to_upper=True), AfterValidator(validate_currency)]


class CreateLocationRequest(RequestSchema):
    name: ShortText
    lat: Latitude
    lng: Longitude
    timezone: Timezone
    currency: Currency


class UpdateLocationRequest(RequestSchema):
    name: ShortText | None = None
    lat: Latitude | None = None
    lng: Longitude | None = None
    timezone: Timezone | None = None
    currency: Currency | None = None


class LocationResponse(CurrencyFields):
    id: UUID
    name: str
    lat: float
    lng: float
    timezone: str
    has_hunts: bool


class CurrencyOption(CurrencyFields):
    name: str


class LocationOptionsResponse(ResponseSchema):
    timezones: list[str]
    currencies: list[CurrencyOption]
