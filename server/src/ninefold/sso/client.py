"""The OpenID Connect exchange with a provider."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass

import httpx2
from authlib.common.errors import AuthlibBaseError
from authlib.integrations.starlette_client import OAuth, StarletteOAuth2App
from joserfc.errors import JoseError

from ninefold.sso.errors import SsoError, SsoFailure
from ninefold.sso.models import SsoProvider, SsoRequest
from ninefold.sso.schemas import IdentityClaims, ProviderResponse

PROVIDER_TIMEOUT_SECONDS = 10


@dataclass(frozen=True)
class ProviderRedirect:
    """The provider's sign-in URL, and the secrets against which its response is checked."""

    url: str
    state: str
    nonce: str
    code_verifier: str


async def check_discovery(provider: SsoProvider) -> None:
    with _translate_provider_errors():
        await _create_client(provider).load_server_metadata()


async def create_provider_redirect(
    provider: SsoProvider, callback_url: str, login_hint: str
) -> ProviderRedirect:
    with _translate_provider_errors():
        values = await _create_client(provider).create_authorization_url(
            callback_url, login_hint=login_hint
        )
    return ProviderRedirect(
        values["url"], values["state"], values["nonce"], values["code_verifier"]
    )


async def fetch_claims(
    provider: SsoProvider, request: SsoRequest, response: ProviderResponse, callback_url: str
) -> IdentityClaims:
    """Exchange the code in `response`, and return the claims of its verified ID token."""
    _check_response(provider, response)
    client = _create_client(provider)
    with _translate_provider_errors():
        token = await client.fetch_access_token(
            callback_url, code=response.code, code_verifier=request.code_verifier
        )
        id_token_claims = await client.parse_id_token(token, nonce=request.nonce)
        claims = IdentityClaims.model_validate(id_token_claims)
        is_complete = claims.email and (claims.email_verified is not None or provider.trust_email)
        if is_complete or "userinfo_endpoint" not in client.server_metadata:
            return claims
        # authlib checks that the response's subject is the one under the token's "userinfo" key.
        userinfo = await client.userinfo(token={**token, "userinfo": id_token_claims})
        return IdentityClaims.model_validate({"name": claims.name, **userinfo})


def _check_response(provider: SsoProvider, response: ProviderResponse) -> None:
    if response.iss not in (None, provider.issuer):
        raise SsoError(SsoFailure.PROVIDER_ERROR, "the callback names another issuer")
    if response.error == "access_denied":
        raise SsoError(SsoFailure.ACCESS_DENIED, "the user cancelled or was refused")
    if response.error or not response.code:
        raise SsoError(SsoFailure.PROVIDER_ERROR, f"the callback has error={response.error}")


def _create_client(provider: SsoProvider) -> StarletteOAuth2App:
    return OAuth().register(
        "provider",
        issuer=provider.issuer,
        server_metadata_url=f"{provider.issuer.rstrip('/')}/.well-known/openid-configuration",
        client_id=provider.client_id,
        client_secret=provider.client_secret,
        client_kwargs={
            "scope": "openid email profile",
            "code_challenge_method": "S256",
            "timeout": PROVIDER_TIMEOUT_SECONDS,
        },
    )


@contextmanager
def _translate_provider_errors() -> Iterator[None]:
    try:
        yield
    except httpx2.HTTPError as error:
        raise SsoError(SsoFailure.PROVIDER_UNAVAILABLE, repr(error)) from error
    except (AuthlibBaseError, JoseError) as error:
        raise SsoError(SsoFailure.PROVIDER_ERROR, str(error)) from error
    # Authlib does not validate the structure of the JSON that it reads.
    except (AttributeError, KeyError, RuntimeError, TypeError, ValueError) as error:
        detail = f"the provider's response is malformed ({type(error).__name__})"
        raise SsoError(SsoFailure.PROVIDER_ERROR, detail) from error
