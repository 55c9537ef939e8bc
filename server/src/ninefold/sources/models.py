from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, ForeignKeyConstraint, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ninefold.accounts.models import Organisation
from ninefold.database import Base


class Source(Base):
    """A program or an import that writes items, and can change only its own."""

    __tablename__ = "sources"
    __table_args__ = (UniqueConstraint("organisation_id", "name"),)

    organisation_id: Mapped[UUID] = mapped_column(
        ForeignKey("organisations.id", ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str]
    # Null once the key is revoked.
    key_hash: Mapped[str | None] = mapped_column(index=True)
    last_write_at: Mapped[datetime | None]

    organisation: Mapped[Organisation] = relationship()


def build_source_foreign_key() -> ForeignKeyConstraint:
    """Return the constraint for a table whose rows are deleted with their source."""
    return ForeignKeyConstraint(
        ["organisation_id", "source_id"],
        ["sources.organisation_id", "sources.id"],
        ondelete="CASCADE",
    )
