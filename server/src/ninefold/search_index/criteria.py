"""Compiles expanded clauses and filters into the conditions of an index scan."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import datetime
from enum import IntEnum
from typing import TypedDict
from uuid import UUID

from ninefold.catalogue.apps import AppId, ItemType
from ninefold.search_index import lexemes
from ninefold.search_index.expansion import ExpandedClause, build_phrase_query
from ninefold.search_index.query import PrefixScope
from ninefold.search_index.syntax import (
    format_positional_vector,
    join_alternatives,
    join_requirements,
    quote_lexeme,
    quote_prefix,
)


class Tier(IntEnum):
    """How well an item's title matches. Results are ordered by tier, then newest first."""

    EXACT_TITLE = 0
    WHOLE_TERMS_IN_TITLE = 1
    PARTIAL_TERMS_IN_TITLE = 2
    OTHER = 3


@dataclass(frozen=True)
class IndexFilter:
    app_ids: Sequence[AppId]
    contact_ids: Sequence[UUID] = ()
    owner_id: UUID | None = None
    item_type: ItemType | None = None
    # Both bounds are inclusive.
    modified_from: datetime | None = None
    modified_to: datetime | None = None


class TextCheck(TypedDict):
    """The exact test of one clause, for when its lexemes yield only candidates."""

    is_phrase: bool
    is_excluded: bool
    substrings: list[str]
    title_query: str
    contact_query: str | None


@dataclass(frozen=True)
class Criteria:
    clauses: Sequence[ExpandedClause]
    filter: IndexFilter

    @property
    def required_clauses(self) -> list[ExpandedClause]:
        return [expanded for expanded in self.clauses if not expanded.clause.is_excluded]

    @property
    def required_terms(self) -> list[str]:
        return [term for expanded in self.required_clauses for term in expanded.clause.terms]


def build_index_query(criteria: Criteria) -> str:
    """Return the tsquery that selects every match, and other items only if a text check applies."""
    clause_queries = [
        f"{'!' if expanded.clause.is_excluded else ''}{_build_clause_query(expanded)}"
        for expanded in criteria.clauses
        if not (expanded.clause.is_excluded and expanded.clause.is_phrase)
    ]
    queries = _list_filter_queries(criteria.filter)
    if clause_queries:
        overflow_query = quote_lexeme(lexemes.OVERFLOW_LEXEME)
        queries.append(join_alternatives([join_requirements(clause_queries), overflow_query]))
    return join_requirements(queries)


def build_tier_index_query(criteria: Criteria, tier: Tier) -> str:
    """Return a tsquery that selects at least the items whose title is in `tier` or a better one."""
    if tier is Tier.EXACT_TITLE:
        return quote_lexeme(lexemes.format_exact_title_lexeme(criteria.required_terms))
    if tier is Tier.WHOLE_TERMS_IN_TITLE:
        return join_requirements(map(_quote_title_lexeme, criteria.required_terms))
    return join_requirements(map(_build_title_lexeme_query, criteria.required_clauses))


def build_tier_tests(criteria: Criteria) -> dict[str, str]:
    """Return what `title_vector` is compared with to find an item's tier."""
    required_clauses = criteria.required_clauses
    return {
        "exact_title": format_positional_vector(criteria.required_terms),
        "whole_title_query": join_requirements(
            build_phrase_query(expanded.clause, is_prefix=False) for expanded in required_clauses
        ),
        "partial_title_query": join_requirements(map(_build_title_query, required_clauses)),
    }


def build_text_check(expanded: ExpandedClause) -> TextCheck:
    clause = expanded.clause
    ending = "" if clause.prefix_scope is PrefixScope.EVERYWHERE else " "
    return TextCheck(
        is_phrase=clause.is_phrase,
        is_excluded=clause.is_excluded,
        substrings=[
            f" {' '.join(clause.terms)}{ending}",
            *(f" {term} " for term in expanded.inflections),
        ],
        title_query=_build_title_query(expanded),
        contact_query=_build_contact_query(expanded.contact_ids) if expanded.contact_ids else None,
    )


def _build_clause_query(expanded: ExpandedClause) -> str:
    clause = expanded.clause
    pair_lexemes = lexemes.list_pair_lexemes(clause.terms)
    last_term_query = _build_last_term_query(
        expanded, str, is_prefix=clause.prefix_scope is PrefixScope.EVERYWHERE
    )
    leading_queries = map(quote_lexeme, [*clause.terms[:-1], *pair_lexemes])
    alternatives = [join_requirements([*leading_queries, last_term_query])]
    if clause.prefix_scope is PrefixScope.TITLE:
        alternatives.append(_build_title_lexeme_query(expanded))
    if expanded.contact_ids:
        alternatives.append(_build_contact_query(expanded.contact_ids))
    return join_alternatives(alternatives)


def _build_title_lexeme_query(expanded: ExpandedClause) -> str:
    clause = expanded.clause
    last_term_query = _build_last_term_query(
        expanded, lexemes.format_title_lexeme, is_prefix=clause.prefix_scope is not PrefixScope.NONE
    )
    return join_requirements([*map(_quote_title_lexeme, clause.terms[:-1]), last_term_query])


def _build_last_term_query(
    expanded: ExpandedClause, format_lexeme: Callable[[str], str], *, is_prefix: bool
) -> str:
    term = expanded.clause.terms[-1]
    forms = {term, *expanded.inflections}
    other_forms = {form for form in forms if not form.startswith(term)}
    queries = []
    if is_prefix and len(term) <= lexemes.PREFIX_LEXEME_LENGTH:
        forms = {lexemes.format_prefix_lexeme(term), *other_forms}
    elif is_prefix and expanded.completions is not None:
        forms.update(expanded.completions)
    elif is_prefix:
        forms = other_forms
        queries.append(quote_prefix(format_lexeme(term)))
    queries.extend(quote_lexeme(format_lexeme(form)) for form in forms)
    return join_alternatives(queries)


def _build_title_query(expanded: ExpandedClause) -> str:
    """Return the tsquery for a `title_vector` that has the clause whole, by prefix or by stem."""
    is_prefix = expanded.clause.prefix_scope is not PrefixScope.NONE
    phrase_query = build_phrase_query(expanded.clause, is_prefix=is_prefix)
    return join_alternatives([phrase_query, *map(quote_lexeme, expanded.inflections)])


def _build_contact_query(contact_ids: Sequence[UUID]) -> str:
    return join_alternatives(map(quote_lexeme, map(lexemes.format_contact_lexeme, contact_ids)))


def _quote_title_lexeme(term: str) -> str:
    return quote_lexeme(lexemes.format_title_lexeme(term))


def _list_filter_queries(index_filter: IndexFilter) -> list[str]:
    queries = []
    if index_filter.contact_ids:
        queries.append(_build_contact_query(index_filter.contact_ids))
    if index_filter.owner_id is not None:
        queries.append(quote_lexeme(lexemes.format_owner_lexeme(index_filter.owner_id)))
    if index_filter.item_type is not None:
        queries.append(quote_lexeme(lexemes.format_type_lexeme(index_filter.item_type)))
    return queries
