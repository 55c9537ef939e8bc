import pytest

from tests.fixtures.imports import build_mbox, build_message

MBOX = build_mbox(build_message("First"), build_message("Second"))


@pytest.mark.parametrize(
    "content",
    [MBOX, MBOX.replace(b"\n", b"\r\n"), b"\xef\xbb\xbf\n" + MBOX],
    ids=["plain", "crlf", "byte-order-mark"],
)
def test_mbox_gives_an_item_for_each_message(import_file, content):
    items = import_file("mail", "Inbox", content)

    assert [(item.title, item.body) for item in items] == [
        ("First", "Figures"),
        ("Second", "Figures"),
    ]


@pytest.mark.parametrize("line", [">From 10:00 we meet", "From 10:00 we meet"])
def test_body_line_that_starts_with_from_stays_in_its_message(import_file, line):
    [item] = import_file("mail", "inbox.mbox", build_mbox(build_message(body=f"Hello\n\n{line}")))

    assert item.body == "Hello\n\nFrom 10:00 we meet"


def test_message_without_an_id_is_unchanged_when_the_mbox_grows(write_input, run_importer):
    first, second = (build_message(subject, Message_ID=None) for subject in ("First", "Second"))
    write_input("inbox.mbox", build_mbox(first).rstrip())
    run_importer("mail")
    write_input("inbox.mbox", build_mbox(first, second))

    assert "1 created, 0 updated, 1 unchanged, 0 deleted" in run_importer("mail").stdout


def test_malformed_message_is_named_and_the_rest_are_imported(write_input, run_importer):
    write_input("inbox.mbox", build_mbox(b"no headers here\n", build_message()))

    assert run_importer("mail").stdout.splitlines() == [
        "Skipped inbox.mbox, message 1: the message has no headers",
        "1 created, 0 updated, 0 unchanged, 0 deleted, 1 skipped.",
    ]


def test_maildir_is_read_with_its_subdirectories(write_input, run_importer, load_titles):
    write_input("new/1.host", build_message("Unread"))
    write_input("cur/2.host:2,S", build_message("Read"))
    write_input(".Sent/cur/3.host:2,S", build_message("Sent"))

    run_importer("mail")

    assert load_titles() == ["Read", "Sent", "Unread"]


def test_maildir_delivery_in_progress_is_ignored(write_input, run_importer, load_titles):
    write_input("new/1.host", build_message("Delivered"))
    write_input("tmp/2.host", build_message("Partial"))

    run_importer("mail")

    assert load_titles() == ["Delivered"]


def test_maildir_message_is_unchanged_after_it_is_marked_read(write_input, run_importer):
    path = write_input("cur/1.host:2,", build_message())
    run_importer("mail")
    path.rename(f"{path}S")

    assert "0 created, 0 updated, 1 unchanged, 0 deleted" in run_importer("mail").stdout


def test_other_file_in_a_mail_directory_is_named(write_input, run_importer):
    write_input("dovecot.index", b"\x07\x03binary")

    assert "Skipped dovecot.index: not a mail message or an mbox" in run_importer("mail").stdout
