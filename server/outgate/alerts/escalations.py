"""Raises, acknowledges and resolves escalations."""

from dataclasses import replace
from uuid import UUID

from outgate.accounts.models import User
from outgate.alerts.candidates import list_candidates
from outgate.alerts.delivery import publish_pushes
from outgate.alerts.message_schemas import EscalationRequest
from outgate.alerts.models import Alert, Escalation, EscalationState, PushKind
from outgate.alerts.notices import build_message_notice
from outgate.alerts.read_state import mark_matching_alerts_read
from outgate.conversations.access import Reader
from outgate.conversations.models import Conversation
from outgate.conversations.service import get_or_create_load_channel
from outgate.database import get_utc_now
from outgate.errors import NotFoundError
from outgate.loads.attention import add_attention_requests, clear_attention_requests
from outgate.loads.models import Load
from outgate.messages.access import get_readable_message, lock_message
from outgate.messages.models import Message
from outgate.messages.schemas import MessageSendRequest
from outgate.messages.send import send_user_message
from outgate.messages.service import record_message_change


def escalate_load(
    user: Reader, load: Load, *, reason: str, assignee_id: str | None, client_id: str
) -> Message:
    """Post an escalation in the load's channel. A repeated `client_id` posts nothing."""
    request = MessageSendRequest(
        client_id=client_id,
        conversation_id=get_or_create_load_channel(load).id,
        body=reason,
        escalation=EscalationRequest(assignee_id=assignee_id),
    )
    return send_user_message(user, request)


def acknowledge_escalation(user: User, message_id: UUID) -> Message:
    """The first user to acknowledge owns the escalation. A later request changes nothing."""
    conversation, message, escalation = _lock_escalation(user, message_id)
    if escalation.state != EscalationState.OPEN:
        return message
    escalation.state = EscalationState.ACKNOWLEDGED
    escalation.acknowledged_by = user.id
    escalation.acknowledged_at = get_utc_now()
    record_message_change(conversation, message)

    clear_attention_requests(message)
    if message.load_id:
        add_attention_requests(message, message.load_id, [user.id])
    mark_matching_alerts_read(Alert.message_id == message.id, Alert.user_id == user.id)
    _notify_author(user, conversation, message, f"{user.display_name} is on it")
    return message


def resolve_escalation(user: User, message_id: UUID) -> Message:
    conversation, message, escalation = _lock_escalation(user, message_id)
    if escalation.state == EscalationState.RESOLVED:
        return message
    escalation.state = EscalationState.RESOLVED
    escalation.resolved_by = user.id
    escalation.resolved_at = get_utc_now()
    record_message_change(conversation, message)

    clear_attention_requests(message)
    mark_matching_alerts_read(Alert.message_id == message.id)
    _notify_author(user, conversation, message, f"{user.display_name} resolved your escalation")
    return message


def _lock_escalation(user: User, message_id: UUID) -> tuple[Conversation, Message, Escalation]:
    message = get_readable_message(user, message_id)
    conversation = lock_message(message)
    if message.escalation is None:
        raise NotFoundError(f"message_id={message_id} is not an escalation")
    return conversation, message, message.escalation


def _notify_author(actor: User, conversation: Conversation, message: Message, title: str) -> None:
    if actor.id == message.author_id:
        return
    candidates = list_candidates(conversation.org_id, conversation.id)
    authors = [candidate for candidate in candidates if candidate.id == message.author_id]
    notice = replace(build_message_notice(conversation, message), title=title)
    publish_pushes(PushKind.MESSAGE, notice, authors)
