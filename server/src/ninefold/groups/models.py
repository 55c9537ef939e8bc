from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from ninefold.database import Base
from ninefold.sources.models import build_source_foreign_key


class GroupMember(Base):
    """One person in one group. A group exists only through its members."""

    __tablename__ = "group_members"
    __table_args__ = (build_source_foreign_key(), Index(None, "group_id", "organisation_id"))

    organisation_id: Mapped[UUID] = mapped_column(
        ForeignKey("organisations.id", ondelete="CASCADE"), primary_key=True
    )
    email: Mapped[str] = mapped_column(primary_key=True)
    group_id: Mapped[UUID] = mapped_column(primary_key=True)
    group_name: Mapped[str]
    # Null for a directory group.
    source_id: Mapped[UUID | None]
