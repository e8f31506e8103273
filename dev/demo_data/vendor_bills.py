"""Builds the platform's vendor bills from vendor_bills.csv.

A chassis or per diem bill is correct unless its row gives the days or the rate.
"""

import csv
from datetime import timedelta
from pathlib import Path

from dev.demo_data.clock import TIME_ZONE, resolve_date
from outgate.carrier_platform.accounting_records import CostKind, EquipmentTerms, VendorBill
from outgate.carrier_platform.records import LoadRecord
from outgate.operators.rules.equipment import calculate_equipment_charge

TABLE_PATH = Path(__file__).with_name("vendor_bills.csv")
VENDORS_BY_PREFIX = {
    "BW": "Bluewake Lines",
    "OX": "Oxbow Tire Repair",
    "PM": "Polar Meridian Shipping",
    "QY": "Quayside Yard",
    "TC": "Tidewell Chassis",
}
PAYMENT_PERIOD = timedelta(days=30)
DISPUTE_PERIOD = timedelta(days=21)


def build_equipment_terms(load: LoadRecord) -> list[EquipmentTerms]:
    ocean_carrier = VENDORS_BY_PREFIX["PM" if load.container.startswith("PM") else "BW"]
    return [
        EquipmentTerms(
            load_id=load.id,
            kind=CostKind.CHASSIS,
            vendor_name=VENDORS_BY_PREFIX["TC"],
            daily_rate_cents=3200,
        ),
        EquipmentTerms(
            load_id=load.id,
            kind=CostKind.PER_DIEM,
            vendor_name=ocean_carrier,
            free_days=6,
            daily_rate_cents=16000,
        ),
    ]


def build_vendor_bills(loads: list[LoadRecord]) -> list[VendorBill]:
    loads_by_reference = {load.reference: load for load in loads}
    bills = []
    for row in csv.DictReader(TABLE_PATH.read_text(encoding="utf-8").splitlines()):
        bills.append(_build_bill(row))
        if row["load_reference"]:
            _apply_load(bills[-1], loads_by_reference[row["load_reference"]])
    return bills


def _build_bill(row: dict[str, str]) -> VendorBill:
    vendor_name = VENDORS_BY_PREFIX[row["number"][:2]]
    issued_on = resolve_date(int(row["issued_day"]))
    defaults = {
        "id": row["number"],
        "vendor_name": vendor_name,
        "vendor_email": f"billing@{vendor_name.split()[0].lower()}.example",
        "amount_cents": 0,
        "issued_on": issued_on,
        "due_on": issued_on + PAYMENT_PERIOD,
        "dispute_by": issued_on + DISPUTE_PERIOD,
    }
    return VendorBill.model_validate(defaults | {key: value for key, value in row.items() if value})


def _apply_load(bill: VendorBill, load: LoadRecord) -> None:
    bill.load_id, bill.container = load.id, load.container
    for terms in build_equipment_terms(load):
        if terms.kind == bill.kind and load.out_gate_at and load.in_gate_at:
            charge = calculate_equipment_charge(terms, load.out_gate_at, load.in_gate_at, TIME_ZONE)
            bill.billed_days = bill.billed_days or charge.billable_days
            bill.daily_rate_cents = bill.daily_rate_cents or charge.daily_rate_cents
            bill.amount_cents = bill.billed_days * bill.daily_rate_cents
