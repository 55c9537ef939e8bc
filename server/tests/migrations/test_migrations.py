import pytest
from alembic import command
from sqlalchemy import inspect, text

from ninefold.database import create_database_engine
from ninefold.errors import ConfigurationError
from ninefold.migrations.runner import build_alembic_config, upgrade_database
from tests.fixtures.database import create_temporary_database


def test_models_match_migrations(engine):
    with engine.connect() as connection:
        # Raises, and lists the differences, if autogenerate would write a new revision.
        command.check(build_alembic_config(connection))


def test_downgrade_to_base_drops_every_table(engine):
    with engine.connect() as connection:
        command.downgrade(build_alembic_config(connection), "base")
        table_names = inspect(connection).get_table_names()
        connection.rollback()

    assert table_names == ["alembic_version"]


def test_upgrade_refuses_a_database_that_is_not_utf8():
    with create_temporary_database("ENCODING 'SQL_ASCII' LOCALE 'C'") as database_url:
        engine = create_database_engine(database_url)
        with pytest.raises(ConfigurationError, match="SQL_ASCII"):
            upgrade_database(engine)
        engine.dispose()


def test_upgrade_refuses_the_schema_of_a_newer_version():
    with create_temporary_database() as database_url:
        engine = create_database_engine(database_url)
        with engine.begin() as connection:
            connection.execute(text("CREATE TABLE alembic_version AS SELECT '9999' AS version_num"))
        with pytest.raises(ConfigurationError, match="9999"):
            upgrade_database(engine)
        engine.dispose()
