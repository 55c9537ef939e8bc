"""Turns every failure into a `{code, message}` response."""

import logging
from collections.abc import Mapping, Sequence
from http import HTTPStatus
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from psycopg.errors import QueryCanceled
from sqlalchemy.exc import OperationalError
from starlette.exceptions import HTTPException

from ninefold.errors import (
    ClientDisconnectedError,
    ContentTooLargeError,
    InvalidInputError,
    NinefoldError,
    ServiceUnavailableError,
    format_validation_message,
)
from ninefold.schemas import FieldError, ValidationErrorResponse, sanitise_text

logger = logging.getLogger(__name__)

MAX_FIELD_ERRORS = 100
PARAMETER_LOCATIONS = ("body", "query", "path", "header")


def register_error_handlers(app: FastAPI) -> None:
    app.exception_handler(NinefoldError)(handle_ninefold_error)
    app.exception_handler(RequestValidationError)(handle_validation_error)
    app.exception_handler(HTTPException)(handle_http_exception)
    app.exception_handler(OperationalError)(handle_database_error)


def build_error_response(error: NinefoldError) -> JSONResponse:
    content: dict[str, Any] = {"code": error.code, "message": sanitise_text(error.message)}
    if isinstance(error, InvalidInputError):
        content["errors"] = [{"path": error.path, "message": content["message"]}]
    return JSONResponse(content, error.status_code, error.headers)


async def handle_ninefold_error(_request: Request, error: NinefoldError) -> JSONResponse:
    return build_error_response(error)


async def handle_validation_error(_request: Request, error: RequestValidationError) -> JSONResponse:
    # FastAPI leaves the body as bytes unless its Content-Type is JSON.
    if isinstance(error.body, bytes):
        message = "The Content-Type header must be application/json."
        return build_error_response(InvalidInputError(message, path="body"))
    field_errors = [build_field_error(detail) for detail in error.errors()[:MAX_FIELD_ERRORS]]
    response = ValidationErrorResponse(
        code=InvalidInputError.default_code,
        message=f"{field_errors[0].path}: {field_errors[0].message}",
        errors=field_errors,
    )
    return JSONResponse(response.model_dump(), InvalidInputError.status_code)


def build_field_error(detail: Mapping[str, Any]) -> FieldError:
    segments: Sequence[str | int] = detail["loc"]
    if detail["type"] == "json_invalid":
        segments = [segment for segment in segments if isinstance(segment, str)]
    if len(segments) > 1 and segments[0] in PARAMETER_LOCATIONS:
        segments = segments[1:]
    return FieldError(
        path=sanitise_text(".".join(map(str, segments))),
        message=sanitise_text(format_validation_message(detail)),
    )


async def handle_http_exception(_request: Request, error: HTTPException) -> JSONResponse:
    """Handle what the framework raises: an unknown path or method, or an unreadable body."""
    if error.status_code == HTTPStatus.BAD_REQUEST:
        return build_error_response(InvalidInputError(error.detail, path="body"))
    if error.status_code == ContentTooLargeError.status_code:
        return build_error_response(ContentTooLargeError(error.detail))
    content = {"code": HTTPStatus(error.status_code).name.lower(), "message": error.detail}
    return JSONResponse(content, error.status_code, error.headers)


async def handle_database_error(request: Request, error: OperationalError) -> JSONResponse:
    is_cancelled = isinstance(error.orig, QueryCanceled)
    if is_cancelled and await request.is_disconnected():
        return build_error_response(ClientDisconnectedError())
    logger.warning("Database error", extra={"fields": {"error": type(error.orig).__name__}})
    if is_cancelled:
        return build_error_response(
            ServiceUnavailableError("The request took too long.", code="statement_timeout")
        )
    return build_error_response(
        ServiceUnavailableError("The database is unavailable.", code="database_unavailable")
    )
