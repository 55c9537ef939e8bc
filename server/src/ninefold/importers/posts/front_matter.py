"""Reads the YAML or TOML block that site generators put at the start of a page."""

import re
import tomllib
from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Any

import yaml

from ninefold.importers.errors import describe_error
from ninefold.importers.times import parse_time

_FRONT_MATTER = re.compile(
    r"\s*(?P<fence>---|\+\+\+)[ \t]*\n(?P<fields>.*?)^(?:(?P=fence)|\.\.\.)[ \t]*$",
    re.DOTALL | re.MULTILINE,
)
_FALSE_VALUES = ("false", "no", "off", "0")
_UNPUBLISHED_STATES = frozenset(
    {"draft", "pending", "future", "scheduled", "private", "protected", "hidden", "unpublished"}
)
_PUBLICATION_TIME_KEYS = ("publishdate", "pubdate", "published", "date")
_MODIFICATION_TIME_KEYS = ("lastmod", "lastmodifiedat", "modified", "updated")


@dataclass(frozen=True)
class FrontMatter:
    """The fields of a page, by key in lower case and without separators."""

    fields: dict[str, Any]
    syntax_error: str | None = None

    def get_text(self, *keys: str) -> str:
        """Return the first value under `keys`. A list gives its first entry, a table its name."""
        value = next((self.fields[key] for key in keys if key in self.fields), "")
        if isinstance(value, list):
            value = next(iter(value), "")
        return str(value.get("name", "") if isinstance(value, dict) else value).strip()

    def get_modified_time(self) -> datetime | None:
        return self._get_time(*_MODIFICATION_TIME_KEYS, *_PUBLICATION_TIME_KEYS)

    def get_exclusion_cause(self) -> str | None:
        """Return why the page must not be indexed, or None if it is published."""
        if self.syntax_error:
            return f"may be a draft, since its front matter is malformed: {self.syntax_error}"
        for flag in ("draft", "private"):
            if self.get_text(flag).lower() not in ("", *_FALSE_VALUES):
                return flag
        if self.get_text("published", "publish").lower() in _FALSE_VALUES:
            return "draft"
        for key in ("status", "visibility"):
            if (state := self.get_text(key).lower()) in _UNPUBLISHED_STATES:
                return state
        if self.get_text("password"):
            return "password-protected"
        published_at = self._get_time(*_PUBLICATION_TIME_KEYS)
        return "scheduled" if published_at and published_at > datetime.now(UTC) else None

    def _get_time(self, *keys: str) -> datetime | None:
        return next(filter(None, (parse_time(self.get_text(key)) for key in keys)), None)


def split_front_matter(page: str, file_name: str) -> tuple[FrontMatter, str]:
    """Return the front matter of `page`, which may be empty, and the text after it."""
    # Jekyll and Hugo take the default date from a name such as 2027-01-05-travel.md.
    date_match = re.match(r"\d{4}-\d\d-\d\d(?=-)", file_name)
    defaults = {"date": date_match[0]} if date_match else {}
    page = "\n".join(page.splitlines())
    match = _FRONT_MATTER.match(page)
    if match is None:
        return FrontMatter(defaults), page
    try:
        fields = _parse_fields(match["fence"], match["fields"])
    except (yaml.YAMLError, tomllib.TOMLDecodeError) as error:
        return FrontMatter({}, describe_error(error)), ""
    if not isinstance(fields, dict):
        # Text between two horizontal rules.
        return FrontMatter(defaults), page
    normalised_fields = {re.sub("[-_]", "", key).lower(): value for key, value in fields.items()}
    return FrontMatter(defaults | normalised_fields), page[match.end() :]


def _parse_fields(fence: str, fields: str) -> Any:
    if fence == "+++":
        return tomllib.loads(fields)
    # BaseLoader leaves every value a string, so that "title: No" is not a boolean.
    return yaml.load(fields, Loader=yaml.BaseLoader) or {}
