from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, ForeignKeyConstraint, func
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ninefold.database import Base


class Role(StrEnum):
    MEMBER = "member"
    ADMIN = "admin"


class MembershipStatus(StrEnum):
    ACTIVE = "active"
    SUSPENDED = "suspended"


class Organisation(Base):
    __tablename__ = "organisations"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str]
    domain: Mapped[str] = mapped_column(unique=True)
    # The name of the Snowball stemmer for the organisation's items.
    language: Mapped[str]


class User(Base):
    """An account. It exists outside any organisation until it has a membership."""

    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    display_name: Mapped[str]
    avatar_url: Mapped[str | None]
    password_hash: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())

    membership: Mapped["Membership | None"] = relationship(
        back_populates="user", cascade="all, delete-orphan", passive_deletes=True
    )

    @property
    def has_password(self) -> bool:
        return self.password_hash is not None


class Membership(Base):
    __tablename__ = "memberships"

    organisation_id: Mapped[UUID] = mapped_column(
        ForeignKey("organisations.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, unique=True
    )
    role: Mapped[Role] = mapped_column(default=Role.MEMBER)
    status: Mapped[MembershipStatus] = mapped_column(default=MembershipStatus.ACTIVE)

    organisation: Mapped[Organisation] = relationship()
    user: Mapped[User] = relationship(back_populates="membership")


def build_membership_foreign_key() -> ForeignKeyConstraint:
    """Return the constraint for a table whose rows are deleted with their member."""
    return ForeignKeyConstraint(
        ["organisation_id", "user_id"],
        ["memberships.organisation_id", "memberships.user_id"],
        ondelete="CASCADE",
    )
