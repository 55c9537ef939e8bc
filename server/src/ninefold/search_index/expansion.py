"""Finds the other terms and the members that each clause of a query stands for."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import text
from sqlalchemy.orm import Session

from ninefold.accounts.schemas import Caller
from ninefold.search_index.lexemes import PREFIX_LEXEME_LENGTH
from ninefold.search_index.query import Clause, PrefixScope
from ninefold.search_index.syntax import join_phrase, quote_lexeme, quote_prefix
from ninefold.search_index.vocabulary import stem_terms

# GIN can skip within the postings of exact terms, but reads all of a prefix's. Past this many
# completions, merging them costs more than that saves.
MAX_COMPLETION_COUNT = 40

_SELECT_EXPANSIONS = text(f"""
    SELECT
        ARRAY(
            SELECT term FROM vocabulary_terms
            WHERE organisation_id = :organisation_id AND stem = clause.stem
        ) AS inflections,
        ARRAY(
            SELECT term FROM vocabulary_terms
            WHERE organisation_id = :organisation_id
                AND term > clause.prefix AND term < clause.prefix || U&'\\+10FFFF'
            ORDER BY term LIMIT {MAX_COMPLETION_COUNT + 1}
        ) AS completions,
        ARRAY(
            SELECT contact_id FROM member_names
            WHERE organisation_id = :organisation_id AND name_vector @@ clause.name_query
        ) AS contact_ids
    FROM unnest(
        CAST(:stems AS text[]), CAST(:prefixes AS text[]), CAST(:name_queries AS tsquery[])
    ) WITH ORDINALITY AS clause(stem, prefix, name_query, position)
    ORDER BY position
""")


@dataclass(frozen=True)
class ExpandedClause:
    clause: Clause
    # Terms that share the stem of a single, unquoted term.
    inflections: Sequence[str] = ()
    # Longer terms that start with the last term, or None if there are too many to list.
    completions: Sequence[str] | None = ()
    # Members whose account name matches the clause.
    contact_ids: Sequence[UUID] = ()


def expand_clauses(
    session: Session, caller: Caller, clauses: Sequence[Clause]
) -> list[ExpandedClause]:
    stems = stem_terms(caller.language, [clause.terms[-1] for clause in clauses])
    parameters = {
        "organisation_id": caller.organisation_id,
        "stems": [
            stem if clause.is_stemmed else None for clause, stem in zip(clauses, stems, strict=True)
        ],
        "prefixes": [_get_expandable_prefix(clause) for clause in clauses],
        "name_queries": [
            build_phrase_query(clause, is_prefix=clause.prefix_scope is PrefixScope.EVERYWHERE)
            for clause in clauses
        ],
    }
    rows = session.execute(_SELECT_EXPANSIONS, parameters)
    return [
        ExpandedClause(
            clause,
            row.inflections,
            row.completions if len(row.completions) <= MAX_COMPLETION_COUNT else None,
            row.contact_ids,
        )
        for clause, row in zip(clauses, rows, strict=True)
    ]


def build_phrase_query(clause: Clause, *, is_prefix: bool) -> str:
    """Return the tsquery for the terms of `clause`, in order, in a vector that has positions."""
    *leading_terms, last_term = clause.terms
    last_query = quote_prefix(last_term) if is_prefix else quote_lexeme(last_term)
    return join_phrase([*map(quote_lexeme, leading_terms), last_query])


def _get_expandable_prefix(clause: Clause) -> str | None:
    last_term = clause.terms[-1]
    is_prefix = clause.prefix_scope is PrefixScope.EVERYWHERE
    return last_term if is_prefix and len(last_term) > PREFIX_LEXEME_LENGTH else None
