from datetime import datetime
from zoneinfo import ZoneInfo

import pytest

from outgate.carrier_platform.accounting_records import DetentionTerms
from outgate.operators.rules.detention import calculate_detention, price_waiting_time
from outgate.operators.rules.pricing import calculate_amount_cents

TERMS = DetentionTerms(free_minutes=120, hourly_rate_cents=8500, increment_minutes=15)

# Appointment, arrival and departure in New York; waiting minutes, billable minutes and cents.
CASES = {
    "late arrival": ("01-05 06:00", "01-05 06:10", "01-05 10:10", (240, 120, 17000)),
    "early arrival": ("01-05 08:00", "01-05 06:00", "01-05 11:00", (180, 60, 8500)),
    "exactly the free time": ("01-05 08:00", "01-05 08:00", "01-05 10:00", (120, 0, 0)),
    "seconds over": ("01-05 08:00", "01-05 08:00", "01-05 10:00:59", (120, 0, 0)),
    "one minute over": ("01-05 08:00", "01-05 08:00", "01-05 10:01", (121, 15, 2125)),
    "left before the appointment": ("01-05 12:00", "01-05 06:00", "01-05 11:00", (0, 0, 0)),
    "across midnight": ("01-05 22:30", "01-05 22:30", "01-06 01:50", (200, 90, 12750)),
    "daylight saving starts": ("03-14 00:30", "03-14 00:30", "03-14 04:30", (180, 60, 8500)),
    "daylight saving ends": ("11-07 00:30", "11-07 00:30", "11-07 04:30", (300, 180, 25500)),
}


@pytest.mark.parametrize("case", CASES.values(), ids=CASES)
def test_detention_follows_the_recorded_times(case):
    *texts, expected = case
    zone = ZoneInfo("America/New_York")
    times = [datetime.fromisoformat(f"2027-{text}").replace(tzinfo=zone) for text in texts]

    assert calculate_detention(TERMS, *times) == expected


@pytest.mark.parametrize(("increment", "expected_cents"), [(1, 992), (30, 4250), (60, 8500)])
def test_billable_time_is_rounded_up_to_the_increment(increment, expected_cents):
    terms = TERMS.model_copy(update={"increment_minutes": increment})

    assert price_waiting_time(terms, 127).amount_cents == expected_cents


@pytest.mark.parametrize(
    ("rate_cents", "quantity", "expected"), [(5000, 3, 15000), (1001, 0.5, 501), (100, 1.005, 101)]
)
def test_half_a_cent_rounds_up(rate_cents, quantity, expected):
    assert calculate_amount_cents(rate_cents, quantity) == expected
