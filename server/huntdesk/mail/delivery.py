"""Sends the mail that is due. No transaction is open while the SMTP server is awaited."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import select, update

from huntdesk.auth.links import LINK_LIFETIMES, create_link
from huntdesk.clock import get_current_time
from huntdesk.database import begin_transaction
from huntdesk.logs import logger
from huntdesk.mail.messages import build_message
from huntdesk.mail.smtp import DeliveryError, send_message
from huntdesk.models.auth import Account
from huntdesk.models.base import CURRENT_TIME
from huntdesk.models.mail import MailStatus, OutboxMail
from huntdesk.models.staff import StaffProfile

# The last delay repeats.
RETRY_DELAYS_SECONDS = (5, 10, 20, 40, 80, 160, 300)
# A claimed mail is due again after this time, in case its worker was killed.
CLAIM_TIMEOUT = timedelta(minutes=5)

LOCK_NEXT_DUE_MAIL = (
    select(OutboxMail, Account.email)
    .join(Account)
    .where(OutboxMail.next_attempt_at <= CURRENT_TIME)
    .order_by(OutboxMail.next_attempt_at)
    .limit(1)
    .with_for_update(skip_locked=True)
)


@dataclass(frozen=True)
class DeliveryAttempt:
    mail: OutboxMail
    recipient: str
    name: str
    link: str


def claim_due_mail() -> DeliveryAttempt | None:
    """Commit the link before the mail is sent, so that it works as soon as the mail arrives."""
    with begin_transaction() as session:
        row = session.execute(LOCK_NEXT_DUE_MAIL).first()
        if row is None:
            return None
        mail, recipient = row
        mail.attempt_count += 1
        mail.next_attempt_at = get_current_time() + CLAIM_TIMEOUT
        profile = session.scalars(select(StaffProfile).filter_by(account_id=mail.account_id)).one()
        link = create_link(session, mail.account_id, mail.type)
        return DeliveryAttempt(mail, recipient, profile.name, link)


def get_retry_time(mail: OutboxMail) -> datetime | None:
    """Return None once `mail` has been queued for the lifetime of its link."""
    delay_index = min(mail.attempt_count, len(RETRY_DELAYS_SECONDS)) - 1
    retry_time = get_current_time() + timedelta(seconds=RETRY_DELAYS_SECONDS[delay_index])
    return retry_time if retry_time < mail.created_at + LINK_LIFETIMES[mail.type] else None


def record_result(mail: OutboxMail, error: DeliveryError | None) -> None:
    """Update no row if `mail` was replaced or revoked during the attempt."""
    with begin_transaction() as session:
        session.execute(
            update(OutboxMail)
            .where(OutboxMail.id == mail.id)
            .values(
                status=MailStatus.FAILED if error else MailStatus.SENT,
                failure_reason=error.reason if error else None,
                next_attempt_at=get_retry_time(mail) if error and not error.is_permanent else None,
            )
        )


def deliver_due_mail() -> None:
    """Stop at a temporary failure, so an unresponsive server costs one timeout per call."""
    while attempt := claim_due_mail():
        mail = attempt.mail
        try:
            message = build_message(mail.type, attempt.recipient, attempt.name, attempt.link)
            send_message(message, attempt.recipient)
        except DeliveryError as error:
            cause = type(error.__cause__).__name__
            logger.warning("mail_failed", mail_id=str(mail.id), exception_type=cause)
            record_result(mail, error)
            if not error.is_permanent:
                return
        else:
            logger.info("mail_sent", mail_id=str(mail.id))
            record_result(mail, error=None)
