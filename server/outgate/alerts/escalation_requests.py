"""Validates the escalation that a new message carries."""

from sqlalchemy import ColumnElement, exists, select

from outgate.accounts.models import User
from outgate.alerts.message_schemas import EscalationRequest
from outgate.alerts.models import Escalation
from outgate.conversations.access import is_readable_by
from outgate.conversations.models import Conversation
from outgate.errors import ErrorCode, InvalidRequestError, NotFoundError
from outgate.extensions import db
from outgate.messages.models import Message


def attach_escalation(
    conversation: Conversation, message: Message, request: EscalationRequest
) -> None:
    """Make an unsaved message an escalation. It inherits the escalated message's load."""
    if not conversation.is_public:
        _require_other_reader(conversation, message.author_id)
    if request.assignee_id:
        _require_active_reader(conversation, request.assignee_id)
    message.escalation = Escalation(assignee_id=request.assignee_id)
    if request.source_message_id:
        source = db.session.get(Message, request.source_message_id)
        if source is None or source.conversation_id != conversation.id:
            raise NotFoundError(f"source_message_id={request.source_message_id} was not found")
        message.escalation.source_message_id = source.id
        message.escalation.source_parent_id = source.parent_id
        message.load_id = message.load_id or source.load_id


def _require_other_reader(conversation: Conversation, author_id: str) -> None:
    if not _has_active_reader(conversation, User.id != author_id):
        raise InvalidRequestError(
            ErrorCode.ESCALATION_RECIPIENT_REQUIRED,
            f"author_id={author_id} is the only active reader of conversation_id={conversation.id}",
        )


def _require_active_reader(conversation: Conversation, user_id: str) -> None:
    if not _has_active_reader(conversation, User.id == user_id):
        raise InvalidRequestError(
            ErrorCode.ASSIGNEE_INVALID,
            f"assignee_id={user_id} is not an active reader of conversation_id={conversation.id}",
        )


def _has_active_reader(conversation: Conversation, condition: ColumnElement[bool]) -> bool:
    has_reader = exists().where(
        condition, User.active, Conversation.id == conversation.id, is_readable_by(User)
    )
    return db.session.scalars(select(has_reader)).one()
