"""Source-key authentication and admission control for the push API."""

from collections.abc import AsyncIterator, Callable, Coroutine
from contextlib import asynccontextmanager
from typing import Annotated, Any

from fastapi import Depends, FastAPI, Request, Response
from fastapi.routing import APIRoute
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy.orm import Session
from starlette.exceptions import HTTPException

from ninefold.admission import AdmissionLimit
from ninefold.database import set_statement_timeout
from ninefold.dependencies import DatabaseSession
from ninefold.errors import UnauthenticatedError
from ninefold.media.storage import StorageError
from ninefold.request_sessions import RequestSessions
from ninefold.sources.lock import lock_content
from ninefold.sources.models import Source
from ninefold.sources.service import find_source_by_key

MAX_CONCURRENT_WRITES = 2
WRITE_QUEUE_TIMEOUT_SECONDS = 30
WRITE_STATEMENT_TIMEOUT_SECONDS = 120

_bearer_scheme = HTTPBearer(scheme_name="SourceKey", auto_error=False)


class SourceKeyRoute(APIRoute):
    """Refuses an invalid key before FastAPI reads the body, which it does ahead of dependencies."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_authenticated_request(request: Request) -> Response:
            credentials = await _bearer_scheme(request)
            request_sessions: RequestSessions = request.app.state.request_sessions
            # This transaction ends here, so that a slow upload holds no connection.
            source = await request_sessions.run_transaction(_authenticate_source, credentials)
            request.state.organisation_id = source.organisation_id
            try:
                return await handle_request(request)
            except HTTPException as error:
                # FastAPI reports a failure to spool an upload as a malformed body.
                if isinstance(error.__cause__, OSError):
                    raise StorageError("The temporary directory is not writable.") from error
                raise

        return handle_authenticated_request


@asynccontextmanager
async def create_write_limit(app: FastAPI) -> AsyncIterator[None]:
    app.state.write_limit = AdmissionLimit(MAX_CONCURRENT_WRITES, WRITE_QUEUE_TIMEOUT_SECONDS)
    yield


async def limit_concurrent_writes(request: Request) -> AsyncIterator[None]:
    """Queue writers here. Waiting for `lock_content`, they would take searches' connections."""
    write_limit: AdmissionLimit = request.app.state.write_limit
    async with write_limit.admit_request():
        yield


def get_authenticated_source(
    request: Request,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(_bearer_scheme)],
    session: DatabaseSession,
) -> Source:
    """Check the key again under the lock: the source may have been deleted or revoked since."""
    set_statement_timeout(session, WRITE_STATEMENT_TIMEOUT_SECONDS)
    lock_content(session, request.state.organisation_id)
    return _authenticate_source(session, credentials)


def _authenticate_source(
    session: Session, credentials: HTTPAuthorizationCredentials | None
) -> Source:
    source = find_source_by_key(session, credentials.credentials) if credentials else None
    if source is None:
        raise UnauthenticatedError("The Authorization header has no valid source key.")
    return source


AuthenticatedSource = Annotated[Source, Depends(get_authenticated_source)]
