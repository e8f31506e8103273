"""Stores the platform's loads and customers. The sync and the webhook both write through here."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from typing import Any

from sqlalchemy import ARRAY, Text, any_, literal, select, tuple_
from sqlalchemy.dialects.postgresql import Insert, insert

from outgate.accounts.sync import lock_org
from outgate.carrier_platform.records import (
    CustomerRecord,
    LoadRecord,
    RawRecord,
    RecordReference,
    parse_records,
)
from outgate.extensions import db
from outgate.loads.models import Customer, Load, LoadStatus

# Without render_nulls, SQLAlchemy splits a batch wherever the set of null columns differs.
UPSERT_OPTIONS = {"populate_existing": True, "render_nulls": True}


@dataclass(frozen=True, slots=True)
class LoadChange:
    """The previous values are None for a new load."""

    load: Load
    previous_status: LoadStatus | None
    previous_at_risk: bool | None
    is_first_import: bool


def store_loads(org_id: str, raw_records: Iterable[RawRecord]) -> list[LoadChange]:
    """Store a batch and return its changes. Older, repeated and invalid records are ignored."""
    records = sorted(parse_records(LoadRecord, raw_records), key=lambda record: record.updated_at)
    if not records:
        return []
    # The lock keeps the previous values current until the upsert has run.
    is_first_import = lock_org(org_id).synced_at is None
    previous_states = _get_load_states(org_id, [record.id for record in records])

    changes = []
    for load in _upsert_loads(org_id, records):
        previous_status, previous_at_risk = previous_states.get(load.id, (None, None))
        changes.append(LoadChange(load, previous_status, previous_at_risk, is_first_import))
    return changes


def store_customers(org_id: str, raw_records: Iterable[RawRecord]) -> Sequence[Customer]:
    """Store a batch and return the customers that changed."""
    rows = _build_rows(org_id, parse_records(CustomerRecord, raw_records))
    if not rows:
        return []
    lock_org(org_id)
    upsert = _build_upsert(Customer, CustomerRecord).returning(Customer)
    return db.session.scalars(upsert, rows, execution_options=UPSERT_OPTIONS).all()


def _get_load_states(org_id: str, load_ids: list[str]) -> dict[str, tuple[LoadStatus, bool]]:
    statement = select(Load.id, Load.status, Load.at_risk).where(
        Load.org_id == org_id, Load.id == any_(literal(load_ids, ARRAY(Text)))
    )
    return {row.id: (row.status, row.at_risk) for row in db.session.execute(statement)}


def _upsert_loads(org_id: str, records: list[LoadRecord]) -> Sequence[Load]:
    upsert = _build_upsert(Load, LoadRecord).returning(Load)
    rows = _build_rows(org_id, records)
    return db.session.scalars(upsert, rows, execution_options=UPSERT_OPTIONS).all()


def _build_rows(org_id: str, records: Iterable[RecordReference]) -> list[dict[str, Any]]:
    """Keep the last record of each id, because an upsert cannot change a row twice."""
    unique_records = {record.id: record for record in records}.values()
    return [record.model_dump(by_alias=False) | {"org_id": org_id} for record in unique_records]


def _build_upsert(model: type[Load | Customer], record_type: type[RecordReference]) -> Insert:
    """Build an upsert that skips a row whose stored values are identical or newer."""
    statement = insert(model)
    stored, received = statement.table.columns, statement.excluded
    values = {name: received[name] for name in record_type.model_fields if name != "id"}
    condition = tuple_(*(stored[name] for name in values)).is_distinct_from(
        tuple_(*values.values())
    )
    if "updated_at" in values:
        condition &= received.updated_at >= stored.updated_at
    return statement.on_conflict_do_update(
        index_elements=["org_id", "id"], set_=values, where=condition
    )
