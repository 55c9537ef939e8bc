from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.fixtures.api import get_error, list_error_paths


@pytest.fixture
def client(create_client):
    return create_client(queue_timeout_seconds=60)


@pytest.fixture
def list_values(client, member):
    return lambda field: [
        search[field] for search in client.get("/saved-searches", headers=member.headers).json()
    ]


@pytest.fixture
def patch_search(client, member):
    return lambda search, **fields: client.patch(
        f"/saved-searches/{search['id']}", json=fields, headers=member.headers
    )


def test_filters_are_restored(save_search, list_values):
    filters = {
        "appIds": ["files"],
        "contactIds": [],
        "dateRange": "custom",
        "from": "2026-01-01",
        "to": "2026-01-31",
        "itemType": "image",
        "ownedByMe": True,
    }

    save_search(filters=filters)

    assert list_values("filters") == [filters]


def test_omitted_filters_have_defaults(save_search):
    assert save_search(filters={"appIds": ["mail"]}).json()["filters"]["dateRange"] == "any"


def test_list_is_newest_first(save_search, list_values):
    save_search("First")
    save_search("Second")

    assert list_values("name") == ["Second", "First"]


def test_restored_search_returns_to_its_position(save_search, list_values):
    save_search("Recent")

    save_search("Restored", createdAt="2026-01-01T00:00:00Z")

    assert list_values("name") == ["Recent", "Restored"]


def test_list_omits_the_searches_of_other_members(save_search, list_values, colleague):
    save_search(caller=colleague)

    assert list_values("name") == []


def test_duplicate_names_are_numbered(save_search):
    names = [save_search("Budget").json()["name"] for _ in range(3)]

    assert names == ["Budget", "Budget (2)", "Budget (3)"]


def test_numbered_name_stays_within_60_characters(save_search):
    save_search("🎉" * 60)

    assert save_search("🎉" * 60).json()["name"] == "🎉" * 56 + " (2)"


def test_two_members_can_use_the_same_name(save_search, colleague):
    save_search("Budget", caller=colleague)

    assert save_search("Budget").json()["name"] == "Budget"


def test_51st_search_is_refused(save_search):
    for _ in range(50):
        save_search()

    assert get_error(save_search()) == (409, "saved_search_limit_reached")


def test_60_concurrent_saves_leave_50_distinct_names(save_search, list_values):
    with ThreadPoolExecutor(60) as executor:
        responses = executor.map(save_search, ["Budget"] * 60)

    assert sorted(response.status_code for response in responses) == [201] * 50 + [409] * 10
    assert len(set(list_values("name"))) == 50


@pytest.mark.parametrize(
    ("fields", "expected_path"),
    [
        ({"name": "  "}, "name"),
        ({"name": "x" * 61}, "name"),
        ({"query": " x "}, "query"),
        ({"filters": {"from": "2026-02-01", "to": "2026-01-01"}}, "filters.to"),
    ],
)
def test_invalid_field_is_named(save_search, fields, expected_path):
    assert list_error_paths(save_search(**fields)) == [expected_path]


def test_search_can_be_renamed(save_search, patch_search, list_values):
    patch_search(save_search().json(), name="Forecast")

    assert list_values("name") == ["Forecast"]


def test_renaming_to_a_used_name_adds_a_number(save_search, patch_search):
    save_search("Budget")

    assert patch_search(save_search("Other").json(), name="Budget").json()["name"] == "Budget (2)"


def test_renaming_to_the_same_name_adds_no_number(save_search, patch_search):
    assert patch_search(save_search("Budget").json(), name="Budget").json()["name"] == "Budget"


def test_run_time_is_recorded(save_search, patch_search, list_values):
    patch_search(save_search().json(), lastRunAt="2026-03-10T13:00:00+01:00")

    assert list_values("lastRunAt") == ["2026-03-10T12:00:00Z"]


def test_search_can_be_deleted(client, member, save_search, list_values):
    client.delete(f"/saved-searches/{save_search().json()['id']}", headers=member.headers)

    assert list_values("name") == []


def test_search_includes_the_contacts_that_it_names(client, colleague, save_search, list_values):
    contacts = client.get("/contacts", params={"q": "Colin"}, headers=colleague.headers).json()

    save_search(filters={"contactIds": [contacts[0]["id"]]})

    assert list_values("contacts") == [contacts]


def test_search_omits_a_contact_known_only_from_unreadable_items(
    add_item, run_search, colleague, save_search
):
    add_item("Budget", acl={"emails": [colleague.email]})
    contact_id = run_search("budget", caller=colleague)["contacts"][0]["id"]

    assert save_search(filters={"contactIds": [contact_id]}).json()["contacts"] == []
