import zipfile

import pytest

from ninefold.media.extraction import odf, ods
from ninefold.media.extraction.result import ExtractionError, FailureReason

NAMESPACES = " ".join(
    f'xmlns:{prefix}="urn:oasis:names:tc:opendocument:xmlns:{prefix}:1.0"'
    for prefix in ("office", "text", "table", "style", "draw", "presentation", "manifest")
)


@pytest.fixture
def write_document(tmp_path):
    def write_archive(content="", styles="", manifest=""):
        members = {"content.xml": content, "styles.xml": styles, "META-INF/manifest.xml": manifest}
        with zipfile.ZipFile(tmp_path / "file", "w") as archive:
            for name, markup in members.items():
                archive.writestr(name, f"<office:document {NAMESPACES}>{markup}</office:document>")
        return tmp_path / "file"

    return write_archive


def test_span_does_not_split_its_word(write_document):
    path = write_document("<text:p>B<text:span>udge</text:span>t<text:s/>plan</text:p>")

    assert odf.extract_file(path).text == "Budget plan"


def test_footnote_follows_its_paragraph(write_document):
    path = write_document(
        "<text:p>Claim<text:note><text:note-citation>1</text:note-citation>"
        "<text:note-body><text:p>Source</text:p></text:note-body></text:note> made</text:p>"
    )

    assert odf.extract_file(path).text == "Claim made\n\nSource"


def test_footer_is_extracted(write_document):
    path = write_document(styles="<style:footer><text:p>Confidential</text:p></style:footer>")

    assert odf.extract_file(path).text == "Confidential"


def test_tracked_deletion_is_omitted(write_document):
    path = write_document(
        "<text:tracked-changes><text:p>draft</text:p></text:tracked-changes><text:p>final</text:p>"
    )

    assert odf.extract_file(path).text == "final"


def test_speaker_notes_are_extracted(write_document):
    path = write_document(
        '<draw:frame presentation:class="notes"><text:p>Pause</text:p></draw:frame>'
    )

    assert odf.extract_file(path).text == "Pause"


def test_prompt_of_a_master_slide_is_omitted(write_document):
    path = write_document(
        styles='<draw:frame presentation:class="title"><text:p>Click to edit</text:p></draw:frame>'
    )

    assert odf.extract_file(path).text == ""


def test_spreadsheet_rows_follow_the_sheet_name(write_document):
    path = write_document(
        '<table:table table:name="Costs"><table:table-row>'
        "<table:table-cell><text:p>Rent</text:p></table:table-cell>"
        '<table:table-cell table:number-columns-repeated="16000"/>'
        "<table:table-cell><text:p>£1,200</text:p></table:table-cell>"
        "</table:table-row></table:table>"
    )

    assert ods.extract_file(path).text == "Costs\nRent\t£1,200"


def test_encrypted_document_is_reported_as_encrypted(write_document):
    path = write_document(manifest="<manifest:encryption-data/>")

    with pytest.raises(ExtractionError, match=FailureReason.ENCRYPTED):
        odf.extract_file(path)
