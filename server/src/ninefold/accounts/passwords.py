"""Password hashing. This is the only module that imports passlib."""

import secrets
from typing import Annotated

from passlib.context import CryptContext
from pydantic import StringConstraints

MIN_PASSWORD_LENGTH = 12
MAX_PASSWORD_LENGTH = 256

NewPassword = Annotated[
    str, StringConstraints(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH)
]

# Argon2id with the parameters that OWASP recommends: 19 MiB, two passes and one thread.
_crypt_context = CryptContext(
    schemes=["argon2"], argon2__memory_cost=19 * 1024, argon2__rounds=2, argon2__parallelism=1
)


def hash_password(password: str) -> str:
    return _crypt_context.hash(password)


def verify_password(password: str, password_hash: str | None) -> bool:
    """Check `password`. A missing hash is a mismatch, and takes the same time."""
    return _crypt_context.verify(password, password_hash)


def generate_password() -> str:
    """Return 79 random bits, as four groups of characters that are hard to confuse."""
    alphabet = "abcdefghjkmnpqrstuvwxyz23456789"
    return "-".join("".join(secrets.choice(alphabet) for _ in range(4)) for _ in range(4))
