from ninefold.media.formats import FileKind, get_file_format, get_file_kind


def test_extension_is_matched_in_any_letter_case():
    assert get_file_kind("Q3 budget.final.XLSX") == FileKind.SPREADSHEET


def test_extension_wins_over_the_declared_type():
    assert get_file_format("staff.csv", "application/vnd.ms-excel").mime_type == "text/csv"


def test_declared_type_applies_to_a_name_without_an_extension():
    assert get_file_format("scan", "Application/PDF; name=scan").mime_type == "application/pdf"


def test_unknown_format_has_no_extractor():
    assert get_file_format("town hall.mp4").extractor is None
