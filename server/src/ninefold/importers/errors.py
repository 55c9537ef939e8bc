"""Describes errors for the summary of an import."""

from pydantic import ValidationError

from ninefold.errors import format_validation_errors


def describe_error(error: Exception) -> str:
    """Return the cause of `error` as one line."""
    if isinstance(error, ValidationError):
        return format_validation_errors(error.errors()[:1])
    if isinstance(error, OSError) and error.strerror:
        return error.strerror
    return " ".join(str(error).split()) or type(error).__name__
