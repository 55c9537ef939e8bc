from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKeyConstraint, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from ninefold.database import Base
from ninefold.items.models import Item
from ninefold.media.queue import JobKey


class JobStatus(StrEnum):
    PENDING = "pending"
    SUCCEEDED = "succeeded"
    FAILED = "failed"


class ExtractionJob(Base):
    """The extraction of an item's current file. New content replaces the row, with a new id."""

    __tablename__ = "extraction_jobs"
    __table_args__ = (
        ForeignKeyConstraint(
            ["organisation_id", "item_id"], [Item.organisation_id, Item.id], ondelete="CASCADE"
        ),
        UniqueConstraint("organisation_id", "item_id"),
        Index(None, "retry_at", postgresql_where=text("status = 'pending'")),
    )

    organisation_id: Mapped[UUID] = mapped_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    item_id: Mapped[UUID]
    content_hash: Mapped[str]
    extractor: Mapped[str]
    status: Mapped[JobStatus]
    failure_reason: Mapped[str | None]
    attempt_count: Mapped[int] = mapped_column(default=0)
    # A job that is still pending at this time is presumed lost, and is enqueued again.
    retry_at: Mapped[datetime]

    @property
    def key(self) -> JobKey:
        return JobKey(self.organisation_id, self.id)
