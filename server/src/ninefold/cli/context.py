"""What commands share: the database and the `--organisation` option."""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import Annotated

import typer
from sqlalchemy import Engine
from sqlalchemy.orm import Session

from ninefold.accounts.models import Organisation
from ninefold.accounts.service import resolve_organisation
from ninefold.config import DatabaseConfig, load_config
from ninefold.database import create_database_engine
from ninefold.migrations.runner import require_current_schema

OrganisationOption = Annotated[
    str | None,
    typer.Option(
        "--organisation",
        metavar="DOMAIN",
        help="The organisation's domain. Optional while there is only one.",
    ),
]


@contextmanager
def open_engine(*, check_schema: bool = True) -> Iterator[Engine]:
    engine = create_database_engine(load_config(DatabaseConfig).database_url)
    try:
        if check_schema:
            require_current_schema(engine)
        yield engine
    finally:
        engine.dispose()


@contextmanager
def open_session() -> Iterator[Session]:
    """Yield a session, and commit it unless the block raises."""
    with open_engine() as engine, Session(engine, expire_on_commit=False) as session:
        yield session
        session.commit()


@contextmanager
def open_organisation(domain: str | None) -> Iterator[tuple[Session, Organisation]]:
    """Like `open_session`, with the organisation that `--organisation` selects."""
    with open_session() as session:
        yield session, resolve_organisation(session, domain)
