"""Decides which account a provider's claims sign in."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from ninefold.accounts.models import MembershipStatus, User
from ninefold.accounts.service import MAX_NAME_LENGTH, create_user, find_user, lock_email
from ninefold.members.service import add_member
from ninefold.sso.errors import SsoError, SsoFailure
from ninefold.sso.models import SsoIdentity, SsoProvider
from ninefold.sso.providers import get_email_domain
from ninefold.sso.schemas import IdentityClaims


def resolve_user(session: Session, provider: SsoProvider, claims: IdentityClaims) -> User:
    email = _get_trusted_email(provider, claims)
    lock_email(session, email)
    identity = session.get(SsoIdentity, (provider.organisation_id, provider.issuer, claims.sub))
    user = identity.user if identity else _link_identity(session, provider, claims, email)

    if user.membership is None:
        if provider.create_members:
            add_member(session, provider.organisation_id, user.email, user.display_name)
    elif user.membership.organisation_id != provider.organisation_id:
        raise SsoError(SsoFailure.ACCOUNT_CONFLICT, f"user {user.id} is in another organisation")
    elif user.membership.status == MembershipStatus.SUSPENDED:
        raise SsoError(SsoFailure.MEMBERSHIP_SUSPENDED, f"user {user.id} is suspended")
    return user


def _get_trusted_email(provider: SsoProvider, claims: IdentityClaims) -> str:
    if claims.email is None:
        raise SsoError(SsoFailure.EMAIL_NOT_VERIFIED, "the provider sent no email claim")
    if not (claims.email_verified or provider.trust_email):
        raise SsoError(SsoFailure.EMAIL_NOT_VERIFIED, f"email_verified is {claims.email_verified}")
    domain = get_email_domain(claims.email)
    if domain != provider.organisation.domain:
        raise SsoError(SsoFailure.EMAIL_DOMAIN_MISMATCH, f"the email's domain is {domain}")
    return claims.email


def _link_identity(
    session: Session, provider: SsoProvider, claims: IdentityClaims, email: str
) -> User:
    name = (claims.name or "").strip() or email
    user = find_user(session, email) or create_user(session, email, name[:MAX_NAME_LENGTH])
    link = {
        "organisation_id": provider.organisation_id,
        "issuer": provider.issuer,
        "user_id": user.id,
    }
    # A provider can give a former employee's email to someone new, who must not get the account.
    if session.scalar(select(SsoIdentity).filter_by(**link)):
        raise SsoError(SsoFailure.ACCOUNT_CONFLICT, f"user {user.id} is linked to another subject")
    session.add(SsoIdentity(subject=claims.sub, **link))
    return user
