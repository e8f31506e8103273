"""Changes to stored messages."""

from uuid import UUID

from outgate.conversations.access import Reader
from outgate.conversations.audience import list_reader_rooms
from outgate.conversations.models import Conversation
from outgate.database import get_utc_now
from outgate.errors import ConflictError, ErrorCode, ForbiddenError, InvalidRequestError
from outgate.extensions import db
from outgate.files.attachments import delete_files
from outgate.jobs.service import schedule_job
from outgate.loads.attention import clear_attention_requests
from outgate.messages.access import get_readable_message, lock_message
from outgate.messages.mentions import resolve_mention_ids
from outgate.messages.models import Message, Reaction
from outgate.messages.schemas import MessageEditRequest, MessageSchema, ReactionRequest
from outgate.realtime.publish import publish_event
from outgate.search.index import index_actions, index_message, unindex_message


def record_message_change(conversation: Conversation, message: Message) -> None:
    """Give a changed message the locked conversation's next revision, and publish it."""
    conversation.revision += 1
    message.revision = conversation.revision
    db.session.flush()
    index_actions(conversation.org_id, message)
    payload = MessageSchema.model_validate(message)
    publish_event("message:update", payload, list_reader_rooms(conversation))


def require_content(message: Message) -> None:
    if not message.body and not message.files:
        raise InvalidRequestError(ErrorCode.BODY_EMPTY, "body is empty and file_ids is empty")


def edit_message(user: Reader, message_id: UUID, request: MessageEditRequest) -> Message:
    message = get_own_message(user, message_id)
    conversation = lock_message(message)
    _require_not_deleted(message)
    if message.email:
        raise ConflictError(ErrorCode.EMAIL_NOT_EDITABLE, f"message_id={message.id} is an email")
    message.body = request.body
    require_content(message)
    message.mention_ids = resolve_mention_ids(conversation, request.body, request.mention_ids)
    message.edited_at = get_utc_now()
    record_message_change(conversation, message)
    index_message(conversation.org_id, message)
    return message


def delete_message(user: Reader, message_id: UUID) -> Message:
    """Erase a message's content. The row remains, because its replies refer to it."""
    message = get_own_message(user, message_id)
    conversation = lock_message(message)
    if message.deleted:
        return message
    clear_attention_requests(message)
    unindex_message(conversation.org_id, message)
    delete_files(message.files)
    schedule_job("operators.remove_quotes", message_id=str(message.id))
    message.deleted = True
    message.body = ""
    message.mention_ids = []
    message.files = []
    message.reactions = []
    message.escalation = None
    message.email = None
    record_message_change(conversation, message)
    return message


def set_reaction(user: Reader, message_id: UUID, request: ReactionRequest) -> Message:
    message = get_readable_message(user, message_id)
    conversation = lock_message(message)
    _require_not_deleted(message)
    reaction = db.session.get(Reaction, (message.id, user.id, request.kind))
    if request.selected == (reaction is not None):
        return message
    if reaction is None:
        message.reactions.append(Reaction(user_id=user.id, kind=request.kind))
    else:
        message.reactions.remove(reaction)
    record_message_change(conversation, message)
    return message


def get_own_message(user: Reader, message_id: UUID) -> Message:
    message = get_readable_message(user, message_id)
    if message.author_id != user.id:
        raise ForbiddenError(
            ErrorCode.AUTHOR_REQUIRED, f"user_id={user.id} did not write message_id={message_id}"
        )
    return message


def _require_not_deleted(message: Message) -> None:
    if message.deleted:
        raise ConflictError(ErrorCode.MESSAGE_DELETED, f"message_id={message.id} is deleted")
