"""Markdown files."""

from pathlib import Path

from ninefold.media.extraction.result import Extraction, join_text
from ninefold.media.limits import MAX_TEXT_CHARACTERS
from ninefold.media.text import decode_text, markdown_to_text

# Rendering is slow, so it skips the source that lies past the indexed text and its markup.
_MAX_SOURCE_CHARACTERS = 2 * MAX_TEXT_CHARACTERS


def extract_file(path: Path) -> Extraction:
    source = decode_text(path.read_bytes())[:_MAX_SOURCE_CHARACTERS]
    return Extraction(join_text([markdown_to_text(source)]))
