"""Cancels the statements of a disconnected client. The app aborts each superseded search."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from typing import Any

import psycopg
from fastapi import Request
from fastapi.concurrency import run_in_threadpool

from ninefold.errors import ClientDisconnectedError

# Faster requests are left to finish, since a rollback drops the connection's prepared statements.
POLL_INTERVAL_SECONDS = 0.5


@asynccontextmanager
async def cancel_on_disconnect(
    request: Request, connection: psycopg.Connection[Any]
) -> AsyncIterator[None]:
    """Cancel the statements of `connection` while the client of `request` is disconnected."""
    if await request.is_disconnected():
        raise ClientDisconnectedError
    finished = asyncio.get_running_loop().create_future()

    async def watch_client() -> None:
        await asyncio.wait([finished], timeout=POLL_INTERVAL_SECONDS)
        while not finished.done():
            if await request.is_disconnected():
                with suppress(psycopg.OperationalError):
                    await run_in_threadpool(connection.cancel_safe, timeout=2)
            await asyncio.wait([finished], timeout=POLL_INTERVAL_SECONDS)

    watcher = asyncio.create_task(watch_client())
    try:
        yield
    finally:
        finished.set_result(None)
        # A cancellation that is under way must not reach the connection's next request.
        await watcher
