"""Turns a tool call into a reply with its action, and posts replies."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from uuid import UUID

from outgate.extensions import db
from outgate.files.models import FileRecord
from outgate.loads.attention import add_attention_requests
from outgate.messages.models import Message
from outgate.operators.catalog import TOOLS
from outgate.operators.chip_labels import format_chip_label
from outgate.operators.interpreter.interface import (
    Interpretation,
    Question,
    QuestionReason,
    ToolCall,
)
from outgate.operators.interpreter.sentences import format_sentence
from outgate.operators.models import ActionResult, OperatorAction, OperatorTurn
from outgate.operators.posting import post_operator_message
from outgate.operators.schemas import SuggestionSchema
from outgate.operators.tools.context import ToolContext
from outgate.operators.tools.permissions import find_refusal
from outgate.operators.tools.result import MissingArgumentError, ToolError
from outgate.operators.tools.runner import call_tool
from outgate.operators.triggers import is_operator_dm
from outgate.voice.transcript import record_operator_reply

MAX_SUGGESTION_COUNT = 3


@dataclass(frozen=True)
class Reply:
    body: str
    suggestions: Sequence[SuggestionSchema] = ()
    action: OperatorAction | None = None
    files: Sequence[FileRecord] = ()
    load_id: str | None = None
    # What the thread's next request continues from.
    interpretation: Interpretation | None = None


def build_tool_reply(context: ToolContext, call: ToolCall) -> Reply:
    """The reply's action is not in the session yet."""
    action = OperatorAction(
        id=context.action_id,
        operator_id=context.operator.id,
        requested_by=context.asker.id,
        call=call.model_dump(mode="json"),
    )
    return prepare_action(context, action)


def prepare_action(context: ToolContext, action: OperatorAction) -> Reply:
    """Call the action's tool, and store its answer, proposal or failure in `action`."""
    call = ToolCall.model_validate(action.call)
    try:
        result = call_tool(context, call)
    except MissingArgumentError as error:
        _record_failure(context, action, call, error)
        question = Question(
            reason=QuestionReason.MISSING, argument=error.argument, prompt=error.reason, call=call
        )
        return Reply(question.prompt, load_id=action.load_id, interpretation=question)
    except ToolError as error:
        _record_failure(context, action, call, error)
        body, next_calls = error.body, error.next_calls
    else:
        action.load_id = result.load_id
        action.summary = result.summary
        action.card_fields = result.card.model_dump(mode="json")
        action.set_result(ActionResult.NEEDS_APPROVAL if result.execute else ActionResult.DONE)
        body, next_calls = result.body, result.next_calls
    suggestions = suggest_calls(context, next_calls)
    return Reply(body, suggestions, action, load_id=action.load_id, interpretation=call)


def build_suggestion(context: ToolContext, label: str, text: str) -> SuggestionSchema:
    mention = "" if is_operator_dm(context.conversation) else f"@{context.operator.name} "
    return SuggestionSchema(label=label, text=mention + text)


def suggest_calls(context: ToolContext, calls: Iterable[ToolCall]) -> list[SuggestionSchema]:
    return [
        build_suggestion(context, format_chip_label(call), format_sentence(call))
        for call in calls
        if not find_refusal(context, call.tool)
    ][:MAX_SUGGESTION_COUNT]


def post_reply(
    context: ToolContext, reply: Reply, parent_id: UUID | None, request_id: UUID | None
) -> Message:
    message = post_operator_message(
        context.operator.id,
        context.conversation.id,
        reply.body,
        parent_id=parent_id,
        load_id=reply.load_id,
        files=list(reply.files),
        operator_actions=[reply.action] if reply.action else [],
        suggestions=[suggestion.model_dump() for suggestion in reply.suggestions],
    )
    turn = OperatorTurn(
        message_id=message.id,
        request_id=request_id,
        requested_by=context.asker.id,
        interpretation=reply.interpretation.model_dump(mode="json") if reply.interpretation else {},
    )
    db.session.add(turn)
    if reply.action:
        request_attention(message, reply.action)
    record_operator_reply(message, reply.interpretation)
    return message


def request_attention(message: Message, action: OperatorAction) -> None:
    if action.result == ActionResult.NEEDS_APPROVAL and action.load_id:
        add_attention_requests(message, action.load_id, [action.requested_by])


def _record_failure(
    context: ToolContext, action: OperatorAction, call: ToolCall, error: ToolError
) -> None:
    reference = call.arguments.get("load_reference")
    load = context.find_load(str(reference)) if reference else None
    label = TOOLS[call.tool].label
    action.load_id = load.id if load else None
    action.summary = f"{label} for {reference}" if reference else label
    action.card_fields = {"title": label}
    action.set_result(ActionResult.FAILED, error.reason, can_retry=error.can_retry)
