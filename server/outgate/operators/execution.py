"""Runs an action after its asker has approved or retried it."""

from dataclasses import replace
from uuid import UUID, uuid4

from outgate.accounts.models import User
from outgate.carrier_platform.accounting import AccountingClient
from outgate.carrier_platform.client import INTERACTIVE_POLICY, open_platform_client
from outgate.conversations.models import Conversation
from outgate.extensions import db
from outgate.messages.access import lock_message
from outgate.messages.models import Message
from outgate.messages.service import record_message_change
from outgate.operators import replies
from outgate.operators.formatting import format_money
from outgate.operators.interpreter.interface import ToolCall
from outgate.operators.models import ActionResult, Decision, Operator, OperatorAction, OperatorTurn
from outgate.operators.replies import Reply
from outgate.operators.schemas import ActionCardSchema, StepState
from outgate.operators.tools.cards import list_warning_titles
from outgate.operators.tools.context import ToolContext
from outgate.operators.tools.result import Confirmation, ToolError, ToolResult
from outgate.operators.tools.runner import call_tool, convert_errors
from outgate.search.index import index_message
from outgate.transaction import acquire_advisory_lock


class ProposalChangedError(ToolError):
    """The tool would now do something other than what was approved."""

    def __init__(self, change: str) -> None:
        super().__init__(f"I stopped because {change}.", can_retry=False)


def run_action(action_id: UUID) -> None:
    action = db.session.get_one(OperatorAction, action_id)
    if not action.is_running:
        return
    message = db.session.get_one(Message, action.message_id)
    conversation = db.session.get_one(Conversation, message.conversation_id)
    # Concurrent actions would each pass the duplicate check before the other had written.
    acquire_advisory_lock(f"actions:{conversation.org_id}:{action.load_id}")
    with open_platform_client(INTERACTIVE_POLICY) as platform:
        context = ToolContext(
            asker=db.session.get_one(User, action.requested_by),
            operator=db.session.get_one(Operator, action.operator_id),
            conversation=conversation,
            accounting=AccountingClient(platform, conversation.org_id),
            linked_load_id=message.load_id,
            action_id=action.id,
        )
        if action.decision == Decision.APPROVED:
            _run_approved_action(context, message, action)
        else:
            _repeat_preparation(context, message, action)


def _repeat_preparation(context: ToolContext, message: Message, action: OperatorAction) -> None:
    """Replace a reply that failed before approval with the tool's current answer."""
    reply = replies.prepare_action(context, action)
    lock_message(message)
    message.body = reply.body
    message.suggestions = [suggestion.model_dump() for suggestion in reply.suggestions]
    replies.request_attention(message, action)
    record_message_change(context.conversation, message)
    index_message(context.org_id, message)


def _run_approved_action(context: ToolContext, message: Message, action: OperatorAction) -> None:
    call = ToolCall.model_validate(action.call)
    try:
        # Preparing again checks the permissions and preconditions against current data.
        proposal = call_tool(context, call)
        confirmation = _execute_proposal(action, proposal)
    except ProposalChangedError as error:
        reply = replies.build_tool_reply(replace(context, action_id=uuid4()), call)
        reply = replace(reply, body=f"{error.reason} {reply.body}")
        finish_action(message, action, error)
    except ToolError as error:
        body = f"{action.summary}: that didn't finish. {error.body}"
        suggestions = replies.suggest_calls(context, error.next_calls)
        reply = Reply(body, suggestions, load_id=action.load_id, interpretation=call)
        finish_action(message, action, error)
    else:
        reply = Reply(
            f"{confirmation.summary}.",
            replies.suggest_calls(context, confirmation.next_calls),
            files=confirmation.files,
            load_id=action.load_id,
            interpretation=call,
        )
        finish_action(message, action, confirmation)
    request_id = db.session.get_one(OperatorTurn, message.id).request_id
    replies.post_reply(context, reply, message.parent_id, request_id)


def _execute_proposal(action: OperatorAction, proposal: ToolResult) -> Confirmation:
    approved, current = ActionCardSchema.model_validate(action.card), proposal.card
    if approved.amount_cents != current.amount_cents:
        amounts = (format_money(card.amount_cents or 0) for card in (approved, current))
        raise ProposalChangedError(f"the amount changed from {' to '.join(amounts)}")
    if (
        not proposal.execute
        or action.load_id != proposal.load_id
        or _get_delivery_details(approved) != _get_delivery_details(current)
        or set(list_warning_titles(current.steps)) - set(list_warning_titles(approved.steps))
    ):
        raise ProposalChangedError("the details changed after I asked")
    with convert_errors():
        return proposal.execute()


def _get_delivery_details(card: ActionCardSchema) -> tuple[object, ...]:
    return card.recipient, card.text, [attachment.file_id for attachment in card.attachments]


def finish_action(
    message: Message, action: OperatorAction, outcome: Confirmation | ToolError
) -> None:
    conversation = lock_message(message)
    card = ActionCardSchema.model_validate(action.card)
    if isinstance(outcome, ToolError):
        step_state = StepState.FAILED
        action.set_result(ActionResult.FAILED, outcome.reason, can_retry=outcome.can_retry)
    else:
        step_state = StepState.DONE
        action.set_result(ActionResult.DONE)
        action.summary = outcome.summary
    if action.decision == Decision.APPROVED:
        # The last step of a proposal is the one that runs on approval.
        card.steps[-1].state = step_state
    action.card_fields = card.model_dump(mode="json")
    record_message_change(conversation, message)
