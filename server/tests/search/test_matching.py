import unicodedata

import pytest

from tests.fixtures.items import list_items


def get_highlighted_parts(item, field):
    return [item[field][span["start"] : span["end"]] for span in item[f"{field}Highlights"]]


@pytest.mark.parametrize("field", ["title", "body"])
@pytest.mark.parametrize(
    ("text", "query"),
    [
        ("Q3_budget-final.xlsx", "budget"),
        ("Printer fault OPS-4417", "OPS-4417"),
        ("Printer fault OPS-4417", "ops 4417"),
        ("Printer fault OPS-4417", "4417"),
        ("Printer fault OPS-4417", "OPS-441"),
        ("Write to pat.quinn@example.com", "quinn"),
        ("Write to pat.quinn@example.com", "pat.quinn@example.com"),
        ("Re: budget for R&D", "Re: budget"),
        ("Re: budget for R&D", "R&D"),
        ("Budget - Q3", "Budget - Q3"),
        ("Invoice 12", "invoices"),
        ('Stand for a 27" monitor', '27" monitor stand'),
        ("To be or not to be", "to be or not"),
        ("Tomasz Wójcik of Łódź", "wojcik lodz"),
        ("Hauptstraße", "HAUPTSTRASSE"),
        ("ＢＵＤＧＥＴ", "budget"),
        ("예산 보고서", '"예산 보고"'),
        ("预算：第一季度", "预算：第一季度"),
        ("ｶﾞｽ料金", "ガス"),
        ("सभी मनुष्यों को", "मनुष्यों"),
    ],
)
def test_query_finds_text(add_item, run_search, field, text, query):
    add_item(**{field: text})

    response = run_search(query)

    assert (len(list_items(response)), response["correctedQuery"]) == (1, None)


@pytest.mark.parametrize("field", ["title", "body"])
@pytest.mark.parametrize(
    ("matching_text", "other_text", "query"),
    [
        ("IT policy", "Travel policy", "IT policy"),
        ("Modern art", "Office party", "art"),
        ("Contract sign-off", "Sign here, then log off", "sign-off"),
        ("Annual leave rules", "Leave the annual report", '"annual leave"'),
        ("Annual leave rules", "Leave the annual report", "“annual leave”"),
        ("Annual leave rules", "Leave the annual report", '"annual lea'),
        ("Annual leave rules", "Leave the annual report", '("annual leave")'),
        ("Annual leave rules", "Rules: annual sick leave", 'rules:"annual leave"'),
        ("Invoice 12", "Invoices", '"invoice"'),
        ("Budget final", "Budget draft", "budget -draft"),
        ("Budget final", "Budget drafts", "budget -draft"),
        ("Budget draft, first", "Budget first draft", 'budget -"first draft"'),
        ("提交预算报告", "预计结算", "预算"),
        ("提交预\n算报告", "不要干预。算了", "预算"),
        ("의사 소견", "나의 사랑", "의사"),
        ("인사 발령", "인상 안내", "인사"),
    ],
)
def test_query_separates_similar_texts(
    add_item, run_search, field, matching_text, other_text, query
):
    expected = add_item(**{field: matching_text})
    add_item(**{field: other_text})

    assert [item["id"] for item in list_items(run_search(query))] == [str(expected.item_id)]


def test_every_prefix_of_three_letters_or_more_matches(add_item, search_titles):
    add_item("Deck", body="Sales presentation")

    results = [search_titles("presentation"[:length]) for length in range(3, 13)]

    assert results == [["Deck"]] * 10


def test_prefix_of_two_letters_matches_only_titles(add_item, search_titles):
    add_item("Presentation")
    add_item("Deck", body="Presentation")

    assert search_titles("pr") == ["Presentation"]


def test_only_the_last_term_is_a_prefix(add_item, search_titles):
    add_item("Sales presentation")

    assert search_titles("sal presentation") == []


