"""Finds each app's best matches while reading as little of the index as it can.

GIN finds every match before it returns one, so a LIMIT does not make a common term cheap. The
newest months are scanned first instead. If they hold enough matches, an older item can reach the
page only through a better title, so only titles are scanned further back. If not, a longer period
is scanned. The result is always that of one scan of everything.
"""

from collections.abc import Iterable
from math import ceil

from ninefold.catalogue.apps import AppId
from ninefold.search_index.criteria import Criteria, Tier, build_tier_index_query
from ninefold.search_index.periods import build_period_query
from ninefold.search_index.reader import IndexReader, ScanResult
from ninefold.search_index.statistics import estimate_match_share

MAX_MATCH_COUNT = 100
# The first window is sized to hold about this many matches, readable or not.
FIRST_WINDOW_CANDIDATE_COUNT = 1_000
TYPICAL_HISTORY_MONTH_COUNT = 60
# The newest month may have only begun.
MIN_WINDOW_MONTH_COUNT = 2
# The next window is this much longer than the match rate so far suggests.
WINDOW_MARGIN = 1.5


def rank_matches(
    reader: IndexReader, criteria: Criteria, *, is_tiered: bool, row_limit: int
) -> dict[AppId, ScanResult]:
    """Return each app's first `row_limit` matches. Counts stop soon after what a page needs."""
    count_limit = max(MAX_MATCH_COUNT, row_limit + 1)
    month_ranges = reader.get_month_ranges(criteria.filter)
    month_counts = _estimate_month_counts(reader, criteria, month_ranges)
    results: dict[AppId, ScanResult] = {}
    title_queries: dict[AppId, str] = {}

    while month_counts or title_queries:
        window_queries = {
            app_id: build_period_query(month_ranges[app_id][-month_count:])
            for app_id, month_count in month_counts.items()
        }
        scan_results = reader.find_matches(
            criteria,
            window_queries | title_queries,
            is_tiered=is_tiered,
            row_limit=row_limit,
            count_limit=count_limit,
        )
        for app_id in title_queries:
            matches = {*results[app_id].best_matches, *scan_results[app_id].best_matches}
            results[app_id].best_matches = sorted(matches)[:row_limit]

        title_queries = {}
        for app_id, window_query in window_queries.items():
            result = results[app_id] = scan_results[app_id]
            month_count = month_counts.pop(app_id)
            if window_query is None or month_count >= len(month_ranges[app_id]):
                continue
            if result.match_count < count_limit:
                growth = WINDOW_MARGIN * count_limit / max(result.match_count, 1)
                month_counts[app_id] = ceil(month_count * growth)
            elif is_tiered and (worst_tier := result.best_matches[-1].tier) > Tier.EXACT_TITLE:
                title_queries[app_id] = build_tier_index_query(criteria, Tier(worst_tier - 1))
    return results


def _estimate_month_counts(
    reader: IndexReader, criteria: Criteria, app_ids: Iterable[AppId]
) -> dict[AppId, int]:
    """Return the length of each app's first window."""
    match_share = estimate_match_share(criteria, reader.statistics)
    month_counts = {}
    for app_id in app_ids:
        candidate_count = max(match_share * reader.statistics[app_id].estimated_item_count, 1)
        month_count = TYPICAL_HISTORY_MONTH_COUNT * FIRST_WINDOW_CANDIDATE_COUNT / candidate_count
        month_counts[app_id] = max(ceil(month_count), MIN_WINDOW_MONTH_COUNT)
    return month_counts
