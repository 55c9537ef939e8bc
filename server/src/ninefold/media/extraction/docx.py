"""Word documents. Tables and text boxes are in the main part."""

from itertools import chain
from pathlib import Path

from ninefold.media.extraction.ooxml import open_package
from ninefold.media.extraction.result import Extraction, join_text

_RELATIONSHIP_TYPES = (
    "diagramData",
    "chart",
    "footnotes",
    "endnotes",
    "header",
    "footer",
    "comments",
)


def extract_file(path: Path) -> Extraction:
    with open_package(path) as package:
        document = package.get_main_part()
        body_text = package.read_text(document)
        related_text = package.read_related_text(document, _RELATIONSHIP_TYPES)
        return Extraction(join_text(chain(body_text, related_text)))
