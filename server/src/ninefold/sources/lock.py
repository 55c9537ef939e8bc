from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session


def lock_content(session: Session, organisation_id: UUID) -> None:
    """Make this transaction the only writer of the organisation's items, groups and index.

    Writers share vocabulary rows and index pages, so serialising them costs little and prevents
    deadlocks between them. Take this lock before any row lock. Readers never wait for it.
    """
    lock_key = func.hashtextextended(f"content:{organisation_id}", 0)
    session.execute(select(func.pg_advisory_xact_lock(lock_key)))
