"""The Celery worker, its periodic tasks, and the queue through which the API reaches it."""

import logging
import time
from collections.abc import Iterator
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from uuid import UUID

from celery import Celery
from celery.schedules import crontab
from kombu.exceptions import OperationalError
from sqlalchemy import Engine
from sqlalchemy.orm import Session

from ninefold.auth.cleanup import delete_expired_records
from ninefold.config import MediaConfig
from ninefold.media.cleanup import delete_orphaned_media
from ninefold.media.jobs import requeue_stale_jobs, run_extraction_job
from ninefold.media.queue import JobKey
from ninefold.media.storage import MediaStorage

logger = logging.getLogger(__name__)

EXTRACTION_TASK = "extract_file"
REQUEUE_TASK = "requeue_jobs"
CLEANUP_TASK = "delete_expired_data"
REQUEUE_INTERVAL_SECONDS = 15
BROKER_TIMEOUT_SECONDS = 5
PUBLISH_PAUSE_SECONDS = 5


class CeleryJobQueue:
    """Publishes from a thread of its own, so that no caller waits for Redis."""

    def __init__(self, config: MediaConfig) -> None:
        self._app = _create_celery_app(config)
        self._publisher = ThreadPoolExecutor(max_workers=1)
        self._paused_until = 0.0

    def enqueue_extraction(self, job_key: JobKey) -> None:
        self._publisher.submit(self.publish_job, job_key)

    def publish_job(self, job_key: JobKey) -> None:
        # Dropping jobs after a failure bounds the backlog. `requeue_stale_jobs` sends them later.
        if time.monotonic() < self._paused_until:
            return
        arguments = (str(job_key.organisation_id), str(job_key.job_id))
        try:
            self._app.send_task(EXTRACTION_TASK, arguments)
        except OperationalError:
            self._paused_until = time.monotonic() + PUBLISH_PAUSE_SECONDS
            logger.warning("Redis is unreachable. Extraction jobs stay pending until it returns.")


def create_worker_app(config: MediaConfig, engine: Engine) -> Celery:
    app = _create_celery_app(config)
    storage = MediaStorage(config.media_directory)
    job_queue = CeleryJobQueue(config)

    @app.task(name=EXTRACTION_TASK, shared=False)
    @_log_task_failure()
    def extract_file(organisation_id: str, job_id: str) -> None:
        job_key = JobKey(UUID(organisation_id), UUID(job_id))
        if failure_reason := run_extraction_job(engine, storage, job_key):
            fields = {"jobId": job_id, "reason": failure_reason}
            logger.warning("Extraction failed", extra={"fields": fields})

    @app.task(name=REQUEUE_TASK, shared=False)
    @_log_task_failure()
    def requeue_jobs() -> None:
        if job_count := requeue_stale_jobs(engine, job_queue):
            logger.info("Enqueued stale jobs", extra={"fields": {"jobCount": job_count}})

    @app.task(name=CLEANUP_TASK, shared=False)
    @_log_task_failure()
    def delete_expired_data() -> None:
        with Session(engine) as session:
            delete_expired_records(session)
            session.commit()
            delete_orphaned_media(session, storage)

    app.conf.beat_schedule = {
        REQUEUE_TASK: {"task": REQUEUE_TASK, "schedule": REQUEUE_INTERVAL_SECONDS},
        CLEANUP_TASK: {"task": CLEANUP_TASK, "schedule": crontab(minute=0)},
    }
    return app


@contextmanager
def _log_task_failure() -> Iterator[None]:
    """Celery would log the exception's message, which may quote an item."""
    try:
        yield
    except Exception:
        logger.exception("Task failed. Beat will schedule it again.")


def _create_celery_app(config: MediaConfig) -> Celery:
    app = Celery("ninefold", broker=config.redis_url, set_as_current=False)
    app.conf.update(
        broker_transport_options={
            "global_keyprefix": config.redis_key_prefix,
            "socket_connect_timeout": BROKER_TIMEOUT_SECONDS,
            "socket_timeout": BROKER_TIMEOUT_SECONDS,
        },
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
        broker_channel_error_retry=True,
        worker_cancel_long_running_tasks_on_connection_loss=True,
        task_ignore_result=True,
        worker_enable_remote_control=False,
    )
    return app
