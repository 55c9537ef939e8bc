"""Calendar months in UTC, which the index holds as lexemes so that a scan can skip old items."""

from datetime import UTC, datetime

from ninefold.search_index.lexemes import format_month_lexeme, format_year_lexeme
from ninefold.search_index.syntax import join_alternatives, quote_lexeme

MONTHS_PER_YEAR = 12
# A longer period excludes too little to be worth its lexemes.
MAX_PERIOD_MONTH_COUNT = 30


def get_month_index(time: datetime) -> int:
    """Return the number of months from the year 0 to `time`."""
    utc_time = time.astimezone(UTC)
    return utc_time.year * MONTHS_PER_YEAR + utc_time.month - 1


def build_period_query(month_indexes: range) -> str:
    """Return the tsquery for exactly the items modified in `month_indexes`, which is not empty."""
    period_lexemes = set()
    for month_index in month_indexes:
        year, month_offset = divmod(month_index, MONTHS_PER_YEAR)
        january = month_index - month_offset
        if january in month_indexes and january + MONTHS_PER_YEAR - 1 in month_indexes:
            period_lexemes.add(format_year_lexeme(year))
        else:
            period_lexemes.add(format_month_lexeme(year, month_offset + 1))
    return join_alternatives(map(quote_lexeme, period_lexemes))
