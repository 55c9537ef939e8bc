"""Plain text files, in any encoding."""

from pathlib import Path

from ninefold.media.extraction.result import Extraction, join_text
from ninefold.media.text import decode_text


def extract_file(path: Path) -> Extraction:
    return Extraction(join_text([decode_text(path.read_bytes())]))
