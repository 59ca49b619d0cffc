"""Runs the API, the Celery worker and a Redis of their own as processes."""

import sys

import httpx2
import pytest

from dev.processes import find_free_port, run_api_process, run_process, wait_until
from huntdesk.worker import app
from tests.support.accounts import EMAIL, get_invitation_status, invite_staff, receive_mail
from tests.support.clients import StaffClient
from tests.support.factories import create_staff
from tests.support.redis_server import run_redis

WORKER_ARGUMENTS = ["-m", "celery", "-A", "huntdesk.worker", "worker", "--beat", "--concurrency=1"]


@pytest.fixture
def redis_port():
    return find_free_port()


@pytest.fixture
def process_environment(redis_port, smtp_port):
    return {
        "REDIS_URL": f"redis://127.0.0.1:{redis_port}/0",
        "SMTP_URL": f"smtp://127.0.0.1:{smtp_port}",
    }


@pytest.fixture
def director(process_environment):
    with (
        run_api_process(**process_environment) as api_url,
        httpx2.Client(base_url=api_url, timeout=30) as client,
    ):
        yield StaffClient(client, create_staff("director"))


@pytest.fixture
def worker(process_environment):
    with run_process([sys.executable, *WORKER_ARGUMENTS], **process_environment):
        yield


def test_invitation_is_delivered_once_smtp_returns(worker, director, redis_port):
    with run_redis(redis_port):
        staff_id = invite_staff(director).json()["id"]
        wait_until(lambda: get_invitation_status(director, staff_id) == "mail_failed")

        with receive_mail() as received:
            wait_until(lambda: get_invitation_status(director, staff_id) == "pending")

    assert [mail.recipient for mail in received] == [EMAIL]


def test_invitation_is_delivered_once_redis_returns(worker, director, redis_port):
    with receive_mail() as received:
        with run_redis(redis_port):
            invite_staff(director, email="before@example.com")
            wait_until(lambda: received)

        invite_staff(director, email="during@example.com").raise_for_status()

        with run_redis(redis_port):
            wait_until(lambda: len(received) == 2)

    assert [mail.recipient for mail in received] == ["before@example.com", "during@example.com"]


def test_task_failure_is_logged_without_the_exception_message(capsys, caplog):
    @app.task(shared=False)
    def raise_error():
        raise ValueError(EMAIL)

    raise_error.apply()

    output = capsys.readouterr().out + caplog.text
    assert "task_failed" in output
    assert EMAIL not in output
