from typing import Literal

from huntdesk.schemas import ResponseSchema


class HuntMessage(ResponseSchema):
    type: Literal["hunt"]
