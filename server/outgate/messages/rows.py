"""Reads messages with their related records in one statement, and builds no ORM object."""

from collections.abc import Mapping
from typing import Any

from sqlalchemy import JSON, ColumnElement, Select, func, select

from outgate.alerts.message_schemas import CustomerEmailSchema, EscalationSchema
from outgate.alerts.models import CustomerEmail, Escalation
from outgate.database import list_row_dicts, select_schema_fields
from outgate.extensions import db
from outgate.files.models import FileRecord
from outgate.files.schemas import FileRecordSchema
from outgate.messages.models import Message, Reaction
from outgate.messages.schemas import MessageSchema, ReactionSchema
from outgate.operators.models import OperatorAction
from outgate.operators.schemas import OperatorActionSchema
from outgate.schemas import OutputSchema

MessageRowStatement = Select[*tuple[Any, ...]]


def select_message_rows() -> MessageRowStatement:
    """Select the fields of MessageSchema. The caller checks access."""
    file_ids = (
        select(FileRecord.id)
        .where(FileRecord.message_id == Message.id)
        .order_by(FileRecord.created_at)
    )
    return select_schema_fields(
        MessageSchema,
        Message,
        file_ids=func.array(file_ids.scalar_subquery()),
        files=_select_json_list(FileRecordSchema, FileRecord),
        operator_actions=_select_json_list(OperatorActionSchema, OperatorAction),
        reactions=_select_json_list(ReactionSchema, Reaction),
        escalation=_select_json(EscalationSchema, Escalation).scalar_subquery(),
        email=_select_json(CustomerEmailSchema, CustomerEmail).scalar_subquery(),
    )


def fetch_messages(
    statement: MessageRowStatement, parameters: Mapping[str, object]
) -> list[MessageSchema]:
    """Run a statement built on `select_message_rows`."""
    rows = list_row_dicts(db.session.connection().execute(statement, parameters))
    return [MessageSchema.model_validate(row) for row in rows]


def _select_json_list(
    schema: type[OutputSchema], model: type[FileRecord | OperatorAction | Reaction]
) -> ColumnElement[Any]:
    records = _select_json(schema, model).order_by(model.created_at)
    return func.to_json(func.array(records.scalar_subquery()), type_=JSON)


def _select_json(
    schema: type[OutputSchema],
    model: type[FileRecord | OperatorAction | Reaction | Escalation | CustomerEmail],
) -> Select[Any]:
    """Select one JSON object for each of the enclosing message's `model` records."""
    fields = select_schema_fields(schema, model).correlate(model).subquery()
    record = select(func.to_json(fields.table_valued(), type_=JSON)).scalar_subquery()
    return select(record).select_from(model).where(model.message_id == Message.id)
