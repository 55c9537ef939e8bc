"""Tables and progress bars for a terminal."""

import re
from collections.abc import Iterable, Sequence

import typer
from rich.cells import cell_len, set_cell_size
from rich.console import Console
from rich.progress import Progress

# Users' text could otherwise break a row or send commands to the terminal.
CONTROL_CHARACTERS_PATTERN = re.compile(r"[\x00-\x1f\x7f-\x9f]+")


def print_table(headings: Sequence[str], rows: Iterable[Sequence[str]]) -> None:
    """Print aligned columns, one line a row and with nothing cut, so that scripts can read them."""
    table = [
        [CONTROL_CHARACTERS_PATTERN.sub(" ", cell) for cell in row] for row in (headings, *rows)
    ]
    widths = [max(map(cell_len, column)) for column in zip(*table, strict=True)]
    for row in table:
        typer.echo("  ".join(map(set_cell_size, row, widths)).rstrip())


def create_progress() -> Progress:
    """Return progress bars on standard error, which are disabled unless it is a terminal."""
    console = Console(stderr=True)
    return Progress(console=console, transient=True, disable=not console.is_terminal)
