from sqlalchemy import case, select

from outgate.extensions import db
from outgate.loads.models import Load
from outgate.operators.catalog import LoadFilter, LoadListArguments
from outgate.operators.formatting import capitalize_first, format_count, format_date, join_phrases
from outgate.operators.schemas import ActionCardSchema, ActionRowSchema
from outgate.operators.tools.cards import build_table
from outgate.operators.tools.command import load_text
from outgate.operators.tools.command.load_filters import FILTER_PHRASES, build_load_condition
from outgate.operators.tools.context import ToolContext
from outgate.operators.tools.result import ToolResult

NEXT_DEADLINE = case(
    (Load.out_gate_at.is_(None), Load.last_free_day),
    (Load.in_gate_at.is_(None), Load.empty_return_deadline),
)


def list_loads(context: ToolContext, arguments: LoadListArguments) -> ToolResult:
    statement = select(Load).where(build_load_condition(context, arguments.filter))
    is_empty_return = arguments.filter == LoadFilter.EMPTY_RETURN
    deadline = Load.empty_return_deadline.expression if is_empty_return else NEXT_DEADLINE
    scope = FILTER_PHRASES[arguments.filter]
    if arguments.due_by:
        statement = statement.where(deadline <= arguments.due_by)
        scope += f" by {format_date(arguments.due_by)}"
    if arguments.customer:
        statement = statement.filter_by(customer_id=context.get_customer(arguments.customer).id)
        scope += f" for {arguments.customer}"
    if arguments.driver:
        # The request may name a dispatcher instead of a driver.
        user_id = context.get_user(arguments.driver).id
        statement = statement.where((Load.driver_id == user_id) | (Load.dispatcher_id == user_id))
        scope += f" with {arguments.driver}"

    loads = db.session.scalars(statement.order_by(deadline, Load.reference)).all()
    subject = f"{format_count(len(loads), 'load')} {scope}"
    references = join_phrases([load.reference for load in loads])
    body = f"{subject}: {references}." if loads else f"There are no loads {scope}."
    rows = [_build_row(context, load) for load in loads]
    return ToolResult(
        body=load_text.add_stale_data_notice(context, body),
        summary=f"Listed {subject}",
        card=ActionCardSchema(
            title=f"Loads {FILTER_PHRASES[arguments.filter]}",
            steps=[load_text.build_data_age_step(context)],
            table=build_table(["Load", "Customer"], rows, ends_with_number=False),
        ),
    )


def _build_row(context: ToolContext, load: Load) -> ActionRowSchema:
    details = [capitalize_first(load_text.describe_status(load)), load_text.describe_deadline(load)]
    return ActionRowSchema(
        cells=[load.reference, context.get_customer_name(load.customer_id)],
        detail=" · ".join(filter(None, details)),
        load_id=load.id,
    )
