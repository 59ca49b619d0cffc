import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from uuid import UUID

from fastapi import APIRouter, FastAPI, WebSocket

from huntdesk.error_responses import ErrorResponse
from huntdesk.errors import ApiError
from huntdesk.live.hub import LiveHub
from huntdesk.live.schemas import AuthenticateMessage, LiveMessage
from huntdesk.live.watchers import serve_watcher


class UpgradeRequiredError(ApiError):
    status_code = 426

    def __init__(self) -> None:
        super().__init__("upgrade_required", "Live updates need a WebSocket connection")
        self.headers["Upgrade"] = "websocket"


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


router = APIRouter(tags=["live"], lifespan=run_live_hub)


@router.websocket("/hunts/{hunt_id}/live")
async def watch_hunt(websocket: WebSocket, hunt_id: UUID) -> None:
    await serve_watcher(websocket, websocket.state.live_hub, hunt_id)


@router.get(
    "/hunts/{hunt_id}/live",
    status_code=426,
    response_model=ErrorResponse,
    # The client generator emits only the schemas that an operation references.
    responses={
        "1XX": {"model": AuthenticateMessage | LiveMessage, "description": "WebSocket messages"}
    },
)
async def require_live_upgrade(hunt_id: UUID) -> None:
    """Answers a request without the WebSocket upgrade headers, which a proxy may have removed."""
    raise UpgradeRequiredError
