"""Calls every route as each kind of caller. A route is for members unless it is listed here."""

import pytest
from fastapi.routing import iter_route_contexts

from ninefold.main import build_api
from tests.fixtures.api import get_error
from tests.fixtures.items import list_items
from tests.fixtures.media import build_png

ALL_ROUTES = {
    f"{method} {route.path_format}"
    for route in iter_route_contexts(build_api().routes)
    for method in route.methods - {"HEAD"}
}
PUBLIC_ROUTES = {
    "GET /openapi.json",
    "GET /health",
    "POST /auth/login",
    "POST /auth/refresh",
    "POST /auth/logout",
    "GET /auth/sso",
    "GET /auth/sso/callback",
    "POST /auth/sso/token",
}
ACCOUNT_ROUTES = {"GET /me", "PUT /me/password"}
SOURCE_ROUTES = {route for route in ALL_ROUTES if " /ingest/" in route}
MEMBER_ROUTES = ALL_ROUTES - PUBLIC_ROUTES - ACCOUNT_ROUTES - SOURCE_ROUTES
RESOURCE_ROUTES = {route for route in MEMBER_ROUTES if "{" in route}


def call_route(client, route, headers, resource_id="1"):
    method, path = route.split()
    body = None if method in ("GET", "DELETE") else {}
    url = path.format(id=resource_id, name=resource_id)
    return client.request(method, url, json=body, headers=headers)


def assert_routes_refuse(client, routes, headers, expected_error):
    errors = {route: get_error(call_route(client, route, headers)) for route in routes}
    assert errors == dict.fromkeys(routes, expected_error)


def assert_routes_admit(client, routes, headers):
    statuses = {route: call_route(client, route, headers).status_code for route in routes}
    assert set(statuses.values()) <= {200, 404, 422}, statuses


@pytest.fixture
def call_private_resource(client, member, put_file, run_queued_jobs, run_search):
    """Call a route on a saved search or an item that only `member` may use."""
    put_file("private.png", build_png(), acl={"emails": [member.email]})
    run_queued_jobs()
    search = {"name": "Private", "query": "private"}
    resources_by_prefix = {
        "items": list_items(run_search("private"))[0],
        "saved-searches": client.post(
            "/saved-searches", json=search, headers=member.headers
        ).json(),
    }
    return lambda route, caller: call_route(
        client, route, caller.headers, resources_by_prefix[route.split("/")[1]]["id"]
    )


def test_every_listed_route_exists():
    assert PUBLIC_ROUTES | ACCOUNT_ROUTES | {"GET /search", "PUT /ingest/items"} <= ALL_ROUTES


def test_request_without_a_token_is_refused(client):
    assert_routes_refuse(client, ALL_ROUTES - PUBLIC_ROUTES, {}, (401, "unauthenticated"))


def test_source_key_is_refused_outside_the_push_api(client, source_headers):
    routes = MEMBER_ROUTES | ACCOUNT_ROUTES

    assert_routes_refuse(client, routes, source_headers, (401, "unauthenticated"))


def test_administrator_is_refused_by_the_push_api(client, admin):
    assert_routes_refuse(client, SOURCE_ROUTES, admin.headers, (401, "unauthenticated"))


def test_suspended_member_is_refused(client, suspended_member):
    routes = MEMBER_ROUTES | ACCOUNT_ROUTES

    assert_routes_refuse(client, routes, suspended_member.headers, (403, "membership_suspended"))


def test_account_without_a_membership_is_refused_by_member_routes(client, no_membership_headers):
    assert_routes_refuse(client, MEMBER_ROUTES, no_membership_headers, (403, "membership_missing"))


def test_account_without_a_membership_is_admitted_to_account_routes(client, no_membership_headers):
    assert_routes_admit(client, ACCOUNT_ROUTES, no_membership_headers)


def test_member_is_admitted(client, member):
    assert_routes_admit(client, MEMBER_ROUTES | ACCOUNT_ROUTES, member.headers)


def test_source_key_is_admitted_to_the_push_api(client, source_headers):
    assert_routes_admit(client, SOURCE_ROUTES, source_headers)


@pytest.mark.parametrize("route", sorted(RESOURCE_ROUTES))
def test_private_resource_is_available_to_its_member(call_private_resource, route, member):
    assert call_private_resource(route, member).is_success


@pytest.mark.parametrize("route", sorted(RESOURCE_ROUTES))
@pytest.mark.parametrize("caller_fixture", ["colleague", "admin", "other_organisation_member"])
def test_private_resource_is_not_found_by_anyone_else(
    request, call_private_resource, route, caller_fixture
):
    response = call_private_resource(route, request.getfixturevalue(caller_fixture))

    assert get_error(response) == (404, "not_found")
