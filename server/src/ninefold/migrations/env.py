"""Alembic's entry point. `ninefold migrate` passes a connection; `alembic` uses DATABASE_URL."""

from alembic import context
from sqlalchemy import Connection, text

from ninefold.config import DatabaseConfig, load_config
from ninefold.database import create_database_engine
from ninefold.migrations.runner import load_metadata


def run_migrations(connection: Connection) -> None:
    # A partition has no model of its own, so autogenerate would propose to drop it.
    partition_names = set(
        connection.scalars(text("SELECT relname FROM pg_class WHERE relispartition"))
    )
    context.configure(
        connection=connection,
        target_metadata=load_metadata(),
        include_name=lambda name, _type, _parent_names: name not in partition_names,
    )
    context.run_migrations()


if "connection" in context.config.attributes:
    run_migrations(context.config.attributes["connection"])
else:
    with create_database_engine(load_config(DatabaseConfig).database_url).begin() as connection:
        run_migrations(connection)
