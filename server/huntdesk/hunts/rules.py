"""Checks of what a hunt's status permits."""

from datetime import datetime

from huntdesk.errors import ConflictError, InvalidInputError
from huntdesk.models.hunts import READ_ONLY_STATUSES, Hunt, HuntStatus


def check_hunt_editable(hunt: Hunt) -> None:
    if hunt.status in READ_ONLY_STATUSES:
        raise ConflictError("hunt_read_only", "This hunt has ended and can't be changed")


def check_stops_editable(hunt: Hunt) -> None:
    check_hunt_editable(hunt)
    if hunt.status == HuntStatus.LIVE:
        raise ConflictError("hunt_live", "Pause the hunt to change its stops")


def check_schedule(starts_at: datetime, ends_at: datetime) -> None:
    if ends_at <= starts_at:
        raise InvalidInputError({"endsAt": "The end must be later than the start"})
