import pytest

from tests.fixtures.imports import build_message


@pytest.fixture(autouse=True)
def message_path(write_input):
    return write_input("message.eml", build_message("Budget"))


def test_another_importer_is_refused(run_importer):
    run_importer("mail")

    result = run_importer("files", "--replace-acl")

    assert result.exit_code == 1
    assert "uses the mail importer" in result.stderr


def test_other_acl_options_are_refused(run_importer, colleague, search_titles):
    run_importer("mail", acl=["--acl-email", colleague.email])

    result = run_importer("mail", acl=["--acl-organisation"])

    assert "other ACL options: --acl-email colin@example.com." in result.stderr
    assert search_titles("budget") == []


def test_order_and_case_of_acl_options_do_not_matter(run_importer):
    run_importer("mail", acl=["--acl-group", "finance", "--acl-group", "legal"])

    result = run_importer("mail", acl=["--acl-group", "Legal", "--acl-group", "finance"])

    assert result.exit_code == 0


def test_replace_acl_applies_to_the_items_of_every_path(
    write_input, message_path, run_importer, member, colleague, search_titles
):
    run_importer("mail", path=message_path, acl=["--acl-email", member.email])
    other_path = write_input("other.eml", build_message("Budget review"))

    run_importer("mail", "--replace-acl", path=other_path, acl=["--acl-email", colleague.email])

    assert search_titles("budget", member) == []
    assert search_titles("budget", colleague) == ["Budget", "Budget review"]


def test_replace_acl_keeps_extracted_text(write_input, run_importer, member, search_titles):
    write_input("notes.txt", "Warehouse costs")
    run_importer("files", acl=["--acl-group", "finance"])

    run_importer("files", "--replace-acl", acl=["--acl-email", member.email])

    assert search_titles("warehouse") == ["notes.txt"]


def test_replaced_acl_options_are_accepted_afterwards(run_importer):
    run_importer("mail")
    run_importer("mail", "--replace-acl", acl=["--acl-group", "finance"])

    assert run_importer("mail", acl=["--acl-group", "finance"]).exit_code == 0


def test_import_that_still_names_a_removed_member_is_refused(run_importer, run_cli, member):
    run_importer("mail", acl=["--acl-email", member.email])
    run_cli("member", "remove", "--email", member.email)

    result = run_importer("mail", acl=["--acl-email", member.email])

    assert "--replace-acl" in result.stderr
