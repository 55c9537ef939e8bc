"""Reads a list of members as spreadsheets and directories save it."""

import csv
import io
import re
from collections.abc import Iterator
from contextlib import suppress
from dataclasses import dataclass, field
from itertools import islice

from ninefold.accounts.models import Role
from ninefold.accounts.service import normalise_name
from ninefold.errors import InvalidInputError
from ninefold.schemas import normalise_email

DELIMITERS = ",;\t|"
MAX_HEADER_ROW = 50
GROUP_SEPARATOR_PATTERN = re.compile(r"[;,|\r\n]")

# Each field's headings, the preferred one first, as `_normalise_heading` returns them.
HEADINGS_BY_FIELD = {
    "email": ("email", "emailaddress", "primaryemail", "workemail", "mail", "userprincipalname"),
    "name": ("displayname", "fullname", "name"),
    "first_name": ("firstname", "givenname"),
    "last_name": ("lastname", "surname", "familyname", "sn"),
    "role": ("role",),
    "groups": ("groups", "group"),
}
ROLES_BY_NAME = {
    "member": Role.MEMBER,
    "user": Role.MEMBER,
    "admin": Role.ADMIN,
    "administrator": Role.ADMIN,
}


@dataclass(frozen=True)
class MemberRow:
    line_number: int = field(compare=False)
    email: str
    name: str
    # None where the file gives no value, so that an existing member keeps theirs.
    role: Role | None
    groups: tuple[str, ...] | None


@dataclass(frozen=True)
class MemberFile:
    rows: list[MemberRow]
    errors_by_line: dict[int, str]
    ignored_headings: list[str]


@dataclass(frozen=True)
class _Header:
    delimiter: str
    line_number: int
    headings: list[str]
    indexes_by_field: dict[str, int]


def read_member_file(text: str) -> MemberFile:
    header = _find_header(text)
    _reject_repeated_headings(header)
    rows_by_email: dict[str, MemberRow] = {}
    errors_by_line = {}
    for line_number, cells in _read_records(text, header.delimiter):
        if line_number <= header.line_number or not any(cells) or cells == header.headings:
            continue
        try:
            row = _parse_row(header, line_number, cells)
        except InvalidInputError as error:
            errors_by_line[line_number] = error.message
            continue
        first_row = rows_by_email.setdefault(row.email, row)
        if first_row != row:
            errors_by_line[line_number] = (
                f"{row.email} is also on line {first_row.line_number}, with other values"
            )

    ignored_headings = [
        heading
        for index, heading in enumerate(header.headings)
        if heading and index not in header.indexes_by_field.values()
    ]
    return MemberFile(list(rows_by_email.values()), errors_by_line, ignored_headings)


def _read_records(text: str, delimiter: str) -> Iterator[tuple[int, list[str]]]:
    """Yield the number of each record's first line, and its trimmed cells."""
    # Without `strict`, an unclosed quote would silently take in the rest of the file.
    reader = csv.reader(
        io.StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=True
    )
    line_number = 1
    try:
        for cells in reader:
            yield line_number, [cell.strip() for cell in cells]
            line_number = reader.line_num + 1
    except csv.Error as error:
        raise InvalidInputError(f"line {line_number} has a misplaced quote: {error}") from None


def _find_header(text: str) -> _Header:
    """Find the delimiter with which one of the first rows has an email and a name heading."""
    for delimiter in DELIMITERS:
        # With the wrong delimiter, valid quotes look misplaced.
        with suppress(InvalidInputError):
            for line_number, cells in islice(_read_records(text, delimiter), MAX_HEADER_ROW):
                indexes = _index_fields(cells)
                if "email" in indexes and indexes.keys() & {"name", "first_name", "last_name"}:
                    return _Header(delimiter, line_number, cells, indexes)
    raise InvalidInputError("the file has no header row with the columns email and name")


def _normalise_heading(heading: str) -> str:
    """Keep the letters and digits outside brackets: "E-mail [Required]" gives "email"."""
    return re.sub(r"\[.*?\]|\(.*?\)|[\W_]", "", heading.lower())


def _index_fields(headings: list[str]) -> dict[str, int]:
    names = [_normalise_heading(heading) for heading in headings]
    indexes = {}
    for field_name, known_names in HEADINGS_BY_FIELD.items():
        if present_names := [name for name in known_names if name in names]:
            indexes[field_name] = names.index(present_names[0])
    # Beside one part of a name, the heading "Name" means the other part.
    missing_parts = {"first_name", "last_name"} - indexes.keys()
    if len(missing_parts) == 1 and "name" in indexes and names[indexes["name"]] == "name":
        indexes[missing_parts.pop()] = indexes.pop("name")
    return indexes


def _reject_repeated_headings(header: _Header) -> None:
    names = [_normalise_heading(heading) for heading in header.headings]
    for index in header.indexes_by_field.values():
        if names.count(names[index]) > 1:
            raise InvalidInputError(f"the header has the column {header.headings[index]} twice")


def _parse_row(header: _Header, line_number: int, cells: list[str]) -> MemberRow:
    if any(cells[len(header.headings) :]):
        raise InvalidInputError(
            f"there are more cells than headings: quote any value that holds {header.delimiter!r}"
        )
    values = {
        field_name: cells[index] if index < len(cells) else ""
        for field_name, index in header.indexes_by_field.items()
    }
    name = values.get("name") or f"{values.get('first_name', '')} {values.get('last_name', '')}"
    return MemberRow(
        line_number=line_number,
        email=_parse_email(values["email"]),
        name=normalise_name(name),
        role=_parse_role(values["role"]) if values.get("role") else None,
        groups=_parse_groups(values["groups"]) if "groups" in values else None,
    )


def _parse_email(cell: str) -> str:
    try:
        return normalise_email(cell.removeprefix("mailto:"))
    except ValueError:
        raise InvalidInputError(f"email {cell!r} is not an email address") from None


def _parse_role(cell: str) -> Role:
    if cell.lower() not in ROLES_BY_NAME:
        raise InvalidInputError(f"role {cell!r} is neither member nor admin")
    return ROLES_BY_NAME[cell.lower()]


def _parse_groups(cell: str) -> tuple[str, ...]:
    names = GROUP_SEPARATOR_PATTERN.split(cell)
    return tuple(normalise_name(name) for name in names if name.strip())
