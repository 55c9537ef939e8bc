from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from ninefold.accounts.models import MembershipStatus, Role
from ninefold.schemas import ApiModel


@dataclass(frozen=True)
class Caller:
    """The active member who made a request."""

    user_id: UUID
    organisation_id: UUID
    email: str
    role: Role
    language: str


class User(ApiModel):
    id: UUID
    email: str
    display_name: str
    avatar_url: str | None
    created_at: datetime
    has_password: bool


class Membership(ApiModel):
    user_id: UUID
    org_id: UUID
    role: Role
    status: MembershipStatus


class Organisation(ApiModel):
    id: UUID
    name: str
    domain: str


class Account(ApiModel):
    user: User
    membership: Membership | None
    organisation: Organisation | None
