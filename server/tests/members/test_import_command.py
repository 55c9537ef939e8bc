import csv
import stat

import pytest

from ninefold.accounts.models import Membership
from tests.fixtures.api import log_in
from tests.fixtures.database import count_rows

NEW_MEMBER_ROW = "ben@example.com,Ben Adler,,"


@pytest.fixture
def import_rows(run_cli, organisation, tmp_path):
    def run_import(rows, *options, header="email,name,role,groups", encoding="utf-8"):
        path = tmp_path / "members.csv"
        path.write_text("\n".join([header, *rows]), encoding=encoding)
        return run_cli("member", "import", path, "--organisation", "example.com", *options)

    return run_import


@pytest.fixture
def password_path(tmp_path):
    return tmp_path / "passwords.csv"


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "cp1252"])
def test_import_adds_members(import_rows, run_cli, encoding):
    import_rows(["zoe@example.com,Zoé Müller,admin,finance"], encoding=encoding)

    assert run_cli("member", "list").stdout.splitlines()[1:] == [
        "zoe@example.com  Zoé Müller  admin  active  no        finance"
    ]


def test_import_renames_a_member_in_the_directory(import_rows, client, member):
    import_rows([f"{member.email},Mia Larsen,,"])

    contacts = client.get("/contacts", params={"q": "larsen"}, headers=member.headers).json()
    assert [contact["name"] for contact in contacts] == ["Mia Larsen"]


def test_empty_role_keeps_the_current_role(import_rows, admin):
    import_rows([f"{admin.email},Ada,,"])

    assert admin.membership.role == "admin"


def test_import_does_not_end_a_suspension(import_rows, suspended_member):
    import_rows([f"{suspended_member.email},Sue,,"])

    assert suspended_member.membership.status == "suspended"


def test_groups_grant_access_to_items(import_rows, member, add_item, search_titles):
    add_item("Budget", acl={"directoryGroups": ["finance"]})

    import_rows([f"{member.email},Mia,,Finance"])

    assert search_titles("budget") == ["Budget"]


def test_empty_groups_cell_removes_the_members_groups(import_rows, run_cli):
    import_rows(["ben@example.com,Ben,,finance"])

    import_rows(["ben@example.com,Ben,,"])

    assert "finance" not in run_cli("member", "list").stdout


def test_file_without_a_groups_column_keeps_the_groups(import_rows, run_cli):
    import_rows(["ben@example.com,Ben,,finance"])

    import_rows(["ben@example.com,Ben"], header="email,name")

    assert "finance" in run_cli("member", "list").stdout


def test_import_names_each_bad_row(import_rows, other_organisation_member):
    result = import_rows([f"{other_organisation_member.email},Otto,,", NEW_MEMBER_ROW, "x,X,,"])

    assert result.stderr.splitlines() == [
        "Line 2: otto@other.example is a member of another organisation",
        "Line 4: email 'x' is not an email address",
        "Error: nothing was imported; invalid rows: 2",
    ]


def test_one_bad_row_prevents_every_write(import_rows, session):
    assert import_rows([NEW_MEMBER_ROW, "x,X,,"]).exit_code == 1
    assert count_rows(session, Membership) == 0


def test_dry_run_reports_the_counts(import_rows, member):
    result = import_rows([NEW_MEMBER_ROW, f"{member.email},Mia,,"], "--dry-run")

    assert result.stdout == "Would import 1 new and 1 existing members.\n"


def test_dry_run_writes_nothing(import_rows, session, password_path):
    import_rows([NEW_MEMBER_ROW], "--dry-run", "--password-output", password_path)

    assert count_rows(session, Membership) == 0
    assert not password_path.exists()


def test_first_password_signs_in(import_rows, client, password_path):
    import_rows([NEW_MEMBER_ROW], "--password-output", password_path)

    (row,) = csv.DictReader(password_path.read_text().splitlines())
    assert log_in(client, row["email"], row["password"]).status_code == 200


def test_password_file_is_readable_only_by_its_owner(import_rows, password_path):
    import_rows([NEW_MEMBER_ROW], "--password-output", password_path)

    assert stat.S_IMODE(password_path.stat().st_mode) == 0o600


def test_existing_password_is_kept(import_rows, client, member, password_path):
    import_rows([f"{member.email},Mia,,"], "--password-output", password_path)

    assert log_in(client, member.email, member.password).status_code == 200


def test_existing_password_file_stops_the_import(import_rows, session, password_path):
    password_path.write_text("earlier passwords")

    import_rows([NEW_MEMBER_ROW], "--password-output", password_path)

    assert password_path.read_text() == "earlier passwords"
    assert count_rows(session, Membership) == 0
