"""Validates the escalation that a new message carries."""

from sqlalchemy import exists, select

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


def _require_active_reader(conversation: Conversation, user_id: str) -> None:
    is_reader = exists().where(
        User.id == user_id, User.active, Conversation.id == conversation.id, is_readable_by(User)
    )
    if not db.session.scalar(select(is_reader)):
        raise InvalidRequestError(
            ErrorCode.ASSIGNEE_INVALID,
            f"assignee_id={user_id} is not an active reader of conversation_id={conversation.id}",
        )
