"""Reads a Markdown or HTML file as one post."""

from collections.abc import Iterator
from email.utils import parseaddr
from typing import BinaryIO

from selectolax.lexbor import LexborHTMLParser, LexborNode

from ninefold.catalogue.apps import AppId, ItemType
from ninefold.importers.posts.front_matter import split_front_matter
from ninefold.importers.records import ExcludedRecord, ImportedItem, ImportedPerson, Record
from ninefold.importers.times import parse_time
from ninefold.importers.tree import TreeFile
from ninefold.media.text import decode_text, html_to_text, markdown_to_html

_MARKDOWN_SUFFIXES = frozenset({".md", ".markdown"})
PAGE_SUFFIXES = _MARKDOWN_SUFFIXES | {".html", ".htm"}


def read_page(file: TreeFile, base_url: str | None, stream: BinaryIO) -> Iterator[Record]:
    front_matter, markup = split_front_matter(decode_text(stream.read()), file.path.name)
    if exclusion_cause := front_matter.get_exclusion_cause():
        yield ExcludedRecord(file.name, exclusion_cause, str(file.path))
        return
    is_markdown = file.path.suffix.lower() in _MARKDOWN_SUFFIXES
    document = LexborHTMLParser(markdown_to_html(markup) if is_markdown else markup)
    title = front_matter.get_text("title") or _get_title(document) or file.path.stem
    author = front_matter.get_text("author", "authors") or _get_meta(document, "author")
    meta_time = _get_meta(document, "article:modified_time", "article:published_time")
    yield ImportedItem(
        external_id=str(file.path),
        app_id=AppId.INTRANET,
        type=ItemType.POST,
        title=title,
        body=_get_main_text(document).removeprefix(f"{title}\n").strip(),
        owner=ImportedPerson(*parseaddr(author)) if "@" in author else ImportedPerson(author),
        modified_at=front_matter.get_modified_time() or parse_time(meta_time),
        web_url=file.build_url(base_url) or _get_meta(document, "og:url"),
    )


def _get_title(document: LexborHTMLParser) -> str:
    """Return the title, without the site's name where `<title>` appends it to the heading."""
    heading = _get_text(document.css_first("h1"))
    title_node = document.css_first("head > title")
    title = _get_meta(document, "og:title") or (title_node.text().strip() if title_node else "")
    return heading if not title or title.startswith((f"{heading} | ", f"{heading} - ")) else title


def _get_meta(document: LexborHTMLParser, *names: str) -> str:
    for name in names:
        if node := document.css_first(f'meta[name="{name}" i], meta[property="{name}" i]'):
            return (node.attributes.get("content") or "").strip()
    return ""


def _get_main_text(document: LexborHTMLParser) -> str:
    """Return the text without the menus that every page of a site repeats."""
    document.strip_tags(["nav"])
    return _get_text(document.css_first("main") or document.body)


def _get_text(node: LexborNode | None) -> str:
    return html_to_text(node.html or "") if node else ""
