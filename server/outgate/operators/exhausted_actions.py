"""Fails a running action whose job has exhausted its attempts."""

from sqlalchemy import delete

from outgate.extensions import db
from outgate.jobs.models import Job
from outgate.messages.models import Message
from outgate.operators.execution import finish_action
from outgate.operators.models import OperatorAction
from outgate.operators.tools.result import ToolError

# An attempt may have reached the platform or the mail server before it rolled back.
EXHAUSTED_REASON = "I was interrupted, so this may or may not have gone through."


def fail_action_if_exhausted(message: Message, action: OperatorAction) -> None:
    """Also deletes the job, so that `jobs retry` cannot run the action concurrently."""
    statement = delete(Job).filter_by(
        task_name="operators.run_action",
        arguments={"action_id": str(action.id)},
        next_enqueue_at=None,
    )
    if action.is_running and db.session.scalar(statement.returning(Job.id)):
        finish_action(message, action, ToolError(EXHAUSTED_REASON))
