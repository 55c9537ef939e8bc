from urllib.parse import quote

import pytest

from ninefold.ingest.schemas import MAX_GROUP_MEMBER_COUNT


@pytest.fixture
def put_group(client, source_headers):
    return lambda name, emails: client.put(
        f"/ingest/groups/{quote(name, safe='')}", json={"emails": emails}, headers=source_headers
    )


@pytest.mark.parametrize("name", ["finance", "R&D/Zürich team"])
def test_group_member_reads_the_items_of_the_group(
    put_group, add_item, member, search_titles, name
):
    add_item("Budget", acl={"source_groups": [name]})

    put_group(name, [member.email.upper()])

    assert search_titles("budget") == ["Budget"]


def test_person_left_out_of_the_new_list_loses_access(put_group, add_item, member, search_titles):
    add_item("Budget", acl={"source_groups": ["finance"]})
    put_group("finance", [member.email])

    put_group("finance", [])

    assert search_titles("budget") == []


def test_invalid_email_is_named_by_its_index(put_group):
    response = put_group("finance", ["pat@example.com", "pat"])

    assert response.json()["errors"][0]["path"] == "emails.1"


def test_group_over_the_member_limit_is_refused(put_group):
    emails = ["pat@example.com"] * (MAX_GROUP_MEMBER_COUNT + 1)

    assert put_group("finance", emails).status_code == 422


def test_group_name_with_nul_is_refused(put_group):
    assert put_group("fin\x00ance", []).status_code == 422
