"""Imports a directory tree of office files, one item a file."""

from collections.abc import Iterator
from functools import partial
from pathlib import Path
from typing import BinaryIO

from ninefold.catalogue.apps import AppId, ItemType
from ninefold.importers.records import (
    ImportedFile,
    ImportedItem,
    ImportInput,
    ReadOptions,
    Record,
    SkippedRecord,
)
from ninefold.importers.tree import TreeFile, is_hidden, walk_tree
from ninefold.media.formats import FileKind, get_file_kind

_APP_AND_TYPE_BY_FILE_KIND = {
    FileKind.DOCUMENT: (AppId.DOCS, ItemType.DOCUMENT),
    FileKind.SPREADSHEET: (AppId.SHEETS, ItemType.SPREADSHEET),
    FileKind.PRESENTATION: (AppId.SLIDES, ItemType.PRESENTATION),
    FileKind.IMAGE: (AppId.FILES, ItemType.IMAGE),
    FileKind.OTHER: (AppId.FILES, ItemType.FILE),
}
_SYSTEM_NAMES = frozenset({"thumbs.db", "desktop.ini", "$recycle.bin", "lost+found"})
_OFFICE_LOCK_FILE_PREFIX = "~$"


def list_file_inputs(options: ReadOptions) -> Iterator[ImportInput | SkippedRecord]:
    for entry in walk_tree(options.path, _is_system_file):
        if isinstance(entry, TreeFile):
            reader = partial(_read_file, entry, options.base_url)
            yield ImportInput(entry, reader, external_id=str(entry.path))
        else:
            yield entry


def _is_system_file(path: Path) -> bool:
    name = path.name.lower()
    return is_hidden(path) or name in _SYSTEM_NAMES or name.startswith(_OFFICE_LOCK_FILE_PREFIX)


def _read_file(file: TreeFile, base_url: str | None, stream: BinaryIO) -> Iterator[Record]:
    app_id, item_type = _APP_AND_TYPE_BY_FILE_KIND[get_file_kind(file.path.name)]
    yield ImportedItem(
        external_id=str(file.path),
        app_id=app_id,
        type=item_type,
        title=file.path.name,
        web_url=file.build_url(base_url),
        file=ImportedFile(stream),
    )
