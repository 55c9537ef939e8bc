"""Route parameters that come from the application's state."""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy.orm import Session

from ninefold.cancellation import cancel_on_disconnect
from ninefold.config import Config
from ninefold.request_sessions import RequestSessions


async def get_config(request: Request) -> Config:
    config: Config = request.app.state.config
    return config


async def get_request_sessions(request: Request) -> RequestSessions:
    request_sessions: RequestSessions = request.app.state.request_sessions
    return request_sessions


AppConfig = Annotated[Config, Depends(get_config)]
# For an async route that must not hold a connection while it waits for something else.
AppSessions = Annotated[RequestSessions, Depends(get_request_sessions)]


async def provide_session(
    request: Request, request_sessions: AppSessions
) -> AsyncIterator[Session]:
    async with request_sessions.begin_transaction() as session:
        driver_connection = session.connection().connection.driver_connection
        if request.method == "GET" and driver_connection:
            async with cancel_on_disconnect(request, driver_connection):
                yield session
        else:
            yield session


# The function scope commits before the response is sent, so a failed commit is never a success.
DatabaseSession = Annotated[Session, Depends(provide_session, scope="function")]
