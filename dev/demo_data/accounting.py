"""The platform's charges, invoices and terms. Load DR-1002 has invoice INV-2002."""

from datetime import timedelta

from dev.demo_data.clock import resolve_date, resolve_time
from dev.demo_data.customers import NAMES_BY_ID
from dev.demo_data.loads import build_load_records
from dev.demo_data.vendor_bills import build_equipment_terms, build_vendor_bills
from dev.mock_platform.ledger import Ledger, build_default_terms
from outgate.carrier_platform.accounting_records import Charge, CustomerTerms, Invoice, Payment
from outgate.carrier_platform.records import LoadRecord

LINEHAUL_CENTS_BY_DESTINATION = {
    "Allentown": 89000,
    "Bethlehem": 84000,
    "Cranbury": 59500,
    "Dayton": 57500,
    "Edison": 52500,
    "Paterson": 49500,
    "Secaucus": 45000,
    "Vineland": 98000,
}
FUEL_SURCHARGE_PERCENT = 30
# The type, description and cents of each load's accessorial charge.
ACCESSORIALS = {
    "DR-1003": ("overweight", "Overweight", 15000),
    "DR-1005": ("chassis_split", "Chassis split", 9500),
    "DR-1006": ("lumper", "Lumper", 18000),
    "DR-1008": ("detention", "Detention, 1 hour 30 minutes", 12750),
    "DR-1010": ("prepull", "Pre-pull", 15000),
}
LAST_INVOICED_REFERENCE = "DR-1009"


def build_ledger() -> Ledger:
    loads = build_load_records()
    ledger = Ledger(
        customer_terms=[_build_customer_terms(customer_id) for customer_id in NAMES_BY_ID],
        equipment_terms=[terms for load in loads for terms in build_equipment_terms(load)],
        vendor_bills=build_vendor_bills(loads),
    )
    for load in loads:
        charges = _build_charges(load)
        ledger.charges += charges
        if load.departed_at and load.reference <= LAST_INVOICED_REFERENCE:
            ledger.invoices.append(_issue_invoice(load, charges))
    _add_payment_history({invoice.number: invoice for invoice in ledger.invoices})
    return ledger


def _build_customer_terms(customer_id: str) -> CustomerTerms:
    terms = build_default_terms(customer_id)
    terms.billing_email = f"ap@{customer_id}.example"
    return terms


def _build_charges(load: LoadRecord) -> list[Charge]:
    linehaul_cents = LINEHAUL_CENTS_BY_DESTINATION[load.lane.split("-")[1]]
    fuel_cents = linehaul_cents * FUEL_SURCHARGE_PERCENT // 100
    rows = [
        ("linehaul", "Linehaul", linehaul_cents),
        ("fuel_surcharge", f"Fuel surcharge, {FUEL_SURCHARGE_PERCENT}%", fuel_cents),
        ACCESSORIALS.get(load.reference),
    ]
    return [
        Charge(
            id=f"{load.id}-{charge_type}",
            load_id=load.id,
            type=charge_type,
            description=description,
            amount_cents=amount_cents,
        )
        for charge_type, description, amount_cents in filter(None, rows)
    ]


def _issue_invoice(load: LoadRecord, charges: list[Charge]) -> Invoice:
    number = load.reference.replace("DR-1", "INV-2")
    for charge in charges:
        charge.invoice_id = number
    return Invoice(
        id=number,
        number=number,
        load_id=load.id,
        customer_id=load.customer_id,
        amount_cents=sum(charge.amount_cents for charge in charges),
        issued_on=load.updated_at.date(),
        due_on=load.updated_at.date() + timedelta(days=30),
        last_sent_at=load.updated_at + timedelta(hours=2),
    )


def _add_payment_history(invoices: dict[str, Invoice]) -> None:
    invoices["INV-2002"].last_reminder_at = resolve_time(-10, "14:25")
    invoices["INV-2003"].payments = [Payment(amount_cents=90000, received_on=resolve_date(-35))]
    invoices["INV-2005"].disputed = True
    paid_invoice = invoices["INV-2007"]
    paid_invoice.payments = [
        Payment(amount_cents=paid_invoice.amount_cents, received_on=resolve_date(-2))
    ]
