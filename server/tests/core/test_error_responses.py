import pymysql
import pytest
from sqlalchemy.exc import OperationalError
from structlog.contextvars import merge_contextvars
from structlog.testing import capture_logs

from tests.support.responses import get_error


@pytest.fixture
def get_response_to_exception(monkeypatch, client):
    def get_response_to_exception(exception):
        def raise_exception():
            raise exception

        monkeypatch.setattr("huntdesk.health.router.begin_transaction", raise_exception)
        return client.get("/health/ready")

    return get_response_to_exception


def test_error_body_header_and_log_have_the_same_request_id(client):
    with capture_logs([merge_contextvars]) as log_entries:
        response = client.get("/me")

    [log_entry] = log_entries
    assert response.json()["requestId"] == response.headers["X-Request-Id"]
    assert response.json()["requestId"] == log_entry["request_id"]


def test_each_request_has_its_own_id(client):
    assert len({client.get("/health").headers["X-Request-Id"] for _ in range(2)}) == 2


def test_unhandled_exception_returns_error_body_without_its_message(get_response_to_exception):
    response = get_response_to_exception(ValueError("staff@example.com"))

    assert response.status_code == 500
    assert response.json() == {
        "code": "internal_error",
        "message": "Something went wrong on our side. Try again.",
        "requestId": response.headers["X-Request-Id"],
    }


@pytest.mark.parametrize(
    ("mysql_error_code", "expected_error"),
    [
        pytest.param(1205, (503, "service_unavailable"), id="lock wait timeout"),
        pytest.param(1213, (503, "service_unavailable"), id="deadlock"),
        pytest.param(1054, (500, "internal_error"), id="unknown column"),
    ],
)
def test_only_transient_mysql_error_returns_503(
    get_response_to_exception, mysql_error_code, expected_error
):
    exception = OperationalError("SELECT 1", None, pymysql.OperationalError(mysql_error_code, ""))

    assert get_error(get_response_to_exception(exception)) == expected_error


def test_unknown_path_returns_error_body(client):
    assert get_error(client.get("/unknown")) == (404, "not_found")


def test_unknown_method_returns_error_body(client):
    assert get_error(client.delete("/health")) == (405, "method_not_allowed")
