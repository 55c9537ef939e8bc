"""Lists the files of a Slack-format export, which is a directory or a zip archive."""

from collections.abc import Iterable, Iterator
from functools import partial
from pathlib import Path
from typing import BinaryIO, cast
from zipfile import BadZipFile, ZipFile, ZipInfo

from ninefold.errors import InvalidInputError
from ninefold.importers.records import InputFile, SkippedRecord
from ninefold.importers.times import get_file_time
from ninefold.importers.tree import is_hidden, walk_tree
from ninefold.media.limits import MAX_UNPACKED_BYTES


def list_export_files(path: Path) -> Iterable[InputFile | SkippedRecord]:
    return walk_tree(path) if path.is_dir() else _list_archive_files(path)


def _list_archive_files(path: Path) -> Iterator[InputFile]:
    """Yield the members of the archive, which stays open for as long as one is referenced."""
    try:
        # Slack writes UTF-8 names without setting the flag that says so.
        archive = ZipFile(path, metadata_encoding="utf-8")
    except (BadZipFile, UnicodeDecodeError) as error:
        raise InvalidInputError(f"{path} is not a directory or a zip archive: {error}") from error
    modified_at = get_file_time(path.stat())
    for member in archive.infolist():
        is_hidden_member = any(is_hidden(Path(part)) for part in Path(member.filename).parts)
        if not member.is_dir() and not is_hidden_member:
            yield InputFile(
                name=member.filename,
                size=member.file_size,
                modified_at=modified_at,
                signature=f"{member.file_size}:{member.CRC}",
                open_stream=partial(_open_member, archive, member),
            )


def _open_member(archive: ZipFile, member: ZipInfo) -> BinaryIO:
    if member.file_size > MAX_UNPACKED_BYTES:
        raise ValueError(f"unpacks to more than {MAX_UNPACKED_BYTES:,} bytes")
    return cast(BinaryIO, archive.open(member))
