"""Reads loads with their customer's name and one user's `needs_user_ids`."""

from functools import cache
from typing import Any

from sqlalchemy import (
    ARRAY,
    Select,
    SQLColumnExpression,
    Text,
    all_,
    and_,
    any_,
    bindparam,
    case,
    func,
)

from outgate.conversations.access import Reader, ReaderParameters, bind_reader
from outgate.database import list_row_dicts, select_schema_fields
from outgate.errors import NotFoundError
from outgate.extensions import db
from outgate.loads import predicates
from outgate.loads.models import Customer, Load
from outgate.loads.schemas import LoadSchema

SummaryStatement = Select[*tuple[Any, ...]]


def select_load_summaries(org_id: str) -> SummaryStatement:
    """Select the fields of LoadSchema, with the platform's `needs_user_ids`."""
    return _select_fields(Load.needs_user_ids).where(Load.org_id == org_id)


def select_reader_load_summaries() -> SummaryStatement:
    """Also put the bound reader in `needs_user_ids` while a message waits for them."""
    reader = ReaderParameters
    should_append = and_(predicates.is_waiting_for(reader), reader.id != all_(Load.needs_user_ids))
    needs_user_ids = case(
        (should_append, func.array_append(Load.needs_user_ids, reader.id)),
        else_=Load.needs_user_ids,
    )
    return _select_fields(needs_user_ids).where(Load.org_id == reader.org_id)


def list_load_summaries(reader: Reader, load_ids: list[str]) -> list[LoadSchema]:
    result = db.session.execute(_select_by_ids(), bind_reader(reader, load_ids=load_ids))
    return [LoadSchema.model_validate(row) for row in list_row_dicts(result)]


def get_load_summary(reader: Reader, load_id: str) -> LoadSchema:
    summaries = list_load_summaries(reader, [load_id])
    if not summaries:
        raise NotFoundError(f"load_id={load_id} was not found")
    return summaries[0]


@cache
def _select_by_ids() -> SummaryStatement:
    load_ids = bindparam("load_ids", type_=ARRAY(Text))
    return select_reader_load_summaries().where(Load.id == any_(load_ids))


def _select_fields(needs_user_ids: SQLColumnExpression[list[str]]) -> SummaryStatement:
    is_load_customer = and_(Customer.org_id == Load.org_id, Customer.id == Load.customer_id)
    return select_schema_fields(
        LoadSchema, Load, customer_name=Customer.name, needs_user_ids=needs_user_ids
    ).outerjoin_from(Load, Customer, is_load_customer)
