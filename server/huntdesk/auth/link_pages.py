"""The pages that mailed links open. Mail clients strip custom schemes, so these open the app."""

from fastapi.responses import HTMLResponse
from sqlalchemy.orm import Session

from huntdesk.auth.links import INVALID_LINK_MESSAGES, LINK_PATHS, find_link_account_id
from huntdesk.models.auth import LinkType
from huntdesk.templating import render_page

HEADINGS = {
    LinkType.INVITATION: "Accept your invitation",
    LinkType.PASSWORD_RESET: "Reset your password",
}


def render_link_page(session: Session, link_type: LinkType, token: str) -> HTMLResponse:
    """Leaves `token` valid, because mail scanners request every link that they see."""
    if find_link_account_id(session, link_type, token) is None:
        return render_page("invalid_link.html", 410, message=INVALID_LINK_MESSAGES[link_type])
    app_link = f"huntdesk://{LINK_PATHS[link_type]}?token={token}"
    return render_page("open_app.html", heading=HEADINGS[link_type], app_link=app_link)
