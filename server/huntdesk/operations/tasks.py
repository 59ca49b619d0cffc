from celery.signals import worker_ready

from huntdesk.clock import get_current_time
from huntdesk.operations.service_status import get_heartbeat_key
from huntdesk.redis_client import get_redis
from huntdesk.worker import schedule_task

HEARTBEAT_INTERVAL_SECONDS = 10


@schedule_task(HEARTBEAT_INTERVAL_SECONDS)
def record_worker_heartbeat() -> None:
    get_redis().set(get_heartbeat_key(), get_current_time().timestamp())


@worker_ready.connect
def record_first_heartbeat(**_signal_arguments: object) -> None:
    """Beat sends a periodic task only after its first interval has elapsed."""
    record_worker_heartbeat()
