"""The one definition of a term, shared by the index, queries, snippets and highlights.

A term is a run of letters and digits without case or accents. In scripts that do not separate
words with spaces, each character is a term, so a word in such a script is a phrase.
"""

import unicodedata
from bisect import bisect_right
from collections.abc import Sequence
from functools import cache
from itertools import accumulate

import regex

Span = tuple[int, int]

# Longer than any query, and within PostgreSQL's 2 kB limit for a lexeme.
MAX_TERM_LENGTH = 255

_GRAPHEME = regex.compile(r"\X")
_WORD_CHARACTER = regex.compile(r"[\p{L}\p{N}\p{M}]")
# Soft hyphens, joiners, direction marks and variation selectors. U+200B separates words.
_INVISIBLE = regex.compile(r"(?!\u200b)\p{Default_Ignorable_Code_Point}")
# Accents, Hebrew points, Arabic vowel signs and the tatweel. Indic vowel signs are letters.
_ACCENT = regex.compile(
    r"[\u0300-\u036f\u0591-\u05c7\u0640\u064b-\u065f\u0670\u1ab0-\u1aff\u1dc0-\u1dff\u20d0-\u20ff]"
)
_UNSPACED_SCRIPT = regex.compile(
    r"[\p{Han}\p{Hiragana}\p{Katakana}\p{Hangul}\p{Thai}\p{Lao}\p{Khmer}\p{Myanmar}"
    r"\u3099\u309a\u30fc]"
)
# Marks, and the vowel and final consonant of a decomposed Hangul syllable.
_CONTINUATION = regex.compile(r"[\p{M}\u1160-\u11ff]")
_DETACHED_CONTINUATION = regex.compile(
    f"(?<={_UNSPACED_SCRIPT.pattern}) ({_CONTINUATION.pattern}+)"
)
# Ends a run of such characters: punctuation or, in Korean, a space. Other scripts have spaces and
# line breaks inside words where text was wrapped.
_RUN_BOUNDARY = regex.compile(
    rf"(?<={_UNSPACED_SCRIPT.pattern})\p{{P}}(?=[\p{{P}}\s]*{_UNSPACED_SCRIPT.pattern})"
    r"|(?<=\p{Hangul})\s(?=[\p{P}\s]*\p{Hangul})"
)
# A letter that becomes a term of its own there, so that no word matches across the boundary.
_RUN_BOUNDARY_TERM = "\u01c0"
# Letters whose accent Unicode does not decompose.
_BASE_LETTERS = str.maketrans(
    {"ø": "o", "ł": "l", "đ": "d", "ħ": "h", "\u0131": "i", "æ": "ae", "œ": "oe"}
)


def _normalise_code_point(code_point: str) -> str:
    if not _WORD_CHARACTER.match(code_point):
        return " "
    if _ACCENT.match(code_point):
        return ""
    if _UNSPACED_SCRIPT.match(code_point) and not _CONTINUATION.match(code_point):
        return f" {code_point} "
    return code_point.translate(_BASE_LETTERS)


def _normalise_character(character: str) -> str:
    if _INVISIBLE.match(character):
        return ""
    if not _WORD_CHARACTER.match(character):
        return " "
    decomposed = unicodedata.normalize("NFKD", character).casefold()
    return "".join(map(_normalise_code_point, decomposed))


class _TranslationTable(dict[int, str]):
    """A `str.translate` table that computes each entry on first use."""

    def __missing__(self, code_point: int) -> str:
        self[code_point] = replacement = _normalise_character(chr(code_point))
        return replacement


_TRANSLATION_TABLE = _TranslationTable()


def normalise_text(text: str) -> str:
    """Return the terms of `text`, separated by one or more spaces."""
    normalised = text.translate(_TRANSLATION_TABLE)
    if normalised.isascii() or not _UNSPACED_SCRIPT.search(normalised):
        return normalised
    normalised = _RUN_BOUNDARY.sub(_RUN_BOUNDARY_TERM, text).translate(_TRANSLATION_TABLE)
    return _DETACHED_CONTINUATION.sub(r"\1 ", normalised)


def tokenise_text(text: str) -> list[str]:
    return [term[:MAX_TERM_LENGTH] for term in normalise_text(text).split()]


def is_unspaced_term(term: str) -> bool:
    return _UNSPACED_SCRIPT.search(term) is not None


@cache
def _get_normalised_length(character: str) -> int:
    return len(normalise_text(character))


def map_spans_to_source(text: str, spans: Sequence[Span]) -> list[Span]:
    """Convert spans of `normalise_text(text)` to spans of `text`, with their trailing accents."""
    if text.isascii() or not spans:
        return list(spans)
    end_offsets = list(accumulate(map(_get_normalised_length, text)))
    last_index = len(text) - 1
    source_spans = []
    for start, end in spans:
        first = min(bisect_right(end_offsets, start), last_index)
        last = min(bisect_right(end_offsets, end - 1), last_index)
        source_spans.append((first, next(_GRAPHEME.finditer(text, last)).end()))
    return source_spans
