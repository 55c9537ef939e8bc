"""Suggests queries for one that matched nothing.

The vocabulary only proposes terms. Whether a term is misspelt, and which proposal is best, is
decided by counting items that the caller can read, so other items never affect the outcome.
"""

from collections.abc import Sequence
from functools import cache
from itertools import islice, product

from ninefold.catalogue.apps import list_app_ids
from ninefold.search_index.criteria import Criteria, IndexFilter
from ninefold.search_index.expansion import ExpandedClause
from ninefold.search_index.query import Clause
from ninefold.search_index.reader import IndexReader
from ninefold.search_index.tokeniser import is_unspaced_term, tokenise_text
from ninefold.search_index.vocabulary import find_known_terms

CORRECTABLE_LENGTHS = range(4, 31)
MAX_MISSPELT_TERM_COUNT = 3
MAX_SUGGESTION_COUNT = 3
FREQUENCY_COUNT_LIMIT = 10
# Each position in a word allows one omission and one transposition, but one extra or wrong letter
# for each letter of the alphabet. A given typo of the first two kinds is this much more probable.
LIKELY_EDIT_WEIGHT = 25
ALPHABET_BLOCK_SIZE = 128


def suggest_queries(
    reader: IndexReader, query: str, clauses: Sequence[ExpandedClause]
) -> list[str]:
    """Return `query` with each term that matches nothing replaced, most probable first."""
    correctable = [expanded for expanded in clauses if _is_correctable(expanded.clause)]
    counts = _count_readable_matches(reader, correctable, count_limit=1)
    misspelt = [
        expanded.clause for expanded, count in zip(correctable, counts, strict=True) if count == 0
    ]
    if not 0 < len(misspelt) <= MAX_MISSPELT_TERM_COUNT:
        return []
    combinations = product(*(_rank_replacements(reader, clause) for clause in misspelt))
    return [
        _replace_clauses(query, misspelt, replacements)
        for replacements in islice(combinations, MAX_SUGGESTION_COUNT)
    ]


def _is_correctable(clause: Clause) -> bool:
    term = clause.terms[0]
    return (
        clause.is_stemmed
        and not clause.is_excluded
        and len(term) in CORRECTABLE_LENGTHS
        and not any(character.isdigit() for character in term)
        and not is_unspaced_term(term)
    )


def _count_readable_matches(
    reader: IndexReader, clauses: Sequence[ExpandedClause], count_limit: int
) -> list[int]:
    # Mail and chat come last: they are the largest apps, and the count may stop before them.
    index_filter = IndexFilter(list_app_ids(reader.caller.role)[::-1])
    criteria_list = [Criteria([expanded], index_filter) for expanded in clauses]
    return reader.count_matches(criteria_list, count_limit)


def _rank_replacements(reader: IndexReader, clause: Clause) -> list[str]:
    weights = _generate_edits(clause.terms[0])
    terms = sorted(find_known_terms(reader.session, reader.caller.organisation_id, weights))
    exact_clauses = [ExpandedClause(Clause((term,), clause.span)) for term in terms]
    counts = _count_readable_matches(reader, exact_clauses, FREQUENCY_COUNT_LIMIT)
    scores = {term: weights[term] * count for term, count in zip(terms, counts, strict=True)}
    return sorted((term for term in terms if scores[term]), key=lambda term: -scores[term])


def _generate_edits(term: str) -> dict[str, int]:
    """Return each term that is one edit from `term`, with the weight of that edit."""
    alphabet = _list_block_letters(ord(term[0]) // ALPHABET_BLOCK_SIZE)
    splits = [(term[:index], term[index:]) for index in range(len(term) + 1)]
    deletions = [head + tail[1:] for head, tail in splits]
    substitutions = [head + letter + tail[1:] for head, tail in splits for letter in alphabet]
    insertions = [head + letter + tail for head, tail in splits for letter in alphabet]
    transpositions = [head + tail[1::-1] + tail[2:] for head, tail in splits]
    return dict.fromkeys(deletions + substitutions, 1) | dict.fromkeys(
        insertions + transpositions, LIKELY_EDIT_WEIGHT
    )


@cache
def _list_block_letters(block_index: int) -> list[str]:
    """Return a script's alphabet: Unicode keeps each one within an aligned block of code points."""
    start = block_index * ALPHABET_BLOCK_SIZE
    characters = map(chr, range(start, start + ALPHABET_BLOCK_SIZE))
    return [
        character
        for character in characters
        if tokenise_text(character) == [character] and not character.isdigit()
    ]


def _replace_clauses(query: str, clauses: Sequence[Clause], replacements: Sequence[str]) -> str:
    for clause, replacement in reversed(list(zip(clauses, replacements, strict=True))):
        start, end = clause.span
        query = query[:start] + replacement + query[end:]
    return query
