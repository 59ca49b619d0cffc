from typing import Annotated

from pydantic import StringConstraints

from huntdesk.fields import Email, NewPassword
from huntdesk.schemas import RequestSchema, ResponseSchema

Token = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=8192)]
SubmittedPassword = Annotated[str, StringConstraints(min_length=1, max_length=128)]


class LoginRequest(RequestSchema):
    email: Email
    password: SubmittedPassword


class SsoRequest(RequestSchema):
    token: Token


class PasswordResetRequest(RequestSchema):
    email: Email


class SetPasswordRequest(RequestSchema):
    token: Token
    password: NewPassword


class ChangePasswordRequest(RequestSchema):
    current_password: SubmittedPassword
    new_password: NewPassword


class RefreshTokenRequest(RequestSchema):
    refresh_token: Token


class TokensResponse(ResponseSchema):
    access_token: str
    refresh_token: str
