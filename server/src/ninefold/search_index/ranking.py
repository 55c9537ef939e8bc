"""Finds each app's best matches while reading as little of the index as it can.

GIN finds every match before it returns one, so a LIMIT does not make a common term cheap. The
newest months are scanned first instead. If they hold enough matches, an older item can reach the
page only through a better title, so only titles are scanned further back. If not, a longer period
is scanned. The result is always that of one scan of everything.
"""

from math import ceil

from ninefold.catalogue.apps import AppId
from ninefold.search_index.criteria import Criteria, Tier, build_tier_index_query
from ninefold.search_index.periods import MAX_PERIOD_MONTH_COUNT, build_period_query
from ninefold.search_index.reader import IndexReader, Scan, ScanResult

MAX_MATCH_COUNT = 100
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
    window_lengths = dict.fromkeys(criteria.filter.app_ids, FIRST_WINDOW_MONTH_COUNT)
    title_scans: list[Scan] = []

    while window_lengths or title_scans:
        window_scans = [
            Scan(app_id, _build_window_query(months, month_count))
            for app_id, month_count in window_lengths.items()
        ]
        scan_results = reader.find_matches(
            criteria,
            title_scans + window_scans,
            is_tiered=is_tiered,
            row_limit=row_limit,
            count_limit=count_limit,
        )
        for scan in title_scans:
            result = results[scan.app_id]
            matches = {*result.best_matches, *scan_results[scan.app_id].best_matches}
            result.best_matches = sorted(matches)[:row_limit]

        title_scans = []
        for scan in window_scans:
            result = results[scan.app_id] = scan_results[scan.app_id]
            month_count = window_lengths.pop(scan.app_id)
            if scan.restriction is None:
                continue
            if result.match_count < count_limit:
                growth = WINDOW_MARGIN * count_limit / max(result.match_count, 1)
                window_lengths[scan.app_id] = ceil(month_count * growth)
            elif is_tiered and (worst_tier := result.best_matches[-1].tier) > Tier.EXACT_TITLE:
                tier_query = build_tier_index_query(criteria, Tier(worst_tier - 1))
                title_scans.append(Scan(scan.app_id, tier_query))
    return results


def _build_window_query(months: range, month_count: int) -> str | None:
    """Return the tsquery for the last `month_count` of `months`, or None to scan them all."""
    if month_count >= min(len(months), MAX_PERIOD_MONTH_COUNT):
        return None
    return build_period_query(months[-month_count:])
