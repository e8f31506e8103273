"""The statements that find and count matches without reading all of them.

GIN returns matches in no useful order, so a statement looks up one period at a time, newest first,
and stops when it has enough. Each LATERAL item depends on the one before it, so they run as nested
loops in result order. OFFSET 0 stops the planner from merging a subquery into its parent and
choosing another index. The type is a literal, so that a prepared plan can use its partial index.
"""

from datetime import datetime
from functools import cache
from typing import cast

from sqlalchemy import DateTime, Integer, Select, Text, Uuid, bindparam, func, select, text

from outgate.conversations.access import Identity, is_readable_by
from outgate.conversations.models import Conversation
from outgate.search.models import SearchType
from outgate.search.periods import format_period_number_sql, format_period_start_sql

SAMPLE_SIZE = 100
MIN_SAMPLE_MATCH_COUNT = 2
MAX_SCAN_SIZE = 2000
READER = Identity(cast(str, bindparam("reader_id")), cast(str, bindparam("org_id")))

IN_TIME_RANGE_SQL = """
    org_id = :org_id AND type = '{search_type}'
    AND occurred_at BETWEEN :start_time AND ranks.end_time
"""
IN_SCOPE_SQL = """
    org_id = :org_id AND occurred_at >= :start_time
    AND (occurred_at, source_id) < (ranks.end_time, ranks.end_id)
    {customer_condition}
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
RANKS_SQL = f"""
    json_to_recordset(:ranks)
        AS ranks(rank integer, template text, end_time timestamptz, end_id text),
    LATERAL (
        SELECT {{newest_period}} AS newest, {{oldest_period}} AS oldest
        FROM search_documents WHERE {IN_TIME_RANGE_SQL}
    ) AS periods
"""
PERIOD_MATCHES_SQL = """
    SELECT * FROM search_documents
    WHERE type = '{search_type}' AND vector @@ (
        SELECT replace(ranks.template, :placeholder, to_hex(period))::tsquery
    )
    OFFSET 0
"""
UNSORTED_MATCHES_SQL = f"""
    SELECT ranks.rank, occurred_at, source_id, conversation_id
    FROM {RANKS_SQL},
    LATERAL generate_series(periods.newest, periods.oldest, -1) AS period,
    LATERAL ({PERIOD_MATCHES_SQL}) AS documents
    WHERE {IN_SCOPE_SQL}
    OFFSET 0
"""
# The scan covers at most the two newest periods, each of which has its own lexemes.
IS_SCAN_MATCH_SQL = """
    vector @@ CASE WHEN occurred_at >= (SELECT {newest_period_start})
        THEN (SELECT replace(ranks.template, :placeholder, to_hex(periods.newest))::tsquery)
        ELSE (SELECT replace(ranks.template, :placeholder, to_hex(periods.newest - 1))::tsquery)
    END
"""
# Sorting a period reads all its matches, which is slow for a frequent word. If a sample of the
# newest documents has several matches, a scan in time order therefore precedes the GIN lookups.
SCAN_START_SQL = f"""
    SELECT CASE WHEN {{newest_period}} >= periods.newest - 1
        THEN max(occurred_at) ELSE 'infinity' END AS start_time
    FROM (
        SELECT occurred_at FROM search_documents WHERE {IN_TIME_RANGE_SQL}
        ORDER BY occurred_at DESC OFFSET {MAX_SCAN_SIZE} LIMIT 1
    ) AS first_unscanned
    WHERE EXISTS (
        SELECT FROM (
            SELECT * FROM search_documents WHERE {IN_TIME_RANGE_SQL}
            ORDER BY occurred_at DESC LIMIT {SAMPLE_SIZE}
        ) AS sample
        WHERE {IS_SCAN_MATCH_SQL} OFFSET {MIN_SAMPLE_MATCH_COUNT - 1}
    )
"""
SORTED_MATCHES_SQL = f"""
    SELECT ranks.rank, matches.*
    FROM {RANKS_SQL},
    LATERAL ({SCAN_START_SQL}) AS scan,
    LATERAL (
        (
            SELECT occurred_at, source_id, conversation_id
            FROM (
                SELECT * FROM search_documents
                WHERE {IN_TIME_RANGE_SQL} AND occurred_at > scan.start_time
                ORDER BY occurred_at DESC, source_id DESC LIMIT {MAX_SCAN_SIZE}
            ) AS documents
            WHERE {IN_SCOPE_SQL} AND {IS_SCAN_MATCH_SQL}
        )
        UNION ALL
        SELECT period_matches.*
        FROM generate_series(periods.newest, periods.oldest, -1) AS period,
        LATERAL (
            SELECT occurred_at, source_id, conversation_id
            FROM ({PERIOD_MATCHES_SQL}) AS documents
            WHERE {IN_SCOPE_SQL} AND occurred_at <= scan.start_time
            ORDER BY occurred_at DESC, source_id DESC
        ) AS period_matches
    ) AS matches
    OFFSET 0
"""


@cache
def select_hits(search_type: SearchType, *, has_customers: bool) -> Select[int, datetime, str]:
    return _select_readable_matches(SORTED_MATCHES_SQL, search_type, has_customers=has_customers)


@cache
def select_match_count(search_type: SearchType, *, has_customers: bool) -> Select[int]:
    matches = _select_readable_matches(
        UNSORTED_MATCHES_SQL, search_type, has_customers=has_customers
    )
    return select(func.count()).select_from(matches.subquery())


def _select_readable_matches(
    template: str, search_type: SearchType, *, has_customers: bool
) -> Select[int, datetime, str]:
    sql = template.format(
        search_type=search_type,
        newest_period=format_period_number_sql(search_type, "max(occurred_at)"),
        oldest_period=format_period_number_sql(search_type, "min(occurred_at)"),
        newest_period_start=format_period_start_sql(search_type, "periods.newest"),
        customer_condition=CUSTOMER_CONDITION_SQL if has_customers else "",
    )
    matches = (
        text(sql)
        .columns(rank=Integer, occurred_at=DateTime, source_id=Text, conversation_id=Uuid)
        .subquery()
    )
    statement = select(matches.c.rank, matches.c.occurred_at, matches.c.source_id)
    if search_type != SearchType.LOADS:
        # A scalar subquery runs for one match at a time, and only until the page is full.
        is_readable = select(is_readable_by(READER)).where(
            Conversation.id == matches.c.conversation_id
        )
        statement = statement.where(is_readable.scalar_subquery())
    # With the limit hidden in a subquery, PostgreSQL reuses the prepared plan.
    return statement.limit(select(bindparam("limit", type_=Integer)).scalar_subquery())
