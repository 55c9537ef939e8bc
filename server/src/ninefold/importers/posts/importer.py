"""Imports WordPress exports, RSS and Atom feeds, Markdown and HTML as intranet posts."""

import re
from collections.abc import Iterator
from functools import partial
from typing import BinaryIO

from ninefold.importers.posts.feed import read_feed
from ninefold.importers.posts.page import PAGE_SUFFIXES, read_page
from ninefold.importers.posts.wordpress import is_wordpress_export, read_wordpress_export
from ninefold.importers.records import (
    ExcludedRecord,
    ImportInput,
    ReadOptions,
    Record,
    SkippedRecord,
)
from ninefold.importers.tree import TreeFile, walk_tree

_XML_SUFFIXES = frozenset({".xml", ".wxr", ".rss", ".rdf", ".atom"})
_DRAFT_DIRECTORY_NAMES = frozenset({"_drafts", "drafts"})
_START_TAG = re.compile(rb"<(\w+)")
# Site generators write these beside the pages. As failed records, they would prevent deletions.
_SITE_METADATA_ROOTS = frozenset(
    {b"urlset", b"sitemapindex", b"browserconfig", b"OpenSearchDescription"}
)


def list_post_inputs(options: ReadOptions) -> Iterator[ImportInput | SkippedRecord]:
    for entry in walk_tree(options.path):
        yield _choose_reader(entry, options) if isinstance(entry, TreeFile) else entry


def _choose_reader(file: TreeFile, options: ReadOptions) -> ImportInput | SkippedRecord:
    suffix = file.path.suffix.lower()
    if not _DRAFT_DIRECTORY_NAMES.isdisjoint(file.name.lower().split("/")[:-1]):
        return ExcludedRecord(file.name, "in a drafts directory", str(file.path))
    if suffix in PAGE_SUFFIXES:
        reader = partial(read_page, file, options.base_url)
        return ImportInput(file, reader, external_id=str(file.path))
    if suffix in _XML_SUFFIXES or file.path == options.path:
        return ImportInput(file, partial(_read_xml, file.name, options.base_url))
    return ExcludedRecord(file.name, "not a WordPress export, feed, Markdown or HTML file")


def _read_xml(file_name: str, base_url: str | None, stream: BinaryIO) -> Iterator[Record]:
    content = stream.read().lstrip()
    root_match = _START_TAG.search(content)
    if root_match and root_match[1] in _SITE_METADATA_ROOTS:
        yield ExcludedRecord(file_name, "a sitemap or other site metadata")
    elif is_wordpress_export(content):
        yield from read_wordpress_export(file_name, content)
    elif content:
        yield from read_feed(file_name, base_url, content)
