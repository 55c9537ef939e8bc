import pytest

from tests.fixtures.items import list_items


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ("bugdet", "budget"),
        ("budet", "budget"),
        ("buddget", "budget"),
        ("vudget", "budget"),
        ("2027 bugdet", "2027 budget"),
        ("anual bugdet", "annual budget"),
        ("бюджте", "бюджет"),
    ],
)
def test_single_edit_is_corrected(add_item, run_search, query, expected):
    add_item("Budget 2027", body="annual бюджет")

    response = run_search(query)

    assert (response["correctedQuery"], len(list_items(response))) == (expected, 1)


def test_corrected_term_is_highlighted(add_item, run_search):
    add_item("Budget 2027")

    [item] = list_items(run_search("bugdet"))

    assert item["titleHighlights"] == [{"start": 0, "end": 6}]


def test_query_with_a_match_is_not_corrected(add_item, search_titles):
    add_item("Budget")
    add_item("Bugdet")

    assert search_titles("bugdet") == ["Bugdet"]


def test_correction_never_comes_from_an_unreadable_item(add_item, run_search):
    add_item("Merger", acl={})

    assert run_search("megrer")["correctedQuery"] is None


def test_misspelling_in_an_unreadable_item_does_not_prevent_correction(add_item, run_search):
    add_item("Budget")
    add_item("Bugdet", acl={})

    assert run_search("bugdet")["correctedQuery"] == "budget"


def test_term_hidden_only_by_a_filter_is_not_corrected(add_item, search_titles):
    add_item("Lease", app_id="chat")
    add_item("Leave")

    assert search_titles("lease", apps=["mail"]) == []


def test_number_is_not_corrected(add_item, search_titles):
    add_item("Invoice 4417")

    assert search_titles("4471") == []


def test_correction_that_matches_with_the_other_terms_is_chosen(add_item, run_search):
    add_item("Leave")
    add_item("Leave")
    add_item("Leeds lease")

    assert run_search("leeds leaxe")["correctedQuery"] == "leeds lease"
