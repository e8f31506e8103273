from outgate.operators.catalog import LoadArguments, ToolName
from outgate.operators.rules.aging import filter_collectible, sum_balances
from outgate.operators.schemas import ActionCardSchema
from outgate.operators.tools.context import ToolContext
from outgate.operators.tools.invoices import build_history_steps, describe_invoice
from outgate.operators.tools.result import ToolResult, build_call


def get_payment_status(context: ToolContext, arguments: LoadArguments) -> ToolResult:
    load = context.get_load(arguments.load_reference)
    invoices = context.accounting.list_load_invoices(load.id)
    sentences = [describe_invoice(invoice, load.reference, context.today) for invoice in invoices]
    next_tools = [] if invoices else [ToolName.GET_INVOICE_STATUS]
    if filter_collectible(invoices, context.today):
        next_tools.append(ToolName.SEND_PAYMENT_REMINDER)
    return ToolResult(
        body=" ".join(sentences) or f"{load.reference} isn't invoiced yet.",
        summary=f"Checked the payment status of {load.reference}",
        card=ActionCardSchema(
            title="Balance due",
            amount_cents=sum_balances(invoices),
            steps=build_history_steps(context, invoices),
        ),
        load_id=load.id,
        next_calls=[build_call(tool, load_reference=load.reference) for tool in next_tools],
    )
