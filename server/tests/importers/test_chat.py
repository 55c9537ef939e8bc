import json
import shutil
from datetime import UTC, datetime
from zipfile import ZipFile

import pytest

from ninefold.groups.service import replace_directory_groups
from tests.fixtures.imports import list_contact_names

MIA = {"id": "U1", "profile": {"real_name": "Mia Novak", "email": "Mia@example.com"}}
COLIN = {"id": "U2", "profile": {"real_name": "Colin Reyes", "email": "colin@example.com"}}
PAT = {"id": "U3", "name": "pat", "profile": {"email": None}}
GENERAL = {"id": "C1", "name": "general", "members": ["U1", "U2"]}
BOARD = {"id": "G1", "name": "board", "members": ["U1", "U3"]}


def build_chat_message(text="Budget agreed", **fields):
    return {"type": "message", "user": "U1", "text": text, "ts": "1773144000.000100", **fields}


@pytest.fixture
def write_conversation(write_input):
    """Write an export with one conversation, and return its directory."""

    def write_conversation(list_name, conversation, *messages, root="."):
        directory_name = conversation.get("name", conversation["id"])
        day = json.dumps(messages or [build_chat_message()])
        write_input(f"{root}/{directory_name}/2026-03-10.json", day)
        write_input(f"{root}/users.json", json.dumps([MIA, COLIN, PAT]))
        return write_input(f"{root}/{list_name}", json.dumps([conversation])).parent

    return write_conversation


@pytest.fixture
def import_messages(write_conversation, run_importer, load_items):
    def import_messages(*messages, options=()):
        write_conversation("channels.json", GENERAL, *messages)
        assert run_importer("chat", *options).exit_code == 0
        return load_items()

    return import_messages


def test_message_maps_to_a_chat_item(import_messages):
    [item] = import_messages(build_chat_message("Budget agreed"))

    assert (item.app_id, item.external_id) == ("chat", "C1:1773144000.000100")
    assert (item.title, item.body) == ("#general", "Budget agreed")
    assert list_contact_names(item) == ["Mia Novak"]
    assert item.modified_at == datetime(2026, 3, 10, 12, 0, 0, 100, tzinfo=UTC)


@pytest.mark.parametrize(
    ("text", "expected_body"),
    [
        ("<@U2> and <@U3|p>", "@Colin Reyes and @pat"),
        ("<!here> see <#C1>", "@here see #general"),
        ("<https://example.com/a|the plan> <https://example.com>", "the plan https://example.com"),
        ("R&amp;D &lt;@U2&gt;", "R&D <@U2>"),
        ("Done :tada:", "Done 🎉"),
    ],
)
def test_markup_reads_as_text(import_messages, text, expected_body):
    assert import_messages(build_chat_message(text))[0].body == expected_body


def test_mention_does_not_name_a_private_channel(write_input, import_messages):
    write_input("groups.json", json.dumps([BOARD]))

    assert import_messages(build_chat_message("<#G1|board>"))[0].body == "#private-channel"


@pytest.mark.parametrize("subtype", ["channel_join", "channel_leave", "group_join", "group_leave"])
def test_join_and_leave_notices_are_skipped(import_messages, subtype):
    assert import_messages(build_chat_message(subtype=subtype)) == []


def test_shared_file_name_is_in_the_body(import_messages):
    [item] = import_messages(build_chat_message("", files=[{"name": "plan.pdf"}]))

    assert item.body == "plan.pdf"


def test_integration_owns_its_message(import_messages):
    [item] = import_messages(build_chat_message(user=None, username="Build bot"))

    assert list_contact_names(item) == ["Build bot"]


def test_base_url_gives_each_message_its_permalink(import_messages):
    [item] = import_messages(options=["--base-url", "https://chat.example.com"])

    assert item.web_url == "https://chat.example.com/archives/C1/p1773144000000100"


def test_malformed_message_is_named_and_the_rest_are_imported(write_conversation, run_importer):
    write_conversation("channels.json", GENERAL, {"text": "No timestamp"}, build_chat_message())

    assert run_importer("chat").stdout.splitlines() == [
        "Skipped general/2026-03-10.json, message 1: ts: Field required",
        "1 created, 0 updated, 0 unchanged, 0 deleted, 1 skipped.",
    ]


def test_public_channel_is_read_only_through_the_acl_options(
    write_conversation, run_importer, member, colleague, search_titles
):
    write_conversation("channels.json", GENERAL)

    run_importer("chat", acl=["--acl-email", member.email])

    assert search_titles("budget", member) == ["#general"]
    assert search_titles("budget", colleague) == []


