"""Writes the search index. The caller holds the organisation's content lock."""

from collections.abc import Iterable, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import Update, cast, delete, func, select, update
from sqlalchemy.dialects.postgresql import REGCLASS, insert
from sqlalchemy.orm import Session

from ninefold.catalogue.apps import AppId
from ninefold.items.models import Item
from ninefold.search_index.entries import build_entry
from ninefold.search_index.models import IndexState, SearchEntry, get_partition_name
from ninefold.search_index.vocabulary import add_terms


def index_items(session: Session, organisation_id: UUID, items: Sequence[Item]) -> None:
    """Replace the entries of `items`, which must be flushed and not empty."""
    entries = [build_entry(item) for item in items]
    session.execute(
        delete(SearchEntry)
        .filter_by(organisation_id=organisation_id)
        .where(SearchEntry.item_id.in_(item.id for item in items))
    )
    session.execute(insert(SearchEntry), [entry.row for entry in entries])
    add_terms(session, organisation_id, set().union(*(entry.terms for entry in entries)))
    _advance_newest_time(session, organisation_id, max(item.modified_at for item in items))
    _flush_pending_lists(session, {item.app_id for item in items})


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


def _advance_newest_time(session: Session, organisation_id: UUID, time: datetime) -> None:
    session.execute(
        insert(IndexState)
        .values(organisation_id=organisation_id, newest_time=time)
        .on_conflict_do_update(
            index_elements=[IndexState.organisation_id],
            set_={"newest_time": time},
            where=IndexState.newest_time < time,
        )
    )


def _update_entries(session: Session, statement: Update) -> None:
    _flush_pending_lists(session, set(session.scalars(statement.returning(SearchEntry.app_id))))


def _flush_pending_lists(session: Session, app_ids: Iterable[AppId]) -> None:
    """Merge new entries into the GIN tree. Every scan would otherwise read all of them."""
    for app_id in app_ids:
        index_name = f"{get_partition_name(app_id)}_gin"
        session.execute(select(func.gin_clean_pending_list(cast(index_name, REGCLASS))))
