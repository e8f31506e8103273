"""Puts a load under a user's "Needs me" while a message waits for them."""

from collections.abc import Collection

from sqlalchemy import Delete, Insert, delete, select
from sqlalchemy.dialects.postgresql import insert

from outgate.accounts.models import User
from outgate.conversations.access import is_readable_by
from outgate.conversations.models import Conversation
from outgate.extensions import db
from outgate.loads.models import AttentionRequest
from outgate.loads.summaries import get_load_summary
from outgate.messages.models import Message
from outgate.realtime.publish import get_user_room, publish_event


def add_attention_requests(message: Message, load_id: str, user_ids: Collection[str]) -> None:
    """Record that `message` waits for `user_ids`. It counts only while they can read it."""
    rows = [
        {"message_id": message.id, "load_id": load_id, "user_id": user_id} for user_id in user_ids
    ]
    if rows:
        _execute_and_publish(
            message, insert(AttentionRequest).values(rows).on_conflict_do_nothing()
        )


def clear_attention_requests(
    message: Message, *, load_id: str | None = None, user_id: str | None = None
) -> None:
    """Delete the requests of `message`: all of them, or those of one load or user."""
    statement = delete(AttentionRequest).where(AttentionRequest.message_id == message.id)
    if load_id is not None:
        statement = statement.where(AttentionRequest.load_id == load_id)
    if user_id is not None:
        statement = statement.where(AttentionRequest.user_id == user_id)
    _execute_and_publish(message, statement)


def _execute_and_publish(message: Message, statement: Insert | Delete) -> None:
    changed_rows = db.session.execute(
        statement.returning(AttentionRequest.user_id, AttentionRequest.load_id)
    ).all()
    readers = (
        select(User)
        .join(Conversation, is_readable_by(User))
        .where(Conversation.id == message.conversation_id)
    )
    for user_id, load_id in changed_rows:
        if reader := db.session.scalar(readers.where(User.id == user_id)):
            load = get_load_summary(reader, load_id)
            publish_event("load:update", load, [get_user_room(user_id)])
