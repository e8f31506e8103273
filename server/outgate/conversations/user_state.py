"""One user's read position and notification level in a conversation."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from outgate.conversations.access import Reader, get_readable_conversation
from outgate.conversations.audience import build_conversation_change
from outgate.conversations.models import Membership, NotifyLevel, NotifyPref
from outgate.conversations.schemas import ReadPositionSchema
from outgate.extensions import db
from outgate.messages.models import AuthorKind, Message
from outgate.realtime.publish import get_user_room, publish_event


def mark_read(user: Reader, conversation_id: UUID, sequence: int) -> None:
    """Advance the read position, and tell the user's devices and the authors who were read."""
    conversation = get_readable_conversation(user, conversation_id)
    membership = db.session.get(Membership, (conversation_id, user.id), with_for_update=True)
    read_sequence = min(sequence, conversation.revision)
    if membership is None or read_sequence <= membership.last_read_sequence:
        return

    author_ids = _list_member_author_ids(
        conversation_id, membership.last_read_sequence + 1, read_sequence
    )
    membership.last_read_sequence = read_sequence
    rooms = map(get_user_room, {user.id, *author_ids})
    publish_event("read:update", ReadPositionSchema.model_validate(membership), rooms)


def list_read_positions(user: Reader, conversation_id: UUID) -> Sequence[Membership]:
    conversation = get_readable_conversation(user, conversation_id)
    statement = select(Membership).where(Membership.conversation_id == conversation.id)
    return db.session.scalars(statement).all()


def set_notify_level(user: Reader, conversation_id: UUID, level: NotifyLevel) -> NotifyPref:
    conversation = get_readable_conversation(user, conversation_id)
    notify_pref = db.session.scalars(
        insert(NotifyPref)
        .values(conversation_id=conversation.id, user_id=user.id, level=level)
        .on_conflict_do_update(constraint="pk_notify_prefs", set_={"level": level})
        .returning(NotifyPref)
    ).one()
    change = build_conversation_change(conversation)
    publish_event("conversation:update", change, [get_user_room(user.id)])
    return notify_pref


def _list_member_author_ids(
    conversation_id: UUID, first_sequence: int, last_sequence: int
) -> Sequence[str]:
    return db.session.scalars(
        select(Message.author_id)
        .distinct()
        .join(Membership, Membership.user_id == Message.author_id)
        .where(
            Membership.conversation_id == conversation_id,
            Message.conversation_id == conversation_id,
            Message.parent_id.is_(None),
            Message.author_kind == AuthorKind.USER,
            Message.sequence.between(first_sequence, last_sequence),
        )
    ).all()
