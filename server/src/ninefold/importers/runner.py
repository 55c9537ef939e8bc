"""Runs an importer: skips unchanged files, writes the rest, deletes, then extracts text."""

import hashlib
import os
from collections.abc import Iterator, Sequence
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from dataclasses import dataclass
from enum import StrEnum
from functools import partial
from importlib.metadata import version
from uuid import UUID

from pydantic import ValidationError
from rich.progress import Progress, TaskID
from sqlalchemy import Engine, func, select
from sqlalchemy.orm import Session

from ninefold.errors import ConflictError
from ninefold.importers.calendar.importer import list_calendar_inputs
from ninefold.importers.chat.importer import list_chat_inputs
from ninefold.importers.conversion import convert_item
from ninefold.importers.errors import describe_error
from ninefold.importers.files import list_file_inputs
from ninefold.importers.mail.importer import list_mail_inputs
from ninefold.importers.manifest import Manifest, NewEntry
from ninefold.importers.posts.importer import list_post_inputs
from ninefold.importers.records import (
    FailedRecord,
    ImportedItem,
    Importer,
    ImportInput,
    InputFile,
    PrivateGroup,
    ReadOptions,
    Record,
    SkippedRecord,
)
from ninefold.importers.settings import apply_private_group, apply_settings
from ninefold.importers.summary import ImportSummary
from ninefold.importers.writer import ImportWriter, PendingItem
from ninefold.items.schemas import Acl, Person
from ninefold.media.jobs import list_pending_jobs, run_extraction_job
from ninefold.media.storage import MediaStorage
from ninefold.search_index.merging import merge_in_background
from ninefold.sources.models import Source
from ninefold.sources.service import create_source, find_source

_MAX_CONCURRENT_EXTRACTIONS = 8


class ImporterName(StrEnum):
    MAIL = "mail"
    CALENDAR = "calendar"
    CHAT = "chat"
    POSTS = "posts"
    FILES = "files"


_IMPORTERS: dict[ImporterName, Importer] = {
    ImporterName.MAIL: list_mail_inputs,
    ImporterName.CALENDAR: list_calendar_inputs,
    ImporterName.CHAT: list_chat_inputs,
    ImporterName.POSTS: list_post_inputs,
    ImporterName.FILES: list_file_inputs,
}


@dataclass(frozen=True)
class ImportRequest:
    organisation_id: UUID
    source_name: str
    importer_name: ImporterName
    options: ReadOptions
    acl: Acl
    is_replacing_acl: bool = False
    owner_email: str | None = None


def run_import(
    engine: Engine, storage: MediaStorage, request: ImportRequest, progress: Progress
) -> ImportSummary:
    """Return once every item is searchable. Commits as it goes, and is safe to interrupt."""
    # Listing comes first, so that an unusable export leaves no source behind.
    entries = list(_IMPORTERS[request.importer_name](request.options))
    with _lock_source(engine, request), Session(engine, expire_on_commit=False) as session:
        source = find_source(session, request.organisation_id, request.source_name)
        if source is None:
            source, _ = create_source(session, request.organisation_id, request.source_name)
        apply_settings(
            session,
            source,
            request.importer_name,
            request.acl,
            is_replacing_acl=request.is_replacing_acl,
        )
        manifest = Manifest(session, source, request.options.path)
        writer = ImportWriter(session, storage, source, manifest)
        for entry in entries:
            if isinstance(entry, PrivateGroup):
                apply_private_group(session, source, entry)
            elif not isinstance(entry, ImportInput):
                writer.skip_record(entry)
        inputs = [entry for entry in entries if isinstance(entry, ImportInput)]
        with merge_in_background(session, engine):
            _write_changed_inputs(inputs, request, manifest, writer, progress)
        writer.delete_missing_items()
        _extract_files(engine, storage, source, writer.summary, progress)
    return writer.summary


