from collections.abc import Iterator
from contextlib import contextmanager
from typing import Annotated

import typer
from pydantic import TypeAdapter, ValidationError
from sqlalchemy.orm import Session

from ninefold.accounts.models import Membership, MembershipStatus, Role
from ninefold.accounts.passwords import NewPassword, hash_password
from ninefold.auth.service import set_password_hash
from ninefold.cli.context import OrganisationOption, open_organisation
from ninefold.cli.member_import import import_members
from ninefold.cli.output import print_table
from ninefold.cli.secret_input import read_secret
from ninefold.errors import InvalidInputError, format_validation_errors
from ninefold.members import removal, service
from ninefold.schemas import normalise_email

app = typer.Typer(help="Manage an organisation's members.")
app.command("import")(import_members)

EmailOption = Annotated[
    str,
    typer.Option("--email", parser=normalise_email, metavar="EMAIL", help="The member's email."),
]
RoleOption = Annotated[Role, typer.Option(case_sensitive=False, help="The member's role.")]
PasswordStdinOption = Annotated[
    bool, typer.Option("--password-stdin", help="Read the password from standard input.")
]


@app.command("add")
def add_member(
    email: EmailOption,
    name: Annotated[str, typer.Option(help="The name that colleagues see.")],
    role: RoleOption = Role.MEMBER,
    password_stdin: PasswordStdinOption = False,
    domain: OrganisationOption = None,
) -> None:
    """Add a member. Without a password, they sign in through single sign-on."""
    password_hash = hash_password(read_password()) if password_stdin else None
    with open_organisation(domain) as (session, organisation):
        service.add_member(session, organisation.id, email, name, role, password_hash)
    typer.echo(f"Added {email} with the role {role}.")


@app.command("list")
def list_members(domain: OrganisationOption = None) -> None:
    """List the members and their directory groups."""
    with open_organisation(domain) as (session, organisation):
        members = service.list_members(session, organisation.id)
        group_names = service.list_directory_group_names(session, organisation.id)
    rows = [
        (
            member.user.email,
            member.user.display_name,
            member.role,
            member.status,
            "yes" if member.user.has_password else "no",
            "; ".join(group_names.get(member.user.email, [])),
        )
        for member in members
    ]
    print_table(("Email", "Name", "Role", "Status", "Password", "Groups"), rows)


@app.command("suspend")
def suspend_member(email: EmailOption, domain: OrganisationOption = None) -> None:
    """Refuse a member's requests from now on, and keep their data and access rights."""
    with open_member(domain, email) as (_, membership):
        membership.status = MembershipStatus.SUSPENDED
    typer.echo(f"Suspended {email}.")


@app.command("activate")
def activate_member(email: EmailOption, domain: OrganisationOption = None) -> None:
    """End a suspension."""
    with open_member(domain, email) as (_, membership):
        membership.status = MembershipStatus.ACTIVE
    typer.echo(f"Activated {email}.")


@app.command("remove")
def remove_member(email: EmailOption, domain: OrganisationOption = None) -> None:
    """Delete a member's account, access rights, saved searches and settings."""
    with open_member(domain, email) as (session, membership):
        removal.remove_member(session, membership)
    typer.echo(f"Removed {email}.")


@app.command("set-role")
def set_role(email: EmailOption, role: RoleOption, domain: OrganisationOption = None) -> None:
    """Change a member's role."""
    with open_member(domain, email) as (_, membership):
        membership.role = role
    typer.echo(f"{email} now has the role {role}.")


@app.command("set-password")
def set_password(
    email: EmailOption,
    _password_stdin: PasswordStdinOption = False,
    domain: OrganisationOption = None,
) -> None:
    """Set a member's password from standard input, and sign them out on every device."""
    password_hash = hash_password(read_password())
    with open_member(domain, email) as (session, membership):
        set_password_hash(session, membership.user, password_hash)
    typer.echo(f"Set the password of {email}.")


@contextmanager
def open_member(domain: str | None, email: str) -> Iterator[tuple[Session, Membership]]:
    with open_organisation(domain) as (session, organisation):
        yield session, service.get_member(session, organisation.id, email)


def read_password() -> str:
    try:
        return TypeAdapter[str](NewPassword).validate_python(read_secret("password"))
    except ValidationError as error:
        raise InvalidInputError(f"password: {format_validation_errors(error.errors())}") from None
