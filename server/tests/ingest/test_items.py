from concurrent.futures import ThreadPoolExecutor, wait
from datetime import timedelta

import pytest

from ninefold.items.models import MAX_TEXT_LENGTH
from ninefold.sources.lock import lock_content
from ninefold.sources.service import create_source
from tests.fixtures.accounts import build_bearer_headers
from tests.fixtures.items import DEFAULT_MODIFIED_AT, build_item


@pytest.fixture
def other_source_headers(session, organisation):
    _, key = create_source(session, organisation.id, "other")
    session.commit()
    return build_bearer_headers(key)


def build_invalid_item():
    return build_item().model_copy(update={"web_url": "javascript:alert(1)"})


def test_pushed_item_is_found_by_the_next_search(put_items, search_titles):
    put_items(build_item("Travel policy"))

    assert search_titles("travel") == ["Travel policy"]


def test_results_give_each_status_in_request_order(put_items):
    existing_item = build_item(external_id="b")
    put_items(existing_item)

    response = put_items(existing_item, build_item(external_id="a"))

    assert response.json()["results"] == [
        {"externalId": "b", "status": "unchanged", "isTruncated": False},
        {"externalId": "a", "status": "created", "isTruncated": False},
    ]


def test_body_over_the_text_limit_is_reported_as_truncated(put_items):
    response = put_items(build_item(body=" " * (MAX_TEXT_LENGTH + 1)))

    assert response.json()["results"][0]["isTruncated"]


def test_invalid_item_gives_422_naming_the_field(put_items):
    response = put_items(build_item(), build_invalid_item())

    assert (response.status_code, response.json()["errors"][0]["path"]) == (422, "items.1.webUrl")


def test_validation_stops_at_the_first_invalid_item(put_items):
    response = put_items(build_invalid_item(), build_invalid_item())

    assert len(response.json()["errors"]) == 1


def test_batch_with_an_invalid_item_writes_nothing(put_items, search_titles):
    put_items(build_item("Travel policy"), build_invalid_item())

    assert search_titles("travel") == []


def test_batch_of_501_items_is_refused(put_items):
    assert put_items(*[build_item()] * 501).status_code == 422


def test_concurrent_batches_leave_the_newest_version(put_items, search_titles):
    def put_version(version):
        modified_at = DEFAULT_MODIFIED_AT + timedelta(seconds=version)
        items = [
            build_item(f"Plan {version}", external_id=external_id, modified_at=modified_at)
            for external_id in ("ab" if version % 2 else "ba")
        ]
        put_items(*items).raise_for_status()

    with ThreadPoolExecutor(6) as executor:
        list(executor.map(put_version, [3, 6, 1, 5, 2, 4]))

    assert search_titles("plan") == ["Plan 6", "Plan 6"]


def test_blocked_writers_leave_connections_for_searches(
    session, organisation, config, put_items, search_titles
):
    put_items(build_item("Travel policy"))
    writer_count = config.database_pool_size
    lock_content(session, organisation.id)

    with ThreadPoolExecutor(writer_count) as executor, session:
        wait([executor.submit(put_items, build_item()) for _ in range(writer_count)], timeout=0.5)

        assert search_titles("travel") == ["Travel policy"]


def test_delete_removes_each_named_item(client, source_headers, put_items, search_titles):
    put_items(*(build_item(f"Plan {name}", external_id=name) for name in "abc"))

    client.delete("/ingest/items?externalId=a&externalId=b", headers=source_headers)

    assert search_titles("plan") == ["Plan c"]


def test_delete_of_an_unknown_item_succeeds(client, source_headers):
    assert client.delete("/ingest/items?externalId=a", headers=source_headers).status_code == 204


def test_delete_without_an_external_id_is_refused(client, source_headers):
    assert client.delete("/ingest/items", headers=source_headers).status_code == 422


def test_source_cannot_delete_the_item_of_another(
    client, other_source_headers, put_items, search_titles
):
    put_items(build_item("Plan", external_id="a"))

    client.delete("/ingest/items?externalId=a", headers=other_source_headers)

    assert search_titles("plan") == ["Plan"]


def test_source_cannot_overwrite_the_item_of_another(
    other_source_headers, put_items, search_titles
):
    put_items(build_item("Plan", external_id="a"))

    put_items(build_item("Replacement", external_id="a"), headers=other_source_headers)

    assert search_titles("plan") == ["Plan"]
