"""Every route, with the roles that may call it and a valid request. A new route needs a row."""

from tests.support.accounts import NEW_PASSWORD
from tests.support.factories import PASSWORD
from tests.support.routes import ParticipantRoute, Route, UploadRoute
from tests.support.sales import build_report_parameters

DIRECTORS = ("director",)
MANAGERS = ("director", "operator")
ALL_ROLES = ("director", "operator", "concierge", "partner")

REASON = {"reason": "Storm"}
POSITION = {"lat": 41.88, "lng": -87.62}
DATE_RANGE = build_report_parameters()
SCHEDULE = {"startsAt": "2099-06-01T10:00:00Z", "endsAt": "2099-06-01T14:00:00Z"}
NEW_HUNT = {"locationId": "$location_id", "name": "Piers", "capacity": 9, "priceCents": 0}
NEW_LOCATION = {"name": "Navy Pier", "timezone": "America/Chicago", "currency": "USD"}
NEW_CHALLENGE = {"title": "Read the plaque", "type": "question", "answer": "1916", "xp": 50}
NEW_STAFF = {"name": "Sam Rivera", "email": "$client_ref@example.com", "role": "concierge"}
NEW_SALE = {
    "huntId": "$hunt_id",
    "quantity": 1,
    "method": "cash",
    "unitPriceCents": 1500,
    "tenderedCents": 1500,
    "clientRef": "$client_ref",
}
NEW_TITLE = {"version": 1, "title": "Renamed"}
APPROVAL = {"version": 1, "decision": "approved"}
PAYMENT = {"outcome": "paid"}
PASSWORD_CHANGE = {"currentPassword": PASSWORD, "newPassword": NEW_PASSWORD}
INVITATION = {"token": "$invitation_token"}
RESET = {"token": "$reset_token"}
REDEMPTION = {"code": "$code", "displayName": "Team Blue", "clientRef": "$client_ref"}
ATTEMPT = {"challengeId": "$challenge_id"}
ANSWER = ATTEMPT | {"answer": "Cloud Gate"}
PENDING = {"status": "pending"}

LIVE_SOCKET = Route("WEBSOCKET /hunts/{hunt_id}/live", ALL_ROLES)

# These name a hunt, or a record of one.
HUNT_ROUTES = [
    Route("GET /hunts/{hunt_id}", ALL_ROLES),
    Route("PATCH /hunts/{hunt_id}", MANAGERS, {"version": 1, "name": "Renamed"}, hunt="published"),
    Route("DELETE /hunts/{hunt_id}", MANAGERS, hunt="published"),
    Route("POST /hunts/{hunt_id}/duplicate", MANAGERS, SCHEDULE),
    Route(
        "POST /hunts/{hunt_id}/publish", MANAGERS, hunt="draft", challenge={"status": "approved"}
    ),
    Route("POST /hunts/{hunt_id}/pause", MANAGERS, hunt="live"),
    Route("POST /hunts/{hunt_id}/resume", MANAGERS),
    Route("POST /hunts/{hunt_id}/end", MANAGERS),
    Route("POST /hunts/{hunt_id}/archive", MANAGERS, hunt="ended"),
    Route("POST /hunts/{hunt_id}/suspension", DIRECTORS, REASON),
    Route("DELETE /hunts/{hunt_id}/suspension", DIRECTORS),
    Route("PUT /hunts/{hunt_id}/concierges", MANAGERS, {"staffIds": ["$staff_id"]}),
    # Stops
    Route("GET /hunts/{hunt_id}/stops", ALL_ROLES),
    Route("POST /hunts/{hunt_id}/stops", MANAGERS, {"title": "Fountain"} | POSITION),
    Route("PUT /hunts/{hunt_id}/stop-order", MANAGERS, {"stopIds": ["$stop_id"]}),
    Route("GET /stops/{stop_id}", ALL_ROLES),
    Route("PATCH /stops/{stop_id}", MANAGERS, NEW_TITLE),
    Route("DELETE /stops/{stop_id}", MANAGERS),
    # Challenges and their answers
    Route("GET /stops/{stop_id}/challenges", MANAGERS),
    Route("POST /stops/{stop_id}/challenges", MANAGERS, NEW_CHALLENGE),
    Route("GET /challenges/{challenge_id}", MANAGERS),
    Route("PATCH /challenges/{challenge_id}", MANAGERS, NEW_TITLE),
    Route("DELETE /challenges/{challenge_id}", MANAGERS),
    Route("POST /challenges/{challenge_id}/review", DIRECTORS, APPROVAL, challenge=PENDING),
    Route("GET /hunts/{hunt_id}/wrong-answers", MANAGERS),
    # Live Tracker
    LIVE_SOCKET,
    Route("GET /hunts/{hunt_id}/participants", ALL_ROLES),
    Route("GET /hunts/{hunt_id}/stop-progress", ALL_ROLES),
    Route("GET /hunts/{hunt_id}/photos", ALL_ROLES),
    Route("GET /hunts/{hunt_id}/inactivity", ALL_ROLES),
    Route("GET /hunts/{hunt_id}/finish-time", ALL_ROLES),
    Route("GET /hunts/{hunt_id}/announcements", ALL_ROLES),
    Route("POST /hunts/{hunt_id}/announcements", MANAGERS, {"message": "Ten minutes left"}),
    Route("GET /participants/{participant_id}", ALL_ROLES),
    Route("GET /completions/{completion_id}/media", ALL_ROLES),
    Route("GET /completions/{completion_id}/media/thumbnail", ALL_ROLES),
    Route("POST /completions/{completion_id}/revoke", MANAGERS, REASON),
    # Sales
    Route("POST /sales", ALL_ROLES, NEW_SALE),
    Route("GET /sales/{sale_id}", ALL_ROLES),
    Route("GET /sales/{sale_id}/codes", ALL_ROLES),
    Route("POST /sales/{sale_id}/payment-result", ALL_ROLES, PAYMENT, sale="reservation"),
    Route("POST /sales/{sale_id}/accept", MANAGERS, sale="conflict"),
    Route("POST /sales/{sale_id}/refund", MANAGERS, REASON),
]

