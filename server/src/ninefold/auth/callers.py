"""Reads who a token family belongs to, and what their membership is at this moment."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import bindparam, or_, select
from sqlalchemy.orm import Session

from ninefold.accounts.models import Membership, MembershipStatus, Organisation, User
from ninefold.accounts.schemas import Caller
from ninefold.auth.models import TokenFamily
from ninefold.errors import ForbiddenError, UnauthenticatedError

FAMILY_OWNER_STATEMENT = (
    select(
        User.id,
        User.email,
        Membership.organisation_id,
        Membership.role,
        Membership.status,
        Organisation.language,
    )
    .select_from(TokenFamily)
    .join(User, User.id == TokenFamily.user_id)
    .outerjoin(User.membership)
    .outerjoin(Membership.organisation)
    .where(
        TokenFamily.id == bindparam("family_id"),
        # A sign-in through one organisation's provider ends if the user joins another.
        or_(
            TokenFamily.sso_organisation_id.is_(None),
            Membership.organisation_id.is_(None),
            Membership.organisation_id == TokenFamily.sso_organisation_id,
        ),
    )
)


@dataclass(frozen=True)
class FamilyOwner:
    user_id: UUID
    # None for an account with no membership.
    caller: Caller | None


def get_family_owner(session: Session, family_id: UUID) -> FamilyOwner:
    """Return the family's owner. Raise if the family is revoked or the owner is suspended."""
    row = session.execute(FAMILY_OWNER_STATEMENT, {"family_id": family_id}).one_or_none()
    if row is None:
        raise UnauthenticatedError("The token has been revoked.")
    if row.status == MembershipStatus.SUSPENDED:
        raise ForbiddenError("Your membership has been suspended.", code="membership_suspended")
    if row.organisation_id is None:
        return FamilyOwner(row.id, caller=None)
    return FamilyOwner(
        row.id, Caller(row.id, row.organisation_id, row.email, row.role, row.language)
    )
