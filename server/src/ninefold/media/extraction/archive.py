"""Streaming text extraction from the zipped XML that OOXML and OpenDocument files consist of."""

from collections.abc import Iterator, Mapping, Set
from contextlib import contextmanager
from dataclasses import dataclass, field
from pathlib import Path
from xml.etree.ElementTree import XMLParser
from zipfile import ZipFile

from ninefold.media.extraction.result import ExtractionError, FailureReason
from ninefold.media.limits import MAX_UNPACKED_BYTES

_CHUNK_BYTES = 2**18


@dataclass(frozen=True)
class TextRules:
    """How an XML vocabulary holds visible text. Names have no namespace unless stated."""

    # Character data is visible only inside these.
    text_elements: Set[str]
    paragraph_elements: Set[str]
    cell_element: str
    # The characters that an element's end stands for.
    separators: Mapping[str, str]
    # Subtrees that a reader does not see. These names may be `{namespace}name`.
    skipped_elements: Set[str]
    # A subtree whose root has one of these attribute names and values is skipped too.
    skipped_attributes: Set[tuple[str, str]] = frozenset()
    # For an element, the attribute whose value is shown as its heading.
    heading_attributes: Mapping[str, str] = field(default_factory=dict)


class _TextCollector:
    """An `XMLParser` target that keeps visible text and builds no tree."""

    def __init__(self, rules: TextRules) -> None:
        self.fragments: list[str] = []
        # A footnote or text box inside a paragraph follows it, so that it splits no sentence.
        self._nested_fragments: list[str] = []
        self._rules = rules
        self._paragraph_depth = 0
        self._skipped_depth = 0
        self._text_depth = 0
        self._cell_depth = 0

    def start(self, tag: str, qualified_attributes: dict[str, str]) -> None:
        name = get_local_name(tag)
        attributes = {get_local_name(key): value for key, value in qualified_attributes.items()}
        if (
            self._skipped_depth
            or not self._rules.skipped_elements.isdisjoint((tag, name))
            or not self._rules.skipped_attributes.isdisjoint(attributes.items())
        ):
            self._skipped_depth += 1
            return
        if name in self._rules.heading_attributes:
            heading = attributes.get(self._rules.heading_attributes[name], "")
            self._append_text(f"\n{heading}\n")
        self._record_boundary(name, depth_change=1)

    def end(self, tag: str) -> None:
        if self._skipped_depth:
            self._skipped_depth -= 1
            return
        name = get_local_name(tag)
        self._record_boundary(name, depth_change=-1)
        self._append_text(self._rules.separators.get(name, ""))

    def data(self, text: str) -> None:
        if self._text_depth and not self._skipped_depth:
            self._append_text(text)

    def _record_boundary(self, name: str, depth_change: int) -> None:
        if name in self._rules.text_elements:
            self._text_depth += depth_change
        if name == self._rules.cell_element:
            self._cell_depth += depth_change
        if name in self._rules.paragraph_elements:
            self._record_paragraph_boundary(depth_change)

    def _record_paragraph_boundary(self, depth_change: int) -> None:
        # A table row stays on one line.
        separator = " " if self._cell_depth else "\n"
        outer_depth = min(self._paragraph_depth, self._paragraph_depth + depth_change)
        self._paragraph_depth += depth_change
        if outer_depth:
            self._nested_fragments.append(separator)
        else:
            self.fragments += [separator, *self._nested_fragments]
            self._nested_fragments.clear()

    def _append_text(self, text: str) -> None:
        fragments = self._nested_fragments if self._paragraph_depth > 1 else self.fragments
        fragments.append(text)


def get_local_name(qualified_name: str) -> str:
    """Drop the namespace, which differs between Transitional and Strict OOXML."""
    return qualified_name.rpartition("}")[2]


@contextmanager
def open_archive(path: Path) -> Iterator[ZipFile]:
    with ZipFile(path) as archive:
        # zipfile never reads past a member's declared size, so the declared sizes are a bound.
        if sum(member.file_size for member in archive.infolist()) > MAX_UNPACKED_BYTES:
            raise ExtractionError(FailureReason.UNPACKED_SIZE)
        yield archive


def read_xml_text(archive: ZipFile, member_name: str, rules: TextRules) -> Iterator[str]:
    """Yield the visible text of the XML member `member_name`, in document order."""
    collector = _TextCollector(rules)
    parser = XMLParser(target=collector)
    with archive.open(member_name) as member:
        while chunk := member.read(_CHUNK_BYTES):
            parser.feed(chunk)
            yield "".join(collector.fragments)
            collector.fragments.clear()
    parser.close()
    yield "".join(collector.fragments)
