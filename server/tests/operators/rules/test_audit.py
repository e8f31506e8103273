import pytest

from outgate.carrier_platform.accounting_records import VendorBill
from outgate.operators.rules.audit import audit_bill
from outgate.operators.rules.equipment import EquipmentCharge

EXPECTED_CHARGE = EquipmentCharge(days_out=4, billable_days=4, daily_rate_cents=3200)


def build_bill(**fields):
    defaults = {
        "id": "B2",
        "number": "TC-2",
        "vendor_name": "Tidewell Chassis",
        "kind": "chassis",
        "description": "Chassis rental",
        "status": "open",
        "load_id": "L1",
        "billed_days": 4,
        "daily_rate_cents": 3200,
        "amount_cents": 12800,
        "issued_on": "2027-01-04",
        "due_on": "2027-02-03",
    }
    return VendorBill(**defaults | fields)


@pytest.mark.parametrize(
    ("fields", "expected_variance", "expected_flags"),
    [
        ({}, 0, []),
        ({"billed_days": 7, "amount_cents": 22400}, 9600, ["has_wrong_days"]),
        ({"billed_days": 3, "amount_cents": 9600}, -3200, ["has_wrong_days"]),
        ({"daily_rate_cents": 3500, "amount_cents": 14000}, 1200, ["has_wrong_rate"]),
        ({"amount_cents": 15300}, 2500, []),
        ({"container": "MSKU7654321"}, 0, ["has_wrong_container"]),
        ({"container": "msku 123456"}, 0, []),
    ],
)
def test_bill_is_compared_with_the_expected_charge(fields, expected_variance, expected_flags):
    audit = audit_bill(build_bill(**fields), EXPECTED_CHARGE, "MSKU1234567", [])

    assert audit.variance_cents == expected_variance
    assert [name for name, value in audit._asdict().items() if value is True] == expected_flags


@pytest.mark.parametrize(
    ("other_fields", "is_duplicate"),
    [
        ({}, True),
        ({"number": "TC-2", "load_id": "L2"}, True),
        ({"issued_on": "2027-01-09", "status": "paid"}, True),
        ({"issued_on": "2027-01-09"}, False),
        ({"load_id": "L2"}, False),
        ({"vendor_name": "Quayside Yard"}, False),
    ],
)
def test_only_the_second_bill_for_one_cost_is_a_duplicate(other_fields, is_duplicate):
    bill = build_bill()
    other = build_bill(**{"id": "B1", "number": "TC-1", "issued_on": "2027-01-02"} | other_fields)

    audit = audit_bill(bill, EXPECTED_CHARGE, None, [bill, other])

    assert audit.duplicate_of == (other if is_duplicate else None)
