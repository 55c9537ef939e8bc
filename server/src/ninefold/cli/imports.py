from pathlib import Path
from typing import Annotated, Literal

import typer
from sqlalchemy.orm import Session

from ninefold.accounts.service import resolve_organisation
from ninefold.catalogue.apps import AppId
from ninefold.cli.context import OrganisationOption, open_engine
from ninefold.cli.output import create_progress
from ninefold.config import MediaConfig, load_config
from ninefold.errors import InvalidInputError
from ninefold.groups.service import list_empty_directory_groups
from ninefold.importers.errors import describe_error
from ninefold.importers.records import ReadOptions
from ninefold.importers.runner import ImporterName, ImportRequest, run_import
from ninefold.importers.settings import has_single_reader
from ninefold.importers.summary import ImportSummary, Notice
from ninefold.items.schemas import Acl, WriteStatus
from ninefold.media.storage import MediaStorage
from ninefold.schemas import normalise_email, validate_web_url


def import_content(
    importer_name: Annotated[ImporterName, typer.Argument(help="The kind of content.")],
    path: Annotated[
        Path, typer.Argument(exists=True, resolve_path=True, help="A file or a directory.")
    ],
    source_name: Annotated[
        str, typer.Option("--source", metavar="NAME", help="The source, created if it is new.")
    ],
    acl_emails: Annotated[
        list[str] | None,
        typer.Option(
            "--acl-email", metavar="EMAIL", parser=normalise_email, help="A reader. Repeatable."
        ),
    ] = None,
    acl_groups: Annotated[
        list[str] | None,
        typer.Option(
            "--acl-group", metavar="NAME", help="A directory group of readers. Repeatable."
        ),
    ] = None,
    is_organisation_wide: Annotated[
        bool, typer.Option("--acl-organisation", help="Let every member read the items.")
    ] = False,
    is_replacing_acl: Annotated[
        bool, typer.Option("--replace-acl", help="Apply new ACL options to the whole source.")
    ] = False,
    owner_email: Annotated[
        str | None,
        typer.Option(
            metavar="EMAIL", parser=normalise_email, help="The owner of items that name none."
        ),
    ] = None,
    base_url: Annotated[
        str | None,
        typer.Option(
            metavar="URL",
            parser=validate_web_url,
            help="Where the files, posts or chat workspace are on the web.",
        ),
    ] = None,
    calendar_app: Annotated[
        Literal["meetings", "training"] | None,
        typer.Option("--app", help="The app that gets a calendar's events. Default: meetings."),
    ] = None,
    domain: OrganisationOption = None,
) -> None:
    """Import mail, calendars, chat, posts or files. Run it again to update and delete."""
    acl = _build_acl(acl_emails or [], acl_groups or [], is_organisation_wide)
    if calendar_app and importer_name is not ImporterName.CALENDAR:
        raise InvalidInputError("--app applies only to `import calendar`.")
    storage = MediaStorage(load_config(MediaConfig).media_directory)
    options = ReadOptions(
        path=path,
        base_url=base_url,
        calendar_app_id=AppId(calendar_app or AppId.MEETINGS),
        has_single_reader=has_single_reader(acl),
    )
    with open_engine() as engine, create_progress() as progress:
        with Session(engine) as session:
            organisation_id = resolve_organisation(session, domain).id
            empty_group_names = list_empty_directory_groups(
                session, organisation_id, acl.directory_groups
            )
        request = ImportRequest(
            organisation_id, source_name, importer_name, options, acl, is_replacing_acl, owner_email
        )
        summary = run_import(engine, storage, request, progress)
    for group_name in empty_group_names:
        typer.echo(
            f"The directory group {group_name!r} has no members: see `ninefold member list`."
        )
    _print_summary(summary)
    if summary.failed_records and not summary.item_counts.total():
        first_failure = _format_notice(summary.failed_records[0])
        raise InvalidInputError(f"Nothing was imported. {first_failure}")


def _build_acl(emails: list[str], group_names: list[str], is_organisation_wide: bool) -> Acl:
    if not (emails or group_names or is_organisation_wide):
        raise InvalidInputError(
            "Say who can read the items with --acl-email, --acl-group or --acl-organisation."
        )
    try:
        return Acl(emails=emails, directory_groups=group_names, organisation=is_organisation_wide)
    except ValueError as error:
        raise InvalidInputError(f"Invalid ACL options: {describe_error(error)}") from error


def _print_summary(summary: ImportSummary) -> None:
    skipped_records = [*summary.failed_records, *summary.excluded_records]
    for notice in skipped_records:
        typer.echo(f"Skipped {_format_notice(notice)}")
    for notice in summary.partly_indexed_items:
        typer.echo(f"Partly indexed {_format_notice(notice)}")
    if summary.duplicate_count:
        typer.echo(f"Exact copies of other records: {summary.duplicate_count}.")
    if summary.undeleted_count:
        typer.echo(
            f"Missing items not deleted: {summary.undeleted_count}. "
            "The input is empty, or the id of a record could not be read."
        )
    counts = summary.item_counts
    typer.echo(
        f"{counts[WriteStatus.CREATED]} created, {counts[WriteStatus.UPDATED]} updated, "
        f"{counts[WriteStatus.UNCHANGED]} unchanged, {summary.deleted_count} deleted, "
        f"{len(skipped_records)} skipped."
    )


def _format_notice(notice: Notice) -> str:
    """Replace control characters, with which a record's name could command the terminal."""
    text = " ".join(f"{notice.name}: {notice.cause}".split())
    return "".join(character if character.isprintable() else "\ufffd" for character in text)
