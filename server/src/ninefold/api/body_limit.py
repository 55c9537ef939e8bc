"""Request body limits. Starlette's own limiter answers in plain text, not in our error format."""

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from ninefold.api.error_handlers import build_error_response
from ninefold.errors import ContentTooLargeError

MEBIBYTE = 1024 * 1024
DEFAULT_BODY_LIMIT = MEBIBYTE
BODY_LIMITS_BY_PATH_PREFIX = {
    "/ingest/items": 32 * MEBIBYTE,
    "/ingest/groups/": 32 * MEBIBYTE,
    # A file of 100 MiB, its item and the multipart framing. The route checks the file itself.
    "/ingest/files": 101 * MEBIBYTE,
}


def get_body_limit(path: str) -> int:
    for prefix, limit in BODY_LIMITS_BY_PATH_PREFIX.items():
        if path.startswith(prefix):
            return limit
    return DEFAULT_BODY_LIMIT


class BodyLimitMiddleware:
    """Refuses a large body by its Content-Length, or as soon as a chunked one passes the limit."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        limit = get_body_limit(scope["path"])
        error = ContentTooLargeError(f"The request body is larger than {limit // MEBIBYTE} MiB.")
        if int(Headers(scope=scope).get("content-length", 0)) > limit:
            await build_error_response(error)(scope, receive, send)
            return

        received_size = 0

        async def receive_within_limit() -> Message:
            nonlocal received_size
            message = await receive()
            received_size += len(message.get("body", b""))
            if received_size > limit:
                # FastAPI reports any other exception type as a body that it could not parse.
                raise HTTPException(error.status_code, error.message)
            return message

        await self.app(scope, receive_within_limit, send)
