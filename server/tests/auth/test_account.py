import pytest

from tests.fixtures.api import get_error, list_error_paths, log_in, refresh_tokens

NEW_PASSWORD = "a new long password"


def change_password(client, member, **fields):
    body = {"currentPassword": member.password, "newPassword": NEW_PASSWORD} | fields
    return client.put("/me/password", json=body, headers=member.headers)


def test_me_returns_the_membership(client, admin, organisation):
    assert client.get("/me", headers=admin.headers).json()["membership"] == {
        "userId": str(admin.user.id),
        "orgId": str(organisation.id),
        "role": "admin",
        "status": "active",
    }


def test_me_returns_the_organisation(client, member, organisation):
    assert client.get("/me", headers=member.headers).json()["organisation"] == {
        "id": str(organisation.id),
        "name": "Example",
        "domain": "example.com",
    }


def test_me_has_nulls_for_an_account_without_a_membership(client, no_membership_headers):
    account = client.get("/me", headers=no_membership_headers).json()

    assert (account["membership"], account["organisation"]) == (None, None)


def test_new_password_signs_in(client, member):
    assert change_password(client, member).status_code == 204
    assert log_in(client, member.email, NEW_PASSWORD).status_code == 200


def test_old_password_no_longer_signs_in(client, member):
    change_password(client, member)

    assert log_in(client, member.email, member.password).status_code == 401


def test_password_change_revokes_access_tokens(client, member):
    change_password(client, member)

    assert client.get("/me", headers=member.headers).status_code == 401


def test_password_change_revokes_the_refresh_token_of_another_device(client, member):
    refresh_token = log_in(client, member.email, member.password).json()["refreshToken"]

    change_password(client, member)

    assert refresh_tokens(client, refresh_token).status_code == 401


def test_password_change_leaves_other_members_signed_in(client, member, colleague):
    change_password(client, member)

    assert client.get("/me", headers=colleague.headers).status_code == 200


def test_password_change_needs_the_current_password(client, member):
    response = change_password(client, member, currentPassword="wrong")

    assert get_error(response) == (403, "incorrect_password")


def test_guesses_of_the_current_password_are_rate_limited(client, member):
    for _ in range(10):
        change_password(client, member, currentPassword="wrong")

    assert get_error(change_password(client, member)) == (429, "rate_limited")


@pytest.mark.parametrize("length", [11, 257])
def test_new_password_must_have_12_to_256_characters(client, member, length):
    response = change_password(client, member, newPassword="x" * length)

    assert list_error_paths(response) == ["newPassword"]
