from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from ninefold.catalogue.apps import AppId
from ninefold.database import Base


class CatalogueEntry(Base):
    """An organisation's name and links for one app. An app with no row has the default entry."""

    __tablename__ = "catalogue_entries"

    organisation_id: Mapped[UUID] = mapped_column(
        ForeignKey("organisations.id", ondelete="CASCADE"), primary_key=True
    )
    app_id: Mapped[AppId] = mapped_column(primary_key=True)
    name: Mapped[str]
    deep_link_scheme: Mapped[str | None]
    ios_store_url: Mapped[str | None]
    android_store_url: Mapped[str | None]
    web_url: Mapped[str]
