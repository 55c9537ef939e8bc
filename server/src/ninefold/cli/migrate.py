import typer

from ninefold.cli.context import open_engine
from ninefold.migrations.runner import upgrade_database


def migrate_database() -> None:
    """Create or upgrade the database's tables."""
    with open_engine(check_schema=False) as engine:
        upgrade_database(engine)
    typer.echo("The database schema is up to date.")
