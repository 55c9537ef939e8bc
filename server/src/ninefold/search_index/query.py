"""Parses what a user typed into clauses, all of which an item must satisfy."""

import re
from dataclasses import dataclass, replace
from enum import Enum, auto

from ninefold.search_index.tokeniser import Span, is_unspaced_term, tokenise_text

MIN_QUERY_LENGTH = 2
MAX_QUERY_LENGTH = 200
MIN_BODY_PREFIX_LENGTH = 3

_QUOTES = '"\u201c\u201d\u201e\u201f\u00ab\u00bb\uff02'
_CLAUSE = re.compile(
    rf"(?P<minus>(?<!\S)-(?=[\w{_QUOTES}]))?"
    rf"(?:[{_QUOTES}](?P<quoted>[^{_QUOTES}]*)(?P<closing_quote>[{_QUOTES}])?"
    # A quote that follows a letter or a digit, as in 27", does not open a phrase.
    rf"|(?P<bare>(?:[^\s{_QUOTES}]|(?<=\w)[{_QUOTES}])+))"
)


class PrefixScope(Enum):
    """Where the last term of a clause also matches the start of a word."""

    NONE = auto()
    TITLE = auto()
    EVERYWHERE = auto()


@dataclass(frozen=True)
class Clause:
    """One term, or several that must be adjacent: a quoted phrase or a compound token."""

    terms: tuple[str, ...]
    span: Span
    is_quoted: bool = False
    is_excluded: bool = False
    prefix_scope: PrefixScope = PrefixScope.NONE

    @property
    def is_phrase(self) -> bool:
        return len(self.terms) > 1

    @property
    def is_stemmed(self) -> bool:
        return not self.is_phrase and not self.is_quoted


def parse_query(query: str) -> list[Clause]:
    """Return the clauses of `query`, or none if it has no term that an item must contain."""
    clauses: list[Clause] = []
    last_required_index = None
    is_last_required_closed = False
    for match in _CLAUSE.finditer(query):
        group = "bare" if match["quoted"] is None else "quoted"
        terms = tuple(tokenise_text(match[group]))
        if not terms:
            continue
        is_excluded = match["minus"] is not None
        if not is_excluded:
            last_required_index = len(clauses)
            is_last_required_closed = match["closing_quote"] is not None
        clauses.append(Clause(terms, match.span(group), group == "quoted", is_excluded))

    if last_required_index is None:
        return []
    if not is_last_required_closed:
        clause = clauses[last_required_index]
        clauses[last_required_index] = replace(clause, prefix_scope=_get_prefix_scope(clause))
    return clauses


def _get_prefix_scope(clause: Clause) -> PrefixScope:
    last_term = clause.terms[-1]
    if is_unspaced_term(last_term):
        return PrefixScope.NONE
    if len(last_term) < MIN_BODY_PREFIX_LENGTH:
        return PrefixScope.TITLE
    return PrefixScope.EVERYWHERE
