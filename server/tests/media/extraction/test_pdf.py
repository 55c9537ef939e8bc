from io import BytesIO

import pytest
from fpdf import FPDF
from fpdf.enums import AccessPermission
from PIL import Image

from ninefold.media.extraction.pdf import extract_file
from ninefold.media.extraction.result import ExtractionError, FailureReason

FILLED_FORM = b"""%PDF-1.4
1 0 obj <</Type/Catalog/Pages 2 0 R/AcroForm<</Fields[4 0 R]/NeedAppearances true>>>> endobj
2 0 obj <</Type/Pages/Kids[3 0 R]/Count 1>> endobj
3 0 obj <</Type/Page/Parent 2 0 R/MediaBox[0 0 200 200]/Annots[4 0 R]>> endobj
4 0 obj <</Subtype/Widget/FT/Tx/T(name)/V(Okafor)/DA(/Helv 12 Tf)/Rect[9 9 190 40]/F 4>> endobj
trailer <</Root 1 0 R>>
"""
# The page draws "ABC". Its font maps A to meem, B to the lam-alef ligature, and C to seen.
ARABIC_PAGE = b"""%PDF-1.4
1 0 obj <</Type/Catalog/Pages 2 0 R>> endobj
2 0 obj <</Type/Pages/Kids[3 0 R]/Count 1>> endobj
3 0 obj <</Type/Page/Parent 2 0 R/MediaBox[0 0 200 200]/Contents 4 0 R
/Resources<</Font<</F<</Type/Font/Subtype/Type1/BaseFont/Helvetica/ToUnicode 5 0 R>>>>>>>> endobj
4 0 obj <<>> stream
BT /F 12 Tf 9 9 Td (ABC) Tj ET
endstream endobj
5 0 obj <<>> stream
3 beginbfchar <41> <0645> <42> <06440627> <43> <0633> endbfchar
endstream endobj
trailer <</Root 1 0 R>>
"""


def build_document(*page_texts):
    document = FPDF()
    document.set_font("Helvetica")
    for page_text in page_texts:
        document.add_page()
        document.multi_cell(0, text=page_text, align="L")
    return document


@pytest.fixture
def extract_document(tmp_path):
    def extract_saved_document(document):
        (tmp_path / "file").write_bytes(document.output())
        return extract_file(tmp_path / "file")

    return extract_saved_document


def test_every_page_is_extracted(extract_document):
    assert extract_document(build_document("First", "Second")).text == "First\n\nSecond"


def test_word_hyphenated_at_a_line_end_is_joined(extract_document):
    assert extract_document(build_document("The reconcili-\nation")).text == "The reconciliation"


def test_form_field_value_is_extracted(tmp_path):
    (tmp_path / "file").write_bytes(FILLED_FORM)

    assert extract_file(tmp_path / "file").text == "Okafor"


def test_missing_page_does_not_lose_the_others(tmp_path):
    (tmp_path / "file").write_bytes(FILLED_FORM.replace(b"]/Count 1", b" 9 0 R]/Count 2"))

    assert extract_file(tmp_path / "file").text == "Okafor"


def test_arabic_ligature_keeps_its_letter_order(tmp_path):
    (tmp_path / "file").write_bytes(ARABIC_PAGE)

    assert extract_file(tmp_path / "file").text == "سلام"


def test_thumbnail_shows_the_first_page(extract_document):
    document = build_document("")
    document.rect(0, 0, document.w, document.h, style="F")
    document.add_page()

    thumbnail = Image.open(BytesIO(extract_document(document).thumbnail))

    assert thumbnail.getpixel((100, 100)) == (0, 0, 0)


def test_copy_protected_document_is_extracted(extract_document):
    document = build_document("Budget")
    document.set_encryption(owner_password="owner", permissions=AccessPermission.none())

    assert extract_document(document).text == "Budget"


def test_document_that_needs_a_password_is_reported_as_encrypted(extract_document):
    document = build_document("Budget")
    document.set_encryption(owner_password="owner", user_password="reader")

    with pytest.raises(ExtractionError, match=FailureReason.ENCRYPTED):
        extract_document(document)
