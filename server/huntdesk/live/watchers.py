"""Serves one staff member's WebSocket."""

import asyncio
from contextlib import suppress
from uuid import UUID

from fastapi import WebSocket, WebSocketDisconnect, status
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError
from sqlalchemy.exc import SQLAlchemyError

from huntdesk.auth.dependencies import authenticate_staff
from huntdesk.database import begin_transaction
from huntdesk.error_responses import convert_exception
from huntdesk.errors import ApiError, ServiceUnavailableError, UnauthorizedError
from huntdesk.hunts.scope import get_visible_hunt
from huntdesk.live.hub import LiveHub, Subscription
from huntdesk.live.publisher import get_channel
from huntdesk.live.schemas import AuthenticateMessage, HeartbeatMessage, ReadyMessage

AUTHENTICATION_TIMEOUT_SECONDS = 5
HEARTBEAT_INTERVAL_SECONDS = 15
ACCESS_CHECK_INTERVAL_SECONDS = 15
CLOSE_TIMEOUT_SECONDS = 5

CLOSE_CODES_BY_HTTP_STATUS = {401: 4401, 403: 4403, 404: 4404, 503: status.WS_1013_TRY_AGAIN_LATER}


async def receive_access_token(websocket: WebSocket) -> str:
    try:
        event = await asyncio.wait_for(websocket.receive(), AUTHENTICATION_TIMEOUT_SECONDS)
        if event["type"] == "websocket.disconnect":
            raise WebSocketDisconnect
        return AuthenticateMessage.model_validate_json(event.get("text") or "").access_token
    except (TimeoutError, ValidationError) as error:
        raise UnauthorizedError from error


def check_access(access_token: str, hunt_id: UUID) -> None:
    staff = authenticate_staff(access_token)
    with begin_transaction() as session:
        get_visible_hunt(session, staff, hunt_id)


async def recheck_access(access_token: str, hunt_id: UUID) -> None:
    """Runs apart from the heartbeat, whose send blocks on a stalled socket."""
    while True:
        await asyncio.sleep(ACCESS_CHECK_INTERVAL_SECONDS)
        await run_in_threadpool(check_access, access_token, hunt_id)


async def send_heartbeats(websocket: WebSocket) -> None:
    while True:
        await asyncio.sleep(HEARTBEAT_INTERVAL_SECONDS)
        await websocket.send_text(HeartbeatMessage(type="heartbeat").model_dump_json())


async def forward_messages(websocket: WebSocket, subscription: Subscription) -> None:
    while True:
        await websocket.send_text(await subscription.messages.get())


async def raise_on_interruption(subscription: Subscription) -> None:
    await subscription.interrupted.wait()
    raise ServiceUnavailableError


async def wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass


async def stream_messages(websocket: WebSocket, hub: LiveHub, hunt_id: UUID) -> None:
    """Return when the client disconnects, or raise the error that closes the socket."""
    access_token = await receive_access_token(websocket)
    await run_in_threadpool(check_access, access_token, hunt_id)
    async with hub.open_subscription(get_channel(hunt_id)) as subscription:
        await websocket.send_text(ReadyMessage(type="ready").model_dump_json())
        tasks = [
            asyncio.create_task(forward_messages(websocket, subscription)),
            asyncio.create_task(send_heartbeats(websocket)),
            asyncio.create_task(recheck_access(access_token, hunt_id)),
            asyncio.create_task(raise_on_interruption(subscription)),
            asyncio.create_task(wait_for_disconnect(websocket)),
        ]
        try:
            finished_tasks, _ = await asyncio.wait(tasks, return_when=asyncio.FIRST_COMPLETED)
        finally:
            for task in tasks:
                task.cancel()
        await asyncio.gather(*finished_tasks)


async def serve_watcher(websocket: WebSocket, hub: LiveHub, hunt_id: UUID) -> None:
    await websocket.accept()
    # A client that has left or stalled cannot receive the close frame.
    with suppress(WebSocketDisconnect, TimeoutError):
        try:
            await stream_messages(websocket, hub, hunt_id)
        except (ApiError, SQLAlchemyError) as exception:
            error = convert_exception(exception)
            close_code = CLOSE_CODES_BY_HTTP_STATUS[error.status_code]
            await asyncio.wait_for(websocket.close(close_code, error.code), CLOSE_TIMEOUT_SECONDS)
