import csv
import os
from collections.abc import Iterator, Sequence
from pathlib import Path
from typing import Annotated, TypeVar

import typer
from sqlalchemy.orm import Session

from ninefold.accounts.models import User
from ninefold.accounts.passwords import generate_password, hash_password
from ninefold.cli.context import OrganisationOption, open_organisation
from ninefold.cli.csv_output import create_private_file, escape_cell
from ninefold.cli.output import create_progress
from ninefold.errors import InvalidInputError
from ninefold.media.text import decode_text
from ninefold.members.bulk_import import import_rows, list_row_errors
from ninefold.members.csv_reader import read_member_file

T = TypeVar("T")


def import_members(
    path: Annotated[Path, typer.Argument(metavar="FILE.csv", exists=True, dir_okay=False)],
    dry_run: Annotated[
        bool, typer.Option("--dry-run", help="Check the file and write nothing.")
    ] = False,
    password_output: Annotated[
        Path | None,
        typer.Option(help="Give listed members with no password one, written to this new file."),
    ] = None,
    domain: OrganisationOption = None,
) -> None:
    """Add or update members from a CSV file with the columns email, name, role and groups."""
    member_file = read_member_file(decode_text(path.read_bytes()))
    if member_file.ignored_headings:
        typer.echo(f"Ignoring the columns: {', '.join(member_file.ignored_headings)}")

    with open_organisation(domain) as (session, organisation):
        if row_errors := list_row_errors(session, organisation.id, member_file):
            typer.echo("\n".join(row_errors), err=True)
            raise InvalidInputError(f"nothing was imported; invalid rows: {len(row_errors)}")
        if not member_file.rows:
            raise InvalidInputError("the file has no rows below its header")

        result = import_rows(session, organisation.id, show_progress(member_file.rows, "Importing"))
        if dry_run:
            session.rollback()
        elif password_output:
            assign_passwords(session, result.new_users + result.existing_users, password_output)

    summary = f"{len(result.new_users)} new and {len(result.existing_users)} existing members"
    typer.echo(f"Would import {summary}." if dry_run else f"Imported {summary}.")


def assign_passwords(session: Session, users: Sequence[User], output_path: Path) -> None:
    """Commit a random password for each of `users` who has none, once the file holds it."""
    users = [user for user in users if not user.has_password]
    with create_private_file(output_path) as file:
        # Releases the import's lock, which would block content writes while passwords are hashed.
        session.commit()
        rows = [("email", "password")]
        for user in show_progress(users, "Hashing passwords"):
            password = generate_password()
            user.password_hash = hash_password(password)
            rows.append((escape_cell(user.email), password))
        csv.writer(file, lineterminator="\n").writerows(rows)
        file.flush()
        os.fsync(file)
        session.commit()
    typer.echo(f"Wrote {len(users)} first passwords to {output_path}.")


def show_progress(values: Sequence[T], description: str) -> Iterator[T]:
    with create_progress() as progress:
        yield from progress.track(values, description=description)
