"""The API application: `uvicorn huntdesk.main:create_app --factory`."""

import gc
from importlib.metadata import version

from fastapi import FastAPI
from fastapi.routing import APIRoute

from huntdesk.domains import import_domain_modules
from huntdesk.error_responses import ERROR_RESPONSES, register_exception_handler
from huntdesk.logs import configure_logging
from huntdesk.middleware import KILOBYTE, BodyLimitErrorMiddleware, RequestLogMiddleware
from huntdesk.settings import get_settings

MAX_JSON_BODY_SIZE = 256 * KILOBYTE


def get_operation_id(route: APIRoute) -> str:
    """The generated client names each hook after the route's function."""
    return route.name


def build_api() -> FastAPI:
    """Assemble the routes. Reads no settings, so the OpenAPI export needs none."""
    app = FastAPI(
        title="Huntdesk",
        version=version("huntdesk"),
        generate_unique_id_function=get_operation_id,
        # The strict check prevents CSRF, which needs cookies; this API has none.
        strict_content_type=False,
        docs_url=None,
        redoc_url=None,
    )
    for module in import_domain_modules("router"):
        app.include_router(
            module.router, responses=ERROR_RESPONSES, max_body_size=MAX_JSON_BODY_SIZE
        )
    register_exception_handler(app)
    app.add_middleware(BodyLimitErrorMiddleware)
    app.add_middleware(RequestLogMiddleware)
    return app


def create_app() -> FastAPI:
    # Invalid settings fail the start-up instead of the first request.
    get_settings()
    configure_logging()
    app = build_api()
    # A full collection would otherwise scan every imported module, and pause all requests.
    gc.freeze()
    return app
