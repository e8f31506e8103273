"""Reads pages of messages, and the changes after a revision."""

from functools import cache
from uuid import UUID

from sqlalchemy import Integer, bindparam

from outgate.conversations.access import Reader, get_readable_conversation
from outgate.conversations.models import Conversation
from outgate.extensions import db
from outgate.messages.access import get_readable_message
from outgate.messages.models import Message
from outgate.messages.rows import MessageRowStatement, fetch_messages, select_message_rows
from outgate.messages.schemas import (
    MessageChangesQuery,
    MessageChangesSchema,
    MessageListQuery,
    MessagePageSchema,
)

_SELECT_MESSAGES = (
    select_message_rows()
    .where(Message.conversation_id == bindparam("conversation_id"))
    .limit(bindparam("row_limit"))
)
_SELECT_CHANGES = _SELECT_MESSAGES.where(Message.revision > bindparam("cursor")).order_by(
    Message.revision
)


def list_messages(
    reader: Reader, conversation_id: UUID, query: MessageListQuery
) -> MessagePageSchema:
    conversation = get_readable_conversation(reader, conversation_id)
    return _read_page(conversation, query, parent_id=None)


def list_replies(reader: Reader, parent_id: UUID, query: MessageListQuery) -> MessagePageSchema:
    parent = get_readable_message(reader, parent_id)
    conversation = db.session.get_one(Conversation, parent.conversation_id)
    return _read_page(conversation, query, parent.id)


def list_changes(
    reader: Reader, conversation_id: UUID, query: MessageChangesQuery
) -> MessageChangesSchema:
    # The conversation is read first, so every change up to its revision is already committed.
    conversation = get_readable_conversation(reader, conversation_id)
    parameters = {
        "conversation_id": conversation.id,
        "cursor": query.after_revision,
        "row_limit": query.row_limit,
    }
    messages = fetch_messages(_SELECT_CHANGES, parameters)

    items = messages[: query.limit]
    has_more = len(messages) > query.limit
    last_revision = items[-1].revision if items else 0
    revision = last_revision if has_more else max(last_revision, conversation.revision)
    return MessageChangesSchema(items=items, revision=revision, has_more=has_more)


def _read_page(
    conversation: Conversation, query: MessageListQuery, parent_id: UUID | None
) -> MessagePageSchema:
    statement = _select_page(
        is_thread=parent_id is not None,
        is_older=query.direction == "older",
        has_cursor=query.cursor is not None,
    )
    parameters = {
        "conversation_id": conversation.id,
        "parent_id": parent_id,
        "cursor": query.cursor,
        "row_limit": query.row_limit,
    }
    items = fetch_messages(statement, parameters)
    page = MessagePageSchema.from_items(items, query, lambda item: item.sequence)
    page.revision = conversation.revision
    return page


@cache
def _select_page(*, is_thread: bool, is_older: bool, has_cursor: bool) -> MessageRowStatement:
    statement = _SELECT_MESSAGES.where(
        Message.parent_id == bindparam("parent_id") if is_thread else Message.parent_id.is_(None)
    ).order_by(Message.sequence.desc() if is_older else Message.sequence.asc())
    if not has_cursor:
        return statement
    cursor = bindparam("cursor", type_=Integer)
    return statement.where(Message.sequence < cursor if is_older else Message.sequence > cursor)
