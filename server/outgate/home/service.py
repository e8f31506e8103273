"""Reads what needs a user's attention."""

from functools import cache
from typing import Any

from sqlalchemy import Select, exists, func, or_, select
from sqlalchemy.orm import aliased

from outgate.accounts.models import Role, User
from outgate.alerts.listing import MAX_PREVIEW_LENGTH
from outgate.alerts.models import Alert, Escalation, EscalationState
from outgate.conversations.access import ReaderParameters, bind_reader, is_readable_by
from outgate.conversations.models import Conversation
from outgate.extensions import db
from outgate.home.schemas import HomeSchema
from outgate.home.unread_threads import list_unread_threads
from outgate.loads.models import Load
from outgate.loads.predicates import is_at_risk, is_stuck, needs_attention, needs_user
from outgate.messages.models import Message

MAX_ESCALATION_COUNT = 10

_SELECT_COUNTS = select(
    func.count().filter(is_stuck()).label("stuck_count"),
    func.count().filter(is_at_risk()).label("at_risk_count"),
    func.count().filter(needs_user(ReaderParameters)).label("needs_me_count"),
).where(Load.org_id == ReaderParameters.org_id, needs_attention(ReaderParameters))


def get_home(user: User) -> HomeSchema:
    parameters = bind_reader(user)
    counts = db.session.execute(_SELECT_COUNTS, parameters).one()
    statement = _select_unresolved_escalations(is_driver=user.role == Role.DRIVER)
    escalations = db.session.execute(statement, parameters).all()
    return HomeSchema(
        **counts._asdict(), escalations=escalations, unread_threads=list_unread_threads(user)
    )


@cache
def _select_unresolved_escalations(*, is_driver: bool) -> Select[*tuple[Any, ...]]:
    """Office staff get all that they can read, and a driver those they raised or were sent."""
    reader = ReaderParameters
    escalation = aliased(Escalation, name="escalation")
    load_reference = select(Load.reference).where(
        Load.org_id == reader.org_id, Load.id == Message.load_id
    )
    statement = (
        select(
            escalation,
            Message.id.label("message_id"),
            Message.conversation_id,
            Message.parent_id,
            Message.author_id,
            func.left(Message.body, MAX_PREVIEW_LENGTH).label("reason"),
            func.coalesce(load_reference.scalar_subquery(), Conversation.name).label("location"),
            Message.created_at,
        )
        .join_from(escalation, Message)
        .join(Conversation)
        .where(
            escalation.state.in_([EscalationState.OPEN, EscalationState.ACKNOWLEDGED]),
            is_readable_by(reader),
        )
        .order_by(escalation.state != EscalationState.OPEN, Message.created_at.desc())
        .limit(MAX_ESCALATION_COUNT)
    )
    if is_driver:
        was_alerted = exists().where(Alert.message_id == Message.id, Alert.user_id == reader.id)
        statement = statement.where(or_(Message.author_id == reader.id, was_alerted))
    return statement
