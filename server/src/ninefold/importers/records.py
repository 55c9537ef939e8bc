"""What an importer receives and yields. Importers never touch the database."""

from collections.abc import Callable, Iterable, Sequence
from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from pathlib import Path
from typing import BinaryIO

from ninefold.catalogue.apps import AppId, ItemType


class AclKind(StrEnum):
    """Where an item's ACL comes from, which decides what replacing the source's does to it."""

    SOURCE = "source"
    PERSONAL = "personal"
    GROUP = "group"


@dataclass(frozen=True)
class ReadOptions:
    """The settings that decide which records an importer makes of the files at `path`."""

    path: Path
    base_url: str | None = None
    calendar_app_id: AppId = AppId.MEETINGS
    has_single_reader: bool = False


@dataclass(frozen=True)
class ImportedPerson:
    """A person as the input names them. Either field may be empty or malformed."""

    name: str = ""
    email: str = ""


@dataclass(frozen=True)
class ImportedFile:
    """The content of a file item. `content` is readable until the next record is requested."""

    content: BinaryIO
    declared_mime_type: str | None = None


@dataclass(frozen=True)
class ImportedItem:
    """An item before defaults and validation."""

    external_id: str
    app_id: AppId
    type: ItemType
    title: str
    body: str = ""
    owner: ImportedPerson | None = None
    participants: Sequence[ImportedPerson] = ()
    modified_at: datetime | None = None
    web_url: str | None = None
    comment_count: int | None = None
    # The group that reads the item, in place of the source's ACL.
    private_group: str | None = None
    # The item may be read only while the source has a single reader.
    is_personal: bool = False
    file: ImportedFile | None = None

    @property
    def acl_kind(self) -> AclKind:
        if self.private_group is not None:
            return AclKind.GROUP
        return AclKind.PERSONAL if self.is_personal else AclKind.SOURCE


@dataclass(frozen=True)
class FailedRecord:
    """A record that could not be read. Its earlier version stays indexed.

    Without `external_id`, any missing item could be this record, so the run deletes nothing.
    """

    name: str
    cause: str
    external_id: str | None = None


@dataclass(frozen=True)
class ExcludedRecord:
    """A record that must not be indexed. An item with its `external_id` is always deleted."""

    name: str
    cause: str
    external_id: str | None = None


@dataclass(frozen=True)
class PrivateGroup:
    """The only readers of the items whose external id starts with `external_id_prefix`."""

    name: str
    emails: Sequence[str]
    external_id_prefix: str
    exported_at: datetime


SkippedRecord = FailedRecord | ExcludedRecord
Record = ImportedItem | SkippedRecord


@dataclass(frozen=True, slots=True)
class InputFile:
    """A file in a directory or an archive. `signature` changes whenever its content does."""

    name: str
    size: int
    modified_at: datetime
    signature: str
    open_stream: Callable[[], BinaryIO]


@dataclass(frozen=True, slots=True)
class ImportInput:
    """A file with its reader. It is read again only when it or `context_signature` changes.

    `external_id` is set for a file that is a single record, whose id is known without reading.
    """

    file: InputFile
    read_records: Callable[[BinaryIO], Iterable[Record]]
    external_id: str | None = None
    context_signature: str = ""


Importer = Callable[[ReadOptions], Iterable[ImportInput | PrivateGroup | SkippedRecord]]
