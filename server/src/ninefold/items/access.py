"""Loads items for a caller. No other code reads an item on a member's behalf."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, select
from sqlalchemy.orm import Session, defer

from ninefold.accounts.schemas import Caller
from ninefold.catalogue.apps import list_app_ids
from ninefold.errors import NotFoundError
from ninefold.groups.service import list_principal_ids
from ninefold.items.models import Item

_SELECT_READABLE_ITEMS = (
    select(Item)
    .where(
        Item.organisation_id == bindparam("organisation_id"),
        Item.id == any_(bindparam("item_ids", type_=ARRAY(Uuid))),
        Item.principal_ids.overlap(bindparam("principal_ids")),
    )
    .options(defer(Item.principal_ids))
)


def list_readable_items(
    session: Session, caller: Caller, principal_ids: Sequence[UUID], item_ids: Sequence[UUID]
) -> list[Item]:
    """Return those of `item_ids` that `caller` may read now, in the same order."""
    parameters = {
        "organisation_id": caller.organisation_id,
        "item_ids": item_ids,
        "principal_ids": principal_ids,
    }
    app_ids = list_app_ids(caller.role)
    items = session.scalars(_SELECT_READABLE_ITEMS, parameters)
    items_by_id = {item.id: item for item in items if item.app_id in app_ids}
    return [items_by_id[item_id] for item_id in item_ids if item_id in items_by_id]


def get_readable_item(session: Session, caller: Caller, item_id: str) -> Item:
    """Raise the same NotFoundError for a malformed id, a missing item and a forbidden one."""
    try:
        item_ids = [UUID(item_id)]
    except ValueError:
        item_ids = []
    items = list_readable_items(session, caller, list_principal_ids(session, caller), item_ids)
    if not items:
        raise NotFoundError("This item is no longer available.")
    return items[0]
