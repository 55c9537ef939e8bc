from concurrent.futures import ThreadPoolExecutor

import pytest

from ninefold.auth.cleanup import delete_expired_records
from ninefold.auth.models import SignInFailure
from ninefold.auth.rate_limit import record_failure
from tests.fixtures.api import get_error, log_in
from tests.fixtures.database import count_rows, expire_rows

CLIENT_ADDRESS = "192.0.2.1"


@pytest.fixture
def client(create_client):
    return create_client(CLIENT_ADDRESS)


def record_failures(session, emails_and_addresses):
    for email, client_address in emails_and_addresses:
        record_failure(session, email, client_address)
    session.commit()


@pytest.fixture
def blocked_member(session, member):
    record_failures(session, [(member.email, CLIENT_ADDRESS)] * 10)
    return member


def test_nine_failures_do_not_block_a_login(client, session, member):
    record_failures(session, [(member.email, CLIENT_ADDRESS)] * 9)

    assert log_in(client, member.email, member.password).status_code == 200


def test_ten_failures_block_even_the_right_password(client, blocked_member):
    response = log_in(client, blocked_member.email, blocked_member.password)

    assert get_error(response) == (429, "rate_limited")


def test_blocked_login_says_when_to_retry(client, blocked_member):
    response = log_in(client, blocked_member.email, blocked_member.password)

    assert 14 * 60 < int(response.headers["Retry-After"]) <= 15 * 60


def test_ten_failures_do_not_block_another_address(create_client, blocked_member):
    client = create_client("192.0.2.2")

    assert log_in(client, blocked_member.email, blocked_member.password).status_code == 200


def test_block_ends_when_the_failures_expire(client, session, blocked_member):
    expire_rows(session, SignInFailure)

    assert log_in(client, blocked_member.email, blocked_member.password).status_code == 200


def test_100_failures_block_an_email_from_every_address(client, session, member):
    record_failures(session, [(member.email, f"198.51.100.{index}") for index in range(100)])

    assert log_in(client, member.email, member.password).status_code == 429


def test_100_failures_block_an_address_for_every_email(client, session, member):
    record_failures(session, [(f"{index}@example.com", CLIENT_ADDRESS) for index in range(100)])

    assert log_in(client, member.email, member.password).status_code == 429


def test_concurrent_guesses_through_two_servers_share_one_limit(create_client):
    clients = [create_client(CLIENT_ADDRESS), create_client(CLIENT_ADDRESS)] * 7

    with ThreadPoolExecutor(len(clients)) as executor:
        responses = executor.map(lambda client: log_in(client, "no@example.com", "x"), clients)

    assert sorted(response.status_code for response in responses) == [401] * 10 + [429] * 4


def test_cleanup_deletes_expired_failures(session, blocked_member):
    expire_rows(session, SignInFailure)

    delete_expired_records(session)

    assert count_rows(session, SignInFailure) == 0
