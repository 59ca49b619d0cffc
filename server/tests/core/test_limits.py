"""Limits that several routes share. Each domain tests its own counts and rates."""

import pytest
from httpx2 import Client

from tests.support.images import build_photo
from tests.support.openapi import DOCUMENTED_ROUTES, get_field_schemas
from tests.support.routes import parametrize_routes
from tests.support.scenario import Scenario

MAX_JSON_BODY_SIZE = 256 * 1024
MAX_PHOTO_SIZE = 15 * 1024 * 1024
MAX_LENGTHS = {
    **dict.fromkeys(["name", "displayName", "title", "answer", "paymentRef"], 120),
    **dict.fromkeys(["description", "clue", "instructions", "reason", "message"], 2000),
    **dict.fromkeys(["password", "newPassword"], 128),
}

parametrize_text_fields = pytest.mark.parametrize(
    ("route", "field_name"),
    [
        (route, field_name)
        for route in DOCUMENTED_ROUTES
        for field_name in get_field_schemas(route)
        if field_name in MAX_LENGTHS
    ],
    ids=str,
)


def send_valid_request(client, route, **overrides):
    scenario = route.create_scenario(client)
    return route.send_request(scenario, route.get_valid_token(scenario), **overrides)


@parametrize_text_fields
def test_text_at_length_limit_is_accepted(client, route, field_name):
    response = send_valid_request(client, route, **{field_name: "🎃" * MAX_LENGTHS[field_name]})

    mismatch_codes = ("incorrect_answer", "invalid_credentials")
    assert response.is_success or response.json()["code"] in mismatch_codes


@parametrize_text_fields
def test_text_over_length_limit_gets_an_error_that_names_the_limit(client, route, field_name):
    max_length = MAX_LENGTHS[field_name]

    response = send_valid_request(client, route, **{field_name: "x" * (max_length + 1)})

    assert response.status_code == 422
    assert f"{max_length:,}" in response.json()["fields"][field_name]


@parametrize_routes(route for route in DOCUMENTED_ROUTES if "limit" in get_field_schemas(route))
def test_page_size_is_limited_to_200(client, route):
    assert send_valid_request(client, route, limit=200).status_code == 200
    assert "200" in send_valid_request(client, route, limit=201).json()["fields"]["limit"]


@pytest.fixture(params=["Content-Length", "chunked"])
def process_client(request, api_urls):
    """Sends each body to an API process with a Content-Length, or without one."""

    def remove_content_length(http_request):
        del http_request.headers["Content-Length"]
        http_request.headers["Transfer-Encoding"] = "chunked"

    hooks = [remove_content_length] if request.param == "chunked" else []
    with Client(base_url=api_urls[0], event_hooks={"request": hooks}, timeout=60) as client:
        yield client


def post_json_of_size(client, size):
    content = b'{"appVersion": "1.0.0", "platform": "ios"}'.ljust(size)
    return client.post("/telemetry", content=content)


def upload_photo_of_size(client, size):
    scenario = Scenario(client, hunt="live", challenge={"type": "photo", "answer": None})
    return scenario.participant.upload_photo(scenario.challenge, build_photo().ljust(size, b"\0"))


def test_json_body_at_size_limit_is_accepted(process_client):
    assert post_json_of_size(process_client, MAX_JSON_BODY_SIZE).status_code == 204


def test_json_body_over_size_limit_returns_413_that_names_the_limit(process_client):
    response = post_json_of_size(process_client, MAX_JSON_BODY_SIZE + 1)

    assert response.status_code == 413
    assert "256 KB" in response.json()["message"]


def test_photo_at_size_limit_is_accepted(process_client):
    assert upload_photo_of_size(process_client, MAX_PHOTO_SIZE).status_code == 201


@pytest.mark.parametrize("size", [MAX_PHOTO_SIZE + 1, 2 * MAX_PHOTO_SIZE])
def test_photo_over_size_limit_returns_413_that_names_the_limit(process_client, size):
    response = upload_photo_of_size(process_client, size)

    assert response.status_code == 413
    assert "15 MB" in response.json()["message"]
