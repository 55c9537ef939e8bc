"""The app's side of single sign-on."""

import httpx2

from ninefold.sso.providers import configure_provider
from tests.fixtures.accounts import build_bearer_headers

REDIRECT_URI = "ninefold://auth/sso"
# The example pair from RFC 7636, appendix B.
CODE_VERIFIER = "dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk"
CODE_CHALLENGE = "E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM"


def get_location(response):
    assert response.status_code == 302, response.text
    return httpx2.URL(response.headers["Location"])


class SsoFlow:
    def __init__(self, client, session, organisation, provider):
        self.client = client
        self.session = session
        self.organisation = organisation
        self.provider = provider
        self.configure_provider()

    def configure_provider(self, **overrides):
        settings = {
            "issuer": self.provider.issuer,
            "client_id": self.provider.client_id,
            "client_secret": self.provider.client_secret,
        }
        configure_provider(self.session, self.organisation.id, **(settings | overrides))
        self.session.commit()

    def start_sign_in(self, **overrides):
        parameters = {
            "redirect_uri": REDIRECT_URI,
            "state": "app-state",
            "code_challenge": CODE_CHALLENGE,
            "code_challenge_method": "S256",
            "login_hint": "mia@example.com",
        }
        return self.client.get("/auth/sso", params=parameters | overrides)

    def get_callback_url(self, email="mia@example.com", **provider_options):
        authorisation_url = get_location(self.start_sign_in())
        return self.provider.authorise_user(authorisation_url, email, **provider_options)

    def open_callback(self, callback_url):
        """Return the query parameters that the app receives."""
        return dict(get_location(self.client.get(callback_url)).params)

    def authorise_user(self, email="mia@example.com", **provider_options):
        return self.open_callback(self.get_callback_url(email, **provider_options))

    def exchange_code(self, code, **overrides):
        body = {"code": code, "codeVerifier": CODE_VERIFIER, "redirectUri": REDIRECT_URI}
        return self.client.post("/auth/sso/token", json=body | overrides)

    def sign_in(self, email="mia@example.com", **provider_options):
        """Return the headers of the signed-in user."""
        response = self.exchange_code(self.authorise_user(email, **provider_options)["code"])
        return build_bearer_headers(response.json()["accessToken"])
