"""Organisations and accounts."""

import re

import Stemmer
from sqlalchemy import func, select
from sqlalchemy.orm import Session

from ninefold.accounts import schemas
from ninefold.accounts.models import Organisation, User
from ninefold.errors import ConflictError, InvalidInputError, NotFoundError
from ninefold.schemas import sanitise_text

DEFAULT_LANGUAGE = "english"
MAX_NAME_LENGTH = 200
DOMAIN_LABEL = r"[a-z0-9]([a-z0-9-]{0,61}[a-z0-9])?"
DOMAIN_PATTERN = re.compile(rf"{DOMAIN_LABEL}(\.{DOMAIN_LABEL})*")


def normalise_name(name: str) -> str:
    """Return a person's or an organisation's `name` on one line."""
    name = " ".join(sanitise_text(name).split())
    if not 1 <= len(name) <= MAX_NAME_LENGTH:
        raise InvalidInputError(f"name must have 1 to {MAX_NAME_LENGTH} characters")
    return name


def create_organisation(
    session: Session, name: str, domain: str, language: str = DEFAULT_LANGUAGE
) -> Organisation:
    domain = domain.strip().lower()
    language = language.strip().lower()
    if not DOMAIN_PATTERN.fullmatch(domain):
        raise InvalidInputError(f"domain {domain!r} is not a domain name, such as example.com")
    if language not in Stemmer.algorithms():
        raise InvalidInputError(
            f"language {language!r} is not one of: {', '.join(Stemmer.algorithms())}"
        )
    if find_organisation(session, domain):
        raise ConflictError(f"an organisation with the domain {domain} already exists")
    organisation = Organisation(name=normalise_name(name), domain=domain, language=language)
    session.add(organisation)
    session.flush()
    return organisation


def find_organisation(session: Session, domain: str) -> Organisation | None:
    return session.scalar(select(Organisation).where(Organisation.domain == domain))


def resolve_organisation(session: Session, domain: str | None) -> Organisation:
    """Return the organisation with `domain`, or the only one when `domain` is None."""
    if domain is not None:
        organisation = find_organisation(session, sanitise_text(domain).strip().lower())
        if organisation is None:
            raise NotFoundError(f"no organisation has the domain {domain!r}")
        return organisation

    organisations = session.scalars(select(Organisation).limit(2)).all()
    if not organisations:
        raise NotFoundError("there is no organisation yet: run `ninefold organisation create`")
    if len(organisations) > 1:
        raise InvalidInputError("there are several organisations: pass --organisation DOMAIN")
    return organisations[0]


def find_user(session: Session, email: str) -> User | None:
    return session.scalar(select(User).where(User.email == email))


def create_user(
    session: Session, email: str, display_name: str, password_hash: str | None = None
) -> User:
    """Create an account with no membership. `email` must be normalised."""
    user = User(email=email, display_name=normalise_name(display_name), password_hash=password_hash)
    session.add(user)
    session.flush()
    return user


def describe_user(user: User) -> schemas.User:
    return schemas.User.model_validate(user, from_attributes=True)


def describe_account(user: User) -> schemas.Account:
    membership = user.membership
    if membership is None:
        return schemas.Account(user=describe_user(user), membership=None, organisation=None)
    return schemas.Account(
        user=describe_user(user),
        membership=schemas.Membership(
            user_id=user.id,
            org_id=membership.organisation_id,
            role=membership.role,
            status=membership.status,
        ),
        organisation=schemas.Organisation.model_validate(
            membership.organisation, from_attributes=True
        ),
    )


def lock_email(session: Session, email: str) -> None:
    """Run transactions for `email` one at a time, whether or not it has an account."""
    session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(email, 0))))
