from typing import Annotated

from pydantic import StringConstraints

from huntdesk.fields import Email
from huntdesk.schemas import RequestSchema, ResponseSchema

Token = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=8192)]
SubmittedPassword = Annotated[str, StringConstraints(min_length=1, max_length=128)]


class LoginRequest(RequestSchema):
    email: Email
    password: SubmittedPassword


class RefreshTokenRequest(RequestSchema):
    refresh_token: Token


class TokensResponse(ResponseSchema):
    access_token: str
    refresh_token: str
