import time
from concurrent.futures import ThreadPoolExecutor

import jwt
import pytest

from ninefold.auth.cleanup import delete_expired_records
from ninefold.auth.models import RefreshToken, TokenFamily
from tests.fixtures.accounts import build_bearer_headers
from tests.fixtures.api import get_error, log_in, refresh_tokens
from tests.fixtures.database import count_rows, expire_rows


def read_claims(member):
    access_token = member.headers["Authorization"].removeprefix("Bearer ")
    return jwt.decode(access_token, options={"verify_signature": False})


def get_status_with_claims(client, claims, secret_key):
    access_token = jwt.encode(claims, jwt.Key.load(secret_key, "HS256"), algorithm="HS256")
    return client.get("/me", headers=build_bearer_headers(access_token)).status_code


def rotate_token(client, refresh_token):
    return refresh_tokens(client, refresh_token).json()["refreshToken"]


def log_out(client, refresh_token):
    return client.post("/auth/logout", json={"refreshToken": refresh_token})


def test_access_token_lasts_15_minutes(member):
    assert read_claims(member)["exp"] == pytest.approx(time.time() + 15 * 60, abs=60)


def test_expired_access_token_is_refused(client, config, member):
    claims = read_claims(member) | {"exp": 1}

    assert get_status_with_claims(client, claims, config.secret_key.get_secret_value()) == 401


def test_access_token_without_an_expiry_is_refused(client, config, member):
    claims = read_claims(member)
    del claims["exp"]

    assert get_status_with_claims(client, claims, config.secret_key.get_secret_value()) == 401


def test_access_token_signed_with_another_key_is_refused(client, member):
    assert get_status_with_claims(client, read_claims(member), "k" * 32) == 401


def test_refresh_returns_a_working_access_token(client, member):
    access_token = refresh_tokens(client, member.refresh_token).json()["accessToken"]

    assert client.get("/me", headers=build_bearer_headers(access_token)).status_code == 200


def test_refresh_replaces_the_refresh_token(client, member):
    assert rotate_token(client, member.refresh_token) != member.refresh_token


def test_refresh_can_be_retried_while_its_replacement_is_unused(client, member):
    rotate_token(client, member.refresh_token)

    replacement = rotate_token(client, member.refresh_token)

    assert refresh_tokens(client, replacement).status_code == 200


def test_delayed_duplicate_refresh_leaves_the_first_replacement_valid(client, member):
    replacement = rotate_token(client, member.refresh_token)

    rotate_token(client, member.refresh_token)

    assert refresh_tokens(client, replacement).status_code == 200


def test_concurrent_refreshes_with_one_token_all_succeed(client, member):
    with ThreadPoolExecutor(6) as executor:
        responses = executor.map(lambda _: refresh_tokens(client, member.refresh_token), range(6))

    assert {response.status_code for response in responses} == {200}


def test_token_is_refused_once_its_replacement_has_been_used(client, member):
    rotate_token(client, rotate_token(client, member.refresh_token))

    response = refresh_tokens(client, member.refresh_token)

    assert get_error(response) == (401, "invalid_refresh_token")


def test_reuse_revokes_the_newest_token_of_the_family(client, member):
    newest_token = rotate_token(client, rotate_token(client, member.refresh_token))

    refresh_tokens(client, member.refresh_token)

    assert refresh_tokens(client, newest_token).status_code == 401


def test_use_of_two_replacements_of_one_token_revokes_the_family(client, member):
    replacements = [rotate_token(client, member.refresh_token) for _ in range(2)]

    for replacement in replacements:
        refresh_tokens(client, replacement)

    assert client.get("/me", headers=member.headers).status_code == 401


def test_expired_refresh_token_is_refused(client, session, member):
    expire_rows(session, RefreshToken)

    assert refresh_tokens(client, member.refresh_token).status_code == 401


def test_refresh_refuses_a_suspended_member(client, suspended_member):
    response = refresh_tokens(client, suspended_member.refresh_token)

    assert get_error(response) == (403, "membership_suspended")


def test_logout_revokes_the_access_token(client, member):
    log_out(client, member.refresh_token)

    assert client.get("/me", headers=member.headers).status_code == 401


def test_logout_revokes_the_refresh_token(client, member):
    log_out(client, member.refresh_token)

    assert refresh_tokens(client, member.refresh_token).status_code == 401


def test_logout_leaves_another_device_signed_in(client, member):
    log_out(client, log_in(client, member.email, member.password).json()["refreshToken"])

    assert client.get("/me", headers=member.headers).status_code == 200


def test_logout_accepts_an_unknown_token(client):
    assert log_out(client, "unknown").status_code == 204


def test_cleanup_deletes_a_family_whose_tokens_have_expired(session, member):
    expire_rows(session, RefreshToken)

    delete_expired_records(session)

    assert count_rows(session, TokenFamily) == 0


def test_cleanup_keeps_valid_tokens(client, session, member):
    delete_expired_records(session)
    session.commit()

    assert refresh_tokens(client, member.refresh_token).status_code == 200