# These name a location.
LOCATION_ROUTES = [
    Route("POST /hunts", MANAGERS, NEW_HUNT | SCHEDULE),
    Route("POST /shifts", ALL_ROLES, {"locationId": "$location_id", "openingCashCents": 0}),
    Route("PATCH /locations/{location_id}", DIRECTORS, {"name": "Renamed"}),
    Route("GET /analytics/locations/{location_id}", DIRECTORS),
]

# Each list, and the Scenario key of a record that it includes only in scope.
RECORD_KEYS_BY_LIST_ROUTE = {
    Route("GET /hunts", ALL_ROLES): "hunt_id",
    Route("GET /locations", ALL_ROLES): "location_id",
    Route("GET /challenges", MANAGERS): "challenge_id",
    Route("GET /sales", ALL_ROLES): "sale_id",
    Route("GET /reports/sales", ALL_ROLES, DATE_RANGE): "sale_location_id",
    Route("GET /reports/sales.csv", ALL_ROLES, DATE_RANGE): "sale_id",
    Route("GET /shifts", ALL_ROLES, DATE_RANGE): "shift_id",
}

CLOSE_SHIFT = Route("POST /shifts/{shift_id}/close", ALL_ROLES, {"countedCashCents": 0})

# These concern the caller or the whole company.
UNSCOPED_ROUTES = [
    Route("GET /me", ALL_ROLES),
    Route("PUT /me/password", ALL_ROLES, PASSWORD_CHANGE),
    Route("GET /shifts/current", ALL_ROLES),
    CLOSE_SHIFT,
    Route("GET /concierges", MANAGERS),
    Route("GET /staff", DIRECTORS),
    Route("POST /staff", DIRECTORS, NEW_STAFF),
    Route("GET /staff/{staff_id}", DIRECTORS),
    Route("PATCH /staff/{staff_id}", DIRECTORS, {"status": "suspended"}),
    Route("POST /staff/{staff_id}/invitation", DIRECTORS),
    Route("POST /locations", DIRECTORS, NEW_LOCATION | POSITION),
    Route("GET /location-options", DIRECTORS),
    Route("GET /review-queue", DIRECTORS),
    Route("GET /analytics/locations", DIRECTORS),
    Route("GET /audit-events", DIRECTORS),
    Route("GET /operations", DIRECTORS),
    Route("GET /operations/summary", DIRECTORS),
    Route("GET /telemetry/summary", DIRECTORS),
]

COMPLETION_ROUTES = [
    ParticipantRoute("POST /participant/completions", fields=ANSWER, hunt="live"),
    UploadRoute(
        "POST /participant/media-completions",
        fields=ATTEMPT,
        hunt="live",
        challenge={"type": "photo", "answer": None},
    ),
]
PARTICIPANT_ROUTES = [ParticipantRoute("GET /participant/hunt"), *COMPLETION_ROUTES]

# These need no Authorization header.
PUBLIC_ROUTES = [
    Route("GET /health"),
    Route("GET /health/ready"),
    Route("GET /openapi.json"),
    Route("POST /auth/login", fields={"email": "$email", "password": PASSWORD}),
    Route("POST /auth/sso", fields={"token": "$sso_token"}),
    Route("POST /auth/refresh", fields={"refreshToken": "$refresh_token"}),
    Route("POST /auth/logout", fields={"refreshToken": "$refresh_token"}),
    Route("GET /accept-invitation", fields=INVITATION),
    Route("POST /auth/invitations/accept", fields=INVITATION | {"password": NEW_PASSWORD}),
    Route("POST /auth/password-resets", fields={"email": "$email"}),
    Route("GET /reset-password", fields=RESET),
    Route("POST /auth/password-resets/confirm", fields=RESET | {"password": NEW_PASSWORD}),
    Route("GET /receipts/{receipt_token}"),
    Route("POST /participant/redemptions", fields=REDEMPTION),
    Route("POST /telemetry", fields={"appVersion": "1.0.0", "platform": "ios"}),
]

LIVE_SOCKET_WITHOUT_UPGRADE = Route("GET /hunts/{hunt_id}/live")

STAFF_ROUTES = [*HUNT_ROUTES, *LOCATION_ROUTES, *RECORD_KEYS_BY_LIST_ROUTE, *UNSCOPED_ROUTES]
ALL_ROUTES = [*STAFF_ROUTES, *PARTICIPANT_ROUTES, *PUBLIC_ROUTES, LIVE_SOCKET_WITHOUT_UPGRADE]
