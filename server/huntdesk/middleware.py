"""ASGI middleware of the API."""

import time
from uuid import uuid4

import structlog
from starlette.datastructures import MutableHeaders
from starlette.middleware.body_limit import MAX_BODY_SIZE_SCOPE_KEY
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from huntdesk.error_responses import build_error_response
from huntdesk.errors import ApiError, PayloadTooLargeError
from huntdesk.logs import log_exception, logger
from huntdesk.public_url import request_scope

KILOBYTE = 1024
MEGABYTE = 1024 * KILOBYTE


class RequestLogMiddleware:
    """Sets the request context, logs each request, and answers unhandled errors with 500."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        request_scope.set(scope)
        request_id = uuid4().hex
        structlog.contextvars.bind_contextvars(request_id=request_id)
        start_time = time.perf_counter()
        status_code: int | None = None

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                MutableHeaders(scope=message).append("X-Request-Id", request_id)
            await send(message)

        try:
            await self.app(scope, receive, send_with_request_id)
        except Exception as exception:
            log_exception("unhandled_exception", exception)
            if status_code is None:
                error = ApiError("internal_error", "Something went wrong on our side. Try again.")
                await build_error_response(error)(scope, receive, send_with_request_id)
        logger.info(
            "request",
            method=scope["method"],
            route=getattr(scope.get("route"), "path", None),
            status=status_code,
            duration_ms=round((time.perf_counter() - start_time) * 1000, 1),
        )


def format_byte_count(byte_count: int) -> str:
    if byte_count >= MEGABYTE:
        return f"{byte_count // MEGABYTE} MB"
    return f"{byte_count // KILOBYTE} KB"


class BodyLimitErrorMiddleware:
    """Replaces the plain-text 413 of a route's `max_body_size` with the error body."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def replace_413_response(message: Message) -> None:
            nonlocal is_replaced
            if message["type"] == "http.response.start" and message["status"] == 413:
                is_replaced = True
                size_limit = format_byte_count(scope[MAX_BODY_SIZE_SCOPE_KEY])
                error = PayloadTooLargeError(f"This is too large. The limit is {size_limit}.")
                await build_error_response(error)(scope, receive, send)
            elif not is_replaced:
                await send(message)

        await self.app(scope, receive, replace_413_response)
