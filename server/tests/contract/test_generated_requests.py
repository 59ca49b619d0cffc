"""Schemathesis, signed in and with the ids of real records.

For a long run, set CONTRACT_EXAMPLE_COUNT to the number of requests per route, and CONTRACT_SEED.
"""

import os

import schemathesis
from hypothesis import HealthCheck, Phase, given, seed, settings, strategies
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from tests.support.clients import build_bearer_headers
from tests.support.openapi import DOCUMENT, DOCUMENTED_ROUTES, get_field_schemas
from tests.support.routes import parametrize_routes

EXAMPLE_COUNT = int(os.environ.get("CONTRACT_EXAMPLE_COUNT", "10"))
SEED = int(os.environ.get("CONTRACT_SEED", "0"))

SCHEMA = schemathesis.openapi.from_dict(DOCUMENT)
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]


def build_case_strategy(route):
    operation = SCHEMA[route.path][route.method]
    modes = GenerationMode if get_field_schemas(route) else [GenerationMode.POSITIVE]
    return strategies.one_of([operation.as_strategy(mode) for mode in modes])


def insert_real_references(case, route, scenario):
    """Replace generated ids, tokens and versions, which would end each request at its lookup."""
    case.path_parameters = {
        item.name: scenario[item.name] for item in case.operation.path_parameters
    }
    if isinstance(case.body, dict):
        case.body |= {
            name: value
            for name, value in route.build_fields(scenario).items()
            if name == "version" or value != route.fields[name]
        }


@parametrize_routes(DOCUMENTED_ROUTES)
def test_response_is_declared_and_is_no_server_error(client, api_urls, route):
    scenario = route.create_scenario(client)

    @seed(SEED)
    @settings(
        max_examples=EXAMPLE_COUNT,
        phases=[Phase.generate],
        deadline=None,
        suppress_health_check=list(HealthCheck),
    )
    @given(build_case_strategy(route))
    def check_case(case):
        nonlocal scenario
        insert_real_references(case, route, scenario)
        headers = build_bearer_headers(route.get_valid_token(scenario))

        response = case.call_and_validate(api_urls[0], headers=headers, checks=CHECKS, timeout=60)

        if route.method != "GET" and response.status_code < 300:
            scenario = route.create_scenario(client)

    check_case()
