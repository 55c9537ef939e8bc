"""Finds where a query matches in a text, and builds the snippet around the best match."""

import re
from collections.abc import Sequence
from dataclasses import dataclass

from ninefold.search_index.expansion import ExpandedClause
from ninefold.search_index.query import PrefixScope
from ninefold.search_index.tokeniser import Span, map_spans_to_source, normalise_text

SNIPPET_LENGTH = 160
# The most text ahead of the best match, which has to be visible in a phone's two lines.
SNIPPET_LEAD_LENGTH = 30
# A long text is searched a passage at a time. The overlap holds any match across a boundary.
PASSAGE_LENGTH = 1_000
PASSAGE_OVERLAP = 250
ELLIPSIS = "\u2026"


@dataclass(frozen=True)
class Snippet:
    text: str
    spans: list[Span]


class Highlighter:
    def __init__(self, clauses: Sequence[ExpandedClause]) -> None:
        required = [expanded for expanded in clauses if not expanded.clause.is_excluded]
        self._title_patterns = [
            _compile_pattern(expanded, {PrefixScope.TITLE, PrefixScope.EVERYWHERE})
            for expanded in required
        ]
        self._body_patterns = [
            _compile_pattern(expanded, {PrefixScope.EVERYWHERE}) for expanded in required
        ]

    def find_title_spans(self, title: str) -> list[Span]:
        return _find_spans(title, self._title_patterns)

    def find_body_spans(self, body: str) -> list[Span]:
        return _find_spans(body, self._body_patterns)

    def build_snippet(self, body: str) -> Snippet:
        body = body.strip()
        match_start = self._locate_best_match(body)
        lead = _build_leading_text(body, match_start)
        text = lead + _build_remaining_text(body, match_start, SNIPPET_LENGTH - len(lead))
        return Snippet(text, self.find_body_spans(text))

    def _locate_best_match(self, body: str) -> int:
        """Return the start of the first snippet-sized range that matches the most clauses."""
        best_start = best_clause_count = 0
        for offset in range(0, len(body), PASSAGE_LENGTH):
            if best_clause_count == len(self._body_patterns):
                break
            end = offset + PASSAGE_LENGTH + PASSAGE_OVERLAP
            passage = body[offset:end]
            # A passage boundary is padded with "|", so that a partial word cannot match as a word.
            left_edge, right_edge = "|" if offset else " ", "|" if end < len(body) else " "
            normalised = left_edge + normalise_text(passage) + right_edge
            clause_count, start = _find_densest_range(normalised, self._body_patterns)
            if clause_count > best_clause_count:
                [(source_start, _)] = map_spans_to_source(passage, [(start, start + 1)])
                best_start, best_clause_count = offset + source_start, clause_count
        return best_start


def _compile_pattern(expanded: ExpandedClause, prefix_scopes: set[PrefixScope]) -> re.Pattern[str]:
    """Compile a pattern for the clause in normalised text, with the space ahead of it."""
    clause = expanded.clause
    ending = "[^ ]*" if clause.prefix_scope in prefix_scopes else ""
    alternatives = [" +".join(clause.terms) + ending, *expanded.inflections]
    return re.compile(f" (?:{'|'.join(alternatives)})(?= )")


def _find_spans(text: str, patterns: Sequence[re.Pattern[str]]) -> list[Span]:
    """Return the sorted, disjoint ranges of `text` that match any pattern."""
    normalised = f" {normalise_text(text)} "
    spans = [
        (match.start(), match.end() - 1)
        for pattern in patterns
        for match in pattern.finditer(normalised)
    ]
    merged_spans: list[Span] = []
    for start, end in sorted(map_spans_to_source(text, spans)):
        if merged_spans and start <= merged_spans[-1][1]:
            previous_start, previous_end = merged_spans.pop()
            merged_spans.append((previous_start, max(previous_end, end)))
        else:
            merged_spans.append((start, end))
    return merged_spans


def _find_densest_range(normalised: str, patterns: Sequence[re.Pattern[str]]) -> tuple[int, int]:
    """Return the most patterns that match within one snippet, and where they first do so."""
    first_matches = [match for pattern in patterns if (match := pattern.search(normalised))]
    if len(first_matches) <= 1:
        return (1, first_matches[0].start()) if first_matches else (0, 0)

    matches = sorted(
        (match.start(), index)
        for index, pattern in enumerate(patterns)
        for match in pattern.finditer(normalised)
    )
    best_count = best_start = 0
    latest_starts: dict[int, int] = {}
    for match_start, pattern_index in matches:
        latest_starts[pattern_index] = match_start
        earliest_start = match_start - SNIPPET_LENGTH // 2
        starts = [start for start in latest_starts.values() if start >= earliest_start]
        if len(starts) > best_count:
            best_count, best_start = len(starts), min(starts)
        if best_count == len(first_matches):
            break
    return best_count, best_start


def _collapse_whitespace(text: str) -> str:
    return " ".join(text.split())


def _build_leading_text(body: str, end: int) -> str:
    """Return the last few words ahead of `end`, with an ellipsis if the body starts earlier."""
    start = max(end - SNIPPET_LENGTH, 0)
    lead = _collapse_whitespace(body[start:end])
    if lead and body[end - 1].isspace():
        lead += " "
    if len(lead) <= SNIPPET_LEAD_LENGTH:
        return ELLIPSIS + lead if start else lead
    lead = lead[-SNIPPET_LEAD_LENGTH:]
    return ELLIPSIS + lead[lead.find(" ") + 1 :]


def _build_remaining_text(body: str, start: int, length: int) -> str:
    """Return about `length` characters from `start`, with an ellipsis if the body goes on."""
    end = start + 2 * SNIPPET_LENGTH
    remainder = _collapse_whitespace(body[start:end])
    if len(remainder) <= length:
        return remainder + ELLIPSIS if end < len(body) else remainder
    word_end = remainder.rfind(" ", length // 2, length)
    return remainder[: word_end if word_end > 0 else length] + ELLIPSIS
