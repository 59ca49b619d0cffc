from huntdesk.clock import get_current_time
from huntdesk.operations.service_status import get_heartbeat_key
from huntdesk.redis_client import get_redis
from huntdesk.worker import schedule_task

HEARTBEAT_INTERVAL_SECONDS = 10


@schedule_task(HEARTBEAT_INTERVAL_SECONDS)
def record_worker_heartbeat() -> None:
    get_redis().set(get_heartbeat_key(), get_current_time().timestamp())
