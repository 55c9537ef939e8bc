"""Sends generated requests to every operation, and checks each response against OpenAPI."""

import json

import pytest
import schemathesis
from hypothesis import HealthCheck, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from ninefold.main import build_api

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
FEEDBACK = {
    "id": "00000000-0000-4000-8000-000000000000",
    "category": "bug",
    "message": "A valid message",
    "createdAt": "2026-01-01T00:00:00Z",
}

schema = schemathesis.openapi.from_dict(build_api().openapi())


@schema.parametrize()
@settings(
    max_examples=20,
    derandomize=True,
    database=None,
    deadline=None,
    suppress_health_check=list(HealthCheck),
)
def test_responses_conform_to_the_schema(case, client, member, source_headers):
    headers = source_headers if case.path.startswith("/ingest/") else member.headers

    case.call_and_validate(
        app=client.app, base_url="http://testserver", headers=headers, checks=CHECKS
    )


@pytest.mark.parametrize("character", ["\x00", "\ud800"], ids=["NUL", "lone surrogate"])
@pytest.mark.parametrize(
    ("route", "body"),
    [
        ("POST /auth/login", {"email": "TEXT@example.com", "password": "password"}),
        ("POST /auth/login", {"email": "mia@example.com", "password": "TEXT"}),
        ("POST /auth/refresh", {"refreshToken": "TEXT"}),
        ("POST /auth/sso/token", {"code": "TEXT", "codeVerifier": "v" * 43, "redirectUri": "TEXT"}),
        ("PUT /me/password", {"currentPassword": "TEXT", "newPassword": "TEXT of a password"}),
        ("POST /saved-searches", {"name": "a TEXT", "query": "ab TEXT"}),
        ("POST /saved-searches", {"name": "a", "query": "ab", "filters": {"appIds": ["TEXT"]}}),
        ("POST /feedback", FEEDBACK | {"message": "TEXT in a message"}),
        ("POST /feedback", FEEDBACK | {"diagnostics": {"TEXT": "TEXT"}}),
    ],
)
def test_unstorable_character_causes_no_server_error(client, member, route, body, character):
    content = json.dumps(body).replace("TEXT", f"\\u{ord(character):04x}")
    headers = member.headers | {"Content-Type": "application/json"}

    assert client.request(*route.split(), content=content, headers=headers).status_code < 500
