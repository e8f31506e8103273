from outgate.carrier_platform.accounting_records import BillDecision, BillStatus
from outgate.operators.catalog import BillApprovalArguments, ToolName
from outgate.operators.formatting import format_money
from outgate.operators.schemas import ActionCardSchema
from outgate.operators.tools.cards import build_pending_step, build_warning
from outgate.operators.tools.context import ToolContext
from outgate.operators.tools.payables.audit_report import build_audit_report
from outgate.operators.tools.payables.bills import build_bill_calls, get_bill, require_status
from outgate.operators.tools.result import Confirmation, ToolError, ToolResult


def approve_vendor_bill(context: ToolContext, arguments: BillApprovalArguments) -> ToolResult:
    bill = get_bill(context, arguments)
    require_status(context, bill, BillStatus.OPEN, BillStatus.DISPUTED)
    report = build_audit_report(context, bill)
    amount = format_money(bill.amount_cents)
    if arguments.stated_cents and arguments.stated_cents != bill.amount_cents:
        raise ToolError(
            f"{report.subject} is for {amount}, not {format_money(arguments.stated_cents)}.",
            hint="I can approve all of it or dispute it.",
            can_retry=False,
            next_calls=build_bill_calls(
                bill, ToolName.DISPUTE_VENDOR_BILL, ToolName.APPROVE_VENDOR_BILL
            ),
        )
    steps = report.build_steps()
    if bill.status == BillStatus.DISPUTED:
        steps.append(build_warning("The bill is disputed", "Approving it ends the dispute"))

    def approve_bill() -> Confirmation:
        decision = BillDecision(status=BillStatus.APPROVED, amount_cents=bill.amount_cents)
        context.accounting.decide_bill(bill.id, decision, context.idempotency_key)
        return Confirmation(f"Approved {report.subject}, {amount}")

    return ToolResult(
        body=f"{report.verdict} Approve {amount} for payment?",
        summary=f"Approve {report.subject}, {amount}",
        card=ActionCardSchema(
            title=f"Approve {bill.number}",
            amount_cents=bill.amount_cents,
            steps=[*steps, build_pending_step("Approve the bill for payment")],
            recipient=bill.vendor_name,
        ),
        load_id=report.load_id,
        next_calls=build_bill_calls(bill, ToolName.DISPUTE_VENDOR_BILL) if report.findings else [],
        execute=approve_bill,
    )
