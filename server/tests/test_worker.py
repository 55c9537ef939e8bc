import os
import socket
from io import BytesIO
from uuid import uuid4

import pytest

from ninefold.media.queue import JobKey
from ninefold.media.storage import MediaKind
from ninefold.worker import CLEANUP_TASK, EXTRACTION_TASK, CeleryJobQueue, create_worker_app
from tests.fixtures.media import build_png


@pytest.fixture
def worker_app(config, engine):
    return create_worker_app(config, engine)


@pytest.fixture
def run_extraction_task(worker_app, job_queue):
    def apply_task():
        [job_key] = job_queue.job_keys
        worker_app.tasks[EXTRACTION_TASK].apply([str(job_key.organisation_id), str(job_key.job_id)])

    return apply_task


def test_extraction_task_stores_the_text(put_file, run_extraction_task, search_titles):
    put_file("notes.txt", b"forecast")

    run_extraction_task()

    assert search_titles("forecast") == ["notes.txt"]


def test_failed_task_is_logged_without_the_exception_message(
    config, put_file, run_extraction_task, caplog
):
    put_file("logo.png", build_png())
    (config.media_directory / "thumbnails").touch()

    run_extraction_task()

    messages = [record.getMessage() for record in caplog.records if record.exc_info]
    assert messages == ["Task failed. Beat will schedule it again."]


def test_cleanup_task_deletes_orphaned_media(worker_app, storage, organisation, list_media_files):
    storage.write_file(MediaKind.UPLOAD, JobKey(organisation.id, uuid4()), BytesIO())
    os.utime(*list_media_files(), (0, 0))

    worker_app.tasks[CLEANUP_TASK].apply()

    assert list_media_files() == []


def test_unreachable_redis_gives_one_warning_and_no_error(config, caplog):
    # A port that is bound but not listening refuses connections.
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        redis_url = f"redis://127.0.0.1:{reserved_socket.getsockname()[1]}"
        job_queue = CeleryJobQueue(config.model_copy(update={"redis_url": redis_url}))

        for _ in range(3):
            job_queue.publish_job(JobKey(uuid4(), uuid4()))

    assert [record.name for record in caplog.records] == ["ninefold.worker"]


def test_beat_schedules_only_registered_tasks(worker_app):
    task_names = {entry["task"] for entry in worker_app.conf.beat_schedule.values()}

    assert task_names <= worker_app.tasks.keys()
