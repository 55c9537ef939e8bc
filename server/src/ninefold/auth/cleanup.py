from sqlalchemy import delete, exists, func
from sqlalchemy.orm import Session

from ninefold.auth.models import RefreshToken, SignInFailure, TokenFamily
from ninefold.sso.models import SsoCode, SsoRequest


def delete_expired_records(session: Session) -> None:
    """Delete the tokens, sign-in failures and single sign-on state that no longer have effect."""
    has_valid_token = exists().where(
        RefreshToken.family_id == TokenFamily.id, RefreshToken.expires_at >= func.now()
    )
    session.execute(delete(TokenFamily).where(~has_valid_token))
    for model in (RefreshToken, SignInFailure, SsoRequest, SsoCode):
        session.execute(delete(model).where(model.expires_at < func.now()))
