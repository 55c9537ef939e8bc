from datetime import timedelta

import pytest

from tests.fixtures.items import DEFAULT_MODIFIED_AT, build_item, list_items


def build_aged_item(title, day_count, **fields):
    return build_item(title, modified_at=DEFAULT_MODIFIED_AT - timedelta(days=day_count), **fields)


TIERED_ITEMS = [
    build_aged_item("Budget", 900),
    build_aged_item("New budget plan", 400),
    build_aged_item("Old budget plan", 600),
    build_aged_item("Budgeting", 200),
    build_aged_item("Notes", 0, body="budget"),
]


def test_title_matches_come_first_and_newest_first_within_a_tier(write_items, search_titles):
    write_items(*TIERED_ITEMS)

    assert search_titles("budget") == [item.title for item in TIERED_ITEMS]


def test_old_title_matches_outrank_many_recent_body_matches(
    write_items, set_estimated_item_counts, search_titles
):
    write_items(*TIERED_ITEMS, *(build_aged_item("Recent", 1, body="budget") for _ in range(120)))
    set_estimated_item_counts(1_000_000)

    assert search_titles("budget") == [item.title for item in TIERED_ITEMS]


def test_newest_order_ignores_titles(write_items, search_titles):
    write_items(*TIERED_ITEMS)

    titles = search_titles("budget", sort="newest")

    assert titles == ["Notes", "Budgeting", "New budget plan", "Old budget plan", "Budget"]


def test_pages_of_equal_times_neither_repeat_nor_skip(write_items, run_search):
    results = write_items(*(build_item("Budget") for _ in range(130)))

    pages = [list_items(run_search("budget", limit=50, offset=offset)) for offset in (0, 50, 100)]

    assert [item["id"] for page in pages for item in page] == sorted(
        str(result.item_id) for result in results
    )


@pytest.mark.parametrize(
    ("item_count", "expected"), [(5, (5, False)), (99, (99, True)), (101, (100, True))]
)
def test_group_reports_its_match_count_up_to_100(write_items, run_search, item_count, expected):
    write_items(*(build_item("Budget") for _ in range(item_count)))

    [group] = run_search("budget", limit=5)["groups"]

    assert (group["matchCount"], group["hasMore"]) == expected


def test_groups_follow_the_callers_app_order(client, member, add_item, run_search):
    add_item("Budget")
    add_item("Budget", app_id="sheets", type="spreadsheet")
    settings = client.get("/settings", headers=member.headers).json()
    changes = {"appOrder": settings["appOrder"][::-1], "updatedAt": "2026-03-10T12:00:00Z"}
    client.put("/settings", json=settings | changes, headers=member.headers)

    assert [group["appId"] for group in run_search("budget")["groups"]] == ["sheets", "mail"]


def test_app_with_no_item_at_the_offset_has_no_group(add_item, run_search):
    add_item("Budget")
    add_item("Budget")
    add_item("Budget", app_id="chat")

    assert [group["appId"] for group in run_search("budget", offset=1)["groups"]] == ["mail"]
