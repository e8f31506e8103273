"""Audits a vendor bill against its load, and puts the findings into words."""

from dataclasses import dataclass

from outgate.carrier_platform.accounting_records import VendorBill
from outgate.loads.models import Load
from outgate.operators.formatting import format_count, format_money
from outgate.operators.rules.audit import BillAudit, audit_bill
from outgate.operators.rules.equipment import EquipmentCharge, calculate_equipment_charge
from outgate.operators.schemas import ActionStepSchema
from outgate.operators.tools.cards import build_step, build_warning
from outgate.operators.tools.context import ToolContext
from outgate.operators.tools.payables.bills import format_bill_name
from outgate.operators.tools.payables.calculate_equipment_charges import describe_gate_times


@dataclass(frozen=True)
class AuditReport:
    load_id: str | None
    # The bill's name, with its load's reference.
    subject: str
    verdict: str
    findings: list[str]
    gate_times: str | None

    def build_steps(self) -> list[ActionStepSchema]:
        if self.gate_times:
            first_step = build_step("Checked against the gate times", self.gate_times)
        else:
            first_step = build_warning("No gate times and rate to check the amount against")
        return [first_step, *map(build_warning, self.findings)]


def build_audit_report(context: ToolContext, bill: VendorBill) -> AuditReport:
    load = context.find_load_by_id(bill.load_id)
    expected = _calculate_expected_charge(context, bill, load) if load else None
    container = load.container if load else None
    audit = audit_bill(bill, expected, container, context.accounting.current_bills)
    subject = format_bill_name(bill) + (f" on {load.reference}" if load else "")
    return AuditReport(
        load_id=load.id if load else None,
        subject=subject,
        verdict=f"{subject} {_describe_result(audit)}.",
        findings=_list_findings(bill, audit, expected, container),
        gate_times=describe_gate_times(context, load) if load and expected else None,
    )


def _calculate_expected_charge(
    context: ToolContext, bill: VendorBill, load: Load
) -> EquipmentCharge | None:
    if not load.out_gate_at or not load.in_gate_at or load.in_gate_at < load.out_gate_at:
        return None
    for terms in context.accounting.list_equipment_terms(load.id):
        if (terms.kind, terms.vendor_name) == (bill.kind, bill.vendor_name):
            return calculate_equipment_charge(
                terms, load.out_gate_at, load.in_gate_at, context.zone
            )
    return None


def _describe_result(audit: BillAudit) -> str:
    if audit.duplicate_of:
        return "looks like a duplicate"
    if audit.has_wrong_container:
        return "names a different container"
    if audit.variance_cents is None:
        return "has no gate times and agreed rate to check against"
    if audit.variance_cents:
        direction = "high" if audit.variance_cents > 0 else "low"
        return f"is {format_money(abs(audit.variance_cents))} too {direction}"
    return "has the right total"


def _list_findings(
    bill: VendorBill, audit: BillAudit, expected: EquipmentCharge | None, container: str | None
) -> list[str]:
    findings = []
    if audit.duplicate_of:
        findings.append(f"Same charge as bill {audit.duplicate_of.number}")
    if audit.has_wrong_container:
        findings.append(f"Billed container {bill.container}; the load has {container}")
    if not expected:
        return findings
    if audit.has_wrong_days:
        billed_days = format_count(bill.billed_days or 0, "day")
        findings.append(f"Billed {billed_days}; the gate times give {expected.billable_days}")
    if audit.has_wrong_rate:
        billed, agreed = map(format_money, (bill.daily_rate_cents or 0, expected.daily_rate_cents))
        findings.append(f"Billed {billed} a day; the agreed rate is {agreed}")
    if bill.amount_cents != expected.amount_cents:
        billed, correct = map(format_money, (bill.amount_cents, expected.amount_cents))
        findings.append(f"Billed {billed}; the total should be {correct}")
    return findings
