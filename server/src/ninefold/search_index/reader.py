"""Runs scans of the search index. Every scan is restricted to what one caller may read."""

import json
from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from datetime import UTC, datetime
from typing import NamedTuple

from sqlalchemy.orm import Session

from ninefold.accounts.schemas import Caller
from ninefold.catalogue.apps import AppId
from ninefold.groups.principals import build_caller_parameters
from ninefold.search_index import statements
from ninefold.search_index.criteria import (
    Criteria,
    IndexFilter,
    build_index_query,
    build_text_check,
    build_tier_tests,
)
from ninefold.search_index.periods import build_period_query, get_month_index
from ninefold.search_index.statistics import AppStatistics

EARLIEST_TIME = datetime.min.replace(tzinfo=UTC)


class Match(NamedTuple):
    """Sorts in result order."""

    tier: int
    negated_timestamp: float
    item_id: str


@dataclass
class ScanResult:
    match_count: int = 0
    best_matches: list[Match] = field(default_factory=list)


class IndexReader:
    def __init__(self, session: Session, caller: Caller) -> None:
        self.session = session
        self.caller = caller
        self._connection = session.connection()
        self._caller_parameters = build_caller_parameters(caller)
        rows = self._connection.execute(statements.BEGIN_READING, self._caller_parameters).all()
        self.statistics = {
            app_id: AppStatistics(newest_time, item_count)
            for app_id, newest_time, item_count, *_ in rows
        }

    def get_month_ranges(self, index_filter: IndexFilter) -> dict[AppId, range]:
        """Return the apps that can have a match, each with the months in which it can."""
        start = index_filter.modified_from or EARLIEST_TIME
        month_ranges = {}
        for app_id in filter(self.statistics.get, index_filter.app_ids):
            newest_time = self.statistics[app_id].newest_time
            end = min(newest_time, index_filter.modified_to or newest_time)
            if start <= end:
                month_ranges[app_id] = range(get_month_index(start), get_month_index(end) + 1)
        return month_ranges

    def find_matches(
        self,
        criteria: Criteria,
        restrictions: Mapping[AppId, str | None],
        *,
        is_tiered: bool,
        row_limit: int,
        count_limit: int,
    ) -> dict[str, ScanResult]:
        """Scan each app in `restrictions`, narrowed by its tsquery if it has one."""
        record = _build_record(criteria, restrictions)
        limits = {"is_tiered": is_tiered, "row_limit": row_limit, "count_limit": count_limit}
        parameters = self._build_parameters([record]) | build_tier_tests(criteria) | limits
        rows = self._connection.execute(statements.SELECT_MATCHES, parameters).all()

        results: dict[str, ScanResult] = {app_id: ScanResult() for app_id in restrictions}
        for app_id, match_count, *match_fields in rows:
            results[app_id].match_count = match_count
            results[app_id].best_matches.append(Match(*match_fields))
        return results

    def count_matches(self, criteria_list: Sequence[Criteria], count_limit: int) -> list[int]:
        """Return the number of matches of each criteria in all its apps, up to `count_limit`."""
        records = [self._build_whole_scan_record(criteria) for criteria in criteria_list]
        parameters = self._build_parameters(records) | {"count_limit": count_limit}
        return list(self._connection.scalars(statements.COUNT_MATCHES, parameters))

    def find_sample_item_ids(self, index_filters: Sequence[IndexFilter]) -> list[str]:
        """Return the id of one item for each filter that selects any."""
        records = [
            self._build_whole_scan_record(Criteria([], index_filter))
            for index_filter in index_filters
        ]
        parameters = self._build_parameters(records)
        return list(self._connection.scalars(statements.SELECT_ANY_CANDIDATE, parameters))

    def _build_whole_scan_record(self, criteria: Criteria) -> dict[str, object]:
        period_queries = {
            app_id: build_period_query(months)
            for app_id, months in self.get_month_ranges(criteria.filter).items()
        }
        return _build_record(criteria, period_queries)

    def _build_parameters(self, records: list[dict[str, object]]) -> dict[str, object]:
        return self._caller_parameters | {"criteria": json.dumps(records)}


def _build_record(
    criteria: Criteria, restrictions: Mapping[AppId, str | None]
) -> dict[str, object]:
    """Return one element of a statement's `:criteria`."""
    return {
        "app_ids": list(restrictions),
        "restrictions": list(restrictions.values()),
        "index_query": build_index_query(criteria),
        "modified_from": str(criteria.filter.modified_from or "-infinity"),
        "modified_to": str(criteria.filter.modified_to or "infinity"),
        "has_phrase": any(expanded.clause.is_phrase for expanded in criteria.clauses),
        "text_checks": [build_text_check(expanded) for expanded in criteria.clauses],
    }
