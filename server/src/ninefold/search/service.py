from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import datetime
from itertools import islice

from sqlalchemy.orm import Session

from ninefold.accounts.schemas import Caller
from ninefold.catalogue.apps import AppId
from ninefold.errors import ForbiddenError
from ninefold.items.access import list_readable_items
from ninefold.items.contacts import find_named_members, list_item_contacts
from ninefold.items.presentation import build_search_item
from ninefold.search.correction import suggest_queries
from ninefold.search.filters import build_index_filter
from ninefold.search.schemas import (
    SearchFilters,
    SearchGroup,
    SearchRequest,
    SearchResponse,
    SortOrder,
)
from ninefold.search_index.criteria import Criteria
from ninefold.search_index.expansion import ExpandedClause, expand_clauses
from ninefold.search_index.highlights import Highlighter
from ninefold.search_index.query import parse_query
from ninefold.search_index.ranking import MAX_MATCH_COUNT, rank_matches
from ninefold.search_index.reader import IndexReader, ScanResult
from ninefold.search_settings.service import get_app_order


@dataclass(frozen=True)
class NewMatchQuery:
    query: str
    filters: SearchFilters
    # Only items modified after this time count.
    since: datetime


@dataclass(frozen=True)
class _QueryResult:
    query: str
    clauses: list[ExpandedClause]
    # Only the apps that have a match.
    results_by_app: dict[AppId, ScanResult]


def search_items(session: Session, caller: Caller, request: SearchRequest) -> SearchResponse:
    if request.org_id is not None and request.org_id.lower() != str(caller.organisation_id):
        raise ForbiddenError("orgId is not the organisation of the access token.")
    reader = IndexReader(session, caller)
    result = _run_query(reader, request, request.q)
    if not result.results_by_app:
        for suggestion in suggest_queries(reader, request.q, result.clauses):
            corrected_result = _run_query(reader, request, suggestion)
            if corrected_result.results_by_app:
                return _build_response(reader, request, corrected_result)
    return _build_response(reader, request, result)


def count_new_matches(
    session: Session, caller: Caller, searches: Sequence[NewMatchQuery], time_zone: str
) -> list[int]:
    """Return the number of new matches of each search. 100 means more than 99."""
    reader = IndexReader(session, caller)
    clause_lists = [parse_query(search.query) for search in searches]
    all_clauses = [clause for clauses in clause_lists for clause in clauses]
    expansions = iter(expand_clauses(session, caller, all_clauses))

    criteria_by_index = {}
    for index, (search, clauses) in enumerate(zip(searches, clause_lists, strict=True)):
        expanded_clauses = list(islice(expansions, len(clauses)))
        if clauses:
            index_filter = build_index_filter(caller, search.filters, time_zone)
            first_new_time = search.since + datetime.resolution
            modified_from = max(first_new_time, index_filter.modified_from or first_new_time)
            index_filter = replace(index_filter, modified_from=modified_from)
            criteria_by_index[index] = Criteria(expanded_clauses, index_filter)

    counts = reader.count_matches(list(criteria_by_index.values()), MAX_MATCH_COUNT)
    counts_by_index = dict(zip(criteria_by_index, counts, strict=True))
    return [counts_by_index.get(index, 0) for index in range(len(searches))]


def _run_query(reader: IndexReader, request: SearchRequest, query: str) -> _QueryResult:
    clauses = expand_clauses(reader.session, reader.caller, parse_query(query))
    if not clauses:
        return _QueryResult(query, clauses, {})
    index_filter = build_index_filter(reader.caller, request.filters, request.time_zone)
    results = rank_matches(
        reader,
        Criteria(clauses, index_filter),
        is_tiered=request.sort is SortOrder.RELEVANCE,
        row_limit=request.offset + request.limit,
    )
    return _QueryResult(
        query, clauses, {app_id: result for app_id, result in results.items() if result.match_count}
    )


def _build_response(
    reader: IndexReader, request: SearchRequest, query_result: _QueryResult
) -> SearchResponse:
    session, caller = reader.session, reader.caller
    results_by_app = {
        app_id: result
        for app_id in get_app_order(session, caller)
        if (result := query_result.results_by_app.get(app_id))
        and result.match_count > request.offset
    }
    item_ids = [
        match.item_id
        for result in results_by_app.values()
        for match in result.best_matches[request.offset :]
    ]
    items = list_readable_items(session, caller, item_ids)
    members = find_named_members(session, caller.organisation_id, items)
    highlighter = Highlighter(query_result.clauses)
    page_items = [build_search_item(item, members, highlighter) for item in items]
    groups = [
        SearchGroup(
            app_id=app_id,
            match_count=min(result.match_count, MAX_MATCH_COUNT),
            has_more=result.match_count > request.offset + request.limit,
            items=[item for item in page_items if item.app_id == app_id],
        )
        for app_id, result in results_by_app.items()
    ]
    return SearchResponse(
        groups=groups,
        contacts=list_item_contacts(items, members),
        corrected_query=None if query_result.query == request.q else query_result.query,
    )
