"""Statistics of each app's entries, and the estimates that select how to scan them.

No estimate affects a result: a wrong one only makes a search slower.
"""

import math
from collections import defaultdict
from collections.abc import Mapping, Sequence
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import delete, func
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from ninefold.items.models import Item
from ninefold.search_index.criteria import Criteria
from ninefold.search_index.models import IndexState

TYPICAL_CONTACT_SHARE = 0.02


class AppStatistics(NamedTuple):
    newest_time: datetime
    estimated_item_count: int


def record_items(session: Session, organisation_id: UUID, items: Sequence[Item]) -> None:
    times_by_app = defaultdict(list)
    for item in items:
        times_by_app[item.app_id].append(item.modified_at)
    statement = insert(IndexState).values(
        [
            (organisation_id, app_id, max(times), len(times))
            for app_id, times in times_by_app.items()
        ]
    )
    added = statement.excluded
    session.execute(
        statement.on_conflict_do_update(
            index_elements=[IndexState.organisation_id, IndexState.app_id],
            set_={
                "newest_time": func.greatest(IndexState.newest_time, added.newest_time),
                "estimated_item_count": IndexState.estimated_item_count
                + added.estimated_item_count,
            },
        )
    )


def clear_statistics(session: Session, organisation_id: UUID) -> None:
    session.execute(delete(IndexState).filter_by(organisation_id=organisation_id))


def estimate_match_share(criteria: Criteria, statistics: Mapping[str, AppStatistics]) -> float:
    """Estimate the share of the organisation's items that match, readable or not, at any date."""
    total_item_count = sum(app.estimated_item_count for app in statistics.values())
    term_share = math.prod(
        min(item_count / max(total_item_count, 1), 1)
        for expanded in criteria.required_clauses
        for item_count in expanded.estimated_item_counts
    )
    has_contact_filter = criteria.filter.contact_ids or criteria.filter.owner_id
    return term_share * TYPICAL_CONTACT_SHARE if has_contact_filter else term_share
