from celery.schedules import crontab

from huntdesk.database import begin_transaction
from huntdesk.telemetry.service import delete_expired_counters
from huntdesk.worker import schedule_task


@schedule_task(crontab(minute=0))
def delete_expired_telemetry() -> None:
    with begin_transaction() as session:
        delete_expired_counters(session)
