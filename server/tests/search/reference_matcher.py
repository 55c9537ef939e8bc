"""The matching rules in plain Python, for ASCII text, with no index and no shared code."""

import re
from typing import NamedTuple

from Stemmer import Stemmer

stem_word = Stemmer("english").stemWord


class QueryPart(NamedTuple):
    words: list[str]
    is_quoted: bool
    is_excluded: bool

    def __str__(self):
        text = f'"{" ".join(self.words)}"' if self.is_quoted else "-".join(self.words)
        return f"-{text}" if self.is_excluded else text


def split_words(text):
    return re.findall("[a-z0-9]+", text.lower())


def contains_words(text, words, is_prefix=False):
    return f" {' '.join(words)}{'' if is_prefix else ' '}" in f" {' '.join(split_words(text))} "


def matches_text(part, text, is_prefix):
    is_stemmed = len(part.words) == 1 and not part.is_quoted
    has_stem = is_stemmed and stem_word(part.words[0]) in map(stem_word, split_words(text))
    return has_stem or contains_words(text, part.words, is_prefix)


def get_tier(parts, item):
    """Return the rank of the item's title from 0 to 3, or None if the item does not match."""
    required_parts = [part for part in parts if not part.is_excluded]
    prefix_part = None if required_parts[-1].is_quoted else required_parts[-1]
    texts = [item.body, *(person.name for person in (item.owner, *item.participants))]

    def matches_title(part):
        return matches_text(part, item.title, part is prefix_part)

    def matches_item(part):
        is_prefix = part is prefix_part and len(part.words[-1]) >= 3
        return matches_title(part) or any(matches_text(part, text, is_prefix) for text in texts)

    if any(matches_item(part) == part.is_excluded for part in parts):
        return None
    if split_words(item.title) == [word for part in required_parts for word in part.words]:
        return 0
    if all(contains_words(item.title, part.words) for part in required_parts):
        return 1
    return 2 if all(map(matches_title, required_parts)) else 3


def is_readable(item, email, source_group, directory_group):
    acl = item.acl
    return (
        acl.organisation
        or email in acl.emails
        or source_group in acl.source_groups
        or directory_group in acl.directory_groups
    )


def passes_filters(item, filters, email):
    emails = {person.email for person in (item.owner, *item.participants)}
    day = item.modified_at.date()
    return (
        item.app_id in filters.get("apps", [item.app_id])
        and item.type == filters.get("type", item.type)
        and not emails.isdisjoint(filters.get("contacts", emails))
        and filters.get("from", day) <= day <= filters.get("to", day)
        and (item.owner.email == email or not filters.get("mine"))
    )
