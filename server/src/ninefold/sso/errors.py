from enum import StrEnum, auto


class SsoFailure(StrEnum):
    """The values of `error` in the redirect to the app."""

    INVALID_REQUEST = auto()
    SSO_NOT_CONFIGURED = auto()
    REQUEST_EXPIRED = auto()
    ACCESS_DENIED = auto()
    PROVIDER_UNAVAILABLE = auto()
    PROVIDER_ERROR = auto()
    EMAIL_NOT_VERIFIED = auto()
    EMAIL_DOMAIN_MISMATCH = auto()
    ACCOUNT_CONFLICT = auto()
    MEMBERSHIP_SUSPENDED = auto()


class SsoError(Exception):
    """The app receives `failure`. `detail` is for the operator, and holds no token."""

    def __init__(self, failure: SsoFailure, detail: str) -> None:
        super().__init__(detail)
        self.failure = failure
        self.detail = detail
