from sqlalchemy import delete
from sqlalchemy.orm import Session

from huntdesk.clock import get_current_time
from huntdesk.mail.tasks import send_due_mail
from huntdesk.models.auth import Account, LinkType
from huntdesk.models.mail import OutboxMail
from huntdesk.worker import enqueue_after_commit


def queue_mail(session: Session, account: Account, link_type: LinkType) -> None:
    """Queue a mail to the locked `account`. It replaces an earlier one of `link_type`."""
    session.execute(delete(OutboxMail).filter_by(account_id=account.id, type=link_type))
    session.add(
        OutboxMail(account_id=account.id, type=link_type, next_attempt_at=get_current_time())
    )
    enqueue_after_commit(session, send_due_mail.s())
