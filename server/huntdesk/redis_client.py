"""The Redis connection. No request depends on Redis, so every caller catches RedisError."""

from functools import cache
from threading import Lock

from redis import Connection, ConnectionPool, Redis, exceptions

from huntdesk.settings import get_settings

REDIS_TIMEOUT_SECONDS = 1


class FailFastConnectionPool(ConnectionPool):
    """While Redis is unresponsive, lets one thread wait for it and fails the others at once.

    Otherwise completions that wait for the timeout could occupy every thread and delay sales.
    """

    is_unresponsive = False
    probe_lock = Lock()

    def ensure_connection(self, connection: Connection) -> None:
        is_probe = self.is_unresponsive
        if is_probe and not self.probe_lock.acquire(blocking=False):
            raise exceptions.ConnectionError("Redis is unresponsive")
        try:
            super().ensure_connection(connection)
            self.is_unresponsive = False
        except exceptions.TimeoutError:
            self.is_unresponsive = True
            raise
        finally:
            if is_probe:
                self.probe_lock.release()


@cache
def get_redis() -> Redis:
    pool = FailFastConnectionPool.from_url(
        get_settings().redis_url,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
    )
    return Redis.from_pool(pool)


@cache
def get_key_prefix() -> str:
    """Return the prefix of every key and channel. It lets several databases share one Redis."""
    return f"huntdesk:{get_settings().sqlalchemy_url.database}:"
