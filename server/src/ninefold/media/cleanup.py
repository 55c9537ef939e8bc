"""Deletes the media that a rolled-back or killed write left behind."""

from datetime import UTC, datetime, timedelta
from itertools import islice
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from ninefold.accounts.models import Organisation
from ninefold.media.models import ExtractionJob, JobStatus
from ninefold.media.storage import MediaKind, MediaStorage

# A newer file may belong to a transaction that has not committed yet.
MIN_ORPHAN_AGE = timedelta(hours=6)
_BATCH_SIZE = 1_000
_REFERENCING_STATUSES = {
    MediaKind.UPLOAD: [JobStatus.PENDING],
    MediaKind.THUMBNAIL: [JobStatus.PENDING, JobStatus.SUCCEEDED],
}


def delete_orphaned_media(session: Session, storage: MediaStorage) -> None:
    """Sweep only this database's organisations, so that a wrong DATABASE_URL deletes nothing."""
    for organisation_id in session.scalars(select(Organisation.id)).all():
        for kind in MediaKind:
            _delete_orphans(session, storage, organisation_id, kind)


def _delete_orphans(
    session: Session, storage: MediaStorage, organisation_id: UUID, kind: MediaKind
) -> None:
    job_keys = storage.list_files(kind, organisation_id, datetime.now(UTC) - MIN_ORPHAN_AGE)
    while keys_by_id := {key.job_id: key for key in islice(job_keys, _BATCH_SIZE)}:
        referenced_ids = session.scalars(
            select(ExtractionJob.id)
            .filter_by(organisation_id=organisation_id)
            .where(ExtractionJob.id.in_(list(keys_by_id)))
            .where(ExtractionJob.status.in_(_REFERENCING_STATUSES[kind]))
        )
        for job_id in keys_by_id.keys() - set(referenced_ids):
            storage.delete_file(kind, keys_by_id[job_id])
