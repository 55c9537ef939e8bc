"""The outcome of an import."""

from collections import Counter
from dataclasses import dataclass, field
from typing import NamedTuple

from ninefold.items.schemas import WriteStatus


class Notice(NamedTuple):
    name: str
    cause: str


@dataclass
class ImportSummary:
    item_counts: Counter[WriteStatus] = field(default_factory=Counter)
    # Records that repeat another exactly, such as a message filed under two labels.
    duplicate_count: int = 0
    deleted_count: int = 0
    # Items that are missing from the input, which was empty or had a record of unknown id.
    undeleted_count: int = 0
    failed_records: list[Notice] = field(default_factory=list)
    excluded_records: list[Notice] = field(default_factory=list)
    partly_indexed_items: list[Notice] = field(default_factory=list)

    def add_extraction_failure(self, external_id: str, reason: str) -> None:
        self.partly_indexed_items.append(Notice(external_id, f"{reason}; found by its name only"))
