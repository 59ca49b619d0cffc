"""Publishes live messages to the API processes through Redis."""

from uuid import UUID

from redis import RedisError
from sqlalchemy.orm import Session

from huntdesk.database import run_after_commit
from huntdesk.live.schemas import HuntMessage, ServerMessage
from huntdesk.logs import logger
from huntdesk.redis_client import get_key_prefix, get_redis


def get_channel_prefix() -> str:
    return f"{get_key_prefix()}live:"


def get_channel(hunt_id: UUID) -> str:
    return f"{get_channel_prefix()}{hunt_id}"


def publish_after_commit(session: Session, hunt_id: UUID, *messages: ServerMessage) -> None:
    """Publish `messages` in one round trip. A Redis failure never fails the request."""

    def publish_messages() -> None:
        pipeline = get_redis().pipeline(transaction=False)
        for message in messages:
            pipeline.publish(get_channel(hunt_id), message.model_dump_json())
        try:
            pipeline.execute()
        except RedisError:
            logger.warning("live_publish_failed")

    run_after_commit(session, publish_messages)


def publish_hunt_change(session: Session, hunt_id: UUID) -> None:
    """Tell the watchers of `hunt_id` to refetch the hunt."""
    publish_after_commit(session, hunt_id, HuntMessage(type="hunt"))
