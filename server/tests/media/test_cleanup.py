import os
from io import BytesIO
from uuid import uuid4

import pytest

from ninefold.media.cleanup import delete_orphaned_media
from ninefold.media.queue import JobKey
from ninefold.media.storage import MediaKind
from tests.fixtures.media import build_png


@pytest.fixture
def count_files_after_late_cleanup(session, storage, list_media_files):
    def run_cleanup():
        for path in list_media_files():
            os.utime(path, (0, 0))
        delete_orphaned_media(session, storage)
        return len(list_media_files())

    return run_cleanup


@pytest.mark.parametrize("kind", MediaKind)
def test_old_orphan_is_deleted(storage, organisation, count_files_after_late_cleanup, kind):
    storage.write_file(kind, JobKey(organisation.id, uuid4()), BytesIO())

    assert count_files_after_late_cleanup() == 0


def test_file_of_a_possibly_open_transaction_is_kept(
    session, storage, organisation, list_media_files
):
    storage.write_file(MediaKind.UPLOAD, JobKey(organisation.id, uuid4()), BytesIO())

    delete_orphaned_media(session, storage)

    assert len(list_media_files()) == 1


def test_file_of_another_database_is_kept(storage, count_files_after_late_cleanup):
    storage.write_file(MediaKind.THUMBNAIL, JobKey(uuid4(), uuid4()), BytesIO())

    assert count_files_after_late_cleanup() == 1


def test_upload_of_a_pending_job_is_kept(put_file, count_files_after_late_cleanup):
    put_file()

    assert count_files_after_late_cleanup() == 1


def test_thumbnail_of_an_item_is_kept(put_file, run_queued_jobs, count_files_after_late_cleanup):
    put_file("logo.png", build_png())
    run_queued_jobs()

    assert count_files_after_late_cleanup() == 1
