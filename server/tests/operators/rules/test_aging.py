from datetime import date

import pytest

from outgate.carrier_platform.accounting_records import Invoice, Payment
from outgate.operators.rules.aging import filter_overdue, sum_balances_by_age

TODAY = date(2027, 1, 6)


def build_invoice(due_on, paid_cents=0):
    return Invoice(
        id=due_on,
        number="INV-1",
        load_id="L1",
        customer_id="C9",
        amount_cents=1000,
        issued_on="2026-01-01",
        due_on=due_on,
        payments=[Payment(amount_cents=paid_cents, received_on=TODAY)],
    )


@pytest.mark.parametrize(
    ("due_on", "expected_index"),
    [
        ("2027-02-01", 0),
        ("2027-01-06", 0),
        ("2027-01-05", 1),
        ("2026-12-07", 1),
        ("2026-12-06", 2),
        ("2026-11-07", 2),
        ("2026-11-06", 3),
        ("2026-10-08", 3),
        ("2026-10-07", 4),
    ],
)
def test_invoice_falls_in_the_bucket_of_its_due_date(due_on, expected_index):
    assert sum_balances_by_age([build_invoice(due_on)], TODAY).index(1000) == expected_index


def test_overpayment_does_not_hide_a_short_payment():
    invoices = [build_invoice("2027-01-01", 400), build_invoice("2027-01-01", 1500)]

    assert sum_balances_by_age(invoices, TODAY) == [0, 600, 0, 0, 0]


def test_paid_invoice_is_not_overdue():
    assert filter_overdue([build_invoice("2026-01-01", 1000)], TODAY) == []
