"""Chassis rental, and per diem on a container."""

from datetime import datetime
from typing import NamedTuple
from zoneinfo import ZoneInfo

from outgate.carrier_platform.accounting_records import EquipmentTerms


class EquipmentCharge(NamedTuple):
    days_out: int
    billable_days: int
    daily_rate_cents: int

    @property
    def amount_cents(self) -> int:
        return self.billable_days * self.daily_rate_cents


def calculate_equipment_charge(
    terms: EquipmentTerms, out_gate_at: datetime, in_gate_at: datetime, zone: ZoneInfo
) -> EquipmentCharge:
    """Count the dates in `zone` from the out-gate through the in-gate, less the free days."""
    elapsed = in_gate_at.astimezone(zone).date() - out_gate_at.astimezone(zone).date()
    days_out = elapsed.days + 1
    return EquipmentCharge(days_out, max(0, days_out - terms.free_days), terms.daily_rate_cents)
