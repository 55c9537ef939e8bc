"""PDF files: the text layer of every page, and an image of the first page."""

import re
from collections.abc import Iterator
from contextlib import suppress
from pathlib import Path

import pypdfium2 as pdfium
import pypdfium2.raw as pdfium_c

from ninefold.media.extraction.result import Extraction, ExtractionError, FailureReason, join_text
from ninefold.media.extraction.thumbnail import THUMBNAIL_PIXELS, encode_thumbnail

_ALEF_THEN_LAM = re.compile("[\u0622\u0623\u0625\u0627]\u0644")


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
        # A viewer shows the other pages of a document with a damaged one.
        with suppress(pdfium.PdfiumError):
            page = _load_flattened_page(document, index)
            yield _read_text(page.get_textpage()) + "\n\n"
            page.close()


def _load_flattened_page(document: pdfium.PdfDocument, index: int) -> pdfium.PdfPage:
    """Load a page with its form values and annotations moved into the text layer."""
    page = document[index]
    if pdfium_c.FPDFPage_Flatten(page, pdfium_c.FLAT_NORMALDISPLAY) != pdfium_c.FLATTEN_SUCCESS:
        return page
    page.close()
    return document[index]


def _read_text(text_page: pdfium.PdfTextPage) -> str:
    """Return the text. PDFium reverses the two letters of an Arabic lam-alef ligature."""

    def restore_ligature(match: re.Match[str]) -> str:
        index = pdfium_c.FPDFText_GetCharIndexFromTextIndex(text_page, match.start())
        is_one_glyph = text_page.get_charbox(index) == text_page.get_charbox(index + 1)
        return match[0][::-1] if is_one_glyph else match[0]

    return _ALEF_THEN_LAM.sub(restore_ligature, text_page.get_text_range())
