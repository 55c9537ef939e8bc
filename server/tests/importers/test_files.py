import os

import pytest

from ninefold.media.limits import MAX_FILE_BYTES


@pytest.mark.parametrize(
    ("file_name", "expected_app_id", "expected_type"),
    [
        ("plan.docx", "docs", "document"),
        ("plan.XLSX", "sheets", "spreadsheet"),
        ("plan.odp", "slides", "presentation"),
        ("plan.png", "files", "image"),
        ("plan.zip", "files", "file"),
    ],
)
def test_file_goes_to_the_app_for_its_kind(import_file, file_name, expected_app_id, expected_type):
    [item] = import_file("files", f"2026/{file_name}", "data")

    assert (item.title, item.app_id, item.type) == (file_name, expected_app_id, expected_type)


def test_text_is_searchable_when_the_import_returns(import_file, search_titles):
    import_file("files", "notes.txt", "Warehouse costs")

    assert search_titles("warehouse") == ["notes.txt"]


def test_base_url_gives_each_file_its_web_url(import_file):
    [item] = import_file("files", "Q1 #2/plan.zip", "data", "--base-url", "https://example.com/d/")

    assert item.web_url == "https://example.com/d/Q1%20%232/plan.zip"


def test_files_of_one_name_under_two_paths_are_both_kept(write_input, run_importer, load_titles):
    for directory_name in ("finance", "legal"):
        run_importer("files", path=write_input(f"{directory_name}/plan.zip", "data").parent)

    assert load_titles() == ["plan.zip", "plan.zip"]


def test_corrupt_file_is_reported(write_input, run_importer):
    write_input("budget.pdf", "not a PDF")

    assert "budget.pdf: the file is corrupt" in run_importer("files").stdout


def test_corrupt_file_is_found_by_name(write_input, run_importer, search_titles):
    write_input("budget.pdf", "not a PDF")

    run_importer("files")

    assert search_titles("budget") == ["budget.pdf"]


def test_oversized_file_is_reported(write_input, run_importer):
    os.truncate(write_input("budget.txt", ""), MAX_FILE_BYTES + 1)

    assert "found by its name only" in run_importer("files").stdout


def test_oversized_file_is_found_by_name(write_input, run_importer, search_titles):
    os.truncate(write_input("budget.txt", ""), MAX_FILE_BYTES + 1)

    run_importer("files")

    assert search_titles("budget") == ["budget.txt"]


@pytest.mark.parametrize("target_name", ["private", "private/salaries.txt"])
def test_link_that_leaves_the_tree_is_not_followed(
    tmp_path, input_directory, run_importer, load_items, target_name
):
    (tmp_path / "private").mkdir()
    (tmp_path / "private/salaries.txt").write_text("Salaries")
    (input_directory / "link").symlink_to(tmp_path / target_name)

    result = run_importer("files")

    assert "Skipped link: symbolic link that leaves the directory tree" in result.stdout
    assert load_items() == []


def test_links_within_the_tree_add_no_items(input_directory, import_file):
    (input_directory / "root").symlink_to(input_directory)
    (input_directory / "loop").symlink_to("loop")

    assert len(import_file("files", "plan.zip", "data")) == 1


@pytest.mark.parametrize("file_name", [".env", ".git/config", "~$plan.docx", "Thumbs.db"])
def test_hidden_and_system_files_are_ignored(import_file, file_name):
    assert import_file("files", file_name, "data") == []


def test_named_pipe_is_not_opened(input_directory, run_importer):
    os.mkfifo(input_directory / "pipe")

    assert "Skipped pipe: not a regular file" in run_importer("files").stdout
