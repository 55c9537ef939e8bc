import pytest

from ninefold.auth.cleanup import delete_expired_records
from ninefold.sso.models import SsoCode, SsoRequest
from tests.fixtures.api import get_error, list_error_paths
from tests.fixtures.database import count_rows, expire_rows
from tests.fixtures.identity_providers import generate_signing_key
from tests.sso.flow import CODE_CHALLENGE, get_location

INVALID_CODE = (401, "invalid_sso_code")
INVALID_STATE = (401, "invalid_sso_state")


@pytest.mark.parametrize(
    "redirect_uri", ["https://other.example/", "ninefold://auth/sso/x", "ninefold://auth/sso?x=1"]
)
def test_redirect_uri_must_equal_an_allowed_one(flow, redirect_uri):
    assert list_error_paths(flow.start_sign_in(redirect_uri=redirect_uri)) == ["redirect_uri"]


@pytest.mark.parametrize(
    "parameters", [{"code_challenge": ""}, {"code_challenge_method": "plain"}, {"login_hint": "x"}]
)
def test_invalid_request_is_reported_to_the_app(flow, parameters):
    assert get_location(flow.start_sign_in(**parameters)).params["error"] == "invalid_request"


def test_domain_without_a_provider_is_reported_to_the_app(flow):
    location = get_location(flow.start_sign_in(login_hint="otto@other.example"))

    assert location == "ninefold://auth/sso?error=sso_not_configured&state=app-state"


def test_failing_provider_is_reported_to_the_app(flow, fake_provider):
    fake_provider.responses_by_path.clear()

    assert get_location(flow.start_sign_in()).params["error"] == "provider_unavailable"


def test_provider_gets_a_pkce_challenge_of_its_own(flow):
    parameters = get_location(flow.start_sign_in()).params

    assert parameters["code_challenge_method"] == "S256"
    assert parameters["code_challenge"] != CODE_CHALLENGE


def test_callback_refuses_a_wrong_state(client, flow):
    callback_url = flow.get_callback_url().copy_set_param("state", "wrong")

    assert get_error(client.get(callback_url)) == INVALID_STATE


def test_callback_refuses_a_reused_state(client, flow):
    callback_url = flow.get_callback_url()
    flow.open_callback(callback_url)

    assert get_error(client.get(callback_url)) == INVALID_STATE


def test_callback_refuses_an_expired_request(session, flow):
    callback_url = flow.get_callback_url()
    expire_rows(session, SsoRequest)

    assert flow.open_callback(callback_url)["error"] == "request_expired"


def test_callback_refuses_another_issuer(flow):
    callback_url = flow.get_callback_url().copy_set_param("iss", "https://other.example")

    assert flow.open_callback(callback_url)["error"] == "provider_error"


@pytest.mark.parametrize(
    "claims",
    [
        {"iss": "https://other.example"},
        {"aud": "another-client"},
        {"nonce": "another-nonce"},
        {"nonce": None},
        {"exp": 1},
    ],
    ids=str,
)
def test_id_token_with_a_wrong_claim_is_refused(flow, claims):
    assert flow.authorise_user(**claims)["error"] == "provider_error"


def test_id_token_signed_with_another_key_is_refused(flow, fake_provider):
    fake_provider.signing_key = generate_signing_key()

    assert flow.authorise_user()["error"] == "provider_error"


def test_token_response_without_an_id_token_is_refused(flow, fake_provider):
    callback_url = flow.get_callback_url()
    del fake_provider.responses_by_path["/token"]["id_token"]

    assert flow.open_callback(callback_url)["error"] == "provider_error"


@pytest.mark.parametrize(
    ("path", "document"), [("/jwks", {}), ("/.well-known/openid-configuration", [])]
)
def test_malformed_provider_document_is_reported_to_the_app(flow, fake_provider, path, document):
    callback_url = flow.get_callback_url()
    fake_provider.responses_by_path[path] = document

    assert flow.open_callback(callback_url)["error"] == "provider_error"


def test_userinfo_of_another_subject_is_refused(flow, fake_provider):
    userinfo = {"sub": "subject-2", "email": "mia@example.com", "email_verified": True}
    fake_provider.responses_by_path["/userinfo"] = userinfo

    assert flow.authorise_user(email=None)["error"] == "provider_error"


def test_app_receives_only_a_code_and_its_state(flow):
    result = flow.authorise_user()

    assert result == {"code": result["code"], "state": "app-state"}


def test_exchange_refuses_a_wrong_verifier(flow):
    response = flow.exchange_code(flow.authorise_user()["code"], codeVerifier="x" * 43)

    assert get_error(response) == INVALID_CODE


def test_exchange_refuses_a_wrong_redirect_uri(flow):
    response = flow.exchange_code(flow.authorise_user()["code"], redirectUri="other://sso")

    assert get_error(response) == INVALID_CODE


def test_exchange_refuses_a_reused_code(flow):
    code = flow.authorise_user()["code"]
    flow.exchange_code(code)

    assert get_error(flow.exchange_code(code)) == INVALID_CODE


def test_failed_exchange_invalidates_the_code(flow):
    code = flow.authorise_user()["code"]
    flow.exchange_code(code, codeVerifier="x" * 43)

    assert get_error(flow.exchange_code(code)) == INVALID_CODE


def test_exchange_refuses_an_expired_code(session, flow):
    code = flow.authorise_user()["code"]
    expire_rows(session, SsoCode)

    assert get_error(flow.exchange_code(code)) == INVALID_CODE


def test_cleanup_deletes_abandoned_requests(session, flow):
    flow.start_sign_in()
    expire_rows(session, SsoRequest)

    delete_expired_records(session)

    assert count_rows(session, SsoRequest) == 0
