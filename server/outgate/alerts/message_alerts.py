"""Turns a new message into alerts and pushes: at most one of each for a user."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import bindparam, or_, select

from outgate.alerts.candidates import list_candidates, list_member_candidates
from outgate.alerts.customer_emails import list_email_requester_ids
from outgate.alerts.delivery import deliver_alerts, publish_pushes
from outgate.alerts.escalation_alerts import announce_escalation
from outgate.alerts.models import AlertKind, PushKind
from outgate.alerts.notices import build_message_notice
from outgate.alerts.rules import AlertEvent, Candidate, select_recipients
from outgate.alerts.threads import record_reply
from outgate.conversations.models import Conversation
from outgate.extensions import db
from outgate.messages.access import LAZY_COLLECTIONS
from outgate.messages.models import AuthorKind, Message

_SELECT_MESSAGE = (
    select(Message, Conversation)
    .join_from(Message, Conversation)
    .where(Message.id == bindparam("message_id"))
    .options(*LAZY_COLLECTIONS)
)


def notify_message(message_id: UUID) -> None:
    message, conversation = db.session.execute(_SELECT_MESSAGE, {"message_id": message_id}).one()
    if message.deleted:
        return
    participant_ids = _list_thread_participant_ids(message)
    if message.email or message.escalation:
        # These can go to non-members by role.
        candidates = list_candidates(conversation.org_id, conversation.id)
    else:
        candidates = list_member_candidates(conversation, {*participant_ids, *message.mention_ids})
    notice = build_message_notice(conversation, message)

    def list_recipients(kind: PushKind, addressed_ids: Collection[str]) -> list[Candidate]:
        event = AlertEvent(
            kind=kind,
            addressed_ids=addressed_ids,
            author_id=message.author_id,
            is_reply=message.parent_id is not None,
            is_public=conversation.is_public,
        )
        return select_recipients(event, candidates)

    if message.email and message.author_kind == AuthorKind.CUSTOMER:
        requester_ids = list_email_requester_ids(
            conversation.org_id, message.email.customer_id, message.load_id
        )
        recipients = list_recipients(PushKind.CUSTOMER_REPLY, requester_ids)
        deliver_alerts(AlertKind.CUSTOMER_REPLY, notice, recipients)
        return

    mentioned_users = list_recipients(PushKind.MENTION, message.mention_ids)
    if message.escalation:
        assignee_id = message.escalation.assignee_id
        recipients = list_recipients(PushKind.ESCALATION, [assignee_id] if assignee_id else [])
        announce_escalation(message, notice, recipients)
        deliver_alerts(AlertKind.MENTION, notice, mentioned_users)
    else:
        pushed_ids = deliver_alerts(AlertKind.MENTION, notice, mentioned_users)
        recipients = list_recipients(PushKind.MESSAGE, participant_ids)
        # A push travels over the socket, and most members of a large channel have none open.
        reachable = [user for user in recipients if user.is_connected and user.id not in pushed_ids]
        publish_pushes(PushKind.MESSAGE, notice, reachable)

    if message.parent_id:
        participants = list_recipients(PushKind.MESSAGE, participant_ids)
        record_reply(message.parent_id, message, [*participants, *mentioned_users])


def _list_thread_participant_ids(message: Message) -> Sequence[str]:
    """List those who wrote or were mentioned in the thread before `message`."""
    if message.parent_id is None:
        return []
    rows = db.session.execute(
        select(Message.author_id, Message.mention_ids)
        .distinct()
        .where(
            or_(Message.id == message.parent_id, Message.parent_id == message.parent_id),
            Message.sequence < message.sequence,
        )
    )
    return [user_id for author_id, mention_ids in rows for user_id in (author_id, *mention_ids)]
