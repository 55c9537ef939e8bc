"""The interface between the API and whatever runs extraction jobs."""

from dataclasses import dataclass
from typing import Protocol
from uuid import UUID


@dataclass(frozen=True)
class JobKey:
    """The primary key of an extraction job."""

    organisation_id: UUID
    job_id: UUID


class JobQueue(Protocol):
    def enqueue_extraction(self, job_key: JobKey) -> None:
        """Schedule `run_extraction_job` for a committed job.

        Delivery is best effort. The job's state is in PostgreSQL, and a pending job is enqueued
        again, so an unreachable broker must not raise.
        """
