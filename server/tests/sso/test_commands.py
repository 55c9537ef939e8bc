from ninefold.sso.models import SsoProvider
from tests.fixtures.database import count_rows
from tests.sso.flow import get_location


def run_configure(run_cli, issuer):
    options = ["--issuer", issuer, "--client-id", "ninefold", "--client-secret-stdin"]
    return run_cli("sso", "configure", *options, stdin="client secret\n")


def test_configure_stores_the_provider(run_cli, session, organisation, fake_provider):
    run_configure(run_cli, fake_provider.issuer)

    provider = session.get(SsoProvider, organisation.id)
    assert (provider.issuer, provider.client_secret) == (fake_provider.issuer, "client secret")


def test_configure_stores_nothing_if_discovery_names_another_issuer(
    run_cli, session, organisation, fake_provider
):
    result = run_configure(run_cli, f"{fake_provider.issuer}/")

    assert "discovery failed" in result.stderr
    assert count_rows(session, SsoProvider) == 0


def test_configure_refuses_a_remote_issuer_without_tls(run_cli):
    assert "must be an https URL" in run_configure(run_cli, "http://login.invalid").stderr


def test_disable_turns_single_sign_on_off(run_cli, flow):
    run_cli("sso", "disable")

    assert get_location(flow.start_sign_in()).params["error"] == "sso_not_configured"


def test_disable_signs_out_those_who_used_the_provider(run_cli, client, flow, member):
    headers = flow.sign_in(member.email)

    run_cli("sso", "disable")

    assert client.get("/me", headers=headers).status_code == 401
