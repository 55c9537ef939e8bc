"""The one write path for items. Each function updates the search index too."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, datetime
from hashlib import sha256
from uuid import UUID, uuid5

from sqlalchemy import delete, func, select, update
from sqlalchemy.orm import Session, defer

from ninefold.groups.principals import (
    derive_directory_group_id,
    derive_person_id,
    derive_source_group_id,
)
from ninefold.items.models import MAX_TEXT_LENGTH, Item, StoredContact
from ninefold.items.schemas import Acl, IngestItem, Person, WriteStatus
from ninefold.search_index.writer import index_items, remove_principal, set_principals
from ninefold.sources.lock import lock_content
from ninefold.sources.models import Source


@dataclass(frozen=True)
class FileMetadata:
    content_hash: str
    size: int
    mime_type: str


@dataclass(frozen=True)
class ItemWrite:
    item: IngestItem
    file: FileMetadata | None = None


@dataclass(frozen=True)
class WriteResult:
    item_id: UUID
    external_id: str
    status: WriteStatus
    is_truncated: bool
    # The file's content changed, so its text and thumbnail have to be extracted.
    has_new_file: bool


def derive_item_id(source: Source, external_id: str) -> UUID:
    return uuid5(source.id, f"item:{external_id}")


def upsert_items(
    session: Session, source: Source, writes: Sequence[ItemWrite], *, accept_older: bool = False
) -> list[WriteResult]:
    """Apply `writes` in order. One with an older time is stale, unless `accept_older` is set."""
    lock_content(session, source.organisation_id)
    item_ids = [derive_item_id(source, write.item.external_id) for write in writes]
    items_by_id = _load_items(session, source.organisation_id, item_ids)

    results = []
    changed_items = {}
    for item_id, write in zip(item_ids, writes, strict=True):
        item = items_by_id.get(item_id)
        fingerprint = _compute_fingerprint(write)
        principal_ids = _derive_principal_ids(source, write.item.acl)
        if item is None:
            status = WriteStatus.CREATED
            item = items_by_id[item_id] = _create_item(source, item_id, write.item.external_id)
        elif write.item.modified_at < item.modified_at and not accept_older:
            status = WriteStatus.STALE
        elif (item.fingerprint, item.principal_ids) == (fingerprint, principal_ids):
            status = WriteStatus.UNCHANGED
        else:
            status = WriteStatus.UPDATED

        previous_content_hash = item.content_hash
        if status in (WriteStatus.CREATED, WriteStatus.UPDATED):
            item.fingerprint = fingerprint
            item.principal_ids = principal_ids
            _assign_fields(item, write.item)
            _assign_file(item, write.file)
            changed_items[item_id] = item
        results.append(
            WriteResult(
                item_id=item_id,
                external_id=write.item.external_id,
                status=status,
                is_truncated=len(write.item.body or "") > MAX_TEXT_LENGTH,
                has_new_file=item.content_hash not in (None, previous_content_hash),
            )
        )

    if changed_items:
        source.last_write_at = datetime.now(UTC)
        session.add_all(changed_items.values())
        session.flush()
        index_items(session, source.organisation_id, list(changed_items.values()))
    return results


def store_extraction(
    session: Session,
    organisation_id: UUID,
    item_id: UUID,
    content_hash: str,
    text: str,
    thumbnail_key: str | None,
) -> bool:
    """Store a file's text and thumbnail. Return False if the item no longer has that file."""
    lock_content(session, organisation_id)
    item = _load_items(session, organisation_id, [item_id]).get(item_id)
    if item is None or item.content_hash != content_hash:
        return False
    item.file_text = text[:MAX_TEXT_LENGTH]
    item.thumbnail_key = thumbnail_key
    session.flush()
    index_items(session, organisation_id, [item])
    return True


