"""Marks alerts read."""

from collections import defaultdict
from uuid import UUID

from sqlalchemy import ColumnElement, Text, and_, cast, exists, func, or_, update

from outgate.alerts.models import Alert
from outgate.alerts.schemas import AlertReadRequest, AlertsReadSchema, SourceReadRequest
from outgate.conversations.access import Reader
from outgate.extensions import db
from outgate.messages.models import Message
from outgate.realtime.publish import get_user_room, publish_event


def mark_alerts_read(user: Reader, request: AlertReadRequest) -> None:
    is_match = or_(Alert.id.in_(request.alert_ids), *map(_is_shown_by, request.sources))
    mark_matching_alerts_read(Alert.user_id == user.id, is_match)


def mark_all_alerts_read(user: Reader) -> None:
    mark_matching_alerts_read(Alert.user_id == user.id)


def mark_conversation_alerts_read(user: Reader, conversation_id: UUID, sequence: int) -> None:
    """A read position does not cover replies, so their alerts stay unread."""
    mark_matching_alerts_read(
        Alert.user_id == user.id,
        Alert.message_id == Message.id,
        Message.conversation_id == conversation_id,
        Message.parent_id.is_(None),
        Message.sequence <= sequence,
    )


def mark_matching_alerts_read(*conditions: ColumnElement[bool]) -> None:
    """Mark alerts read and tell each owner's devices."""
    statement = update(Alert).where(~Alert.read, *conditions).values(read=True)
    alert_ids_by_user_id = defaultdict(list)
    for user_id, alert_id in db.session.execute(statement.returning(Alert.user_id, Alert.id)):
        alert_ids_by_user_id[user_id].append(alert_id)
    for user_id, alert_ids in alert_ids_by_user_id.items():
        publish_event("alert:read", AlertsReadSchema(alert_ids=alert_ids), [get_user_room(user_id)])


def _is_shown_by(source: SourceReadRequest) -> ColumnElement[bool]:
    """A message is shown in its conversation or thread, and a parent also in its own thread."""
    list_id = func.coalesce(Message.parent_id, Message.conversation_id)
    shows_message = exists().where(
        Message.id == Alert.message_id,
        or_(cast(list_id, Text) == source.source_id, cast(Message.id, Text) == source.source_id),
    )
    return and_(
        Alert.created_at <= source.created_until,
        or_(Alert.load_id == source.source_id, shows_message),
    )
