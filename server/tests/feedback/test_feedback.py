import csv
import io
import json
from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest

from ninefold.feedback.models import Feedback
from tests.fixtures.api import get_error, list_error_paths
from tests.fixtures.database import count_rows

FEEDBACK = {
    "id": str(uuid4()),
    "category": "idea",
    "message": "Please add a widget.",
    "createdAt": "2026-03-10T12:00:00Z",
}


@pytest.fixture
def send_feedback(client, member):
    return lambda caller=member, **fields: client.post(
        "/feedback", json=FEEDBACK | fields, headers=caller.headers
    )


def export_first_row(run_cli):
    return next(csv.DictReader(io.StringIO(run_cli("feedback", "export").stdout, newline="")))


def test_stored_feedback_has_the_status_sent(send_feedback):
    assert send_feedback().json()["status"] == "sent"


def test_concurrent_sends_of_one_id_all_succeed(send_feedback):
    with ThreadPoolExecutor() as executor:
        responses = executor.map(lambda _: send_feedback(), range(4))

    assert {response.status_code for response in responses} == {201}


def test_repeated_send_stores_one_row(session, send_feedback):
    send_feedback()

    send_feedback()

    assert count_rows(session, Feedback) == 1


def test_id_of_another_members_feedback_is_refused(send_feedback, colleague):
    send_feedback()

    assert get_error(send_feedback(colleague)) == (409, "conflict")


@pytest.mark.parametrize("length", [10, 2000])
def test_message_length_is_counted_in_code_points(send_feedback, length):
    assert send_feedback(message="🎉" * length).status_code == 201


@pytest.mark.parametrize(
    "fields",
    [
        pytest.param({"message": " too short "}, id="short message"),
        pytest.param({"message": "x" * 2001}, id="long message"),
        pytest.param({"category": "praise"}, id="unknown category"),
        pytest.param({"diagnostics": {"log": "x" * 10_000}}, id="large diagnostics"),
    ],
)
def test_invalid_field_is_named(send_feedback, fields):
    assert list_error_paths(send_feedback(**fields)) == list(fields)


def test_list_shows_the_sender_and_the_message(run_cli, send_feedback):
    send_feedback()

    assert run_cli("feedback", "list").stdout.splitlines()[1:] == [
        "2026-03-10 12:00  mia@example.com  idea      Please add a widget."
    ]


def test_list_omits_the_feedback_of_another_organisation(
    run_cli, send_feedback, other_organisation_member
):
    send_feedback(other_organisation_member)

    result = run_cli("feedback", "list", "--organisation", "example.com")

    assert len(result.stdout.splitlines()) == 1


def test_list_passes_no_control_characters_to_the_terminal(run_cli, send_feedback):
    send_feedback(message="Window title\x1b]0;changed\x07")

    assert "Window title ]0;changed" in run_cli("feedback", "list").stdout


def test_export_keeps_quotes_commas_and_line_breaks(run_cli, send_feedback):
    message = 'Réunion, "预算"\nSecond line'
    send_feedback(message=message)

    assert export_first_row(run_cli)["message"] == message


@pytest.mark.parametrize(
    "message", ["=SUM(A1:A10)", "+1 for widgets", "- first point", "@ada please look", "0012345678"]
)
def test_export_marks_formulas_and_numbers_as_text(run_cli, send_feedback, message):
    send_feedback(message=message)

    assert export_first_row(run_cli)["message"] == f"'{message}"


def test_export_quotes_a_message_with_a_semicolon(run_cli, send_feedback):
    send_feedback(message="First part;=1+1")

    assert '"First part;=1+1"' in run_cli("feedback", "export").stdout


def test_export_includes_diagnostics(run_cli, send_feedback):
    send_feedback(diagnostics={"appVersion": "1.0.0"})

    assert json.loads(export_first_row(run_cli)["diagnostics"]) == {"appVersion": "1.0.0"}


def test_exported_file_starts_with_a_byte_order_mark(run_cli, organisation, tmp_path):
    run_cli("feedback", "export", "--output", tmp_path / "feedback.csv")

    assert (tmp_path / "feedback.csv").read_bytes().startswith(b"\xef\xbb\xbf")


def test_feedback_is_kept_after_its_sender_is_removed(run_cli, send_feedback, member):
    send_feedback()

    run_cli("member", "remove", "--email", member.email)

    assert export_first_row(run_cli)["email"] == "(removed)"
