"""Schedules the alerts for a batch of load changes."""

from pydantic import JsonValue

from outgate.accounts.models import Org
from outgate.alerts.deadlines import claim_due_deadlines
from outgate.alerts.models import LoadAlertReason
from outgate.extensions import db
from outgate.jobs.service import schedule_job
from outgate.loads.changes import LoadChange
from outgate.loads.models import LoadStatus


def schedule_load_alerts(org_id: str, changes: list[LoadChange]) -> None:
    if any(change.is_first_import for change in changes):
        # Otherwise the next periodic check would alert for the imported deadlines.
        claim_due_deadlines(db.session.get_one(Org, org_id))
        return
    alerting_changes: list[JsonValue] = [
        [change.load.id, reason, change.load.updated_at.isoformat()]
        for change in changes
        if (reason := _find_alert_reason(change))
    ]
    if alerting_changes:
        schedule_job("alerts.notify_load_changes", org_id=org_id, changes=alerting_changes)


def _find_alert_reason(change: LoadChange) -> LoadAlertReason | None:
    load = change.load
    if load.status == LoadStatus.STUCK and change.previous_status != LoadStatus.STUCK:
        return LoadAlertReason.STUCK
    if load.at_risk and not change.previous_at_risk and load.status != LoadStatus.CANCELLED:
        return LoadAlertReason.AT_RISK
    return None
