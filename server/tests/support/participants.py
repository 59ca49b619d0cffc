"""Sends the requests of participants, and the staff requests that act on them."""

from uuid import uuid4

from huntdesk.database import begin_transaction
from huntdesk.models.sales import UnlockCode
from huntdesk.participants.access import issue_participant_token
from tests.support.clients import build_bearer_headers
from tests.support.factories import create_participant


def redeem_code(client, code, **overrides):
    body = {"code": code, "displayName": "Team Blue", "clientRef": str(uuid4())}
    return client.post("/participant/redemptions", json=body | overrides)


def refund_code(staff, code):
    return staff.post(f"/sales/{code.sale_id}/refund", {"reason": "Changed plans"})


def refund_participant(staff, participant):
    with begin_transaction() as session:
        code = session.get_one(UnlockCode, participant.record.unlock_code_id)
    refund_code(staff, code).raise_for_status()


def revoke_completion(staff, completion, reason="Not at the stop"):
    return staff.post(f"/completions/{completion['id']}/revoke", {"reason": reason})


def approve_challenge(director, challenge):
    body = {"decision": "approved", "version": challenge.version}
    return director.post(f"/challenges/{challenge.id}/review", body)


class ParticipantClient:
    """Creates a participant of `hunt` and sends requests with its token."""

    def __init__(self, client, hunt, **overrides):
        self.client = client
        self.record = create_participant(hunt, **overrides)
        self.id = str(self.record.id)
        self.token = issue_participant_token(self.record.id)
        self.headers = build_bearer_headers(self.token)

    def get_hunt(self):
        return self.client.get("/participant/hunt", headers=self.headers)

    def get_progress(self):
        return self.get_hunt().json()["participant"]

    def submit_completion(self, challenge, **fields):
        body = {"challengeId": str(challenge.id), **fields}
        return self.client.post("/participant/completions", json=body, headers=self.headers)

    def answer_correctly(self, question):
        return self.submit_completion(question, answer=question.answer)

    def upload_photo(self, challenge, content, file_name="photo.jpg"):
        return self.client.post(
            "/participant/media-completions",
            data={"challengeId": str(challenge.id)},
            files={"file": (file_name, content)},
            headers=self.headers,
        )
