"""What earlier runs imported, so that a later one can skip and delete."""

from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKeyConstraint, Index, Text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from ninefold.database import Base
from ninefold.importers.records import AclKind
from ninefold.sources.models import build_source_foreign_key


class ImportSettings(Base):
    """The importer and the ACL options of a source."""

    __tablename__ = "import_settings"
    __table_args__ = (build_source_foreign_key(),)

    organisation_id: Mapped[UUID] = mapped_column(primary_key=True)
    source_id: Mapped[UUID] = mapped_column(primary_key=True)
    importer_name: Mapped[str]
    acl: Mapped[dict[str, Any]] = mapped_column(JSONB)
    # The Unix time of each member's removal. An earlier export grants that email nothing.
    removal_timestamps_by_email: Mapped[dict[str, float]] = mapped_column(JSONB, default=dict)


class ManifestFile(Base):
    """A file under an imported path."""

    __tablename__ = "manifest_files"
    __table_args__ = (build_source_foreign_key(), Index(None, "organisation_id", "source_id"))

    id: Mapped[UUID] = mapped_column(primary_key=True)
    organisation_id: Mapped[UUID] = mapped_column(primary_key=True)
    source_id: Mapped[UUID]
    path_id: Mapped[UUID]
    # Null until the file has been read to its end with no record skipped.
    signature: Mapped[bytes | None]


class ManifestEntry(Base):
    """An item that a file held."""

    __tablename__ = "manifest_entries"
    __table_args__ = (
        ForeignKeyConstraint(
            ["file_id", "organisation_id"],
            ["manifest_files.id", "manifest_files.organisation_id"],
            ondelete="CASCADE",
        ),
        Index(None, "external_id", "source_id"),
    )

    file_id: Mapped[UUID] = mapped_column(primary_key=True)
    organisation_id: Mapped[UUID] = mapped_column(primary_key=True)
    # In the C collation, the ids that share a prefix are one range.
    external_id: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
    source_id: Mapped[UUID]
    path_id: Mapped[UUID]
    acl_kind: Mapped[AclKind]
    # True from a change to the file until the item is read from it again.
    is_stale: Mapped[bool]
