"""The model base class, the engine, and the transaction that each request runs in."""

from collections.abc import AsyncIterator, Callable, Iterator
from contextlib import asynccontextmanager, contextmanager
from datetime import datetime
from enum import StrEnum
from typing import Annotated, Any, ClassVar, Concatenate, ParamSpec, TypeVar

from fastapi import Depends, Request
from fastapi.concurrency import contextmanager_in_threadpool, run_in_threadpool
from psycopg import Connection
from sqlalchemy import (
    DateTime,
    Engine,
    Enum,
    MetaData,
    Text,
    create_engine,
    event,
    func,
    make_url,
    select,
)
from sqlalchemy.orm import DeclarativeBase, Session

from ninefold.admission import AdmissionLimit
from ninefold.cancellation import cancel_on_disconnect
from ninefold.config import Config
from ninefold.errors import NinefoldError

P = ParamSpec("P")
T = TypeVar("T")

# JIT compilation costs more than any of our statements takes to run.
CONNECTION_SETTINGS_SQL = """
    SELECT set_config('jit', 'off', false),
           set_config('TimeZone', 'UTC', false),
           set_config('statement_timeout', %s, false)
"""


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        StrEnum: Enum(
            StrEnum,
            native_enum=False,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


def create_database_engine(
    url: str, *, pool_size: int = 5, statement_timeout_seconds: float = 0
) -> Engine:
    """Create an engine for a `postgresql://` URL. A timeout of 0 means none."""
    engine = create_engine(
        make_url(url).set(drivername="postgresql+psycopg"),
        pool_size=pool_size,
        pool_pre_ping=True,
        # The most recently used connection has the statements prepared already.
        pool_use_lifo=True,
        hide_parameters=True,
        connect_args={"connect_timeout": 3, "client_encoding": "utf8"},
    )

    @event.listens_for(engine, "connect")
    def configure_connection(connection: Connection[Any], _pool_entry: object) -> None:
        connection.execute(CONNECTION_SETTINGS_SQL, [f"{statement_timeout_seconds}s"])
        connection.commit()

    return engine


def set_statement_timeout(session: Session, seconds: float) -> None:
    """Override the statement timeout until the current transaction ends."""
    session.execute(select(func.set_config("statement_timeout", f"{seconds}s", True)))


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


async def provide_session(request: Request) -> AsyncIterator[Session]:
    request_sessions: RequestSessions = request.app.state.request_sessions
    async with request_sessions.begin_transaction() as session:
        driver_connection = session.connection().connection.driver_connection
        if request.method == "GET" and driver_connection:
            async with cancel_on_disconnect(request, driver_connection):
                yield session
        else:
            yield session


# The function scope commits before the response is sent, so a failed commit is never a success.
DatabaseSession = Annotated[Session, Depends(provide_session, scope="function")]
