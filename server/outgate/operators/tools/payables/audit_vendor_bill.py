from outgate.operators.catalog import BillArguments, ToolName
from outgate.operators.formatting import format_count
from outgate.operators.schemas import ActionCardSchema
from outgate.operators.tools.context import ToolContext
from outgate.operators.tools.payables.audit_report import build_audit_report
from outgate.operators.tools.payables.bills import build_bill_calls, get_bill
from outgate.operators.tools.result import ToolResult


def audit_vendor_bill(context: ToolContext, arguments: BillArguments) -> ToolResult:
    bill = get_bill(context, arguments)
    report = build_audit_report(context, bill)
    next_tool = ToolName.DISPUTE_VENDOR_BILL if report.findings else ToolName.APPROVE_VENDOR_BILL
    return ToolResult(
        body=f"{report.verdict} {report.findings[0]}." if report.findings else report.verdict,
        summary=f"Audited {report.subject}: {format_count(len(report.findings), 'finding')}",
        card=ActionCardSchema(
            title=f"Audit of {bill.number}",
            amount_cents=bill.amount_cents,
            steps=report.build_steps(),
        ),
        load_id=report.load_id,
        next_calls=build_bill_calls(bill, next_tool),
    )
