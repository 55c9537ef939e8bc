import pytest

from ninefold.accounts.models import Role
from ninefold.errors import InvalidInputError
from ninefold.members.csv_reader import MemberRow, read_member_file

HEADER = "email,name,role,groups\n"
ROW = "ada@example.com,Ada Okafor,admin,finance;board\n"
EQUIVALENT_FILES = {
    "clean": HEADER + ROW,
    "semicolons": 'email;name;role;groups\nada@example.com;Ada Okafor;admin;"finance, board"',
    "tabs": (HEADER + ROW).replace(",", "\t"),
    "separator hint": "sep=,\n" + HEADER + ROW,
    "carriage returns": (HEADER + ROW).replace("\n", "\r"),
    "title and empty rows": "Staff list, March\n\n" + HEADER + ",,,\n" + ROW + "\n\n",
    "repeated header": HEADER + ROW + HEADER,
    "repeated row": HEADER + ROW + ROW,
    "letter case": "E-Mail,NAME,Role,Groups\nAda@Example.com,Ada Okafor,ADMIN,finance;board",
    "spaces": HEADER + ' ada@example.com , "Ada  Okafor", admin , finance ; board ;',
    "column order": "groups,role,name,email\nfinance;board,admin,Ada Okafor,ada@example.com",
    "directory export": "First Name [Required],Last Name [Required],Email Address,Role,Groups\n"
    "Ada,Okafor,ada@example.com,Administrator,finance;board",
    "name as surname": "Name,First name,Email,Role,Groups\n"
    "Okafor,Ada,ada@example.com,admin,finance;board",
}


@pytest.mark.parametrize("text", EQUIVALENT_FILES.values(), ids=EQUIVALENT_FILES)
def test_file_gives_the_same_member_however_it_was_saved(text):
    member_file = read_member_file(text)

    assert member_file.errors_by_line == {}
    assert member_file.rows == [
        MemberRow(2, "ada@example.com", "Ada Okafor", Role.ADMIN, ("finance", "board"))
    ]


@pytest.mark.parametrize(
    ("row", "expected_message"),
    [
        ("ben.example.com,Ben,,", "not an email address"),
        ("ben@example.com,,,", "name must have"),
        ("ben@example.com,Ben,owner,", "neither member nor admin"),
        ("ben@example.com,Ben,member,finance,board", "more cells than headings"),
        ("ADA@example.com,Another Ada,,", "also on line 2"),
    ],
)
def test_bad_row_is_reported_with_its_line(row, expected_message):
    assert expected_message in read_member_file(HEADER + ROW + row).errors_by_line[3]


@pytest.mark.parametrize(
    ("text", "expected_message"),
    [
        (ROW, "no header row"),
        ("email,name,Email\n", "column email twice"),
        (HEADER + 'ben@example.com,"Ben,,\n' + ROW, "line 2 has a misplaced quote"),
    ],
)
def test_unreadable_file_is_refused_with_the_cause(text, expected_message):
    with pytest.raises(InvalidInputError, match=expected_message):
        read_member_file(text)


def test_unknown_columns_are_reported():
    assert read_member_file("email,name,Department\n").ignored_headings == ["Department"]
