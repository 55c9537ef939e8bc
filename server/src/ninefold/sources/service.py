import secrets
from hashlib import sha256
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from ninefold.errors import ConflictError, InvalidInputError, NotFoundError
from ninefold.sources.lock import lock_content
from ninefold.sources.models import Source

MAX_SOURCE_NAME_LENGTH = 100
SOURCE_KEY_PREFIX = "nfs_"


def create_source(session: Session, organisation_id: UUID, name: str) -> tuple[Source, str]:
    """Return the new source and its key. Only the key's hash is stored."""
    if not name.strip() or len(name) > MAX_SOURCE_NAME_LENGTH or not name.isprintable():
        raise InvalidInputError(
            f"A source name must have 1 to {MAX_SOURCE_NAME_LENGTH} printable characters.",
            path="name",
        )
    lock_content(session, organisation_id)
    if find_source(session, organisation_id, name) is not None:
        raise ConflictError(f"A source named {name!r} already exists.")
    key = SOURCE_KEY_PREFIX + secrets.token_urlsafe(32)
    source = Source(organisation_id=organisation_id, name=name, key_hash=_hash_key(key))
    session.add(source)
    session.flush()
    return source, key


def find_source(session: Session, organisation_id: UUID, name: str) -> Source | None:
    return session.scalar(select(Source).filter_by(organisation_id=organisation_id, name=name))


def get_source(session: Session, organisation_id: UUID, name: str) -> Source:
    source = find_source(session, organisation_id, name)
    if source is None:
        raise NotFoundError(f"No source is named {name!r}.")
    return source


def find_source_by_key(session: Session, key: str) -> Source | None:
    return session.scalar(select(Source).filter_by(key_hash=_hash_key(key)))


def revoke_source(session: Session, source: Source) -> None:
    """Invalidate the key of `source`. Its items stay searchable."""
    source.key_hash = None
    session.flush()


def delete_source(session: Session, source: Source) -> None:
    """Delete `source` with its items and groups."""
    lock_content(session, source.organisation_id)
    session.delete(source)
    session.flush()


def _hash_key(key: str) -> str:
    return sha256(key.encode()).hexdigest()
