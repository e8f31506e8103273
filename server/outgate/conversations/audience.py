"""Determines who receives a conversation's socket events."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import bindparam, select

from outgate.conversations.models import Conversation, Membership
from outgate.conversations.schemas import ConversationChangeSchema
from outgate.extensions import db
from outgate.realtime.publish import get_org_room, get_user_room, publish_event

_SELECT_MEMBER_USER_IDS = select(Membership.user_id).where(
    Membership.conversation_id == bindparam("conversation_id")
)


def list_member_user_ids(conversation_id: UUID) -> list[str]:
    parameters = {"conversation_id": conversation_id}
    return list(db.session.scalars(_SELECT_MEMBER_USER_IDS, parameters).all())


def list_reader_rooms(conversation: Conversation) -> list[str]:
    member_ids = [] if conversation.is_public else list_member_user_ids(conversation.id)
    return build_reader_rooms(conversation, member_ids)


def build_reader_rooms(conversation: Conversation, member_ids: Iterable[str]) -> list[str]:
    if conversation.is_public:
        return [get_org_room(conversation.org_id)]
    return [get_user_room(user_id) for user_id in member_ids]


def record_conversation_change(
    conversation: Conversation, removed_user_ids: Iterable[str] = ()
) -> None:
    """Give a locked conversation a new revision, and tell its readers to refetch it."""
    conversation.revision += 1
    publish_conversation_change(conversation, removed_user_ids)


def publish_conversation_change(
    conversation: Conversation, removed_user_ids: Iterable[str] = ()
) -> None:
    rooms = [*list_reader_rooms(conversation), *map(get_user_room, removed_user_ids)]
    publish_event("conversation:update", build_conversation_change(conversation), rooms)


def build_conversation_change(conversation: Conversation) -> ConversationChangeSchema:
    return ConversationChangeSchema(
        conversation_id=conversation.id, member_user_ids=list_member_user_ids(conversation.id)
    )
