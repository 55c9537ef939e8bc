"""Excel workbooks: the cells, then each sheet's text boxes, charts, comments and page margins."""

import re
from collections.abc import Iterator
from pathlib import Path

from python_calamine import CalamineError

from ninefold.media.extraction.archive import TextRules
from ninefold.media.extraction.ooxml import Package, open_package
from ninefold.media.extraction.result import Extraction, join_text
from ninefold.media.extraction.xls import read_cells

_HEADER_FOOTER_ELEMENTS = {
    page + position for page in ("odd", "even", "first") for position in ("Header", "Footer")
}
_HEADER_FOOTER_RULES = TextRules(
    text_elements=_HEADER_FOOTER_ELEMENTS,
    paragraph_elements=_HEADER_FOOTER_ELEMENTS,
    cell_element="c",
    separators={},
    skipped_elements={"sheetData"},
)
# A font, a colour, a font size, or a one-letter field or alignment. `&&` is an ampersand.
_FORMATTING_CODE = re.compile(r'&(?:(&)|"[^"]*"|K[\w+-]{6}|\d+|[A-Z])')


def extract_file(path: Path) -> Extraction:
    with open_package(path) as package:
        return Extraction(join_text(_read_workbook(path, package)))


def _read_workbook(path: Path, package: Package) -> Iterator[str]:
    workbook = package.get_main_part()
    try:
        yield from read_cells(path)
    except CalamineError:
        # calamine loads a sheet as a grid, and refuses one with a stray cell in a far corner.
        yield from package.read_related_text(workbook, ("sharedStrings",))
    for sheet_type in ("worksheet", "chartsheet"):
        for sheet in package.get_related_parts(workbook, sheet_type).values():
            yield from package.read_related_text(sheet, ("drawing", "comments"))
            for drawing in package.get_related_parts(sheet, "drawing").values():
                yield from package.read_related_text(drawing, ("diagramData", "chart"))
            header_footer_text = "".join(package.read_text(sheet, _HEADER_FOOTER_RULES))
            yield _FORMATTING_CODE.sub(lambda match: match[1] or " ", header_footer_text)
