"""An SMTP server that stores mail in memory and prints each link."""

import re
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from email import message_from_bytes, policy
from email.message import EmailMessage

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session
from fastapi import FastAPI

from dev.threaded_server import LOOPBACK_ADDRESS, serve_in_thread

LINK_PATTERN = re.compile(r"^https?://\S+", re.MULTILINE)


@dataclass(frozen=True)
class ReceivedMail:
    recipient: str
    message: EmailMessage

    @property
    def link(self) -> str | None:
        text_part = self.message.get_body(["plain"])
        match = LINK_PATTERN.search(text_part.get_content()) if text_part else None
        return match[0] if match else None


class MailSink:
    def __init__(self) -> None:
        self.received: list[ReceivedMail] = []

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        for recipient in envelope.rcpt_tos:
            mail = ReceivedMail(recipient, message)
            self.received.append(mail)
            print(f"Mail to {recipient}: {mail.link}", flush=True)
        return "250 OK"

    def list_messages(self, recipient: str | None = None) -> list[dict[str, str | None]]:
        """Return the mail to `recipient`, or all mail, oldest first."""
        return [
            {"recipient": mail.recipient, "subject": mail.message["Subject"], "link": mail.link}
            for mail in self.received
            if not recipient or mail.recipient == recipient.lower()
        ]


@contextmanager
def run_smtp_server(controller: Controller) -> Iterator[None]:
    controller.start()
    try:
        yield
    finally:
        controller.stop()


@contextmanager
def run_mail_sink(smtp_port: int, http_port: int) -> Iterator[None]:
    """Accept mail on `smtp_port`, and serve `GET /messages?recipient=` on `http_port`."""
    sink = MailSink()
    app = FastAPI()
    app.add_api_route("/messages", sink.list_messages)
    with (
        run_smtp_server(Controller(sink, LOOPBACK_ADDRESS, smtp_port)),
        serve_in_thread(app, http_port),
    ):
        yield
