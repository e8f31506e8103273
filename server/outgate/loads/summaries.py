"""Reads loads with their customer's name and one user's `needs_user_ids`."""

from typing import Any

from sqlalchemy import Select, and_, select

from outgate.conversations.access import Reader
from outgate.database import list_row_dicts
from outgate.errors import NotFoundError
from outgate.extensions import db
from outgate.loads import predicates
from outgate.loads.models import Customer, Load
from outgate.loads.schemas import LoadSchema

SummaryStatement = Select[*tuple[Any, ...]]


def select_load_summaries(org_id: str) -> SummaryStatement:
    """Select rows that `LoadSchema` accepts, with the platform's `needs_user_ids`."""
    is_load_customer = and_(Customer.org_id == Load.org_id, Customer.id == Load.customer_id)
    return (
        select(*Load.__table__.columns, Customer.name.label("customer_name"))
        .outerjoin_from(Load, Customer, is_load_customer)
        .where(Load.org_id == org_id)
    )


def add_needed_user(load: LoadSchema, user_id: str) -> LoadSchema:
    if user_id in load.needs_user_ids:
        return load
    return load.model_copy(update={"needs_user_ids": [*load.needs_user_ids, user_id]})


def fetch_load_summaries(reader: Reader, statement: SummaryStatement) -> list[LoadSchema]:
    """Run a statement built on `select_load_summaries` on behalf of `reader`."""
    statement = statement.add_columns(predicates.is_waiting_for(reader).label("is_waiting"))
    summaries = []
    for row in list_row_dicts(db.session.execute(statement)):
        load = LoadSchema.model_validate(row)
        summaries.append(add_needed_user(load, reader.id) if row["is_waiting"] else load)
    return summaries


def get_load_summary(reader: Reader, load_id: str) -> LoadSchema:
    statement = select_load_summaries(reader.org_id).where(Load.id == load_id)
    summaries = fetch_load_summaries(reader, statement)
    if not summaries:
        raise NotFoundError(f"load_id={load_id} was not found")
    return summaries[0]
