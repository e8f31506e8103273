"""Records the asker's approval, rejection or retry. A worker then runs the action."""

from uuid import UUID

from sqlalchemy import bindparam, select

from outgate.conversations.access import Reader, ReaderParameters, bind_reader, is_readable_by
from outgate.conversations.models import Conversation
from outgate.database import get_utc_now
from outgate.errors import ConflictError, ErrorCode, ForbiddenError, NotFoundError
from outgate.extensions import db
from outgate.jobs.service import schedule_job
from outgate.loads.attention import clear_attention_requests
from outgate.messages.access import LAZY_COLLECTIONS, lock_message
from outgate.messages.models import Message
from outgate.messages.service import record_message_change
from outgate.operators.models import ActionResult, Decision, OperatorAction

_SELECT_ACTION_MESSAGE = (
    select(Message)
    .options(*LAZY_COLLECTIONS)
    .join(Conversation)
    .join(Message.operator_actions)
    .where(OperatorAction.id == bindparam("action_id"), is_readable_by(ReaderParameters))
)


def decide_action(user: Reader, action_id: UUID, decision: Decision) -> OperatorAction:
    """Repeating a decision returns the action unchanged."""
    conversation, message, action = _lock_own_action(user, action_id)
    if action.decision == decision:
        return action
    if action.decision or action.result != ActionResult.NEEDS_APPROVAL:
        raise ConflictError(
            ErrorCode.ACTION_ALREADY_DECIDED, f"action_id={action_id} does not await a decision"
        )

    action.decision = decision
    action.decided_at = get_utc_now()
    if decision == Decision.APPROVED:
        _start_action(action)
    else:
        action.result = ActionResult.FAILED
    clear_attention_requests(message)
    record_message_change(conversation, message)
    return action


def retry_action(user: Reader, action_id: UUID) -> OperatorAction:
    """Retrying an action that is running, or no longer failed, returns it unchanged."""
    conversation, message, action = _lock_own_action(user, action_id)
    if action.is_running or action.result != ActionResult.FAILED:
        return action
    if not action.can_retry:
        raise ConflictError(
            ErrorCode.ACTION_NOT_RETRYABLE, f"action_id={action_id} cannot be retried"
        )
    _start_action(action)
    record_message_change(conversation, message)
    return action


def _start_action(action: OperatorAction) -> None:
    action.is_running = True
    action.can_retry = False
    schedule_job("operators.run_action", action_id=str(action.id))


def _lock_own_action(user: Reader, action_id: UUID) -> tuple[Conversation, Message, OperatorAction]:
    message = db.session.scalar(_SELECT_ACTION_MESSAGE, bind_reader(user, action_id=action_id))
    if message is None:
        raise NotFoundError(f"action_id={action_id} was not found")
    conversation = lock_message(message)
    action = db.session.get_one(OperatorAction, action_id)
    if action.requested_by != user.id:
        raise ForbiddenError(
            ErrorCode.REQUESTER_REQUIRED, f"user_id={user.id} did not request action_id={action_id}"
        )
    return conversation, message, action
