"""The SQL condition and the wording of each load filter."""

from datetime import timedelta

from sqlalchemy import ColumnElement, and_, or_

from outgate.loads import predicates
from outgate.loads.models import Load, LoadStatus
from outgate.operators.catalog import LoadFilter
from outgate.operators.sharing import is_shareable_in
from outgate.operators.tools.context import ToolContext

# The words that follow "3 loads".
FILTER_PHRASES = {
    LoadFilter.ACTIVE: "in progress",
    LoadFilter.STUCK: "stuck",
    LoadFilter.AT_RISK: "at risk",
    LoadFilter.MINE: "assigned to you",
    LoadFilter.NO_DRIVER: "without a driver",
    LoadFilter.NEEDS_ME: "waiting for you",
    LoadFilter.NEEDS_ATTENTION: "needing attention",
    LoadFilter.MOVING: "moving",
    LoadFilter.DELIVERED: "recently delivered",
    LoadFilter.LAST_FREE_DAY: "with a last free day",
    LoadFilter.LAST_FREE_DAY_TODAY: "with the last free day today",
    LoadFilter.LAST_FREE_DAY_TOMORROW: "with the last free day tomorrow",
    LoadFilter.EMPTY_RETURN: "with an empty to return",
}


def build_load_condition(context: ToolContext, load_filter: LoadFilter) -> ColumnElement[bool]:
    is_at_terminal = and_(predicates.is_open(), Load.out_gate_at.is_(None))
    is_own = or_(Load.driver_id == context.asker.id, Load.dispatcher_id == context.asker.id)
    tomorrow = context.today + timedelta(days=1)
    is_shareable = is_shareable_in(context.conversation)
    conditions = {
        LoadFilter.ACTIVE: predicates.is_open(),
        LoadFilter.STUCK: predicates.is_stuck(),
        LoadFilter.AT_RISK: predicates.is_at_risk(),
        LoadFilter.MINE: and_(predicates.is_open(), is_own),
        LoadFilter.NO_DRIVER: and_(predicates.is_open(), Load.driver_id.is_(None)),
        LoadFilter.NEEDS_ME: predicates.needs_user(context.asker, is_shareable),
        LoadFilter.NEEDS_ATTENTION: predicates.needs_attention(context.asker, is_shareable),
        LoadFilter.MOVING: Load.status == LoadStatus.MOVING,
        LoadFilter.DELIVERED: and_(
            Load.status == LoadStatus.DELIVERED, predicates.is_current(context.asker, is_shareable)
        ),
        LoadFilter.LAST_FREE_DAY: and_(is_at_terminal, Load.last_free_day.is_not(None)),
        LoadFilter.LAST_FREE_DAY_TODAY: and_(is_at_terminal, Load.last_free_day == context.today),
        LoadFilter.LAST_FREE_DAY_TOMORROW: and_(is_at_terminal, Load.last_free_day == tomorrow),
        LoadFilter.EMPTY_RETURN: and_(
            Load.status != LoadStatus.CANCELLED,
            Load.empty_return_deadline.is_not(None),
            Load.in_gate_at.is_(None),
        ),
    }
    return and_(Load.org_id == context.org_id, conditions[load_filter])
