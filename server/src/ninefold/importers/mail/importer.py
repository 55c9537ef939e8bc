"""Imports mbox files, .eml files and Maildirs."""

import re
from collections.abc import Iterator
from functools import partial
from itertools import chain, groupby, pairwise
from operator import itemgetter
from pathlib import Path
from typing import BinaryIO

from ninefold.importers.mail.message import read_message
from ninefold.importers.records import (
    ExcludedRecord,
    FailedRecord,
    ImportInput,
    ReadOptions,
    Record,
    SkippedRecord,
)
from ninefold.importers.tree import TreeFile, is_hidden, walk_tree

_MAIL_SUFFIXES = frozenset({".eml", ".mbox", ".mbx"})
_MAILDIR_MESSAGE_DIRECTORIES = ("cur", "new")
_SNIFFED_BYTE_COUNT = 16_384
_PREAMBLE = re.compile(rb"(?:\xef\xbb\xbf)?\s*")
_HEADER_LINE = re.compile(rb"[!-9;-~]+:")
_MAIL_HEADER = re.compile(
    rb"^(?:from|to|received|message-id|subject|content-type):", re.IGNORECASE | re.MULTILINE
)
# "From sender date", where some programs leave out the date or both.
_MBOX_SEPARATOR = re.compile(rb"From (?:\S*\s*$|.*\d:\d\d)")
_ESCAPED_SEPARATOR = re.compile(rb">+From ")


def list_mail_inputs(options: ReadOptions) -> Iterator[ImportInput | SkippedRecord]:
    for entry in walk_tree(options.path, _is_ignored):
        if isinstance(entry, TreeFile):
            yield ImportInput(entry, partial(_read_mail_file, entry, options.path))
        else:
            yield entry


def _is_maildir(path: Path) -> bool:
    return any((path / name).is_dir() for name in _MAILDIR_MESSAGE_DIRECTORIES)


def _is_ignored(path: Path) -> bool:
    """Ignore deliveries in progress, and hidden entries other than Maildirs such as `.Sent`."""
    if path.name == "tmp":
        return _is_maildir(path.parent)
    return is_hidden(path) and not _is_maildir(path)


def _read_mail_file(file: TreeFile, root: Path, stream: BinaryIO) -> Iterator[Record]:
    """Choose the format by content, because mail programs often store files with no suffix."""
    head = stream.read(_SNIFFED_BYTE_COUNT)
    content_head = _PREAMBLE.sub(b"", head, count=1)
    stream.seek(len(head) - len(content_head))
    if content_head.startswith(b"From "):
        for number, lines in enumerate(_split_mbox(stream), start=1):
            yield from read_message(f"{file.name}, message {number}", lines)
    elif _HEADER_LINE.match(content_head) and _MAIL_HEADER.search(content_head):
        yield from read_message(file.name, stream)
    elif not _is_expected_to_be_mail(file.path, root):
        yield ExcludedRecord(file.name, "not a mail message or an mbox")
    elif content_head:
        yield FailedRecord(file.name, "not a mail message or an mbox")


def _is_expected_to_be_mail(path: Path, root: Path) -> bool:
    return (
        path == root
        or path.suffix.lower() in _MAIL_SUFFIXES
        or path.parent.name in _MAILDIR_MESSAGE_DIRECTORIES
    )


def _split_mbox(stream: BinaryIO) -> Iterator[Iterator[bytes]]:
    """Yield the lines of each message, in one pass over `stream`.

    `mailbox.mbox` would split at every body line that starts with an unescaped "From ".
    """
    for _, indexed_lines in groupby(_index_mbox_lines(stream), key=itemgetter(0)):
        yield map(itemgetter(1), indexed_lines)


def _index_mbox_lines(stream: BinaryIO) -> Iterator[tuple[int, bytes]]:
    """Yield each line but the separators, unescaped, with the index of its message."""
    stream.readline()
    message_index = 0
    for line, next_line in pairwise(chain(stream, [b""])):
        if _MBOX_SEPARATOR.match(line) and _HEADER_LINE.match(next_line):
            message_index += 1
        else:
            yield message_index, line[1:] if _ESCAPED_SEPARATOR.match(line) else line
