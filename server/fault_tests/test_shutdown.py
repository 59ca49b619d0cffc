"""An API process that receives SIGTERM."""

import json
from contextlib import ExitStack

from dev.processes import is_port_open, wait_until
from tests.support.sales import build_sale_body
from tests.support.sockets import receive_close_code, watch_hunt


def test_request_in_flight_is_finished(apis, client, scenario):
    body = json.dumps(build_sale_body(scenario.hunt)).encode()
    headers = scenario.caller.headers | {"Content-Type": "application/json"}

    with ExitStack() as stack:

        def stream_body_across_shutdown():
            yield body[:1]
            # A response to a later request shows that the process has begun this one.
            client.get("/health")
            stack.enter_context(apis[0].shut_down())
            wait_until(lambda: not is_port_open(apis[0].port))
            yield body[1:]

        response = client.post("/sales", content=stream_body_across_shutdown(), headers=headers)

    assert response.status_code == 201


def test_socket_is_closed_with_1012(apis, scenario):
    with watch_hunt(apis[0].url, scenario.caller, scenario.hunt) as websocket, apis[0].shut_down():
        assert receive_close_code(websocket) == 1012
