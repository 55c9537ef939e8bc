import json
import logging

import pytest

from ninefold.logs import JsonFormatter
from tests.fixtures.api import get_error


@pytest.fixture
def log_capture(caplog):
    caplog.set_level(logging.INFO, logger="ninefold")
    original_formatter = caplog.handler.formatter
    caplog.handler.setFormatter(JsonFormatter())
    yield caplog
    caplog.handler.setFormatter(original_formatter)


@pytest.fixture
def failing_url(app):
    @app.get("/failure")
    def raise_error(q: str):
        raise RuntimeError(q)

    return "/failure?q=redundancies"


def test_log_entry_has_the_request_id_of_the_response(client, log_capture):
    response = client.get("/health")

    assert json.loads(log_capture.text)["requestId"] == response.headers["X-Request-ID"]


def test_log_entry_describes_the_request(client, log_capture):
    client.get("/apps")

    entry = json.loads(log_capture.text)
    assert (entry["method"], entry["path"], entry["status"]) == ("GET", "/apps", 401)


def test_request_id_from_a_proxy_is_kept(client):
    response = client.get("/health", headers={"X-Request-ID": "proxy-id-1"})

    assert response.headers["X-Request-ID"] == "proxy-id-1"


def test_log_omits_the_query(run_search, log_capture):
    run_search("redundancies")

    assert "/search" in log_capture.text
    assert "redundancies" not in log_capture.text


def test_log_omits_the_message_of_an_exception(client, failing_url, log_capture):
    client.get(failing_url)

    assert "builtins.RuntimeError" in log_capture.text
    assert "redundancies" not in log_capture.text


def test_unhandled_exception_has_the_error_format(client, failing_url):
    assert get_error(client.get(failing_url)) == (500, "internal_error")


def test_responses_are_not_cached(client, member):
    assert client.get("/me", headers=member.headers).headers["Cache-Control"] == "no-store"
