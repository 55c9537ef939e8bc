"""Each organisation's choice of identity provider."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from ninefold.accounts.models import Organisation
from ninefold.auth.models import TokenFamily
from ninefold.errors import NotFoundError
from ninefold.sso.errors import SsoError, SsoFailure
from ninefold.sso.models import SsoIdentity, SsoProvider


def configure_provider(
    session: Session,
    organisation_id: UUID,
    *,
    issuer: str,
    client_id: str,
    client_secret: str,
    trust_email: bool = False,
    create_members: bool = False,
) -> SsoProvider:
    current_provider = session.get(SsoProvider, organisation_id)
    if current_provider and current_provider.client_id != client_id:
        # Some providers give each client its own subjects, so accounts are linked again.
        session.execute(delete(SsoIdentity).filter_by(organisation_id=organisation_id))
    return session.merge(
        SsoProvider(
            organisation_id=organisation_id,
            issuer=issuer,
            client_id=client_id,
            client_secret=client_secret,
            trust_email=trust_email,
            create_members=create_members,
        )
    )


def disable_provider(session: Session, organisation_id: UUID) -> None:
    """Delete the provider, and sign out everyone who signed in through it."""
    provider = session.get(SsoProvider, organisation_id)
    if provider is None:
        raise NotFoundError("the organisation has no single sign-on provider")
    session.delete(provider)
    session.execute(delete(SsoIdentity).filter_by(organisation_id=organisation_id))
    session.execute(delete(TokenFamily).filter_by(sso_organisation_id=organisation_id))


def get_email_domain(email: str) -> str:
    return email.rpartition("@")[2]


def get_provider_for_email(session: Session, email: str) -> SsoProvider:
    domain = get_email_domain(email)
    provider = session.scalar(
        select(SsoProvider).join(Organisation).where(Organisation.domain == domain)
    )
    if provider is None:
        raise SsoError(SsoFailure.SSO_NOT_CONFIGURED, f"no provider for the domain {domain}")
    return provider
