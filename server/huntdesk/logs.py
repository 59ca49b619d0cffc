"""Structured logs. They hold no URL and no exception message, since both can contain user data."""

import logging
import traceback

import structlog
from structlog.typing import FilteringBoundLogger

logger: FilteringBoundLogger = structlog.get_logger()


def exclude_websocket_urls(record: logging.LogRecord) -> bool:
    return '"WebSocket ' not in str(record.msg)


def replace_exception_record(record: logging.LogRecord) -> bool:
    """Log an exception that reached uvicorn, as that of a socket does, without its message."""
    if record.exc_info and record.exc_info[1]:
        log_exception("unhandled_exception", record.exc_info[1])
        return False
    return True


def configure_logging() -> None:
    structlog.configure(
        processors=[
            structlog.contextvars.merge_contextvars,
            structlog.processors.add_log_level,
            structlog.processors.TimeStamper(fmt="iso", utc=True),
            structlog.processors.JSONRenderer(),
        ]
    )
    logging.getLogger("uvicorn.access").disabled = True
    logging.getLogger("uvicorn.error").addFilter(exclude_websocket_urls)
    logging.getLogger("uvicorn.error").addFilter(replace_exception_record)


def get_request_id() -> str:
    return str(structlog.contextvars.get_contextvars().get("request_id", ""))


def log_exception(event: str, exception: BaseException) -> None:
    logger.error(
        event,
        exception_type=type(exception).__name__,
        stack="".join(traceback.format_tb(exception.__traceback__)),
    )
