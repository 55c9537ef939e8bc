"""Months and years in UTC, which the index holds as lexemes so that a scan can skip old items."""

from datetime import UTC, datetime

from ninefold.search_index.lexemes import format_month_lexeme, format_year_lexeme
from ninefold.search_index.syntax import join_alternatives, quote_lexeme

MONTHS_PER_YEAR = 12
# Merging the postings of more months than this costs more than reading their whole year.
MAX_MONTH_LEXEME_COUNT = 4
# A longer period excludes too little to be worth its lexemes.
MAX_PERIOD_MONTH_COUNT = 18


def get_month_index(time: datetime) -> int:
    """Return the number of months from the year 0 to `time`."""
    utc_time = time.astimezone(UTC)
    return utc_time.year * MONTHS_PER_YEAR + utc_time.month - 1


def build_period_query(month_indexes: range) -> str | None:
    """Return the tsquery of a continuous period that covers `month_indexes`. None is all time."""
    if len(month_indexes) > MAX_PERIOD_MONTH_COUNT:
        return None
    months = [divmod(month_index, MONTHS_PER_YEAR) for month_index in month_indexes]
    if len(months) <= MAX_MONTH_LEXEME_COUNT:
        period_lexemes = {format_month_lexeme(year, offset + 1) for year, offset in months}
    else:
        period_lexemes = {format_year_lexeme(year) for year, _offset in months}
    return join_alternatives(map(quote_lexeme, period_lexemes))
