from datetime import datetime
from zoneinfo import ZoneInfo

import pytest

from outgate.carrier_platform.accounting_records import EquipmentTerms
from outgate.operators.rules.equipment import calculate_equipment_charge

# Out-gate and in-gate in UTC, free days; days out in New York, and cents at $32 a day.
CASES = {
    "same day": ("01-05 12:00", "01-05 20:00", 0, (1, 3200)),
    "across local midnight": ("01-06 04:59", "01-06 05:00", 0, (2, 6400)),
    "across UTC midnight": ("01-05 23:00", "01-06 02:00", 0, (1, 3200)),
    "23-hour day": ("03-14 04:45", "03-15 04:15", 0, (3, 9600)),
    "25-hour day": ("11-07 04:15", "11-08 04:45", 0, (1, 3200)),
    "last free day": ("01-04 15:00", "01-08 20:00", 5, (5, 0)),
    "two days late": ("01-28 15:00", "02-03 20:00", 5, (7, 6400)),
}


@pytest.mark.parametrize(
    ("out_gate", "in_gate", "free_days", "expected"), CASES.values(), ids=CASES
)
def test_days_are_counted_in_local_dates(out_gate, in_gate, free_days, expected):
    terms = EquipmentTerms(
        load_id="L1",
        kind="chassis",
        vendor_name="Tidewell",
        free_days=free_days,
        daily_rate_cents=3200,
    )
    times = [datetime.fromisoformat(f"2027-{text}Z") for text in (out_gate, in_gate)]

    charge = calculate_equipment_charge(terms, *times, ZoneInfo("America/New_York"))

    assert (charge.days_out, charge.amount_cents) == expected
