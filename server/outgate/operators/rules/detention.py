"""Detention is a driver's waiting time at the customer."""

import math
from datetime import UTC, datetime, timedelta
from typing import NamedTuple

from outgate.carrier_platform.accounting_records import DetentionTerms
from outgate.operators.rules.pricing import calculate_amount_cents


class Detention(NamedTuple):
    waiting_minutes: int
    billable_minutes: int
    amount_cents: int


def calculate_detention(
    terms: DetentionTerms, appointment_at: datetime, arrived_at: datetime, departed_at: datetime
) -> Detention:
    """The wait starts at the later of the appointment and the arrival, in whole minutes."""
    # Arithmetic within one local time zone would ignore a daylight saving change.
    started_at = max(appointment_at.astimezone(UTC), arrived_at.astimezone(UTC))
    waiting_minutes = max(0, (departed_at.astimezone(UTC) - started_at) // timedelta(minutes=1))
    return price_waiting_time(terms, waiting_minutes)


def price_waiting_time(terms: DetentionTerms, waiting_minutes: int) -> Detention:
    """Bill the time past the free time, rounded up to the increment."""
    excess_minutes = max(0, waiting_minutes - terms.free_minutes)
    minutes = math.ceil(excess_minutes / terms.increment_minutes) * terms.increment_minutes
    amount_cents = calculate_amount_cents(terms.hourly_rate_cents, minutes, units_per_rate=60)
    return Detention(waiting_minutes, minutes, amount_cents)
