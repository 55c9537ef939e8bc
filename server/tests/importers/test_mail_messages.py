import os
from base64 import b64encode
from datetime import UTC, datetime

import pytest

from ninefold.items.schemas import MAX_TITLE_LENGTH
from tests.fixtures.imports import build_message, list_contact_names


@pytest.fixture
def import_message(import_file):
    return lambda message, *options: import_file("mail", "message.eml", message, *options)


def build_message_with_attachment(file_name="forecast.txt"):
    message = build_message()
    message.add_attachment("Warehouse costs", filename=file_name)
    return message


def test_message_maps_to_a_mail_item(import_message):
    [item] = import_message(build_message("Budget", "Figures", Message_ID="<1@partner.example>"))

    assert (item.app_id, item.type, item.external_id) == ("mail", "message", "1@partner.example")
    assert (item.title, item.body) == ("Budget", "Figures")
    assert item.modified_at == datetime(2026, 3, 10, 12, tzinfo=UTC)


def test_sender_is_the_owner_and_recipients_are_participants(import_message):
    [item] = import_message(build_message(To='"Lee, Kim" <kim@example.com>', Cc="sam@example.com"))

    assert list_contact_names(item) == ["Pat Quinn", "Lee, Kim", "sam@example.com"]


@pytest.mark.parametrize("name", ["Quinn, Pat", "pat@partner.example"])
def test_sender_with_an_unquoted_name_keeps_their_address(import_message, name):
    [item] = import_message(f"From: {name} <pat@partner.example>\n\nFigures")

    assert item.contacts[0]["email"] == "pat@partner.example"


def test_bcc_recipient_is_not_a_participant(import_message):
    [item] = import_message(build_message(Bcc="Blind Copy <blind@example.com>"))

    assert list_contact_names(item) == ["Pat Quinn"]


def test_headers_grant_no_access(write_input, run_importer, member, colleague, search_titles):
    write_input("message.eml", build_message(From=colleague.email, To=colleague.email))

    run_importer("mail", acl=["--acl-email", member.email])

    assert search_titles("budget", member) == ["Budget"]
    assert search_titles("budget", colleague) == []


def test_missing_subject_gets_a_placeholder(import_message):
    [item] = import_message(build_message(subject=None))

    assert item.title == "(no subject)"


def test_long_subject_is_truncated(import_message):
    [item] = import_message(build_message("budget " * 500))

    assert len(item.title) == MAX_TITLE_LENGTH


@pytest.mark.parametrize(
    ("options", "expected_name"),
    [([], "archive"), (["--owner-email", "Kim@example.com"], "kim@example.com")],
)
def test_missing_sender_gets_the_default_owner(import_message, options, expected_name):
    [item] = import_message(build_message(From=None), *options)

    assert list_contact_names(item) == [expected_name]


@pytest.mark.parametrize("date", ["", "last Tuesday", "Fri, 1 Jan 2100 00:00:00 +0000"])
def test_missing_or_future_date_is_the_file_time(write_input, run_importer, load_items, date):
    file_time = datetime(2025, 5, 1, tzinfo=UTC)
    path = write_input("message.eml", f"Subject: Budget\nDate: {date}\n\nFigures")
    os.utime(path, (0, file_time.timestamp()))

    run_importer("mail")

    assert load_items()[0].modified_at == file_time


@pytest.mark.parametrize(
    "subject",
    [
        "Réunion équipe".encode(),
        b"=?iso-8859-1?Q?R=E9union_=E9quipe?=",
        b"=?utf-8?Q?R=C3?=\n =?utf-8?Q?=A9union_=C3=A9quipe?=",
        "=?utf-8?B?UsOpdW5pb24=?= équipe".encode(),
    ],
)
def test_subject_is_decoded(import_message, subject):
    [item] = import_message(b"Subject: " + subject + b"\n\nFigures")

    assert item.title == "Réunion équipe"


@pytest.mark.parametrize(
    ("label", "encoding", "text"),
    [
        ("iso-2022-jp", "iso-2022-jp", "予算です"),
        ("windows-1257", "cp1257", "Sąskaitų"),
        ("gb2312", "gbk", "請確認"),
    ],
)
def test_body_is_decoded_by_its_charset_label(import_message, label, encoding, text):
    headers = f"Subject: Budget\nContent-Type: text/plain; charset={label}\n\n"

    [item] = import_message(headers.encode() + text.encode(encoding))

    assert item.body == text


@pytest.mark.parametrize(
    ("parameters", "text"),
    [("format=flowed", "Budget \nagreed"), ("format=flowed; delsp=yes", "Budget agr \need")],
)
def test_flowed_lines_are_joined(import_message, parameters, text):
    [item] = import_message(f"Content-Type: text/plain; {parameters}\n\n{text}")

    assert item.body == "Budget agreed"


def test_html_alternative_is_preferred(import_message):
    message = build_message(body="Open this in an HTML reader")
    message.add_alternative("<p>Figures <b>agreed</b></p>", subtype="html")

    [item] = import_message(message)

    assert item.body == "Figures agreed"


def test_forwarded_message_is_part_of_the_body(import_message):
    message = build_message(body="See below")
    message.add_attachment(build_message("Lease", "Signed", Bcc="blind@example.com"))

    [item] = import_message(message)

    assert item.body == "See below\n\nLease\n\nSigned"


def test_base64_encoded_forwarded_message_is_decoded(import_message):
    headers = b"Subject: Fwd\nContent-Type: message/rfc822\nContent-Transfer-Encoding: base64\n\n"

    [item] = import_message(headers + b64encode(bytes(build_message("Lease", "Signed"))))

    assert item.body == "Lease\n\nSigned"


def test_attachment_is_found_by_its_text(import_message, search_titles):
    import_message(build_message_with_attachment("prévision.txt"))

    assert search_titles("warehouse", apps="mail", type="file") == ["prévision.txt"]


def test_attachment_has_the_acl_of_its_message(
    write_input, run_importer, member, colleague, search_titles
):
    write_input("message.eml", build_message_with_attachment())

    run_importer("mail", acl=["--acl-email", member.email])

    assert search_titles("forecast", member) == ["forecast.txt"]
    assert search_titles("forecast", colleague) == []


def test_unencoded_attachment_keeps_its_bytes(import_message):
    headers = b"Subject: Budget\nContent-Type: application/octet-stream; name=data.bin\n\n"

    _, attachment = import_message(headers + b"a\r\nb\rc")

    assert attachment.file_size == 6


def test_image_embedded_in_the_body_is_not_an_item(import_message):
    message = build_message()
    message.set_content('<p>Regards</p><img src="cid:logo">', subtype="html")
    message.add_related(b"png", "image", "png", cid="<logo>")

    assert [item.type for item in import_message(message)] == ["message"]


def test_message_id_too_long_to_index_is_accepted(import_message):
    [item] = import_message(f"Subject: Budget\nMessage-ID: <{os.urandom(4000).hex()}>\n\nFigures")

    assert item.title == "Budget"
