from collections import Counter

from outgate.carrier_platform.accounting_records import Invoice
from outgate.operators.catalog import CustomerFilterArguments, ToolName
from outgate.operators.formatting import format_money
from outgate.operators.rules.aging import sum_balances_by_age
from outgate.operators.schemas import ActionCardSchema, ActionRowSchema
from outgate.operators.tools.cards import build_table
from outgate.operators.tools.context import ToolContext
from outgate.operators.tools.invoices import list_unpaid_invoices
from outgate.operators.tools.result import ToolResult, build_call

BUCKET_TITLES = ["Current", "1 to 30 days", "31 to 60 days", "61 to 90 days", "Over 90 days"]


def get_aging_report(context: ToolContext, arguments: CustomerFilterArguments) -> ToolResult:
    invoices = list_unpaid_invoices(context, arguments.customer)
    totals = sum_balances_by_age(invoices, context.today)
    debtor = f"{arguments.customer} owes" if arguments.customer else "Customers owe"
    scope = f" for {arguments.customer}" if arguments.customer else ""
    rows = [
        ActionRowSchema(cells=[title, format_money(cents)])
        for title, cents in zip(BUCKET_TITLES, totals, strict=True)
    ]
    filters = arguments.model_dump(exclude_none=True)
    body = f"{debtor} {format_money(sum(totals))}. {format_money(sum(totals[1:]))} is past due."
    if invoices and not arguments.customer:
        body += f" {_describe_largest_balance(context, invoices)}"
    return ToolResult(
        body=body,
        summary=f"Ran the aging report{scope}",
        card=ActionCardSchema(
            title="Aging report",
            amount_cents=sum(totals),
            table=build_table(["Past due", "Balance"], rows),
        ),
        next_calls=[build_call(ToolName.LIST_OVERDUE_INVOICES, **filters)],
    )


def _describe_largest_balance(context: ToolContext, invoices: list[Invoice]) -> str:
    balances = Counter[str]()
    for invoice in invoices:
        balances[invoice.customer_id] += invoice.balance_cents
    [(customer_id, cents)] = balances.most_common(1)
    return f"{context.get_customer_name(customer_id)} owes the most, {format_money(cents)}."
