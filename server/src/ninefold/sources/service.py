from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from ninefold.auth.opaque_tokens import generate_token, hash_token
from ninefold.errors import ConflictError, InvalidInputError, NotFoundError
from ninefold.sources.lock import lock_content
from ninefold.sources.models import Source

MAX_SOURCE_NAME_LENGTH = 100
SOURCE_KEY_PREFIX = "nfs_"


def create_source(session: Session, organisation_id: UUID, name: str) -> tuple[Source, str]:
    """Return the new source and its key."""
    lock_content(session, organisation_id)
    if find_source(session, organisation_id, name) is not None:
        raise ConflictError(f"A source named {name!r} already exists.")
    source = Source(organisation_id=organisation_id, name=name)
    session.add(source)
    return source, issue_key(session, source)


def issue_key(session: Session, source: Source) -> str:
    """Return a new key for `source`, which invalidates the previous one. Its hash is stored."""
    key = SOURCE_KEY_PREFIX + generate_token()
    source.key_hash = hash_token(key).hex()
    session.flush()
    return key


def find_source(session: Session, organisation_id: UUID, name: str) -> Source | None:
    _validate_name(name)
    return session.scalar(select(Source).filter_by(organisation_id=organisation_id, name=name))


def get_source(session: Session, organisation_id: UUID, name: str) -> Source:
    source = find_source(session, organisation_id, name)
    if source is None:
        raise NotFoundError(f"No source is named {name!r}.")
    return source


def find_source_by_key(session: Session, key: str) -> Source | None:
    return session.scalar(select(Source).filter_by(key_hash=hash_token(key).hex()))


def revoke_source(session: Session, source: Source) -> None:
    """Invalidate the key of `source`. Its items stay searchable."""
    source.key_hash = None
    session.flush()


def delete_source(session: Session, source: Source) -> None:
    """Delete `source` with its items and groups."""
    lock_content(session, source.organisation_id)
    session.delete(source)
    session.flush()


def _validate_name(name: str) -> None:
    if not name.strip() or len(name) > MAX_SOURCE_NAME_LENGTH or not name.isprintable():
        raise InvalidInputError(
            f"A source name must have 1 to {MAX_SOURCE_NAME_LENGTH} printable characters.",
            path="name",
        )
