from typing import Annotated, Literal

from pydantic import BaseModel, StringConstraints

from ninefold.schemas import ApiModel, Email, Sanitised, Text

State = Annotated[str, StringConstraints(min_length=1, max_length=512), Sanitised]


class AuthorisationRequest(BaseModel):
    """The OAuth parameters with which the app starts a sign-in."""

    redirect_uri: str
    state: State
    code_challenge: Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9_-]{43}$")]
    code_challenge_method: Literal["S256"]
    login_hint: Email


class ProviderResponse(BaseModel):
    """The OAuth parameters with which the provider calls back."""

    state: State
    code: Text | None = None
    error: Text | None = None
    iss: Text | None = None


class IdentityClaims(BaseModel):
    sub: Annotated[str, StringConstraints(pattern=r"^[^\x00]{1,255}$")]
    email: Email | None = None
    email_verified: bool | None = None
    name: Text | None = None


class SsoTokenRequest(ApiModel):
    code: Text
    code_verifier: Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9._~-]{43,128}$")]
    redirect_uri: Text
