from datetime import timedelta
from hashlib import sha256

import pytest
from sqlalchemy import select

from huntdesk.clock import get_current_time
from huntdesk.database import begin_transaction
from huntdesk.models.telemetry import ErrorCounter, ScreenViewCounter
from huntdesk.telemetry import tasks
from huntdesk.telemetry.sanitization import MAX_FRAME_COUNT, sanitize_stack
from tests.support.clients import run_concurrently
from tests.support.responses import get_error

INSTALLATION_PATH = "/var/containers/Bundle/Application/6F1D2C3B-0A4E/Huntdesk.app"
STACK = f"""TypeError: No sale for dana@example.com
    at saveSale (address at {INSTALLATION_PATH}/main.jsbundle:1:5120)"""
ERROR = {"errorType": "TypeError", "stack": STACK}


def post_batch(client, **overrides):
    return client.post("/telemetry", json={"appVersion": "1.0.0", "platform": "ios"} | overrides)


def load_rows(model):
    with begin_transaction() as session:
        return [row._asdict() for row in session.execute(select(model.__table__))]


def fetch_summary_values(director, list_name, *field_names):
    items = director.get("/telemetry/summary?days=7").json()[list_name]
    return [tuple(item[name] for name in field_names) for item in items]


def test_stored_rows_hold_no_identifier(clock, director):
    error = ERROR | {"message": director.profile.name}

    post_batch(director, screenViews=["Hunts"], errors=[error], staffId=str(director.id))

    common_values = {
        "day": get_current_time().date(),
        "app_version": "1.0.0",
        "platform": "ios",
        "event_count": 1,
    }
    error_values = {
        "error_type": "TypeError",
        "stack": "saveSale:1:5120",
        "stack_digest": sha256(b"saveSale:1:5120").hexdigest(),
    }
    assert load_rows(ScreenViewCounter) == [common_values | {"screen_name": "Hunts"}]
    assert load_rows(ErrorCounter) == [common_values | error_values]


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("appVersion", "1.0 (Dana's phone)"),
        ("appVersion", "1.0.0\n"),
        ("appVersion", "192.168.1.20"),
        ("platform", "Dana's iPhone"),
        ("screenViews", ["dana@example.com"]),
        ("screenViews", ["HuntDetail/42"]),
        ("screenViews", ["Hunts"] * 201),
        ("errors", [ERROR] * 11),
    ],
)
def test_invalid_field_is_rejected(client, field_name, value):
    assert list(post_batch(client, **{field_name: value}).json()["fields"]) == [field_name]


def test_free_text_error_type_is_stored_as_error(client):
    post_batch(client, errors=[{"errorType": "Dana is offline", "stack": ""}])

    assert load_rows(ErrorCounter)[0]["error_type"] == "Error"


@pytest.mark.parametrize(
    ("stack", "expected"),
    [
        ("    at render (address at index.android.bundle:1:77)", "render:1:77"),
        ("    at async Queue.send (http://host:8081/index.bundle?dev=true:9:3)", "Queue.send:9:3"),
        ("    at http://host:8081/main.js:12:34", "anonymous:12:34"),
        ("    at forEach (native)", ""),
        ("Error: Meet Dana\n    at home (today:10:30)", ""),
    ],
)
def test_stack_keeps_only_function_names_and_positions(stack, expected):
    assert sanitize_stack(stack) == expected


def test_stack_is_cut_to_the_frame_limit():
    assert len(sanitize_stack("    at run (main.js:1:1)\n" * 99).splitlines()) == MAX_FRAME_COUNT


def test_concurrent_batches_are_all_counted(client, director):
    batches = [["Hunts", "Register"], ["Register", "Hunts"]] * 4

    run_concurrently(lambda names: post_batch(client, screenViews=names), batches)

    assert fetch_summary_values(director, "topScreens", "viewCount") == [(8,), (8,)]


def test_batch_is_refused_once_the_daily_row_limit_is_reached(monkeypatch, clock, client):
    monkeypatch.setattr("huntdesk.telemetry.service.MAX_ROWS_PER_DAY", 2)
    post_batch(client, screenViews=["Hunts", "Register"])

    assert get_error(post_batch(client, screenViews=["More"])) == (429, "rate_limited")


@pytest.mark.parametrize("model", [ScreenViewCounter, ErrorCounter])
@pytest.mark.parametrize(("age_days", "expected_row_count"), [(89, 1), (90, 0)])
def test_rows_expire_after_90_days(clock, client, model, age_days, expected_row_count):
    post_batch(client, screenViews=["Hunts"], errors=[ERROR])
    clock.shift(timedelta(days=age_days))

    tasks.delete_expired_telemetry()

    assert len(load_rows(model)) == expected_row_count


def test_summary_has_the_counts_of_each_version_newest_first(client, director):
    post_batch(client, appVersion="1.9.0", screenViews=["Hunts", "More"], errors=[ERROR])
    post_batch(client, appVersion="1.10.0", errors=[ERROR] * 3)

    field_names = ("appVersion", "screenViewCount", "errorCount")
    versions = fetch_summary_values(director, "versions", *field_names)

    assert versions == [("1.10.0", 0, 3), ("1.9.0", 2, 1)]


def test_summary_sums_equal_errors_across_days(clock, client, director):
    post_batch(client, errors=[ERROR, ERROR | {"errorType": "RangeError"}])
    clock.shift(timedelta(days=1))
    post_batch(client, errors=[ERROR])

    errors = fetch_summary_values(director, "topErrors", "errorType", "errorCount")

    assert errors == [("TypeError", 2), ("RangeError", 1)]


def test_summary_excludes_days_before_the_period(clock, client, director):
    post_batch(client, screenViews=["Hunts"], errors=[ERROR])
    clock.shift(timedelta(days=7))

    summary = director.get("/telemetry/summary?days=7").json()

    assert summary == {"versions": [], "topScreens": [], "topErrors": []}


def test_operator_cannot_read_the_summary(operator):
    assert get_error(operator.get("/telemetry/summary")) == (403, "forbidden")
