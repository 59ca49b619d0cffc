"""Errors that services raise. `code` is stable and technical; `message` is shown to the user."""


class ApiError(Exception):
    status_code = 500

    def __init__(self, code: str, message: str, fields: dict[str, str] | None = None) -> None:
        super().__init__(code)
        self.code = code
        self.message = message
        self.fields = fields
        self.headers: dict[str, str] = {}


class UnauthorizedError(ApiError):
    status_code = 401

    def __init__(
        self, code: str = "invalid_token", message: str = "Your sign-in has expired. Sign in again."
    ) -> None:
        super().__init__(code, message)
        self.headers["WWW-Authenticate"] = "Bearer"


class ForbiddenError(ApiError):
    status_code = 403

    def __init__(self, message: str = "Your role can't do this") -> None:
        super().__init__("forbidden", message)


class NoStaffAccessError(ApiError):
    status_code = 403

    def __init__(self) -> None:
        super().__init__("no_staff_access", "No staff access for this account")


class NotFoundError(ApiError):
    """The record does not exist or is outside the caller's scope."""

    status_code = 404

    def __init__(self, record_name: str) -> None:
        super().__init__("not_found", f"This {record_name} doesn't exist or isn't available to you")


class ConflictError(ApiError):
    """The request breaks a business rule."""

    status_code = 409


class FieldConflictError(ConflictError):
    """The value of the camelCase field `field_name` breaks a business rule."""

    def __init__(self, code: str, field_name: str, message: str) -> None:
        super().__init__(code, message, {field_name: message})


class PayloadTooLargeError(ApiError):
    status_code = 413

    def __init__(self, message: str) -> None:
        super().__init__("payload_too_large", message)


class InvalidInputError(ApiError):
    """`fields` maps a camelCase field name to its message."""

    status_code = 422

    def __init__(self, fields: dict[str, str]) -> None:
        super().__init__("invalid_input", next(iter(fields.values())), fields)


class RateLimitedError(ApiError):
    status_code = 429

    def __init__(self, message: str, retry_after_seconds: int) -> None:
        super().__init__("rate_limited", message)
        self.headers["Retry-After"] = str(retry_after_seconds)


class ServiceUnavailableError(ApiError):
    status_code = 503

    def __init__(self, message: str = "Huntdesk is unavailable. Try again shortly.") -> None:
        super().__init__("service_unavailable", message)
