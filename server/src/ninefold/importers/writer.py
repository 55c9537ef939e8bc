"""Writes the records of one run, in batches, through the same services as the push API."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy.orm import Session

from ninefold.importers.conversion import convert_external_id
from ninefold.importers.manifest import Manifest, NewEntry
from ninefold.importers.records import ExcludedRecord, FailedRecord, ImportedFile, SkippedRecord
from ninefold.importers.summary import ImportSummary, Notice
from ninefold.items.models import MAX_TEXT_LENGTH
from ninefold.items.schemas import IngestItem, WriteStatus
from ninefold.items.service import ItemWrite, WriteResult, upsert_items
from ninefold.media.service import delete_items_with_media, store_file
from ninefold.media.storage import MediaStorage
from ninefold.sources.models import Source

_MAX_BATCH_ITEM_COUNT = 250
_MAX_BATCH_CHARACTER_COUNT = 2_000_000


@dataclass(frozen=True)
class PendingItem:
    record_name: str
    item: IngestItem
    file: ImportedFile | None
    manifest_entry: NewEntry


class ImportWriter:
    """Each commit holds items together with their manifest entries.

    The first record with an id replaces the stored item whatever its time. Among further records
    with that id under the same path, the newest wins.
    """

    def __init__(
        self, session: Session, storage: MediaStorage, source: Source, manifest: Manifest
    ) -> None:
        self.summary = ImportSummary()
        self._session = session
        self._storage = storage
        self._source = source
        self._manifest = manifest
        self._batch: list[PendingItem] = []
        self._batch_character_count = 0
        self._pending_signatures: dict[UUID, bytes] = {}
        self._excluded_ids: set[str] = set()
        self._failed_ids: set[str] = set()
        self._has_unidentified_failure = False

    def start_run(self, signatures_by_file_id: Mapping[UUID, bytes]) -> set[UUID]:
        """Return the ids of the files that need not be read, and count their items as unchanged."""
        unchanged_file_ids = self._manifest.start_run(signatures_by_file_id)
        self._session.commit()
        self.summary.item_counts[WriteStatus.UNCHANGED] = self._manifest.count_current_items()
        return unchanged_file_ids

    def write_item(self, pending: PendingItem) -> None:
        if pending.item.external_id in self._excluded_ids:
            return
        if pending.file is not None:
            self._write_file(pending, pending.file)
            return
        self._batch.append(pending)
        self._batch_character_count += len(pending.item.body or "")
        self._flush_if_full()

    def complete_file(self, file_id: UUID, signature: bytes) -> None:
        """Let later runs skip the file, once its items are committed."""
        self._pending_signatures[file_id] = signature
        self._flush_if_full()

    def skip_record(self, record: SkippedRecord) -> None:
        if isinstance(record, FailedRecord):
            self._report_failure(record)
        else:
            self._exclude_record(record)

    def flush_batch(self) -> None:
        if self._batch:
            originals, duplicates = self._split_duplicates(self._batch)
            self._upsert_items(originals, are_duplicates=False)
            self._upsert_items(duplicates, are_duplicates=True)
            self._manifest.store_entries({pending.manifest_entry for pending in self._batch})
        self._manifest.store_signatures(self._pending_signatures)
        self._session.commit()
        self._batch, self._batch_character_count, self._pending_signatures = [], 0, {}

    def delete_missing_items(self) -> None:
        """Delete the items that the path no longer has, unless the input may be incomplete."""
        has_records = self.summary.item_counts.total() or self._excluded_ids
        is_input_complete = has_records and not self._has_unidentified_failure
        stale_ids = sorted(set(self._manifest.list_stale_ids()) - self._failed_ids)
        for start in range(0, len(stale_ids), _MAX_BATCH_ITEM_COUNT):
            external_ids = stale_ids[start : start + _MAX_BATCH_ITEM_COUNT]
            if is_input_complete:
                self._delete_items(self._manifest.remove_stale_entries(external_ids))
                self._session.commit()
            else:
                moved_ids = self._manifest.find_current_ids(external_ids)
                self.summary.undeleted_count += len(external_ids) - len(moved_ids)
        self._manifest.remove_unused_files()
        self._session.commit()

    def _report_failure(self, record: FailedRecord) -> None:
        self.summary.failed_records.append(Notice(record.name, record.cause))
        if record.external_id is None:
            self._has_unidentified_failure = True
        else:
            self._failed_ids.add(convert_external_id(record.external_id))

    def _exclude_record(self, record: ExcludedRecord) -> None:
        """Delete the record's item, even if another file or path still holds it as published."""
        self.summary.excluded_records.append(Notice(record.name, record.cause))
        if record.external_id is None:
            return
        external_id = convert_external_id(record.external_id)
        self._excluded_ids.add(external_id)
        self._batch = [other for other in self._batch if other.item.external_id != external_id]
        self._delete_items([external_id])
        self._manifest.remove_from_every_path(external_id)
        self._session.commit()

    def _flush_if_full(self) -> None:
        if (
            max(len(self._batch), len(self._pending_signatures)) >= _MAX_BATCH_ITEM_COUNT
            or self._batch_character_count >= _MAX_BATCH_CHARACTER_COUNT
        ):
            self.flush_batch()

    def _split_duplicates(
        self, batch: Sequence[PendingItem]
    ) -> tuple[list[PendingItem], list[PendingItem]]:
        seen_ids = self._manifest.find_current_ids([pending.item.external_id for pending in batch])
        originals, duplicates = [], []
        for pending in batch:
            if pending.item.external_id in seen_ids:
                duplicates.append(pending)
            else:
                originals.append(pending)
                seen_ids.add(pending.item.external_id)
        return originals, duplicates

    def _upsert_items(self, batch: Sequence[PendingItem], *, are_duplicates: bool) -> None:
        if not batch:
            return
        writes = [ItemWrite(pending.item) for pending in batch]
        results = upsert_items(self._session, self._source, writes, accept_older=not are_duplicates)
        for pending, result in zip(batch, results, strict=True):
            self._count_result(pending, result, is_duplicate=are_duplicates)

    def _write_file(self, pending: PendingItem, file: ImportedFile) -> None:
        is_duplicate = bool(self._manifest.find_current_ids([pending.item.external_id]))
        stored_file = store_file(
            self._session,
            self._storage,
            self._source,
            pending.item,
            pending.item.title,
            file.content,
            declared_mime_type=file.declared_mime_type,
            accept_older=not is_duplicate,
        )
        self._count_result(pending, stored_file.write_result, is_duplicate=is_duplicate)
        if stored_file.failure_reason:
            self.summary.add_extraction_failure(
                pending.item.external_id, stored_file.failure_reason
            )
        self._manifest.store_entries([pending.manifest_entry])
        self._session.commit()

    def _count_result(
        self, pending: PendingItem, result: WriteResult, *, is_duplicate: bool
    ) -> None:
        if not is_duplicate:
            self.summary.item_counts[result.status] += 1
        elif result.status is WriteStatus.UNCHANGED:
            self.summary.duplicate_count += 1
        else:
            cause = f"another record has the id {result.external_id}; only the newest is indexed"
            self.summary.excluded_records.append(Notice(pending.record_name, cause))
        if result.is_truncated:
            cause = f"only the first {MAX_TEXT_LENGTH:,} characters are indexed"
            self.summary.partly_indexed_items.append(Notice(pending.record_name, cause))

    def _delete_items(self, external_ids: Sequence[str]) -> None:
        self.summary.deleted_count += delete_items_with_media(
            self._session, self._storage, self._source, external_ids
        )
