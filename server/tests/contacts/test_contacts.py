import pytest

from ninefold.groups.principals import derive_person_id
from ninefold.items.contacts import resolve_contacts
from tests.fixtures.items import list_items

SUPPLIER = {"email": "sam@supplier.example", "name": "Sam Supplier"}


@pytest.fixture
def list_contact_names(client, member):
    return lambda query: [
        contact["name"]
        for contact in client.get("/contacts", params={"q": query}, headers=member.headers).json()
    ]


@pytest.mark.parametrize("query", ["chloe", "LAMB", "lam chl", "cl@exa"])
def test_directory_matches_the_start_of_a_name_or_email(create_member, list_contact_names, query):
    create_member("cl@example.com", "Chloé Lambert")

    assert list_contact_names(query) == ["Chloé Lambert"]


def test_directory_lists_only_the_organisations_members(
    add_item, member, other_organisation_member, list_contact_names
):
    add_item(owner=SUPPLIER)

    assert list_contact_names("") == [member.user.display_name]


def test_wildcard_in_a_directory_query_is_plain_text(list_contact_names):
    assert list_contact_names("%") == []


def test_members_name_comes_from_their_account(add_item, colleague, run_search):
    add_item("Budget", owner={"email": colleague.email, "name": "Forged Name"})

    [item] = list_items(run_search("budget"))

    assert item["ownerName"] == colleague.user.display_name


def test_external_name_comes_only_from_readable_items(add_item, run_search):
    add_item("Budget", owner=SUPPLIER)
    add_item("Budget", owner=SUPPLIER | {"name": "Sam (acquisition target)"}, acl={})

    assert [contact["name"] for contact in run_search("budget")["contacts"]] == ["Sam Supplier"]


@pytest.mark.parametrize(
    ("acl", "expected"), [({"organisation": True}, ["Sam Supplier"]), ({}, [])]
)
def test_external_contact_resolves_only_through_a_readable_item(
    session, organisation, add_item, member, acl, expected
):
    add_item(participants=[SUPPLIER], acl=acl)
    contact_id = derive_person_id(organisation.id, SUPPLIER["email"])

    contacts = resolve_contacts(session, member.caller, [contact_id])

    assert [contact.name for contact in contacts] == expected
