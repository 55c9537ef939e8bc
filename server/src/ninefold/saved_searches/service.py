from collections.abc import Collection, Sequence
from datetime import UTC, datetime

from sqlalchemy import select
from sqlalchemy.orm import Session

from ninefold.accounts.schemas import Caller
from ninefold.accounts.service import lock_email
from ninefold.errors import ConflictError, NotFoundError
from ninefold.items.contacts import resolve_contacts
from ninefold.saved_searches import models
from ninefold.saved_searches.schemas import (
    MAX_NAME_LENGTH,
    NewMatchCount,
    SavedSearch,
    SavedSearchCreate,
    SavedSearchUpdate,
)
from ninefold.search.schemas import SearchFilters
from ninefold.search.service import NewMatchQuery, count_new_matches

MAX_SAVED_SEARCHES = 50


def list_saved_searches(session: Session, caller: Caller) -> list[SavedSearch]:
    return _describe_searches(session, caller, _load_rows(session, caller))


def create_saved_search(session: Session, caller: Caller, search: SavedSearchCreate) -> SavedSearch:
    rows = _lock_rows(session, caller)
    if len(rows) >= MAX_SAVED_SEARCHES:
        raise ConflictError(
            f"You can save up to {MAX_SAVED_SEARCHES} searches. Delete one to save another.",
            code="saved_search_limit_reached",
        )
    row = models.SavedSearch(
        organisation_id=caller.organisation_id,
        user_id=caller.user_id,
        name=_make_name_unique(search.name, {row.name for row in rows}),
        query=search.query,
        filters=search.filters.model_dump(mode="json"),
        created_at=search.created_at,
        last_run_at=search.last_run_at,
    )
    session.add(row)
    session.flush()
    return _describe_searches(session, caller, [row])[0]


def update_saved_search(
    session: Session, caller: Caller, search_id: str, update: SavedSearchUpdate
) -> SavedSearch:
    rows = _lock_rows(session, caller)
    row = _get_row(rows, search_id)
    if update.name is not None:
        other_names = {other.name for other in rows if other is not row}
        row.name = _make_name_unique(update.name, other_names)
    if update.mark_as_run:
        row.last_run_at = datetime.now(UTC)
    elif update.last_run_at is not None:
        row.last_run_at = update.last_run_at
    return _describe_searches(session, caller, [row])[0]


def delete_saved_search(session: Session, caller: Caller, search_id: str) -> None:
    session.delete(_get_row(_lock_rows(session, caller), search_id))


def list_new_match_counts(session: Session, caller: Caller, time_zone: str) -> list[NewMatchCount]:
    """Count each search's matches that were modified since it last ran, or else was saved."""
    rows = _load_rows(session, caller)
    queries = [
        NewMatchQuery(
            query=row.query,
            filters=SearchFilters.model_validate(row.filters),
            since=row.last_run_at or row.created_at,
        )
        for row in rows
    ]
    counts = count_new_matches(session, caller, queries, time_zone)
    return [
        NewMatchCount(saved_search_id=row.id, new_match_count=count)
        for row, count in zip(rows, counts, strict=True)
    ]


def _load_rows(session: Session, caller: Caller) -> Sequence[models.SavedSearch]:
    return session.scalars(
        select(models.SavedSearch)
        .filter_by(organisation_id=caller.organisation_id, user_id=caller.user_id)
        .order_by(models.SavedSearch.created_at.desc(), models.SavedSearch.id)
    ).all()


def _lock_rows(session: Session, caller: Caller) -> Sequence[models.SavedSearch]:
    """Load the rows for a write, which the member's other writes then wait for."""
    lock_email(session, caller.email)
    return _load_rows(session, caller)


def _get_row(rows: Sequence[models.SavedSearch], search_id: str) -> models.SavedSearch:
    for row in rows:
        if str(row.id) == search_id:
            return row
    raise NotFoundError("This saved search no longer exists.")


def _make_name_unique(name: str, existing_names: Collection[str]) -> str:
    unique_name = name
    suffix_number = 2
    while unique_name in existing_names:
        suffix = f" ({suffix_number})"
        unique_name = name[: MAX_NAME_LENGTH - len(suffix)].rstrip() + suffix
        suffix_number += 1
    return unique_name


def _describe_searches(
    session: Session, caller: Caller, rows: Sequence[models.SavedSearch]
) -> list[SavedSearch]:
    searches = [SavedSearch.model_validate(row, from_attributes=True) for row in rows]
    contact_ids = {contact_id for search in searches for contact_id in search.filters.contact_ids}
    contacts = resolve_contacts(session, caller, list(contact_ids))
    contacts_by_id = {contact.id: contact for contact in contacts}
    for search in searches:
        search.contacts = [
            contacts_by_id[contact_id]
            for contact_id in search.filters.contact_ids
            if contact_id in contacts_by_id
        ]
    return searches
