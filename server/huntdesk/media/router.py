from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends
from fastapi.responses import FileResponse
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from huntdesk.auth.dependencies import AuthenticatedStaff, authenticate_staff
from huntdesk.database import begin_transaction
from huntdesk.media import downloads
from huntdesk.media.urls import TOKEN_PERIOD_SECONDS, authenticate_media_token

CACHE_HEADERS = {"Cache-Control": f"private, max-age={TOKEN_PERIOD_SECONDS}"}

router = APIRouter(
    prefix="/completions/{completion_id}/media",
    tags=["media"],
    default_response_class=FileResponse,
    responses={200: {"content": {"image/jpeg": {}}}},
)


def authenticate_viewer(
    credentials: Annotated[
        HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
    ],
    token: str = "",
) -> AuthenticatedStaff:
    """Accept an access token as Bearer, or a media token in the query."""
    if credentials:
        return authenticate_staff(credentials.credentials)
    return authenticate_media_token(token)


CurrentViewer = Annotated[AuthenticatedStaff, Depends(authenticate_viewer)]


@router.get("")
def download_photo(staff: CurrentViewer, completion_id: UUID) -> FileResponse:
    with begin_transaction() as session:
        path = downloads.find_photo(session, staff, completion_id)
    return FileResponse(path, headers=CACHE_HEADERS)


@router.get("/thumbnail")
def download_thumbnail(staff: CurrentViewer, completion_id: UUID) -> FileResponse:
    with begin_transaction() as session:
        path = downloads.find_thumbnail(session, staff, completion_id)
    return FileResponse(path, headers=CACHE_HEADERS)
