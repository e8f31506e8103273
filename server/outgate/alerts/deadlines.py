"""Finds the last free days and empty return dates that fall tomorrow in an org's time zone."""

from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import and_, literal, select
from sqlalchemy.dialects.postgresql import insert

from outgate.accounts.models import Org
from outgate.alerts.models import HandledDeadline, LoadAlertReason
from outgate.database import get_utc_now
from outgate.extensions import db
from outgate.loads.models import Load, LoadStatus
from outgate.loads.predicates import is_open


def get_local_now(org: Org) -> datetime:
    return get_utc_now().astimezone(ZoneInfo(org.time_zone))


def claim_due_deadlines(org: Org) -> list[HandledDeadline]:
    """Return tomorrow's unmet deadlines that no earlier call has returned."""
    tomorrow = get_local_now(org).date() + timedelta(days=1)
    conditions_by_reason = {
        LoadAlertReason.LAST_FREE_DAY: and_(
            Load.last_free_day == tomorrow, Load.out_gate_at.is_(None), is_open()
        ),
        LoadAlertReason.EMPTY_RETURN: and_(
            Load.empty_return_deadline == tomorrow,
            Load.in_gate_at.is_(None),
            Load.status != LoadStatus.CANCELLED,
        ),
    }
    deadlines: list[HandledDeadline] = []
    for reason, is_due in conditions_by_reason.items():
        rows = select(Load.org_id, Load.id, literal(reason.value), literal(tomorrow))
        deadlines += db.session.scalars(
            insert(HandledDeadline)
            .from_select(
                ["org_id", "load_id", "reason", "due_date"],
                rows.where(Load.org_id == org.id, is_due),
            )
            .on_conflict_do_nothing()
            .returning(HandledDeadline)
        )
    return deadlines
