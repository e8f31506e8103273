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
    totals = sum_balances_by_age(list_unpaid_invoices(context, arguments.customer), context.today)
    debtor = f"{arguments.customer} owes" if arguments.customer else "Customers owe"
    scope = f" for {arguments.customer}" if arguments.customer else ""
    rows = [
        ActionRowSchema(cells=[title, format_money(cents)])
        for title, cents in zip(BUCKET_TITLES, totals, strict=True)
    ]
    filters = arguments.model_dump(exclude_none=True)
    return ToolResult(
        body=f"{debtor} {format_money(sum(totals))}. {format_money(sum(totals[1:]))} is past due.",
        summary=f"Ran the aging report{scope}",
        card=ActionCardSchema(
            title="Aging report",
            amount_cents=sum(totals),
            table=build_table(["Past due", "Balance"], rows),
        ),
        next_calls=[build_call(ToolName.LIST_OVERDUE_INVOICES, **filters)],
    )
