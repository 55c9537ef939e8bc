"""The ids that an ACL lists: a person, a group, or the organisation's own id.

Each id is derived from a name, so an ACL can list a person or a group that does not exist yet.
"""

from uuid import UUID, uuid5

from ninefold.accounts.schemas import Caller

# Every principal through which the caller may read an item, as of the statement that uses it.
CALLER_PRINCIPALS_SQL = """(
    SELECT array_agg(group_id) || CAST(ARRAY[:organisation_id, :person_id] AS uuid[])
    FROM group_members WHERE organisation_id = :organisation_id AND email = :email
)"""


def build_caller_parameters(caller: Caller) -> dict[str, object]:
    """Return the parameters of `CALLER_PRINCIPALS_SQL`."""
    return {
        "organisation_id": caller.organisation_id,
        "person_id": derive_person_id(caller.organisation_id, caller.email),
        "email": caller.email,
    }


def derive_person_id(organisation_id: UUID, email: str) -> UUID:
    """Return the id of the person with `email`, both as a principal and as a contact."""
    return uuid5(organisation_id, f"person:{email.lower()}")


def derive_directory_group_id(organisation_id: UUID, name: str) -> UUID:
    """Directory groups are typed into spreadsheets, so their letter case is ignored."""
    return uuid5(organisation_id, f"group:{name.strip().casefold()}")


def derive_source_group_id(source_id: UUID, name: str) -> UUID:
    return uuid5(source_id, f"group:{name}")
