"""Loads one message on behalf of a reader."""

from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import joinedload, lazyload

from outgate.conversations.access import (
    Reader,
    ReaderParameters,
    bind_reader,
    is_readable_by,
    lock_conversation,
)
from outgate.conversations.models import Conversation
from outgate.errors import NotFoundError
from outgate.extensions import db
from outgate.messages.models import Message

# For a lookup whose caller reads only columns, or calls `lock_message`, which loads everything.
LAZY_COLLECTIONS = [
    lazyload(Message.files),
    lazyload(Message.operator_actions),
    lazyload(Message.reactions),
]

_SELECT_READABLE_MESSAGE = (
    select(Message)
    .options(*LAZY_COLLECTIONS)
    .join(Conversation)
    .where(Message.id == bindparam("message_id"), is_readable_by(ReaderParameters))
)
# Reactions keep their own statement, because a join would repeat each of them for every file.
_RELOAD_MESSAGE = (
    select(Message)
    .options(joinedload(Message.files), joinedload(Message.operator_actions))
    .where(Message.id == bindparam("message_id"))
    .execution_options(populate_existing=True)
)


def get_readable_message(reader: Reader, message_id: UUID) -> Message:
    message = db.session.scalar(
        _SELECT_READABLE_MESSAGE, bind_reader(reader, message_id=message_id)
    )
    if message is None:
        raise NotFoundError(f"message_id={message_id} was not found")
    return message


def lock_message(message: Message) -> Conversation:
    """Lock the message's conversation, then reload the message. Call it before any change."""
    conversation = lock_conversation(message.conversation_id)
    reload_message(message.id)
    return conversation


def reload_message(message_id: UUID) -> Message | None:
    """Replace the session's copy of a message and its related records, without an access check."""
    return db.session.scalars(_RELOAD_MESSAGE, {"message_id": message_id}).unique().one_or_none()
