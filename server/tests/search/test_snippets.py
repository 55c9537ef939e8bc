import pytest

from tests.fixtures.items import list_items

FILLER = "lorem ipsum dolor " * 200


@pytest.fixture
def get_snippet(add_item, run_search):
    def search_one_item(body, query):
        add_item("Title", body=body)
        return list_items(run_search(query))[0]["snippet"]

    return search_one_item


def test_short_body_is_shown_whole_on_one_line(get_snippet):
    assert get_snippet("The budget\n\n is <b>final</b>.", "budget") == "The budget is <b>final</b>."


def test_snippet_starts_a_few_whole_words_before_the_match(get_snippet):
    snippet = get_snippet(f"{FILLER}budget {FILLER}", "budget")

    assert snippet.startswith("…dolor lorem ipsum dolor budget lorem")


def test_snippet_prefers_the_passage_with_the_most_terms(get_snippet):
    snippet = get_snippet(f"budget {FILLER}budget for Leeds {FILLER}Leeds", "leeds budget")

    assert "budget for Leeds" in snippet


def test_snippet_is_the_start_of_the_body_when_only_the_title_matches(get_snippet):
    assert get_snippet(f"Dear all, {FILLER}", "title").startswith("Dear all, lorem")
