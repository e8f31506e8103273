from datetime import timedelta
from uuid import UUID

from outgate.alerts import customer_emails, escalation_alerts, load_alerts, message_alerts
from outgate.alerts.models import LoadAlertReason
from outgate.jobs.decorators import register_job, register_periodic_task
from outgate.jobs.queues import NOTIFY_MESSAGE_TASK_NAME


@register_job(NOTIFY_MESSAGE_TASK_NAME)
def notify_message(message_id: UUID) -> None:
    message_alerts.notify_message(message_id)


@register_job("alerts.notify_load_changes")
def notify_load_changes(org_id: str, changes: list[tuple[str, LoadAlertReason, str]]) -> None:
    for load_id, reason, updated_at in changes:
        load_alerts.notify_load(org_id, load_id, reason, occurrence_key=updated_at)


@register_periodic_task("alerts.notify_due_deadlines", timedelta(minutes=5))
def notify_due_deadlines() -> None:
    load_alerts.notify_due_deadlines()


@register_job("alerts.notify_admins")
def notify_admins(message_id: UUID) -> None:
    escalation_alerts.notify_admins(message_id)


@register_job("alerts.email_escalation")
def email_escalation(user_id: str, event_key: str) -> None:
    escalation_alerts.email_escalation(user_id, event_key)


@register_job("alerts.email_answer")
def email_answer(message_id: UUID) -> None:
    customer_emails.email_answer(message_id)
