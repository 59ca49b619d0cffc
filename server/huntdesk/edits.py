"""Helpers for PATCH requests and optimistic locking."""

from typing import Any

from huntdesk.errors import ConflictError
from huntdesk.models.base import Base, Versioned
from huntdesk.schemas import RequestSchema


def increment_version(record: Versioned, expected_version: int) -> None:
    """Raise version_conflict unless the locked `record` is at `expected_version`."""
    if record.version != expected_version:
        raise ConflictError("version_conflict", "Someone else changed this while you had it open")
    record.version += 1


def get_changes(record: Base, request: RequestSchema) -> dict[str, Any]:
    """Return the columns of `record` to which `request` gives a different value."""
    return {
        name: value
        for name, value in request.model_dump(exclude_none=True, exclude={"version"}).items()
        if name in record.__table__.columns and getattr(record, name) != value
    }


def apply_changes(record: Base, changes: dict[str, Any]) -> None:
    for name, value in changes.items():
        setattr(record, name, value)
