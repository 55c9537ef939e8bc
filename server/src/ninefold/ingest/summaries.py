"""What each source has written, for the operator."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from ninefold.items.models import Item
from ninefold.media.models import ExtractionJob, JobStatus
from ninefold.sources.models import Source


@dataclass(frozen=True)
class SourceSummary:
    source: Source
    item_count: int
    pending_job_count: int
    failed_job_count: int


def list_source_summaries(session: Session, organisation_id: UUID) -> list[SourceSummary]:
    rows = session.execute(
        select(
            Source,
            func.count(Item.id),
            func.count().filter(ExtractionJob.status == JobStatus.PENDING),
            func.count().filter(ExtractionJob.status == JobStatus.FAILED),
        )
        .outerjoin_from(Source, Item)
        .outerjoin_from(Item, ExtractionJob)
        .where(Source.organisation_id == organisation_id)
        .group_by(Source.organisation_id, Source.id)
        .order_by(Source.name)
    )
    return [SourceSummary(*row) for row in rows]


def list_failed_extractions(session: Session, source: Source, limit: int) -> list[tuple[str, str]]:
    """Return the external id and the failure reason of files that are indexed by name alone."""
    rows = session.execute(
        select(Item.external_id, ExtractionJob.failure_reason)
        .join_from(Item, ExtractionJob)
        .where(Item.organisation_id == source.organisation_id, Item.source_id == source.id)
        .where(ExtractionJob.status == JobStatus.FAILED)
        .order_by(Item.external_id)
        .limit(limit)
    )
    return [(external_id, str(failure_reason)) for external_id, failure_reason in rows]
