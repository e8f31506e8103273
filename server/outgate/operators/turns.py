"""Reads stored turns, and finds those that derive from one request."""

from sqlalchemy import or_, select

from outgate.extensions import db
from outgate.messages.models import Message
from outgate.operators.interpreter.free_text import FREE_TEXT_ARGUMENTS
from outgate.operators.interpreter.interface import (
    INTERPRETATION_ADAPTER,
    Choices,
    Interpretation,
    Question,
    Referral,
    ToolCall,
)
from outgate.operators.interpreter.parser import normalize_text
from outgate.operators.models import OperatorTurn

# `Message` is the turn's reply.
SELECT_TURNS = select(OperatorTurn).join(Message, Message.id == OperatorTurn.message_id)


def read_interpretation(turn: OperatorTurn | None) -> Interpretation | None:
    stored = turn.interpretation if turn else None
    return INTERPRETATION_ADAPTER.validate_python(stored) if stored else None


def get_free_texts(turn: OperatorTurn | None) -> set[str]:
    """Return the dictated messages, reasons and search queries that `turn` holds."""
    match read_interpretation(turn):
        case (ToolCall() as call) | Question(call=call) | Referral(call=call):
            calls = [call]
        case Choices(choices=choices):
            calls = [choice.call for choice in choices]
        case _:
            calls = []
    arguments = (item for call in calls for item in call.arguments.items())
    return {str(value) for name, value in arguments if name in FREE_TEXT_ARGUMENTS}


def list_derived_turns(request: Message) -> list[OperatorTurn]:
    """Return the turns that answer `request`, and the follow-ups that inherited its free text."""
    statement = SELECT_TURNS.where(OperatorTurn.request_id == request.id)
    turns = db.session.scalars(statement.order_by(Message.sequence)).all()
    if not turns:
        return []
    first_reply = db.session.get_one(Message, turns[0].message_id)
    own_texts = get_free_texts(turns[0]) - get_free_texts(_find_preceding_turn(first_reply))
    follow_ups = _list_inheriting_turns(first_reply, own_texts) if own_texts else []
    return list(dict.fromkeys([*turns, *follow_ups]))


def _find_preceding_turn(reply: Message) -> OperatorTurn | None:
    statement = SELECT_TURNS.where(
        Message.conversation_id == reply.conversation_id,
        or_(Message.parent_id == reply.parent_id, Message.id == reply.parent_id),
        Message.sequence < reply.sequence,
    )
    return db.session.scalar(statement.order_by(Message.sequence.desc()).limit(1))


def _list_inheriting_turns(first_reply: Message, texts: set[str]) -> list[OperatorTurn]:
    """A text passes along a thread, or a DM's main list, until a later request restates it."""
    statement = SELECT_TURNS.add_columns(Message.parent_id).where(
        Message.conversation_id == first_reply.conversation_id,
        Message.sequence > first_reply.sequence,
    )
    parent_ids = {first_reply.parent_id, first_reply.id}
    turns = []
    for turn, parent_id in db.session.execute(statement.order_by(Message.sequence)).all():
        if parent_id not in parent_ids or texts.isdisjoint(get_free_texts(turn)):
            continue
        if _is_restated(turn, texts):
            parent_ids.remove(parent_id)
        else:
            parent_ids.add(turn.message_id)
            turns.append(turn)
    return turns


def _is_restated(turn: OperatorTurn, texts: set[str]) -> bool:
    body = db.session.scalar(select(Message.body).where(Message.id == turn.request_id))
    return any(text in normalize_text(body or "") for text in texts)
