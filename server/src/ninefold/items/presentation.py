"""Turns stored items into what a member sees of them."""

from collections.abc import Mapping, Sequence

from ninefold.catalogue.apps import ItemType
from ninefold.contacts.schemas import Contact
from ninefold.items.access import ReadableItem
from ninefold.items.models import join_item_text
from ninefold.items.schemas import Highlight, ItemPreview, SearchItem
from ninefold.search_index.highlights import Highlighter
from ninefold.search_index.tokeniser import Span

MAX_TEXT_PREVIEW_LENGTH = 50_000
MAX_FILE_PREVIEW_LENGTH = 1_000
FILE_ITEM_TYPES = frozenset(
    {ItemType.FILE, ItemType.IMAGE, ItemType.DOCUMENT, ItemType.SPREADSHEET, ItemType.PRESENTATION}
)


def build_search_item(
    item: ReadableItem, members: Mapping[str, Contact], highlighter: Highlighter
) -> SearchItem:
    owner, *participants = item.contacts
    snippet = highlighter.build_snippet(join_item_text(item.body, item.file_text))
    return SearchItem(
        id=item.id,
        org_id=item.organisation_id,
        app_id=item.app_id,
        type=item.type,
        title=item.title,
        title_highlights=_build_highlights(highlighter.find_title_spans(item.title)),
        snippet=snippet.text,
        snippet_highlights=_build_highlights(snippet.spans),
        owner_id=owner["id"],
        owner_name=members[owner["id"]].name if owner["id"] in members else owner["name"],
        participant_ids=list(dict.fromkeys(contact["id"] for contact in participants)),
        modified_at=item.modified_at,
        deep_link=item.deep_link,
        web_url=item.web_url,
        previewable=_is_previewable(item),
        file_size=item.file_size,
        mime_type=item.mime_type,
        thumbnail_key=item.thumbnail_key,
        comment_count=item.comment_count,
    )


def build_preview(
    item: ReadableItem, members: Mapping[str, Contact], highlighter: Highlighter
) -> ItemPreview:
    text = join_item_text(item.body, item.file_text)
    body = text[: MAX_FILE_PREVIEW_LENGTH if _is_file(item) else MAX_TEXT_PREVIEW_LENGTH]
    return ItemPreview(
        item=build_search_item(item, members, highlighter),
        body=body,
        body_highlights=_build_highlights(highlighter.find_body_spans(body)),
        is_truncated=len(body) < len(text),
    )


def _build_highlights(spans: Sequence[Span]) -> list[Highlight]:
    return [Highlight(start=start, end=end) for start, end in spans]


def _is_file(item: ReadableItem) -> bool:
    return item.type in FILE_ITEM_TYPES


def _is_previewable(item: ReadableItem) -> bool:
    """An item with no link of its own is previewable, so that no result is a dead end."""
    has_link = item.web_url is not None or item.deep_link is not None
    return _is_file(item) or item.type == ItemType.POST or not has_link
