"""One org's accounting records."""

from collections.abc import Iterable
from typing import Any

from pydantic import Field

from outgate.carrier_platform.accounting_records import (
    Charge,
    CustomerTerms,
    DetentionTerms,
    EquipmentTerms,
    Invoice,
    VendorBill,
)
from outgate.carrier_platform.records import Record

DEFAULT_LINEHAUL_CENTS = 65000
DEFAULT_PAYMENT_DAYS = 30
DEFAULT_DETENTION = DetentionTerms(free_minutes=120, hourly_rate_cents=8500, increment_minutes=15)
DEFAULT_RATES_CENTS = {
    "chassis": 4000,
    "chassis_split": 9500,
    "dry_run": 22500,
    "hazmat": 17500,
    "layover": 35000,
    "overweight": 15000,
    "prepull": 15000,
    "reefer": 12500,
    "stop_off": 7500,
    "storage": 5000,
}


class Ledger(Record):
    customer_terms: list[CustomerTerms] = Field(default_factory=list)
    equipment_terms: list[EquipmentTerms] = Field(default_factory=list)
    charges: list[Charge] = Field(default_factory=list)
    invoices: list[Invoice] = Field(default_factory=list)
    vendor_bills: list[VendorBill] = Field(default_factory=list)
    # Whether every load gets a linehaul charge, and every customer the default terms.
    has_default_records: bool = False
    # The response to each write, by path and Idempotency-Key.
    responses: dict[str, dict[str, Any]] = Field(default_factory=dict)

    def add_default_records(self, load_ids: Iterable[str], customer_ids: Iterable[str]) -> None:
        self.charges += [
            Charge(
                id=f"linehaul-{load_id}",
                load_id=load_id,
                type="linehaul",
                description="Linehaul",
                amount_cents=DEFAULT_LINEHAUL_CENTS,
            )
            for load_id in set(load_ids) - {charge.load_id for charge in self.charges}
        ]
        known_customer_ids = {terms.customer_id for terms in self.customer_terms}
        self.customer_terms += map(build_default_terms, set(customer_ids) - known_customer_ids)


def build_default_terms(customer_id: str) -> CustomerTerms:
    domain = "".join(filter(str.isalnum, customer_id.lower()))
    return CustomerTerms(
        customer_id=customer_id,
        billing_email=f"ap@{domain}.example",
        payment_days=DEFAULT_PAYMENT_DAYS,
        detention=DEFAULT_DETENTION,
        rates_cents=DEFAULT_RATES_CENTS,
    )
