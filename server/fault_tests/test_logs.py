"""The output of a real API process and worker."""

import json
from contextlib import contextmanager

import pytest
from sqlalchemy import text

from dev.processes import wait_until
from huntdesk.database import begin_transaction
from tests.support.accounts import (
    EMAIL,
    NEW_PASSWORD,
    accept_invitation,
    get_link_token,
    invite_staff,
    post_login,
    receive_mail,
)
from tests.support.factories import PASSWORD
from tests.support.participants import redeem_code
from tests.support.sockets import open_socket, watch_hunt


@pytest.fixture
def find_logged_values(apis, worker, client):
    def find_logged_values(*values):
        # A request is logged after its response, so wait for the line of one further request.
        request_id = client.get("/health").headers["X-Request-Id"]
        wait_until(lambda: request_id in apis[0].read_log())
        log = apis[0].read_log() + worker.read_log()
        return [value for value in values if value in log]

    return find_logged_values


@contextmanager
def rename_table(table_name):
    """Make each query of `table_name` raise an error whose message has "doesn't exist"."""
    with begin_transaction() as session:
        session.execute(text(f"RENAME TABLE {table_name} TO renamed_table"))
        try:
            yield
        finally:
            session.execute(text(f"RENAME TABLE renamed_table TO {table_name}"))


def test_request_is_logged_as_json_with_the_id_of_its_error(apis, client, scenario):
    request_id = client.get(f"/hunts/{scenario.hunt.id}").json()["requestId"]

    [line] = wait_until(
        lambda: [line for line in apis[0].read_log().splitlines() if request_id in line]
    )

    expected_fields = {"request_id": request_id, "route": "/hunts/{hunt_id}", "status": 401}
    assert json.loads(line).items() >= expected_fields.items()


def test_invitation_logs_no_email_password_or_token(client, scenario, find_logged_values):
    with receive_mail() as received:
        invite_staff(scenario.caller).raise_for_status()
        wait_until(lambda: find_logged_values("mail_sent"))
    link_token = get_link_token(received[0].link)
    client.get("/accept-invitation", params={"token": link_token}).raise_for_status()
    tokens = accept_invitation(client, link_token).raise_for_status().json()
    post_login(client, password=PASSWORD)

    assert find_logged_values(EMAIL, PASSWORD, NEW_PASSWORD, link_token, *tokens.values()) == []


def test_play_logs_no_code_answer_or_token(client, scenario, find_logged_values):
    participant, question = scenario.participant, scenario.challenge
    redeem_code(client, scenario.code).raise_for_status()
    participant.submit_completion(question, answer="Buckingham Fountain")
    participant.answer_correctly(question).raise_for_status()

    values = [scenario.code, participant.token, question.answer, "Buckingham Fountain"]
    assert find_logged_values(*values) == []


def test_path_and_query_are_not_logged(apis, client, scenario, find_logged_values):
    client.get(f"/receipts/{scenario.receipt_token}").raise_for_status()
    client.get(f"/unknown/{scenario.receipt_token}")
    scenario.caller.get("/sales", params={"search": scenario.code}).raise_for_status()

    with watch_hunt(apis[0].url, scenario.caller, scenario.hunt):
        assert find_logged_values(scenario.receipt_token, scenario.code, scenario["hunt_id"]) == []


def test_request_exception_is_logged_without_its_message(client, find_logged_values):
    with rename_table("accounts"):
        assert post_login(client).status_code == 500

    assert find_logged_values("ProgrammingError", "doesn't exist") == ["ProgrammingError"]


def test_socket_exception_is_logged_without_its_message(apis, scenario, find_logged_values):
    staff, hunt = scenario.caller, scenario.hunt
    with rename_table("sign_ins"), open_socket(apis[0].url, staff, hunt):
        wait_until(lambda: find_logged_values("serve_watcher"))

    assert find_logged_values("doesn't exist") == []
