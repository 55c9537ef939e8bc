import pytest

from ninefold.api.body_limit import MEBIBYTE
from tests.fixtures.api import get_error

JSON_HEADERS = {"Content-Type": "application/json"}
TOO_LARGE = (413, "content_too_large")


def build_logout_body(size):
    return b'{"refreshToken": "unknown"}'.ljust(size)


def test_body_at_the_limit_is_accepted(client):
    body = build_logout_body(MEBIBYTE)

    assert client.post("/auth/logout", content=body, headers=JSON_HEADERS).status_code == 204


def test_chunked_body_over_the_limit_is_refused(client):
    chunks = iter([build_logout_body(MEBIBYTE), b" "])

    assert get_error(client.post("/auth/logout", content=chunks, headers=JSON_HEADERS)) == TOO_LARGE


@pytest.mark.parametrize(
    ("path", "limit_mebibytes"),
    [("/settings", 1), ("/ingest/items", 32), ("/ingest/groups/a", 32), ("/ingest/files", 101)],
)
@pytest.mark.parametrize(("excess_bytes", "expected_status"), [(0, 401), (1, 413)])
def test_declared_length_is_checked_against_the_limit_of_the_path(
    client, path, limit_mebibytes, excess_bytes, expected_status
):
    headers = {"Content-Length": str(limit_mebibytes * MEBIBYTE + excess_bytes)}

    assert client.put(path, headers=headers).status_code == expected_status
