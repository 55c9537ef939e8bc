"""Sign-in with a password, and password changes."""

from pydantic import SecretStr
from sqlalchemy import select
from sqlalchemy.orm import Session

from ninefold.accounts.models import User
from ninefold.accounts.passwords import hash_password, verify_password
from ninefold.auth.rate_limit import clear_failures, enforce_rate_limit, record_failure
from ninefold.auth.schemas import LoginRequest, LoginResponse, PasswordChangeRequest
from ninefold.auth.token_families import revoke_user_families, start_family
from ninefold.errors import ForbiddenError, UnauthenticatedError


class InvalidCredentialsError(UnauthenticatedError):
    default_code = "invalid_credentials"
    commits_transaction = True


class IncorrectPasswordError(ForbiddenError):
    """Not a 401, to which the app would respond by refreshing its tokens."""

    default_code = "incorrect_password"
    commits_transaction = True


def sign_in_with_password(
    session: Session, secret_key: SecretStr, login: LoginRequest, client_address: str
) -> LoginResponse:
    enforce_rate_limit(session, login.email, client_address)
    # The lock makes a concurrent password change wait, and then revoke this sign-in too.
    user = session.scalar(select(User).where(User.email == login.email).with_for_update(read=True))
    is_correct = verify_password(login.password, user.password_hash if user else None)
    if user is None or not is_correct:
        record_failure(session, login.email, client_address)
        raise InvalidCredentialsError("The email or password is incorrect.")
    return start_family(session, secret_key, user)


def change_password(
    session: Session, user: User, change: PasswordChangeRequest, client_address: str
) -> None:
    enforce_rate_limit(session, user.email, client_address)
    if not verify_password(change.current_password, user.password_hash):
        record_failure(session, user.email, client_address)
        raise IncorrectPasswordError("The current password is incorrect.")
    set_password_hash(session, user, hash_password(change.new_password))


def set_password_hash(session: Session, user: User, password_hash: str) -> None:
    """Replace the password of `user`, and sign them out on every device."""
    user.password_hash = password_hash
    session.flush()
    revoke_user_families(session, user.id)
    clear_failures(session, user.email)
