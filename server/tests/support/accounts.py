"""Helpers for the tests of sign-in, staff and mail."""

from contextlib import contextmanager
from urllib.parse import urlsplit

from aiosmtpd.controller import Controller
from sqlalchemy import select

from dev.mail_sink import MailSink, run_smtp_server
from huntdesk.auth.links import create_link
from huntdesk.database import begin_transaction
from huntdesk.mail.delivery import deliver_due_mail
from huntdesk.settings import get_settings
from tests.support.clients import build_bearer_headers
from tests.support.factories import PASSWORD, create_account, create_staff

EMAIL = "staff@example.com"
NEW_PASSWORD = "a new valid password"


def create_staff_account(status="active", **overrides):
    account = create_account(**{"email": EMAIL} | overrides)
    create_staff("operator", account=account, status=status)
    return account


def create_link_token(account_id, link_type):
    with begin_transaction() as session:
        return get_link_token(create_link(session, account_id, link_type))


def get_link_token(link):
    return link.partition("?token=")[2]


def list_records(model):
    with begin_transaction() as session:
        return session.scalars(select(model)).all()


def post_login(client, email=EMAIL, password=PASSWORD):
    return client.post("/auth/login", json={"email": email, "password": password})


def post_refresh(client, tokens):
    return client.post("/auth/refresh", json={"refreshToken": tokens["refreshToken"]})


def get_own_profile(client, tokens):
    return client.get("/me", headers=build_bearer_headers(tokens["accessToken"]))


def invite_staff(director, **overrides):
    defaults = {"name": "Sam Rivera", "email": EMAIL, "role": "operator", "locationIds": []}
    return director.post("/staff", defaults | overrides)


def get_invitation_status(director, staff_id):
    return director.get(f"/staff/{staff_id}").json()["invitationStatus"]


def accept_invitation(client, token, password=NEW_PASSWORD):
    return client.post("/auth/invitations/accept", json={"token": token, "password": password})


def request_reset(client, email=EMAIL):
    return client.post("/auth/password-resets", json={"email": email})


def confirm_reset(client, token, password=NEW_PASSWORD):
    return client.post("/auth/password-resets/confirm", json={"token": token, "password": password})


@contextmanager
def receive_mail(sink=None, **server_options):
    """Run the server of SMTP_URL, and yield the list that it appends each mail to."""
    sink = sink or MailSink()
    url = urlsplit(get_settings().smtp_url)
    with run_smtp_server(Controller(sink, url.hostname, url.port, **server_options)):
        yield sink.received


def deliver_mail(**server_options):
    """Send the mail that is due, and return what the SMTP server received."""
    with receive_mail(**server_options) as received:
        deliver_due_mail()
    return received
