"""The statements that find documents. Each is built once and takes only bound parameters.

`OFFSET 0` stops PostgreSQL from merging a subquery into its parent. Its estimates for `@@` are
too rough to choose between the GIN index and the time index, so each statement fixes the choice.
"""

from datetime import datetime
from functools import cache

from sqlalchemy import (
    ColumnElement,
    DateTime,
    FromClause,
    Integer,
    Select,
    Subquery,
    Text,
    and_,
    any_,
    bindparam,
    case,
    cast,
    literal_column,
    or_,
    select,
    tuple_,
)
from sqlalchemy.dialects.postgresql import ARRAY, TSQUERY

from outgate.accounts.models import User
from outgate.conversations.access import is_readable_by
from outgate.conversations.models import Conversation, LinkType
from outgate.loads.models import Load
from outgate.search.models import SearchDocument, SearchType
from outgate.search.ranking import Rank

ZERO = literal_column("0", Integer)
ORG_ID = bindparam("org_id", type_=Text)
START_TIME = bindparam("start_time", type_=DateTime(timezone=True))
END_TIME = bindparam("end_time", type_=DateTime(timezone=True))


@cache
def select_recent_period(search_type: SearchType) -> Select[datetime, datetime]:
    """Select the times of the newest document and of the one `recent_count` before it."""
    newest_time = (
        select(SearchDocument.occurred_at)
        .where(_has_type(search_type), _is_in_period(SearchDocument.__table__))
        .order_by(SearchDocument.occurred_at.desc())
        .limit(literal_column("1", Integer))
    )
    earlier_time = newest_time.offset(bindparam("recent_count", type_=Integer))
    return select(newest_time.scalar_subquery(), earlier_time.scalar_subquery())


@cache
def select_hits(search_type: SearchType, *, uses_gin: bool) -> Select[int, datetime, str]:
    """Select the best readable hits of a period, after a cursor."""
    matches = _select_sorted_matches(search_type, uses_gin)
    statement = (
        select(matches.c.rank, matches.c.occurred_at, matches.c.source_id)
        .where(_is_after_cursor(matches))
        .order_by(matches.c.rank, matches.c.occurred_at.desc(), matches.c.source_id.desc())
        .limit(bindparam("limit", type_=Integer))
    )
    if search_type == SearchType.LOADS:
        return statement
    # A scalar subquery runs for one sorted row at a time, and only until the page is full.
    is_readable = (
        select(is_readable_by(User))
        .join_from(Conversation, User, User.id == bindparam("reader_id"))
        .where(Conversation.id == matches.c.conversation_id)
    )
    return statement.where(is_readable.scalar_subquery())


def _select_sorted_matches(search_type: SearchType, uses_gin: bool) -> Subquery:
    tsquery = _bind_tsquery("tsquery")
    documents = select(SearchDocument).where(_has_type(search_type)).offset(ZERO)
    if uses_gin:
        # The subquery hides the words from the planner, which scans the table for frequent ones.
        is_match = SearchDocument.vector.bool_op("@@")(select(tsquery).scalar_subquery())
        candidates = documents.where(is_match).subquery()
        condition = _is_in_period(candidates)
    else:
        candidates = documents.where(_is_in_period(SearchDocument.__table__)).subquery()
        condition = or_(tsquery.is_(None), candidates.c.vector.bool_op("@@")(tsquery))

    row = candidates.c
    rank = case(
        (row.vector.bool_op("@@")(_bind_tsquery("identifier_tsquery")), Rank.IDENTIFIER.value),
        (row.vector.bool_op("@@")(_bind_tsquery("word_tsquery")), Rank.WORD.value),
        else_=bindparam("worst_rank", type_=Integer),
    ).label("rank")
    return (
        select(rank, row.occurred_at, row.source_id, row.conversation_id)
        .where(condition, _belongs_to_customer(candidates))
        .order_by(rank, row.occurred_at.desc(), row.source_id.desc())
        .offset(ZERO)
        .subquery()
    )


def _bind_tsquery(name: str) -> ColumnElement[str]:
    return cast(bindparam(name, type_=TSQUERY), TSQUERY)


def _has_type(search_type: SearchType) -> ColumnElement[bool]:
    # A prepared statement can use a partial index only if the type is a literal.
    return SearchDocument.type == literal_column(f"'{search_type}'")


def _is_in_period(documents: FromClause) -> ColumnElement[bool]:
    row = documents.c
    return and_(row.org_id == ORG_ID, row.occurred_at >= START_TIME, row.occurred_at < END_TIME)


def _belongs_to_customer(documents: FromClause) -> ColumnElement[bool]:
    row = documents.c
    customer_ids = bindparam("customer_ids", type_=ARRAY(Text))
    load_ids = select(Load.id).where(Load.org_id == ORG_ID, Load.customer_id == any_(customer_ids))
    channel_ids = select(Conversation.id).where(
        Conversation.org_id == ORG_ID,
        Conversation.link_type == LinkType.CUSTOMER,
        Conversation.link_id == any_(customer_ids),
    )
    return or_(
        customer_ids.is_(None), row.load_id.in_(load_ids), row.conversation_id.in_(channel_ids)
    )


def _is_after_cursor(matches: Subquery) -> ColumnElement[bool]:
    rank = bindparam("cursor_rank", type_=Integer)
    is_older = tuple_(matches.c.occurred_at, matches.c.source_id) < tuple_(
        bindparam("cursor_time", type_=DateTime(timezone=True)), bindparam("cursor_id", type_=Text)
    )
    return or_(matches.c.rank > rank, and_(matches.c.rank == rank, is_older))
