"""The app signs in to this server with OAuth, and this server to the provider with OpenID Connect.

The routes that call the provider hold no database connection meanwhile, so that a slow provider
cannot delay searches.
"""

import logging
from typing import Annotated

from authlib.common.urls import add_params_to_uri
from fastapi import APIRouter, Query, Request
from fastapi.responses import RedirectResponse
from pydantic import ValidationError

from ninefold.auth.schemas import LoginResponse
from ninefold.config import Config
from ninefold.dependencies import AppConfig, AppSessions, DatabaseSession
from ninefold.errors import InvalidInputError, format_validation_errors
from ninefold.schemas import describe_errors
from ninefold.sso import client, service
from ninefold.sso.errors import SsoError, SsoFailure
from ninefold.sso.providers import get_provider_for_email
from ninefold.sso.schemas import AuthorisationRequest, ProviderResponse, SsoTokenRequest, State

logger = logging.getLogger(__name__)

CALLBACK_PATH = "/auth/sso/callback"

router = APIRouter(tags=["auth"])


@router.get("/auth/sso", status_code=302, response_class=RedirectResponse)
async def start_sso(
    request: Request,
    config: AppConfig,
    sessions: AppSessions,
    redirect_uri: str,
    state: State,
    code_challenge: str = "",
    code_challenge_method: str = "",
    login_hint: str = "",
) -> str:
    """Redirect to the provider for the email in `login_hint`, or to the app with `error`."""
    if redirect_uri not in config.sso_redirect_uris:
        raise InvalidInputError("redirect_uri is not allowed", path="redirect_uri")
    try:
        app_request = parse_authorisation_request(
            redirect_uri=redirect_uri,
            state=state,
            code_challenge=code_challenge,
            code_challenge_method=code_challenge_method,
            login_hint=login_hint,
        )
        provider = await sessions.run_transaction(get_provider_for_email, app_request.login_hint)
        redirect = await client.create_provider_redirect(
            provider, build_callback_url(request, config), app_request.login_hint
        )
    except SsoError as error:
        return report_failure(error, redirect_uri, state)
    await sessions.run_transaction(service.store_request, provider, app_request, redirect)
    return redirect.url


@router.get(
    CALLBACK_PATH, status_code=302, response_class=RedirectResponse, responses=describe_errors(401)
)
async def complete_sso(
    request: Request,
    config: AppConfig,
    sessions: AppSessions,
    provider_response: Annotated[ProviderResponse, Query()],
) -> str:
    """Receive the provider's response, and redirect to the app with `code` or `error`."""
    sso_request, provider = await sessions.run_transaction(
        service.consume_request, provider_response.state
    )
    try:
        service.check_request_expiry(sso_request)
        claims = await client.fetch_claims(
            provider, sso_request, provider_response, build_callback_url(request, config)
        )
        code = await sessions.run_transaction(service.issue_code, sso_request, claims)
    except SsoError as error:
        return report_failure(error, sso_request.app_redirect_uri, sso_request.app_state)
    return add_params_to_uri(
        sso_request.app_redirect_uri, {"code": code, "state": sso_request.app_state}
    )


@router.post("/auth/sso/token", responses=describe_errors(401, 403))
def exchange_sso_code(
    exchange: SsoTokenRequest, session: DatabaseSession, config: AppConfig
) -> LoginResponse:
    return service.exchange_code(session, config.secret_key, exchange)


def parse_authorisation_request(**parameters: str) -> AuthorisationRequest:
    try:
        return AuthorisationRequest.model_validate(parameters)
    except ValidationError as error:
        detail = format_validation_errors(error.errors())
        raise SsoError(SsoFailure.INVALID_REQUEST, detail) from None


def build_callback_url(request: Request, config: Config) -> str:
    return (config.public_url or str(request.base_url).rstrip("/")) + CALLBACK_PATH


def report_failure(error: SsoError, redirect_uri: str, state: str) -> str:
    """Log `error`, and return the URL that passes it to the app."""
    fields = {"failure": error.failure, "detail": error.detail}
    logger.warning("Single sign-on failed", extra={"fields": fields})
    return add_params_to_uri(redirect_uri, {"error": error.failure.value, "state": state})
