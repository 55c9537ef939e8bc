"""Walks the directory tree of an import."""

import os
import stat
from collections.abc import Callable, Iterator
from dataclasses import dataclass
from functools import partial
from pathlib import Path
from typing import BinaryIO
from urllib.parse import quote

from ninefold.importers.errors import describe_error
from ninefold.importers.records import ExcludedRecord, FailedRecord, InputFile, SkippedRecord
from ninefold.importers.times import get_file_time


@dataclass(frozen=True, slots=True)
class TreeFile(InputFile):
    """A regular file. `name` is its path relative to the root of the tree."""

    path: Path

    def build_url(self, base_url: str | None) -> str | None:
        if base_url is None:
            return None
        return f"{base_url.rstrip('/')}/{quote(os.fsencode(self.name))}"


def is_hidden(path: Path) -> bool:
    return path.name.startswith(".") or path.name == "__MACOSX"


def walk_tree(
    root: Path, is_ignored: Callable[[Path], bool] = is_hidden
) -> Iterator[TreeFile | SkippedRecord]:
    """Yield the regular files below the resolved path `root` by name, or `root` if it is a file.

    No symbolic link is followed: a target inside the tree is found under its own path.
    """
    pending_paths = [root]
    while pending_paths:
        path = pending_paths.pop()
        name = root.name if path == root else path.relative_to(root).as_posix()
        try:
            status = path.lstat()
            if stat.S_ISDIR(status.st_mode):
                children = sorted(path.iterdir(), key=str, reverse=True)
                pending_paths.extend(child for child in children if not is_ignored(child))
            elif stat.S_ISREG(status.st_mode):
                yield _describe_file(path, name, status)
            elif not stat.S_ISLNK(status.st_mode):
                yield ExcludedRecord(name, "not a regular file")
            elif not Path(os.path.realpath(path)).is_relative_to(root):
                yield ExcludedRecord(name, "symbolic link that leaves the directory tree")
        except OSError as error:
            yield FailedRecord(name, describe_error(error))


def _describe_file(path: Path, name: str, status: os.stat_result) -> TreeFile:
    return TreeFile(
        path=path,
        name=name,
        size=status.st_size,
        modified_at=get_file_time(status),
        # Programs cannot set ctime, so it reveals an edit that preserves the size and mtime.
        signature=f"{status.st_size}:{status.st_mtime_ns}:{status.st_ctime_ns}",
        open_stream=partial(_open_without_links, path),
    )


def _open_without_links(path: Path) -> BinaryIO:
    # The file, or a directory above it, may have become a link since the tree was listed.
    if os.path.realpath(path) != str(path):
        raise OSError("replaced by a symbolic link during the import")
    return path.open("rb")
