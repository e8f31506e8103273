"""What customers owe, and how late it is."""

from bisect import bisect_left
from collections.abc import Iterable
from datetime import date

from outgate.carrier_platform.accounting_records import Invoice

# The last day past due of each bucket. One more bucket holds everything later.
BUCKET_LIMITS = (0, 30, 60, 90)


def count_days_overdue(invoice: Invoice, today: date) -> int:
    """Return 0 for a paid invoice, and through the due date."""
    return max(0, (today - invoice.due_on).days) if invoice.balance_cents > 0 else 0


def filter_overdue(invoices: Iterable[Invoice], today: date, days: int = 0) -> list[Invoice]:
    """Return the invoices more than `days` past due, the most overdue first."""
    overdue = [invoice for invoice in invoices if count_days_overdue(invoice, today) > days]
    return sorted(overdue, key=lambda invoice: invoice.due_on)


def filter_collectible(invoices: Iterable[Invoice], today: date) -> list[Invoice]:
    """Return the invoices that a reminder covers: overdue and not disputed."""
    return [invoice for invoice in filter_overdue(invoices, today) if not invoice.disputed]


def sum_balances(invoices: Iterable[Invoice]) -> int:
    """An overpayment of one invoice does not reduce what is owed on another."""
    return sum(max(0, invoice.balance_cents) for invoice in invoices)


def sum_balances_by_age(invoices: Iterable[Invoice], today: date) -> list[int]:
    totals = [0] * (len(BUCKET_LIMITS) + 1)
    for invoice in invoices:
        bucket_index = bisect_left(BUCKET_LIMITS, count_days_overdue(invoice, today))
        totals[bucket_index] += sum_balances([invoice])
    return totals
