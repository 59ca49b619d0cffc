"""The server's address in responses."""

from contextvars import ContextVar

from starlette.requests import HTTPConnection
from starlette.types import Scope

from huntdesk.settings import get_settings

request_scope: ContextVar[Scope] = ContextVar("request_scope")


def get_caller_base_url() -> str:
    """Return PUBLIC_URL or, if it is unset, the address that the current request was sent to.

    The caller controls that address, so never put the result in mail or another user's response.
    """
    return get_settings().public_url or str(HTTPConnection(request_scope.get()).base_url).rstrip(
        "/"
    )
