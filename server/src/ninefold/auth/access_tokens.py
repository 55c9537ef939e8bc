"""Access tokens: short-lived JWTs that name their token family."""

from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

import jwt
from pydantic import SecretStr

from ninefold.auth.models import TokenFamily
from ninefold.errors import UnauthenticatedError

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
ALGORITHM = "HS256"


def encode_access_token(family: TokenFamily, secret_key: SecretStr) -> str:
    claims = {
        "sub": str(family.user_id),
        "sid": str(family.id),
        "jti": uuid4().hex,
        "exp": datetime.now(UTC) + ACCESS_TOKEN_LIFETIME,
    }
    return jwt.encode(claims, _load_signing_key(secret_key), algorithm=ALGORITHM)


def decode_family_id(access_token: str, secret_key: SecretStr) -> UUID:
    try:
        claims = jwt.decode(
            access_token,
            _load_signing_key(secret_key),
            algorithms=[ALGORITHM],
            options={"require": ["sub", "sid", "exp"]},
        )
    except jwt.InvalidTokenError:
        raise UnauthenticatedError("The access token is invalid or has expired.") from None
    return UUID(claims["sid"])


def _load_signing_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret_key.get_secret_value(), ALGORITHM)
