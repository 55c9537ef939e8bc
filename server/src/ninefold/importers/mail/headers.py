"""Decodes mail headers.

`email.policy.default` would decode them too, but builds a parse tree on every access, which takes
longer than the rest of an import.
"""

import email.utils
import re
from collections.abc import Iterator
from email.errors import HeaderParseError
from email.header import decode_header
from email.message import Message
from email.policy import Compat32

from ninefold.importers.records import ImportedPerson
from ninefold.media.text import decode_text

_ENCODED_WORD = r"=\?[^?\s]+\?[bq]\?[ ->@-~]*\?="
# Adjacent encoded words are decoded together, because a character may be split between two.
_ENCODED_WORD_RUN = re.compile(rf"{_ENCODED_WORD}(?:\s*{_ENCODED_WORD})*", re.IGNORECASE)
_LINE_BREAK = re.compile(r"[\r\n]")
# Strict parsing, the default from Python 3.11.10, drops a whole list over one malformed address.
_ADDRESS_PARSER_OPTIONS = (
    {"strict": False} if hasattr(email.utils, "supports_strict_parsing") else {}
)


class UnfoldingPolicy(Compat32):
    """Returns each header as one line of text, with raw 8-bit bytes decoded."""

    def header_fetch_parse(self, name: str, value: str) -> str:
        if not value.isascii():
            value = decode_text(value.encode("ascii", "surrogateescape"))
        return _LINE_BREAK.sub("", value).strip()


def get_subject(message: Message) -> str:
    return _decode_encoded_words(message.get("Subject", "")).strip()


def get_sender(message: Message) -> ImportedPerson | None:
    # An unquoted "Quinn, Pat <pat@example.com>" is parsed as two people.
    people = get_people(message, "From", "Sender")
    return max(people, key=lambda person: "@" in person.email, default=None)


def get_people(message: Message, *header_names: str) -> Iterator[ImportedPerson]:
    for header_name in header_names:
        values = message.get_all(header_name, [])
        for name, address in email.utils.getaddresses(values, **_ADDRESS_PARSER_OPTIONS):
            yield ImportedPerson(_decode_encoded_words(name).strip("'\" "), address)


def get_file_name(part: Message) -> str:
    """Return the name under which `part` was attached, without the sender's directories."""
    return re.split(r"[/\\]", _decode_encoded_words(part.get_filename("")))[-1].strip()


def _decode_encoded_words(value: str) -> str:
    return _ENCODED_WORD_RUN.sub(_decode_encoded_word_run, value)


def _decode_encoded_word_run(match: re.Match[str]) -> str:
    try:
        return "".join(decode_text(data, charset) for data, charset in decode_header(match[0]))
    except HeaderParseError:
        return match[0]
