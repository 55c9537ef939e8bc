"""A job queue that needs no Redis."""

import logging
import os
from concurrent.futures import ThreadPoolExecutor

from sqlalchemy import Engine

from ninefold.media.jobs import run_extraction_job
from ninefold.media.queue import JobKey
from ninefold.media.storage import MediaStorage

logger = logging.getLogger(__name__)


class InProcessJobQueue:
    """Runs extraction jobs on threads of this process."""

    def __init__(self, engine: Engine, storage: MediaStorage) -> None:
        self._engine = engine
        self._storage = storage
        self._executor = ThreadPoolExecutor(os.cpu_count())

    def enqueue_extraction(self, job_key: JobKey) -> None:
        self._executor.submit(self._run_job, job_key)

    def close(self) -> None:
        """Wait until every enqueued job has finished."""
        self._executor.shutdown()

    def _run_job(self, job_key: JobKey) -> None:
        try:
            run_extraction_job(self._engine, self._storage, job_key)
        except Exception:
            logger.exception("Extraction job %s failed", job_key)
