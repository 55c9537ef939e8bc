"""Turns what an importer read into the push API's item schema.

Exports are not written to our limits. A long title is truncated, and a malformed address or link is
dropped, so that the record itself is not lost.
"""

import hashlib
from collections.abc import Iterable
from datetime import UTC, datetime

from pydantic import TypeAdapter, ValidationError

from ninefold.importers.records import ImportedItem, ImportedPerson
from ninefold.items.schemas import (
    MAX_CLOCK_SKEW,
    MAX_PARTICIPANT_COUNT,
    MAX_PERSON_NAME_LENGTH,
    MAX_TITLE_LENGTH,
    Acl,
    IngestItem,
    Person,
)
from ninefold.schemas import WebUrl, normalise_email, sanitise_text

# At four bytes a character, this fits in a B-tree index entry.
_MAX_UNHASHED_ID_LENGTH = 500
_WEB_URL_ADAPTER = TypeAdapter[str](WebUrl)


def convert_item(
    item: ImportedItem, source_acl: Acl, default_owner: Person, file_time: datetime
) -> IngestItem:
    modified_at = item.modified_at or file_time
    is_in_future = modified_at > datetime.now(UTC) + MAX_CLOCK_SKEW
    return IngestItem(
        external_id=convert_external_id(item.external_id),
        app_id=item.app_id,
        type=item.type,
        title=_truncate_to_line(item.title, MAX_TITLE_LENGTH),
        body=normalise_line_breaks(item.body),
        owner=_convert_person(item.owner) or default_owner,
        participants=_convert_participants(item.participants),
        modified_at=file_time if is_in_future else modified_at,
        web_url=_parse_web_url(item.web_url) if item.web_url else None,
        comment_count=item.comment_count,
        acl=source_acl if item.private_group is None else Acl(source_groups=[item.private_group]),
    )


def convert_external_id(external_id: str) -> str:
    """Return `external_id`, or its hash if PostgreSQL could not store or index it."""
    if len(external_id) <= _MAX_UNHASHED_ID_LENGTH and external_id.isprintable():
        return external_id
    return hashlib.sha256(external_id.encode(errors="surrogatepass")).hexdigest()


def normalise_line_breaks(text: str) -> str:
    return text.replace("\r\n", "\n").replace("\r", "\n")


def parse_email(value: str) -> str | None:
    try:
        return normalise_email(value)
    except ValueError:
        return None


def _parse_web_url(value: str) -> str | None:
    try:
        return _WEB_URL_ADAPTER.validate_python(value)
    except ValidationError:
        return None


def _truncate_to_line(text: str, max_length: int) -> str:
    return " ".join(sanitise_text(text).split())[:max_length]


def _convert_person(person: ImportedPerson | None) -> Person | None:
    if person is None:
        return None
    name = _truncate_to_line(person.name.strip() or person.email, MAX_PERSON_NAME_LENGTH)
    return Person(name=name, email=parse_email(person.email)) if name else None


def _convert_participants(people: Iterable[ImportedPerson]) -> list[Person]:
    participants_by_key: dict[str, Person] = {}
    for person in filter(None, map(_convert_person, people)):
        participants_by_key.setdefault(person.email or person.name, person)
    return list(participants_by_key.values())[:MAX_PARTICIPANT_COUNT]
