from datetime import UTC, datetime

import pytest

from tests.fixtures.imports import list_contact_names

START = "DTSTART;TZID=Europe/Berlin:20260105T090000"
OCCURRENCE = ("RECURRENCE-ID:20260112T080000Z", "DTSTART;TZID=Europe/Berlin:20260113T090000")


def build_event(*lines, uid="1"):
    return "\r\n".join(["BEGIN:VEVENT", f"UID:{uid}", *lines, "END:VEVENT"])


def build_calendar(*components):
    return "\r\n".join(["BEGIN:VCALENDAR", "VERSION:2.0", *components, "END:VCALENDAR", ""])


@pytest.fixture
def import_events(import_file):
    return lambda *components: import_file("calendar", "team.ics", build_calendar(*components))


@pytest.mark.parametrize(
    ("options", "expected_app_id"), [([], "meetings"), (["--app", "training"], "training")]
)
def test_event_goes_to_the_chosen_app(import_file, options, expected_app_id):
    [item] = import_file("calendar", "team.ics", build_calendar(build_event(START)), *options)

    assert (item.app_id, item.type) == (expected_app_id, "event")


def test_missing_summary_gets_a_placeholder(import_events):
    assert import_events(build_event(START))[0].title == "(no title)"


def test_start_time_leads_the_body(import_events):
    [item] = import_events(build_event("DESCRIPTION:Agenda", "LOCATION:Room 4\\, Leeds", START))

    assert item.body == "Mon 5 January 2026, 09:00 CET\nRoom 4, Leeds\nAgenda"


@pytest.mark.parametrize(
    ("lines", "expected_body"),
    [
        (["DTSTART;VALUE=DATE:20260105", "DTEND;VALUE=DATE:20260106"], "Mon 5 January 2026"),
        (
            ["DTSTART;VALUE=DATE:20260105", "DTEND;VALUE=DATE:20260107"],
            "Mon 5 January 2026 to Tue 6 January 2026",
        ),
        (
            ["DTSTART:20260105T090000Z", "DTEND:20260105T093000Z"],
            "Mon 5 January 2026, 09:00 to 09:30 UTC",
        ),
        (
            [START, "RRULE:FREQ=WEEKLY;INTERVAL=2"],
            "Mon 5 January 2026, 09:00 CET · Repeats every 2 weeks",
        ),
        ([START, "STATUS:CANCELLED"], "Mon 5 January 2026, 09:00 CET · Cancelled"),
    ],
)
def test_schedule_is_described_in_words(import_events, lines, expected_body):
    assert import_events(build_event(*lines))[0].body == expected_body


def test_utc_time_is_shown_in_the_zone_of_the_calendar(import_events):
    [item] = import_events("X-WR-TIMEZONE:Asia/Tokyo", build_event("DTSTART:20260105T230000Z"))

    assert item.body == "Tue 6 January 2026, 08:00 JST"


def test_html_description_becomes_text(import_events):
    [item] = import_events(build_event("DESCRIPTION:<b>R&amp\\;D</b> review"))

    assert item.body == "R&D review"


def test_organiser_is_the_owner_and_attendees_are_participants(import_events):
    organiser = "ORGANIZER;CN=Pat Quinn:MAILTO:pat@example.com"

    [item] = import_events(build_event(organiser, "ATTENDEE;CN=Lee, Kim:mailto:kim@example.com"))

    assert list_contact_names(item) == ["Pat Quinn", "Lee, Kim"]


def test_last_modified_is_preferred_to_dtstamp(import_events):
    event = build_event("DTSTAMP:20260301T000000Z", "LAST-MODIFIED:20260201T000000Z")

    assert import_events(event)[0].modified_at == datetime(2026, 2, 1, tzinfo=UTC)


def test_edited_occurrence_finds_its_series(import_events, search_titles):
    import_events(
        build_event("SUMMARY:Retrospective", *OCCURRENCE),
        build_event("SUMMARY:Standup", START, "RRULE:FREQ=WEEKLY"),
    )

    assert search_titles("retrospective") == ["Standup"]


def test_events_without_a_uid_are_separate_items(import_events):
    items = import_events(build_event("SUMMARY:A", uid=""), build_event("SUMMARY:B", uid=""))

    assert [item.title for item in items] == ["A", "B"]


def test_line_folded_inside_a_character_is_joined(import_file):
    content = build_calendar(build_event("SUMMARY:Réunion")).encode()

    [item] = import_file("calendar", "team.ics", content.replace(b"\xc3", b"\xc3\r\n "))

    assert item.title == "Réunion"


def test_malformed_event_is_named_and_the_rest_are_imported(write_input, run_importer):
    write_input("team.ics", build_calendar("BEGIN:VEVENT", build_event(START)))

    assert run_importer("calendar").stdout.splitlines() == [
        "Skipped team.ics, event 1: END:VEVENT is missing",
        "1 created, 0 updated, 0 unchanged, 0 deleted, 1 skipped.",
    ]


def test_truncated_calendar_deletes_nothing(import_events, import_file):
    import_events(build_event(uid="1"), build_event(uid="2"))

    items = import_file("calendar", "team.ics", f"BEGIN:VCALENDAR\r\n{build_event(uid='1')}")

    assert len(items) == 2


def test_failed_event_of_known_id_keeps_only_its_own_item(import_events):
    import_events(*(build_event(f"SUMMARY:{uid}", uid=uid) for uid in "ABC"))
    failing_event = build_event("DTSTART:00010101", "DTEND:00010101", uid="B")

    items = import_events(build_event("SUMMARY:A", uid="A"), failing_event)

    assert [item.title for item in items] == ["A", "B"]


@pytest.mark.parametrize("event_class", ["PRIVATE", "confidential"])
def test_private_event_is_not_shared(import_events, event_class):
    assert import_events(build_event(f"CLASS:{event_class}"), build_event(*OCCURRENCE)) == []


def test_private_occurrence_is_left_out_of_a_shared_series(import_events):
    private_occurrence = build_event("CLASS:PRIVATE", "SUMMARY:Dismissal", *OCCURRENCE)

    [item] = import_events(build_event(START), private_occurrence)

    assert "Dismissal" not in item.body


def test_private_event_is_imported_for_a_single_reader(
    write_input, run_importer, member, search_titles
):
    write_input("own.ics", build_calendar(build_event("CLASS:PRIVATE", "SUMMARY:Dentist")))

    run_importer("calendar", acl=["--acl-email", member.email])

    assert search_titles("dentist") == ["Dentist"]


def test_wider_acl_does_not_share_a_private_event_of_another_path(
    write_input, run_importer, member, colleague, search_titles
):
    calendar = build_calendar(build_event("CLASS:PRIVATE", "SUMMARY:Dentist"))
    run_importer(
        "calendar", path=write_input("own.ics", calendar), acl=["--acl-email", member.email]
    )

    run_importer("calendar", "--replace-acl", path=write_input("team.ics", build_calendar()))

    assert search_titles("dentist", colleague) == []
