from ninefold.media.extraction.result import FailureReason
from tests.fixtures.accounts import build_bearer_headers
from tests.fixtures.items import build_item


def test_create_prints_only_a_working_key(run_cli, put_items):
    key = run_cli("source", "create", "--name", "wiki").stdout.removesuffix("\n")

    assert put_items(build_item(), headers=build_bearer_headers(key)).status_code == 200


def test_create_refuses_a_duplicate_name(run_cli, source):
    result = run_cli("source", "create", "--name", source.name)

    assert (result.exit_code, result.stdout) == (1, "")


def test_list_shows_a_source_without_items(run_cli, source):
    row = run_cli("source", "list").stdout.splitlines()[-1]

    assert row.split() == ["suite", "active", "0", "never", "0", "0"]


def test_list_counts_items_and_extractions(run_cli, add_item, put_file, run_queued_jobs):
    add_item()
    put_file("a.pdf", b"corrupt", external_id="a")
    run_queued_jobs()
    put_file(external_id="b")
    put_file(external_id="c")

    row = next(line for line in run_cli("source", "list").stdout.splitlines() if "active" in line)

    _name, _key, item_count, _date, _time, pending_count, failed_count = row.split()
    assert (item_count, pending_count, failed_count) == ("4", "2", "1")


def test_list_gives_the_reason_of_a_failed_extraction(run_cli, put_file, run_queued_jobs):
    put_file("a.pdf", b"corrupt")
    run_queued_jobs()

    assert FailureReason.CORRUPT in run_cli("source", "list").stdout


def test_revoke_invalidates_the_key(run_cli, source, put_items):
    run_cli("source", "revoke", "--name", source.name)

    assert put_items(build_item()).status_code == 401


def test_rotate_key_invalidates_the_previous_key(run_cli, source, put_items):
    run_cli("source", "rotate-key", "--name", source.name)

    assert put_items(build_item()).status_code == 401


def test_new_key_of_a_revoked_source_writes_its_existing_items(
    run_cli, source, add_item, put_items
):
    add_item(external_id="same")
    run_cli("source", "revoke", "--name", source.name)

    key = run_cli("source", "rotate-key", "--name", source.name).stdout.removesuffix("\n")

    response = put_items(build_item("New", external_id="same"), headers=build_bearer_headers(key))
    assert response.json()["results"][0]["status"] == "updated"


def test_name_that_is_not_utf8_is_refused(run_cli, organisation):
    assert "printable characters" in run_cli("source", "revoke", "--name", "caf\udce9").stderr


def test_delete_removes_the_items(run_cli, source, add_item, search_titles):
    add_item("Budget")

    run_cli("source", "delete", "--name", source.name, "--yes")

    assert search_titles("budget") == []


def test_delete_removes_the_media(run_cli, source, put_file, list_media_files):
    put_file()

    run_cli("source", "delete", "--name", source.name, "--yes")

    assert list_media_files() == []


def test_delete_without_confirmation_keeps_the_items(run_cli, source, add_item, search_titles):
    add_item("Budget")

    run_cli("source", "delete", "--name", source.name, stdin="n\n")

    assert search_titles("budget") == ["Budget"]
