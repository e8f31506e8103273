"""The order of results: by rank, then newest first. A cursor is the last hit's sort key."""

from datetime import UTC, datetime, timedelta
from enum import IntEnum
from typing import NamedTuple

CURSOR_PATTERN = r"^[01]_[0-3]_-?[0-9]{1,16}_.{1,200}$"
EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
MICROSECOND = timedelta(microseconds=1)


class Rank(IntEnum):
    IDENTIFIER = 0
    WORD = 1
    # Without the query's optional words, or through a file's load.
    RELAXED = 2
    PREFIX = 3


class Hit(NamedTuple):
    rank: int
    occurred_at: datetime
    source_id: str


def format_cursor(hit: Hit, is_fallback: bool) -> str:
    microseconds = (hit.occurred_at - EPOCH) // MICROSECOND
    return f"{is_fallback:d}_{hit.rank}_{microseconds}_{hit.source_id}"


def parse_cursor(cursor: str) -> tuple[Hit, bool]:
    """Return the arguments of `format_cursor` from a string that matches CURSOR_PATTERN."""
    is_fallback, rank, microseconds, source_id = cursor.split("_", 3)
    return Hit(int(rank), EPOCH + int(microseconds) * MICROSECOND, source_id), is_fallback == "1"
