import asyncio
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager

import pytest
from sqlalchemy import make_url, text

from ninefold.accounts.models import Organisation
from ninefold.dependencies import DatabaseSession
from tests.fixtures.api import get_error
from tests.fixtures.database import create_temporary_database, execute_on_server
from tests.fixtures.waiting import wait_until


def block_settings_requests(session):
    session.execute(text("LOCK TABLE search_settings"))


def has_blocked_request(session):
    sql = "SELECT count(*) FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))"
    return session.scalar(text(f"{sql} AND NOT granted")) > 0


@contextmanager
def occupy_connection(client, session, member):
    block_settings_requests(session)
    with ThreadPoolExecutor() as executor:
        executor.submit(client.get, "/settings", headers=member.headers)
        try:
            wait_until(lambda: has_blocked_request(session))
            yield
        finally:
            session.rollback()


@contextmanager
def refuse_connections(database_url):
    name = make_url(database_url).database
    execute_on_server(f"ALTER DATABASE {name} ALLOW_CONNECTIONS false")
    execute_on_server(
        "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity "
        f"WHERE datname = '{name}' AND usename = current_user"
    )
    yield
    execute_on_server(f"ALTER DATABASE {name} ALLOW_CONNECTIONS true")


@pytest.fixture(scope="module")
def separate_database_url():
    with create_temporary_database() as database_url:
        yield database_url


@pytest.fixture
def single_connection_client(create_client):
    return create_client(database_pool_size=1, queue_timeout_seconds=0.05)


def test_more_requests_than_threads_are_all_served(create_client, member):
    client = create_client(database_pool_size=2, queue_timeout_seconds=60)

    with ThreadPoolExecutor(100) as executor:
        responses = executor.map(lambda _: client.get("/apps", headers=member.headers), range(100))

    assert {response.status_code for response in responses} == {200}


def test_overload_answers_503_with_retry_after(single_connection_client, session, member):
    with occupy_connection(single_connection_client, session, member):
        response = single_connection_client.get("/apps", headers=member.headers)

    assert get_error(response) == (503, "overloaded")
    assert "Retry-After" in response.headers


def test_server_recovers_from_overload(single_connection_client, session, member):
    with occupy_connection(single_connection_client, session, member):
        single_connection_client.get("/apps", headers=member.headers)

    assert single_connection_client.get("/apps", headers=member.headers).status_code == 200


def test_statement_timeout_ends_a_slow_request(create_client, session, member):
    client = create_client(statement_timeout_seconds=0.5)
    block_settings_requests(session)

    assert get_error(client.get("/settings", headers=member.headers)) == (503, "statement_timeout")


def test_statement_is_cancelled_when_its_client_disconnects(create_client, session, member):
    app = create_client(statement_timeout_seconds=600).app
    headers = [(b"authorization", member.headers["Authorization"].encode())]
    scope = {"type": "http", "method": "GET", "path": "/settings", "query_string": b""}
    client_message = {"type": "http.request"}
    server_messages = []
    block_settings_requests(session)

    async def receive_message():
        return client_message

    async def send_message(message):
        server_messages.append(message)

    with ThreadPoolExecutor() as executor:
        request = app(scope | {"headers": headers}, receive_message, send_message)
        completion = executor.submit(asyncio.run, request)
        try:
            wait_until(lambda: has_blocked_request(session))
            client_message = {"type": "http.disconnect"}
            completion.result(timeout=60)
            assert not has_blocked_request(session)
        finally:
            session.rollback()

    assert server_messages[0]["status"] == 499


def test_unavailable_database_answers_503_with_retry_after(create_client, separate_database_url):
    client = create_client(database_url=separate_database_url)

    with refuse_connections(separate_database_url):
        response = client.get("/health")

    assert get_error(response) == (503, "database_unavailable")
    assert "Retry-After" in response.headers


def test_first_request_after_a_database_restart_succeeds(create_client, separate_database_url):
    client = create_client(database_url=separate_database_url)
    client.get("/health")

    with refuse_connections(separate_database_url):
        pass

    assert client.get("/health").status_code == 200


def test_failed_commit_is_not_reported_as_success(app, client, organisation):
    @app.post("/duplicate")
    def add_duplicate_organisation(session: DatabaseSession):
        session.add(Organisation(name="Copy", domain=organisation.domain, language="english"))

    assert client.post("/duplicate").status_code == 500


def test_statements_stay_prepared_between_requests(app, client, member):
    for _ in range(10):
        client.get("/apps", headers=member.headers)

    with app.state.engine.connect() as connection:
        statements = connection.scalars(text("SELECT statement FROM pg_prepared_statements")).all()
    assert any("token_families" in statement for statement in statements)
