"""CSV files that are safe to open in a spreadsheet."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from functools import partial
from pathlib import Path
from typing import TextIO

from ninefold.errors import ConflictError


def escape_cell(text: str) -> str:
    """Put an apostrophe before `text` if a spreadsheet would read a formula, number or date."""
    is_formula = text.lstrip().startswith(("=", "+", "-", "@"))
    is_numeric = any(map(str.isdigit, text)) and not any(map(str.isalpha, text))
    return f"'{text}" if is_formula or is_numeric else text


@contextmanager
def create_private_file(path: Path, encoding: str = "utf-8") -> Iterator[TextIO]:
    """Create a file that only its owner can read, and delete it if the block raises."""
    if path.exists():
        raise ConflictError(f"{path} already exists")
    opener = partial(os.open, mode=0o600)
    with open(path, "x", encoding=encoding, newline="", opener=opener) as file:
        try:
            yield file
        except BaseException:
            path.unlink()
            raise
