import csv
import json
from contextlib import nullcontext
from pathlib import Path
from typing import Annotated

import typer

from ninefold.cli.context import OrganisationOption, open_organisation
from ninefold.cli.csv_output import create_private_file, escape_cell
from ninefold.cli.output import print_table
from ninefold.feedback import service
from ninefold.feedback.models import Feedback

EXPORT_HEADINGS = ("id", "createdAt", "email", "category", "message", "diagnostics")

app = typer.Typer(help="Read the feedback that members have sent.")


@app.command("list")
def list_feedback(domain: OrganisationOption = None) -> None:
    """List the feedback, newest first."""
    rows = [
        (f"{entry.created_at:%Y-%m-%d %H:%M}", get_sender(entry), entry.category, entry.message)
        for entry in load_feedback(domain)
    ]
    print_table(("Written (UTC)", "From", "Category", "Message"), rows)


@app.command("export")
def export_feedback(
    output: Annotated[
        Path | None,
        typer.Option(help="Write this new file, with the byte order mark that Excel needs."),
    ] = None,
    domain: OrganisationOption = None,
) -> None:
    """Print the feedback and its diagnostics as CSV."""
    rows = [format_export_row(entry) for entry in load_feedback(domain)]
    destination = (
        create_private_file(output, encoding="utf-8-sig")
        if output
        else nullcontext(typer.get_text_stream("stdout", encoding="utf-8"))
    )
    with destination as file:
        # Some spreadsheets also split an unquoted cell at semicolons and tabs.
        csv.writer(file, quoting=csv.QUOTE_ALL).writerows([EXPORT_HEADINGS, *rows])


def load_feedback(domain: str | None) -> list[Feedback]:
    with open_organisation(domain) as (session, organisation):
        return list(service.list_feedback(session, organisation.id))


def get_sender(feedback: Feedback) -> str:
    return feedback.user.email if feedback.user else "(removed)"


def format_export_row(feedback: Feedback) -> tuple[str, ...]:
    return (
        str(feedback.id),
        feedback.created_at.isoformat(timespec="seconds"),
        escape_cell(get_sender(feedback)),
        feedback.category,
        escape_cell(feedback.message),
        json.dumps(feedback.diagnostics, ensure_ascii=False) if feedback.diagnostics else "",
    )
