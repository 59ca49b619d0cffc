"""Publishes live messages to the API processes through Redis."""

from uuid import UUID

from redis import RedisError
from sqlalchemy.orm import Session

from huntdesk.database import run_after_commit
from huntdesk.live.schemas import HuntMessage
from huntdesk.logs import logger
from huntdesk.redis_client import get_key_prefix, get_redis
from huntdesk.schemas import ResponseSchema


def get_channel_prefix() -> str:
    return f"{get_key_prefix()}live:"


def publish_after_commit(session: Session, hunt_id: UUID, message: ResponseSchema) -> None:
    def publish_message() -> None:
        try:
            get_redis().publish(f"{get_channel_prefix()}{hunt_id}", message.model_dump_json())
        except RedisError:
            logger.warning("live_publish_failed")

    run_after_commit(session, publish_message)


def publish_hunt_change(session: Session, hunt_id: UUID) -> None:
    """Tell the watchers of `hunt_id` to refetch the hunt."""
    publish_after_commit(session, hunt_id, HuntMessage(type="hunt"))
