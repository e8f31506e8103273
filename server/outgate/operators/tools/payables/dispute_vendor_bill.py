from outgate.carrier_platform.accounting_records import BillDecision, BillStatus
from outgate.operators.catalog import DisputeArguments
from outgate.operators.formatting import capitalize_first, format_date, format_money
from outgate.operators.schemas import ActionCardSchema
from outgate.operators.tools.cards import build_pending_step, build_warning
from outgate.operators.tools.context import ToolContext
from outgate.operators.tools.emails import compose_email, send_email_for_asker
from outgate.operators.tools.payables.audit_report import build_audit_report
from outgate.operators.tools.payables.bills import get_bill, require_status
from outgate.operators.tools.result import Confirmation, ToolError, ToolResult


def dispute_vendor_bill(context: ToolContext, arguments: DisputeArguments) -> ToolResult:
    bill = get_bill(context, arguments)
    require_status(context, bill, BillStatus.OPEN, BillStatus.APPROVED)
    report = build_audit_report(context, bill)
    if not report.findings and not arguments.reason:
        hint = (
            f'To dispute it, give a reason, as in "dispute {bill.number} because we never used it".'
        )
        raise ToolError(report.verdict, hint=hint, can_retry=False)
    recipient = bill.vendor_email
    if not recipient:
        raise ToolError(f"{bill.vendor_name} has no email address on the platform.")

    evidence_lines = filter(None, [arguments.reason, *report.findings, report.gate_times])
    evidence = "\n".join(f"- {capitalize_first(line)}" for line in evidence_lines)
    text = compose_email(
        context,
        f"We dispute your bill {bill.number} for {format_money(bill.amount_cents)}:",
        evidence,
        "Please review it and send a corrected bill or a credit.",
    )
    steps = report.build_steps()
    if bill.dispute_by and bill.dispute_by < context.today:
        steps.append(build_warning(f"The dispute deadline was {format_date(bill.dispute_by)}"))

    def dispute_bill() -> Confirmation:
        decision = BillDecision(
            status=BillStatus.DISPUTED, amount_cents=bill.amount_cents, reason=evidence
        )
        context.accounting.decide_bill(bill.id, decision, context.idempotency_key)
        send_email_for_asker(
            context,
            recipient,
            f"Dispute of bill {bill.number}",
            text,
            completed_work=f"{report.subject} is marked as disputed.",
        )
        return Confirmation(f"Disputed {report.subject}")

    return ToolResult(
        body=f"{report.verdict} Send the dispute?",
        summary=f"Dispute {report.subject}",
        card=ActionCardSchema(
            title=f"Dispute {bill.number}",
            amount_cents=bill.amount_cents,
            steps=[*steps, build_pending_step("Hold the bill and email the evidence")],
            recipient=recipient,
            text=text,
        ),
        load_id=report.load_id,
        execute=dispute_bill,
    )
