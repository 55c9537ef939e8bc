"""OpenDocument spreadsheets. A cell holds its value as displayed, and a table is a sheet."""

from dataclasses import replace
from pathlib import Path

from ninefold.media.extraction.odf import CONTENT_RULES, read_document
from ninefold.media.extraction.result import Extraction, join_text

_SPREADSHEET_RULES = replace(CONTENT_RULES, heading_attributes={"table": "name"})


def extract_file(path: Path) -> Extraction:
    return Extraction(join_text(read_document(path, _SPREADSHEET_RULES)))
