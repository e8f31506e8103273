"""Compares a vendor bill with the carrier's own records."""

from collections.abc import Iterable
from typing import NamedTuple

from outgate.carrier_platform.accounting_records import BillStatus, VendorBill
from outgate.loads.containers import PREFIX_LENGTH
from outgate.operators.rules.equipment import EquipmentCharge
from outgate.search.folding import compact_text


class BillAudit(NamedTuple):
    # Billed less expected. None if the records give no expected amount.
    variance_cents: int | None
    has_wrong_days: bool
    has_wrong_rate: bool
    has_wrong_container: bool
    duplicate_of: VendorBill | None


def audit_bill(
    bill: VendorBill,
    expected: EquipmentCharge | None,
    load_container: str | None,
    other_bills: Iterable[VendorBill],
) -> BillAudit:
    original = next((other for other in other_bills if _is_duplicate_of(bill, other)), None)
    variance_cents = bill.amount_cents - expected.amount_cents if expected else None
    containers = {
        compact_text(container)[:PREFIX_LENGTH]
        for container in (bill.container, load_container)
        if container
    }
    return BillAudit(
        variance_cents=bill.amount_cents if original else variance_cents,
        has_wrong_days=bool(expected and bill.billed_days not in (None, expected.billable_days)),
        has_wrong_rate=bool(
            expected and bill.daily_rate_cents not in (None, expected.daily_rate_cents)
        ),
        has_wrong_container=len(containers) > 1,
        duplicate_of=original,
    )


def _is_duplicate_of(bill: VendorBill, other: VendorBill) -> bool:
    """Of two bills for the same cost, the original is the accepted one, else the earlier one."""
    is_same_cost = other.number == bill.number or (
        bill.load_id is not None
        and (other.load_id, other.kind, other.amount_cents)
        == (bill.load_id, bill.kind, bill.amount_cents)
    )
    is_same_vendor = other.vendor_name == bill.vendor_name
    return is_same_vendor and is_same_cost and _get_precedence(other) < _get_precedence(bill)


def _get_precedence(bill: VendorBill) -> tuple[bool, int, str]:
    is_accepted = bill.status in (BillStatus.APPROVED, BillStatus.PAID)
    return not is_accepted, bill.issued_on.toordinal(), bill.id
