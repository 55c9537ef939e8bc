"""What an extractor returns."""

import re
from collections.abc import Iterable
from enum import StrEnum
from typing import NamedTuple

from ninefold.media.limits import MAX_TEXT_CHARACTERS

# The first alternative is a terminal colour code, as log files have.
_CONTROL_CHARACTERS = re.compile(
    r"\x1b\[[\d;]*m|[\x00-\x08\x0e-\x1b\x7f\ud800-\udfff\ufeff\ufffe\uffff]"
)


class FailureReason(StrEnum):
    """Why a file is indexed by its name alone."""

    ENCRYPTED = "the file is password-protected"
    CORRUPT = "the file is corrupt, or its extension does not match its format"
    FILE_SIZE = "the file exceeds the size limit"
    UNPACKED_SIZE = "the file exceeds the unpacked size limit"
    PIXEL_COUNT = "the image exceeds the pixel limit"
    TIMEOUT = "extraction exceeded the time limit"
    MEMORY = "extraction exceeded the memory limit"
    CRASH = "the extraction process crashed"
    MISSING = "the file is missing from the media directory"


class ExtractionError(Exception):
    def __init__(self, reason: FailureReason) -> None:
        super().__init__(reason)
        self.reason = reason


class Extraction(NamedTuple):
    text: str = ""
    # JPEG data, or empty when the format has no thumbnail.
    thumbnail: bytes = b""
    failure_reason: str | None = None


def join_text(fragments: Iterable[str]) -> str:
    """Concatenate `fragments` up to `MAX_TEXT_CHARACTERS`, and normalise the whitespace.

    Tabs separate cells and newlines separate lines. `fragments` is consumed lazily, so an
    extractor stops parsing at the limit.
    """
    consumed_fragments = []
    character_count = 0
    for fragment in fragments:
        consumed_fragments.append(fragment)
        character_count += len(fragment.strip())
        if character_count > MAX_TEXT_CHARACTERS:
            break
    text = _CONTROL_CHARACTERS.sub("", "".join(consumed_fragments)[: 2 * MAX_TEXT_CHARACTERS])
    text = "\n".join(map(_normalise_line, text.splitlines()))
    return re.sub(r"\n{3,}", "\n\n", text).strip()[:MAX_TEXT_CHARACTERS]


def _normalise_line(line: str) -> str:
    cells = (" ".join(cell.split()) for cell in line.split("\t"))
    return "\t".join(filter(None, cells))
