"""Loads items for a caller. No other code reads an item on a member's behalf."""

from collections.abc import Sequence
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import text
from sqlalchemy.orm import Session

from ninefold.accounts.schemas import Caller
from ninefold.catalogue.apps import list_app_ids
from ninefold.errors import NotFoundError
from ninefold.groups.principals import CALLER_PRINCIPALS_SQL, build_caller_parameters
from ninefold.items.models import StoredContact


class ReadableItem(NamedTuple):
    """The columns of an item that a member may see. A page of these loads faster than models."""

    id: str
    organisation_id: UUID
    app_id: str
    type: str
    title: str
    body: str
    file_text: str
    contacts: list[StoredContact]
    modified_at: datetime
    web_url: str | None
    deep_link: str | None
    comment_count: int | None
    file_size: int | None
    mime_type: str | None
    thumbnail_key: str | None


_SELECT_READABLE_ITEMS = text(f"""
    SELECT CAST(id AS text), {", ".join(ReadableItem._fields[1:])} FROM items
    WHERE organisation_id = :organisation_id
        AND id = ANY(CAST(string_to_array(:item_ids, ' ') AS uuid[]))
        AND app_id = ANY(string_to_array(:app_ids, ' '))
        AND principal_ids && {CALLER_PRINCIPALS_SQL}
""")


def list_readable_items(
    session: Session, caller: Caller, item_ids: Sequence[str]
) -> list[ReadableItem]:
    """Return those of `item_ids` that `caller` may read now, in the same order."""
    parameters = build_caller_parameters(caller) | {
        "item_ids": " ".join(item_ids),
        "app_ids": " ".join(list_app_ids(caller.role)),
    }
    rows = session.connection().execute(_SELECT_READABLE_ITEMS, parameters).all()
    items_by_id = {item.id: item for item in map(ReadableItem._make, rows)}
    return [items_by_id[item_id] for item_id in item_ids if item_id in items_by_id]


def get_readable_item(session: Session, caller: Caller, item_id: str) -> ReadableItem:
    """Raise the same NotFoundError for a malformed id, a missing item and a forbidden one."""
    try:
        item_ids = [str(UUID(item_id))]
    except ValueError:
        item_ids = []
    items = list_readable_items(session, caller, item_ids)
    if not items:
        raise NotFoundError("This item is no longer available.")
    return items[0]
