"""Describes errors for the summary of an import."""

from pydantic import ValidationError


def describe_error(error: Exception) -> str:
    """Return the cause of `error` as one line."""
    if isinstance(error, ValidationError):
        first_error = error.errors()[0]
        return ": ".join([*map(str, first_error["loc"]), first_error["msg"]])
    if isinstance(error, OSError) and error.strerror:
        return error.strerror
    return " ".join(str(error).split()) or type(error).__name__
