import pytest

from ninefold.sources.service import revoke_source
from tests.fixtures.accounts import build_bearer_headers
from tests.fixtures.items import build_item


@pytest.mark.parametrize("path", ["/ingest/items", "/ingest/files", "/ingest/groups/finance"])
def test_invalid_key_is_refused_before_the_body_is_read(client, path):
    body = (chunk for chunk in [b"unread"])
    headers = build_bearer_headers("wrong") | {"Content-Type": "multipart/form-data; boundary=x"}

    response = client.put(path, content=body, headers=headers)

    assert (response.status_code, list(body)) == (401, [b"unread"])


def test_revoked_key_is_refused(session, source, put_items):
    revoke_source(session, source)
    session.commit()

    assert put_items(build_item()).status_code == 401


def test_key_revoked_during_the_upload_is_refused(client, session, source, source_headers):
    def generate_body():
        revoke_source(session, source)
        session.commit()
        yield b'{"items": []}'

    headers = source_headers | {"Content-Type": "application/json"}

    assert client.put("/ingest/items", content=generate_body(), headers=headers).status_code == 401


def test_access_token_is_not_a_source_key(put_items, admin):
    assert put_items(build_item(), headers=admin.headers).status_code == 401
