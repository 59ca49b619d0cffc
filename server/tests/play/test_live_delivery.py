"""Delivery through real API processes and real sockets."""

import json
import signal

import pytest
from httpx2 import Client

from dev.processes import find_free_port, run_api_process
from huntdesk.live.hub import MAX_QUEUED_MESSAGES
from huntdesk.live.publisher import get_channel
from huntdesk.redis_client import get_redis
from tests.support.images import build_photo
from tests.support.participants import ParticipantClient
from tests.support.redis_server import run_redis
from tests.support.sockets import (
    RECEIVE_TIMEOUT_SECONDS,
    open_socket,
    receive_close_code,
    receive_message,
    watch_hunt,
)


def post_completion(api_url, hunt, question):
    with Client(base_url=api_url) as client:
        return ParticipantClient(client, hunt).answer_correctly(question)


def test_completion_reaches_watcher_on_another_process(api_urls, operator, hunt, question):
    with watch_hunt(api_urls[0], operator, hunt) as websocket:
        completion = post_completion(api_urls[1], hunt, question).json()

        assert receive_message(websocket)["completion"] == completion


def test_stalled_watcher_is_closed_while_another_receives_everything(operator, hunt):
    # The excess fills the kernel's socket buffers, which precede the queue.
    message_count, batch_size = MAX_QUEUED_MESSAGES + 5000, 250
    received_indexes = []

    with (
        # Otherwise uvicorn could close the stalled socket first, for its missing pong.
        run_api_process(UVICORN_WS_PING_INTERVAL="3600") as url,
        watch_hunt(url, operator, hunt) as stalled_websocket,
        watch_hunt(url, operator, hunt) as active_websocket,
    ):
        for first_index in range(0, message_count, batch_size):
            for index in range(first_index, first_index + batch_size):
                message = {"type": "hunt", "index": index, "padding": "x" * 4000}
                get_redis().publish(get_channel(hunt.id), json.dumps(message))
            received_indexes += [
                receive_message(active_websocket)["index"] for _ in range(batch_size)
            ]

        assert received_indexes == list(range(message_count))
        # The code is 1006 if the watcher was still stalled when the close frame timed out.
        assert receive_close_code(stalled_websocket) in (1013, 1006)


@pytest.fixture(scope="module")
def redis_port():
    return find_free_port()


@pytest.fixture(scope="module")
def api_url(redis_port):
    """An API process whose Redis runs only while a test starts it."""
    with run_api_process(REDIS_URL=f"redis://127.0.0.1:{redis_port}/0") as url:
        yield url


def test_socket_closes_with_1013_without_redis(api_url, operator, hunt):
    with open_socket(api_url, operator, hunt) as websocket:
        assert receive_close_code(websocket) == 1013


def test_completion_succeeds_without_redis(api_url, hunt, question):
    assert post_completion(api_url, hunt, question).status_code == 201


def test_upload_succeeds_without_redis(api_url, hunt, photo_challenge):
    with Client(base_url=api_url, timeout=RECEIVE_TIMEOUT_SECONDS) as client:
        response = ParticipantClient(client, hunt).upload_photo(photo_challenge, build_photo())

    assert response.status_code == 201


def test_redis_shutdown_closes_open_socket_with_1013(api_url, redis_port, operator, hunt):
    with run_redis(redis_port) as redis, watch_hunt(api_url, operator, hunt) as websocket:
        redis.kill()

        assert receive_close_code(websocket) == 1013


def test_unresponsive_redis_closes_open_socket_with_1013(api_url, redis_port, operator, hunt):
    with run_redis(redis_port) as redis, watch_hunt(api_url, operator, hunt) as websocket:
        redis.send_signal(signal.SIGSTOP)
        close_code = receive_close_code(websocket)
        redis.kill()

    assert close_code == 1013


def test_delivery_resumes_after_redis_restart(api_url, redis_port, operator, hunt, question):
    for _ in range(2):
        with run_redis(redis_port), watch_hunt(api_url, operator, hunt) as websocket:
            completion = post_completion(api_url, hunt, question).json()

            assert receive_message(websocket)["completion"] == completion
