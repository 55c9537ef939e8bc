"""The people in items. A member's name comes from their account, anyone else's from the item."""

from collections.abc import Mapping, Sequence
from uuid import UUID

from sqlalchemy.orm import Session

from ninefold.accounts.schemas import Caller
from ninefold.catalogue.apps import list_app_ids
from ninefold.contacts.schemas import Contact
from ninefold.contacts.service import find_members
from ninefold.items.access import ReadableItem, list_readable_items
from ninefold.search_index.criteria import IndexFilter
from ninefold.search_index.reader import IndexReader


def find_named_members(
    session: Session, organisation_id: UUID, items: Sequence[ReadableItem]
) -> dict[str, Contact]:
    """Return the members among the owners and participants of `items`, by contact id."""
    contact_ids = {contact["id"] for item in items for contact in item.contacts}
    return find_members(session, organisation_id, contact_ids)


def list_item_contacts(
    items: Sequence[ReadableItem], members: Mapping[str, Contact]
) -> list[Contact]:
    """Return the owners of `items`, then their participants, each once."""
    owners = [item.contacts[0] for item in items]
    participants = [contact for item in items for contact in item.contacts[1:]]
    contacts: dict[str, Contact] = {}
    for stored in owners + participants:
        if stored["id"] not in contacts:
            contacts[stored["id"]] = members.get(stored["id"]) or Contact.model_validate(stored)
    return list(contacts.values())


def resolve_contacts(
    session: Session, caller: Caller, contact_ids: Sequence[UUID]
) -> list[Contact]:
    """Return those of `contact_ids` that are members, or are in an item that `caller` can read."""
    members = find_members(session, caller.organisation_id, map(str, contact_ids))
    contacts = {member.id: member for member in members.values()}
    if external_ids := set(contact_ids) - contacts.keys():
        app_ids = list_app_ids(caller.role)
        item_ids = IndexReader(session, caller).find_sample_item_ids(
            [IndexFilter(app_ids, [contact_id]) for contact_id in external_ids]
        )
        for contact in list_item_contacts(list_readable_items(session, caller, item_ids), members):
            contacts[contact.id] = contact
    return [contacts[contact_id] for contact_id in contact_ids if contact_id in contacts]
