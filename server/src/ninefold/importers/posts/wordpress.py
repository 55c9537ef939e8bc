"""Reads the published posts and pages of a WordPress export (WXR)."""

import re
from collections.abc import Iterator
from datetime import datetime
from io import BytesIO
from xml.etree.ElementTree import Element, XMLParser, iterparse

from ninefold.catalogue.apps import AppId, ItemType
from ninefold.importers.records import (
    ExcludedRecord,
    FailedRecord,
    ImportedItem,
    ImportedPerson,
    Record,
)
from ninefold.importers.times import parse_time
from ninefold.media.text import decode_text, html_to_text

_EXPORT_MARKER = re.compile(rb"=[\"']https?://wordpress\.org/export/|<wp:status>")
# WordPress writes these although XML forbids them.
_CONTROL_CHARACTERS = re.compile(r"[\x00-\x08\x0b\x0c\x0e-\x1f]")
# Plugins store orders, form entries and the like as published items of their own types.
_INDEXED_POST_TYPES = frozenset({"post", "page"})
_INTERNAL_POST_TYPE = re.compile(r"attachment|nav_menu_item|revision|custom_css|wp_\w+")
_EXCLUSION_CAUSE_BY_STATUS = {"draft": "draft", "future": "scheduled", "private": "private"}
_TIME_TAGS = ("post_modified_gmt", "post_date_gmt", "pubDate", "post_date")
_CONTENT_TAG = "{http://purl.org/rss/1.0/modules/content/}encoded"
_MEDIA_SHORTCODE = re.compile(r"\[/?(?:caption|gallery|embed|audio|video|playlist)\b[^\]]*\]")
_PARAGRAPH_BREAK = re.compile(r"\n\s*\n")


def is_wordpress_export(content: bytes) -> bool:
    """Tell an export from a feed, also in UTF-16. Read as a feed, its drafts would be indexed."""
    return _EXPORT_MARKER.search(content.replace(b"\0", b"")) is not None


def read_wordpress_export(file_name: str, content: bytes) -> Iterator[Record]:
    authors_by_login: dict[str, ImportedPerson] = {}
    for element in _parse_elements(content):
        if element.tag.endswith("}author"):
            authors_by_login[_get_text(element, "author_login")] = ImportedPerson(
                _get_text(element, "author_display_name"), _get_text(element, "author_email")
            )
        elif element.tag == "item":
            if not _INTERNAL_POST_TYPE.fullmatch(_get_text(element, "post_type")):
                yield _convert_post(file_name, element, authors_by_login)
            element.clear()


def _parse_elements(content: bytes) -> Iterator[Element]:
    """Yield each element once it is complete, so the posts before a syntax error are imported."""
    document = _CONTROL_CHARACTERS.sub("", decode_text(content)).lstrip()
    for _, element in iterparse(BytesIO(document.encode()), ["end"], XMLParser(encoding="utf-8")):
        yield element


def _get_text(element: Element, local_name: str) -> str:
    # The namespace of the wp: prefix changes with the version of the format.
    return element.findtext(f"{{*}}{local_name}", "").strip()


def _convert_post(
    file_name: str, post: Element, authors_by_login: dict[str, ImportedPerson]
) -> Record:
    title = html_to_text(_get_text(post, "title")) or "(no title)"
    name = f'{file_name}, "{title}"'
    external_id = _get_external_id(post)
    if not external_id:
        return FailedRecord(name, "the post has no guid, post_id or link")
    if exclusion_cause := _get_exclusion_cause(post):
        return ExcludedRecord(name, exclusion_cause, external_id)
    login = _get_text(post, "creator")
    return ImportedItem(
        external_id=external_id,
        app_id=AppId.INTRANET,
        type=ItemType.POST,
        title=title,
        body=_get_body(post),
        owner=authors_by_login.get(login, ImportedPerson(login)),
        modified_at=_get_time(post),
        web_url=_get_text(post, "link"),
        comment_count=sum(map(_is_visible_comment, post.iterfind("{*}comment"))),
    )


def _get_external_id(post: Element) -> str:
    """Return the GUID, with the post id unless it ends in that: copied posts share a GUID."""
    guid, post_id = _get_text(post, "guid"), _get_text(post, "post_id")
    if post_id and not guid.endswith(f"={post_id}"):
        return f"{guid}#{post_id}"
    return guid or _get_text(post, "link")


def _get_exclusion_cause(post: Element) -> str | None:
    status, post_type = _get_text(post, "status"), _get_text(post, "post_type") or "post"
    if status != "publish":
        return _EXCLUSION_CAUSE_BY_STATUS.get(status, f"status is {status!r}, not 'publish'")
    if post.findtext("{*}post_password"):
        return "password-protected"
    if post_type not in _INDEXED_POST_TYPES:
        return f"type is {post_type!r}, not 'post' or 'page'"
    return None


def _get_body(post: Element) -> str:
    markup = _MEDIA_SHORTCODE.sub(" ", post.findtext(_CONTENT_TAG, ""))
    # The classic editor stores a paragraph break as a blank line.
    return html_to_text(_PARAGRAPH_BREAK.sub("<p>", markup))


def _get_time(post: Element) -> datetime | None:
    return next(filter(None, (parse_time(_get_text(post, tag)) for tag in _TIME_TAGS)), None)


def _is_visible_comment(comment: Element) -> bool:
    is_approved = _get_text(comment, "comment_approved") == "1"
    return is_approved and _get_text(comment, "comment_type") in ("", "comment")
