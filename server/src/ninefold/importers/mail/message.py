"""Turns one mail message into a message item and a file item for each attachment."""

import hashlib
import mimetypes
from base64 import b64decode
from collections.abc import Iterator
from dataclasses import dataclass, field, replace
from email.message import Message
from email.parser import BytesFeedParser
from io import BytesIO
from typing import cast

from ninefold.catalogue.apps import AppId, ItemType
from ninefold.importers.causes import describe_error
from ninefold.importers.mail.headers import (
    UnfoldingPolicy,
    get_file_name,
    get_people,
    get_sender,
    get_subject,
)
from ninefold.importers.records import FailedRecord, ImportedFile, ImportedItem, Record
from ninefold.importers.times import parse_time
from ninefold.media.text import decode_text, html_to_text

_BODY_CONTENT_TYPES = frozenset({"text/plain", "text/html"})
_PARSER_CHUNK_SIZE = 65_536


@dataclass
class _MessageParts:
    """What the walk over a MIME tree collects besides the body text."""

    attachments: list[Message] = field(default_factory=list)
    html_documents: list[str] = field(default_factory=list)


def read_message(name: str, content: bytes | bytearray) -> list[Record]:
    """Return the items of the RFC 5322 message `content`, or one failure under `name`."""
    try:
        return list(_convert_message(content))
    except Exception as error:  # The email package documents no error type for malformed input.
        return [FailedRecord(name, describe_error(error))]


def _convert_message(content: bytes | bytearray) -> Iterator[ImportedItem]:
    message = _parse_message(content)
    if not message.keys():
        raise ValueError("the message has no headers")
    parts = _MessageParts()
    message_item = ImportedItem(
        external_id=message.get("Message-ID", "").strip("<> ") or _hash_message(content),
        app_id=AppId.MAIL,
        type=ItemType.MESSAGE,
        title=get_subject(message) or "(no subject)",
        body=_read_text(message, parts),
        owner=get_sender(message),
        participants=list(get_people(message, "To", "Cc")),
        modified_at=parse_time(message.get("Date", "")),
    )
    yield message_item
    for number, part in enumerate(parts.attachments, start=1):
        if not _is_embedded_image(part, parts.html_documents):
            yield _convert_attachment(part, number, message_item)


def _parse_message(content: bytes | bytearray) -> Message:
    # Fed at once, the parser would buffer the message at four bytes a character.
    parser = BytesFeedParser(policy=UnfoldingPolicy())
    for offset in range(0, len(content), _PARSER_CHUNK_SIZE):
        parser.feed(content[offset : offset + _PARSER_CHUNK_SIZE])
    return parser.close()


def _hash_message(content: bytes | bytearray) -> str:
    # An mbox gains a blank line after its last message when another is appended.
    return hashlib.sha256(content.rstrip()).hexdigest()


def _read_text(part: Message, parts: _MessageParts) -> str:
    """Return the text that a reader sees in `part`, and add its attachments to `parts`."""
    content_type = part.get_content_type()
    if part.is_multipart():
        children = _list_children(part)
        texts = [_read_text(child, parts) for child in children]
        if content_type == "multipart/alternative":
            # The last alternative is the fullest: the first may only say that it needs HTML.
            return next(filter(None, reversed(texts)), "")
        if content_type == "message/rfc822":
            texts = [*map(get_subject, children), *texts]
        return "\n\n".join(filter(None, texts))
    if _is_attachment(part):
        parts.attachments.append(part)
        return ""
    # A multipart whose boundary never appears arrives here as plain text.
    if content_type not in _BODY_CONTENT_TYPES and part.get_content_maintype() != "multipart":
        return ""
    text = decode_text(_decode_payload(part), part.get_content_charset())
    if content_type == "text/html":
        parts.html_documents.append(text)
        return html_to_text(text)
    return text.strip()


def _list_children(part: Message) -> list[Message]:
    children = cast(list[Message], part.get_payload())
    is_base64 = part.get("Content-Transfer-Encoding", "").lower() == "base64"
    if is_base64 and part.get_content_type() == "message/rfc822":
        # RFC 2046 forbids encoding an attached message, so the parser has left it encoded.
        return [_parse_message(b64decode(_decode_payload(child) + b"==")) for child in children]
    return children


def _is_attachment(part: Message) -> bool:
    return (
        part.get_content_disposition() == "attachment"
        or part.get_content_maintype() not in ("text", "multipart")
        or bool(get_file_name(part))
    )


def _is_embedded_image(part: Message, html_documents: list[str]) -> bool:
    """Return whether `part` is drawn inside the HTML body, like the logo in a signature."""
    content_id = part.get("Content-ID", "").strip("<>")
    return (
        bool(content_id)
        and part.get_content_maintype() == "image"
        and part.get_content_disposition() != "attachment"
        and any(f"cid:{content_id}" in document for document in html_documents)
    )


def _convert_attachment(part: Message, number: int, message_item: ImportedItem) -> ImportedItem:
    mime_type = part.get_content_type()
    default_name = f"Attachment {number}{mimetypes.guess_extension(mime_type) or ''}"
    file_name = get_file_name(part) or default_name
    return replace(
        message_item,
        external_id=f"{message_item.external_id}/{number}/{file_name}",
        type=ItemType.FILE,
        title=file_name,
        body="",
        file=ImportedFile(BytesIO(_decode_payload(part)), mime_type),
    )


def _decode_payload(part: Message) -> bytes:
    return cast(bytes, part.get_payload(decode=True))
