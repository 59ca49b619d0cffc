"""Runs the Celery worker and its scheduler as a process."""

import sys

import pytest

from dev.processes import run_process, wait_until
from tests.support.factories import create_hunt
from tests.support.sales import post_cash_sale


@pytest.fixture(autouse=True)
def worker():
    arguments = ["-m", "celery", "-A", "huntdesk.worker", "worker", "--beat", "--concurrency=1"]
    with run_process([sys.executable, *arguments]):
        yield


def test_worker_adds_a_sale_to_the_dashboard(director, location):
    post_cash_sale(director, create_hunt(location, "live", price_cents=1500))

    revenue_cents = wait_until(
        lambda: director.get("/analytics/locations").json()["items"][0]["revenueCents"]
    )

    assert revenue_cents == 1500


def test_running_worker_is_reported_as_available(director):
    def fetch_worker_status():
        return director.get("/operations/summary").json()["services"][-1]

    wait_until(lambda: fetch_worker_status()["lastSeenAt"])

    assert fetch_worker_status()["isAvailable"]
