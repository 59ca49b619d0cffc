from collections.abc import Mapping

from sqlalchemy.orm import Session

from huntdesk.audit.service import record_audit_event
from huntdesk.auth.dependencies import AuthenticatedStaff
from huntdesk.live.publisher import publish_hunt_change
from huntdesk.models.hunts import Hunt


def record_hunt_change(
    session: Session,
    staff: AuthenticatedStaff,
    hunt: Hunt,
    action: str,
    details: Mapping[str, object] | None = None,
) -> None:
    """Write the audit event for `action` and notify the watchers of `hunt`."""
    record_audit_event(session, staff.id, action, hunt.id, hunt.name, details)
    publish_hunt_change(session, hunt.id)
