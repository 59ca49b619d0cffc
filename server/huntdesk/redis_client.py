"""The Redis connection. No request depends on Redis, so every caller catches RedisError."""

from functools import cache

from redis import Redis

from huntdesk.settings import get_settings

REDIS_TIMEOUT_SECONDS = 1


@cache
def get_redis() -> Redis:
    return Redis.from_url(
        get_settings().redis_url,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
    )


@cache
def get_key_prefix() -> str:
    """Return the prefix of every key and channel. It lets several databases share one Redis."""
    return f"huntdesk:{get_settings().sqlalchemy_url.database}:"
