import shutil
from datetime import timedelta

import pytest
from sqlalchemy import update

from ninefold.media.extraction.result import FailureReason
from ninefold.media.jobs import (
    MAX_MISSING_FILE_ATTEMPTS,
    list_pending_jobs,
    requeue_stale_jobs,
)
from ninefold.media.models import ExtractionJob
from ninefold.media.storage import StorageError
from tests.fixtures.media import build_png


@pytest.fixture
def requeue_after_an_hour(session, engine, job_queue):
    def requeue_jobs():
        job_queue.job_keys.clear()
        retry_at = ExtractionJob.retry_at - timedelta(hours=1)
        session.execute(update(ExtractionJob).values(retry_at=retry_at))
        session.commit()
        return requeue_stale_jobs(engine, job_queue)

    return requeue_jobs


def test_corrupt_file_gives_its_failure_reason(put_file, run_queued_jobs):
    put_file("budget.pdf", b"not a PDF")

    assert run_queued_jobs() == [FailureReason.CORRUPT]


def test_corrupt_file_is_still_found_by_name(put_file, run_queued_jobs, search_titles):
    put_file("budget.pdf", b"not a PDF")

    run_queued_jobs()

    assert search_titles("budget") == ["budget.pdf"]


def test_upload_is_deleted_once_it_is_extracted(put_file, run_queued_jobs, list_media_files):
    put_file()

    run_queued_jobs()

    assert list_media_files() == []


def test_job_delivered_twice_keeps_its_text(put_file, job_queue, run_queued_jobs, search_titles):
    put_file(content=b"forecast")
    job_queue.job_keys *= 2

    run_queued_jobs()

    assert search_titles("forecast") == ["notes.txt"]


def test_late_job_of_a_replaced_file_writes_nothing(
    put_file, job_queue, run_queued_jobs, search_titles
):
    put_file(content=b"draft")
    put_file(content=b"final")
    job_queue.job_keys.reverse()

    run_queued_jobs()

    assert search_titles("final") == ["notes.txt"]


def test_job_lost_by_the_queue_is_enqueued_again(
    put_file, requeue_after_an_hour, run_queued_jobs, search_titles
):
    put_file(content=b"forecast")

    requeue_after_an_hour()
    run_queued_jobs()

    assert search_titles("forecast") == ["notes.txt"]


def test_recent_job_is_not_enqueued_again(put_file, engine, job_queue):
    put_file()

    assert requeue_stale_jobs(engine, job_queue) == 0


def test_finished_job_is_not_enqueued_again(put_file, run_queued_jobs, requeue_after_an_hour):
    put_file()
    run_queued_jobs()

    assert requeue_after_an_hour() == 0


def test_job_whose_thumbnail_cannot_be_written_is_enqueued_again(
    config, put_file, run_queued_jobs, requeue_after_an_hour
):
    put_file("logo.png", build_png())
    (config.media_directory / "thumbnails").touch()

    with pytest.raises(StorageError):
        run_queued_jobs()

    assert requeue_after_an_hour() == 1


@pytest.mark.parametrize(
    ("attempt_count", "expected_pending_count"), [(1, 1), (MAX_MISSING_FILE_ATTEMPTS, 0)]
)
def test_job_with_a_missing_upload_is_pending_until_its_last_attempt(
    config,
    put_file,
    job_queue,
    run_queued_jobs,
    session,
    source,
    attempt_count,
    expected_pending_count,
):
    put_file()
    shutil.rmtree(config.media_directory)
    job_queue.job_keys *= attempt_count

    run_queued_jobs()

    assert len(list_pending_jobs(session, source)) == expected_pending_count


@pytest.mark.parametrize("attempt_count", [1, MAX_MISSING_FILE_ATTEMPTS])
def test_uploading_a_missing_file_again_extracts_it(
    config, put_file, job_queue, run_queued_jobs, search_titles, attempt_count
):
    put_file(content=b"forecast")
    shutil.rmtree(config.media_directory)
    job_queue.job_keys *= attempt_count
    run_queued_jobs()

    put_file(content=b"forecast")
    run_queued_jobs()

    assert search_titles("forecast") == ["notes.txt"]
