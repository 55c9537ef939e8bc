"""Turns an item into its row of the search index."""

from collections.abc import Sequence
from dataclasses import dataclass
from itertools import chain
from uuid import UUID

from ninefold.items.models import Item
from ninefold.search_index import lexemes
from ninefold.search_index.syntax import format_positional_vector, format_vector
from ninefold.search_index.tokeniser import tokenise_text

# A tsvector holds less than 1 MiB of lexemes.
MAX_VECTOR_BYTES = 1_000_000
# No term contains "|", so a phrase never spans two fields.
FIELD_SEPARATOR = " | "


@dataclass(frozen=True)
class Entry:
    row: dict[str, object]
    terms: set[str]


def build_entry(item: Item, text: str) -> Entry:
    title_terms = tokenise_text(item.title)
    name_fields = [tokenise_text(contact["name"]) for contact in item.contacts]
    fields = [title_terms, tokenise_text(text), *name_fields]
    terms = set(chain.from_iterable(fields))

    bounded_lexemes = _list_title_lexemes(title_terms) + _list_filter_lexemes(item)
    vector = format_vector(chain(bounded_lexemes, _collect_text_lexemes(fields, terms)))
    is_overflowing = len(vector.encode()) > MAX_VECTOR_BYTES
    if is_overflowing:
        vector = format_vector([*bounded_lexemes, lexemes.OVERFLOW_LEXEME])

    row: dict[str, object] = {
        "item_id": item.id,
        "organisation_id": item.organisation_id,
        "app_id": item.app_id,
        "modified_at": item.modified_at,
        "is_overflowing": is_overflowing,
        "title_vector": format_positional_vector(title_terms),
        "principal_ids": item.principal_ids,
        "lexemes": vector,
        "normalised_text": f" {FIELD_SEPARATOR.join(map(' '.join, fields))} ",
    }
    return Entry(row, terms)


def _collect_text_lexemes(fields: Sequence[Sequence[str]], terms: set[str]) -> set[str]:
    length = lexemes.PREFIX_LEXEME_LENGTH
    prefixes = {term[:length] for term in terms if len(term) >= length}
    return terms.union(
        *map(lexemes.list_pair_lexemes, fields), map(lexemes.format_prefix_lexeme, prefixes)
    )


def _list_title_lexemes(title_terms: Sequence[str]) -> list[str]:
    prefix_lexemes = {
        lexemes.format_prefix_lexeme(term[:length])
        for term in title_terms
        for length in range(1, lexemes.PREFIX_LEXEME_LENGTH + 1)
    }
    return [
        lexemes.format_exact_title_lexeme(title_terms),
        *map(lexemes.format_title_lexeme, prefix_lexemes.union(title_terms)),
    ]


def _list_filter_lexemes(item: Item) -> list[str]:
    contact_ids = [UUID(contact["id"]) for contact in item.contacts]
    return [
        lexemes.format_type_lexeme(item.type),
        lexemes.format_year_lexeme(item.modified_at.year),
        lexemes.format_month_lexeme(item.modified_at.year, item.modified_at.month),
        lexemes.format_owner_lexeme(contact_ids[0]),
        *map(lexemes.format_contact_lexeme, contact_ids),
    ]
