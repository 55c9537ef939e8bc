"""Route parameters that come from the application's state."""

from typing import Annotated

from fastapi import Depends, Request

from ninefold.config import Config
from ninefold.database import RequestSessions


async def get_config(request: Request) -> Config:
    config: Config = request.app.state.config
    return config


async def get_request_sessions(request: Request) -> RequestSessions:
    request_sessions: RequestSessions = request.app.state.request_sessions
    return request_sessions


AppConfig = Annotated[Config, Depends(get_config)]
# For an async route that must not hold a connection while it waits for something else.
AppSessions = Annotated[RequestSessions, Depends(get_request_sessions)]
