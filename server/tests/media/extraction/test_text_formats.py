import pytest

from ninefold.items.models import MAX_TEXT_LENGTH
from ninefold.media.extraction import csv, html, markdown, txt


@pytest.fixture
def extract_text(tmp_path):
    def extract_saved_bytes(extractor, data):
        (tmp_path / "file").write_bytes(data)
        return extractor.extract_file(tmp_path / "file").text

    return extract_saved_bytes


def test_control_characters_are_removed(extract_text):
    assert extract_text(txt, "bud\x00get\x1a".encode("utf-8-sig")) == "budget"


def test_terminal_colour_codes_are_removed(extract_text):
    assert extract_text(txt, b"The build of the server \x1b[32mpassed\x1b[0m").endswith(" passed")


def test_windows_line_endings_become_newlines(extract_text):
    assert extract_text(txt, b"one\r\ntwo\r\n") == "one\ntwo"


def test_text_is_truncated_at_the_character_limit(extract_text):
    assert len(extract_text(txt, b"budget " * 200_000)) == MAX_TEXT_LENGTH


@pytest.mark.parametrize("delimiter", [",", ";", "\t", "|"])
def test_csv_reads_the_same_with_any_delimiter(extract_text, delimiter):
    text = 'Staff list\n\nName_City\n"Quinn, Pat"_Leeds\n_\n'.replace("_", delimiter)

    assert extract_text(csv, text.encode()) == "Staff list\nName\tCity\nQuinn, Pat\tLeeds"


def test_csv_with_an_unclosed_quote_keeps_its_words(extract_text):
    assert extract_text(csv, b'rent,"power\nwater,gas\n') == "rent\tpower\nwater,gas"


def test_html_is_decoded_by_its_meta_charset(extract_text):
    page = '<meta charset="windows-1251"><p>Бюджет</p>'.encode("cp1251")

    assert extract_text(html, page) == "Бюджет"


def test_markdown_is_extracted_without_its_markup(extract_text):
    assert extract_text(markdown, b"# Plan\n\n**Bud**get") == "Plan\n\nBudget"
