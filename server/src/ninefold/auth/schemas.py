from typing import Annotated

from pydantic import StringConstraints

from ninefold.accounts.passwords import MAX_PASSWORD_LENGTH, NewPassword
from ninefold.accounts.schemas import User
from ninefold.schemas import ApiModel, Email, Text

Password = Annotated[str, StringConstraints(min_length=1, max_length=MAX_PASSWORD_LENGTH)]


class LoginRequest(ApiModel):
    email: Email
    password: Password


class RefreshTokenRequest(ApiModel):
    refresh_token: Text


class PasswordChangeRequest(ApiModel):
    current_password: Password
    new_password: NewPassword


class TokenPair(ApiModel):
    access_token: str
    refresh_token: str


class LoginResponse(TokenPair):
    user: User
