import pytest

from tests.fixtures.api import get_error, list_error_paths


def test_unknown_path_has_the_error_format(client):
    assert get_error(client.get("/unknown")) == (404, "not_found")


def test_unknown_method_has_the_error_format(client):
    assert get_error(client.delete("/health")) == (405, "method_not_allowed")


def test_validation_error_names_each_field(client):
    assert list_error_paths(client.post("/auth/login", json={})) == ["email", "password"]


def test_validation_error_does_not_repeat_the_input(client):
    response = client.post("/auth/login", json={"email": "x", "password": "secret" * 50})

    assert "secret" not in response.text


@pytest.mark.parametrize(
    "body", [b"{", b"\xff\xfe\xfd", b"[" * 100_000], ids=["truncated", "binary", "nested"]
)
def test_unreadable_body_is_invalid_input(client, body):
    headers = {"Content-Type": "application/json"}

    assert list_error_paths(client.post("/auth/login", content=body, headers=headers)) == ["body"]


def test_json_without_its_content_type_is_refused_with_the_cause(client):
    response = client.post("/auth/logout", content='{"refreshToken": "token"}')

    assert "Content-Type" in response.json()["message"]
