"""The API for development. Only the browser preview needs CORS, so the release API has none."""

from starlette.middleware.cors import CORSMiddleware
from starlette.types import ASGIApp

from huntdesk.main import create_app


def create_preview_app() -> ASGIApp:
    return CORSMiddleware(
        create_app(),
        allow_origin_regex=r"http://(127\.0\.0\.1|localhost):\d+",
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Date"],
    )
