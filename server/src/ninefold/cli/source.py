from typing import Annotated

import typer

from ninefold.cli.context import OrganisationOption, open_organisation
from ninefold.cli.output import print_table
from ninefold.config import MediaConfig, load_config
from ninefold.ingest.summaries import SourceSummary, list_failed_extractions, list_source_summaries
from ninefold.media.service import delete_source_with_media
from ninefold.media.storage import MediaStorage
from ninefold.sources import service

app = typer.Typer(help="Manage the programs and imports that write items.")

MAX_LISTED_FAILURES = 20

NameOption = Annotated[str, typer.Option(help="The source's name.")]


@app.command("create")
def create_source(name: NameOption, domain: OrganisationOption = None) -> None:
    """Create a source and print its key, which cannot be shown again."""
    with open_organisation(domain) as (session, organisation):
        _, key = service.create_source(session, organisation.id, name)
    typer.echo(key)


@app.command("list")
def list_sources(domain: OrganisationOption = None) -> None:
    """List the sources, and the first files of each that are indexed by name alone."""
    with open_organisation(domain) as (session, organisation):
        summaries = list_source_summaries(session, organisation.id)
        failures = [
            (summary.source.name, *failure)
            for summary in summaries
            for failure in list_failed_extractions(session, summary.source, MAX_LISTED_FAILURES)
        ]
    print_table(
        ("Name", "Key", "Items", "Last write (UTC)", "Pending extractions", "Failed extractions"),
        [_format_summary(summary) for summary in summaries],
    )
    if failures:
        typer.echo()
        print_table(("Source", "File", "Failure"), failures)


@app.command("revoke")
def revoke_source(name: NameOption, domain: OrganisationOption = None) -> None:
    """Invalidate a source's key. Its items stay searchable."""
    with open_organisation(domain) as (session, organisation):
        service.revoke_source(session, service.get_source(session, organisation.id, name))
    typer.echo(f"Revoked the key of {name}.")


@app.command("rotate-key")
def rotate_key(name: NameOption, domain: OrganisationOption = None) -> None:
    """Print a new key for a source, revoked or not, and invalidate its previous key."""
    with open_organisation(domain) as (session, organisation):
        key = service.issue_key(session, service.get_source(session, organisation.id, name))
    typer.echo(key)


@app.command("delete")
def delete_source(
    name: NameOption,
    is_confirmed: Annotated[bool, typer.Option("--yes", help="Do not ask first.")] = False,
    domain: OrganisationOption = None,
) -> None:
    """Delete a source with its items, groups and media."""
    storage = MediaStorage(load_config(MediaConfig).media_directory)
    with open_organisation(domain) as (session, organisation):
        source = service.get_source(session, organisation.id, name)
        if not is_confirmed:
            typer.confirm(f"Delete {name} and all its items?", abort=True)
        delete_source_with_media(session, storage, source)
    typer.echo(f"Deleted {name}.")


def _format_summary(summary: SourceSummary) -> tuple[str, ...]:
    source = summary.source
    return (
        source.name,
        "active" if source.key_hash else "revoked",
        str(summary.item_count),
        f"{source.last_write_at:%Y-%m-%d %H:%M}" if source.last_write_at else "never",
        str(summary.pending_job_count),
        str(summary.failed_job_count),
    )
