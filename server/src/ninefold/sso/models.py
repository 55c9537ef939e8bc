from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ninefold.accounts.models import Organisation, User
from ninefold.database import Base


class SsoProvider(Base):
    """An organisation's OpenID Connect provider."""

    __tablename__ = "sso_providers"

    organisation_id: Mapped[UUID] = mapped_column(
        ForeignKey("organisations.id", ondelete="CASCADE"), primary_key=True
    )
    issuer: Mapped[str]
    client_id: Mapped[str]
    client_secret: Mapped[str]
    trust_email: Mapped[bool]
    create_members: Mapped[bool]

    organisation: Mapped[Organisation] = relationship()


class SsoIdentity(Base):
    """Links a provider's subject to an account."""

    __tablename__ = "sso_identities"

    organisation_id: Mapped[UUID] = mapped_column(
        ForeignKey("organisations.id", ondelete="CASCADE"), primary_key=True
    )
    issuer: Mapped[str] = mapped_column(primary_key=True)
    subject: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)

    user: Mapped[User] = relationship()


class SsoRequest(Base):
    """A sign-in that is waiting for the provider's callback."""

    __tablename__ = "sso_requests"

    state_hash: Mapped[bytes] = mapped_column(primary_key=True)
    organisation_id: Mapped[UUID] = mapped_column(
        ForeignKey("sso_providers.organisation_id", ondelete="CASCADE")
    )
    nonce: Mapped[str]
    code_verifier: Mapped[str]
    app_redirect_uri: Mapped[str]
    app_state: Mapped[str]
    app_code_challenge: Mapped[str]
    expires_at: Mapped[datetime]


class SsoCode(Base):
    """A finished sign-in that is waiting for the app to exchange its code for tokens."""

    __tablename__ = "sso_codes"

    code_hash: Mapped[bytes] = mapped_column(primary_key=True)
    organisation_id: Mapped[UUID] = mapped_column(
        ForeignKey("sso_providers.organisation_id", ondelete="CASCADE")
    )
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    app_redirect_uri: Mapped[str]
    app_code_challenge: Mapped[str]
    expires_at: Mapped[datetime]
