"""The errors that services raise. The API sends them as JSON and the CLI prints them."""

from collections.abc import Mapping, Sequence
from typing import Any, ClassVar


class NinefoldError(Exception):
    status_code: ClassVar[int] = 500
    default_code: ClassVar[str] = "internal_error"
    # An error rolls back its request, unless the refusal itself has to be recorded.
    commits_transaction: ClassVar[bool] = False

    def __init__(self, message: str, *, code: str | None = None) -> None:
        super().__init__(message)
        self.message = message
        self.code = code or self.default_code

    @property
    def headers(self) -> dict[str, str]:
        return {}


class ConfigurationError(NinefoldError):
    default_code = "invalid_configuration"


class UnauthenticatedError(NinefoldError):
    status_code = 401
    default_code = "unauthenticated"

    @property
    def headers(self) -> dict[str, str]:
        return {"WWW-Authenticate": "Bearer"}


class ForbiddenError(NinefoldError):
    status_code = 403
    default_code = "forbidden"


class NotFoundError(NinefoldError):
    status_code = 404
    default_code = "not_found"


class ConflictError(NinefoldError):
    status_code = 409
    default_code = "conflict"


class ContentTooLargeError(NinefoldError):
    status_code = 413
    default_code = "content_too_large"


class InvalidInputError(NinefoldError):
    """`path` names the invalid field, with dots between its segments."""

    status_code = 422
    default_code = "invalid_input"

    def __init__(self, message: str, *, code: str | None = None, path: str = "") -> None:
        super().__init__(message, code=code)
        self.path = path


class RateLimitedError(NinefoldError):
    status_code = 429
    default_code = "rate_limited"

    def __init__(self, message: str, *, retry_after_seconds: int) -> None:
        super().__init__(message)
        self.retry_after_seconds = retry_after_seconds

    @property
    def headers(self) -> dict[str, str]:
        return {"Retry-After": str(self.retry_after_seconds)}


class ClientDisconnectedError(NinefoldError):
    """Only the access log sees this status code, which is the one that nginx uses."""

    status_code = 499
    default_code = "client_disconnected"

    def __init__(self) -> None:
        super().__init__("The client disconnected.")


class ServiceUnavailableError(NinefoldError):
    status_code = 503
    default_code = "service_unavailable"

    @property
    def headers(self) -> dict[str, str]:
        return {"Retry-After": "2"}


def format_validation_message(error: Mapping[str, Any]) -> str:
    """Return the message of one pydantic error, without the prefix that pydantic adds."""
    return str(error["msg"]).removeprefix("Value error, ")


def format_validation_errors(errors: Sequence[Mapping[str, Any]]) -> str:
    """Return pydantic's `errors` as one line that names each field."""
    return "; ".join(
        f"{'.'.join(map(str, error['loc']))}: {format_validation_message(error)}".removeprefix(": ")
        for error in errors
    )
