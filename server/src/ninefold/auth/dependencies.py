"""Route parameters that say who may call a route."""

from collections.abc import AsyncIterator
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from ninefold.accounts.models import User
from ninefold.accounts.schemas import Caller
from ninefold.auth.access_tokens import decode_family_id
from ninefold.auth.callers import get_family_owner
from ninefold.dependencies import AppConfig, DatabaseSession
from ninefold.errors import ForbiddenError, UnauthenticatedError

bearer_scheme = HTTPBearer(scheme_name="AccessToken", auto_error=False)


async def get_family_id(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
    config: AppConfig,
) -> UUID:
    if credentials is None:
        raise UnauthenticatedError("The Authorization header has no bearer token.")
    return decode_family_id(credentials.credentials, config.secret_key)


FamilyId = Annotated[UUID, Depends(get_family_id)]


def get_signed_in_user(family_id: FamilyId, session: DatabaseSession) -> User:
    return session.get_one(User, get_family_owner(session, family_id).user_id)


def get_active_member(family_id: FamilyId, session: DatabaseSession) -> Caller:
    caller = get_family_owner(session, family_id).caller
    if caller is None:
        raise ForbiddenError(
            "Your account is not part of an organisation.", code="membership_missing"
        )
    return caller


async def get_client_address(request: Request) -> str:
    return request.client.host if request.client else ""


async def hold_hashing_slot() -> AsyncIterator[None]:
    yield


# Bounds the memory and CPU of password hashing. Requests wait here before they take a connection.
HASHING_LIMIT = Depends(hold_hashing_slot, scope="function", max_concurrency=2)

SignedInUser = Annotated[User, Depends(get_signed_in_user)]
ActiveMember = Annotated[Caller, Depends(get_active_member)]
ClientAddress = Annotated[str, Depends(get_client_address)]
