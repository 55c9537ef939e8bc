"""People. A member's name comes from their account, and anyone else's from the item at hand."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, cast, or_, select
from sqlalchemy.dialects.postgresql import TSQUERY
from sqlalchemy.orm import Session

from ninefold.accounts.models import User
from ninefold.accounts.schemas import Caller
from ninefold.contacts.schemas import Contact
from ninefold.groups.principals import derive_person_id
from ninefold.search_index.models import MemberName
from ninefold.search_index.reader import IndexReader
from ninefold.search_index.syntax import format_positional_vector, join_requirements, quote_prefix
from ninefold.search_index.tokeniser import tokenise_text

MAX_DIRECTORY_CONTACT_COUNT = 100

_SELECT_MEMBERS = (
    select(
        MemberName.contact_id.label("id"),
        User.display_name.label("name"),
        User.email,
        User.avatar_url,
    )
    .join(User, User.id == MemberName.user_id)
    .where(MemberName.organisation_id == bindparam("organisation_id"))
)
_SELECT_MEMBERS_BY_ID = _SELECT_MEMBERS.where(
    MemberName.contact_id == any_(bindparam("contact_ids", type_=ARRAY(Uuid(as_uuid=False))))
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
    rows = session.execute(statement, {"organisation_id": organisation_id}).mappings()
    return [Contact(**row) for row in rows]


def find_members(
    session: Session, organisation_id: UUID, contact_ids: Collection[str]
) -> dict[str, Contact]:
    parameters = {"organisation_id": organisation_id, "contact_ids": list(contact_ids)}
    rows = session.execute(_SELECT_MEMBERS_BY_ID, parameters).mappings()
    return {str(row["id"]): Contact(**row) for row in rows}


def resolve_contacts(
    session: Session, caller: Caller, contact_ids: Sequence[UUID]
) -> list[Contact]:
    """Return those of `contact_ids` that are members, or are in an item that `caller` can read."""
    if not contact_ids:
        return []
    keys = [str(contact_id) for contact_id in contact_ids]
    contacts = find_members(session, caller.organisation_id, keys)
    if external_ids := [UUID(key) for key in keys if key not in contacts]:
        for stored_contact in IndexReader(session, caller).find_contacts(external_ids):
            contacts[stored_contact["id"]] = Contact.model_validate(stored_contact)
    return [contacts[key] for key in keys if key in contacts]
