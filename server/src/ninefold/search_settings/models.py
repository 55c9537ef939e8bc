from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, Text
from sqlalchemy.orm import Mapped, mapped_column

from ninefold.accounts.models import build_membership_foreign_key
from ninefold.database import Base


class HighlightColour(StrEnum):
    YELLOW = "yellow"
    BLUE = "blue"
    GREEN = "green"


class SearchSettings(Base):
    """A member's latest write. A member who has written nothing has the defaults."""

    __tablename__ = "search_settings"
    __table_args__ = (build_membership_foreign_key(),)

    organisation_id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(primary_key=True)
    app_order: Mapped[list[str]] = mapped_column(ARRAY(Text))
    default_app_id: Mapped[str]
    highlight: Mapped[bool]
    highlight_colour: Mapped[HighlightColour]
    per_app_limit: Mapped[int]
    keep_history: Mapped[bool]
    updated_at: Mapped[datetime]
