import pytest

from tests.fixtures.database import build_database_url, create_temporary_database


def get_error_line(result):
    assert result.exit_code != 0
    (line,) = result.stderr.splitlines()
    return line


def create_organisation(run_cli, domain, *options):
    return run_cli("organisation", "create", "--name", "Acme", "--domain", domain, *options)


@pytest.fixture
def empty_database(run_cli, monkeypatch):
    with create_temporary_database() as database_url:
        monkeypatch.setenv("DATABASE_URL", database_url)
        yield


def test_migrate_prepares_an_empty_database(run_cli, empty_database):
    run_cli("migrate")

    assert create_organisation(run_cli, "acme.example").exit_code == 0


def test_serve_refuses_a_database_that_is_not_migrated(run_cli, empty_database):
    assert "run `ninefold migrate`" in get_error_line(run_cli("serve"))


def test_serve_names_a_missing_setting(run_cli, monkeypatch):
    monkeypatch.delenv("NINEFOLD_SECRET_KEY")

    assert get_error_line(run_cli("serve")) == "Error: NINEFOLD_SECRET_KEY is not set"


def test_serve_reports_an_unreachable_database(run_cli, monkeypatch):
    monkeypatch.setenv("DATABASE_URL", build_database_url("ninefold_test_missing"))

    assert "ninefold_test_missing" in get_error_line(run_cli("serve"))


def test_usage_error_is_one_line(run_cli):
    assert "--email" in get_error_line(run_cli("member", "suspend"))


def test_command_needs_an_organisation(run_cli):
    assert "no organisation yet" in get_error_line(run_cli("member", "list"))


def test_organisation_option_is_required_with_several(run_cli, organisation, other_organisation):
    assert "--organisation" in get_error_line(run_cli("member", "list"))


def test_organisation_option_ignores_case(run_cli, other_organisation_member):
    result = run_cli("member", "list", "--organisation", "Other.Example")

    assert other_organisation_member.email in result.stdout


def test_organisation_create_asks_for_a_review_of_the_catalogue(run_cli):
    assert "ninefold catalogue show" in create_organisation(run_cli, "acme.example").stdout


@pytest.mark.parametrize(
    ("arguments", "expected_message"),
    [
        (["EXAMPLE.com"], "already exists"),
        (["https://acme.example"], "not a domain name"),
        (["acme.example", "--language", "klingon"], "is not one of"),
    ],
)
def test_organisation_create_names_the_invalid_value(
    run_cli, organisation, arguments, expected_message
):
    assert expected_message in get_error_line(create_organisation(run_cli, *arguments))
