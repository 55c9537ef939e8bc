import pytest

from tests.sso.flow import SsoFlow


@pytest.fixture
def flow(client, session, organisation, real_provider):
    return SsoFlow(client, session, organisation, real_provider)


def test_member_signs_in(client, flow, member):
    account = client.get("/me", headers=flow.sign_in(member.email)).json()

    assert account["user"]["id"] == str(member.user.id)


def test_cancellation_reaches_the_app(flow):
    assert flow.authorise_user(cancel="") == {"error": "access_denied", "state": "app-state"}


def test_unverified_email_is_refused(flow):
    assert flow.authorise_user("unverified@example.com")["error"] == "email_not_verified"


def test_wrong_client_secret_is_a_provider_error(flow):
    flow.configure_provider(client_secret="wrong")

    assert flow.authorise_user()["error"] == "provider_error"


def test_provider_code_from_another_sign_in_is_refused(flow):
    other_code = flow.get_callback_url().params["code"]

    result = flow.open_callback(flow.get_callback_url().copy_set_param("code", other_code))

    assert result["error"] == "provider_error"
