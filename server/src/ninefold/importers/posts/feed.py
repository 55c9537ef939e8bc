"""Reads the entries of an RSS or Atom feed."""

import hashlib
from calendar import timegm
from collections.abc import Iterator
from datetime import UTC, datetime
from io import BytesIO
from typing import Any
from urllib.parse import urljoin
from xml.sax import SAXException

import feedparser

from ninefold.catalogue.apps import AppId, ItemType
from ninefold.importers.errors import describe_error
from ninefold.importers.records import (
    ExcludedRecord,
    FailedRecord,
    ImportedItem,
    ImportedPerson,
    Record,
)
from ninefold.media.text import html_to_text

FeedElement = dict[str, Any]


def read_feed(file_name: str, base_url: str | None, content: bytes) -> Iterator[Record]:
    # Given bytes or a string rather than a stream, feedparser would try it as a path or a URL.
    document = feedparser.parse(BytesIO(content), sanitize_html=False, resolve_relative_uris=False)
    if not document.get("version"):
        raise ValueError("not a WordPress export, RSS feed or Atom feed")
    syntax_error = document.get("bozo_exception")
    if isinstance(syntax_error, SAXException):
        yield FailedRecord(file_name, f"entries may be missing: {syntax_error.getMessage()}")
    for number, entry in enumerate(document.entries, start=1):
        try:
            # A plain dict has none of feedparser's deprecated key aliases.
            yield _convert_entry(file_name, base_url, dict(entry), document.feed)
        except ValueError as error:
            yield FailedRecord(
                f"{file_name}, entry {number}", describe_error(error), entry.get("id")
            )


def _convert_entry(
    file_name: str, base_url: str | None, entry: FeedElement, feed: FeedElement
) -> Record:
    title = _get_text(entry.get("title_detail")) or "(no title)"
    body = max(map(_get_text, [*entry.get("content", []), entry.get("summary_detail")]), key=len)
    link = _get_link(entry, base_url)
    external_id = entry.get("id") or link or hashlib.sha256(f"{title}\n{body}".encode()).hexdigest()
    if _is_draft(entry):
        return ExcludedRecord(f'{file_name}, "{title}"', "not published", external_id)
    author = entry.get("author_detail") or feed.get("author_detail", {})
    return ImportedItem(
        external_id=external_id,
        app_id=AppId.INTRANET,
        type=ItemType.POST,
        title=title,
        body=body,
        owner=ImportedPerson(author.get("name") or "", author.get("email") or ""),
        modified_at=_get_time(entry),
        web_url=link,
        comment_count=_get_comment_count(entry),
    )


def _get_text(detail: FeedElement | None) -> str:
    if detail is None:
        return ""
    value: str = detail["value"]
    return html_to_text(value) if "html" in detail["type"] else value


def _get_link(entry: FeedElement, base_url: str | None) -> str | None:
    for link in entry.get("links", []):
        if link.get("rel") == "alternate" and link.get("href"):
            return urljoin(base_url or "", str(link["href"]))
    # Without a link, feedparser offers the id, which is a web address only in some feeds.
    permalink: str = entry.get("link", "")
    return permalink if permalink.startswith("https:") else None


def _is_draft(entry: FeedElement) -> bool:
    """Read the Atom Publishing Protocol's draft flag, under any prefix, and Blogger's status."""
    has_draft_flag = any(key.endswith("draft") and value == "yes" for key, value in entry.items())
    return has_draft_flag or entry.get("blogger_status", "LIVE") != "LIVE"


def _get_time(entry: FeedElement) -> datetime | None:
    time = entry.get("updated_parsed") or entry.get("published_parsed")
    return datetime.fromtimestamp(timegm(time), UTC) if time else None


def _get_comment_count(entry: FeedElement) -> int | None:
    value = str(entry.get("slash_comments") or entry.get("thr_total"))
    return int(value) if value.isdecimal() else None