@contextmanager
def _lock_source(engine: Engine, request: ImportRequest) -> Iterator[None]:
    """Refuse a concurrent run, which would see the items that this one has not read as missing."""
    key = func.hashtextextended(f"import:{request.organisation_id}:{request.source_name!a}", 0)
    with engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        if not connection.scalar(select(func.pg_try_advisory_lock(key))):
            raise ConflictError(f"Another import into source {request.source_name!r} is running.")
        try:
            yield
        finally:
            connection.execute(select(func.pg_advisory_unlock(key)))


def _write_changed_inputs(
    inputs: Sequence[ImportInput],
    request: ImportRequest,
    manifest: Manifest,
    writer: ImportWriter,
    progress: Progress,
) -> None:
    # Other options, or another release's importers, make other items of the same file.
    run_signature = (version("ninefold"), request.options, request.owner_email)
    inputs_by_id = {manifest.derive_file_id(entry.file.name): entry for entry in inputs}
    signatures_by_id = {
        file_id: _hash_values(run_signature, entry.file.signature, entry.context_signature)
        for file_id, entry in inputs_by_id.items()
    }
    for unchanged_file_id in writer.start_run(signatures_by_id):
        del inputs_by_id[unchanged_file_id]

    task_id = progress.add_task(
        "Importing", total=sum(entry.file.size for entry in inputs_by_id.values())
    )
    for file_id, entry in inputs_by_id.items():
        is_complete = True
        for record in _read_input(entry, progress, task_id):
            prepared_record = _prepare_record(record, file_id, entry.file, request)
            if isinstance(prepared_record, PendingItem):
                writer.write_item(prepared_record)
            else:
                writer.skip_record(prepared_record)
                is_complete = False
        # A file with a skipped record is read on every run: a scheduled post may have come due.
        if is_complete:
            writer.complete_file(file_id, signatures_by_id[file_id])
    writer.flush_batch()


def _hash_values(*values: object) -> bytes:
    return hashlib.sha256(ascii(values).encode()).digest()


def _read_input(entry: ImportInput, progress: Progress, task_id: TaskID) -> Iterator[Record]:
    """Yield the records of `entry`, then a failure if it could not be read to its end."""
    offset = 0
    try:
        with entry.file.open_stream() as stream:
            for record in entry.read_records(stream):
                yield record
                progress.advance(task_id, stream.tell() - offset)
                offset = stream.tell()
    except Exception as error:  # Each format's parser has error types of its own.
        yield FailedRecord(entry.file.name, describe_error(error), entry.external_id)
    progress.advance(task_id, entry.file.size - offset)


def _prepare_record(
    record: Record, file_id: UUID, file: InputFile, request: ImportRequest
) -> PendingItem | SkippedRecord:
    if not isinstance(record, ImportedItem):
        return record
    owner = Person(name=request.owner_email or request.source_name, email=request.owner_email)
    name = f'{file.name}, "{record.title}"'
    try:
        item = convert_item(record, request.acl, default_owner=owner, file_time=file.modified_at)
    except ValidationError as error:
        return FailedRecord(name, describe_error(error), record.external_id)
    return PendingItem(
        name, item, record.file, NewEntry(file_id, item.external_id, record.acl_kind)
    )


def _extract_files(
    engine: Engine,
    storage: MediaStorage,
    source: Source,
    summary: ImportSummary,
    progress: Progress,
) -> None:
    """Run the pending jobs of `source`, including those that an interrupted run left."""
    with Session(engine) as session:
        external_ids_by_job_key = dict(list_pending_jobs(session, source))
    if not external_ids_by_job_key:
        return
    task_id = progress.add_task("Extracting text", total=len(external_ids_by_job_key))
    executor = ThreadPoolExecutor(min(os.cpu_count() or 1, _MAX_CONCURRENT_EXTRACTIONS))
    try:
        reasons = executor.map(
            partial(run_extraction_job, engine, storage), external_ids_by_job_key
        )
        for external_id, reason in zip(external_ids_by_job_key.values(), reasons, strict=True):
            if reason:
                summary.add_extraction_failure(external_id, reason)
            progress.advance(task_id)
    finally:
        executor.shutdown(cancel_futures=True)
