from datetime import UTC, datetime, timedelta

import pytest

from tests.fixtures.api import list_error_paths

DANIEL = {"email": "daniel@partner.example", "name": "Daniel"}
PRIYA = {"email": "priya@partner.example", "name": "Priya"}


@pytest.fixture
def find_contact_id(run_search):
    return lambda name: next(
        contact["id"] for contact in run_search("budget")["contacts"] if contact["name"] == name
    )


def test_app_filter_keeps_any_listed_app(add_item, search_titles):
    add_item("Budget mail")
    add_item("Budget chat", app_id="chat")
    add_item("Budget post", app_id="intranet", type="post")

    assert search_titles("budget", apps=["chat", "intranet"]) == ["Budget chat", "Budget post"]


def test_contact_filter_matches_owner_or_participant(add_item, find_contact_id, search_titles):
    add_item("Budget from", owner=DANIEL)
    add_item("Budget to", participants=[DANIEL])
    add_item("Budget other", owner=PRIYA)

    titles = search_titles("budget", contacts=[find_contact_id("Daniel")])

    assert sorted(titles) == ["Budget from", "Budget to"]


def test_type_filter_applies_across_apps(add_item, search_titles):
    add_item("Budget message")
    add_item("Budget attachment", type="file")
    add_item("Budget file", app_id="files", type="file")

    assert search_titles("budget", type="file") == ["Budget attachment", "Budget file"]


def test_mine_keeps_only_items_that_the_caller_owns(add_item, member, search_titles):
    person = {"email": member.email, "name": "Member"}
    add_item("Budget owned", owner=person)
    add_item("Budget received", participants=[person])

    assert search_titles("budget", mine=True) == ["Budget owned"]


@pytest.mark.parametrize(
    ("date_range", "expected"), [("d7", ["0", "6"]), ("d30", ["0", "6", "8", "29"])]
)
def test_relative_range_counts_back_from_now(add_item, search_titles, date_range, expected):
    for day_count in (0, 6, 8, 29, 31):
        modified_at = datetime.now(UTC) - timedelta(days=day_count)
        add_item(str(day_count), body="budget", modified_at=modified_at)

    assert search_titles("budget", range=date_range) == expected


def test_custom_range_includes_both_whole_days_in_the_time_zone(add_item, search_titles):
    for title, modified_at in {
        "before": "2026-02-28T23:59:59+09:00",
        "first": "2026-03-01T00:00:00+09:00",
        "last": "2026-03-08T23:59:59+09:00",
        "after": "2026-03-09T00:00:00+09:00",
    }.items():
        add_item(title, body="budget", modified_at=modified_at)
    dates = {"from": "2026-03-01", "to": "2026-03-08"}

    titles = search_titles("budget", range="custom", timeZone="Asia/Tokyo", **dates)

    assert titles == ["last", "first"]


def test_extreme_dates_select_everything(add_item, search_titles):
    add_item("Budget")
    dates = {"from": "0001-01-01", "to": "9999-12-31"}

    assert search_titles("budget", timeZone="Pacific/Kiritimati", **dates) == ["Budget"]


def test_empty_parameters_are_ignored(add_item, search_titles):
    add_item("Budget")
    names = ["orgId", "apps", "contacts", "range", "from", "to", "type", "mine", "limit", "offset"]

    assert search_titles("budget", **dict.fromkeys(names, "")) == ["Budget"]


@pytest.mark.parametrize(
    ("parameters", "field"),
    [
        ({"q": " b "}, "q"),
        ({"q": "b" * 201}, "q"),
        ({"limit": 51}, "limit"),
        ({"offset": 10_001}, "offset"),
        ({"timeZone": "Mars/Olympus"}, "timeZone"),
        ({"range": "custom", "from": "2026-03-02", "to": "2026-03-01"}, "to"),
    ],
)
def test_invalid_parameter_is_named(client, member, parameters, field):
    response = client.get("/search", params={"q": "budget"} | parameters, headers=member.headers)

    assert list_error_paths(response) == [field]
