"""Parses the times that exports hold."""

import os
import time
from contextlib import suppress
from datetime import UTC, datetime
from email.utils import parsedate_to_datetime


def parse_time(value: str) -> datetime | None:
    """Parse a date that starts with its year or names its month. Others may be ambiguous."""
    attempts = (
        (datetime.fromisoformat, value.strip().replace("/", "-")),
        (parsedate_to_datetime, value),
        (parsedate_to_datetime, f"{value} 00:00"),
    )
    for parse, text in attempts:
        with suppress(ValueError, OverflowError):
            return assume_utc(parse(text)).astimezone(UTC)
    return None


def assume_utc(value: datetime) -> datetime:
    """Return `value` unchanged if it has a time zone, and as UTC otherwise."""
    return value if value.tzinfo else value.replace(tzinfo=UTC)


def get_file_time(status: os.stat_result) -> datetime:
    """Return the modification time in `status`, or the change time if that is in the future."""
    timestamp = status.st_mtime if status.st_mtime <= time.time() else status.st_ctime
    return datetime.fromtimestamp(min(timestamp, time.time()), UTC)
