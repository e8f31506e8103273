"""Finds the best hits without reading every match.

GIN returns matches in no useful order, so a frequent word would need all of its matches sorted.
The search instead moves back through widening periods and stops once the page cannot improve.
"""

from datetime import datetime, timedelta
from typing import NamedTuple

from outgate.extensions import db
from outgate.search import statements
from outgate.search.lexemes import WEEK, Tag, build_tag, format_any_lexeme, get_week_number
from outgate.search.models import SearchType
from outgate.search.ranking import Hit, Rank
from outgate.search.scope import LATEST_TIME, Scope

# The newest documents are tested one by one. A file's vector is much larger than a message's.
RECENT_DOCUMENT_COUNTS = dict.fromkeys(SearchType, 200) | {SearchType.MESSAGES: 1000}
MIN_PERIOD_GROWTH = 4
MAX_PERIOD_GROWTH = 32
MIN_PERIOD = timedelta(days=1)
# A longer period is not worth narrowing by week tags, so it extends to the oldest document.
MAX_TAGGED_PERIOD = 26 * WEEK
START_CURSOR = Hit(Rank.IDENTIFIER, LATEST_TIME, "")


class Period(NamedTuple):
    start_time: datetime
    end_time: datetime
    is_recent: bool = False


def find_hits(
    scope: Scope,
    search_type: SearchType,
    tsqueries: dict[Rank, str],
    limit: int,
    cursor: Hit = START_CURSOR,
) -> list[Hit]:
    """Return the first `limit` readable hits after `cursor`, in result order."""
    open_ranks = [rank for rank in tsqueries if rank >= cursor.rank]
    if not open_ranks:
        return []
    end_time = scope.end_time
    if open_ranks == [cursor.rank]:
        end_time = min(end_time, cursor.occurred_at + timedelta.resolution)
    newest_time, recent_time = _find_recent_period(scope, search_type, end_time)
    if newest_time is None:
        return []

    hits: list[Hit] = []
    period = Period(recent_time or scope.start_time, end_time, is_recent=True)
    while open_ranks:
        worst_rank = max(open_ranks)
        hits += _search_period(scope, search_type, tsqueries, worst_rank, period, limit, cursor)
        # The sort is stable and each period is older than the last, so ties stay newest first.
        hits = sorted(hits, key=lambda hit: hit.rank)[:limit]
        if period.start_time == scope.start_time:
            break
        if len(hits) == limit:
            open_ranks = [rank for rank in open_ranks if rank < hits[-1].rank]
        filled_fraction = sum(hit.rank in open_ranks for hit in hits) / limit
        period = _choose_next_period(scope, newest_time, period.start_time, filled_fraction)
    return hits


def _find_recent_period(
    scope: Scope, search_type: SearchType, end_time: datetime
) -> tuple[datetime | None, datetime | None]:
    parameters = {
        "org_id": scope.reader.org_id,
        "start_time": scope.start_time,
        "end_time": end_time,
        "recent_count": RECENT_DOCUMENT_COUNTS[search_type],
    }
    statement = statements.select_recent_period(search_type)
    newest_time, recent_time = db.session.connection().execute(statement, parameters).one()
    return newest_time, recent_time


def _choose_next_period(
    scope: Scope, newest_time: datetime, end_time: datetime, filled_fraction: float
) -> Period:
    """Choose a period that should fill the page twice over at the hit rate seen so far."""
    growth = min(2 / filled_fraction, MAX_PERIOD_GROWTH) if filled_fraction else MAX_PERIOD_GROWTH
    duration = max((newest_time - end_time) * max(growth, MIN_PERIOD_GROWTH), MIN_PERIOD)
    if duration > MAX_TAGGED_PERIOD:
        return Period(scope.start_time, end_time)
    return Period(max(scope.start_time, end_time - duration), end_time)


def _search_period(
    scope: Scope,
    search_type: SearchType,
    tsqueries: dict[Rank, str],
    worst_rank: Rank,
    period: Period,
    limit: int,
    cursor: Hit,
) -> list[Hit]:
    parts = list(filter(None, [tsqueries[worst_rank], *scope.tag_tsqueries]))
    uses_gin = bool(parts) and not period.is_recent
    if uses_gin and period.end_time - period.start_time <= MAX_TAGGED_PERIOD:
        weeks = range(get_week_number(period.start_time), get_week_number(period.end_time) + 1)
        week_tags = (build_tag(Tag.WEEK, week) for week in weeks)
        parts.append(format_any_lexeme(scope.reader.org_id, week_tags))
    better_tsqueries = {rank: tsqueries[rank] for rank in tsqueries if rank < worst_rank}
    parameters = {
        "org_id": scope.reader.org_id,
        "reader_id": scope.reader.id,
        "customer_ids": scope.customer_ids,
        "start_time": period.start_time,
        "end_time": period.end_time,
        "tsquery": " & ".join(parts) or None,
        "identifier_tsquery": better_tsqueries.get(Rank.IDENTIFIER),
        "word_tsquery": better_tsqueries.get(Rank.WORD),
        "worst_rank": int(worst_rank),
        "cursor_rank": int(cursor.rank),
        "cursor_time": cursor.occurred_at,
        "cursor_id": cursor.source_id,
        "limit": limit,
    }
    statement = statements.select_hits(search_type, uses_gin=uses_gin)
    return [Hit(*row) for row in db.session.connection().execute(statement, parameters).all()]
