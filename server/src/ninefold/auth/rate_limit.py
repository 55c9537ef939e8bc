"""Limits password guesses. Failures are counted in PostgreSQL, so every process sees them."""

import math
from datetime import UTC, datetime, timedelta

from sqlalchemy import ColumnElement, ScalarSelect, delete, func, select
from sqlalchemy.orm import Session

from ninefold.accounts.service import lock_email
from ninefold.auth.models import SignInFailure
from ninefold.errors import RateLimitedError

FAILURE_WINDOW = timedelta(minutes=15)
MAX_FAILURES_PER_EMAIL_AND_ADDRESS = 10
MAX_FAILURES_PER_EMAIL = 100
MAX_FAILURES_PER_ADDRESS = 100


def enforce_rate_limit(session: Session, email: str, client_address: str) -> None:
    # Concurrent attempts for one email are serialised, so that each counts the earlier failures.
    lock_email(session, email)
    same_email = SignInFailure.email == email
    same_address = SignInFailure.client_address == client_address
    blocked_until = session.scalar(
        select(
            func.greatest(
                _select_block_end(same_email & same_address, MAX_FAILURES_PER_EMAIL_AND_ADDRESS),
                _select_block_end(same_email, MAX_FAILURES_PER_EMAIL),
                _select_block_end(same_address, MAX_FAILURES_PER_ADDRESS),
            )
        )
    )
    now = datetime.now(UTC)
    if blocked_until is not None and blocked_until > now:
        raise RateLimitedError(
            "Too many failed attempts. Try again later.",
            retry_after_seconds=math.ceil((blocked_until - now).total_seconds()),
        )


def record_failure(session: Session, email: str, client_address: str) -> None:
    expires_at = datetime.now(UTC) + FAILURE_WINDOW
    session.add(SignInFailure(email=email, client_address=client_address, expires_at=expires_at))


def clear_failures(session: Session, email: str) -> None:
    session.execute(delete(SignInFailure).where(SignInFailure.email == email))


def _select_block_end(condition: ColumnElement[bool], limit: int) -> ScalarSelect[datetime]:
    """Select the time at which fewer than `limit` failures that match `condition` remain."""
    return (
        select(SignInFailure.expires_at)
        .where(condition)
        .order_by(SignInFailure.expires_at.desc())
        .offset(limit - 1)
        .limit(1)
        .scalar_subquery()
    )
