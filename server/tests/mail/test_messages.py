import httpx2
import pytest

from dev.mail_sink import run_mail_sink
from dev.processes import find_free_port
from huntdesk.mail.delivery import deliver_due_mail
from tests.support.accounts import (
    EMAIL,
    confirm_reset,
    create_staff_account,
    deliver_mail,
    get_link_token,
    invite_staff,
    request_reset,
)


def get_body(mail, subtype):
    return mail.message.get_body([subtype]).get_content()


def test_invitation_has_its_public_link_in_text_and_html(director):
    invite_staff(director)

    [mail] = deliver_mail()

    assert mail.link.startswith("https://huntdesk.example/accept-invitation?token=")
    assert f'href="{mail.link}"' in get_body(mail, "html")


def test_reset_mail_has_a_valid_link(client):
    create_staff_account()
    request_reset(client)

    [mail] = deliver_mail()

    assert confirm_reset(client, get_link_token(mail.link)).status_code == 204


@pytest.mark.parametrize(
    ("subtype", "expected_text"), [("plain", "Zoë <b> & Co"), ("html", "Zoë &lt;b&gt; &amp; Co")]
)
def test_name_stays_text(director, subtype, expected_text):
    invite_staff(director, name="Zoë <b> & Co")

    [mail] = deliver_mail()

    assert expected_text in get_body(mail, subtype)


@pytest.mark.parametrize("email", ["o'neil+hunts@example.com", "josé@example.com"])
def test_mail_is_addressed_to_the_invited_email(director, email):
    invite_staff(director, email=email)

    [mail] = deliver_mail()

    assert mail.recipient == email


def test_mail_sink_lists_the_messages_of_a_recipient(director, smtp_port):
    http_port = find_free_port()
    invite_staff(director)
    invite_staff(director, email="other@example.com")

    with run_mail_sink(smtp_port, http_port):
        deliver_due_mail()
        [message] = httpx2.get(f"http://127.0.0.1:{http_port}/messages?recipient={EMAIL}").json()

    assert (message["recipient"], message["subject"]) == (EMAIL, "Your invitation to Huntdesk")
    assert director.get(message["link"]).status_code == 200
