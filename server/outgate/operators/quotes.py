"""Removes messages from the search results that operators have posted."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import or_, select

from outgate.extensions import db
from outgate.messages.access import lock_message
from outgate.messages.models import Message
from outgate.messages.service import record_message_change
from outgate.operators.models import OperatorAction
from outgate.operators.schemas import ActionCardSchema

DELETED_MESSAGE_TEXT = "Message deleted"


def remove_quotes(message_ids: Collection[UUID]) -> None:
    quotes = [{"table": {"rows": [{"message": {"message_id": str(item)}}]}} for item in message_ids]
    statement = (
        select(Message, OperatorAction)
        .join(Message.operator_actions)
        .where(or_(*map(OperatorAction.card_fields.contains, quotes)))
        # Concurrent jobs then lock conversations in the same order.
        .order_by(Message.conversation_id)
    )
    for reply, action in db.session.execute(statement).all():
        conversation = lock_message(reply)
        card = ActionCardSchema.model_validate(action.card)
        for row in card.table.rows if card.table else []:
            if row.message and row.message.message_id in message_ids:
                row.cells[0] = DELETED_MESSAGE_TEXT
                row.detail = None
        action.card_fields = card.model_dump(mode="json")
        record_message_change(conversation, reply)
