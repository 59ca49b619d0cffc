"""Rate limits, counted in Redis. While Redis is unavailable, each process counts in memory."""

import math
import time
from collections.abc import Callable
from dataclasses import dataclass
from functools import cache
from hashlib import sha256
from typing import TypeVar

from fastapi import Request
from limits import RateLimitItem
from limits.errors import StorageError
from limits.storage import MemoryStorage, RedisStorage
from limits.strategies import MovingWindowRateLimiter

from huntdesk.errors import RateLimitedError
from huntdesk.logs import logger
from huntdesk.redis_client import get_key_prefix, get_redis
from huntdesk.settings import get_settings

ResultT = TypeVar("ResultT")


@dataclass(frozen=True)
class RateLimit:
    name: str
    rate: RateLimitItem
    message: str


@cache
def get_redis_limiter() -> MovingWindowRateLimiter:
    storage = RedisStorage(
        get_settings().redis_url,
        connection_pool=get_redis().connection_pool,
        key_prefix=f"{get_key_prefix()}limits",
        wrap_exceptions=True,
    )
    return MovingWindowRateLimiter(storage)


@cache
def get_memory_limiter() -> MovingWindowRateLimiter:
    return MovingWindowRateLimiter(MemoryStorage())


def call_limiter(operation: Callable[[MovingWindowRateLimiter], ResultT]) -> ResultT:
    try:
        return operation(get_redis_limiter())
    except StorageError:
        logger.warning("rate_limit_storage_unavailable")
        return operation(get_memory_limiter())


def get_client_address(request: Request) -> str:
    return request.client.host if request.client else "unknown"


def hash_identifiers(identifiers: tuple[object, ...]) -> str:
    """Keep emails and addresses out of Redis keys."""
    return sha256(repr(identifiers).encode()).hexdigest()


def check_rate_limit(limit: RateLimit, *identifiers: object) -> None:
    """Raise RateLimitedError if `identifiers` have used up `limit`. Records no hit."""
    key = hash_identifiers(identifiers)
    window = call_limiter(lambda limiter: limiter.get_window_stats(limit.rate, limit.name, key))
    if window.remaining <= 0:
        raise RateLimitedError(limit.message, max(1, math.ceil(window.reset_time - time.time())))


def record_rate_limit_hit(limit: RateLimit, *identifiers: object) -> bool:
    """Return whether the hit was within `limit`."""
    key = hash_identifiers(identifiers)
    return call_limiter(lambda limiter: limiter.hit(limit.rate, limit.name, key))


def consume_rate_limit(limit: RateLimit, *identifiers: object) -> None:
    """Record a hit atomically, or raise RateLimitedError. For limits that count every request."""
    if not record_rate_limit_hit(limit, *identifiers):
        check_rate_limit(limit, *identifiers)
