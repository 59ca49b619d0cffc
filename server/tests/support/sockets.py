"""Watches a hunt through a real WebSocket to an API process."""

import json
from contextlib import ExitStack, contextmanager

from websockets import CloseCode, ConnectionClosed
from websockets.sync.client import connect

from dev.processes import wait_until

RECEIVE_TIMEOUT_SECONDS = 30


def receive_message(websocket):
    """Return the next message that is not a heartbeat."""
    message = json.loads(websocket.recv(RECEIVE_TIMEOUT_SECONDS))
    if message["type"] == "heartbeat":
        return json.loads(websocket.recv(RECEIVE_TIMEOUT_SECONDS))
    return message


def receive_close_code(websocket):
    """Discard messages until the socket closes. Return None if it stays idle instead."""
    try:
        while receive_message(websocket)["type"] != "heartbeat":
            pass
    except ConnectionClosed as closure:
        return closure.rcvd.code if closure.rcvd else CloseCode.ABNORMAL_CLOSURE
    return None


@contextmanager
def open_socket(api_url, staff, hunt):
    url = f"{api_url.replace('http', 'ws', 1)}/hunts/{hunt.id}/live"
    with connect(
        url, compression=None, proxy=None, ping_interval=None, close_timeout=1
    ) as websocket:
        websocket.send(json.dumps({"type": "authenticate", "accessToken": staff.access_token}))
        yield websocket


@contextmanager
def watch_hunt(api_url, staff, hunt):
    """Reconnect until the server is ready, as the app does."""
    with ExitStack() as stack:

        def open_ready_socket():
            websocket = stack.enter_context(open_socket(api_url, staff, hunt))
            try:
                assert receive_message(websocket) == {"type": "ready"}
            except ConnectionClosed:
                return None
            return websocket

        yield wait_until(open_ready_socket)
