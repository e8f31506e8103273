from dataclasses import dataclass, field
from datetime import UTC, datetime

from outgate.conversations.access import Identity
from outgate.search.ranking import Hit

EARLIEST_TIME = datetime(1900, 1, 1, tzinfo=UTC)
LATEST_TIME = datetime(2200, 1, 1, tzinfo=UTC)


@dataclass(slots=True)
class Scope:
    """The documents that a reader's access and a query's filters allow."""

    reader: Identity
    # Expressions over tags, all of which must match.
    tag_tsqueries: list[str] = field(default_factory=list)
    customer_ids: list[str] = field(default_factory=list)
    start_time: datetime = EARLIEST_TIME
    # Exclusive.
    end_time: datetime = LATEST_TIME
    # A request's plans share most of their terms, so it looks up each term's loads once.
    linked_load_cache: dict[tuple[str, str], list[Hit]] = field(default_factory=dict)
