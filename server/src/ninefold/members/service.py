"""Adds, changes and removes an organisation's members. Emails arrive normalised."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session, contains_eager

from ninefold.accounts.models import Membership, Role, User
from ninefold.accounts.service import create_user, find_user, normalise_name
from ninefold.auth.token_families import revoke_user_families
from ninefold.errors import ConflictError, NotFoundError


def add_member(
    session: Session,
    organisation_id: UUID,
    email: str,
    name: str,
    role: Role = Role.MEMBER,
    password_hash: str | None = None,
) -> Membership:
    """Create a membership, and its account unless `email` has one with no organisation."""
    user = find_user(session, email) or create_user(session, email, name)
    if user.membership is not None:
        raise ConflictError(f"{email} is already a member of {user.membership.organisation.domain}")

    user.display_name = normalise_name(name)
    if password_hash is not None:
        user.password_hash = password_hash
        revoke_user_families(session, user.id)
    user.membership = Membership(organisation_id=organisation_id, role=role)
    session.flush()
    return user.membership


def get_member(session: Session, organisation_id: UUID, email: str) -> Membership:
    user = find_user(session, email)
    if not (user and user.membership and user.membership.organisation_id == organisation_id):
        raise NotFoundError(f"the organisation has no member with the email {email}")
    return user.membership


def list_members(session: Session, organisation_id: UUID) -> Sequence[Membership]:
    return session.scalars(
        select(Membership)
        .join(Membership.user)
        .options(contains_eager(Membership.user))
        .where(Membership.organisation_id == organisation_id)
        .order_by(User.email)
    ).all()