@pytest.mark.parametrize(
    ("list_name", "conversation", "expected_title"),
    [
        ("groups.json", BOARD, "#board"),
        ("channels.json", BOARD | {"is_private": True}, "#board"),
        ("mpims.json", BOARD | {"name": "mpdm-mia--pat-1"}, "Mia Novak, pat"),
        ("dms.json", {"id": "D1", "members": ["U1", "U3"]}, "Mia Novak, pat"),
    ],
)
def test_private_conversation_is_read_only_by_its_members(
    write_conversation,
    run_importer,
    member,
    colleague,
    search_titles,
    list_name,
    conversation,
    expected_title,
):
    write_conversation(list_name, conversation)

    run_importer("chat", acl=["--acl-organisation"])

    assert search_titles("budget", member) == [expected_title]
    assert search_titles("budget", colleague) == []


def test_replace_acl_leaves_private_conversations_private(
    write_conversation, run_importer, colleague, search_titles
):
    write_conversation("groups.json", BOARD)
    run_importer("chat", acl=["--acl-group", "finance"])

    run_importer("chat", "--replace-acl", acl=["--acl-organisation"])

    assert search_titles("budget", colleague) == []


def test_channel_that_became_private_restricts_earlier_exports(
    write_conversation, run_importer, member, colleague, search_titles
):
    run_importer("chat", path=write_conversation("channels.json", BOARD, root="march"))
    message = build_chat_message("Lease", ts="1776000000.000100")

    run_importer("chat", path=write_conversation("groups.json", BOARD, message, root="april"))

    assert search_titles("budget", member) == ["#board"]
    assert search_titles("budget", colleague) == []


def test_member_who_left_a_private_channel_loses_access(
    write_conversation, run_importer, search_titles
):
    write_conversation("groups.json", BOARD)
    run_importer("chat")
    write_conversation("groups.json", BOARD | {"members": ["U2"]})

    run_importer("chat")

    assert search_titles("budget") == []


def test_export_from_before_a_removal_grants_the_reused_email_nothing(
    write_conversation, run_importer, run_cli, member, create_member, search_titles
):
    write_conversation("groups.json", BOARD)
    run_importer("chat")
    run_cli("member", "remove", "--email", member.email)

    run_importer("chat")

    assert search_titles("budget", create_member(member.email)) == []


def test_export_from_after_a_removal_grants_the_reused_email_access(
    write_conversation, run_importer, run_cli, member, create_member, search_titles
):
    write_conversation("groups.json", BOARD)
    run_importer("chat")
    run_cli("member", "remove", "--email", member.email)
    new_member = create_member(member.email)
    write_conversation("groups.json", BOARD)

    run_importer("chat")

    assert search_titles("budget", new_member) == ["#board"]


def test_deactivated_account_grants_no_access(
    write_conversation, write_input, run_importer, search_titles
):
    write_conversation("groups.json", BOARD)
    write_input("users.json", json.dumps([MIA | {"deleted": True}]))

    run_importer("chat")

    assert search_titles("budget") == []


def test_directory_group_cannot_read_a_private_channel_of_its_name(
    write_conversation, run_importer, session, organisation, colleague, search_titles
):
    replace_directory_groups(session, organisation.id, {colleague.email: ["board"]})
    session.commit()
    write_conversation("groups.json", BOARD)

    run_importer("chat")

    assert search_titles("budget", colleague) == []


def test_unlisted_directory_is_not_imported(write_input, import_messages):
    write_input("board/2026-03-10.json", json.dumps([build_chat_message()]))

    assert [item.title for item in import_messages()] == ["#general"]


def test_directory_claimed_by_two_conversations_is_not_imported(
    write_conversation, run_importer, load_items
):
    write_conversation("channels.json", GENERAL | {"name": "board"})
    write_conversation("groups.json", BOARD)

    run_importer("chat")

    assert load_items() == []


def test_malformed_conversation_list_stops_the_import(
    write_conversation, write_input, run_importer
):
    write_conversation("channels.json", GENERAL)
    write_input("groups.json", "[{")

    assert "Error: groups.json cannot be read" in run_importer("chat").stderr


def test_zip_of_the_export_directory_is_imported(
    tmp_path, input_directory, write_conversation, run_importer, load_titles
):
    write_conversation("channels.json", GENERAL, root="Example export")

    run_importer("chat", path=shutil.make_archive(tmp_path / "export", "zip", input_directory))

    assert load_titles() == ["#general"]


def test_zip_with_unflagged_utf8_names_is_imported(tmp_path, run_importer, load_titles):
    path = tmp_path / "export.zip"
    with ZipFile(path, "w") as archive:
        archive.writestr("channels.json", json.dumps([GENERAL | {"name": "café"}]))
        archive.writestr("caf__/2026-03-10.json", json.dumps([build_chat_message()]))
    path.write_bytes(path.read_bytes().replace(b"caf__", "café".encode()))

    run_importer("chat", path=path)

    assert load_titles() == ["#café"]
