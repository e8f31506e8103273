"""Stores alerts and publishes pushes for recipients that the rules have chosen."""

from collections.abc import Sequence

from sqlalchemy.dialects.postgresql import insert

from outgate.alerts.listing import list_alerts_by_id
from outgate.alerts.models import Alert, AlertKind, PushKind
from outgate.alerts.notices import Notice
from outgate.alerts.rules import Candidate, is_push_allowed
from outgate.alerts.schemas import AlertSchema, PushMessageSchema
from outgate.extensions import db
from outgate.realtime.publish import get_user_room, publish_event


def deliver_alerts(kind: AlertKind, notice: Notice, recipients: Sequence[Candidate]) -> set[str]:
    """Store alerts, push the new ones, and return the ids of the users who got a push."""
    alerted_ids = {alert.user_id for alert in _store_alerts(kind, notice, recipients)}
    new_recipients = [recipient for recipient in recipients if recipient.id in alerted_ids]
    return publish_pushes(PushKind(kind), notice, new_recipients)


def publish_pushes(kind: PushKind, notice: Notice, recipients: Sequence[Candidate]) -> set[str]:
    """Push to the recipients whose settings allow it, and return their ids."""
    user_ids = {recipient.id for recipient in recipients if is_push_allowed(kind, recipient)}
    push_message = PushMessageSchema(
        title=notice.title,
        body=notice.body,
        deep_link_url=notice.deep_link_url,
        kind=kind,
        conversation_id=notice.message.conversation_id if notice.message else None,
        is_operator_answer=notice.is_operator_answer,
    )
    publish_event("push:message", push_message, map(get_user_room, user_ids))
    return user_ids


def _store_alerts(
    kind: AlertKind, notice: Notice, recipients: Sequence[Candidate]
) -> list[AlertSchema]:
    """Store and publish an alert for each recipient who has none for this event."""
    if not recipients:
        return []
    message = notice.message
    shared_fields = {
        "kind": kind,
        "event_key": notice.event_key,
        "title": notice.title,
        "message_id": message.id if message else None,
        "load_id": notice.load_id,
        "load_detail": None if message else notice.body,
        "created_at": notice.occurred_at,
    }
    rows = [
        shared_fields | {"user_id": recipient.id, "read": _has_read_source(recipient, notice)}
        for recipient in recipients
    ]
    statement = insert(Alert).on_conflict_do_nothing().returning(Alert.id)
    alerts = list_alerts_by_id(db.session.scalars(statement, rows).all())
    for alert in alerts:
        publish_event("alert:new", alert, [get_user_room(alert.user_id)])
    return alerts


def _has_read_source(recipient: Candidate, notice: Notice) -> bool:
    message = notice.message
    if message is None or message.parent_id:
        return False
    return message.sequence <= recipient.last_read_sequence
