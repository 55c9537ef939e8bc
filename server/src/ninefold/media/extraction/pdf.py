"""PDF files: the text layer of every page, and an image of the first page."""

from collections.abc import Iterator
from pathlib import Path

import pypdfium2 as pdfium
import pypdfium2.raw as pdfium_c

from ninefold.media.extraction.result import Extraction, ExtractionError, FailureReason, join_text
from ninefold.media.extraction.thumbnail import THUMBNAIL_PIXELS, encode_thumbnail


def extract_file(path: Path) -> Extraction:
    try:
        document = pdfium.PdfDocument(path)
    except pdfium.PdfiumError as error:
        if error.err_code in (pdfium_c.FPDF_ERR_PASSWORD, pdfium_c.FPDF_ERR_SECURITY):
            raise ExtractionError(FailureReason.ENCRYPTED) from error
        raise
    with document:
        document.init_forms()
        thumbnail = _render_thumbnail(document[0])
        return Extraction(join_text(_read_pages(document)), thumbnail)


def _render_thumbnail(page: pdfium.PdfPage) -> bytes:
    bitmap = page.render(scale=THUMBNAIL_PIXELS / max(page.get_size()))
    page.close()
    return encode_thumbnail(bitmap.to_pil())


def _read_pages(document: pdfium.PdfDocument) -> Iterator[str]:
    for index in range(len(document)):
        page = document[index]
        # Flattening moves form values and annotations into the text layer of the reloaded page.
        if pdfium_c.FPDFPage_Flatten(page, pdfium_c.FLAT_NORMALDISPLAY) == pdfium_c.FLATTEN_SUCCESS:
            page.close()
            page = document[index]
        yield page.get_textpage().get_text_range() + "\n\n"
        page.close()
