"""Tells people of an escalation: by alert, by email if they are not connected, and admins last."""

from collections.abc import Sequence
from dataclasses import replace
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from outgate.accounts.models import Role, User
from outgate.alerts.candidates import list_candidates
from outgate.alerts.delivery import deliver_alerts
from outgate.alerts.listing import list_alerts_by_id
from outgate.alerts.models import Alert, AlertKind, EscalationState
from outgate.alerts.notices import Notice, build_follow_up_notice
from outgate.alerts.rules import Candidate
from outgate.config import get_settings
from outgate.extensions import db
from outgate.jobs.service import schedule_job
from outgate.loads.attention import add_attention_requests
from outgate.mail import Email, send_email
from outgate.messages.access import lock_message
from outgate.messages.models import Message
from outgate.realtime.presence import has_open_socket

ADMIN_FOLLOW_UP_DELAY = timedelta(minutes=15)
# A suspended phone's socket looks open until Socket.IO's 45 s heartbeat fails.
CONNECTION_RECHECK_DELAY = timedelta(seconds=60)


def announce_escalation(message: Message, notice: Notice, recipients: Sequence[Candidate]) -> None:
    lock_message(message)
    escalation = message.escalation
    if escalation is None or escalation.state == EscalationState.RESOLVED:
        return
    deliver_alerts(AlertKind.ESCALATION, notice, recipients)
    if escalation.state != EscalationState.OPEN:
        return
    office_ids = [recipient.id for recipient in recipients if recipient.role != Role.DRIVER]
    _request_attention(message, [escalation.assignee_id] if escalation.assignee_id else office_ids)
    _schedule_emails(notice, recipients)
    schedule_job("alerts.notify_admins", delay=ADMIN_FOLLOW_UP_DELAY, message_id=str(message.id))


def notify_admins(message_id: UUID) -> None:
    """Alert the admins who can read an escalation, unless someone has acknowledged it."""
    message = db.session.get_one(Message, message_id)
    conversation = lock_message(message)
    if message.escalation is None or message.escalation.state != EscalationState.OPEN:
        return
    admins = [
        # Having read the message does not make its follow-up read.
        replace(candidate, last_read_sequence=0)
        for candidate in list_candidates(conversation.org_id, conversation.id)
        if candidate.role == Role.ADMIN and candidate.id != message.author_id
    ]
    notice = build_follow_up_notice(conversation, message)
    deliver_alerts(AlertKind.ESCALATION, notice, admins)
    _request_attention(message, [admin.id for admin in admins])
    _schedule_emails(notice, admins)


def email_escalation(user_id: str, event_key: str) -> None:
    """Email an unread, open escalation to a user who has no open socket and can still read it."""
    alert_ids = db.session.scalars(
        select(Alert.id)
        .join(User)
        .where(Alert.user_id == user_id, Alert.event_key == event_key)
        .where(~Alert.read, User.active, ~has_open_socket(User.id))
    ).all()
    for alert in list_alerts_by_id(alert_ids):
        if alert.escalation_state == EscalationState.OPEN:
            message = db.session.get_one(Message, UUID(alert.ref_id))
            email = Email(
                recipient=db.session.get_one(User, user_id).email,
                subject=alert.title,
                body=f"{message.body}\n\nOpen Outgate to answer:\n{alert.deep_link_url}",
                idempotency_key=str(alert.id),
            )
            send_email(email)


def _request_attention(message: Message, user_ids: list[str]) -> None:
    if message.load_id:
        add_attention_requests(message, message.load_id, user_ids)


def _schedule_emails(notice: Notice, recipients: Sequence[Candidate]) -> None:
    """Each recipient has their own job, so a retry for one repeats no email to another."""
    if not get_settings().mail_server:
        return
    for recipient in recipients:
        schedule_job(
            "alerts.email_escalation",
            delay=CONNECTION_RECHECK_DELAY if recipient.is_connected else None,
            user_id=recipient.id,
            event_key=notice.event_key,
        )
