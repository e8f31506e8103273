"""Lists an org's customers and lanes."""

from sqlalchemy import ColumnElement, Label, func, select, tuple_

from outgate.extensions import db
from outgate.loads.models import Customer, Load, build_match_key
from outgate.loads.schemas import CustomerSchema, LaneSchema, NameListQuery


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
