"""The words and the link of each alert and push."""

from dataclasses import dataclass, replace
from datetime import datetime

from sqlalchemy import select

from outgate.accounts.models import User
from outgate.alerts.links import build_load_link, build_message_link
from outgate.alerts.listing import MAX_PREVIEW_LENGTH
from outgate.alerts.models import LoadAlertReason
from outgate.conversations.models import Conversation
from outgate.database import get_utc_now
from outgate.extensions import db
from outgate.loads.labels import describe_load
from outgate.loads.models import Load
from outgate.messages.models import AuthorKind, Message
from outgate.operators.models import Operator

LOAD_TITLES = {
    LoadAlertReason.STUCK: "{reference} is stuck",
    LoadAlertReason.AT_RISK: "{reference} is at risk",
    LoadAlertReason.LAST_FREE_DAY: "{reference}: last free day tomorrow",
    LoadAlertReason.EMPTY_RETURN: "{reference}: empty due back tomorrow",
}


@dataclass(frozen=True, slots=True, kw_only=True)
class Notice:
    """What the recipients of one event are told. Its source is a message or a load."""

    event_key: str
    title: str
    body: str
    deep_link_url: str
    occurred_at: datetime
    message: Message | None = None
    load_id: str | None = None
    is_operator_answer: bool = False


def build_load_notice(load: Load, reason: LoadAlertReason, occurrence_key: str) -> Notice:
    """`occurrence_key` distinguishes the times that one reason applies to one load."""
    stuck_reason = load.stuck_reason if reason == LoadAlertReason.STUCK else None
    return Notice(
        event_key=f"{load.id}/{reason}/{occurrence_key}",
        title=LOAD_TITLES[reason].format(reference=load.reference),
        body=(stuck_reason or describe_load(load))[:MAX_PREVIEW_LENGTH],
        deep_link_url=build_load_link(load.id),
        occurred_at=get_utc_now(),
        load_id=load.id,
    )


def build_message_notice(conversation: Conversation, message: Message) -> Notice:
    body = message.body or ", ".join(file.name for file in message.files)
    return Notice(
        event_key=str(message.id),
        title=_build_message_title(conversation, message),
        body=body[:MAX_PREVIEW_LENGTH],
        deep_link_url=build_message_link(message.conversation_id, message.parent_id, message.id),
        occurred_at=message.created_at,
        message=message,
        is_operator_answer=_is_operator_answer(message),
    )


def build_follow_up_notice(conversation: Conversation, message: Message) -> Notice:
    notice = build_message_notice(conversation, message)
    return replace(
        notice,
        event_key=f"{notice.event_key}/follow_up",
        title=f"Still no owner: {notice.title}",
        occurred_at=get_utc_now(),
    )


def _build_message_title(conversation: Conversation, message: Message) -> str:
    if message.email and message.author_kind == AuthorKind.CUSTOMER:
        return f"{message.email.customer_name} replied"
    author_name = _get_author_name(message)
    location = f" in {conversation.name}" if conversation.name else ""
    if message.escalation and message.load_id:
        load = db.session.get_one(Load, (conversation.org_id, message.load_id))
        return f"{author_name} escalated {load.reference}"
    if message.escalation:
        return f"{author_name} escalated{location or ' a message'}"
    return f"{author_name} replied{location}" if message.parent_id else f"{author_name}{location}"


def _is_operator_answer(message: Message) -> bool:
    if message.parent_id is None or message.author_kind != AuthorKind.OPERATOR:
        return False
    statement = select(Message.mention_ids).where(Message.id == message.parent_id)
    return message.author_id in db.session.scalars(statement).one()


def _get_author_name(message: Message) -> str:
    if message.author_kind == AuthorKind.OPERATOR:
        return db.session.get_one(Operator, message.author_id).name
    return db.session.get_one(User, message.author_id).display_name
