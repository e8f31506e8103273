"""Answers a conversation's pending requests, one for each job and in order."""

from uuid import UUID

from sqlalchemy import select, text

from outgate.accounts.models import User
from outgate.carrier_platform.accounting import AccountingClient
from outgate.carrier_platform.client import INTERACTIVE_POLICY, open_platform_client
from outgate.conversations.models import Conversation
from outgate.extensions import db
from outgate.messages.access import lock_message
from outgate.messages.models import Message
from outgate.messages.service import record_message_change
from outgate.operators.dialogue import compose_reply
from outgate.operators.models import Operator
from outgate.operators.replies import post_reply
from outgate.operators.tools.context import ToolContext
from outgate.operators.triggers import is_operator_dm
from outgate.transaction import acquire_advisory_lock


def answer_oldest_request(conversation_id: UUID, operator_id: str) -> Message | None:
    """Jobs can run in any order, so each takes the oldest request instead of its own."""
    request = _lock_oldest_request(conversation_id, operator_id)
    if request is None:
        return None
    conversation = db.session.get_one(Conversation, conversation_id)
    with open_platform_client(INTERACTIVE_POLICY) as platform:
        context = ToolContext(
            asker=db.session.get_one(User, request.author_id),
            operator=db.session.get_one(Operator, operator_id),
            conversation=conversation,
            accounting=AccountingClient(platform, conversation.org_id),
            linked_load_id=request.load_id,
        )
        reply = None if request.deleted else compose_reply(context, request)

    # Locked only now, so that a slow platform does not delay other messages.
    lock_message(request)
    request.pending_operator_ids = [
        item for item in request.pending_operator_ids if item != operator_id
    ]
    message = None
    if reply and not request.deleted:
        parent_id = request.parent_id or (None if is_operator_dm(conversation) else request.id)
        message = post_reply(context, reply, parent_id, request.id)
    # Posting a reply has already published the change to its parent.
    if not message or message.parent_id != request.id:
        record_message_change(conversation, request)
    return message


def lock_requests(conversation_id: UUID, operator_id: str) -> None:
    """Wait for the operator's answer in progress. Call it before locking the conversation."""
    acquire_advisory_lock(f"operators:{conversation_id}:{operator_id}")


def _lock_oldest_request(conversation_id: UUID, operator_id: str) -> Message | None:
    lock_requests(conversation_id, operator_id)
    return db.session.scalar(
        select(Message)
        .where(
            Message.conversation_id == conversation_id,
            # The literal condition lets PostgreSQL use the partial index.
            text("pending_operator_ids <> '{}'"),
            Message.pending_operator_ids.contains([operator_id]),
        )
        .order_by(Message.sequence)
        .limit(1)
    )
