import codecs

import pytest

from tests.support.responses import get_error

PATH = "/auth/password-resets"
BODY = b'{"email": "staff@example.com"}'


def post_json(client, content):
    return client.post(PATH, content=content, headers={"Content-Type": "application/json"})


def test_byte_order_mark_is_ignored(client):
    assert post_json(client, codecs.BOM_UTF8 + BODY).status_code == 202


def test_body_without_content_type_is_read_as_json(client):
    assert client.post(PATH, content=BODY).status_code == 202


def test_form_body_gets_a_message_that_names_the_content_type(client):
    response = client.post(PATH, data={"email": "staff@example.com"})

    assert response.status_code == 422
    assert "application/json" in response.json()["message"]


@pytest.mark.parametrize(
    ("content", "expected_error"),
    [
        pytest.param(b"", (422, "invalid_input"), id="empty"),
        pytest.param(BODY[:-1], (422, "invalid_input"), id="truncated"),
        pytest.param(b"[]", (422, "invalid_input"), id="array"),
        pytest.param(b'{"email": "jos\xe9@example.com"}', (400, "bad_request"), id="Latin-1"),
        pytest.param(b"[" * 100_000 + b"]" * 100_000, (400, "bad_request"), id="deep nesting"),
        pytest.param(b"9" * 100_000, (400, "bad_request"), id="100,000 digits"),
    ],
)
def test_unreadable_body_returns_error_body(client, content, expected_error):
    assert get_error(post_json(client, content)) == expected_error
