from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import JSON, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ninefold.accounts.models import User
from ninefold.database import Base


class FeedbackCategory(StrEnum):
    BUG = "bug"
    IDEA = "idea"
    OTHER = "other"


class Feedback(Base):
    __tablename__ = "feedback"

    organisation_id: Mapped[UUID] = mapped_column(
        ForeignKey("organisations.id", ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[UUID] = mapped_column(primary_key=True)
    # Null once the sender has been removed.
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    category: Mapped[FeedbackCategory]
    message: Mapped[str]
    diagnostics: Mapped[dict[str, Any] | None] = mapped_column(JSON(none_as_null=True))
    created_at: Mapped[datetime]

    user: Mapped[User | None] = relationship()
