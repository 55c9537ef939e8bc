"""The organisation's members, as contacts."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import ARRAY, Text, Uuid, any_, bindparam, cast, func, or_, select
from sqlalchemy.dialects.postgresql import TSQUERY
from sqlalchemy.orm import Session

from ninefold.accounts.models import User
from ninefold.contacts.schemas import Contact
from ninefold.groups.principals import derive_person_id
from ninefold.search_index.models import MemberName
from ninefold.search_index.syntax import format_positional_vector, join_requirements, quote_prefix
from ninefold.search_index.tokeniser import tokenise_text

MAX_DIRECTORY_CONTACT_COUNT = 100

_SELECT_MEMBERS = (
    select(cast(MemberName.contact_id, Text), User.display_name, User.email, User.avatar_url)
    .join(User, User.id == MemberName.user_id)
    .where(MemberName.organisation_id == bindparam("organisation_id"))
)
_SELECT_MEMBERS_BY_ID = _SELECT_MEMBERS.where(
    MemberName.contact_id
    == any_(cast(func.string_to_array(bindparam("contact_ids"), " "), ARRAY(Uuid)))
)


def register_member(session: Session, organisation_id: UUID, user: User) -> None:
    """Index the name of a new or renamed member."""
    session.merge(
        MemberName(
            contact_id=derive_person_id(organisation_id, user.email),
            organisation_id=organisation_id,
            user_id=user.id,
            name_vector=format_positional_vector(tokenise_text(user.display_name)),
        )
    )
    session.flush()


def search_directory(session: Session, organisation_id: UUID, query: str) -> list[Contact]:
    """Return the members whose email starts with `query`, or whose name has each of its terms."""
    conditions = [User.email.startswith(query.lower(), autoescape=True)]
    if terms := tokenise_text(query):
        name_query = cast(join_requirements(map(quote_prefix, terms)), TSQUERY)
        conditions.append(MemberName.name_vector.bool_op("@@")(name_query))
    statement = (
        _SELECT_MEMBERS.where(or_(*conditions))
        .order_by(User.display_name, User.email)
        .limit(MAX_DIRECTORY_CONTACT_COUNT)
    )
    rows = session.execute(statement, {"organisation_id": organisation_id})
    return list(_build_contacts(rows).values())


def find_members(
    session: Session, organisation_id: UUID, contact_ids: Iterable[str]
) -> dict[str, Contact]:
    parameters = {"organisation_id": organisation_id, "contact_ids": " ".join(contact_ids)}
    return _build_contacts(session.connection().execute(_SELECT_MEMBERS_BY_ID, parameters).all())


def _build_contacts(rows: Iterable[tuple[str, str, str, str | None]]) -> dict[str, Contact]:
    return {
        contact_id: Contact(id=contact_id, name=name, email=email, avatar_url=avatar_url)
        for contact_id, name, email, avatar_url in rows
    }
