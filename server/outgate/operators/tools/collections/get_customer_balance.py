from outgate.operators.catalog import CustomerArguments, ToolName
from outgate.operators.formatting import format_count, format_money
from outgate.operators.rules.aging import filter_collectible, filter_overdue, sum_balances
from outgate.operators.schemas import ActionCardSchema
from outgate.operators.tools.context import ToolContext
from outgate.operators.tools.invoices import build_invoice_table, list_unpaid_invoices
from outgate.operators.tools.result import ToolResult, build_call


def get_customer_balance(context: ToolContext, arguments: CustomerArguments) -> ToolResult:
    name = arguments.customer
    invoices = list_unpaid_invoices(context, name)
    balance_cents = sum_balances(invoices)
    overdue_cents = sum_balances(filter_overdue(invoices, context.today))
    body = (
        f"{name} owes {format_money(balance_cents)} on {format_count(len(invoices), 'invoice')}. "
        f"{format_money(overdue_cents) if overdue_cents else 'Nothing'} is past due."
    )
    reminder_call = build_call(ToolName.SEND_PAYMENT_REMINDER, customer=name)
    return ToolResult(
        body=body if invoices else f"{name} has no unpaid invoices.",
        summary=f"Checked the balance of {name}",
        card=ActionCardSchema(
            title=name, amount_cents=balance_cents, table=build_invoice_table(context, invoices)
        ),
        next_calls=[reminder_call] if filter_collectible(invoices, context.today) else [],
    )
