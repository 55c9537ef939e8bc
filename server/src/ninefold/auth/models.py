"""Credentials belong to an account, which may have no organisation."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from ninefold.database import Base


class TokenFamily(Base):
    """One sign-in on one device. Deleting it revokes its access tokens and refresh tokens."""

    __tablename__ = "token_families"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    # The organisation whose identity provider signed the user in, or null after a password.
    sso_organisation_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("organisations.id", ondelete="CASCADE")
    )
    last_used_token_hash: Mapped[bytes | None]


class RefreshToken(Base):
    __tablename__ = "refresh_tokens"

    token_hash: Mapped[bytes] = mapped_column(primary_key=True)
    family_id: Mapped[UUID] = mapped_column(
        ForeignKey("token_families.id", ondelete="CASCADE"), index=True
    )
    # The token that was exchanged for this one, or null for a family's first.
    parent_token_hash: Mapped[bytes | None]
    expires_at: Mapped[datetime] = mapped_column(index=True)


class SignInFailure(Base):
    __tablename__ = "sign_in_failures"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(index=True)
    client_address: Mapped[str] = mapped_column(index=True)
    expires_at: Mapped[datetime]
