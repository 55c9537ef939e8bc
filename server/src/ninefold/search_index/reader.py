"""Runs scans of the search index. Every scan is restricted to what one caller may read."""

import json
from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from datetime import datetime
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
from ninefold.search_index.periods import (
    build_period_query,
    get_month_index,
)
from ninefold.search_index.syntax import join_requirements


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
        self.newest_time: datetime = self._connection.execute(
            statements.BEGIN_READING, self._caller_parameters
        ).scalar_one()

    def get_month_range(self, criteria: Criteria) -> range:
        """Return the months in which a match of `criteria` can have been modified."""
        modified_from, modified_to = criteria.filter.modified_from, criteria.filter.modified_to
        last_month = get_month_index(min(self.newest_time, modified_to or self.newest_time))
        first_month = get_month_index(modified_from) if modified_from else 0
        return range(min(first_month, last_month), last_month + 1)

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
        record = self._build_record(criteria) | {
            "app_ids": list(restrictions),
            "restrictions": list(restrictions.values()),
        }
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
        records = [self._build_record(criteria) for criteria in criteria_list]
        parameters = self._build_parameters(records) | {"count_limit": count_limit}
        return list(self._connection.scalars(statements.COUNT_MATCHES, parameters))

    def find_sample_item_ids(self, index_filters: Sequence[IndexFilter]) -> list[str]:
        """Return the id of one item for each filter that selects any."""
        records = [self._build_record(Criteria([], index_filter)) for index_filter in index_filters]
        parameters = self._build_parameters(records)
        return list(self._connection.scalars(statements.SELECT_ANY_CANDIDATE, parameters))

    def _build_record(self, criteria: Criteria) -> dict[str, object]:
        queries = [build_index_query(criteria), build_period_query(self.get_month_range(criteria))]
        return {
            "app_ids": criteria.filter.app_ids,
            "index_query": join_requirements(filter(None, queries)),
            "modified_from": str(criteria.filter.modified_from or "-infinity"),
            "modified_to": str(criteria.filter.modified_to or "infinity"),
            "has_phrase": any(expanded.clause.is_phrase for expanded in criteria.clauses),
            "text_checks": [build_text_check(expanded) for expanded in criteria.clauses],
        }

    def _build_parameters(self, records: list[dict[str, object]]) -> dict[str, object]:
        return self._caller_parameters | {"criteria": json.dumps(records)}
