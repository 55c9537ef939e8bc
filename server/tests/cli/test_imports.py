import pytest

from ninefold.groups.service import replace_directory_groups
from ninefold.sources.service import find_source
from tests.fixtures.imports import build_message


def test_import_without_an_acl_option_is_refused(write_input, run_importer, load_items):
    write_input("message.eml", build_message())

    result = run_importer("mail", acl=[])

    assert result.exit_code == 1
    assert "--acl-email, --acl-group or --acl-organisation" in result.stderr
    assert load_items() == []


@pytest.mark.parametrize(
    "option", [("--acl-email", "mia"), ("--owner-email", "mia"), ("--base-url", "javascript:x")]
)
def test_malformed_option_is_named(run_importer, option):
    result = run_importer("files", *option)

    assert result.exit_code != 0
    assert f"Invalid value for '{option[0]}'" in result.stderr


def test_missing_path_creates_no_source(run_importer, input_directory, session, organisation):
    result = run_importer("mail", path=input_directory / "missing.mbox")

    assert "does not exist" in result.stderr
    assert find_source(session, organisation.id, "archive") is None


def test_input_of_another_kind_is_an_error(write_input, run_importer):
    result = run_importer("mail", path=write_input("team.ics", "BEGIN:VCALENDAR\nEND:VCALENDAR\n"))

    assert result.exit_code == 1
    assert "team.ics: not a mail message or an mbox" in result.stderr


def test_app_option_is_refused_for_other_importers(run_importer):
    assert "--app applies only to" in run_importer("mail", "--app", "training").stderr


def test_acl_group_grants_access_to_its_members(
    write_input, run_importer, session, organisation, member, colleague, search_titles
):
    replace_directory_groups(session, organisation.id, {member.email: ["finance"]})
    session.commit()
    write_input("message.eml", build_message("Budget"))

    run_importer("mail", acl=["--acl-group", "finance"])

    assert search_titles("budget", member) == ["Budget"]
    assert search_titles("budget", colleague) == []


def test_only_an_acl_group_without_members_is_reported(run_importer, session, organisation, member):
    replace_directory_groups(session, organisation.id, {member.email: ["finance"]})
    session.commit()

    result = run_importer("mail", acl=["--acl-group", "Finance", "--acl-group", "finanse"])

    assert result.stdout.splitlines()[:-1] == [
        "The directory group 'finanse' has no members: see `ninefold member list`."
    ]


def test_summary_holds_no_control_characters(write_input, run_importer):
    write_input("\x1b[2J.bin", "data")

    assert "Skipped \ufffd[2J.bin" in run_importer("calendar").stdout
