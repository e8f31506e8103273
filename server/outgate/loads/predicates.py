"""SQL predicates on `Load`. The caller restricts the query to the reader's org.

`source_filters` are predicates on `Conversation` that limit which waiting messages count.
"""

from datetime import timedelta

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, and_, any_, func, or_, select
from sqlalchemy.dialects.postgresql import array

from outgate.accounts.models import User
from outgate.conversations.access import SqlReader, is_readable_by
from outgate.conversations.models import Conversation, LinkType, Membership, Visibility
from outgate.database import CURRENT_TIME
from outgate.loads.models import AttentionRequest, Load, LoadStatus, build_match_key
from outgate.messages.models import Message

RECENTLY_CLOSED_PERIOD = timedelta(days=7)


def is_open() -> ColumnElement[bool]:
    return Load.status.in_([LoadStatus.MOVING, LoadStatus.STUCK])


def is_stuck() -> ColumnElement[bool]:
    return Load.status == LoadStatus.STUCK


def is_at_risk() -> ColumnElement[bool]:
    """The status is ignored, because a delivered load can still miss its empty return."""
    return Load.at_risk.is_(True)


def needs_user(reader: SqlReader, *source_filters: ColumnElement[bool]) -> ColumnElement[bool]:
    """Match "Needs me": `needsUserIds` has the reader, or the load is stuck in their channel."""
    joined_load_ids = (
        select(Conversation.link_id)
        .join(Membership)
        .where(
            Membership.user_id == reader.id,
            Conversation.visibility == Visibility.PUBLIC,
            Conversation.link_type == LinkType.LOAD,
        )
        .correlate(None)
    )
    return or_(
        Load.needs_user_ids.contains(array([reader.id]).cast(Load.needs_user_ids.type)),
        is_waiting_for(reader, *source_filters),
        and_(is_stuck(), Load.id.in_(joined_load_ids)),
    )


def needs_attention(reader: SqlReader, *source_filters: ColumnElement[bool]) -> ColumnElement[bool]:
    return or_(is_stuck(), is_at_risk(), needs_user(reader, *source_filters))


def is_current(reader: SqlReader, *source_filters: ColumnElement[bool]) -> ColumnElement[bool]:
    """Match the loads that the app caches, which include every load that Home counts."""
    is_recent = Load.status_changed_at >= CURRENT_TIME - RECENTLY_CLOSED_PERIOD
    return or_(is_open(), is_recent, needs_attention(reader, *source_filters))


def is_waiting_for(reader: SqlReader, *source_filters: ColumnElement[bool]) -> ColumnElement[bool]:
    return is_in_subquery(Load.id, select_waiting_load_ids(reader).where(*source_filters))


def is_in_subquery(column: SQLColumnExpression[str], values: Select[str]) -> ColumnElement[bool]:
    """Inside an OR, PostgreSQL uses an index for `= ANY(ARRAY(...))` but not for `IN (...)`."""
    return column == any_(func.array(values.correlate(None).scalar_subquery()))


def has_identifier(identifier: ColumnElement[str] | str) -> ColumnElement[bool]:
    """Match a whole reference or container number, however it is spaced or capitalized."""
    key = build_match_key(identifier)
    return or_(Load.reference_key == key, Load.container_key == key)


def select_waiting_load_ids(reader: SqlReader | type[User]) -> Select[str]:
    """Select the loads of the reader's attention requests whose message they can read."""
    return (
        select(AttentionRequest.load_id)
        .join(Message)
        .join(Conversation)
        .where(AttentionRequest.user_id == reader.id, is_readable_by(reader))
        .correlate(None)
    )
