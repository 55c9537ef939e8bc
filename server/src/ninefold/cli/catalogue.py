from pathlib import Path
from typing import Annotated

import typer

from ninefold.catalogue import service
from ninefold.cli.context import OrganisationOption, open_organisation
from ninefold.media.text import decode_text

app = typer.Typer(help="Manage the names and links of an organisation's apps.")


@app.command("show")
def show_catalogue(domain: OrganisationOption = None) -> None:
    """Print the catalogue as the TOML that `apply` reads."""
    with open_organisation(domain) as (session, organisation):
        typer.echo(service.export_catalogue(session, organisation), nl=False)


@app.command("apply")
def apply_catalogue(
    path: Annotated[Path, typer.Argument(metavar="FILE.toml", exists=True, dir_okay=False)],
    domain: OrganisationOption = None,
) -> None:
    """Store the names and links in a TOML file. What the file leaves out is kept."""
    toml = decode_text(path.read_bytes())
    with open_organisation(domain) as (session, organisation):
        changed_app_ids = service.apply_catalogue(session, organisation, toml)
    typer.echo(f"Changed: {', '.join(changed_app_ids) or 'nothing'}.")
