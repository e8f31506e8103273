"""Builds the platform's load records from loads.csv. Load DR-1001 has the id L1001."""

import csv
from datetime import datetime, timedelta
from pathlib import Path

from pydantic import BaseModel

from dev.demo_data.clock import NOW, resolve_date, resolve_time
from outgate.carrier_platform.records import LoadRecord
from outgate.loads.models import LoadStatus

TABLE_PATH = Path(__file__).with_name("loads.csv")
APPOINTMENT_STEP_MINUTES = 15
ARRIVAL_DELAY = timedelta(minutes=10)
CONTAINER_FREE_TIME = timedelta(days=5)


class LoadRow(BaseModel):
    reference: str
    container: str
    lane: str
    customer_id: str
    status: LoadStatus
    dispatcher_id: str
    driver_id: str | None = None
    appointment_day: int | None = None
    appointment_time: str = "00:00"
    on_site_minutes: int | None = None
    out_gate_day: int | None = None
    in_gate_day: int | None = None
    last_free_day: int | None = None
    at_risk: bool = False
    stuck_reason: str | None = None
    needs_user_id: str | None = None
    stuck_time: str | None = None


def get_load_id(reference: str) -> str:
    return reference.replace("DR-", "L")


def build_load_records() -> list[LoadRecord]:
    rows = csv.DictReader(TABLE_PATH.read_text(encoding="utf-8").splitlines())
    filled_rows = [{column: value for column, value in row.items() if value} for row in rows]
    return [_build_load_record(LoadRow.model_validate(row)) for row in filled_rows]


def _build_load_record(row: LoadRow) -> LoadRecord:
    appointment_at = _resolve_appointment_time(row)
    # A container for a later day's appointment leaves the terminal in the afternoon.
    is_pre_pull = row.out_gate_day != row.appointment_day
    out_gate_at = _resolve_optional_time(row.out_gate_day, "15:20" if is_pre_pull else "07:05")
    in_gate_at = _resolve_optional_time(row.in_gate_day, "14:10")
    stuck_at = resolve_time(0, row.stuck_time) if row.stuck_time else None
    arrived_at = departed_at = None
    if appointment_at and row.on_site_minutes:
        arrived_at = appointment_at + ARRIVAL_DELAY
        departed_at = arrived_at + timedelta(minutes=row.on_site_minutes)

    return LoadRecord(
        id=get_load_id(row.reference),
        reference=row.reference,
        container=row.container,
        lane=row.lane,
        customer_id=row.customer_id,
        status=row.status,
        at_risk=row.at_risk,
        eta=arrived_at or appointment_at,
        updated_at=in_gate_at or departed_at or stuck_at or NOW,
        needs_user_ids=[row.needs_user_id] if row.needs_user_id else [],
        stuck_reason=row.stuck_reason,
        last_free_day=None if row.last_free_day is None else resolve_date(row.last_free_day),
        empty_return_deadline=out_gate_at.date() + CONTAINER_FREE_TIME if out_gate_at else None,
        dispatcher_id=row.dispatcher_id,
        driver_id=row.driver_id,
        appointment_at=appointment_at,
        arrived_at=arrived_at,
        departed_at=departed_at,
        out_gate_at=out_gate_at,
        in_gate_at=in_gate_at,
    )


def _resolve_appointment_time(row: LoadRow) -> datetime | None:
    """Round down, because the shift of day 0 gives an arbitrary minute."""
    time = _resolve_optional_time(row.appointment_day, row.appointment_time)
    return time - timedelta(minutes=time.minute % APPOINTMENT_STEP_MINUTES) if time else None


def _resolve_optional_time(day: int | None, clock_time: str) -> datetime | None:
    return None if day is None else resolve_time(day, clock_time)
