import os

import pytest
from rich.progress import Progress

from ninefold.importers.records import ReadOptions
from ninefold.importers.runner import ImporterName, ImportRequest, run_import
from ninefold.items.schemas import Acl
from tests.fixtures.imports import build_mbox, build_message

FIRST, SECOND = build_message("First"), build_message("Second")


class CallbackProgress(Progress):
    """Calls `callback` on the `step_number`th advance, which is in the middle of a run."""

    def __init__(self, callback, step_number=1):
        super().__init__(disable=True)
        self.callback = callback
        self.remaining_step_count = step_number

    def advance(self, task_id, advance=1):
        self.remaining_step_count -= 1
        if self.remaining_step_count == 0:
            self.callback()


def raise_interrupt():
    raise KeyboardInterrupt


@pytest.fixture
def run_with_progress(engine, storage, organisation, input_directory):
    def run_with_progress(importer_name, progress):
        options, acl = ReadOptions(input_directory), Acl(organisation=True)
        request = ImportRequest(organisation.id, "archive", importer_name, options, acl)
        return run_import(engine, storage, request, progress)

    return run_with_progress


@pytest.fixture
def import_mbox(write_input, run_importer):
    def import_mbox(*messages, name="inbox.mbox", source="archive"):
        path = write_input(name, build_mbox(*messages))
        return run_importer("mail", path=path, source=source).stdout

    return import_mbox


def test_unchanged_file_is_not_read_again(write_input, run_importer, run_with_progress):
    write_input("inbox.mbox", build_mbox(FIRST, SECOND))
    run_importer("mail")
    progress = Progress(disable=True)

    summary = run_with_progress(ImporterName.MAIL, progress)

    assert progress.tasks[0].total == 0
    assert summary.item_counts == {"unchanged": 2}


def test_change_with_an_older_date_is_applied(import_mbox, load_items):
    import_mbox(build_message(body="Original"))

    import_mbox(build_message(body="Restored", Date="Mon, 1 Jan 2024 09:00:00 +0000"))

    assert [item.body for item in load_items()] == ["Restored"]


def test_change_that_keeps_the_size_and_time_is_applied(write_input, run_importer, load_items):
    os.utime(write_input("message.eml", build_message(body="Before")), (0, 0))
    run_importer("mail")
    os.utime(write_input("message.eml", build_message(body="Edited")), (0, 0))

    run_importer("mail")

    assert load_items()[0].body == "Edited"


def test_changed_option_is_applied_to_unchanged_files(write_input, run_importer):
    write_input("message.eml", build_message(From=None))
    run_importer("mail")

    assert "1 updated" in run_importer("mail", "--owner-email", "kim@example.com").stdout


def test_record_removed_from_a_file_is_deleted(import_mbox, load_titles):
    import_mbox(FIRST, SECOND)

    import_mbox(FIRST)

    assert load_titles() == ["First"]


def test_removed_file_is_deleted(write_input, run_importer, load_titles):
    write_input("first.eml", FIRST)
    second_path = write_input("second.eml", SECOND)
    run_importer("mail")
    second_path.unlink()

    run_importer("mail")

    assert load_titles() == ["First"]


def test_another_path_deletes_nothing(import_mbox, load_titles):
    import_mbox(FIRST)

    import_mbox(SECOND, name="sent.mbox")

    assert load_titles() == ["First", "Second"]


def test_item_stays_while_another_path_holds_it(import_mbox, load_titles):
    import_mbox(SECOND, name="archive.mbox")
    import_mbox(FIRST, SECOND)

    import_mbox(FIRST)

    assert load_titles() == ["First", "Second"]


def test_run_deletes_nothing_of_another_source(import_mbox, load_titles):
    import_mbox(SECOND, source="other")

    import_mbox(FIRST)

    assert load_titles() == ["First", "Second"]


def test_empty_input_deletes_nothing(import_mbox, load_titles):
    import_mbox(FIRST)

    import_mbox()

    assert load_titles() == ["First"]


def test_summary_counts_the_missing_items_that_were_not_deleted(import_mbox):
    import_mbox(FIRST)

    assert "Missing items not deleted: 1." in import_mbox()


def test_record_of_unknown_id_prevents_deletion(import_mbox, load_titles):
    import_mbox(FIRST, SECOND)

    import_mbox(b"no headers here\n", SECOND)

    assert load_titles() == ["First", "Second"]


def test_prevented_deletion_happens_on_the_next_clean_run(write_input, run_importer, load_titles):
    write_input("inbox.mbox", build_mbox(FIRST, SECOND))
    run_importer("mail")
    write_input("inbox.mbox", build_mbox(FIRST))
    corrupt_path = write_input("corrupt.eml", b"\x00\x01")
    run_importer("mail")
    corrupt_path.unlink()

    run_importer("mail")

    assert load_titles() == ["First"]


def test_exact_copy_is_counted_once(import_mbox):
    assert import_mbox(FIRST, FIRST).splitlines() == [
        "Exact copies of other records: 1.",
        "1 created, 0 updated, 0 unchanged, 0 deleted, 0 skipped.",
    ]


@pytest.mark.parametrize("years", [(2024, 2025), (2025, 2024)])
def test_newest_of_two_records_with_one_id_is_indexed(import_mbox, load_items, years):
    import_mbox(*(build_message(body=str(year), Date=f"1 Jan {year} 09:00") for year in years))

    assert [item.body for item in load_items()] == ["2025"]


def test_run_interrupted_while_reading_is_completed_by_the_next(
    write_input, run_with_progress, run_importer
):
    write_input("inbox.mbox", build_mbox(*(b"Subject: %d\n\n" % number for number in range(300))))
    with pytest.raises(KeyboardInterrupt):
        run_with_progress(ImporterName.MAIL, CallbackProgress(raise_interrupt, step_number=280))

    assert "50 created, 0 updated, 250 unchanged" in run_importer("mail").stdout


def test_extraction_left_by_an_interrupted_run_is_done_by_the_next(
    write_input, run_with_progress, run_importer, search_titles
):
    write_input("notes.txt", "Warehouse costs")
    with pytest.raises(KeyboardInterrupt):
        run_with_progress(ImporterName.FILES, CallbackProgress(raise_interrupt))

    run_importer("files")

    assert search_titles("warehouse") == ["notes.txt"]


def test_concurrent_run_on_one_source_is_refused(write_input, run_with_progress, run_importer):
    write_input("message.eml", FIRST)
    results = []

    run_with_progress(
        ImporterName.MAIL, CallbackProgress(lambda: results.append(run_importer("mail")))
    )

    assert results[0].stderr == "Error: Another import into source 'archive' is running.\n"
