import asyncio
from typing import Annotated
from urllib.parse import urlsplit

import typer

from ninefold.cli.context import OrganisationOption, open_organisation
from ninefold.cli.secret_input import read_secret
from ninefold.errors import InvalidInputError
from ninefold.schemas import validate_web_url
from ninefold.sso.errors import SsoError
from ninefold.sso.providers import configure_provider, disable_provider

LOOPBACK_HOSTS = ("localhost", "127.0.0.1", "::1")

app = typer.Typer(help="Manage single sign-on.")


def parse_issuer(issuer: str) -> str:
    parts = urlsplit(validate_web_url(issuer))
    if parts.scheme != "https" and parts.hostname not in LOOPBACK_HOSTS:
        raise typer.BadParameter("must be an https URL")
    return issuer


@app.command("configure")
def configure_sso(
    issuer: Annotated[
        str, typer.Option(parser=parse_issuer, metavar="URL", help="The provider's issuer.")
    ],
    client_id: Annotated[str, typer.Option(help="This server's client id at the provider.")],
    _client_secret_stdin: Annotated[
        bool, typer.Option("--client-secret-stdin", help="Read the secret from standard input.")
    ] = False,
    trust_email: Annotated[
        bool, typer.Option("--trust-email", help="Accept emails that are not marked as verified.")
    ] = False,
    create_members: Annotated[
        bool, typer.Option("--create-members", help="Add people as members at first sign-in.")
    ] = False,
    domain: OrganisationOption = None,
) -> None:
    """Set the organisation's OpenID Connect provider, after reading its discovery document."""
    # Imported here so that other commands do not load Authlib.
    from ninefold.sso.client import check_discovery

    client_secret = read_secret("client secret")
    with open_organisation(domain) as (session, organisation):
        provider = configure_provider(
            session,
            organisation.id,
            issuer=issuer,
            client_id=client_id,
            client_secret=client_secret,
            trust_email=trust_email,
            create_members=create_members,
        )
        try:
            asyncio.run(check_discovery(provider))
        except SsoError as error:
            raise InvalidInputError(f"discovery failed for {issuer}: {error.detail}") from None
    typer.echo(f"Single sign-on is on for emails at {organisation.domain}.")


@app.command("disable")
def disable_sso(domain: OrganisationOption = None) -> None:
    """Turn single sign-on off, and sign out everyone who used it."""
    with open_organisation(domain) as (session, organisation):
        disable_provider(session, organisation.id)
    typer.echo("Single sign-on is off.")
