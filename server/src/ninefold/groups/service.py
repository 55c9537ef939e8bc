from collections.abc import Iterable, Mapping
from uuid import UUID

from sqlalchemy import ARRAY, Text, any_, delete, func, insert, literal, select
from sqlalchemy.orm import Session

from ninefold.groups.models import GroupMember
from ninefold.groups.principals import derive_directory_group_id, derive_source_group_id
from ninefold.sources.lock import lock_content
from ninefold.sources.models import Source


def replace_source_group(
    session: Session, source: Source, name: str, emails: Iterable[str]
) -> None:
    lock_content(session, source.organisation_id)
    group_id = derive_source_group_id(source.id, name)
    session.execute(
        delete(GroupMember).filter_by(organisation_id=source.organisation_id, group_id=group_id)
    )
    rows = select(
        literal(source.organisation_id),
        literal(source.id),
        literal(group_id),
        literal(name),
        func.unnest(literal(sorted({email.lower() for email in emails}), ARRAY(Text))),
    )
    column_names = ["organisation_id", "source_id", "group_id", "group_name", "email"]
    session.execute(insert(GroupMember).from_select(column_names, rows))


def replace_directory_groups(
    session: Session, organisation_id: UUID, group_names_by_email: Mapping[str, Iterable[str]]
) -> None:
    """Set the directory groups of each listed person. Other people keep theirs."""
    lock_content(session, organisation_id)
    session.execute(
        delete(GroupMember)
        .filter_by(organisation_id=organisation_id, source_id=None)
        .where(GroupMember.email == any_(literal(list(group_names_by_email), ARRAY(Text))))
    )
    names_by_key = {
        (email, derive_directory_group_id(organisation_id, name)): name
        for email, names in group_names_by_email.items()
        for name in names
    }
    session.add_all(
        GroupMember(
            organisation_id=organisation_id, email=email, group_id=group_id, group_name=name
        )
        for (email, group_id), name in names_by_key.items()
    )
    session.flush()


def list_empty_directory_groups(
    session: Session, organisation_id: UUID, names: Iterable[str]
) -> list[str]:
    """Return those of `names` that have no member."""
    names_by_id = {derive_directory_group_id(organisation_id, name): name for name in names}
    statement = (
        select(GroupMember.group_id)
        .filter_by(organisation_id=organisation_id)
        .where(GroupMember.group_id.in_(list(names_by_id)))
    )
    existing_ids = set(session.scalars(statement.distinct()))
    return [name for group_id, name in names_by_id.items() if group_id not in existing_ids]


def remove_from_groups(session: Session, organisation_id: UUID, email: str) -> None:
    lock_content(session, organisation_id)
    session.execute(delete(GroupMember).filter_by(organisation_id=organisation_id, email=email))
