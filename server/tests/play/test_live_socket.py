from contextlib import contextmanager
from datetime import timedelta

import pytest
from fastapi import WebSocketDisconnect

from huntdesk.database import begin_transaction
from huntdesk.live import watchers
from huntdesk.openapi import build_openapi_document
from tests.support.factories import (
    assign_concierge,
    create_challenge,
    create_hunt,
    create_unlock_codes,
    save_record,
)
from tests.support.participants import approve_challenge, redeem_code, revoke_completion


@contextmanager
def open_socket(client, hunt, access_token):
    with client.websocket_connect(f"/hunts/{hunt.id}/live") as socket:
        socket.send_json({"type": "authenticate", "accessToken": access_token})
        yield socket


@contextmanager
def watch_hunt(staff, hunt):
    with open_socket(staff.client, hunt, staff.access_token) as socket:
        assert socket.receive_json() == {"type": "ready"}
        yield socket


def receive_close_code(socket):
    with pytest.raises(WebSocketDisconnect) as disconnect:
        socket.receive_json()
    return disconnect.value.code


@pytest.fixture
def frequent_access_checks(monkeypatch):
    monkeypatch.setattr(watchers, "ACCESS_CHECK_INTERVAL_SECONDS", 0.01)


def test_completion_message_carries_completion_and_stored_participant(
    operator, hunt, participant, question
):
    with watch_hunt(operator, hunt) as socket:
        completion = participant.answer_correctly(question).json()
        message = socket.receive_json()

    [row] = operator.get(f"/hunts/{hunt.id}/participants").json()["items"]
    assert message == {"type": "completion", "participant": row, "completion": completion}


def test_redemption_sends_participant_message(client, operator, hunt):
    [code] = create_unlock_codes(hunt, 1)

    with watch_hunt(operator, hunt) as socket:
        participant = redeem_code(client, code.code).json()["participant"]

        assert socket.receive_json() == {"type": "participant", "participant": participant}


def test_approval_sends_recomputed_participant(director, hunt, stop, participant, question):
    participant.answer_correctly(question)
    challenge = create_challenge(stop, status="pending")

    with watch_hunt(director, hunt) as socket:
        approve_challenge(director, challenge)

        assert socket.receive_json()["participant"] == participant.get_progress()


def test_revocation_sends_participant_with_higher_version(operator, hunt, participant, question):
    completion = participant.answer_correctly(question).json()
    previous_version = participant.get_progress()["version"]

    with watch_hunt(operator, hunt) as socket:
        revoke_completion(operator, completion)
        row = socket.receive_json()["participant"]

    assert (row["xpTotal"], row["version"]) == (0, previous_version + 1)


def test_pause_sends_hunt_message(operator, hunt):
    with watch_hunt(operator, hunt) as socket:
        operator.post(f"/hunts/{hunt.id}/pause")

        assert socket.receive_json() == {"type": "hunt"}


def test_announcement_reaches_read_only_watcher(operator, partner, hunt):
    with watch_hunt(partner, hunt) as socket:
        response = operator.post(f"/hunts/{hunt.id}/announcements", {"message": "Rain at 3"})

        assert socket.receive_json() == {"type": "announcement", "announcement": response.json()}


def test_watcher_receives_no_message_of_another_hunt(operator, location, hunt):
    other_hunt = create_hunt(location, "live")

    with watch_hunt(operator, hunt) as socket:
        operator.post(f"/hunts/{other_hunt.id}/announcements", {"message": "Rain at 3"})
        operator.post(f"/hunts/{hunt.id}/pause")

        assert socket.receive_json() == {"type": "hunt"}


def test_idle_socket_receives_heartbeat(monkeypatch, operator, hunt):
    monkeypatch.setattr(watchers, "HEARTBEAT_INTERVAL_SECONDS", 0.01)

    with watch_hunt(operator, hunt) as socket:
        assert socket.receive_json() == {"type": "heartbeat"}


def test_missing_authentication_closes_with_4401(monkeypatch, client, hunt):
    monkeypatch.setattr(watchers, "AUTHENTICATION_TIMEOUT_SECONDS", 0.01)

    with client.websocket_connect(f"/hunts/{hunt.id}/live") as socket:
        assert receive_close_code(socket) == 4401


@pytest.mark.parametrize("frame", [{"text": "{"}, {"text": '{"type": "ping"}'}, {"bytes": b"\xff"}])
def test_malformed_first_message_closes_with_4401(client, hunt, frame):
    with client.websocket_connect(f"/hunts/{hunt.id}/live") as socket:
        socket.send({"type": "websocket.receive", **frame})

        assert receive_close_code(socket) == 4401


def test_participant_token_closes_with_4401(client, hunt, participant):
    with open_socket(client, hunt, participant.token) as socket:
        assert receive_close_code(socket) == 4401


def test_hunt_out_of_scope_closes_with_4404(client, concierge, hunt):
    with open_socket(client, hunt, concierge.access_token) as socket:
        assert receive_close_code(socket) == 4404


@pytest.mark.usefixtures("frequent_access_checks")
def test_token_expiry_closes_open_socket_with_4401(clock, operator, hunt):
    with watch_hunt(operator, hunt) as socket:
        clock.shift(timedelta(minutes=16))

        assert receive_close_code(socket) == 4401


@pytest.mark.usefixtures("frequent_access_checks")
def test_staff_suspension_closes_open_socket_with_4403(operator, hunt):
    with watch_hunt(operator, hunt) as socket:
        operator.profile.status = "suspended"
        save_record(operator.profile)

        assert receive_close_code(socket) == 4403


@pytest.mark.usefixtures("frequent_access_checks")
def test_unassignment_closes_open_socket_with_4404(concierge, hunt):
    assignment = assign_concierge(hunt, concierge)

    with watch_hunt(concierge, hunt) as socket:
        with begin_transaction() as session:
            session.delete(assignment)

        assert receive_close_code(socket) == 4404


def test_request_without_upgrade_returns_426(client, hunt):
    assert client.get(f"/hunts/{hunt.id}/live").status_code == 426


def test_openapi_document_contains_message_schemas():
    schemas = build_openapi_document()["components"]["schemas"]

    assert {"AuthenticateMessage", "LiveMessage", "CompletionMessage"} <= set(schemas)
