"""Base classes of every request and response body."""

from typing import Generic, TypeVar

from pydantic import BaseModel, ConfigDict, computed_field
from pydantic.alias_generators import to_camel

from huntdesk.money import get_currency_decimals

ItemT = TypeVar("ItemT")


class RequestSchema(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True)


class ResponseSchema(BaseModel):
    """Give response fields no default: the generated client would type them as optional."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        validate_by_alias=False,
        serialize_by_alias=True,
        from_attributes=True,
    )


class CurrencyFields(ResponseSchema):
    """Base of every response that holds minor units."""

    currency: str

    @computed_field
    def currency_decimals(self) -> int:
        return get_currency_decimals(self.currency)


class Page(ResponseSchema, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None
