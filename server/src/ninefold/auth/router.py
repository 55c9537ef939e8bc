from fastapi import APIRouter

from ninefold.accounts.schemas import Account
from ninefold.accounts.service import describe_account
from ninefold.auth import service, token_families
from ninefold.auth.dependencies import HASHING_LIMIT, ClientAddress, SignedInUser
from ninefold.auth.schemas import (
    LoginRequest,
    LoginResponse,
    PasswordChangeRequest,
    RefreshTokenRequest,
    TokenPair,
)
from ninefold.dependencies import AppConfig, DatabaseSession
from ninefold.schemas import describe_errors

router = APIRouter(tags=["auth"])


@router.post("/auth/login", dependencies=[HASHING_LIMIT], responses=describe_errors(401, 403, 429))
def log_in(
    login: LoginRequest, session: DatabaseSession, config: AppConfig, client_address: ClientAddress
) -> LoginResponse:
    return service.sign_in_with_password(session, config.secret_key, login, client_address)


@router.post("/auth/refresh", responses=describe_errors(401, 403))
def refresh_tokens(
    body: RefreshTokenRequest, session: DatabaseSession, config: AppConfig
) -> TokenPair:
    return token_families.rotate_refresh_token(session, config.secret_key, body.refresh_token)


@router.post("/auth/logout", status_code=204)
def log_out(body: RefreshTokenRequest, session: DatabaseSession) -> None:
    """Revoke the tokens of this sign-in. An unknown token also succeeds."""
    token_families.revoke_family(session, body.refresh_token)


@router.get("/me", responses=describe_errors(401, 403))
def get_account(user: SignedInUser) -> Account:
    return describe_account(user)


@router.put(
    "/me/password",
    status_code=204,
    dependencies=[HASHING_LIMIT],
    responses=describe_errors(401, 403, 429),
)
def change_password(
    change: PasswordChangeRequest,
    user: SignedInUser,
    session: DatabaseSession,
    client_address: ClientAddress,
) -> None:
    """Change the password and revoke all of the user's tokens, the caller's included."""
    service.change_password(session, user, change, client_address)
