"""Request ids and the access log."""

import logging
import re
import time
from uuid import uuid4

from starlette.datastructures import Headers, MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from ninefold.api.error_handlers import build_error_response
from ninefold.errors import NinefoldError
from ninefold.logs import request_id

logger = logging.getLogger("ninefold.access")

REQUEST_ID_HEADER = "X-Request-ID"
REQUEST_ID_PATTERN = re.compile(r"[A-Za-z0-9_-]{8,64}")


def choose_request_id(scope: Scope) -> str:
    """Return the id that a proxy has assigned, or a new one."""
    forwarded_id = Headers(scope=scope).get(REQUEST_ID_HEADER, "")
    return forwarded_id if REQUEST_ID_PATTERN.fullmatch(forwarded_id) else uuid4().hex


class RequestLogMiddleware:
    """Logs each request without its query string, and answers 500 for an unhandled exception."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        current_id = choose_request_id(scope)
        context_token = request_id.set(current_id)
        start_time = time.perf_counter()
        status_code: int | None = None

        async def send_with_headers(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                headers = MutableHeaders(scope=message)
                headers[REQUEST_ID_HEADER] = current_id
                headers["X-Content-Type-Options"] = "nosniff"
                headers.setdefault("Cache-Control", "no-store")
            await send(message)

        try:
            await self.app(scope, receive, send_with_headers)
        except Exception:
            logger.exception("Unhandled exception")
            if status_code is None:
                response = build_error_response(NinefoldError("The server had an internal error."))
                await response(scope, receive, send_with_headers)
        finally:
            fields = {
                "method": scope["method"],
                "path": scope["path"],
                "status": status_code,
                "durationMs": round((time.perf_counter() - start_time) * 1000, 1),
                "clientAddress": scope["client"][0] if scope.get("client") else None,
            }
            logger.info("Request", extra={"fields": fields})
            request_id.reset(context_token)
