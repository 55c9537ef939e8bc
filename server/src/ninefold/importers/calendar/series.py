"""Turns the events that share a UID into one item."""

import html
import re
from collections.abc import Iterator
from datetime import date, datetime, timedelta, tzinfo
from typing import Any

from icalendar import Component, vCalAddress, vDDDTypes, vRecur

from ninefold.catalogue.apps import AppId, ItemType
from ninefold.importers.records import ImportedItem, ImportedPerson
from ninefold.importers.times import assume_utc
from ninefold.media.text import html_to_text

_HTML_TAG = re.compile(r"</[a-z]+\d?>|<br\s*/?>", re.IGNORECASE)
_UNIT_BY_FREQUENCY = {"DAILY": "day", "WEEKLY": "week", "MONTHLY": "month", "YEARLY": "year"}


def convert_series(
    external_id: str, events: list[Component], zone: tzinfo, app_id: AppId
) -> ImportedItem:
    """Describe the main event, followed by what each edited occurrence changes."""
    main_event, *occurrences = sorted(events, key=_get_sort_key)
    title = get_text(main_event, "SUMMARY")
    details = _list_details(main_event)
    sections = [[_describe_schedule(main_event, zone), *details]]
    for occurrence in occurrences:
        texts = [get_text(occurrence, "SUMMARY"), *_list_details(occurrence)]
        changes = [text for text in texts if text not in (title, *details)]
        sections.append([f"Changed: {_describe_schedule(occurrence, zone)}", *changes])
    return ImportedItem(
        external_id=external_id,
        app_id=app_id,
        type=ItemType.EVENT,
        title=title or "(no title)",
        body="\n\n".join("\n".join(filter(None, lines)) for lines in sections),
        owner=next(_get_people(main_event, "ORGANIZER"), None),
        participants=[person for event in events for person in _get_people(event, "ATTENDEE")],
        modified_at=max(filter(None, map(_get_modified_time, events)), default=None),
        web_url=get_text(main_event, "URL") or None,
        is_personal=any(map(is_private, events)),
    )


def get_text(event: Component, name: str) -> str:
    return "\n".join(str(value).strip() for value in _get_values(event, name))


def is_private(event: Component) -> bool:
    # RFC 5545, section 3.8.1.3: an unrecognised class is treated as PRIVATE.
    return get_text(event, "CLASS").upper() not in ("", "PUBLIC")


def _get_values(event: Component, name: str) -> list[Any]:
    value = event.get(name, [])
    return value if isinstance(value, list) else [value]


def _get_sort_key(event: Component) -> tuple[bool, int]:
    """Order the latest revision of the main event first."""
    sequence = event.get("SEQUENCE")
    is_occurrence = "RECURRENCE-ID" in event
    return is_occurrence, -sequence if isinstance(sequence, int) and not is_occurrence else 0


def _get_date(event: Component, name: str) -> date | None:
    value = event.get(name)
    return value.dt if isinstance(value, vDDDTypes) and isinstance(value.dt, date) else None


def _get_local_date(event: Component, name: str, zone: tzinfo) -> date | None:
    value = _get_date(event, name)
    if isinstance(value, datetime) and value.tzname() == "UTC":
        return value.astimezone(zone)
    return value


def _get_modified_time(event: Component) -> datetime | None:
    time = _get_date(event, "LAST-MODIFIED") or _get_date(event, "DTSTAMP")
    return assume_utc(time) if isinstance(time, datetime) else None


def _get_people(event: Component, name: str) -> Iterator[ImportedPerson]:
    for address in _get_values(event, name):
        if isinstance(address, vCalAddress):
            # An unquoted "CN=Quinn, Pat" is parsed as a list.
            common_name = address.params.get("CN", "")
            name_parts = common_name if isinstance(common_name, list) else [common_name]
            yield ImportedPerson(",".join(name_parts), address.email)


def _list_details(event: Component) -> list[str]:
    # DESCRIPTION is plain text by the standard, but Google Calendar and others put HTML in it.
    description = get_text(event, "DESCRIPTION") or get_text(event, "X-ALT-DESC")
    if _HTML_TAG.search(description):
        description = html_to_text(description.replace("\n", "<br>"))
    else:
        description = re.sub(r"&#?\w+;", lambda match: html.unescape(match[0]), description)
    return [get_text(event, "LOCATION"), description]


def _describe_schedule(event: Component, zone: tzinfo) -> str:
    """Return a line such as "Mon 4 January 2027, 09:00 to 09:30 CET · Repeats every week"."""
    status = "Cancelled" if get_text(event, "STATUS").upper() == "CANCELLED" else ""
    parts = [_describe_period(event, zone), _describe_recurrence(event), status]
    return " · ".join(filter(None, parts))


def _describe_period(event: Component, zone: tzinfo) -> str:
    start, end = _get_local_date(event, "DTSTART", zone), _get_local_date(event, "DTEND", zone)
    if start is None:
        return ""
    if not isinstance(start, datetime):
        # The end of an all-day event is exclusive.
        last_day = date.fromordinal(end.toordinal()) - timedelta(days=1) if end else start
        return _format_day(start) + (f" to {_format_day(last_day)}" if last_day > start else "")
    period = f"{_format_day(start)}, {start:%H:%M}"
    if isinstance(end, datetime) and end.tzinfo == start.tzinfo and end > start:
        end_day = "" if end.date() == start.date() else f"{_format_day(end)}, "
        period += f" to {end_day}{end:%H:%M}"
    zone_name = start.tzname() or event["DTSTART"].params.get("TZID", "")
    return f"{period} {zone_name}".strip()


def _format_day(day: date) -> str:
    return f"{day:%a} {day.day} {day:%B %Y}"


def _describe_recurrence(event: Component) -> str:
    rule = event.get("RRULE")
    if not isinstance(rule, vRecur):
        return ""
    unit = _UNIT_BY_FREQUENCY.get(rule.get("FREQ", [""])[0])
    if unit is None:
        return "Repeats"
    interval = rule.get("INTERVAL", [1])[0]
    return f"Repeats every {unit}" if interval == 1 else f"Repeats every {interval} {unit}s"
