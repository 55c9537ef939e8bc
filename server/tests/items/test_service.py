from datetime import timedelta

import pytest
from sqlalchemy import delete

from ninefold.items.schemas import Acl
from ninefold.items.service import (
    FileMetadata,
    ItemWrite,
    delete_items,
    replace_acl,
    store_extraction,
    upsert_items,
)
from ninefold.search_index.models import SearchEntry, VocabularyTerm
from tests.fixtures.items import DEFAULT_MODIFIED_AT, build_item

EARLIER_TIME = DEFAULT_MODIFIED_AT - timedelta(seconds=1)


@pytest.fixture
def write_file(session, source):
    def upsert_file(title, content_hash):
        item = build_item(title, type="file", external_id="file")
        write = ItemWrite(item, FileMetadata(content_hash, 10, "application/pdf"))
        [result] = upsert_items(session, source, [write])
        session.commit()
        return result

    return upsert_file


@pytest.mark.parametrize(
    ("changes", "expected"),
    [
        ({}, "unchanged"),
        ({"body": "New text"}, "updated"),
        ({"acl": {}}, "updated"),
        ({"body": "Old text", "modified_at": EARLIER_TIME}, "stale"),
    ],
)
def test_status_of_a_second_write(add_item, changes, expected):
    add_item(external_id="same")

    assert add_item(external_id="same", **changes).status == expected


def test_update_replaces_the_indexed_text(add_item, search_titles):
    add_item("Budget", external_id="same")

    add_item("Roadmap", external_id="same")

    assert (search_titles("budget"), search_titles("roadmap")) == ([], ["Roadmap"])


def test_item_can_move_to_another_app(add_item, run_search):
    add_item("Budget", external_id="same")

    add_item("Budget", external_id="same", app_id="chat")

    assert [group["appId"] for group in run_search("budget")["groups"]] == ["chat"]


def test_newest_version_wins_within_one_batch(write_items, search_titles):
    write_items(
        build_item("Budget new", external_id="same"),
        build_item("Budget old", external_id="same", modified_at=EARLIER_TIME),
    )

    assert search_titles("budget") == ["Budget new"]


def test_text_past_the_limit_is_reported_as_truncated(add_item):
    assert add_item(body="word " * 200_001).is_truncated


def test_deleted_item_is_not_found(session, source, add_item, search_titles):
    add_item("Budget", external_id="same")

    delete_items(session, source, ["same"])
    session.commit()

    assert search_titles("budget") == []


def test_deletion_updates_the_last_write_time(session, source, add_item):
    add_item(external_id="same")
    previous_write_time = source.last_write_at

    delete_items(session, source, ["same"])

    assert source.last_write_at > previous_write_time


def test_replaced_acl_applies_to_search(session, source, add_item, run_search):
    add_item("Budget", external_id="same")

    replace_acl(session, source, ["same"], Acl(emails=["other@example.com"]))
    session.commit()

    assert run_search("budget")["groups"] == []


@pytest.mark.parametrize(("content_hash", "expected"), [("first", ["b.pdf"]), ("second", [])])
def test_extracted_text_lasts_as_long_as_the_file_content(
    session, organisation, write_file, search_titles, content_hash, expected
):
    result = write_file("a.pdf", "first")
    store_extraction(session, organisation.id, result.item_id, "first", "budget", None)

    write_file("b.pdf", content_hash)

    assert search_titles("budget") == expected


def test_extraction_of_replaced_content_is_discarded(
    session, organisation, write_file, search_titles
):
    result = write_file("a.pdf", "second")

    store_extraction(session, organisation.id, result.item_id, "first", "budget", None)
    session.commit()

    assert search_titles("budget") == []


def test_reindex_rebuilds_a_lost_index(session, add_item, run_cli, search_titles):
    add_item("Invoice 12")
    session.execute(delete(SearchEntry))
    session.execute(delete(VocabularyTerm))
    session.commit()

    run_cli("reindex")

    assert search_titles("invoices") == ["Invoice 12"]
