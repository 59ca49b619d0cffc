"""Distributes the messages of one Redis subscription to the sockets of this process."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

from redis import RedisError
from redis.asyncio import Redis
from redis.asyncio.client import PubSub

from huntdesk.errors import ServiceUnavailableError
from huntdesk.hunts.capacity import MAX_CAPACITY
from huntdesk.live.publisher import get_channel_prefix
from huntdesk.logs import logger
from huntdesk.redis_client import REDIS_TIMEOUT_SECONDS
from huntdesk.settings import get_settings

# One edit can publish a message for every participant of a full hunt.
MAX_QUEUED_MESSAGES = 2 * MAX_CAPACITY
IDLE_TIMEOUT_SECONDS = 5
RECONNECT_DELAY_SECONDS = 1


class Subscription:
    def __init__(self) -> None:
        self.messages: asyncio.Queue[str] = asyncio.Queue(MAX_QUEUED_MESSAGES)
        # Set once a message may have been lost, after which the client must refetch.
        self.interrupted = asyncio.Event()


class LiveHub:
    def __init__(self) -> None:
        self.subscriptions_by_channel: dict[str, set[Subscription]] = {}
        self.connected = asyncio.Event()

    @asynccontextmanager
    async def open_subscription(self, channel: str) -> AsyncIterator[Subscription]:
        try:
            await asyncio.wait_for(self.connected.wait(), REDIS_TIMEOUT_SECONDS)
        except TimeoutError as error:
            raise ServiceUnavailableError from error
        subscription = Subscription()
        subscriptions = self.subscriptions_by_channel.setdefault(channel, set())
        subscriptions.add(subscription)
        try:
            yield subscription
        finally:
            subscriptions.remove(subscription)
            if not subscriptions:
                del self.subscriptions_by_channel[channel]

    def dispatch_message(self, channel: str, message: str) -> None:
        """Never waits, so a stalled socket delays no other."""
        for subscription in self.subscriptions_by_channel.get(channel, ()):
            try:
                subscription.messages.put_nowait(message)
            except asyncio.QueueFull:
                subscription.interrupted.set()

    def interrupt_subscriptions(self) -> None:
        for subscriptions in self.subscriptions_by_channel.values():
            for subscription in subscriptions:
                subscription.interrupted.set()

    async def read_messages(self, pubsub: PubSub) -> None:
        """Return when Redis is idle and does not answer a ping."""
        while True:
            message = await pubsub.get_message(timeout=IDLE_TIMEOUT_SECONDS)
            if message is None:
                await pubsub.ping()
                message = await pubsub.get_message(timeout=IDLE_TIMEOUT_SECONDS)
            if message is None:
                return
            if message["type"] == "pmessage":
                self.dispatch_message(message["channel"], message["data"])
            elif message["type"] == "psubscribe":
                # A subscription that predates this connection has missed messages.
                self.interrupt_subscriptions()
                self.connected.set()

    async def run_listener(self) -> None:
        """Stay subscribed to the channels of all hunts until cancelled."""
        while True:
            redis = Redis.from_url(
                get_settings().redis_url,
                socket_timeout=REDIS_TIMEOUT_SECONDS,
                socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
                decode_responses=True,
            )
            with suppress(RedisError):
                async with redis, redis.pubsub() as pubsub:
                    await pubsub.psubscribe(f"{get_channel_prefix()}*")
                    await self.read_messages(pubsub)
            if self.connected.is_set():
                logger.warning("live_subscription_lost")
            self.connected.clear()
            self.interrupt_subscriptions()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)
