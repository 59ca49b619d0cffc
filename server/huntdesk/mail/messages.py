"""Composes each mail as text and HTML."""

from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import format_datetime, make_msgid
from urllib.parse import urlsplit

from huntdesk.clock import get_current_time
from huntdesk.mail.smtp import DeliveryError
from huntdesk.models.auth import LinkType
from huntdesk.settings import get_settings
from huntdesk.templating import render_template


@dataclass(frozen=True)
class MailContent:
    subject: str
    introduction: str
    button_label: str
    note: str


MAIL_CONTENTS = {
    LinkType.INVITATION: MailContent(
        subject="Your invitation to Huntdesk",
        introduction=(
            "You're invited to Huntdesk, the app your team uses to run hunts and sell tickets. "
            "Open this link on your phone to choose a password."
        ),
        button_label="Accept invitation",
        note=(
            "The link works once and expires in 7 days. "
            "If you weren't expecting it, you can ignore this email."
        ),
    ),
    LinkType.PASSWORD_RESET: MailContent(
        subject="Reset your Huntdesk password",
        introduction=(
            "We received a request to reset your Huntdesk password. "
            "Open this link on your phone to choose a new one."
        ),
        button_label="Reset password",
        note=(
            "The link works once and expires in 1 hour. "
            "If you didn't ask for it, ignore this email and your password stays the same."
        ),
    ),
}


def build_message(link_type: LinkType, recipient: str, name: str, link: str) -> EmailMessage:
    settings = get_settings()
    if not settings.public_url:
        raise DeliveryError("The server needs its PUBLIC_URL setting before it can mail a link")
    content = MAIL_CONTENTS[link_type]
    context = {"content": content, "name": name, "link": link}
    message = EmailMessage()
    message["From"] = settings.mail_from
    try:
        message["To"] = recipient
    except (IndexError, ValueError) as error:
        raise DeliveryError("This isn't a valid email address", is_permanent=True) from error
    message["Subject"] = content.subject
    message["Date"] = format_datetime(get_current_time())
    message["Message-ID"] = make_msgid(domain=urlsplit(settings.public_url).hostname)
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(render_template("mail/link.txt", **context))
    message.add_alternative(render_template("mail/link.html", **context), subtype="html")
    return message
