"""Lists the operator actions that a user can read, newest first."""

from sqlalchemy import ColumnElement, and_, select

from outgate.conversations.access import Reader, is_readable_by
from outgate.conversations.models import Conversation
from outgate.extensions import db
from outgate.loads.models import Load
from outgate.messages.models import Message
from outgate.operators.models import ActionResult, OperatorAction
from outgate.operators.schemas import OperatorActionSchema, PostedActionSchema


def list_load_actions(reader: Reader, load_id: str) -> list[PostedActionSchema]:
    return _list_actions(reader, OperatorAction.load_id == load_id)


def list_waiting_approvals(reader: Reader) -> list[PostedActionSchema]:
    return _list_actions(
        reader,
        OperatorAction.requested_by == reader.id,
        OperatorAction.result == ActionResult.NEEDS_APPROVAL,
        OperatorAction.decision.is_(None),
    )


def _list_actions(reader: Reader, *conditions: ColumnElement[bool]) -> list[PostedActionSchema]:
    is_action_load = and_(Load.org_id == Conversation.org_id, Load.id == OperatorAction.load_id)
    location_columns = (Message.conversation_id, Message.parent_id, Message.sequence)
    rows = db.session.execute(
        select(OperatorAction, Load.reference, *location_columns)
        .join_from(OperatorAction, Message)
        .join(Conversation)
        .outerjoin(Load, is_action_load)
        .where(is_readable_by(reader), *conditions)
        .order_by(OperatorAction.created_at.desc())
    )
    return [
        PostedActionSchema(
            **dict(OperatorActionSchema.model_validate(action)),
            load_reference=load_reference,
            conversation_id=conversation_id,
            parent_id=parent_id,
            sequence=sequence,
        )
        for action, load_reference, conversation_id, parent_id, sequence in rows
    ]
