"""The logins of the development seed."""

DEV_PASSWORD = "huntdesk-dev-password"

DEV_EMAILS = {
    "director": "director@huntdesk.example",
    "operator": "operator@huntdesk.example",
    "concierge": "concierge@huntdesk.example",
    "partner": "partner@huntdesk.example",
    "no staff profile": "visitor@huntdesk.example",
}
