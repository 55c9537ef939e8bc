"""The state of a sign-in, between the app's request and its receipt of tokens."""

from datetime import UTC, datetime, timedelta

from authlib.oauth2.rfc7636 import create_s256_code_challenge
from pydantic import SecretStr
from sqlalchemy import delete
from sqlalchemy.orm import Session

from ninefold.accounts.models import User
from ninefold.auth.opaque_tokens import generate_token, hash_token
from ninefold.auth.schemas import LoginResponse
from ninefold.auth.token_families import start_family
from ninefold.errors import UnauthenticatedError
from ninefold.sso.client import ProviderRedirect
from ninefold.sso.errors import SsoError, SsoFailure
from ninefold.sso.identities import resolve_user
from ninefold.sso.models import SsoCode, SsoProvider, SsoRequest
from ninefold.sso.schemas import AuthorisationRequest, IdentityClaims, SsoTokenRequest

REQUEST_LIFETIME = timedelta(minutes=10)
CODE_LIFETIME = timedelta(seconds=60)


class InvalidSsoCodeError(UnauthenticatedError):
    default_code = "invalid_sso_code"
    commits_transaction = True


def store_request(
    session: Session,
    provider: SsoProvider,
    app_request: AuthorisationRequest,
    redirect: ProviderRedirect,
) -> None:
    session.add(
        SsoRequest(
            state_hash=hash_token(redirect.state),
            organisation_id=provider.organisation_id,
            nonce=redirect.nonce,
            code_verifier=redirect.code_verifier,
            app_redirect_uri=app_request.redirect_uri,
            app_state=app_request.state,
            app_code_challenge=app_request.code_challenge,
            expires_at=datetime.now(UTC) + REQUEST_LIFETIME,
        )
    )


def consume_request(session: Session, state: str) -> tuple[SsoRequest, SsoProvider]:
    request = session.scalar(
        delete(SsoRequest).filter_by(state_hash=hash_token(state)).returning(SsoRequest)
    )
    if request is None:
        raise UnauthenticatedError(
            "This sign-in is no longer valid. Close this page and try again from the app.",
            code="invalid_sso_state",
        )
    return request, session.get_one(SsoProvider, request.organisation_id)


def check_request_expiry(request: SsoRequest) -> None:
    if request.expires_at < datetime.now(UTC):
        raise SsoError(SsoFailure.REQUEST_EXPIRED, f"the callback came after {REQUEST_LIFETIME}")


def issue_code(session: Session, request: SsoRequest, claims: IdentityClaims) -> str:
    """Return the single-use code that the app exchanges, so that no token appears in a URL."""
    user = resolve_user(session, session.get_one(SsoProvider, request.organisation_id), claims)
    code = generate_token()
    session.add(
        SsoCode(
            code_hash=hash_token(code),
            organisation_id=request.organisation_id,
            user_id=user.id,
            app_redirect_uri=request.app_redirect_uri,
            app_code_challenge=request.app_code_challenge,
            expires_at=datetime.now(UTC) + CODE_LIFETIME,
        )
    )
    return code


def exchange_code(
    session: Session, secret_key: SecretStr, exchange: SsoTokenRequest
) -> LoginResponse:
    code = session.scalar(
        delete(SsoCode).filter_by(code_hash=hash_token(exchange.code)).returning(SsoCode)
    )
    if (
        code is None
        or code.expires_at < datetime.now(UTC)
        or code.app_redirect_uri != exchange.redirect_uri
        or code.app_code_challenge != create_s256_code_challenge(exchange.code_verifier)
    ):
        raise InvalidSsoCodeError("The code is invalid or has expired.")
    user = session.get_one(User, code.user_id)
    return start_family(session, secret_key, user, sso_organisation_id=code.organisation_id)
