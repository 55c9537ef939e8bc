"""Resolves a user's filters against the caller, the clock and the phone's time zone."""

from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from ninefold.accounts.schemas import Caller
from ninefold.catalogue.apps import ITEM_TYPES_BY_APP, list_app_ids
from ninefold.groups.principals import derive_person_id
from ninefold.search.schemas import DateRange, SearchFilters
from ninefold.search_index.criteria import IndexFilter

RELATIVE_RANGES = {
    DateRange.LAST_7_DAYS: timedelta(days=7),
    DateRange.LAST_30_DAYS: timedelta(days=30),
}
# A day within these bounds converts to UTC from any time zone without overflowing.
EARLIEST_DATE = date.min + timedelta(days=1)
LATEST_DATE = date.max - timedelta(days=1)


def build_index_filter(caller: Caller, filters: SearchFilters, time_zone: str) -> IndexFilter:
    modified_from = modified_to = None
    if filters.date_range in RELATIVE_RANGES:
        modified_from = datetime.now(UTC) - RELATIVE_RANGES[filters.date_range]
    elif filters.date_range is DateRange.CUSTOM:
        modified_from = _combine_date(filters.from_date, time.min, time_zone)
        # When clocks go back at midnight, the day ends at the second 23:59.
        modified_to = _combine_date(filters.to_date, time.max.replace(fold=1), time_zone)

    app_ids = [
        app_id
        for app_id in list_app_ids(caller.role)
        if (not filters.app_ids or app_id in filters.app_ids)
        and (filters.item_type is None or filters.item_type in ITEM_TYPES_BY_APP[app_id])
    ]
    is_mine = filters.owned_by_me
    return IndexFilter(
        app_ids=app_ids,
        contact_ids=filters.contact_ids,
        owner_id=derive_person_id(caller.organisation_id, caller.email) if is_mine else None,
        item_type=filters.item_type,
        modified_from=modified_from,
        modified_to=modified_to,
    )


def _combine_date(day: date | None, time_of_day: time, time_zone: str) -> datetime | None:
    if day is None:
        return None
    bounded_day = min(max(day, EARLIEST_DATE), LATEST_DATE)
    return datetime.combine(bounded_day, time_of_day, ZoneInfo(time_zone)).astimezone(UTC)
