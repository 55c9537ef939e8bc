"""Turns one mail message into a message item and a file item for each attachment."""

import hashlib
import mimetypes
import re
from binascii import a2b_base64
from collections.abc import Iterator
from contextlib import suppress
from dataclasses import dataclass, field, replace
from email.message import Message
from email.parser import BytesFeedParser
from io import BytesIO
from itertools import islice
from typing import cast

from ninefold.catalogue.apps import AppId, ItemType
from ninefold.importers.errors import describe_error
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
_CHUNK_LINE_COUNT = 1_000
# RFC 3676: a line that ends in a space continues on the next, unless it starts the signature.
_SOFT_LINE_BREAK = re.compile(r"(?<!^--)(?<!>) \r?\n(?:>+ ?)?(?=[^>\s])", re.MULTILINE)


@dataclass
class _MessageParts:
    """What the walk over a MIME tree collects besides the body text."""

    attachments: list[Message] = field(default_factory=list)
    html_documents: list[str] = field(default_factory=list)


def read_message(name: str, lines: Iterator[bytes]) -> list[Record]:
    """Return the items of the RFC 5322 message in `lines`, or one failure under `name`."""
    try:
        return list(_convert_message(lines))
    except Exception as error:  # The email package documents no error type for malformed input.
        return [FailedRecord(name, describe_error(error))]


def _convert_message(lines: Iterator[bytes]) -> Iterator[ImportedItem]:
    message, content_hash = _parse_message(lines)
    if not message.keys():
        raise ValueError("the message has no headers")
    parts = _MessageParts()
    message_item = ImportedItem(
        external_id=message.get("Message-ID", "").strip("<> ") or content_hash,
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


def _parse_message(lines: Iterator[bytes]) -> tuple[Message, str]:
    """Return the message and a hash of its content, without holding a second copy of it."""
    parser = BytesFeedParser(policy=UnfoldingPolicy())
    content_hash = hashlib.sha256()
    while chunk := b"".join(islice(lines, _CHUNK_LINE_COUNT)):
        parser.feed(chunk)
        # An mbox gains a blank line after its last message when another is appended.
        content_hash.update(chunk.translate(None, b"\r\n"))
    return parser.close(), content_hash.hexdigest()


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
    text = _decode_body(part)
    if content_type == "text/html":
        parts.html_documents.append(text)
        return html_to_text(text)
    if str(part.get_param("format")).lower() == "flowed":
        is_space_added = str(part.get_param("delsp")).lower() == "yes"
        text = _SOFT_LINE_BREAK.sub("" if is_space_added else " ", text)
    return text.strip()


def _list_children(part: Message) -> list[Message]:
    children = cast(list[Message], part.get_payload())
    if _is_base64(part) and part.get_content_type() == "message/rfc822":
        # RFC 2046 forbids encoding an attached message, so the parser has left it encoded.
        message, _ = _parse_message(BytesIO(a2b_base64(_decode_payload(children[0]) + b"==")))
        return [message]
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


def _decode_body(part: Message) -> str:
    data, charset = _decode_payload(part), part.get_content_charset("us-ascii")
    # Most mail is ASCII, which needs no detection unless it has the escapes of ISO 2022.
    if charset == "us-ascii" and data.isascii() and b"\x1b" not in data:
        return data.decode()
    return decode_text(data, charset)


def _is_base64(part: Message) -> bool:
    return part.get("Content-Transfer-Encoding", "").lower() == "base64"


def _decode_payload(part: Message) -> bytes:
    if _is_base64(part):
        # The email package repairs malformed base64, but makes four copies of any attachment.
        with suppress(ValueError):
            return a2b_base64(cast(str, part.get_payload()))
    return cast(bytes, part.get_payload(decode=True))
