from outgate.operators.catalog import BillArguments, ToolName
from outgate.operators.formatting import capitalize_first, format_date, format_money
from outgate.operators.schemas import ActionCardSchema
from outgate.operators.tools.cards import build_step
from outgate.operators.tools.context import ToolContext
from outgate.operators.tools.payables import bills
from outgate.operators.tools.result import ToolResult


def get_vendor_bill(context: ToolContext, arguments: BillArguments) -> ToolResult:
    bill = bills.get_bill(context, arguments)
    load = context.find_load_by_id(bill.load_id)
    subject = bills.format_bill_name(bill) + (f" on {load.reference}" if load else "")
    status = bills.describe_bill_status(bill, context.today)
    steps = [
        build_step(bill.description, " · ".join(filter(None, [bill.vendor_name, bill.container]))),
        build_step(capitalize_first(status), f"Issued {format_date(bill.issued_on)}"),
    ]
    if bill.dispute_by:
        steps.append(build_step(f"Dispute deadline {format_date(bill.dispute_by)}"))
    return ToolResult(
        body=f"{subject} is for {format_money(bill.amount_cents)}. It is {status}.",
        summary=f"Looked up {subject}",
        card=ActionCardSchema(
            title=f"Bill {bill.number}", amount_cents=bill.amount_cents, steps=steps
        ),
        load_id=load.id if load else None,
        next_calls=bills.build_bill_calls(
            bill, ToolName.AUDIT_VENDOR_BILL, ToolName.APPROVE_VENDOR_BILL
        ),
    )
