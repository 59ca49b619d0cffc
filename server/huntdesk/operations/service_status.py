"""The state of the services that the API depends on."""

from datetime import UTC, datetime, timedelta

from redis import RedisError

from huntdesk.clock import get_current_time
from huntdesk.operations.schemas import ServiceStatus
from huntdesk.redis_client import get_key_prefix, get_redis

HEARTBEAT_TIMEOUT = timedelta(seconds=60)


def get_heartbeat_key() -> str:
    return f"{get_key_prefix()}worker-heartbeat"


def list_service_statuses() -> list[ServiceStatus]:
    """Can wait for the Redis timeout, so call it outside a transaction."""
    current_time = get_current_time()
    try:
        heartbeat = get_redis().get(get_heartbeat_key())
    except RedisError:
        redis_seen_at = worker_seen_at = None
    else:
        redis_seen_at = current_time
        worker_seen_at = datetime.fromtimestamp(float(heartbeat), UTC) if heartbeat else None
    return [
        # Authentication has just read from MySQL; without it the response is 503.
        ServiceStatus(name="mysql", is_available=True, last_seen_at=current_time),
        ServiceStatus(name="redis", is_available=bool(redis_seen_at), last_seen_at=redis_seen_at),
        ServiceStatus(
            name="worker",
            is_available=bool(worker_seen_at and current_time - worker_seen_at < HEARTBEAT_TIMEOUT),
            last_seen_at=worker_seen_at,
        ),
    ]
