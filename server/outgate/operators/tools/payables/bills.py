"""Finds and describes vendor bills."""

from datetime import date

from outgate.carrier_platform.accounting_records import BillStatus, VendorBill
from outgate.operators.catalog import BillArguments, ToolName
from outgate.operators.formatting import format_count, format_date, join_phrases
from outgate.operators.interpreter.interface import ToolCall
from outgate.operators.tools.context import ToolContext
from outgate.operators.tools.result import ToolError, build_call


def get_bill(context: ToolContext, arguments: BillArguments) -> VendorBill:
    """If a vendor sent one number twice, return the copy that is still open."""
    number = arguments.bill_number
    bills = [
        bill
        for bill in context.accounting.current_bills
        if bill.number == number and arguments.vendor in (None, bill.vendor_name)
    ]
    if not bills:
        source = f" from {arguments.vendor}" if arguments.vendor else ""
        raise ToolError(f"I can't find bill {number}{source}.", can_retry=False)
    if len(vendor_names := sorted({bill.vendor_name for bill in bills})) > 1:
        raise ToolError(
            f"{join_phrases(vendor_names)} each have a bill {number}.",
            hint="Ask again with the vendor's name.",
            can_retry=False,
        )
    return max(
        bills,
        key=lambda bill: (_is_decided_by_action(context, bill), bill.status == BillStatus.OPEN),
    )


def require_status(context: ToolContext, bill: VendorBill, *statuses: BillStatus) -> None:
    if bill.status not in statuses and not _is_decided_by_action(context, bill):
        raise ToolError(f"{format_bill_name(bill)} is already {bill.status}.", can_retry=False)


def format_bill_name(bill: VendorBill) -> str:
    return f"{bill.vendor_name} bill {bill.number}"


def describe_bill_status(bill: VendorBill, today: date) -> str:
    if bill.status in (BillStatus.PAID, BillStatus.DISPUTED):
        return bill.status
    if bill.due_on < today:
        return f"{bill.status} and {format_count((today - bill.due_on).days, 'day')} overdue"
    return f"{bill.status} and due {format_date(bill.due_on)}"


def build_bill_calls(bill: VendorBill, *tools: ToolName) -> list[ToolCall]:
    """Return the calls to offer, which are none once the bill is decided."""
    calls = [build_call(tool, bill_number=bill.number, vendor=bill.vendor_name) for tool in tools]
    return calls if bill.status == BillStatus.OPEN else []


def _is_decided_by_action(context: ToolContext, bill: VendorBill) -> bool:
    """An interrupted run of the action may have changed the bill already."""
    return bill.idempotency_key == context.idempotency_key
