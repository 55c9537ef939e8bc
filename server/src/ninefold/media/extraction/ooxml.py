"""The package structure and the text markup that docx, xlsx and pptx files share."""

import posixpath
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from pathlib import Path
from urllib.parse import unquote
from xml.etree.ElementTree import Element, fromstring
from zipfile import ZipFile

from ninefold.media.extraction.archive import TextRules, open_archive, read_xml_text
from ninefold.media.extraction.result import ExtractionError, FailureReason

# Office wraps an encrypted package in a compound file, in a stream of this name.
_COMPOUND_FILE_SIGNATURE = b"\xd0\xcf\x11\xe0"
_ENCRYPTED_STREAM_NAME = "EncryptedPackage".encode("utf-16-le")

_TEXT_RULES = TextRules(
    # `v` is a chart's label, `text` is a comment, and `si` is a workbook's string.
    text_elements={"t", "v", "text"},
    paragraph_elements={"p", "text", "si"},
    cell_element="tc",
    separators={
        "tc": "\t",
        "tr": "\n",
        "tab": "\t",
        "ptab": "\t",
        "br": "\n",
        "cr": "\n",
        "v": "\t",
        "noBreakHyphen": "-",
    },
    # `Fallback` repeats a text box, `rt` is a pronunciation guide, `numCache` is plotted data.
    skipped_elements={"Fallback", "del", "moveFrom", "rt", "rPh", "numCache"},
)


class Package:
    """An Open Packaging Conventions archive: XML parts that are linked by relationships."""

    def __init__(self, archive: ZipFile) -> None:
        self._archive = archive
        # Part names are case-insensitive, and some writers separate them with backslashes.
        self._member_names = {name.replace("\\", "/").lower(): name for name in archive.namelist()}

    def get_main_part(self) -> str:
        [main_part] = self.get_related_parts("", "officeDocument").values()
        return main_part

    def get_related_parts(self, part: str, relationship_type: str) -> dict[str, str]:
        """Return the existing parts that `part` links to, by relationship id."""
        directory, name = posixpath.split(part)
        relationships_part = posixpath.join(directory, "_rels", f"{name}.rels")
        if relationships_part not in self._member_names:
            return {}
        related_parts = {}
        for relationship in self.parse_part(relationships_part):
            target = posixpath.join("/", directory, unquote(relationship.get("Target", "")))
            target_part = posixpath.normpath(target).lstrip("/").lower()
            is_requested_type = relationship.get("Type", "").endswith(f"/{relationship_type}")
            if is_requested_type and target_part in self._member_names:
                related_parts[relationship.attrib["Id"]] = target_part
        return related_parts

    def parse_part(self, part: str) -> Element:
        return fromstring(self._archive.read(self._member_names[part]))

    def read_text(self, part: str, rules: TextRules = _TEXT_RULES) -> Iterator[str]:
        return read_xml_text(self._archive, self._member_names[part], rules)

    def read_related_text(self, part: str, relationship_types: Sequence[str]) -> Iterator[str]:
        for relationship_type in relationship_types:
            for related_part in self.get_related_parts(part, relationship_type).values():
                yield from self.read_text(related_part)


@contextmanager
def open_package(path: Path) -> Iterator[Package]:
    with path.open("rb") as file:
        if file.read(4) == _COMPOUND_FILE_SIGNATURE and _ENCRYPTED_STREAM_NAME in file.read():
            raise ExtractionError(FailureReason.ENCRYPTED)
    with open_archive(path) as archive:
        yield Package(archive)
