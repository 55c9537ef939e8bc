"""An organisation's members. Emails arrive normalised."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session, contains_eager

from ninefold.accounts.models import Membership, Role, User
from ninefold.accounts.service import create_user, find_user, normalise_name
from ninefold.auth.service import set_password_hash
from ninefold.contacts.service import register_member
from ninefold.errors import ConflictError, NotFoundError
from ninefold.groups.models import GroupMember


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

    if password_hash is not None:
        set_password_hash(session, user, password_hash)
    user.membership = Membership(organisation_id=organisation_id, role=role)
    session.flush()
    rename_member(session, user.membership, name)
    return user.membership


def rename_member(session: Session, membership: Membership, name: str) -> None:
    membership.user.display_name = normalise_name(name)
    register_member(session, membership.organisation_id, membership.user)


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


def list_directory_group_names(session: Session, organisation_id: UUID) -> dict[str, list[str]]:
    """Return the sorted names of each email's directory groups."""
    rows = session.execute(
        select(GroupMember.email, func.array_agg(GroupMember.group_name))
        .filter_by(organisation_id=organisation_id, source_id=None)
        .group_by(GroupMember.email)
    )
    return {email: sorted(group_names) for email, group_names in rows}
