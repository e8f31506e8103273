"""Reads a user's latest threads that have unread replies."""

from functools import cache
from typing import Any

from sqlalchemy import Select, func, select, true
from sqlalchemy.orm import aliased

from outgate.alerts.listing import MAX_PREVIEW_LENGTH
from outgate.alerts.models import ThreadPosition
from outgate.conversations.access import Reader, ReaderParameters, bind_reader, is_readable_by
from outgate.conversations.models import Conversation
from outgate.conversations.summaries import MAX_UNREAD_COUNT
from outgate.database import list_row_dicts
from outgate.extensions import db
from outgate.messages.models import Message

MAX_THREAD_COUNT = 10
# Above MAX_THREAD_COUNT, because a position outlasts deleted replies.
MAX_SCANNED_POSITION_COUNT = 50


def list_unread_threads(reader: Reader) -> list[dict[str, Any]]:
    return list_row_dicts(db.session.execute(_select_unread_threads(), bind_reader(reader)))


@cache
def _select_unread_threads() -> Select[*tuple[Any, ...]]:
    is_readable = (
        select(is_readable_by(ReaderParameters))
        .join_from(Message, Conversation)
        .where(Message.id == ThreadPosition.parent_id)
    )
    position = aliased(
        ThreadPosition,
        select(ThreadPosition)
        .where(
            ThreadPosition.user_id == ReaderParameters.id,
            ThreadPosition.last_reply_sequence > ThreadPosition.last_read_sequence,
            is_readable.scalar_subquery(),
        )
        .order_by(ThreadPosition.last_reply_at.desc())
        .limit(MAX_SCANNED_POSITION_COUNT)
        .subquery(),
    )
    unread_replies = (
        select(Message.id.label("message_id"), Message.conversation_id, Message.parent_id)
        .add_columns(Message.sequence, Message.author_id, Message.created_at)
        .add_columns(func.left(Message.body, MAX_PREVIEW_LENGTH).label("body"))
        .where(
            Message.parent_id == position.parent_id,
            Message.sequence > position.last_read_sequence,
            Message.sequence.between(position.first_reply_sequence, position.last_reply_sequence),
            Message.author_id != ReaderParameters.id,
            ~Message.deleted,
        )
        .order_by(Message.sequence.desc())
        .limit(MAX_UNREAD_COUNT)
        .correlate(position)
        .lateral()
    )
    latest_reply = (
        select(unread_replies, func.count().over().label("unread_count"))
        .order_by(unread_replies.c.sequence.desc())
        .limit(1)
        .lateral()
    )
    return (
        select(latest_reply, Conversation.name.label("conversation_name"))
        .join_from(position, latest_reply, true())
        .join(Conversation, Conversation.id == latest_reply.c.conversation_id)
        .order_by(position.last_reply_at.desc())
        .limit(MAX_THREAD_COUNT)
    )
