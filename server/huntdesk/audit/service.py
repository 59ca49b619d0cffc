from collections.abc import Mapping
from uuid import UUID

from pydantic.alias_generators import to_camel
from pydantic_core import to_jsonable_python
from sqlalchemy import insert
from sqlalchemy.orm import Session

from huntdesk.models.audit import AuditEvent

INSERT_AUDIT_EVENT = insert(AuditEvent)


def record_audit_event(
    session: Session,
    actor_id: UUID | None,
    action: str,
    entity_id: UUID,
    entity_name: str,
    details: Mapping[str, object] | None = None,
) -> None:
    """Record `action`, written "<entity type>.<past participle>", in the change's transaction."""
    camel_case_details = {to_camel(name): value for name, value in (details or {}).items()}
    session.connection().execute(
        INSERT_AUDIT_EVENT,
        {
            "actor_id": actor_id,
            "entity_type": action.partition(".")[0],
            "entity_id": entity_id,
            "entity_name": entity_name,
            "action": action,
            "details": to_jsonable_python(camel_case_details),
        },
    )
