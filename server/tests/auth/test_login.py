from sqlalchemy import select

from ninefold.accounts.service import create_user
from ninefold.auth.models import RefreshToken
from tests.fixtures.accounts import PASSWORD, build_bearer_headers, get_password_hash
from tests.fixtures.api import get_error, list_error_paths, log_in


def test_login_returns_the_user(client, member):
    user = log_in(client, member.email, member.password).json()["user"]

    assert (user["id"], user["displayName"]) == (str(member.user.id), "Mia Novak")


def test_login_returns_a_working_access_token(client, member):
    access_token = log_in(client, member.email, member.password).json()["accessToken"]

    assert client.get("/apps", headers=build_bearer_headers(access_token)).status_code == 200


def test_login_ignores_case_and_spaces_around_the_email(client, member):
    assert log_in(client, " Mia@Example.COM ", member.password).status_code == 200


def test_login_refuses_a_wrong_password(client, member):
    assert get_error(log_in(client, member.email, "wrong")) == (401, "invalid_credentials")


def test_unknown_email_answers_like_a_wrong_password(client, member):
    unknown_email_response = log_in(client, "nobody@example.com", "wrong")
    wrong_password_response = log_in(client, member.email, "wrong")

    assert unknown_email_response.status_code == wrong_password_response.status_code
    assert unknown_email_response.json() == wrong_password_response.json()


def test_account_without_a_password_cannot_log_in(client, session):
    create_user(session, "sso@example.com", "Single Sign-On")
    session.commit()

    assert get_error(log_in(client, "sso@example.com", "any")) == (401, "invalid_credentials")


def test_account_without_a_membership_can_log_in(client, session):
    create_user(session, "noor@example.com", "Noor", get_password_hash())
    session.commit()

    assert log_in(client, "noor@example.com", PASSWORD).status_code == 200


def test_login_refuses_a_suspended_member(client, suspended_member):
    response = log_in(client, suspended_member.email, suspended_member.password)

    assert get_error(response) == (403, "membership_suspended")


def test_wrong_password_does_not_reveal_a_suspension(client, suspended_member):
    response = log_in(client, suspended_member.email, "wrong")

    assert get_error(response) == (401, "invalid_credentials")


def test_login_names_a_malformed_email(client):
    assert list_error_paths(log_in(client, "mia\x00@example.com", "any")) == ["email"]


def test_refresh_token_is_not_stored_in_plaintext(session, member):
    assert member.refresh_token.encode() not in session.scalar(select(RefreshToken.token_hash))
