"""The media directory. Each file is named by the id of its extraction job.

A name is never reused for other content, so writers and deleters need no lock.
"""

import logging
import os
from collections.abc import Iterator
from contextlib import suppress
from datetime import datetime
from enum import StrEnum
from pathlib import Path
from shutil import copyfileobj
from typing import BinaryIO
from uuid import UUID

from ninefold.errors import ServiceUnavailableError
from ninefold.media.queue import JobKey

logger = logging.getLogger(__name__)


class MediaKind(StrEnum):
    # A file is kept only until its text and thumbnail are stored.
    UPLOAD = "uploads"
    THUMBNAIL = "thumbnails"


class StorageError(ServiceUnavailableError):
    default_code = "storage_unavailable"


class MediaStorage:
    def __init__(self, directory: Path) -> None:
        self._directory = directory

    def get_path(self, kind: MediaKind, job_key: JobKey) -> Path:
        name = str(job_key.job_id)
        return self._directory / kind / str(job_key.organisation_id) / name[:2] / name

    def write_file(self, kind: MediaKind, job_key: JobKey, content: BinaryIO) -> None:
        """Write `content` durably. Call this before committing the row that refers to it."""
        path = self.get_path(kind, job_key)
        try:
            _create_directory(path.parent)
            with path.open("wb") as file:
                copyfileobj(content, file)
            _sync_path(path)
            _sync_path(path.parent)
        except OSError as error:
            logger.error("Media write failed", extra={"fields": {"error": error.strerror}})
            self.delete_file(kind, job_key)
            raise StorageError(f"The media directory is not writable: {error.strerror}.") from error

    def delete_file(self, kind: MediaKind, job_key: JobKey) -> None:
        """Delete a file if possible. The periodic clean-up deletes any that remain."""
        with suppress(OSError):
            self.get_path(kind, job_key).unlink()

    def list_files(
        self, kind: MediaKind, organisation_id: UUID, written_before: datetime
    ) -> Iterator[JobKey]:
        for path in (self._directory / kind / str(organisation_id)).glob("*/*"):
            # Another process may delete the file, and an operator may add one of their own.
            with suppress(FileNotFoundError, ValueError):
                if path.stat().st_mtime < written_before.timestamp():
                    yield JobKey(organisation_id, UUID(path.name))


def _create_directory(directory: Path) -> None:
    if not directory.is_dir():
        _create_directory(directory.parent)
        directory.mkdir(exist_ok=True)
        _sync_path(directory.parent)


def _sync_path(path: Path) -> None:
    descriptor = os.open(path, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)
