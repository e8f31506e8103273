"""Statements that read a page's source records with their author, conversation and load."""

from typing import Any

from sqlalchemy import (
    ColumnElement,
    Select,
    SQLColumnExpression,
    Text,
    any_,
    bindparam,
    func,
    select,
)
from sqlalchemy.dialects.postgresql import ARRAY, UUID
from sqlalchemy.orm import selectinload

from outgate.accounts.models import User
from outgate.alerts.models import CustomerEmail
from outgate.conversations.models import Conversation, Membership
from outgate.files.models import FileRecord
from outgate.loads.models import Load
from outgate.messages.models import Message
from outgate.operators.models import Operator, OperatorAction

NAME_SEPARATOR = ", "
SOURCE_IDS = bindparam("source_ids", type_=ARRAY(UUID(as_uuid=False)))


def _select_source(load_id: SQLColumnExpression[str | None]) -> Select[*tuple[Any, ...]]:
    """Select the fields of SearchSourceSchema, with `load_id` and `load_reference`."""
    user_name = select(User.display_name).where(User.id == Message.author_id)
    operator_name = select(Operator.name).where(Operator.id == Message.author_id)
    author_name = func.coalesce(
        user_name.scalar_subquery(),
        operator_name.scalar_subquery(),
        _select_from_email(CustomerEmail.customer_name),
        "",
    )
    reference = select(Load.reference).where(Load.org_id == Conversation.org_id, Load.id == load_id)
    return select(
        Message.id.label("message_id"),
        Message.sequence,
        Message.parent_id,
        Message.reply_count,
        Message.author_id,
        Message.author_kind,
        author_name.label("author_name"),
        Message.conversation_id,
        Conversation.kind.label("conversation_kind"),
        Conversation.visibility.label("conversation_visibility"),
        func.coalesce(Conversation.name, _join_participant_names()).label("conversation_name"),
        load_id.label("load_id"),
        reference.scalar_subquery().label("load_reference"),
    ).join_from(Message, Conversation)


def _select_from_email(value: SQLColumnExpression[str]) -> ColumnElement[str]:
    return select(value).where(CustomerEmail.message_id == Message.id).scalar_subquery()


def _join_participant_names() -> ColumnElement[str]:
    user_names = (
        select(_aggregate_names(User.display_name))
        .join_from(Membership, User)
        .where(Membership.conversation_id == Conversation.id, User.id != bindparam("reader_id"))
    )
    operator_names = select(_aggregate_names(Operator.name)).where(
        Operator.id == any_(Conversation.operator_ids)
    )
    return func.concat_ws(
        NAME_SEPARATOR, user_names.scalar_subquery(), operator_names.scalar_subquery(), type_=Text
    )


def _aggregate_names(name: SQLColumnExpression[str]) -> ColumnElement[str]:
    return func.aggregate_strings(name, NAME_SEPARATOR).aggregate_order_by(name)


SELECT_MESSAGES = (
    _select_source(Message.load_id)
    .add_columns(
        # A message without text shows the names of its files.
        func.coalesce(
            _select_from_email(CustomerEmail.subject + "\n" + CustomerEmail.full_body),
            func.nullif(Message.body, ""),
            select(_aggregate_names(FileRecord.name))
            .where(FileRecord.message_id == Message.id)
            .scalar_subquery(),
            "",
        ).label("body"),
        Message.created_at,
    )
    .where(Message.id == any_(SOURCE_IDS), ~Message.deleted)
)
SELECT_FILES = (
    _select_source(FileRecord.load_id)
    .add_columns(FileRecord)
    .join(FileRecord, FileRecord.message_id == Message.id)
    .where(FileRecord.id == any_(SOURCE_IDS), ~Message.deleted)
    .options(selectinload(FileRecord.pages))
)
SELECT_ACTIONS = (
    _select_source(OperatorAction.load_id)
    .add_columns(OperatorAction)
    .join(OperatorAction, OperatorAction.message_id == Message.id)
    .where(OperatorAction.id == any_(SOURCE_IDS), ~Message.deleted)
)
