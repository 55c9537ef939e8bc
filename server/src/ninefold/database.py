"""The model base class and the engine."""

from datetime import datetime
from enum import StrEnum
from typing import Any, ClassVar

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
