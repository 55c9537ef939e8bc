"""Logging as one JSON object a line."""

import json
import logging
import traceback
from contextvars import ContextVar
from datetime import UTC, datetime
from typing import Any

request_id: ContextVar[str | None] = ContextVar("request_id", default=None)


class JsonFormatter(logging.Formatter):
    """Adds the current request id, and any mapping passed as `extra={"fields": ...}`."""

    def format(self, record: logging.LogRecord) -> str:
        entry = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(timespec="milliseconds"),
            "level": record.levelname.lower(),
            "logger": record.name,
            "message": record.getMessage(),
            **getattr(record, "fields", {}),
        }
        if request_id.get():
            entry["requestId"] = request_id.get()
        if record.exc_info and record.exc_info[1]:
            entry["exception"] = describe_exception(record.exc_info[1])
        return json.dumps(entry, default=str)


def describe_exception(exception: BaseException) -> dict[str, Any]:
    """Return the type and stack of `exception`. Its message may quote a query or an item."""
    frames = traceback.extract_tb(exception.__traceback__)
    description: dict[str, Any] = {
        "type": f"{type(exception).__module__}.{type(exception).__qualname__}",
        "stack": [f"{frame.filename}:{frame.lineno} in {frame.name}" for frame in frames],
    }
    if exception.__cause__:
        description["cause"] = describe_exception(exception.__cause__)
    return description


# For `logging.config.dictConfig`. Libraries log from WARNING up, since their INFO lines hold URLs.
LOGGING_CONFIG: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"json": {"()": "ninefold.logs.JsonFormatter"}},
    "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "json"}},
    "root": {"handlers": ["stderr"], "level": "WARNING"},
    "loggers": {"ninefold": {"level": "INFO"}, "uvicorn.error": {"level": "INFO"}},
}
