"""Adds and removes channel members."""

from collections.abc import Collection
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from outgate.accounts.models import Role, User
from outgate.accounts.service import filter_active_user_ids
from outgate.conversations.access import Reader, get_readable_conversation
from outgate.conversations.audience import record_conversation_change
from outgate.conversations.models import Conversation, ConversationKind, Membership
from outgate.errors import ErrorCode, ForbiddenError, InvalidRequestError
from outgate.extensions import db
from outgate.operators.directory import list_enabled_operators

_INSERT_MEMBERSHIP = insert(Membership).on_conflict_do_nothing()


@dataclass(frozen=True)
class Participants:
    user_ids: set[str]
    operator_ids: set[str]


def resolve_participants(org_id: str, member_ids: set[str]) -> Participants:
    """Split `member_ids` into the org's active users and enabled operators."""
    user_ids = filter_active_user_ids(org_id, member_ids)
    operator_ids = member_ids & {operator.id for operator in list_enabled_operators(org_id)}
    if unknown_ids := member_ids - user_ids - operator_ids:
        raise InvalidRequestError(
            ErrorCode.UNKNOWN_MEMBER,
            f"member_ids={sorted(unknown_ids)} are not active users or operators of the org",
        )
    return Participants(user_ids, operator_ids)


def insert_memberships(conversation: Conversation, user_ids: Collection[str]) -> None:
    """New members start with no unread messages. Existing members are unchanged."""
    if not user_ids:
        return
    values = {"conversation_id": conversation.id, "last_read_sequence": conversation.revision}
    db.session.execute(_INSERT_MEMBERSHIP, [values | {"user_id": user_id} for user_id in user_ids])


def is_member(user: Reader, conversation: Conversation) -> bool:
    return db.session.get(Membership, (conversation.id, user.id)) is not None


def join_if_public(user: Reader, conversation: Conversation) -> None:
    """Add `user` to a locked conversation if it is a public channel that they are not in."""
    if conversation.is_public and not is_member(user, conversation):
        insert_memberships(conversation, [user.id])
        record_conversation_change(conversation)


def add_members(user: User, conversation_id: UUID, member_ids: set[str]) -> None:
    """Anyone can add themselves to a channel that they can read. A manager can add others."""
    channel = lock_channel(user, conversation_id)
    if member_ids != {user.id}:
        require_channel_manager(user, channel)
    participants = resolve_participants(user.org_id, member_ids)
    insert_memberships(channel, participants.user_ids)
    channel.operator_ids = sorted({*channel.operator_ids, *participants.operator_ids})
    record_conversation_change(channel)


def remove_member(user: User, conversation_id: UUID, member_id: str) -> None:
    """Anyone can remove themselves. A manager can remove others."""
    channel = lock_channel(user, conversation_id)
    if member_id != user.id:
        require_channel_manager(user, channel)
    removed_user_ids = db.session.scalars(
        delete(Membership)
        .where(Membership.conversation_id == channel.id, Membership.user_id == member_id)
        .returning(Membership.user_id)
    ).all()
    channel.operator_ids = sorted(set(channel.operator_ids) - {member_id})
    record_conversation_change(channel, removed_user_ids)


def lock_channel(user: User, conversation_id: UUID) -> Conversation:
    conversation = get_readable_conversation(user, conversation_id, lock=True)
    if conversation.kind != ConversationKind.CHANNEL:
        raise InvalidRequestError(
            ErrorCode.INVALID_REQUEST, f"conversation_id={conversation_id} is a DM, not a channel"
        )
    return conversation


def require_channel_manager(user: User, channel: Conversation) -> None:
    is_admin_member = user.role == Role.ADMIN and is_member(user, channel)
    if channel.created_by != user.id and not is_admin_member:
        raise ForbiddenError(
            ErrorCode.CHANNEL_MANAGER_REQUIRED,
            f"user_id={user.id} is neither the channel's creator nor an admin member",
        )
