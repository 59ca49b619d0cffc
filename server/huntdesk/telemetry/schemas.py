from datetime import date
from typing import Annotated

from pydantic import AfterValidator, Field, StringConstraints

from huntdesk.fields import override_message
from huntdesk.models.telemetry import AppPlatform
from huntdesk.schemas import RequestSchema, ResponseSchema
from huntdesk.telemetry.sanitization import sanitize_error_type, sanitize_stack

AppVersion = Annotated[
    str,
    StringConstraints(pattern=r"^[0-9]{1,4}(\.[0-9]{1,3}){1,2}$"),
    override_message("Use a version number, such as 1.4.0"),
]
ScreenName = Annotated[
    str,
    StringConstraints(pattern=r"^[A-Z][A-Za-z]{1,39}$"),
    override_message("Use a route name of 2 to 40 letters, such as HuntDetail"),
]


class ErrorReport(RequestSchema):
    error_type: Annotated[str, AfterValidator(sanitize_error_type)]
    stack: Annotated[str, AfterValidator(sanitize_stack)]


class TelemetryBatchRequest(RequestSchema):
    app_version: AppVersion
    platform: AppPlatform
    # One element for each view.
    screen_views: list[ScreenName] = Field(default=[], max_length=200)
    errors: list[ErrorReport] = Field(default=[], max_length=10)


class AppVersionUsage(ResponseSchema):
    app_version: str
    platform: AppPlatform
    screen_view_count: int
    error_count: int
    last_seen_day: date


class ScreenUsage(ResponseSchema):
    screen_name: str
    view_count: int


class ErrorSummary(ResponseSchema):
    app_version: str
    platform: AppPlatform
    error_type: str
    stack: str
    error_count: int
    last_seen_day: date


class TelemetrySummaryResponse(ResponseSchema):
    versions: list[AppVersionUsage]
    top_screens: list[ScreenUsage]
    top_errors: list[ErrorSummary]
