"""A user's global notification switches."""

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from outgate.alerts.models import SilencedKind
from outgate.alerts.schemas import (
    NotificationSwitchesSchema,
    NotificationSwitchRequest,
)
from outgate.conversations.access import Reader
from outgate.extensions import db


def get_switches(user: Reader) -> NotificationSwitchesSchema:
    kinds = db.session.scalars(select(SilencedKind.kind).where(SilencedKind.user_id == user.id))
    return NotificationSwitchesSchema(silenced_kinds=sorted(kinds))


def set_switch(user: Reader, request: NotificationSwitchRequest) -> NotificationSwitchesSchema:
    key = {"user_id": user.id, "kind": request.kind}
    if request.enabled:
        db.session.execute(delete(SilencedKind).filter_by(**key))
    else:
        db.session.execute(insert(SilencedKind).values(key).on_conflict_do_nothing())
    return get_switches(user)
