"""The search index. All of it is derived from items and accounts, and `reindex` rebuilds it.

No key starts with the organisation id: before a table is analysed, the planner would take that id
to be selective, and read all of an organisation's rows through it.
"""

from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, ForeignKeyConstraint, Index, Text, Uuid
from sqlalchemy.dialects.postgresql import ARRAY, TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column

from ninefold.accounts.models import build_membership_foreign_key
from ninefold.catalogue.apps import AppId
from ninefold.database import Base


class SearchEntry(Base):
    """What a search needs to know of one item. Each app has a partition with a GIN index."""

    __tablename__ = "search_entries"
    __table_args__ = (
        ForeignKeyConstraint(
            ["item_id", "organisation_id"],
            ["items.id", "items.organisation_id"],
            ondelete="CASCADE",
        ),
        Index(None, "lexemes", "principal_ids", postgresql_using="gin"),
        {"postgresql_partition_by": "LIST (app_id)"},
    )

    item_id: Mapped[UUID] = mapped_column(primary_key=True)
    organisation_id: Mapped[UUID] = mapped_column(primary_key=True)
    app_id: Mapped[AppId] = mapped_column(primary_key=True)
    modified_at: Mapped[datetime]
    # The terms did not fit in `lexemes`, so every clause is checked against `normalised_text`.
    is_overflowing: Mapped[bool]
    title_vector: Mapped[str] = mapped_column(TSVECTOR)
    principal_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    lexemes: Mapped[str] = mapped_column(TSVECTOR)
    # The terms of the title, text and names, each with one space on both sides.
    normalised_text: Mapped[str]


class IndexState(Base):
    """Exists for each app that has had an entry."""

    __tablename__ = "index_states"

    organisation_id: Mapped[UUID] = mapped_column(
        ForeignKey("organisations.id", ondelete="CASCADE"), primary_key=True
    )
    app_id: Mapped[AppId] = mapped_column(primary_key=True)
    # No entry of the app has a later `modified_at`.
    newest_time: Mapped[datetime]
    # The number of entries written, of which the terms' estimates are shares.
    estimated_item_count: Mapped[int] = mapped_column(BigInteger)


class VocabularyTerm(Base):
    """A term that some item has had. It suggests what to look up, and is never shown unchecked."""

    __tablename__ = "vocabulary_terms"
    __table_args__ = (Index(None, "stem", "organisation_id"),)

    term: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
    organisation_id: Mapped[UUID] = mapped_column(primary_key=True)
    stem: Mapped[str] = mapped_column(Text(collation="C"))
    # From a sample of the writes. It selects how to scan, and never affects a result.
    estimated_item_count: Mapped[int] = mapped_column(BigInteger, server_default="0")


class MemberName(Base):
    """Lets a query find a member's items by account name, whatever the items call that member."""

    __tablename__ = "member_names"
    __table_args__ = (
        build_membership_foreign_key(),
        Index(None, "user_id"),
        Index(None, "name_vector", postgresql_using="gin", postgresql_with={"fastupdate": "off"}),
    )

    contact_id: Mapped[UUID] = mapped_column(primary_key=True)
    organisation_id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID]
    name_vector: Mapped[str] = mapped_column(TSVECTOR)


def get_partition_name(app_id: AppId) -> str:
    return f"{SearchEntry.__tablename__}_{app_id.lower()}"
