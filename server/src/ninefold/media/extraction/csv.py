"""Delimited text files, which read as the rows of a spreadsheet do."""

import csv
from io import StringIO
from pathlib import Path

from ninefold.media.extraction.result import Extraction, join_text
from ninefold.media.limits import MAX_FILE_BYTES
from ninefold.media.text import decode_text

_DELIMITERS = "\t;|,"


def extract_file(path: Path) -> Extraction:
    text = decode_text(path.read_bytes())
    csv.field_size_limit(MAX_FILE_BYTES)
    # The delimiter affects only the layout: every word is indexed whichever is chosen.
    rows = csv.reader(StringIO(text, newline=""), delimiter=max(_DELIMITERS, key=text.count))
    lines = ("\t".join(row) + "\n" for row in rows)
    return Extraction(join_text(line for line in lines if line.strip()))
