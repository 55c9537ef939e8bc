"""Compares /search with the reference matcher on seeded random items and queries."""

import random
from datetime import date, timedelta

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from ninefold.groups.principals import derive_person_id
from ninefold.groups.service import replace_directory_groups, replace_source_group
from tests.fixtures.items import DEFAULT_MODIFIED_AT, build_item
from tests.search.reference_matcher import QueryPart, get_tier, is_readable, passes_filters

WORDS = ["plan", "budget", "plans", "planet", "it", "planning", "item", "budgets", "fly", "flies"]
QUERY_WORDS = [*WORDS, "pl", "pla", "plann", "bud", "i", "quinn", "qui", "budgeting"]
MISSPELT_WORDS = ["bugdet", "plnas", "planer", "flied", "itme", "quin"]
COMMON_SETTINGS = settings(
    derandomize=True, deadline=None, database=None, suppress_health_check=list(HealthCheck)
)
CALLER = {"email": "caller@example.com", "name": "Pat Quinn"}
PEOPLE = [CALLER, {"email": "a@partner.example", "name": "Planet Ltd"}, {"name": "Bud Fly"}]


def generate_item(rng):
    """Most items are recent mail, so that some queries have over 100 matches in two months."""

    def generate_text(min_count, max_count):
        weights = [1 / rank for rank in range(1, len(WORDS) + 1)]
        return " ".join(rng.choices(WORDS, weights, k=rng.randint(min_count, max_count)))

    return build_item(
        generate_text(1, 3) if rng.random() < 0.06 else "Note",
        body=generate_text(0, 8),
        app_id=rng.choices(["mail", "chat"], [9, 1])[0],
        type=rng.choices(["message", "file"], [4, 1])[0],
        owner=rng.choice(PEOPLE),
        participants=rng.sample(PEOPLE, rng.randint(0, 1)),
        modified_at=DEFAULT_MODIFIED_AT - timedelta(days=int(1500 * rng.random() ** 3)),
        acl={
            "organisation": rng.random() < 0.4,
            "emails": [rng.choice([CALLER["email"], "b@example.com", "c@example.com"])],
            "source_groups": [rng.choice(["channel", "finance", "board"])],
            "directory_groups": [rng.choice(["channel", "finance", "board"])],
        },
    )


def build_query_strategy(words):
    def build_part_strategy(is_excluded):
        word = st.sampled_from(words)
        word_lists = st.lists(word, min_size=1, max_size=1) | st.lists(word, min_size=1, max_size=3)
        return st.builds(QueryPart, word_lists, st.booleans(), is_excluded)

    return st.builds(
        lambda first_part, other_parts: [first_part, *other_parts],
        build_part_strategy(st.just(False)),
        st.lists(build_part_strategy(st.booleans()), max_size=2),
    )


FILTERS = st.just({}) | st.fixed_dictionaries(
    {},
    optional={
        "apps": st.sampled_from([["mail"], ["chat"], ["mail", "chat"]]),
        "type": st.sampled_from(["message", "file"]),
        "contacts": st.sets(st.sampled_from([CALLER["email"], "a@partner.example"]), min_size=1),
        "from": st.dates(date(2022, 1, 1), date(2025, 11, 30)),
        "to": st.dates(date(2025, 11, 30), date(2026, 4, 1)),
        "mine": st.booleans(),
    },
)


def format_query(parts):
    # The full stop is not a term, and brings a one-letter query up to the minimum length.
    return f"{' '.join(map(str, parts))} ."


@pytest.fixture
def items_by_id(write_items):
    rng = random.Random(1)
    items = [generate_item(rng) for _ in range(1200)]
    return {
        str(result.item_id): item for result, item in zip(write_items(*items), items, strict=True)
    }


@pytest.fixture
def search_as_caller(session, source, create_member, run_search):
    caller = create_member(CALLER["email"], CALLER["name"])
    replace_source_group(session, source, "channel", [caller.email])
    replace_directory_groups(session, source.organisation_id, {caller.email: ["finance"]})
    session.commit()

    def get_response(parts, filters, **paging):
        emails = filters.get("contacts", [])
        contact_ids = [str(derive_person_id(source.organisation_id, email)) for email in emails]
        parameters = filters | paging | {"contacts": contact_ids}
        return run_search(format_query(parts), caller=caller, **parameters)

    return get_response


@settings(COMMON_SETTINGS, max_examples=200)
@given(
    parts=build_query_strategy(QUERY_WORDS),
    filters=FILTERS,
    limit=st.sampled_from([1, 5, 50]),
    offset=st.sampled_from([0, 0, 5, 120]),
    sort=st.sampled_from(["relevance", "newest"]),
    estimated_item_count=st.sampled_from([1_000_000, 0]),
)
def test_search_agrees_with_the_reference_matcher(
    items_by_id,
    search_as_caller,
    set_estimated_item_counts,
    parts,
    filters,
    limit,
    offset,
    sort,
    estimated_item_count,
):
    set_estimated_item_counts(estimated_item_count)
    matches = sorted(
        (tier if sort == "relevance" else 0, -item.modified_at.timestamp(), item_id)
        for item_id, item in items_by_id.items()
        if is_readable(item, CALLER["email"], "channel", "finance")
        and passes_filters(item, filters, CALLER["email"])
        and (tier := get_tier(parts, item)) is not None
    )
    expected = [
        (app_id, min(len(ids), 100), len(ids) > offset + limit, ids[offset : offset + limit])
        for app_id in ("mail", "chat")
        if (ids := [item_id for *_, item_id in matches if items_by_id[item_id].app_id == app_id])
        and len(ids) > offset
    ]

    response = search_as_caller(parts, filters, limit=limit, offset=offset, sort=sort)

    assert expected == [
        (group["appId"], group["matchCount"], group["hasMore"], [i["id"] for i in group["items"]])
        for group in response["groups"]
    ]


@settings(COMMON_SETTINGS, max_examples=60)
@given(
    parts=build_query_strategy(MISSPELT_WORDS + QUERY_WORDS),
    filters=FILTERS,
    suffix=st.sampled_from(["", "s", "ed", "x"]),
    day_offset=st.integers(-100, 200),
)
def test_unreadable_item_never_changes_the_response(
    items_by_id, add_item, search_as_caller, parts, filters, suffix, day_offset
):
    expected = search_as_caller(parts, filters)
    text = " ".join(word + suffix for part in parts for word in part.words)

    add_item(
        text,
        body=text,
        owner=CALLER | {"name": text},
        participants=[{"email": "a@partner.example", "name": text}],
        modified_at=DEFAULT_MODIFIED_AT + timedelta(days=day_offset),
        acl={"emails": ["b@example.com"], "source_groups": ["finance"]},
    )

    assert search_as_caller(parts, filters) == expected
