import zipfile

import docx
import pytest

from ninefold.media.extraction.docx import extract_file
from ninefold.media.extraction.result import ExtractionError, FailureReason

TRANSITIONAL = "http://schemas.openxmlformats.org/wordprocessingml/2006/main"
STRICT = "http://purl.oclc.org/ooxml/wordprocessingml/main"
RELATIONSHIP_TYPES = "http://schemas.openxmlformats.org/officeDocument/2006/relationships"


@pytest.fixture
def extract_document(tmp_path):
    def extract_saved_document(document):
        document.save(tmp_path / "file")
        return extract_file(tmp_path / "file").text

    return extract_saved_document


@pytest.fixture
def extract_markup(tmp_path):
    """Extracts a minimal package, for markup that python-docx cannot write."""

    def extract_package(body, footnotes="", namespace=TRANSITIONAL):
        with zipfile.ZipFile(tmp_path / "file", "w") as archive:
            archive.writestr("_rels/.rels", build_relationship("officeDocument", "/word/main.xml"))
            archive.writestr("word/main.xml", f'<document xmlns="{namespace}">{body}</document>')
            archive.writestr("word/_rels/main.xml.rels", build_relationship("footnotes", "f.xml"))
            archive.writestr("word/f.xml", f'<notes xmlns="{namespace}">{footnotes}</notes>')
        return extract_file(tmp_path / "file").text

    return extract_package


def build_relationship(relationship_type, target):
    return (
        f'<Relationships><Relationship Id="1" Type="{RELATIONSHIP_TYPES}/{relationship_type}" '
        f'Target="{target}"/></Relationships>'
    )


def test_runs_of_one_word_are_joined(extract_document):
    document = docx.Document()
    paragraph = document.add_paragraph("Bud")
    paragraph.add_run("get").bold = True

    assert extract_document(document) == "Budget"


def test_table_row_is_one_line_of_tab_separated_cells(extract_document):
    document = docx.Document()
    table = document.add_table(rows=2, cols=2)
    for index, text in enumerate(["Region", "Total", "North", "12"]):
        table.cell(*divmod(index, 2)).text = text

    assert extract_document(document) == "Region\tTotal\nNorth\t12"


def test_header_and_footer_follow_the_body(extract_document):
    document = docx.Document()
    document.add_paragraph("Body")
    document.sections[0].header.paragraphs[0].text = "Letterhead"
    document.sections[0].footer.paragraphs[0].text = "Confidential"

    assert extract_document(document).split() == ["Body", "Letterhead", "Confidential"]


def test_footnote_is_extracted(extract_markup):
    assert extract_markup("", footnotes="<p><r><t>Source</t></r></p>") == "Source"


def test_strict_namespace_is_read(extract_markup):
    assert extract_markup("<p><r><t>Budget</t></r></p>", namespace=STRICT) == "Budget"


def test_text_box_is_extracted_once_and_apart_from_its_paragraph(extract_markup):
    text_box = "<txbxContent><p><r><t>Callout</t></r></p></txbxContent>"
    body = (
        f"<p><r><t>Before</t><AlternateContent><Choice>{text_box}</Choice>"
        f"<Fallback>{text_box}</Fallback></AlternateContent></r></p>"
    )

    assert extract_markup(body).split() == ["Before", "Callout"]


def test_tracked_deletion_is_omitted(extract_markup):
    body = "<p><del><r><delText>draft</delText></r></del><ins><r><t>final</t></r></ins></p>"

    assert extract_markup(body) == "final"


def test_pronunciation_guide_does_not_split_its_word(extract_markup):
    body = "<p><ruby><rt><t>とう</t></rt><rubyBase><t>東</t></rubyBase></ruby><t>京</t></p>"

    assert extract_markup(body) == "東京"


def test_encrypted_package_is_reported_as_encrypted(tmp_path):
    path = tmp_path / "file"
    path.write_bytes(b"\xd0\xcf\x11\xe0" + "EncryptedPackage".encode("utf-16-le"))

    with pytest.raises(ExtractionError, match=FailureReason.ENCRYPTED):
        extract_file(path)
