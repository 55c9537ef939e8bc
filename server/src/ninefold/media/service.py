"""Writes and deletions of items together with their extraction jobs and media."""

import hashlib
import os
from collections.abc import Sequence
from dataclasses import dataclass
from typing import BinaryIO
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, delete, event, func, select
from sqlalchemy.orm import Session

from ninefold.items.models import Item
from ninefold.items.schemas import IngestItem, WriteStatus
from ninefold.items.service import (
    FileMetadata,
    ItemWrite,
    WriteResult,
    delete_items,
    derive_item_id,
    upsert_items,
)
from ninefold.media.extraction.result import FailureReason
from ninefold.media.formats import get_file_format
from ninefold.media.jobs import ENQUEUE_TIMEOUT
from ninefold.media.limits import MAX_FILE_BYTES
from ninefold.media.models import ExtractionJob, JobStatus
from ninefold.media.queue import JobKey
from ninefold.media.storage import MediaKind, MediaStorage
from ninefold.sources.lock import lock_content
from ninefold.sources.models import Source
from ninefold.sources.service import delete_source

# The entry of `Session.info` that lists the jobs whose media the commit deletes.
_DELETED_JOBS = "deleted_extraction_jobs"


@dataclass(frozen=True)
class StoredFile:
    write_result: WriteResult
    # The pending job, which the caller runs or enqueues after committing.
    job_key: JobKey | None = None
    failure_reason: str | None = None


def store_file(
    session: Session,
    storage: MediaStorage,
    source: Source,
    item: IngestItem,
    file_name: str,
    content: BinaryIO,
    *,
    declared_mime_type: str | None = None,
    accept_older: bool = False,
) -> StoredFile:
    """Upsert `item` with the seekable `content`, and create its extraction job if it needs one.

    Content over `MAX_FILE_BYTES` is not read. Its item is stored with a failed job.
    """
    file_format = get_file_format(file_name, declared_mime_type)
    metadata = _read_metadata(content, file_format.mime_type)
    [result] = upsert_items(session, source, [ItemWrite(item, metadata)], accept_older=accept_older)
    if result.status == WriteStatus.STALE:
        return StoredFile(result)

    item_key = {"organisation_id": source.organisation_id, "item_id": result.item_id}
    job = session.scalar(select(ExtractionJob).filter_by(**item_key))
    if job and (result.has_new_file or _needs_new_upload(storage, job)):
        _delete_jobs(session, storage, source.organisation_id, Item.id == result.item_id)
        job = None
    if file_format.extractor is None:
        return StoredFile(result)

    if job is None:
        is_oversized = metadata.size > MAX_FILE_BYTES
        job = ExtractionJob(
            **item_key,
            id=uuid4(),
            content_hash=metadata.content_hash,
            extractor=file_format.extractor,
            status=JobStatus.FAILED if is_oversized else JobStatus.PENDING,
            failure_reason=FailureReason.FILE_SIZE if is_oversized else None,
            retry_at=func.now() + ENQUEUE_TIMEOUT,
        )
        if not is_oversized:
            content.seek(0)
            storage.write_file(MediaKind.UPLOAD, job.key, content)
        session.add(job)
        session.flush()
    is_pending = job.status == JobStatus.PENDING
    return StoredFile(result, job.key if is_pending else None, job.failure_reason)


def store_items(
    session: Session, storage: MediaStorage, source: Source, items: Sequence[IngestItem]
) -> list[WriteResult]:
    """Upsert `items` without files. One that had a file loses it, and its media."""
    results = upsert_items(session, source, [ItemWrite(item) for item in items])
    updated_ids = [result.item_id for result in results if result.status == WriteStatus.UPDATED]
    if updated_ids:
        _delete_jobs(session, storage, source.organisation_id, Item.id.in_(updated_ids))
    return results


def delete_items_with_media(
    session: Session, storage: MediaStorage, source: Source, external_ids: Sequence[str]
) -> int:
    """Return the number of items that existed."""
    item_ids = [derive_item_id(source, external_id) for external_id in external_ids]
    _delete_jobs(session, storage, source.organisation_id, Item.id.in_(item_ids))
    return len(delete_items(session, source, external_ids))


def delete_source_with_media(session: Session, storage: MediaStorage, source: Source) -> None:
    _delete_jobs(session, storage, source.organisation_id, Item.source_id == source.id)
    delete_source(session, source)


def _read_metadata(content: BinaryIO, mime_type: str) -> FileMetadata:
    size = content.seek(0, os.SEEK_END)
    content.seek(0)
    # The type is hashed too, so that correcting a file's extension extracts it again.
    digest = hashlib.sha256(f"{mime_type}:{size}:".encode())
    if size <= MAX_FILE_BYTES:
        while chunk := content.read(2**20):
            digest.update(chunk)
    return FileMetadata(digest.hexdigest(), size, mime_type)


def _needs_new_upload(storage: MediaStorage, job: ExtractionJob) -> bool:
    """Return whether `job` has a fault that may be transient."""
    if job.status == JobStatus.PENDING:
        return not storage.get_path(MediaKind.UPLOAD, job.key).exists()
    return job.failure_reason in (FailureReason.CRASH, FailureReason.MISSING)


def _delete_jobs(
    session: Session, storage: MediaStorage, organisation_id: UUID, item_filter: ColumnElement[bool]
) -> None:
    """Delete the jobs of the matching items now, and their media when `session` commits."""
    lock_content(session, organisation_id)
    item_ids = select(Item.id).filter_by(organisation_id=organisation_id).where(item_filter)
    job_ids = session.scalars(
        delete(ExtractionJob)
        .filter_by(organisation_id=organisation_id)
        .where(ExtractionJob.item_id.in_(item_ids))
        .returning(ExtractionJob.id)
    )
    deleted_jobs = session.info.setdefault(_DELETED_JOBS, [])
    deleted_jobs.extend((storage, JobKey(organisation_id, job_id)) for job_id in job_ids)


@event.listens_for(Session, "after_commit")
def _delete_media_after_commit(session: Session) -> None:
    if session.in_nested_transaction():
        return
    for storage, job_key in session.info.pop(_DELETED_JOBS, []):
        for kind in MediaKind:
            storage.delete_file(kind, job_key)


@event.listens_for(Session, "after_rollback")
def _keep_media_after_rollback(session: Session) -> None:
    session.info.pop(_DELETED_JOBS, None)
