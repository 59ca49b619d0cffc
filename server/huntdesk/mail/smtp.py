"""The connection to the server at SMTP_URL."""

import asyncio
from email.message import EmailMessage
from urllib.parse import unquote, urlsplit

import aiosmtplib

from huntdesk.settings import get_settings

SMTP_TIMEOUT_SECONDS = 15
FIRST_PERMANENT_REPLY_CODE = 500


class DeliveryError(Exception):
    """`reason` is shown to Directors."""

    def __init__(self, reason: str, is_permanent: bool = False) -> None:
        super().__init__(reason)
        self.reason = reason
        self.is_permanent = is_permanent


async def submit_message(message: EmailMessage, recipient: str) -> None:
    url = urlsplit(get_settings().smtp_url)
    uses_implicit_tls = url.scheme == "smtps"
    await aiosmtplib.send(
        message,
        recipients=[recipient],
        hostname=url.hostname,
        port=url.port,
        username=unquote(url.username) if url.username else None,
        password=unquote(url.password) if url.password else None,
        use_tls=uses_implicit_tls,
        # True requires STARTTLS before the credentials are sent. None uses it when it is offered.
        start_tls=True if url.username and not uses_implicit_tls else None,
        timeout=SMTP_TIMEOUT_SECONDS,
    )


def send_message(message: EmailMessage, recipient: str) -> None:
    try:
        asyncio.run(submit_message(message, recipient))
    except aiosmtplib.SMTPRecipientsRefused as error:
        is_permanent = error.recipients[0].code >= FIRST_PERMANENT_REPLY_CODE
        raise DeliveryError("The mail server refused this address", is_permanent) from error
    except aiosmtplib.SMTPAuthenticationError as error:
        raise DeliveryError("The mail server refused Huntdesk's user name or password") from error
    except OSError as error:
        raise DeliveryError("Huntdesk couldn't connect to the mail server") from error
    except (aiosmtplib.SMTPException, ValueError) as error:
        raise DeliveryError("The mail server didn't accept the message") from error
