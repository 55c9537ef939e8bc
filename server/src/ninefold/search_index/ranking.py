"""Finds each app's best matches while reading as little of the index as it can.

GIN finds every match before it returns one, so a LIMIT does not make a common term cheap. The
newest months are scanned first instead. If they hold enough matches, an older item can reach the
page only through a better title, so only titles are scanned further back. If not, a longer period
is scanned. The result is always that of one scan of everything.
"""

from math import ceil

from ninefold.catalogue.apps import AppId
from ninefold.search_index.criteria import Criteria, Tier, build_tier_index_query
from ninefold.search_index.periods import build_period_query
from ninefold.search_index.reader import IndexReader, ScanResult

MAX_MATCH_COUNT = 100
# A term in fewer items than this is quicker to scan whole than in two steps.
MIN_WINDOWED_ITEM_COUNT = 50_000
FIRST_WINDOW_MONTH_COUNT = 2
# The next window is this much longer than the match rate so far suggests.
WINDOW_MARGIN = 1.5


def rank_matches(
    reader: IndexReader, criteria: Criteria, *, is_tiered: bool, row_limit: int
) -> dict[AppId, ScanResult]:
    """Return each app's first `row_limit` matches. Counts stop soon after what a page needs."""
    count_limit = max(MAX_MATCH_COUNT, row_limit + 1)
    months = reader.get_month_range(criteria)
    results: dict[AppId, ScanResult] = {}
    is_rare = any(
        expanded.estimated_item_count < MIN_WINDOWED_ITEM_COUNT
        for expanded in criteria.required_clauses
    )
    first_month_count = len(months) if is_rare else FIRST_WINDOW_MONTH_COUNT
    month_counts = dict.fromkeys(criteria.filter.app_ids, first_month_count)
    title_queries: dict[AppId, str] = {}

    while month_counts or title_queries:
        window_queries = {
            app_id: _build_window_query(months, month_count)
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
            if window_query is None:
                continue
            if result.match_count < count_limit:
                growth = WINDOW_MARGIN * count_limit / max(result.match_count, 1)
                month_counts[app_id] = ceil(month_count * growth)
            elif is_tiered and (worst_tier := result.best_matches[-1].tier) > Tier.EXACT_TITLE:
                title_queries[app_id] = build_tier_index_query(criteria, Tier(worst_tier - 1))
    return results


def _build_window_query(months: range, month_count: int) -> str | None:
    """Return the tsquery for the last `month_count` of `months`, or None to scan them all."""
    return build_period_query(months[-month_count:]) if month_count < len(months) else None
