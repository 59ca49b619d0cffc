"""Prints the OpenAPI document: `python -m huntdesk.openapi > openapi.json`."""

import json
from typing import Any

from pydantic.json_schema import models_json_schema

from huntdesk.live.schemas import AuthenticateMessage, LiveMessage
from huntdesk.main import build_api


def build_openapi_document() -> dict[str, Any]:
    """Add the WebSocket messages, which no HTTP operation references, as components."""
    document = build_api().openapi()
    _, message_schemas = models_json_schema(
        [(AuthenticateMessage, "validation"), (LiveMessage, "serialization")],
        ref_template="#/components/schemas/{model}",
    )
    for name, schema in message_schemas["$defs"].items():
        document["components"]["schemas"].setdefault(name, schema)
    return document


if __name__ == "__main__":
    print(json.dumps(build_openapi_document(), indent=2))
