import pytest

from tests.fixtures.api import list_error_paths

LAST_RUN_AT = "2026-03-01T00:00:00Z"


@pytest.fixture
def request_counts(client, member):
    return lambda **parameters: client.get(
        "/saved-searches/new-match-counts", params=parameters, headers=member.headers
    )


def test_only_matches_modified_since_the_last_run_count(add_item, save_search, request_counts):
    add_item("Old budget", modified_at="2026-02-28T00:00:00Z")
    add_item("New budget", modified_at="2026-03-02T00:00:00Z")
    search = save_search(lastRunAt=LAST_RUN_AT).json()

    assert request_counts().json() == [{"savedSearchId": search["id"], "newMatchCount": 1}]


def test_search_that_never_ran_counts_from_when_it_was_saved(add_item, save_search, request_counts):
    add_item("Budget")
    save_search()

    assert request_counts().json()[0]["newMatchCount"] == 0


def test_marking_a_search_as_run_resets_its_count(
    client, member, add_item, save_search, request_counts
):
    add_item("Budget", modified_at="2026-03-02T00:00:00Z")
    search_id = save_search(lastRunAt=LAST_RUN_AT).json()["id"]

    client.patch(f"/saved-searches/{search_id}", json={"markAsRun": True}, headers=member.headers)

    assert request_counts().json()[0]["newMatchCount"] == 0


@pytest.mark.parametrize(("time_zone", "expected_count"), [("UTC", 0), ("Asia/Tokyo", 1)])
def test_custom_range_uses_the_time_zone(
    add_item, save_search, request_counts, time_zone, expected_count
):
    add_item("Budget", modified_at="2026-03-04T20:00:00Z")
    save_search(lastRunAt=LAST_RUN_AT, filters={"dateRange": "custom", "from": "2026-03-05"})

    assert request_counts(timeZone=time_zone).json()[0]["newMatchCount"] == expected_count


def test_unknown_time_zone_is_refused(request_counts):
    assert list_error_paths(request_counts(timeZone="Mars/Olympus")) == ["timeZone"]
