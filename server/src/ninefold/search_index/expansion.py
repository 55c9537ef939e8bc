"""Finds the other terms and the members that each clause of a query stands for."""

import json
from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import RowMapping, text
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
        coalesce(inflections.terms, '{{}}') AS inflections,
        coalesce(completions.terms, '{{}}') AS completions,
        ARRAY(
            SELECT contact_id FROM member_names
            WHERE organisation_id = :organisation_id AND name_vector @@ clause.name_query
        ) AS contact_ids,
        greatest(inflections.item_count, completions.item_count, 0) AS last_term_item_count,
        ARRAY(
            SELECT estimated_item_count FROM vocabulary_terms
            WHERE organisation_id = :organisation_id AND term = ANY(clause.leading_terms)
        ) AS leading_term_item_counts
    FROM
        ROWS FROM (json_to_recordset(CAST(:clauses AS json)) AS (
            leading_terms text[], stem text, prefix text, name_query tsquery
        )) WITH ORDINALITY AS clause,
        LATERAL (
            SELECT array_agg(term) AS terms, sum(estimated_item_count) AS item_count
            FROM vocabulary_terms WHERE organisation_id = :organisation_id AND stem = clause.stem
        ) AS inflections,
        LATERAL (
            SELECT array_agg(term) AS terms, sum(estimated_item_count) AS item_count FROM (
                SELECT * FROM vocabulary_terms
                WHERE organisation_id = :organisation_id
                    AND term >= clause.prefix AND term < clause.prefix || U&'\\+10FFFF'
                ORDER BY term LIMIT {MAX_COMPLETION_COUNT + 1}
            ) AS first_terms
        ) AS completions
    ORDER BY clause.ordinality
""")


@dataclass(frozen=True)
class ExpandedClause:
    clause: Clause
    # Terms that share the stem of a single, unquoted term.
    inflections: Sequence[str] = ()
    # The terms that start with a last term that is a prefix, or None if they are not listed.
    completions: Sequence[str] | None = ()
    # Members whose account name matches the clause.
    contact_ids: Sequence[UUID] = ()
    # About how many of the organisation's items have each term, where that is known.
    estimated_item_counts: Sequence[int] = ()


def expand_clauses(
    session: Session, caller: Caller, clauses: Sequence[Clause]
) -> list[ExpandedClause]:
    stems = stem_terms(caller.language, [clause.terms[-1] for clause in clauses])
    records = list(map(_build_clause_record, clauses, stems))
    parameters = {"organisation_id": caller.organisation_id, "clauses": json.dumps(records)}
    rows = session.connection().execute(_SELECT_EXPANSIONS, parameters).mappings()
    return list(map(_build_expanded_clause, clauses, rows))


def build_phrase_query(clause: Clause, *, is_prefix: bool) -> str:
    """Return the tsquery for the terms of `clause`, in order, in a vector that has positions."""
    *leading_terms, last_term = clause.terms
    last_query = quote_prefix(last_term) if is_prefix else quote_lexeme(last_term)
    return join_phrase([*map(quote_lexeme, leading_terms), last_query])


def _build_clause_record(clause: Clause, stem: str) -> dict[str, object]:
    *leading_terms, last_term = clause.terms
    is_prefix = clause.prefix_scope is PrefixScope.EVERYWHERE
    return {
        "leading_terms": leading_terms,
        "stem": stem,
        "prefix": last_term if is_prefix and len(last_term) > PREFIX_LEXEME_LENGTH else None,
        "name_query": build_phrase_query(clause, is_prefix=is_prefix),
    }


def _build_expanded_clause(clause: Clause, row: RowMapping) -> ExpandedClause:
    has_unlisted_completions = clause.prefix_scope is not PrefixScope.NONE and (
        len(clause.terms[-1]) <= PREFIX_LEXEME_LENGTH or len(row.completions) > MAX_COMPLETION_COUNT
    )
    last_term_item_counts = [] if has_unlisted_completions else [int(row.last_term_item_count)]
    return ExpandedClause(
        clause,
        inflections=row.inflections if clause.is_stemmed else (),
        completions=None if has_unlisted_completions else row.completions,
        contact_ids=row.contact_ids,
        estimated_item_counts=row.leading_term_item_counts + last_term_item_counts,
    )
