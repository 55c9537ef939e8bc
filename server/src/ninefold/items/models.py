from datetime import datetime
from typing import TypedDict
from uuid import UUID

from sqlalchemy import BigInteger, Index, Uuid
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from ninefold.catalogue.apps import AppId, ItemType
from ninefold.database import Base
from ninefold.sources.models import build_source_foreign_key

MAX_TEXT_LENGTH = 1_000_000


class StoredContact(TypedDict):
    """A person as the item's source named them."""

    id: str
    name: str
    email: str | None


class Item(Base):
    __tablename__ = "items"
    __table_args__ = (
        build_source_foreign_key(),
        Index(None, "source_id", "organisation_id"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    organisation_id: Mapped[UUID] = mapped_column(primary_key=True)
    source_id: Mapped[UUID]
    external_id: Mapped[str]
    # A hash of all that the source wrote except the ACL, which can also change on its own.
    fingerprint: Mapped[bytes]
    principal_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))

    app_id: Mapped[AppId]
    type: Mapped[ItemType]
    title: Mapped[str]
    body: Mapped[str]
    # The owner, then the participants.
    contacts: Mapped[list[StoredContact]] = mapped_column(JSONB)
    modified_at: Mapped[datetime]
    web_url: Mapped[str | None]
    deep_link: Mapped[str | None]
    comment_count: Mapped[int | None]

    content_hash: Mapped[str | None]
    file_size: Mapped[int | None] = mapped_column(BigInteger)
    mime_type: Mapped[str | None]
    file_text: Mapped[str]
    thumbnail_key: Mapped[str | None]

    @property
    def text(self) -> str:
        return join_item_text(self.body, self.file_text)


def join_item_text(body: str, file_text: str) -> str:
    """Return the body that the source wrote, followed by the text extracted from its file."""
    return "\n\n".join(filter(None, (body, file_text)))[:MAX_TEXT_LENGTH]
