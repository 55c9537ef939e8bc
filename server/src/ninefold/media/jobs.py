"""Runs extraction jobs. PostgreSQL holds their state, so a queue may lose or repeat one."""

from datetime import timedelta
from io import BytesIO
from pathlib import Path

from sqlalchemy import Engine, Update, func, select, tuple_, update
from sqlalchemy.orm import Session

from ninefold.items.models import Item
from ninefold.items.service import store_extraction
from ninefold.media.extraction.process import extract_in_subprocess
from ninefold.media.extraction.result import Extraction, FailureReason
from ninefold.media.limits import EXTRACTION_TIMEOUT_SECONDS
from ninefold.media.models import ExtractionJob, JobStatus
from ninefold.media.queue import JobKey, JobQueue
from ninefold.media.storage import MediaKind, MediaStorage
from ninefold.sources.lock import lock_content
from ninefold.sources.models import Source

# How long a job may wait in the queue, or run, before it is presumed lost.
ENQUEUE_TIMEOUT = timedelta(seconds=30)
ATTEMPT_TIMEOUT = timedelta(seconds=EXTRACTION_TIMEOUT_SECONDS + 10)
# The media directory may be unmounted for a while, so a missing file does not fail at once.
MAX_MISSING_FILE_ATTEMPTS = 10
REQUEUE_BATCH_SIZE = 1_000


def run_extraction_job(engine: Engine, storage: MediaStorage, job_key: JobKey) -> str | None:
    """Store the text and thumbnail of a pending job's file, or return why that failed.

    Holds no database connection during extraction. If this raises or the process is killed, the
    job stays pending.
    """
    job = _start_attempt(engine, job_key)
    if job is None:
        return None
    extraction = _extract_upload(job.extractor, storage.get_path(MediaKind.UPLOAD, job_key))
    is_missing = extraction.failure_reason == FailureReason.MISSING
    if is_missing and job.attempt_count < MAX_MISSING_FILE_ATTEMPTS:
        return extraction.failure_reason
    if not _finish_job(engine, storage, job, extraction):
        return None
    storage.delete_file(MediaKind.UPLOAD, job_key)
    return extraction.failure_reason


def list_pending_jobs(session: Session, source: Source) -> list[tuple[JobKey, str]]:
    """Return the key and the item's external id of each pending job of `source`."""
    rows = session.execute(
        select(ExtractionJob.id, Item.external_id)
        .join_from(ExtractionJob, Item)
        .where(Item.organisation_id == source.organisation_id, Item.source_id == source.id)
        .where(ExtractionJob.status == JobStatus.PENDING)
    )
    return [(JobKey(source.organisation_id, job_id), external_id) for job_id, external_id in rows]


def requeue_stale_jobs(engine: Engine, job_queue: JobQueue) -> int:
    """Enqueue the pending jobs whose `retry_at` has passed, and return their number."""
    key_columns = (ExtractionJob.organisation_id, ExtractionJob.id)
    stale_keys = (
        select(*key_columns)
        .where(ExtractionJob.status == JobStatus.PENDING, ExtractionJob.retry_at < func.now())
        .order_by(ExtractionJob.retry_at)
        .limit(REQUEUE_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    with engine.begin() as connection:
        rows = connection.execute(
            update(ExtractionJob)
            .where(tuple_(*key_columns).in_(stale_keys))
            .values(retry_at=func.now() + ENQUEUE_TIMEOUT)
            .returning(*key_columns)
        ).all()
    for organisation_id, job_id in rows:
        job_queue.enqueue_extraction(JobKey(organisation_id, job_id))
    return len(rows)


def _update_pending_job(job_key: JobKey) -> Update:
    return update(ExtractionJob).filter_by(
        organisation_id=job_key.organisation_id, id=job_key.job_id, status=JobStatus.PENDING
    )


def _start_attempt(engine: Engine, job_key: JobKey) -> ExtractionJob | None:
    """Count an attempt and postpone the next. Return None unless the job is pending."""
    attempt_count = ExtractionJob.attempt_count + 1
    with Session(engine, expire_on_commit=False) as session, session.begin():
        return session.scalar(
            _update_pending_job(job_key)
            .values(
                attempt_count=attempt_count, retry_at=func.now() + attempt_count * ATTEMPT_TIMEOUT
            )
            .returning(ExtractionJob)
        )


def _extract_upload(extractor: str, path: Path) -> Extraction:
    if not path.exists():
        return Extraction(failure_reason=FailureReason.MISSING)
    extraction = extract_in_subprocess(extractor, path)
    if extraction.failure_reason == FailureReason.CRASH:
        # An external signal may have ended the process, so retry once.
        return extract_in_subprocess(extractor, path)
    return extraction


def _finish_job(
    engine: Engine, storage: MediaStorage, job: ExtractionJob, extraction: Extraction
) -> bool:
    """Return False if the job was meanwhile replaced, deleted or finished by another worker."""
    status = JobStatus.FAILED if extraction.failure_reason else JobStatus.SUCCEEDED
    with Session(engine) as session, session.begin():
        lock_content(session, job.organisation_id)
        finished_job_id = session.scalar(
            _update_pending_job(job.key)
            .values(status=status, failure_reason=extraction.failure_reason)
            .returning(ExtractionJob.id)
        )
        if finished_job_id is None:
            return False
        if extraction.thumbnail:
            storage.write_file(MediaKind.THUMBNAIL, job.key, BytesIO(extraction.thumbnail))
        return store_extraction(
            session,
            job.organisation_id,
            job.item_id,
            job.content_hash,
            extraction.text,
            thumbnail_key=str(job.id) if extraction.thumbnail else None,
        )
