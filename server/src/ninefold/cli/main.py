"""The `ninefold` command."""

import sys
from collections.abc import Sequence

import typer
from sqlalchemy.exc import DBAPIError

from ninefold.cli import (
    catalogue,
    feedback,
    imports,
    member,
    migrate,
    organisation,
    reindex,
    serve,
    source,
    sso,
    worker,
)
from ninefold.errors import NinefoldError

app = typer.Typer(
    help="Run and administer a Ninefold server.",
    add_completion=False,
    pretty_exceptions_enable=False,
)
app.command("migrate")(migrate.migrate_database)
app.command("serve")(serve.serve_api)
app.command("worker")(worker.run_worker)
app.command("reindex")(reindex.reindex_organisation)
app.command("import")(imports.import_content)
app.add_typer(organisation.app, name="organisation")
app.add_typer(member.app, name="member")
app.add_typer(source.app, name="source")
app.add_typer(catalogue.app, name="catalogue")
app.add_typer(sso.app, name="sso")
app.add_typer(feedback.app, name="feedback")


def main(arguments: Sequence[str] | None = None) -> int:
    """Run a command and return its exit status. An expected failure is one line on stderr."""
    arguments = sys.argv[1:] if arguments is None else arguments
    try:
        return app(arguments or ["--help"], prog_name="ninefold", standalone_mode=False) or 0
    except typer.TyperException as error:
        print_error(error.format_message())
        return error.exit_code
    except typer.Abort:
        print_error("cancelled")
    except DBAPIError as error:
        print_error(f"the database at DATABASE_URL failed: {str(error.orig).splitlines()[0]}")
    except (NinefoldError, OSError) as error:
        print_error(str(error))
    return 1


def print_error(message: str) -> None:
    typer.echo(f"Error: {' '.join(message.split())}", err=True)
