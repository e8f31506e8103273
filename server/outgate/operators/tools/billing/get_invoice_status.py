from outgate.operators.catalog import LoadArguments
from outgate.operators.formatting import format_money, join_phrases
from outgate.operators.schemas import ActionCardSchema
from outgate.operators.tools.billing.readiness import BillingState, fetch_billing_state
from outgate.operators.tools.cards import build_warning
from outgate.operators.tools.context import ToolContext
from outgate.operators.tools.invoices import build_history_steps, describe_invoice
from outgate.operators.tools.result import ToolResult


def get_invoice_status(context: ToolContext, arguments: LoadArguments) -> ToolResult:
    load = context.get_load(arguments.load_reference)
    state = fetch_billing_state(context, load)
    sentences = [describe_invoice(item, load.reference, context.today) for item in state.invoices]
    steps = build_history_steps(context, state.invoices)
    if not state.issued_invoice:
        sentences.append(_describe_readiness(state))
        steps += [build_warning(f"The load {blocker}") for blocker in state.list_blockers()]
    sentences += [f"{warning}." for warning in state.list_warnings()]
    steps += map(build_warning, state.list_warnings())
    return ToolResult(
        body=" ".join(sentences),
        summary=f"Checked the invoice status of {load.reference}",
        card=ActionCardSchema(
            title="Invoice status",
            amount_cents=state.amount_cents,
            steps=steps,
            table=state.build_charge_table(),
        ),
        load_id=load.id,
        next_calls=state.list_next_calls(),
    )


def _describe_readiness(state: BillingState) -> str:
    reference, amount = state.load.reference, format_money(state.amount_cents)
    if blockers := state.list_blockers():
        return f"{reference} has {amount} to bill, but it {join_phrases(blockers)}."
    return f"{reference} is ready to bill for {amount}."
