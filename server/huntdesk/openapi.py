"""Prints the OpenAPI document: `python -m huntdesk.openapi > openapi.json`."""

import json
from typing import Any

from huntdesk.main import build_api


def build_openapi_document() -> dict[str, Any]:
    return build_api().openapi()


if __name__ == "__main__":
    print(json.dumps(build_openapi_document(), indent=2))
