from datetime import timedelta

from celery.schedules import crontab
from sqlalchemy import delete

from huntdesk.clock import get_current_time
from huntdesk.database import begin_transaction
from huntdesk.mail.delivery import deliver_due_mail
from huntdesk.models.mail import OutboxMail
from huntdesk.worker import schedule_task

OUTBOX_POLL_INTERVAL_SECONDS = 10
MAIL_RETENTION = timedelta(days=30)


@schedule_task(OUTBOX_POLL_INTERVAL_SECONDS)
def send_due_mail() -> None:
    deliver_due_mail()


@schedule_task(crontab(minute=0))
def delete_expired_mail() -> None:
    with begin_transaction() as session:
        session.execute(
            delete(OutboxMail).where(OutboxMail.created_at < get_current_time() - MAIL_RETENTION)
        )
