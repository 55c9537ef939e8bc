"""Applies the migrations that ship inside the package."""

from importlib import import_module
from pathlib import Path

from alembic import command
from alembic.config import Config as AlembicConfig
from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory
from alembic.util import CommandError
from sqlalchemy import Connection, Engine, MetaData, func, select

import ninefold
from ninefold.database import Base
from ninefold.errors import ConfigurationError


def load_metadata() -> MetaData:
    """Import every package's models, and return the tables that they declare."""
    for path in Path(ninefold.__file__).parent.glob("*/models.py"):
        import_module(f"ninefold.{path.parent.name}.models")
    return Base.metadata


def build_alembic_config(connection: Connection) -> AlembicConfig:
    config = AlembicConfig(attributes={"connection": connection})
    config.set_main_option("script_location", "ninefold:migrations")
    return config


def upgrade_database(engine: Engine) -> None:
    """Apply every pending migration in one transaction. Concurrent runs wait for each other."""
    with engine.begin() as connection:
        encoding = connection.scalar(select(func.current_setting("server_encoding")))
        if encoding != "UTF8":
            raise ConfigurationError(
                f"the database's encoding is {encoding}: "
                "create it with `createdb --encoding UTF8 --template template0`"
            )
        connection.execute(select(func.pg_advisory_xact_lock(func.hashtext("ninefold migrate"))))
        try:
            command.upgrade(build_alembic_config(connection), "head")
        except CommandError as error:
            raise ConfigurationError(f"this version cannot migrate the database: {error}") from None


def require_current_schema(engine: Engine) -> None:
    with engine.connect() as connection:
        revision = MigrationContext.configure(connection).get_current_revision()
        head = ScriptDirectory.from_config(build_alembic_config(connection)).get_current_head()
    if revision != head:
        raise ConfigurationError(
            f"the database schema is at revision {revision or 'none'}, "
            f"and this version needs {head}: run `ninefold migrate`"
        )
