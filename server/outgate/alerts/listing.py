"""Reads alerts. An alert about a message exists only for that message's current readers."""

from collections.abc import Collection
from typing import Any
from uuid import UUID

from sqlalchemy import Row, Select, Text, and_, cast, func, or_, select, tuple_

from outgate.accounts.models import User
from outgate.alerts.links import build_load_link, build_message_link
from outgate.alerts.models import Alert, Escalation
from outgate.alerts.schemas import AlertListQuery, AlertPageSchema, AlertSchema
from outgate.conversations.access import Reader, is_readable_by
from outgate.conversations.models import Conversation
from outgate.extensions import db
from outgate.messages.models import Message

MAX_PREVIEW_LENGTH = 300


def get_alert_page(reader: Reader, query: AlertListQuery) -> AlertPageSchema:
    own_alerts = _select_visible_alerts(reader).where(Alert.user_id == reader.id)
    statement = own_alerts.order_by(Alert.created_at.desc(), Alert.id.desc())
    if query.kind:
        statement = statement.where(Alert.kind == query.kind)
    if query.unread_only:
        statement = statement.where(~Alert.read)
    if query.cursor:
        sort_keys = (Alert.created_at, Alert.id)
        cursor_row = select(*sort_keys).filter_by(id=query.cursor, user_id=reader.id)
        statement = statement.where(
            tuple_(*sort_keys) < cursor_row.correlate(None).scalar_subquery()
        )

    items = _fetch_alerts(statement.limit(query.row_limit))
    page = AlertPageSchema.from_items(items, query, lambda alert: alert.id)
    unread_count = own_alerts.where(~Alert.read).with_only_columns(func.count())
    page.unread_count = db.session.scalars(unread_count).one()
    return page


def list_alerts_by_id(alert_ids: Collection[UUID]) -> list[AlertSchema]:
    return _fetch_alerts(_select_visible_alerts(User).where(Alert.id.in_(alert_ids)))


def _fetch_alerts(statement: Select[*tuple[Any, ...]]) -> list[AlertSchema]:
    return [_build_alert(row) for row in db.session.execute(statement)]


def _build_alert(row: Row[*tuple[Any, ...]]) -> AlertSchema:
    if row.conversation_id:
        deep_link_url = build_message_link(row.conversation_id, row.parent_id, UUID(row.ref_id))
    else:
        deep_link_url = build_load_link(row.ref_id)
    return AlertSchema(**row._asdict(), deep_link_url=deep_link_url)


def _select_visible_alerts(owner: Reader | type[User]) -> Select[*tuple[Any, ...]]:
    body = func.coalesce(Message.body, Alert.load_detail)
    return (
        select(Alert.id, Alert.user_id, Alert.kind, Alert.read, Alert.created_at, Alert.title)
        .add_columns(
            func.coalesce(cast(Alert.message_id, Text), Alert.load_id).label("ref_id"),
            func.left(body, MAX_PREVIEW_LENGTH).label("body"),
            Message.conversation_id,
            Message.parent_id,
            Escalation.state.label("escalation_state"),
        )
        .join_from(Alert, User)
        .outerjoin(Message, Message.id == Alert.message_id)
        .outerjoin(Conversation, Conversation.id == Message.conversation_id)
        .outerjoin(Escalation, Escalation.message_id == Message.id)
        .where(or_(Alert.message_id.is_(None), and_(~Message.deleted, is_readable_by(owner))))
    )
