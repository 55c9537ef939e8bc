from typing import Annotated

import typer

from ninefold.accounts import service
from ninefold.cli.context import open_session

app = typer.Typer(help="Manage organisations.")


@app.command("create")
def create_organisation(
    name: Annotated[str, typer.Option(help="The name that members see.")],
    domain: Annotated[str, typer.Option(help="The domain of the members' email addresses.")],
    language: Annotated[
        str, typer.Option(help="The language in which search stems words.")
    ] = service.DEFAULT_LANGUAGE,
) -> None:
    """Create an organisation with the default catalogue."""
    with open_session() as session:
        organisation = service.create_organisation(session, name, domain, language)
    typer.echo(f"Created {organisation.name} ({organisation.domain}).")
    typer.echo(
        f"Its apps link to default addresses, such as https://mail.{organisation.domain}. "
        "Review them with `ninefold catalogue show`."
    )
