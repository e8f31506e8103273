from collections import defaultdict
from datetime import timedelta

from sqlalchemy import and_, func, or_, select

from outgate.extensions import db
from outgate.files.models import FileKind
from outgate.loads.models import Load, LoadStatus
from outgate.operators.catalog import CustomerFilterArguments, ToolName
from outgate.operators.formatting import (
    capitalize_first,
    format_count,
    format_date,
    format_money,
    join_phrases,
)
from outgate.operators.schemas import ActionCardSchema, ActionRowSchema
from outgate.operators.sharing import list_shareable_files
from outgate.operators.tools.billing.readiness import BillingState
from outgate.operators.tools.cards import build_table
from outgate.operators.tools.context import ToolContext
from outgate.operators.tools.emails import find_billing_email
from outgate.operators.tools.result import ToolResult, build_call

# The platform lists paid invoices for this long, so an older load may have one that is not listed.
INVOICE_HISTORY_PERIOD = timedelta(days=90)
DELIVERED_AT = func.coalesce(Load.departed_at, Load.status_changed_at)


def list_unbilled_loads(context: ToolContext, arguments: CustomerFilterArguments) -> ToolResult:
    states = _list_unbilled_states(context, arguments.customer)
    total_cents = sum(state.amount_cents for state in states)
    ready_references = [state.load.reference for state in states if not state.list_blockers()]
    scope = f" for {arguments.customer}" if arguments.customer else ""
    subject = f"{format_count(len(states), 'unbilled load')}{scope}"
    readiness = f"Ready to bill: {join_phrases(ready_references) or 'none'}."
    body = f"{subject}, {format_money(total_cents)} in all. {readiness}"
    rows = [_build_row(context, state) for state in states]
    return ToolResult(
        body=body if states else f"Every delivered load{scope} is invoiced.",
        summary=f"Listed {subject}",
        card=ActionCardSchema(
            title="Unbilled loads",
            amount_cents=total_cents,
            table=build_table(["Load", "Delivered", "Amount"], rows),
        ),
        next_calls=[
            build_call(ToolName.SEND_INVOICE, load_reference=reference)
            for reference in ready_references
        ],
    )


def _list_unbilled_states(context: ToolContext, customer_name: str | None) -> list[BillingState]:
    charges = defaultdict(list)
    for charge in context.accounting.list_unbilled_charges():
        charges[charge.load_id].append(charge)
    loads = _list_unbilled_loads(context, list(charges))
    if customer_name:
        customer_id = context.get_customer(customer_name).id
        loads = [load for load in loads if load.customer_id == customer_id]

    pods = defaultdict(list)
    for pod in list_shareable_files(
        context.conversation, [item.id for item in loads], FileKind.POD
    ):
        pods[pod.load_id].append(pod)
    terms = {item.customer_id: item for item in context.accounting.list_customer_terms()}
    return [
        BillingState(
            load=load,
            charges=charges[load.id],
            invoices=[],
            pods=pods[load.id],
            recipient=find_billing_email(context, load.customer_id, terms.get(load.customer_id)),
        )
        for load in loads
    ]


def _list_unbilled_loads(context: ToolContext, charged_load_ids: list[str]) -> list[Load]:
    has_no_invoice = and_(
        context.now - INVOICE_HISTORY_PERIOD <= DELIVERED_AT,
        Load.id.not_in({invoice.load_id for invoice in context.accounting.current_invoices}),
    )
    statement = select(Load).where(
        Load.org_id == context.org_id,
        Load.status == LoadStatus.DELIVERED,
        or_(Load.id.in_(charged_load_ids), has_no_invoice),
    )
    return list(db.session.scalars(statement.order_by(DELIVERED_AT, Load.reference)))


def _build_row(context: ToolContext, state: BillingState) -> ActionRowSchema:
    load = state.load
    delivered_at = (load.departed_at or load.status_changed_at).astimezone(context.zone)
    readiness = capitalize_first(join_phrases(state.list_blockers())) or "Ready to bill"
    return ActionRowSchema(
        cells=[load.reference, format_date(delivered_at), format_money(state.amount_cents)],
        detail=f"{context.get_customer_name(load.customer_id)} · {readiness}",
        load_id=load.id,
    )