def test_prefix_with_many_completions_finds_the_last_one(add_item, search_titles):
    add_item("Many", body=" ".join(f"code{number:03}" for number in range(100)))
    add_item("Last", body="code999")

    assert sorted(search_titles("code")) == ["Last", "Many"]


@pytest.mark.parametrize(
    ("text", "query", "expected"),
    [
        ("Réunion équipe", "reunion", "Réunion"),
        (unicodedata.normalize("NFD", "Le café ouvre"), "café", "cafe\u0301"),
        ("The bud\u00adget is final", "budget", "bud\u00adget"),
        ("Groß ﬁnal budget", "budget", "budget"),
        ("请在周五前提交预算报告", "预算", "预算"),
        ("金曜日までに予算データを提出", "データ", "データ"),
        ("금요일까지 예산을 제출하세요", "예산", "예산"),
        (unicodedata.normalize("NFD", "새 예산을"), "예산", unicodedata.normalize("NFD", "예산")),
        ("กรุณาส่งงบประมาณภายในวันศุกร์", "งบประมาณ", "งบประมาณ"),
        ("🎉 budget agreed", "budget", "budget"),
        ("Sales presentation", "pres", "presentation"),
        ("Invoice 12", "invoices", "Invoice"),
        ("Leave early. Annual  leave rules", '"annual leave"', "Annual  leave"),
    ],
)
def test_title_highlight_covers_the_matched_word(add_item, run_search, text, query, expected):
    add_item(text)

    [item] = list_items(run_search(query))

    assert get_highlighted_parts(item, "title") == [expected]


def test_terms_may_match_in_different_fields(add_item, search_titles):
    add_item("Budget", body="Leeds", owner={"name": "Pat Quinn"}, participants=[{"name": "Li Wei"}])

    assert search_titles("budget leeds quinn wei") == ["Budget"]


def test_phrase_does_not_span_title_and_body(add_item, search_titles):
    add_item("Annual", body="Leave")

    assert search_titles('"annual leave"') == []


@pytest.mark.parametrize("query", ["reyes", '"daniel reyes"', "daniel rey"])
def test_account_name_matches_items_written_before_the_account(
    add_item, create_member, search_titles, query
):
    add_item("Budget", owner={"email": "dr@example.com", "name": "dr@example.com"})
    create_member("dr@example.com", "Daniel Reyes")

    assert search_titles(query) == ["Budget"]


def test_phrase_is_highlighted_at_the_end_of_a_long_document(add_item, run_search):
    add_item(body="leave annual report " * 45_000 + "about annual leave today")

    [item] = list_items(run_search('"annual leave"'))

    assert get_highlighted_parts(item, "snippet") == ["annual leave"]


@pytest.mark.parametrize(
    ("query", "expected"),
    [("слово69999", ["Glossary"]), ("absent", []), ("glossary -слово69999", [])],
)
def test_document_with_more_terms_than_a_tsvector_holds_matches_exactly(
    add_item, search_titles, query, expected
):
    add_item("Glossary", body=" ".join(f"слово{number:05}" for number in range(70_000)))

    assert search_titles(query) == expected


@pytest.mark.parametrize(
    ("language", "title", "query"),
    [
        ("german", "Vertrag", "Verträgen"),
        ("french", "Contrat signé", "signées"),
        ("portuguese", "Informação", "informações"),
        ("russian", "Новый", "новая"),
        ("spanish", "Presentación", "presentaciones"),
    ],
)
def test_stemming_follows_the_organisation_language(
    session, organisation, add_item, search_titles, language, title, query
):
    organisation.language = language
    session.commit()
    add_item(title)

    assert search_titles(query) == [title]


@pytest.mark.parametrize(
    "query", ["--", '""', "-budget", "🎉🎉", "':* & !(", "\\\\", "%_", "a\x00b"]
)
def test_query_without_a_matching_term_finds_nothing(add_item, search_titles, query):
    add_item("Report")

    assert search_titles(query) == []
