"""Issues, rotates and revokes tokens."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

from pydantic import SecretStr
from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from ninefold.accounts.models import User
from ninefold.accounts.service import describe_user
from ninefold.auth.access_tokens import encode_access_token
from ninefold.auth.callers import get_family_owner
from ninefold.auth.models import RefreshToken, TokenFamily
from ninefold.auth.opaque_tokens import generate_token, hash_token
from ninefold.auth.schemas import LoginResponse, TokenPair
from ninefold.errors import UnauthenticatedError

REFRESH_TOKEN_LIFETIME = timedelta(days=30)


class InvalidRefreshTokenError(UnauthenticatedError):
    default_code = "invalid_refresh_token"
    commits_transaction = True


def start_family(
    session: Session, secret_key: SecretStr, user: User, sso_organisation_id: UUID | None = None
) -> LoginResponse:
    """Sign in `user`, whose identity the caller has verified."""
    family = TokenFamily(user_id=user.id, sso_organisation_id=sso_organisation_id)
    session.add(family)
    session.flush()
    tokens = _issue_tokens(session, secret_key, family)
    return LoginResponse(
        access_token=tokens.access_token,
        refresh_token=tokens.refresh_token,
        user=describe_user(user),
    )


def rotate_refresh_token(session: Session, secret_key: SecretStr, refresh_token: str) -> TokenPair:
    """Exchange `refresh_token` for a new pair.

    The token that was used last may be sent again, since its response may have been lost. Once a
    replacement has been used, any earlier token is evidence of theft and revokes the family.
    """
    row = session.execute(
        select(RefreshToken, TokenFamily)
        .join(TokenFamily)
        .where(
            RefreshToken.token_hash == hash_token(refresh_token),
            RefreshToken.expires_at > datetime.now(UTC),
        )
        .with_for_update(of=TokenFamily)
    ).one_or_none()
    if row is None:
        raise InvalidRefreshTokenError("The refresh token is invalid or has expired.")

    token, family = row
    if family.last_used_token_hash not in (token.parent_token_hash, token.token_hash):
        session.delete(family)
        raise InvalidRefreshTokenError("The refresh token has already been replaced.")

    family.last_used_token_hash = token.token_hash
    return _issue_tokens(session, secret_key, family)


def revoke_family(session: Session, refresh_token: str) -> None:
    family_ids = select(RefreshToken.family_id).where(
        RefreshToken.token_hash == hash_token(refresh_token)
    )
    session.execute(delete(TokenFamily).where(TokenFamily.id.in_(family_ids)))


def revoke_user_families(session: Session, user_id: UUID) -> None:
    session.execute(delete(TokenFamily).where(TokenFamily.user_id == user_id))


def _issue_tokens(session: Session, secret_key: SecretStr, family: TokenFamily) -> TokenPair:
    # Raises for a suspended member, who must not get tokens.
    get_family_owner(session, family.id)
    refresh_token = generate_token()
    session.add(
        RefreshToken(
            token_hash=hash_token(refresh_token),
            family_id=family.id,
            parent_token_hash=family.last_used_token_hash,
            expires_at=datetime.now(UTC) + REFRESH_TOKEN_LIFETIME,
        )
    )
    return TokenPair(
        access_token=encode_access_token(family, secret_key), refresh_token=refresh_token
    )
