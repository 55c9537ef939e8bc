from datetime import UTC, datetime

import pytest

from ninefold.accounts.models import Role
from ninefold.search_settings.service import get_app_order
from tests.fixtures.api import list_error_paths

CATALOGUE_ORDER = [
    *("mail", "chat", "intranet"),
    *("docs", "sheets", "slides"),
    *("files", "meetings", "training"),
]
CUSTOM_SETTINGS = {
    "appOrder": CATALOGUE_ORDER[::-1],
    "defaultAppId": "mail",
    "highlight": False,
    "highlightColour": "green",
    "perAppLimit": 10,
    "keepHistory": False,
    "updatedAt": "2026-03-10T12:00:00Z",
}


def put_settings(client, member, **fields):
    return client.put("/settings", json=CUSTOM_SETTINGS | fields, headers=member.headers)


def get_settings(client, member):
    return client.get("/settings", headers=member.headers).json()


def test_new_member_has_the_default_settings(client, member):
    assert get_settings(client, member) == {
        "userId": str(member.user.id),
        "appOrder": CATALOGUE_ORDER,
        "defaultAppId": "all",
        "highlight": True,
        "highlightColour": "yellow",
        "perAppLimit": 5,
        "keepHistory": True,
        "updatedAt": "1970-01-01T00:00:00Z",
    }


def test_settings_are_stored(client, member):
    put_settings(client, member)

    assert get_settings(client, member) == CUSTOM_SETTINGS | {"userId": str(member.user.id)}


def test_settings_of_another_member_are_unaffected(client, member, colleague):
    put_settings(client, member)

    assert get_settings(client, colleague)["perAppLimit"] == 5


def test_any_write_wins_over_the_defaults(client, member):
    get_settings(client, member)

    response = put_settings(client, member, updatedAt="1969-01-01T00:00:00Z")

    assert response.json()["perAppLimit"] == 10


@pytest.mark.parametrize(
    ("updated_at", "expected_limit"),
    [("2026-03-10T12:00:00.001Z", 3), ("2026-03-10T11:59:59.999Z", 10)],
)
def test_latest_write_wins(client, member, updated_at, expected_limit):
    put_settings(client, member)

    response = put_settings(client, member, perAppLimit=3, updatedAt=updated_at)

    assert response.json()["perAppLimit"] == expected_limit


def test_future_update_time_is_clamped(client, member):
    response = put_settings(client, member, updatedAt="2999-01-01T00:00:00Z")

    assert datetime.fromisoformat(response.json()["updatedAt"]) <= datetime.now(UTC)


def test_partial_app_order_is_completed_in_catalogue_order(client, session, member):
    put_settings(client, member, appOrder=["training"])

    assert get_app_order(session, member.caller) == ["training", *CATALOGUE_ORDER[:-1]]


def test_member_cannot_add_the_admin_app_to_their_order(client, member):
    response = put_settings(client, member, appOrder=["mailAdmin"])

    assert response.json()["appOrder"] == CATALOGUE_ORDER


def test_default_app_of_a_demoted_administrator_becomes_all(client, session, admin):
    put_settings(client, admin, defaultAppId="mailAdmin")

    admin.membership.role = Role.MEMBER
    session.commit()

    assert get_settings(client, admin)["defaultAppId"] == "all"


@pytest.mark.parametrize(
    ("field", "value"),
    [("perAppLimit", 4), ("highlightColour", "red"), ("appOrder", ["mail", "mail"])],
)
def test_invalid_setting_is_named(client, member, field, value):
    assert list_error_paths(put_settings(client, member, **{field: value})) == [field]
