"""The base class and field types that every API schema shares."""

import re
from datetime import UTC, datetime
from functools import cache
from typing import Annotated
from urllib.parse import urlsplit
from zoneinfo import available_timezones

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    StringConstraints,
)
from pydantic.alias_generators import to_camel

EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
MAX_EMAIL_LENGTH = 254
MAX_LINK_LENGTH = 2048
# Links with these schemes would run code, read local data or re-enter the app.
REFUSED_LINK_SCHEMES = frozenset(
    {"javascript", "vbscript", "file", "content", "data", "blob", "intent", "ninefold"}
)

SURROGATE_PATTERN = re.compile("[\ud800-\udfff]")
EMAIL_LOCAL_PART = r'[^@\s<>,;:"]+'
EMAIL_DOMAIN_LABEL = r"[^@\s<>,;:\"'().]+"
EMAIL_PATTERN = re.compile(rf"{EMAIL_LOCAL_PART}@{EMAIL_DOMAIN_LABEL}(\.{EMAIL_DOMAIN_LABEL})*")
LINK_PATTERN = re.compile(r"(?P<scheme>[A-Za-z][A-Za-z0-9+.-]*):[^\x00-\x1f\x7f]*")


class ApiModel(BaseModel):
    """camelCase in JSON and snake_case in Python."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        json_schema_serialization_defaults_required=True,
    )


def sanitise_text(text: str) -> str:
    """Replace what PostgreSQL cannot store: NUL with a space, and a lone surrogate with U+FFFD."""
    text = text.replace("\x00", " ")
    return text if text.isascii() else SURROGATE_PATTERN.sub("\ufffd", text)


def normalise_email(email: str) -> str:
    """Return `email` trimmed and in lower case, or raise ValueError."""
    email = email.strip().lower()
    if (
        len(email) > MAX_EMAIL_LENGTH
        or not email.isprintable()
        or not EMAIL_PATTERN.fullmatch(email)
    ):
        raise ValueError("must be an email address")
    return email


def validate_deep_link(link: str) -> str:
    match = LINK_PATTERN.fullmatch(link)
    if match is None:
        raise ValueError("must be a URL that starts with a scheme")
    scheme = match["scheme"].lower()
    if scheme in REFUSED_LINK_SCHEMES:
        raise ValueError(f"must not use the {scheme} scheme")
    return link


def validate_web_url(url: str) -> str:
    parts = urlsplit(validate_deep_link(url))
    if parts.scheme not in ("http", "https") or not parts.hostname:
        raise ValueError("must be an https or http URL with a host")
    return url


@cache
def _list_time_zone_names() -> set[str]:
    return available_timezones()


def validate_time_zone(name: str) -> str:
    if name not in _list_time_zone_names():
        raise ValueError("must be an IANA time zone, such as Europe/London")
    return name


def convert_to_utc(time: datetime) -> datetime:
    try:
        return time.astimezone(UTC)
    except OverflowError:
        raise ValueError("must be between the years 1 and 9999 in UTC") from None


def clamp_client_time(time: datetime) -> datetime:
    return min(max(time, EPOCH), datetime.now(UTC))


# Runs before any constraint listed ahead of it:
# Annotated[str, StringConstraints(max_length=60), Sanitised].
Sanitised = BeforeValidator(lambda value: sanitise_text(value) if isinstance(value, str) else value)

Text = Annotated[str, Sanitised]
Email = Annotated[str, AfterValidator(normalise_email)]
Link = Annotated[str, StringConstraints(strip_whitespace=True, max_length=MAX_LINK_LENGTH)]
DeepLink = Annotated[Link, AfterValidator(validate_deep_link)]
WebUrl = Annotated[Link, AfterValidator(validate_web_url)]
TimeZoneName = Annotated[str, StringConstraints(max_length=64), AfterValidator(validate_time_zone)]
UtcDatetime = Annotated[AwareDatetime, AfterValidator(convert_to_utc)]
# A time from a phone, whose clock may be wrong.
ClientDatetime = Annotated[UtcDatetime, AfterValidator(clamp_client_time)]


class ErrorResponse(ApiModel):
    code: str
    message: str


class FieldError(ApiModel):
    path: str
    message: str


class ValidationErrorResponse(ErrorResponse):
    errors: list[FieldError]


def describe_errors(*status_codes: int) -> dict[int | str, dict[str, object]]:
    """Return the `responses` argument of a route that can answer with `status_codes`."""
    return {
        status_code: {"model": ValidationErrorResponse if status_code == 422 else ErrorResponse}
        for status_code in status_codes
    }
