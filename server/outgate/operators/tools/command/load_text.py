"""Describes a load's state and the age of the load data."""

from datetime import timedelta

from outgate.loads.models import Load, LoadStatus
from outgate.operators.formatting import format_date, format_duration, format_time
from outgate.operators.schemas import ActionStepSchema, StepState
from outgate.operators.tools.cards import build_step, build_warning
from outgate.operators.tools.context import ToolContext

STALE_DATA_MINUTES = 5


def describe_status(load: Load) -> str:
    status = f"{load.status} and at risk" if load.at_risk else load.status.value
    has_reason = load.status == LoadStatus.STUCK and load.stuck_reason
    return f"{status}: {load.stuck_reason}" if has_reason else status


def describe_eta(context: ToolContext, load: Load) -> str | None:
    is_open = load.status in (LoadStatus.MOVING, LoadStatus.STUCK)
    return f"ETA {format_time(load.eta, context.zone)}" if is_open and load.eta else None


def describe_deadline(load: Load) -> str | None:
    if load.status == LoadStatus.CANCELLED or load.in_gate_at:
        return None
    if load.last_free_day and not load.out_gate_at and load.status != LoadStatus.DELIVERED:
        return f"Last free day {format_date(load.last_free_day)}"
    if load.empty_return_deadline:
        return f"Empty due back {format_date(load.empty_return_deadline)}"
    return None


def build_data_age_step(context: ToolContext) -> ActionStepSchema:
    synced_at = context.asker.org.synced_at
    if synced_at is None:
        return build_warning("Loads are still being imported")
    minutes = (context.now - synced_at) // timedelta(minutes=1)
    age = format_duration(minutes) if minutes > 0 else "under a minute"
    title = f"Load data is {age} old"
    return build_warning(title) if minutes >= STALE_DATA_MINUTES else build_step(title)


def add_stale_data_notice(context: ToolContext, body: str) -> str:
    step = build_data_age_step(context)
    return f"{body} {step.title}." if step.state == StepState.WARNING else body
