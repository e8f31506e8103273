"""Divides time into numbered periods. Each period has its own keys in the GIN index."""

from datetime import UTC, datetime, timedelta

from outgate.search.models import SearchType

PERIOD_ORIGIN = datetime(1900, 1, 1, tzinfo=UTC)
# A frequent word sorts all matches of one period, and a rare word is looked up in every period.
# The other types have far fewer records than messages, so their periods are longer.
PERIOD_LENGTHS = dict.fromkeys(SearchType, timedelta(weeks=13)) | {
    SearchType.MESSAGES: timedelta(weeks=2)
}


def format_period_key(search_type: SearchType, time: datetime) -> str:
    """Return the period's number in hexadecimal, as PostgreSQL's `to_hex` does."""
    return f"{(time - PERIOD_ORIGIN) // PERIOD_LENGTHS[search_type]:x}"


def format_period_number_sql(search_type: SearchType, time_sql: str) -> str:
    elapsed_seconds = f"extract(epoch FROM {time_sql}) - ({PERIOD_ORIGIN.timestamp():.0f})"
    return f"div({elapsed_seconds}, {PERIOD_LENGTHS[search_type].total_seconds():.0f})::integer"


def format_period_start_sql(search_type: SearchType, number_sql: str) -> str:
    elapsed_seconds = f"{number_sql}::bigint * {PERIOD_LENGTHS[search_type].total_seconds():.0f}"
    return f"to_timestamp({elapsed_seconds} + ({PERIOD_ORIGIN.timestamp():.0f}))"
