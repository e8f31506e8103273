"""Starts operator work for a new message or a changed file, through job rows."""

from collections.abc import Iterable

from sqlalchemy import bindparam, select

from outgate.conversations.audience import list_member_user_ids
from outgate.conversations.models import Conversation, ConversationKind
from outgate.extensions import db
from outgate.files.models import FileRecord
from outgate.jobs.service import schedule_job
from outgate.messages.models import Message
from outgate.operators.directory import list_enabled_operators
from outgate.operators.models import DocumentRequest, OperatorTurn

_SELECT_DOCUMENT_REQUEST = select(DocumentRequest.message_id).filter_by(
    org_id=bindparam("org_id"), load_id=bindparam("load_id"), kind=bindparam("kind")
)


def is_operator_dm(conversation: Conversation) -> bool:
    """Whether the conversation is between one user and one operator."""
    return (
        conversation.kind == ConversationKind.DM
        and len(conversation.operator_ids) == 1
        and len(list_member_user_ids(conversation.id)) == 1
    )


def schedule_operator_replies(conversation: Conversation, message: Message) -> None:
    """Set `pending_operator_ids` of a user's new message, and schedule one job for each."""
    message.pending_operator_ids = []
    if addressed_ids := _list_addressed_ids(conversation, message):
        enabled_ids = [operator.id for operator in list_enabled_operators(conversation.org_id)]
        mentioned_ids = set(enabled_ids) & set(message.mention_ids)
        message.pending_operator_ids = [
            item for item in enabled_ids if item in (mentioned_ids or addressed_ids)
        ]
    for operator_id in message.pending_operator_ids:
        schedule_job(
            "operators.answer_request",
            conversation_id=str(conversation.id),
            operator_id=operator_id,
        )


def schedule_document_checks(files: Iterable[FileRecord]) -> None:
    """Schedule the closing of the document requests that posted `files` satisfy."""
    for file in files:
        parameters = {"org_id": file.org_id, "load_id": file.load_id, "kind": file.kind}
        if file.load_id and db.session.scalar(_SELECT_DOCUMENT_REQUEST, parameters):
            schedule_job("operators.close_document_requests", file_id=str(file.id))


def _list_addressed_ids(conversation: Conversation, message: Message) -> list[str]:
    # An escalation quotes its source, which can be a customer's email or an answered request.
    if message.email or message.escalation:
        return []
    if is_operator_dm(conversation):
        return conversation.operator_ids
    if message.mention_ids or not message.parent_id:
        return message.mention_ids
    # A reply that directly follows an operator's answer to the same user needs no mention.
    last_reply = db.session.execute(
        select(Message.author_id, OperatorTurn.requested_by)
        .outerjoin(OperatorTurn, OperatorTurn.message_id == Message.id)
        .where(Message.parent_id == message.parent_id)
        .order_by(Message.sequence.desc())
        .limit(1)
    ).first()
    is_follow_up = last_reply and last_reply.requested_by == message.author_id
    return [last_reply.author_id] if last_reply and is_follow_up else []
