from collections.abc import Container
from datetime import date, timedelta

from outgate.carrier_platform.accounting_records import BillStatus, VendorBill
from outgate.operators.catalog import BillFilter, BillListArguments
from outgate.operators.formatting import capitalize_first, format_count, format_date, format_money
from outgate.operators.schemas import ActionCardSchema, ActionRowSchema
from outgate.operators.tools.cards import build_table
from outgate.operators.tools.context import ToolContext
from outgate.operators.tools.payables.bills import format_bill_name
from outgate.operators.tools.result import ToolResult

ISO_SUNDAY = 7


def list_vendor_bills(context: ToolContext, arguments: BillListArguments) -> ToolResult:
    today = context.today
    bills = [
        bill
        for bill in sorted(context.accounting.current_bills, key=lambda bill: bill.due_on)
        if _matches_filter(bill, arguments.status, today)
        and arguments.vendor in (None, bill.vendor_name)
        and bill.due_on <= (arguments.due_by or date.max)
    ]
    total_cents = sum(bill.amount_cents for bill in bills)
    noun, scope = _describe_filter(arguments)
    subject = f"{format_count(len(bills), noun)}{scope}"
    body = f"There are no {noun}s{scope}."
    if bills:
        earliest = f"{format_bill_name(bills[0])}, due {format_date(bills[0].due_on)}"
        body = f"{subject}, {format_money(total_cents)} in all. The earliest is {earliest}."
    known_load_ids = context.get_references_by_id([bill.load_id for bill in bills if bill.load_id])
    rows = [_build_row(bill, today, known_load_ids) for bill in bills]
    return ToolResult(
        body=body,
        summary=f"Listed {subject}",
        card=ActionCardSchema(
            title=capitalize_first(f"{noun}s"),
            amount_cents=total_cents if bills else None,
            table=build_table(["Bill", "Due", "Amount"], rows),
        ),
    )


def _matches_filter(bill: VendorBill, bill_filter: BillFilter, today: date) -> bool:
    is_payable = bill.status in (BillStatus.OPEN, BillStatus.APPROVED)
    match bill_filter:
        case BillFilter.OPEN:
            return is_payable
        case BillFilter.DUE_THIS_WEEK:
            return is_payable and bill.due_on <= today + timedelta(ISO_SUNDAY - today.isoweekday())
        case BillFilter.OVERDUE:
            return is_payable and bill.due_on < today
        case _:
            return bill.status == BillStatus(bill_filter)


def _describe_filter(arguments: BillListArguments) -> tuple[str, str]:
    """Return the noun for one bill, and the words that follow it."""
    noun, scope = f"{arguments.status} bill", ""
    if arguments.vendor:
        scope += f" from {arguments.vendor}"
    if arguments.status == BillFilter.DUE_THIS_WEEK:
        noun, scope = "vendor bill", f"{scope} to pay this week"
    if arguments.due_by:
        scope += f" due by {format_date(arguments.due_by)}"
    return noun, scope


def _build_row(bill: VendorBill, today: date, known_load_ids: Container[str]) -> ActionRowSchema:
    state = bill.status.capitalize()
    if bill.status == BillStatus.OPEN and bill.dispute_by and bill.dispute_by >= today:
        state = f"Dispute by {format_date(bill.dispute_by)}"
    return ActionRowSchema(
        cells=[bill.number, format_date(bill.due_on), format_money(bill.amount_cents)],
        detail=f"{bill.vendor_name} · {state}",
        load_id=bill.load_id if bill.load_id in known_load_ids else None,
    )
