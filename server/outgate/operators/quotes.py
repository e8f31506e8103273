"""Removes a deleted message from the search results that operators have posted."""

from uuid import UUID

from sqlalchemy import select

from outgate.extensions import db
from outgate.messages.access import lock_message
from outgate.messages.models import Message
from outgate.messages.service import record_message_change
from outgate.operators.models import OperatorAction
from outgate.operators.schemas import ActionCardSchema


def remove_quotes(deleted_message_id: UUID) -> None:
    quote = {"table": {"rows": [{"message": {"message_id": str(deleted_message_id)}}]}}
    statement = (
        select(Message, OperatorAction)
        .join(Message.operator_actions)
        .where(OperatorAction.card_fields.contains(quote))
        # Concurrent jobs then lock conversations in the same order.
        .order_by(Message.conversation_id)
    )
    for reply, action in db.session.execute(statement).all():
        conversation = lock_message(reply)
        card = ActionCardSchema.model_validate(action.card)
        for row in card.table.rows if card.table else []:
            if row.message and row.message.message_id == deleted_message_id:
                row.cells[0] = "Message deleted"
                row.detail = None
        action.card_fields = card.model_dump(mode="json")
        record_message_change(conversation, reply)
