from outgate.operators.catalog import OverdueInvoiceArguments, ToolName
from outgate.operators.formatting import format_count, format_money
from outgate.operators.rules.aging import filter_overdue, sum_balances
from outgate.operators.schemas import ActionCardSchema
from outgate.operators.tools.context import ToolContext
from outgate.operators.tools.invoices import (
    build_invoice_table,
    describe_due_date,
    list_unpaid_invoices,
)
from outgate.operators.tools.result import ToolResult, build_call


def list_overdue_invoices(context: ToolContext, arguments: OverdueInvoiceArguments) -> ToolResult:
    days = arguments.overdue_days or 0
    unpaid_invoices = list_unpaid_invoices(context, arguments.customer)
    invoices = filter_overdue(unpaid_invoices, context.today, days)
    scope = f" for {arguments.customer}" if arguments.customer else ""
    scope += f" past {format_count(days, 'day')}" if days else ""
    subject = f"{format_count(len(invoices), 'overdue invoice')}{scope}"
    body = f"There are no overdue invoices{scope}."
    if invoices:
        oldest = invoices[0]
        body = (
            f"{subject}, {format_money(sum_balances(invoices))} in all. The oldest is "
            f"{oldest.number} to {context.get_customer_name(oldest.customer_id)}, "
            f"{describe_due_date(oldest, context.today)}."
        )
    filters = arguments.model_dump(include={"customer"}, exclude_none=True)
    return ToolResult(
        body=body,
        summary=f"Listed {subject}",
        card=ActionCardSchema(
            title="Overdue invoices",
            amount_cents=sum_balances(invoices),
            table=build_invoice_table(context, invoices),
        ),
        next_calls=[build_call(ToolName.SEND_PAYMENT_REMINDER, **filters)] if invoices else [],
    )
