import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from uuid import UUID

from fastapi import APIRouter, FastAPI, WebSocket

from huntdesk.live.hub import LiveHub
from huntdesk.live.watchers import serve_watcher


@asynccontextmanager
async def run_live_hub(_app: FastAPI) -> AsyncIterator[dict[str, LiveHub]]:
    hub = LiveHub()
    listener = asyncio.create_task(hub.run_listener())
    try:
        yield {"live_hub": hub}
    finally:
        listener.cancel()
        with suppress(asyncio.CancelledError):
            await listener


router = APIRouter(lifespan=run_live_hub)


@router.websocket("/hunts/{hunt_id}/live")
async def watch_hunt(websocket: WebSocket, hunt_id: UUID) -> None:
    await serve_watcher(websocket, websocket.state.live_hub, hunt_id)
