"""Writes the search index. The caller holds the organisation's content lock."""

from collections.abc import Sequence
from typing import cast
from uuid import UUID

import psycopg
from sqlalchemy import Update, delete, func, update
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

from ninefold.items.models import Item
from ninefold.search_index.entries import build_entry
from ninefold.search_index.merging import merge_pending_lists, raise_merge_limits
from ninefold.search_index.models import SearchEntry
from ninefold.search_index.statistics import record_items
from ninefold.search_index.vocabulary import add_terms

_COLUMN_NAMES = SearchEntry.__table__.columns.keys()
_COPY_ENTRIES = f"COPY {SearchEntry.__tablename__} ({', '.join(_COLUMN_NAMES)}) FROM STDIN"


def index_items(session: Session, organisation_id: UUID, items: Sequence[Item]) -> None:
    """Replace the entries of `items`, which must be flushed and not empty."""
    session.execute(
        delete(SearchEntry)
        .filter_by(organisation_id=organisation_id)
        .where(SearchEntry.item_id.in_(item.id for item in items))
    )
    raise_merge_limits(session)
    term_sets = _copy_entries(session, items)
    add_terms(session, organisation_id, term_sets)
    record_items(session, organisation_id, items)
    merge_pending_lists(session, {item.app_id for item in items})


def set_principals(
    session: Session, organisation_id: UUID, item_ids: Sequence[UUID], principal_ids: list[UUID]
) -> None:
    _update_entries(
        session,
        update(SearchEntry)
        .filter_by(organisation_id=organisation_id)
        .where(SearchEntry.item_id.in_(item_ids))
        .values(principal_ids=principal_ids),
    )


def remove_principal(session: Session, organisation_id: UUID, principal_id: UUID) -> None:
    _update_entries(
        session,
        update(SearchEntry)
        .filter_by(organisation_id=organisation_id)
        .where(SearchEntry.principal_ids.contains([principal_id]))
        .values(principal_ids=func.array_remove(SearchEntry.principal_ids, principal_id)),
    )


def _copy_entries(session: Session, items: Sequence[Item]) -> list[set[str]]:
    """Return the terms of `items`. PostgreSQL stores each entry while the next is built."""
    # No other statement can run during COPY, so deferred columns are loaded first.
    texts = [item.text for item in items]
    term_sets = []
    connection = cast(psycopg.Connection, session.connection().connection.driver_connection)
    try:
        with connection.cursor() as cursor, cursor.copy(_COPY_ENTRIES) as copy:
            for item, text in zip(items, texts, strict=True):
                entry = build_entry(item, text)
                copy.write_row([entry.row[name] for name in _COLUMN_NAMES])
                term_sets.append(entry.terms)
    except psycopg.OperationalError as error:
        # Callers handle an outage as SQLAlchemy reports it.
        raise OperationalError(_COPY_ENTRIES, None, error) from error
    return term_sets


def _update_entries(session: Session, statement: Update) -> None:
    merge_pending_lists(session, set(session.scalars(statement.returning(SearchEntry.app_id))))
