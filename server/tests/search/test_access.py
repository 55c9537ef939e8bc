import pytest

from ninefold.groups.service import (
    remove_from_groups,
    replace_directory_groups,
    replace_source_group,
)
from ninefold.items.service import revoke_grants
from ninefold.sources.service import create_source
from tests.fixtures.items import list_items


def test_acl_email_grants_access_in_any_letter_case(add_item, member, search_titles):
    add_item("Budget", acl={"emails": [member.email.upper()]})

    assert search_titles("budget") == ["Budget"]


def test_item_for_another_member_gives_an_empty_response(add_item, colleague, run_search):
    add_item("Budget", acl={"emails": [colleague.email]})

    assert run_search("budget") == {"groups": [], "contacts": [], "correctedQuery": None}


def test_owner_and_participant_get_no_access(add_item, member, search_titles):
    person = {"email": member.email, "name": "Member"}
    add_item("Budget", owner=person, participants=[person], acl={})

    assert search_titles("budget") == []


def test_administrator_gets_no_access(add_item, admin, member, search_titles):
    add_item("Budget", acl={"emails": [member.email]})

    assert search_titles("budget", caller=admin) == []


def test_grant_may_precede_the_account(add_item, create_member, search_titles):
    add_item("Budget", acl={"emails": ["new@example.com"]})

    assert search_titles("budget", caller=create_member("new@example.com", "New")) == ["Budget"]


def test_search_excludes_items_from_another_organisation(
    add_item, other_organisation_member, search_titles
):
    add_item("Budget", acl={"organisation": True, "emails": [other_organisation_member.email]})

    assert search_titles("budget", caller=other_organisation_member) == []


def test_org_id_of_another_organisation_is_forbidden(client, member, other_organisation):
    parameters = {"q": "budget", "orgId": str(other_organisation.id)}

    assert client.get("/search", params=parameters, headers=member.headers).status_code == 403


@pytest.mark.parametrize(("caller_name", "expected"), [("member", []), ("admin", ["Retention"])])
def test_mail_admin_items_need_the_admin_role(
    request, add_item, search_titles, caller_name, expected
):
    add_item("Retention", app_id="mailAdmin", type="policy")
    caller = request.getfixturevalue(caller_name)

    assert search_titles("retention", caller=caller, apps=["mailAdmin"]) == expected


def test_directory_group_grants_access(session, organisation, add_item, member, search_titles):
    add_item("Budget", acl={"directory_groups": ["finance"]})
    replace_directory_groups(session, organisation.id, {member.email: ["Finance"]})
    session.commit()

    assert search_titles("budget") == ["Budget"]


def test_source_group_grants_only_that_source_group(
    session, source, add_item, member, search_titles
):
    add_item("Budget of the channel", acl={"source_groups": ["finance"]})
    add_item("Budget of the department", acl={"directory_groups": ["finance"]})
    replace_source_group(session, source, "finance", [member.email])
    session.commit()

    assert search_titles("budget") == ["Budget of the channel"]


def test_group_of_another_source_grants_nothing(
    session, organisation, add_item, member, search_titles
):
    add_item("Budget", acl={"source_groups": ["finance"]})
    other_source, _key = create_source(session, organisation.id, "other")
    replace_source_group(session, other_source, "finance", [member.email])
    session.commit()

    assert search_titles("budget") == []


def test_replacing_a_group_revokes_its_former_members(
    session, source, add_item, member, search_titles
):
    add_item("Budget", acl={"source_groups": ["finance"]})
    replace_source_group(session, source, "finance", [member.email])

    replace_source_group(session, source, "finance", [])
    session.commit()

    assert search_titles("budget") == []


def test_removal_from_groups_revokes_access(session, source, add_item, member, search_titles):
    add_item("Budget", acl={"source_groups": ["finance"]})
    replace_source_group(session, source, "finance", [member.email])

    remove_from_groups(session, source.organisation_id, member.email)
    session.commit()

    assert search_titles("budget") == []


def test_revoking_grants_affects_only_that_email(
    session, organisation, add_item, member, colleague, search_titles
):
    add_item("Budget", acl={"emails": [member.email, colleague.email]})

    revoke_grants(session, organisation.id, member.email)
    session.commit()

    assert (search_titles("budget"), search_titles("budget", caller=colleague)) == ([], ["Budget"])


def test_result_does_not_reveal_who_else_may_read_it(add_item, member, run_search):
    add_item("Budget", acl={"emails": [member.email]}, external_id="budget")
    expected = list_items(run_search("budget"))

    add_item("Budget", acl={"emails": [member.email, "bcc@example.com"]}, external_id="budget")

    assert list_items(run_search("budget")) == expected
