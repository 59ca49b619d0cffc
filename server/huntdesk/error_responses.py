"""Converts exceptions to the error body."""

from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic_core import ErrorDetails
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from huntdesk.errors import ApiError, InvalidInputError, ServiceUnavailableError
from huntdesk.logs import get_request_id
from huntdesk.schemas import ResponseSchema

# Too many connections, shutdown in progress, lock wait timeout, deadlock, query interrupted,
# connection killed, cannot connect, server gone, connection lost.
UNAVAILABLE_MYSQL_ERROR_CODES = {1040, 1053, 1205, 1213, 1317, 1927, 2003, 2006, 2013}

VALIDATION_MESSAGES = {
    "missing": "This field is required",
    "string_too_short": "This field is required",
    "string_too_long": "Use at most {max_length:,} characters",
    "string_unicode": "Remove the incomplete emoji or symbol",
    "too_short": "Choose at least {min_length:,}",
    "too_long": "Choose at most {max_length:,}",
    "timezone_aware": "Include a UTC offset, such as Z or +01:00",
    "json_invalid": "The request body is not valid JSON",
    "model_attributes_type": "Send a JSON object, with the Content-Type application/json",
    "value_error": "{error}",
}

HTTP_ERROR_CODES = {400: "bad_request", 404: "not_found", 405: "method_not_allowed"}


class ErrorResponse(ResponseSchema):
    code: str
    message: str
    request_id: str
    fields: dict[str, str] | None = None


ERROR_RESPONSES: dict[int | str, dict[str, Any]] = {
    status_code: {"model": ErrorResponse, "description": description}
    for status_code, description in {
        400: "Unreadable body",
        401: "Invalid token or credentials",
        403: "Role lacks the action, or no staff access",
        404: "Missing or out of scope",
        409: "Business rule broken",
        413: "Body too large",
        422: "Invalid input",
        429: "Rate limit reached",
        503: "Dependency unavailable",
    }.items()
}


def build_error_response(error: ApiError) -> JSONResponse:
    body = ErrorResponse(
        code=error.code, message=error.message, fields=error.fields, request_id=get_request_id()
    )
    return JSONResponse(body.model_dump(exclude_none=True), error.status_code, error.headers)


def get_field_name(details: ErrorDetails) -> str:
    """Return the top-level field of `details`, or its source ("body") when it has no field."""
    source, *path = details["loc"]
    return path[0] if path and isinstance(path[0], str) else str(source)


def get_field_message(details: ErrorDetails) -> str:
    template = VALIDATION_MESSAGES.get(details["type"])
    return template.format(**details.get("ctx", {})) if template else details["msg"]


def convert_exception(exception: Exception) -> ApiError:
    match exception:
        case ApiError():
            return exception
        case RequestValidationError():
            return InvalidInputError(
                {get_field_name(item): get_field_message(item) for item in exception.errors()}
            )
        case HTTPException(status_code=status_code):
            error = ApiError(HTTP_ERROR_CODES.get(status_code, "http_error"), exception.detail)
            error.status_code = status_code
            error.headers.update(exception.headers or {})
            return error
        case PoolTimeoutError():
            return ServiceUnavailableError()
        case OperationalError(orig=Exception(args=[error_code, *_])) if (
            error_code in UNAVAILABLE_MYSQL_ERROR_CODES
        ):
            return ServiceUnavailableError()
    raise exception


async def handle_exception(_request: Request, exception: Exception) -> JSONResponse:
    return build_error_response(convert_exception(exception))


def register_exception_handler(app: FastAPI) -> None:
    for exception_type in (
        ApiError,
        RequestValidationError,
        HTTPException,
        PoolTimeoutError,
        OperationalError,
    ):
        app.add_exception_handler(exception_type, handle_exception)
