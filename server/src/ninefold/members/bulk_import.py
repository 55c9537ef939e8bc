"""Applies a member file. People whom the file does not list are left as they are."""

from collections.abc import Iterable
from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import ARRAY, Text, any_, literal, select
from sqlalchemy.orm import Session

from ninefold.accounts.models import Membership, Role, User
from ninefold.groups.service import replace_directory_groups
from ninefold.members.csv_reader import MemberFile, MemberRow
from ninefold.members.service import add_member, list_members, rename_member
from ninefold.sources.lock import lock_content


@dataclass
class ImportResult:
    new_users: list[User] = field(default_factory=list)
    existing_users: list[User] = field(default_factory=list)


def list_row_errors(session: Session, organisation_id: UUID, member_file: MemberFile) -> list[str]:
    """Return one message for each row that cannot be imported, in the order of the file."""
    lines_by_email = {row.email: row.line_number for row in member_file.rows}
    foreign_emails = session.scalars(
        select(User.email)
        .join(User.membership)
        .where(
            Membership.organisation_id != organisation_id,
            User.email == any_(literal(list(lines_by_email), ARRAY(Text))),
        )
    )
    errors_by_line = member_file.errors_by_line | {
        lines_by_email[email]: f"{email} is a member of another organisation"
        for email in foreign_emails
    }
    return [f"Line {number}: {message}" for number, message in sorted(errors_by_line.items())]


def import_rows(session: Session, organisation_id: UUID, rows: Iterable[MemberRow]) -> ImportResult:
    lock_content(session, organisation_id)
    memberships = {member.user.email: member for member in list_members(session, organisation_id)}
    result = ImportResult()
    groups_by_email = {}
    for row in rows:
        if membership := memberships.get(row.email):
            membership.role = row.role or membership.role
            if membership.user.display_name != row.name:
                rename_member(session, membership, row.name)
            result.existing_users.append(membership.user)
        else:
            role = row.role or Role.MEMBER
            membership = add_member(session, organisation_id, row.email, row.name, role)
            result.new_users.append(membership.user)
        if row.groups is not None:
            groups_by_email[row.email] = row.groups
    replace_directory_groups(session, organisation_id, groups_by_email)
    return result
