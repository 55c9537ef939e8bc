"""The sheet names and cells of any Excel workbook."""

from collections.abc import Iterator
from pathlib import Path

from python_calamine import CalamineWorkbook, PasswordError, SheetTypeEnum

from ninefold.media.extraction.result import Extraction, ExtractionError, FailureReason, join_text


def extract_file(path: Path) -> Extraction:
    try:
        return Extraction(join_text(read_cells(path)))
    except PasswordError as error:
        raise ExtractionError(FailureReason.ENCRYPTED) from error


def read_cells(path: Path) -> Iterator[str]:
    with path.open("rb") as file, CalamineWorkbook.from_filelike(file) as workbook:
        for metadata in workbook.sheets_metadata:
            yield f"\n{metadata.name}\n"
            if metadata.typ != SheetTypeEnum.WorkSheet:
                continue
            sheet = workbook.get_sheet_by_name(metadata.name, load_merged_cells=False)
            if sheet.start is None:
                continue
            for row in sheet.iter_rows():
                if cells := [_format_cell(value) for value in row if value != ""]:
                    yield "\t".join(cells) + "\n"


def _format_cell(value: object) -> str:
    # Every number is a float. Excel shows 15 significant digits, and 2027.0 as 2027.
    return f"{value:.15g}" if isinstance(value, float) else str(value)
