from celery.schedules import crontab
from sqlalchemy import delete

from huntdesk.clock import get_current_time
from huntdesk.database import begin_transaction
from huntdesk.models.auth import LinkToken, SignIn, UsedSsoToken
from huntdesk.worker import schedule_task


@schedule_task(crontab(minute=0))
def delete_expired_tokens() -> None:
    for model in (SignIn, LinkToken, UsedSsoToken):
        with begin_transaction() as session:
            session.execute(delete(model).where(model.expires_at < get_current_time()))
