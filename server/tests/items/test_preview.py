from uuid import uuid4

import pytest

WEB_URL = "https://suite.example.com/1"


@pytest.fixture
def request_preview(client, member):
    return lambda item_id, **parameters: client.get(
        f"/items/{item_id}/preview", params=parameters, headers=member.headers
    )


def test_preview_highlights_the_query_in_the_body(add_item, request_preview):
    result = add_item(body="🎉 Budgets\n\nand budget")

    preview = request_preview(result.item_id, q="budget").json()

    assert preview["bodyHighlights"] == [{"start": 2, "end": 9}, {"start": 15, "end": 21}]


@pytest.mark.parametrize(
    ("item_type", "body_length", "expected"),
    [
        ("message", 50_000, (50_000, False)),
        ("message", 50_001, (50_000, True)),
        ("file", 1_001, (1_000, True)),
    ],
)
def test_preview_length_depends_on_the_type(
    add_item, request_preview, item_type, body_length, expected
):
    result = add_item(type=item_type, body="x" * body_length)

    preview = request_preview(result.item_id).json()

    assert (len(preview["body"]), preview["isTruncated"]) == expected


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"app_id": "intranet", "type": "post", "web_url": WEB_URL}, True),
        ({"app_id": "sheets", "type": "spreadsheet", "web_url": WEB_URL}, True),
        ({"app_id": "meetings", "type": "event", "web_url": WEB_URL}, False),
        ({"deep_link": "mail://1"}, False),
        ({}, True),
    ],
)
def test_posts_files_and_items_without_a_link_are_previewable(
    add_item, request_preview, fields, expected
):
    result = add_item(**fields)

    assert request_preview(result.item_id).json()["item"]["previewable"] is expected


@pytest.mark.parametrize("fields", [{"acl": {}}, {"app_id": "mailAdmin", "type": "policy"}])
def test_forbidden_item_answers_like_a_missing_one(add_item, request_preview, fields):
    response = request_preview(add_item(**fields).item_id)

    assert (response.status_code, response.json()) == (404, request_preview(uuid4()).json())


def test_malformed_id_is_not_found(request_preview):
    assert request_preview("not-an-id").status_code == 404
