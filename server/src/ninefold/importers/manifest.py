"""Tracks which items each file under an imported path holds."""

import os
from collections.abc import Collection, Mapping, Sequence
from dataclasses import asdict, dataclass
from pathlib import Path
from uuid import UUID, uuid5

from sqlalchemy import ARRAY, Uuid, any_, delete, exists, func, literal, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from ninefold.importers.models import ManifestEntry, ManifestFile
from ninefold.importers.records import AclKind
from ninefold.sources.lock import lock_content
from ninefold.sources.models import Source


@dataclass(frozen=True)
class NewEntry:
    file_id: UUID
    external_id: str
    acl_kind: AclKind


class Manifest:
    """The manifest of one path of a source.

    It changes in the same transactions as the items, so a run may be interrupted at any point.
    """

    def __init__(self, session: Session, source: Source, path: Path) -> None:
        self._session = session
        self._path_id = _derive_id(source.id, path)
        self._source_key = {"organisation_id": source.organisation_id, "source_id": source.id}
        self._path_key = {**self._source_key, "path_id": self._path_id}

    def derive_file_id(self, file_name: str) -> UUID:
        return _derive_id(self._path_id, file_name)

    def start_run(self, signatures_by_file_id: Mapping[UUID, bytes]) -> set[UUID]:
        """Return the ids of the unchanged files, and mark the entries of all others as stale."""
        lock_content(self._session, self._source_key["organisation_id"])
        rows = self._session.execute(
            select(ManifestFile.id, ManifestFile.signature).filter_by(**self._path_key)
        ).all()
        unchanged_ids = {
            file_id
            for file_id, signature in rows
            if signature is not None and signature == signatures_by_file_id.get(file_id)
        }
        changed_ids = [row.id for row in rows if row.id not in unchanged_ids]
        self._session.execute(
            update(ManifestEntry)
            .filter_by(**self._path_key)
            .where(ManifestEntry.file_id == any_(literal(changed_ids, ARRAY(Uuid))))
            .values(is_stale=True)
            .execution_options(synchronize_session=False)
        )
        unread_ids = {*changed_ids, *signatures_by_file_id} - unchanged_ids
        self.store_signatures(dict.fromkeys(unread_ids))
        return unchanged_ids

    def store_signatures(self, signatures_by_file_id: Mapping[UUID, bytes | None]) -> None:
        if not signatures_by_file_id:
            return
        statement = insert(ManifestFile).values(**self._path_key)
        self._session.connection().execute(
            statement.on_conflict_do_update(
                index_elements=["id", "organisation_id"],
                set_={"signature": statement.excluded.signature},
            ),
            [
                {"id": file_id, "signature": signature}
                for file_id, signature in signatures_by_file_id.items()
            ],
        )

    def store_entries(self, entries: Collection[NewEntry]) -> None:
        statement = insert(ManifestEntry).values(is_stale=False, **self._path_key)
        self._session.connection().execute(
            statement.on_conflict_do_update(
                index_elements=["file_id", "organisation_id", "external_id"],
                set_={"is_stale": False, "acl_kind": statement.excluded.acl_kind},
            ),
            [asdict(entry) for entry in entries],
        )

    def count_current_items(self) -> int:
        statement = select(func.count(ManifestEntry.external_id.distinct())).filter_by(
            is_stale=False, **self._path_key
        )
        return self._session.execute(statement).scalar_one()

    def find_current_ids(self, external_ids: Sequence[str]) -> set[str]:
        """Return those of `external_ids` that this run has read, or an unchanged file holds."""
        statement = (
            select(ManifestEntry.external_id)
            .filter_by(is_stale=False, **self._path_key)
            .where(ManifestEntry.external_id.in_(external_ids))
        )
        return set(self._session.scalars(statement))

    def list_stale_ids(self) -> Sequence[str]:
        statement = select(ManifestEntry.external_id).filter_by(is_stale=True, **self._path_key)
        return self._session.scalars(statement.distinct()).all()

    def remove_stale_entries(self, external_ids: Sequence[str]) -> list[str]:
        """Return those of `external_ids` that no file of the source holds afterwards."""
        lock_content(self._session, self._source_key["organisation_id"])
        has_external_id = ManifestEntry.external_id.in_(external_ids)
        self._session.execute(
            delete(ManifestEntry).filter_by(is_stale=True, **self._path_key).where(has_external_id)
        )
        remaining_ids = self._session.scalars(
            select(ManifestEntry.external_id).filter_by(**self._source_key).where(has_external_id)
        )
        return sorted(set(external_ids).difference(remaining_ids))

    def remove_from_every_path(self, external_id: str) -> None:
        self._session.execute(
            delete(ManifestEntry).filter_by(external_id=external_id, **self._source_key)
        )

    def remove_unused_files(self) -> None:
        has_entries = exists().where(
            ManifestEntry.organisation_id == ManifestFile.organisation_id,
            ManifestEntry.file_id == ManifestFile.id,
        )
        self._session.execute(
            delete(ManifestFile).filter_by(signature=None, **self._path_key).where(~has_entries)
        )


def _derive_id(namespace: UUID, path: Path | str) -> UUID:
    # A file name need not be valid UTF-8.
    return uuid5(namespace, os.fsencode(path).hex())
