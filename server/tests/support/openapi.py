"""Looks up the rows of the route table in the OpenAPI document."""

from huntdesk.openapi import build_openapi_document
from tests.support.route_table import ALL_ROUTES

DOCUMENT = build_openapi_document()

DOCUMENTED_ROUTES = [
    route for route in ALL_ROUTES if route.method.lower() in DOCUMENT["paths"].get(route.path, {})
]


def resolve_schema(schema):
    """Follow a reference, and take the non-null alternative of an optional field."""
    if "$ref" in schema:
        return DOCUMENT["components"]["schemas"][schema["$ref"].rpartition("/")[2]]
    return resolve_schema(schema["anyOf"][0]) if "anyOf" in schema else schema


def get_field_schemas(route):
    """Return the schema of each query parameter or JSON body field of `route`, by name."""
    operation = DOCUMENT["paths"][route.path][route.method.lower()]
    match operation:
        case {"requestBody": {"content": {"application/json": {"schema": body_schema}}}}:
            schemas = resolve_schema(body_schema)["properties"]
        case _:
            parameters = operation.get("parameters", [])
            schemas = {item["name"]: item["schema"] for item in parameters if item["in"] == "query"}
    return {name: resolve_schema(schema) for name, schema in schemas.items()}
