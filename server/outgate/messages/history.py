"""Reads pages of messages, and the changes after a revision."""

from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import selectinload

from outgate.conversations.access import Reader, get_readable_conversation
from outgate.conversations.models import Conversation
from outgate.extensions import db
from outgate.messages.access import get_readable_message
from outgate.messages.models import MESSAGE_COLLECTIONS, Message
from outgate.messages.schemas import (
    MessageChangesQuery,
    MessageChangesSchema,
    MessageListQuery,
    MessagePageSchema,
    MessageSchema,
)


def list_messages(
    reader: Reader, conversation_id: UUID, query: MessageListQuery
) -> MessagePageSchema:
    conversation = get_readable_conversation(reader, conversation_id)
    return _read_page(conversation, Message.parent_id.is_(None), query)


def list_replies(reader: Reader, parent_id: UUID, query: MessageListQuery) -> MessagePageSchema:
    parent = get_readable_message(reader, parent_id)
    conversation = db.session.get_one(Conversation, parent.conversation_id)
    return _read_page(conversation, Message.parent_id == parent.id, query)


def list_changes(
    reader: Reader, conversation_id: UUID, query: MessageChangesQuery
) -> MessageChangesSchema:
    # The conversation is read first, so every change up to its revision is already committed.
    conversation = get_readable_conversation(reader, conversation_id)
    messages = db.session.scalars(
        select(Message)
        .where(Message.conversation_id == conversation.id, Message.revision > query.after_revision)
        # By default, each collection takes one statement for every 500 messages.
        .options(*(selectinload(item, chunksize=query.row_limit) for item in MESSAGE_COLLECTIONS))
        .order_by(Message.revision)
        .limit(query.row_limit)
    ).all()

    items = messages[: query.limit]
    has_more = len(messages) > query.limit
    last_revision = items[-1].revision if items else 0
    revision = last_revision if has_more else max(last_revision, conversation.revision)
    return MessageChangesSchema(items=items, revision=revision, has_more=has_more)


def _read_page(
    conversation: Conversation, condition: ColumnElement[bool], query: MessageListQuery
) -> MessagePageSchema:
    is_older = query.direction == "older"
    statement = (
        select(Message)
        .where(Message.conversation_id == conversation.id, condition)
        .order_by(Message.sequence.desc() if is_older else Message.sequence.asc())
        .limit(query.row_limit)
    )
    if query.cursor is not None:
        statement = statement.where(
            Message.sequence < query.cursor if is_older else Message.sequence > query.cursor
        )
    items = [MessageSchema.model_validate(message) for message in db.session.scalars(statement)]
    page = MessagePageSchema.from_items(items, query, lambda item: item.sequence)
    page.revision = conversation.revision
    return page
