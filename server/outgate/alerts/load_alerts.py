"""Alerts for a load that becomes stuck or at risk, or whose deadline is tomorrow."""

from datetime import time

from sqlalchemy import select

from outgate.accounts.models import Org
from outgate.alerts.candidates import list_candidates
from outgate.alerts.deadlines import claim_due_deadlines, get_local_now
from outgate.alerts.delivery import deliver_alerts
from outgate.alerts.models import AlertKind, LoadAlertReason, PushKind
from outgate.alerts.notices import build_load_notice
from outgate.alerts.rules import AlertEvent, select_recipients
from outgate.conversations.lookups import find_load_channel
from outgate.extensions import db
from outgate.loads.models import Load

# The earliest time of a deadline alert, in the org's time zone. It prevents a push at midnight.
DEADLINE_ALERT_TIME = time(6)


def notify_load(org_id: str, load_id: str, reason: LoadAlertReason, occurrence_key: str) -> None:
    load = db.session.get_one(Load, (org_id, load_id))
    channel = find_load_channel(org_id, load_id)
    candidates = list_candidates(org_id, channel.id if channel else None)
    dispatcher_ids = [load.dispatcher_id] if load.dispatcher_id else []
    event = AlertEvent(kind=PushKind.LOAD_AT_RISK, addressed_ids=dispatcher_ids)
    notice = build_load_notice(load, reason, occurrence_key)
    deliver_alerts(AlertKind.LOAD_AT_RISK, notice, select_recipients(event, candidates))


def notify_due_deadlines() -> None:
    for org in db.session.scalars(select(Org).where(Org.synced_at.is_not(None))).all():
        if get_local_now(org).time() >= DEADLINE_ALERT_TIME:
            for deadline in claim_due_deadlines(org):
                notify_load(org.id, deadline.load_id, deadline.reason, str(deadline.due_date))
