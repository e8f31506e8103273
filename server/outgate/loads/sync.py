"""Stores the platform's loads and customers. The sync and the webhook both write through here."""

from collections.abc import Iterable, Sequence
from typing import Any

from pydantic import SerializeAsAny, TypeAdapter
from sqlalchemy import (
    ARRAY,
    JSON,
    ColumnElement,
    Select,
    Text,
    any_,
    case,
    cast,
    column,
    func,
    literal,
    select,
    tuple_,
)
from sqlalchemy.dialects.postgresql import Insert, insert

from outgate.accounts.sync import lock_org
from outgate.alerts.load_triggers import schedule_load_alerts
from outgate.carrier_platform.records import (
    CustomerRecord,
    LoadRecord,
    RawRecord,
    RecordReference,
    parse_records,
)
from outgate.database import Model, list_row_dicts
from outgate.extensions import db
from outgate.loads.assignments import schedule_assignee_joins
from outgate.loads.changes import LoadChange
from outgate.loads.models import Customer, Load
from outgate.loads.publish import publish_load_changes
from outgate.search.index import index_customer_loads, index_loads

LOAD_COLUMNS = [name for name in LoadRecord.model_fields if name != "id"]
CUSTOMER_COLUMNS = [name for name in CustomerRecord.model_fields if name != "id"]
RECORDS_ADAPTER = TypeAdapter(list[SerializeAsAny[RecordReference]])
# Returned rows replace the stale instances that the session may hold.
UPSERT_OPTIONS = {"populate_existing": True}


def store_loads(org_id: str, raw_records: Iterable[RawRecord]) -> list[LoadChange]:
    """Store a batch and return its changes. Older, repeated and invalid records are ignored."""
    records = sorted(parse_records(LoadRecord, raw_records), key=lambda record: record.updated_at)
    if not records:
        return []
    # The lock keeps the previous values current until the upsert has run.
    is_first_import = lock_org(org_id).synced_at is None
    previous_values = _get_previous_values(org_id, [record.id for record in records])

    changes = [
        LoadChange(load, is_first_import, **previous_values.get(load.id, {}))
        for load in _upsert_loads(org_id, records)
    ]
    _propagate_load_changes(org_id, changes)
    return changes


def store_customers(org_id: str, raw_records: Iterable[RawRecord]) -> Sequence[Customer]:
    """Store a batch and return the customers that changed."""
    records = parse_records(CustomerRecord, raw_records)
    if not records:
        return []
    lock_org(org_id)
    rows = _select_records(Customer, org_id, records)
    statement = insert(Customer).from_select(rows.selected_columns.keys(), rows)
    upsert = statement.on_conflict_do_update(
        index_elements=[Customer.org_id, Customer.id],
        set_={name: statement.excluded[name] for name in CUSTOMER_COLUMNS},
        where=_has_changes(statement, CUSTOMER_COLUMNS),
    ).returning(Customer)
    customers = db.session.scalars(upsert, execution_options=UPSERT_OPTIONS).all()
    index_customer_loads(org_id, [customer.id for customer in customers])
    return customers


def _propagate_load_changes(org_id: str, changes: list[LoadChange]) -> None:
    """Run every consequence of a load change, in the transaction that stores it."""
    load_ids = [change.load.id for change in changes]
    index_loads(org_id, load_ids)
    publish_load_changes(org_id, load_ids)
    schedule_assignee_joins(org_id, changes)
    schedule_load_alerts(org_id, changes)


def _get_previous_values(org_id: str, load_ids: list[str]) -> dict[str, dict[str, Any]]:
    """Return the `previous_` fields of LoadChange, by the id of each stored load."""
    statement = select(
        Load.id,
        Load.status.label("previous_status"),
        Load.at_risk.label("previous_at_risk"),
        Load.dispatcher_id.label("previous_dispatcher_id"),
        Load.driver_id.label("previous_driver_id"),
    ).where(Load.org_id == org_id, Load.id == any_(literal(load_ids, ARRAY(Text))))
    return {row.pop("id"): row for row in list_row_dicts(db.session.execute(statement))}


def _upsert_loads(org_id: str, records: list[LoadRecord]) -> Sequence[Load]:
    rows = _select_records(Load, org_id, records)
    rows = rows.add_columns(rows.selected_columns.updated_at.label("status_changed_at"))
    statement = insert(Load).from_select(rows.selected_columns.keys(), rows)
    received = statement.excluded
    status_changed_at = case(
        (received.status == Load.status, Load.status_changed_at), else_=received.updated_at
    )
    upsert = statement.on_conflict_do_update(
        index_elements=[Load.org_id, Load.id],
        set_={
            **{name: received[name] for name in LOAD_COLUMNS},
            "status_changed_at": status_changed_at,
        },
        # A platform with whole-second timestamps can report two changes with one `updated_at`.
        where=(received.updated_at >= Load.updated_at) & _has_changes(statement, LOAD_COLUMNS),
    )
    return db.session.scalars(upsert.returning(Load), execution_options=UPSERT_OPTIONS).all()


def _select_records(
    model: type[Model], org_id: str, records: Sequence[RecordReference]
) -> Select[*tuple[Any, ...]]:
    """Select `records` as rows of `model`. One JSON parameter binds faster than one per value."""
    # An upsert cannot change a row twice, so only the last record of each id is kept.
    unique_records = list({record.id: record for record in records}.values())
    document = RECORDS_ADAPTER.dump_json(unique_records, by_alias=False).decode()
    columns = [
        column(name, model.__table__.columns[name].type) for name in type(records[0]).model_fields
    ]
    record_set = func.json_to_recordset(cast(literal(document), JSON)).table_valued(*columns)
    return select(literal(org_id).label("org_id"), record_set.render_derived(with_types=True))


def _has_changes(statement: Insert, column_names: list[str]) -> ColumnElement[bool]:
    stored = tuple_(*(statement.table.columns[name] for name in column_names))
    return stored.is_distinct_from(tuple_(*(statement.excluded[name] for name in column_names)))
