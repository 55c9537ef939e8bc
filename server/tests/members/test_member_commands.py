import pytest

from ninefold.accounts.models import User
from ninefold.auth.models import RefreshToken
from ninefold.groups.service import replace_directory_groups
from ninefold.saved_searches.models import SavedSearch
from ninefold.search_settings.models import SearchSettings
from tests.fixtures.api import get_error, log_in
from tests.fixtures.database import count_rows

NEW_PASSWORD = " a new long password "


@pytest.fixture
def run_member_command(run_cli, organisation):
    return lambda command, email, *options, stdin="": run_cli(
        "member", command, "--email", email, "--organisation", "example.com", *options, stdin=stdin
    )


def test_added_member_signs_in_with_the_password_from_stdin(run_member_command, client):
    options = ["--name", "Ben", "--password-stdin"]

    run_member_command("add", "Ben@Example.com", *options, stdin=f"{NEW_PASSWORD}\r\n")

    assert log_in(client, "ben@example.com", NEW_PASSWORD).status_code == 200


def test_add_refuses_a_short_password(run_member_command):
    options = ["--name", "Ben", "--password-stdin"]

    result = run_member_command("add", "ben@example.com", *options, stdin="short")

    assert result.stderr == "Error: password: String should have at least 12 characters\n"


def test_add_refuses_a_malformed_email(run_member_command):
    result = run_member_command("add", "ben", "--name", "Ben")

    assert "must be an email address" in result.stderr


def test_add_refuses_a_member_of_another_organisation(
    run_member_command, other_organisation_member
):
    result = run_member_command("add", other_organisation_member.email, "--name", "Otto")

    assert "already a member of other.example" in result.stderr


def test_commands_do_not_reach_a_member_of_another_organisation(
    run_member_command, other_organisation_member
):
    assert "has no member" in run_member_command("remove", other_organisation_member.email).stderr


def test_suspension_applies_to_the_next_request(run_member_command, client, member):
    run_member_command("suspend", member.email)

    assert get_error(client.get("/apps", headers=member.headers)) == (403, "membership_suspended")


def test_activation_ends_a_suspension(run_member_command, client, suspended_member):
    run_member_command("activate", suspended_member.email)

    assert log_in(client, suspended_member.email, suspended_member.password).status_code == 200


def test_role_change_applies_to_the_next_request(run_member_command, client, member):
    run_member_command("set-role", member.email, "--role", "admin")

    assert client.get("/apps", headers=member.headers).json()[-1]["id"] == "mailAdmin"


def test_set_password_replaces_the_password(run_member_command, client, member):
    run_member_command("set-password", member.email, "--password-stdin", stdin=NEW_PASSWORD)

    assert log_in(client, member.email, NEW_PASSWORD).status_code == 200


def test_byte_order_mark_is_not_part_of_the_password(run_member_command, client, member):
    run_member_command("set-password", member.email, stdin=f"\ufeff{NEW_PASSWORD}")

    assert log_in(client, member.email, NEW_PASSWORD).status_code == 200


def test_set_password_revokes_tokens(run_member_command, client, member):
    run_member_command("set-password", member.email, "--password-stdin", stdin=NEW_PASSWORD)

    assert client.get("/me", headers=member.headers).status_code == 401


@pytest.mark.parametrize("model", [User, RefreshToken, SavedSearch, SearchSettings])
def test_removal_deletes_the_members_records(run_member_command, client, session, member, model):
    settings = client.get("/settings", headers=member.headers).json()
    client.put("/settings", json=settings, headers=member.headers)
    client.post("/saved-searches", json={"name": "A", "query": "ab"}, headers=member.headers)
    assert count_rows(session, model) == 1

    run_member_command("remove", member.email)

    assert count_rows(session, model) == 0


@pytest.mark.parametrize("acl", [{"emails": ["mia@example.com"]}, {"directoryGroups": ["finance"]}])
def test_reused_email_inherits_no_access(
    run_member_command, session, member, create_member, add_item, search_titles, acl
):
    replace_directory_groups(session, member.caller.organisation_id, {member.email: ["finance"]})
    add_item("Budget", acl=acl)
    assert search_titles("budget") == ["Budget"]

    run_member_command("remove", member.email)

    assert search_titles("budget", caller=create_member(member.email)) == []
