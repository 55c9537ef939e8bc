"""Imports iCalendar files, one item an event or a recurring series."""

import hashlib
import re
from collections import defaultdict
from collections.abc import Iterator
from datetime import UTC, tzinfo
from functools import partial
from typing import BinaryIO
from zoneinfo import ZoneInfo

from icalendar import Component

from ninefold.importers.calendar.series import convert_series, get_text, is_private
from ninefold.importers.conversion import normalise_line_breaks
from ninefold.importers.errors import describe_error
from ninefold.importers.records import (
    ExcludedRecord,
    FailedRecord,
    ImportInput,
    ReadOptions,
    Record,
    SkippedRecord,
)
from ninefold.importers.tree import TreeFile, walk_tree
from ninefold.media.text import decode_text
from ninefold.schemas import validate_time_zone

_SUFFIXES = frozenset({".ics", ".ical", ".icalendar"})
_EVENT_START = re.compile(r"^(?=BEGIN:VEVENT)", re.IGNORECASE | re.MULTILINE)
_EVENT_END = re.compile(r"^END:VEVENT", re.IGNORECASE | re.MULTILINE)
_CALENDAR_END = re.compile(r"^END:VCALENDAR", re.IGNORECASE | re.MULTILINE)
_TIME_ZONE_NAME = re.compile(r"^X-WR-TIMEZONE:(\S+)", re.MULTILINE)
_LINE_FOLD = re.compile(rb"\r?\n[ \t]")
_PRIVATE_CAUSE = "private event, and the ACL is not a single --acl-email"


def list_calendar_inputs(options: ReadOptions) -> Iterator[ImportInput | SkippedRecord]:
    for entry in walk_tree(options.path):
        if not isinstance(entry, TreeFile):
            yield entry
        elif entry.path == options.path or entry.path.suffix.lower() in _SUFFIXES:
            yield ImportInput(entry, partial(_read_calendar, entry.name, options))
        else:
            yield ExcludedRecord(entry.name, "not an .ics file")


def _read_calendar(file_name: str, options: ReadOptions, stream: BinaryIO) -> Iterator[Record]:
    """Parse each event alone, so that a malformed one does not fail the whole calendar."""
    # Lines are folded by bytes, also inside a character, so they are joined before decoding.
    text = normalise_line_breaks(decode_text(_LINE_FOLD.sub(b"", stream.read())))
    if text.strip() and not _CALENDAR_END.search(text):
        yield FailedRecord(file_name, "not a complete iCalendar file: END:VCALENDAR is missing")
    events_by_id: dict[str, list[Component]] = defaultdict(list)
    for number, event_text in enumerate(_EVENT_START.split(text)[1:], start=1):
        try:
            event = _parse_event(event_text)
            events_by_id[_get_external_id(event)].append(event)
        except ValueError as error:
            yield FailedRecord(f"{file_name}, event {number}", describe_error(error))
    zone = _get_time_zone(text)
    for external_id, events in events_by_id.items():
        yield _read_series(f"{file_name}, UID {external_id}", external_id, events, zone, options)


def _get_time_zone(calendar_text: str) -> tzinfo:
    """Return the zone in which to show UTC times, which Google Calendar exports for most events."""
    match = _TIME_ZONE_NAME.search(calendar_text)
    try:
        return ZoneInfo(validate_time_zone(match[1])) if match else UTC
    except ValueError:
        return UTC


def _parse_event(event_text: str) -> Component:
    end_match = _EVENT_END.search(event_text)
    if end_match is None:
        raise ValueError("END:VEVENT is missing")
    return Component.from_ical(event_text[: end_match.end()])


def _get_external_id(event: Component) -> str:
    return get_text(event, "UID") or hashlib.sha256(event.to_ical()).hexdigest()


def _read_series(
    name: str, external_id: str, events: list[Component], zone: tzinfo, options: ReadOptions
) -> Record:
    if not options.has_single_reader:
        is_series_private = any(
            is_private(event) and "RECURRENCE-ID" not in event for event in events
        )
        events = [event for event in events if not is_private(event)]
        if is_series_private or not events:
            return ExcludedRecord(name, _PRIVATE_CAUSE, external_id)
    try:
        return convert_series(external_id, events, zone, options.calendar_app_id)
    except (ValueError, OverflowError) as error:
        return FailedRecord(name, describe_error(error), external_id)
