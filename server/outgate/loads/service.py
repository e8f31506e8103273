"""Reads a load with its related records, and an org's customers and lanes."""

from datetime import datetime

from sqlalchemy import ColumnElement, Label, func, select, tuple_

from outgate.accounts.models import Org
from outgate.conversations.access import Reader
from outgate.conversations.lookups import find_load_channel
from outgate.errors import NotFoundError
from outgate.extensions import db
from outgate.files.listing import list_load_files
from outgate.loads.models import Customer, Load, build_match_key
from outgate.loads.schemas import CustomerSchema, LaneSchema, LoadDetailSchema, NameListQuery
from outgate.loads.summaries import get_load_summary
from outgate.operators.listing import list_load_actions


def get_load(org_id: str, load_id: str) -> Load:
    load = db.session.get(Load, (org_id, load_id))
    if load is None:
        raise NotFoundError(f"load_id={load_id} was not found")
    return load


def get_sync_time(org_id: str) -> datetime | None:
    return db.session.scalar(select(Org.synced_at).where(Org.id == org_id))


def get_load_detail(reader: Reader, load_id: str) -> LoadDetailSchema:
    summary = get_load_summary(reader, load_id)
    channel = find_load_channel(reader.org_id, load_id)
    return LoadDetailSchema(
        **dict(summary),
        channel_id=channel.id if channel else None,
        files=list_load_files(reader, load_id),
        operator_actions=list_load_actions(reader, load_id),
    )


def list_customers(org_id: str, query: NameListQuery) -> list[CustomerSchema]:
    sort_keys = (Customer.name_key, Customer.id)
    statement = select(Customer).where(
        Customer.org_id == org_id, Customer.name_key.contains(build_match_key(query.name))
    )
    if query.cursor:
        cursor_row = select(*sort_keys).filter_by(org_id=org_id, id=query.cursor).correlate(None)
        statement = statement.where(tuple_(*sort_keys) > cursor_row.scalar_subquery())
    customers = db.session.scalars(statement.order_by(*sort_keys).limit(query.row_limit))
    return [CustomerSchema.model_validate(customer) for customer in customers]


def list_lanes(org_id: str, query: NameListQuery) -> list[LaneSchema]:
    """Step through the index from one lane to the next, because DISTINCT reads every load."""
    first_lane = select(_select_next_lane(org_id, query.cursor or "")).cte(recursive=True)
    previous_name = first_lane.c.name
    lanes = first_lane.union_all(
        select(_select_next_lane(org_id, previous_name)).where(previous_name.is_not(None))
    )
    names = db.session.scalars(
        select(lanes.c.name)
        .where(build_match_key(lanes.c.name).contains(build_match_key(query.name)))
        .order_by(lanes.c.name)
        .limit(query.row_limit)
    )
    return [LaneSchema(name=name) for name in names]


def _select_next_lane(org_id: str, previous_name: ColumnElement[str] | str) -> Label[str]:
    return (
        select(func.min(Load.lane_name))
        .where(Load.org_id == org_id, Load.lane_name > previous_name)
        .label("name")
    )
