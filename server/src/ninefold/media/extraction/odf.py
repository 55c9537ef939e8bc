"""OpenDocument text documents and presentations."""

from collections.abc import Iterator
from dataclasses import replace
from pathlib import Path

from ninefold.media.extraction.archive import TextRules, open_archive, read_xml_text
from ninefold.media.extraction.result import Extraction, ExtractionError, FailureReason, join_text

_MANIFEST = "META-INF/manifest.xml"
_DUBLIN_CORE = "{http://purl.org/dc/elements/1.1/}"
_SVG = "{urn:oasis:names:tc:opendocument:xmlns:svg-compatible:1.0}"

CONTENT_RULES = TextRules(
    text_elements={"p", "h"},
    paragraph_elements={"p", "h"},
    cell_element="table-cell",
    separators={"table-cell": "\t", "table-row": "\n", "tab": "\t", "line-break": "\n", "s": " "},
    skipped_elements={
        "tracked-changes",
        "note-citation",
        "ruby-text",
        "binary-data",
        "creator-initials",
        f"{_DUBLIN_CORE}creator",
        f"{_DUBLIN_CORE}date",
        f"{_SVG}title",
        f"{_SVG}desc",
    },
)
# Master pages hold headers and footers. Their fields hold stale values, and their placeholder
# frames hold prompts.
_MASTER_PAGE_RULES = replace(
    CONTENT_RULES,
    skipped_elements=CONTENT_RULES.skipped_elements
    | {"page-number", "page-count", "sheet-name", "date", "time"},
    skipped_attributes={
        ("class", "title"),
        ("class", "subtitle"),
        ("class", "outline"),
        ("class", "object"),
        ("class", "notes"),
        ("display", "false"),
    },
)


def extract_file(path: Path) -> Extraction:
    return Extraction(join_text(read_document(path, CONTENT_RULES)))


def read_document(path: Path, content_rules: TextRules) -> Iterator[str]:
    """Yield the text of the content, of embedded objects such as charts, and of master pages."""
    with open_archive(path) as archive:
        member_names = archive.namelist()
        if _MANIFEST in member_names and b"encryption-data" in archive.read(_MANIFEST):
            raise ExtractionError(FailureReason.ENCRYPTED)
        yield from read_xml_text(archive, "content.xml", content_rules)
        for member_name in member_names:
            if member_name.endswith("/content.xml"):
                yield from read_xml_text(archive, member_name, CONTENT_RULES)
        if "styles.xml" in member_names:
            yield from read_xml_text(archive, "styles.xml", _MASTER_PAGE_RULES)
