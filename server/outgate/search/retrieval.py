"""Finds the best hits with one statement, without reading every match.

GIN returns matches in no useful order. The statement therefore looks up one period at a time,
newest first, sorts only that period's matches, and stops when the page is full.
"""

from datetime import datetime
from functools import cache

from pydantic_core import to_json
from sqlalchemy import DateTime, Integer, Select, Text, Uuid, bindparam, select, text

from outgate.accounts.models import User
from outgate.conversations.access import is_readable_by
from outgate.conversations.models import Conversation
from outgate.extensions import db
from outgate.search.lexemes import PERIOD_PLACEHOLDER
from outgate.search.models import SearchType
from outgate.search.periods import format_period_number_sql
from outgate.search.ranking import Hit, Rank
from outgate.search.scope import LATEST_TIME, Scope

START_CURSOR = Hit(Rank.IDENTIFIER, LATEST_TIME, "")

# Each LATERAL item depends on the one before it, so they run as nested loops in result order.
# OFFSET 0 stops the planner from merging a subquery into its parent and choosing another index.
# The type is a literal, because a prepared statement could not otherwise use its partial index.
MATCHES_SQL = """
    SELECT ranks.rank, matches.*
    FROM json_to_recordset(:ranks)
        AS ranks(rank integer, template text, end_time timestamptz, end_id text),
    LATERAL (
        SELECT {newest_period} AS newest, {oldest_period} AS oldest
        FROM search_documents
        WHERE org_id = :org_id AND type = '{search_type}'
            AND occurred_at BETWEEN :start_time AND ranks.end_time
    ) AS bounds,
    LATERAL generate_series(bounds.newest, bounds.oldest, -1) AS period,
    LATERAL (
        SELECT occurred_at, source_id, conversation_id
        FROM (
            SELECT * FROM search_documents
            WHERE type = '{search_type}' AND vector @@ (
                SELECT replace(ranks.template, :period_placeholder, to_hex(period))::tsquery
            )
            OFFSET 0
        ) AS documents
        WHERE org_id = :org_id AND occurred_at >= :start_time
            AND (occurred_at, source_id) < (ranks.end_time, ranks.end_id)
            {customer_condition}
        {order}
    ) AS matches
    OFFSET 0
"""
CUSTOMER_CONDITION_SQL = """
    AND (
        load_id IN (
            SELECT id FROM loads WHERE org_id = :org_id AND customer_id = ANY(:customer_ids)
        )
        OR conversation_id IN (
            SELECT id FROM conversations
            WHERE org_id = :org_id AND link_type = 'customer' AND link_id = ANY(:customer_ids)
        )
    )
"""


def find_hits(
    scope: Scope,
    search_type: SearchType,
    tsqueries: dict[Rank, str],
    limit: int,
    cursor: Hit = START_CURSOR,
) -> list[Hit]:
    """Return the first `limit` readable hits after `cursor`, in result order."""
    ranks = _list_rank_rows(scope, tsqueries, cursor)
    return _fetch_hits(scope, search_type, ranks, limit, is_sorted=True) if ranks else []


def count_matches(scope: Scope, search_type: SearchType, tsquery: str, limit: int) -> int:
    """Count readable matches up to `limit`. Without a sort, this can stop within a period."""
    ranks = _list_rank_rows(scope, {Rank.WORD: tsquery}, START_CURSOR)
    return len(_fetch_hits(scope, search_type, ranks, limit, is_sorted=False))


def _fetch_hits(
    scope: Scope, search_type: SearchType, ranks: list[object], limit: int, *, is_sorted: bool
) -> list[Hit]:
    parameters = {
        "ranks": to_json(ranks).decode(),
        "period_placeholder": PERIOD_PLACEHOLDER,
        "org_id": scope.reader.org_id,
        "reader_id": scope.reader.id,
        "customer_ids": scope.customer_ids,
        "start_time": scope.start_time,
        "limit": limit,
    }
    statement = _select_hits(
        search_type, has_customers=bool(scope.customer_ids), is_sorted=is_sorted
    )
    return [Hit(*row) for row in db.session.connection().execute(statement, parameters).all()]


def _list_rank_rows(scope: Scope, tsqueries: dict[Rank, str], cursor: Hit) -> list[object]:
    """Describe each rank from the cursor on. A rank omits the matches of the one before it."""
    rows: list[object] = []
    better_tsquery = ""
    for rank, tsquery in sorted(tsqueries.items()):
        if rank >= cursor.rank and tsquery != better_tsquery:
            omitted = [f"!({better_tsquery})"] if better_tsquery else []
            template = " & ".join([tsquery, *omitted, *scope.tag_tsqueries])
            end = (scope.end_time, "")
            if rank == cursor.rank:
                end = min(end, (cursor.occurred_at, cursor.source_id))
            rows.append({"rank": rank, "template": template, "end_time": end[0], "end_id": end[1]})
        better_tsquery = tsquery
    return rows


@cache
def _select_hits(
    search_type: SearchType, *, has_customers: bool, is_sorted: bool
) -> Select[int, datetime, str]:
    sql = MATCHES_SQL.format(
        search_type=search_type,
        newest_period=format_period_number_sql(search_type, "max(occurred_at)"),
        oldest_period=format_period_number_sql(search_type, "min(occurred_at)"),
        customer_condition=CUSTOMER_CONDITION_SQL if has_customers else "",
        order="ORDER BY occurred_at DESC, source_id DESC" if is_sorted else "",
    )
    matches = (
        text(sql)
        .columns(rank=Integer, occurred_at=DateTime, source_id=Text, conversation_id=Uuid)
        .subquery()
    )
    statement = select(matches.c.rank, matches.c.occurred_at, matches.c.source_id)
    if search_type != SearchType.LOADS:
        # A scalar subquery runs for one match at a time, and only until the page is full.
        is_readable = (
            select(is_readable_by(User))
            .join_from(Conversation, User, User.id == bindparam("reader_id"))
            .where(Conversation.id == matches.c.conversation_id)
        )
        statement = statement.where(is_readable.scalar_subquery())
    # With the limit hidden in a subquery, PostgreSQL reuses the prepared plan.
    return statement.limit(select(bindparam("limit", type_=Integer)).scalar_subquery())
