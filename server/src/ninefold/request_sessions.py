"""The transaction that each request runs in."""

from collections.abc import AsyncIterator, Callable, Iterator
from contextlib import asynccontextmanager, contextmanager
from typing import Concatenate, ParamSpec, TypeVar

from fastapi.concurrency import contextmanager_in_threadpool, run_in_threadpool
from sqlalchemy import (
    Engine,
)
from sqlalchemy.orm import Session

from ninefold.admission import AdmissionLimit
from ninefold.config import Config
from ninefold.errors import NinefoldError

P = ParamSpec("P")
T = TypeVar("T")


class RequestSessions:
    """Opens one transaction a request, for as many requests as the pool has connections.

    Other requests wait in the event loop. If they waited for a connection in worker threads, they
    would take the threads that the running requests need in order to finish.
    """

    def __init__(self, engine: Engine, config: Config) -> None:
        self._engine = engine
        self._limit = AdmissionLimit(config.database_pool_size, config.queue_timeout_seconds)

    @asynccontextmanager
    async def begin_transaction(self) -> AsyncIterator[Session]:
        async with (
            self._limit.admit_request(),
            contextmanager_in_threadpool(self._open_session()) as session,
        ):
            yield session

    async def run_transaction(
        self, function: Callable[Concatenate[Session, P], T], *args: P.args, **kwargs: P.kwargs
    ) -> T:
        """Call a service `function` from an async route, in a transaction of its own."""
        async with self.begin_transaction() as session:
            return await run_in_threadpool(function, session, *args, **kwargs)

    @contextmanager
    def _open_session(self) -> Iterator[Session]:
        with Session(self._engine, expire_on_commit=False) as session:
            # Connects here, in a worker thread, so that async code can ask for the connection.
            session.connection()
            try:
                yield session
            except NinefoldError as error:
                if error.commits_transaction:
                    session.commit()
                raise
            session.commit()
