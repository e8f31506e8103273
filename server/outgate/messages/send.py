"""Stores and publishes new messages."""

from uuid import UUID

from sqlalchemy import select

from outgate.alerts.escalation_requests import attach_escalation
from outgate.alerts.models import CustomerEmail
from outgate.conversations.access import Reader, get_readable_conversation
from outgate.conversations.audience import build_reader_rooms
from outgate.conversations.members import join_if_public
from outgate.conversations.models import Conversation, LinkType
from outgate.conversations.service import validate_link
from outgate.errors import ConflictError, ErrorCode, InvalidRequestError, NotFoundError
from outgate.extensions import db
from outgate.files.attachments import lock_unattached_files
from outgate.messages.access import reload_message
from outgate.messages.mentions import resolve_mention_ids
from outgate.messages.models import AuthorKind, Message
from outgate.messages.schemas import MessageSchema, MessageSendRequest
from outgate.messages.service import record_message_change, require_content
from outgate.messages.storage import store_message
from outgate.operators.triggers import schedule_document_checks, schedule_operator_replies
from outgate.realtime.publish import publish_event
from outgate.search.index import index_message


def send_user_message(
    user: Reader,
    request: MessageSendRequest,
    parent_id: UUID | None = None,
    *,
    email: CustomerEmail | None = None,
) -> Message:
    """Post a user's message. A repeated `client_id` returns the stored message."""
    # The lock waits for a concurrent attempt to commit.
    get_readable_conversation(user, request.conversation_id, lock=True)
    stored_message = _find_stored_message(user, request)
    return stored_message or send_new_message(user, request, parent_id, email=email)


def send_new_message(
    user: Reader,
    request: MessageSendRequest,
    parent_id: UUID | None,
    *,
    email: CustomerEmail | None = None,
) -> Message:
    """Post a user's message. A repeated `client_id` raises IntegrityError."""
    conversation = get_readable_conversation(user, request.conversation_id, lock=True)
    if conversation.archived:
        raise ConflictError(
            ErrorCode.CHANNEL_ARCHIVED, f"conversation_id={conversation.id} is archived"
        )
    if request.load_id:
        validate_link(user.org_id, LinkType.LOAD, request.load_id)

    message = Message(
        author_id=user.id,
        author_kind=AuthorKind.USER,
        client_id=request.client_id,
        body=request.body,
        parent_id=parent_id,
        mention_ids=resolve_mention_ids(conversation, request.body, request.mention_ids),
        load_id=request.load_id,
        files=lock_unattached_files(user, request.file_ids),
        email=email,
    )
    require_content(message)
    if request.escalation:
        attach_escalation(conversation, message, request.escalation)
    join_if_public(user, conversation)
    schedule_operator_replies(conversation, message)
    return post_message(conversation, message)


def post_message(conversation: Conversation, message: Message) -> Message:
    """Append a new message from any author to a locked conversation, and publish it."""
    parent = _get_thread_parent(conversation, message.parent_id) if message.parent_id else None

    message.load_id = message.load_id or (parent.load_id if parent else conversation.load_id)
    member_ids = store_message(conversation, message)
    schedule_document_checks(message.files)

    payload = MessageSchema.model_validate(message)
    rooms = build_reader_rooms(conversation, member_ids)
    publish_event("message:new", payload, rooms)
    if message.author_kind == AuthorKind.OPERATOR:
        publish_event("operator:reply", payload, rooms)

    if parent:
        parent.reply_count += 1
        parent.last_reply_at = message.created_at
        record_message_change(conversation, parent)
        if parent.reply_count == 1:
            # The parent now matches `is:thread`.
            index_message(conversation.org_id, parent)
    return message


def _find_stored_message(user: Reader, request: MessageSendRequest) -> Message | None:
    statement = select(Message).filter_by(author_id=user.id, client_id=request.client_id)
    message = db.session.scalar(statement)
    if message and message.conversation_id != request.conversation_id:
        raise InvalidRequestError(
            ErrorCode.INVALID_REQUEST,
            f"client_id={request.client_id} was used in another conversation",
        )
    return message


def _get_thread_parent(conversation: Conversation, parent_id: UUID) -> Message:
    parent = reload_message(parent_id)
    if parent is None or parent.conversation_id != conversation.id:
        raise NotFoundError(f"parent_id={parent_id} was not found")
    if parent.parent_id is not None:
        raise InvalidRequestError(
            ErrorCode.NESTED_REPLY, f"parent_id={parent_id} is a reply and cannot be a parent"
        )
    return parent
