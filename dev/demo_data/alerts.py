"""Adds escalations, customer replies and load alerts, then creates every message's alerts."""

from sqlalchemy import delete, func, or_, select, update

from dev.demo_data.clock import resolve_time
from dev.demo_data.loads import get_load_id
from dev.demo_data.orgs import ORG_ID
from dev.demo_data.people import get_user
from outgate.alerts.customer_replies import post_customer_reply
from outgate.alerts.escalations import acknowledge_escalation, resolve_escalation
from outgate.alerts.load_alerts import notify_load
from outgate.alerts.message_alerts import notify_message
from outgate.alerts.models import Alert, Escalation, LoadAlertReason
from outgate.alerts.read_state import mark_matching_alerts_read
from outgate.carrier_platform.records import CustomerReplyRecord
from outgate.extensions import db
from outgate.jobs.models import Job
from outgate.jobs.queues import NOTIFY_MESSAGE_TASK_NAME
from outgate.messages.models import Message
from outgate.search.index import index_message

READ_UNTIL = "09:10"

REPLIES_BY_TIME = {
    "09:12": CustomerReplyRecord(
        id="reply-1",
        customer_id="kestrel",
        from_email="priya@kestrel.example",
        subject="Receiving hours next week",
        body="Bethlehem opens at 6 AM starting Monday. Can you take the earlier slots?\n\nPriya",
    ),
    "09:29": CustomerReplyRecord(
        id="reply-2",
        customer_id="bluefin",
        load_id=get_load_id("DR-1008"),
        from_email="dana@bluefin.example",
        subject="POD for DR-1008",
        body="Can you resend the POD for DR-1008? Accounts needs it to release payment.\n\nDana",
    ),
}

LOAD_ALERTS = [
    ("DR-1023", LoadAlertReason.AT_RISK, "07:55"),
    ("DR-1017", LoadAlertReason.STUCK, "08:21"),
    ("DR-1021", LoadAlertReason.STUCK, "08:41"),
]


def create_alerts() -> None:
    """Call it after every message is posted."""
    _create_escalations()
    _create_customer_replies()
    _create_load_alerts()
    _create_message_alerts()
    mark_matching_alerts_read(Alert.created_at <= resolve_time(0, READ_UNTIL))


def _create_escalations() -> None:
    _escalate_transcript_message("DR-1001", "Turned away at the gate")
    blowout = _escalate_transcript_message("DR-1021", "Blowout on the chassis")
    acknowledge_escalation(get_user("kevin"), blowout.id)
    long_wait = _escalate_transcript_message("DR-1012", "Still waiting")
    resolve_escalation(get_user("maria"), long_wait.id)


def _escalate_transcript_message(reference: str, body_start: str) -> Message:
    message = db.session.scalars(
        select(Message).where(
            Message.load_id == get_load_id(reference), Message.body.startswith(body_start)
        )
    ).one()
    message.escalation = Escalation()
    return message


def _create_customer_replies() -> None:
    for clock_time, reply in REPLIES_BY_TIME.items():
        message = post_customer_reply(ORG_ID, reply)
        message.created_at = resolve_time(0, clock_time)
        index_message(ORG_ID, message)


def _create_load_alerts() -> None:
    for reference, reason, clock_time in LOAD_ALERTS:
        load_id = get_load_id(reference)
        notify_load(ORG_ID, load_id, reason, occurrence_key=clock_time)
        created_at = resolve_time(0, clock_time)
        db.session.execute(update(Alert).filter_by(load_id=load_id).values(created_at=created_at))


def _create_message_alerts() -> None:
    """Replace the messages' jobs, which would push the whole history to the first sign-in."""
    db.session.execute(delete(Job).where(Job.task_name == NOTIFY_MESSAGE_TASK_NAME))
    has_alerts = or_(
        func.cardinality(Message.mention_ids) > 0, Message.escalation.has(), Message.email.has()
    )
    for message_id in db.session.scalars(select(Message.id).where(has_alerts)).all():
        notify_message(message_id)
