from datetime import date

import pytest
import xlsxwriter

from ninefold.media.extraction.xlsx import extract_file


@pytest.fixture
def workbook(tmp_path):
    return xlsxwriter.Workbook(tmp_path / "file")


@pytest.fixture
def sheet(workbook):
    return workbook.add_worksheet("Costs")


@pytest.fixture
def extract_text(workbook, tmp_path):
    def extract_saved_workbook():
        workbook.close()
        return extract_file(tmp_path / "file").text

    return extract_saved_workbook


def test_every_sheet_is_extracted_under_its_name(workbook, sheet, extract_text):
    sheet.write_row("C3", ["Rent", "Power"])
    workbook.add_worksheet("Empty")
    workbook.add_worksheet("Income").write("A1", "Sales")

    assert extract_text() == "Costs\nRent\tPower\n\nEmpty\n\nIncome\nSales"


@pytest.mark.parametrize(
    ("number", "expected"), [(2027, "2027"), (0.1 + 0.2, "0.3"), (447700900123, "447700900123")]
)
def test_number_reads_as_excel_shows_it(sheet, extract_text, number, expected):
    sheet.write("A1", number)

    assert extract_text() == f"Costs\n{expected}"


def test_date_reads_as_a_date_and_not_as_its_serial_number(workbook, sheet, extract_text):
    sheet.write("A1", date(2027, 1, 5), workbook.add_format({"num_format": "dd/mm/yyyy"}))

    assert extract_text() == "Costs\n2027-01-05"


def test_sheet_with_a_cell_in_the_far_corner_is_extracted(sheet, extract_text):
    sheet.write("A1", "Rent")
    sheet.write("XFD1048576", "Stray")

    assert extract_text().split() == ["Costs", "Rent", "Stray"]


def test_text_box_is_extracted(sheet, extract_text):
    sheet.insert_textbox("A1", "Unaudited")

    assert extract_text().split() == ["Costs", "Unaudited"]


def test_comment_is_extracted(sheet, extract_text):
    sheet.write_comment("A1", "Estimate")

    assert extract_text().split() == ["Costs", "Estimate"]


def test_page_header_is_extracted_without_its_formatting_codes(sheet, extract_text):
    sheet.set_header('&L&"Arial,Bold"&14Internal&CR&&D&R&P')

    assert extract_text().split() == ["Costs", "Internal", "R&D"]