def delete_items(session: Session, source: Source, external_ids: Sequence[str]) -> list[UUID]:
    """Return the ids of the items that existed."""
    lock_content(session, source.organisation_id)
    statement = (
        delete(Item)
        .filter_by(organisation_id=source.organisation_id)
        .where(Item.id.in_(derive_item_id(source, external_id) for external_id in external_ids))
        .returning(Item.id)
    )
    deleted_ids = list(session.scalars(statement))
    if deleted_ids:
        source.last_write_at = datetime.now(UTC)
    return deleted_ids


def replace_acl(session: Session, source: Source, external_ids: Sequence[str], acl: Acl) -> None:
    """Change who may read the items, and nothing else about them."""
    lock_content(session, source.organisation_id)
    item_ids = [derive_item_id(source, external_id) for external_id in external_ids]
    principal_ids = _derive_principal_ids(source, acl)
    session.execute(
        update(Item)
        .filter_by(organisation_id=source.organisation_id)
        .where(Item.id.in_(item_ids))
        .values(principal_ids=principal_ids)
    )
    set_principals(session, source.organisation_id, item_ids, principal_ids)


def revoke_grants(session: Session, organisation_id: UUID, email: str) -> None:
    """Remove `email` from the ACL of every item."""
    lock_content(session, organisation_id)
    person_id = derive_person_id(organisation_id, email)
    session.execute(
        update(Item)
        .filter_by(organisation_id=organisation_id)
        .where(Item.principal_ids.contains([person_id]))
        .values(principal_ids=func.array_remove(Item.principal_ids, person_id))
        .execution_options(synchronize_session=False)
    )
    remove_principal(session, organisation_id, person_id)


def _load_items(
    session: Session, organisation_id: UUID, item_ids: Sequence[UUID]
) -> dict[UUID, Item]:
    statement = (
        select(Item)
        .filter_by(organisation_id=organisation_id)
        .where(Item.id.in_(item_ids))
        .options(defer(Item.body), defer(Item.file_text))
        .execution_options(populate_existing=True)
    )
    return {item.id: item for item in session.scalars(statement)}


def _compute_fingerprint(write: ItemWrite) -> bytes:
    fields_json = write.item.model_dump_json(exclude={"acl"})
    return sha256(f"{fields_json}{write.file!r}".encode()).digest()


def _derive_principal_ids(source: Source, acl: Acl) -> list[UUID]:
    organisation_id = source.organisation_id
    principal_ids = {
        *(derive_person_id(organisation_id, email) for email in acl.emails),
        *(derive_directory_group_id(organisation_id, name) for name in acl.directory_groups),
        *(derive_source_group_id(source.id, name) for name in acl.source_groups),
    }
    if acl.organisation:
        principal_ids.add(organisation_id)
    return sorted(principal_ids)


def _create_item(source: Source, item_id: UUID, external_id: str) -> Item:
    return Item(
        id=item_id,
        organisation_id=source.organisation_id,
        source_id=source.id,
        external_id=external_id,
        file_text="",
    )


def _assign_fields(item: Item, fields: IngestItem) -> None:
    item.app_id = fields.app_id
    item.type = fields.type
    item.title = fields.title
    item.body = (fields.body or "")[:MAX_TEXT_LENGTH]
    item.contacts = [
        _build_contact(item.organisation_id, person)
        for person in (fields.owner, *fields.participants)
    ]
    item.modified_at = fields.modified_at
    item.web_url = fields.web_url
    item.deep_link = fields.deep_link
    item.comment_count = fields.comment_count


def _assign_file(item: Item, file: FileMetadata | None) -> None:
    content_hash = file.content_hash if file else None
    if content_hash != item.content_hash:
        item.content_hash = content_hash
        item.file_text = ""
        item.thumbnail_key = None
    item.file_size = file.size if file else None
    item.mime_type = file.mime_type if file else None


def _build_contact(organisation_id: UUID, person: Person) -> StoredContact:
    if person.email is None:
        contact_id = uuid5(organisation_id, f"name:{person.name.casefold()}")
    else:
        contact_id = derive_person_id(organisation_id, person.email)
    return StoredContact(id=str(contact_id), name=person.name, email=person.email)
