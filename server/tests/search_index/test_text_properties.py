"""Properties of the tokeniser, the query parser and snippets, on arbitrary text."""

import unicodedata

from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from ninefold.search_index.expansion import ExpandedClause
from ninefold.search_index.highlights import SNIPPET_LENGTH, Highlighter
from ninefold.search_index.query import parse_query
from ninefold.search_index.tokeniser import tokenise_text

SEEDED = settings(
    max_examples=300,
    derandomize=True,
    deadline=None,
    database=None,
    suppress_health_check=list(HealthCheck),
)
SPECIAL_CHARACTERS = "ab É ß-\"'\\\x00\ud800\u00ad\u0301\u3099\u1161预が한ｶﾞำ🎉ﷺ½"
TEXT = st.lists(st.sampled_from(SPECIAL_CHARACTERS) | st.characters(), max_size=40).map("".join)


def build_highlighter(query):
    return Highlighter([ExpandedClause(clause) for clause in parse_query(query)])


@SEEDED
@given(TEXT)
def test_terms_hold_no_ascii_character_that_would_need_escaping(text):
    ascii_characters = [
        character for character in "".join(tokenise_text(text)) if character < "\x80"
    ]

    assert all(character.isalnum() for character in ascii_characters)


@SEEDED
@given(TEXT, st.sampled_from(["NFC", "NFD"]))
def test_terms_do_not_depend_on_the_unicode_form(text, form):
    assert tokenise_text(unicodedata.normalize(form, text)) == tokenise_text(text)


@SEEDED
@given(TEXT)
def test_each_clause_has_the_terms_of_its_span(query):
    clauses = parse_query(query)

    assert [list(clause.terms) for clause in clauses] == [
        tokenise_text(query[slice(*clause.span)]) for clause in clauses
    ]


@SEEDED
@given(TEXT, TEXT)
def test_highlights_are_ordered_disjoint_and_inside_the_text(query, other_text):
    text = f"{other_text} {query} {other_text}"

    offsets = [
        offset for span in build_highlighter(query).find_title_spans(text) for offset in span
    ]

    assert offsets == sorted(set(offsets) & set(range(len(text) + 1)))


@SEEDED
@given(TEXT, TEXT, st.integers(0, 100))
def test_snippet_highlights_the_match_wherever_it_is(before, after, repeat_count):
    body = f"{before * repeat_count} Budget {after * repeat_count}"

    snippet = build_highlighter("budget").build_snippet(body)

    assert [snippet.text[start:end] for start, end in snippet.spans] == ["Budget"]


@SEEDED
@given(TEXT, TEXT, st.integers(0, 100))
def test_snippet_length_is_bounded(query, text, repeat_count):
    snippet = build_highlighter(query).build_snippet((text + query) * repeat_count)

    assert len(snippet.text) <= SNIPPET_LENGTH + 1
