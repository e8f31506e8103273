"""Chooses the reply to a request: a tool's result, a question, choices or an explanation."""

from typing import assert_never

from outgate.accounts.models import Role
from outgate.carrier_platform.client import PlatformError
from outgate.messages.models import Message
from outgate.operators.interpretation import build_interpreter_request, load_interpreter
from outgate.operators.interpreter.interface import (
    Choice,
    Choices,
    Interpretation,
    InterpreterRequest,
    NoTool,
    NoToolReason,
    Question,
    Referral,
    ToolCall,
)
from outgate.operators.likely_records import list_likely_choices
from outgate.operators.profiles import get_profile
from outgate.operators.replies import Reply, build_suggestion, build_tool_reply
from outgate.operators.schemas import SuggestionSchema
from outgate.operators.tools.context import ToolContext
from outgate.operators.tools.permissions import find_refusal, is_money_tool
from outgate.operators.tools.result import ToolError
from outgate.operators.tools.runner import convert_errors
from outgate.operators.triggers import is_operator_dm

NO_TOOL_BODIES = {
    NoToolReason.ACKNOWLEDGEMENT: "Anytime.",
    NoToolReason.NEGATED: "OK, I won't start that. If it's waiting for approval, tap Reject.",
    NoToolReason.REVERSAL: "I can't void or undo anything. Do that on your carrier's platform.",
    NoToolReason.REDUCTION: "I can't credit, discount or short-pay. Use your carrier's platform.",
    NoToolReason.CONDITIONAL: "I can't wait for a condition. Ask me again when it's met.",
    NoToolReason.POSTPONED: "I can't schedule things for later. Ask me again when it's time.",
    NoToolReason.NOT_A_COMMAND: "I haven't started anything. Tell me if you want me to do it.",
    NoToolReason.TYPED_APPROVAL: "To go ahead, tap Approve on the card.",
}


def compose_reply(context: ToolContext, message: Message) -> Reply | None:
    """Return None for a thread reply that was not meant for the operator."""
    try:
        with convert_errors():
            request, interpretation = _interpret_message(context, message)
    except ToolError as error:
        return Reply(error.body, [SuggestionSchema(label="Try again", text=message.body)])

    match interpretation:
        case ToolCall():
            return build_tool_reply(context, interpretation)
        case Question(call=call) | Referral(call=call) if find_refusal(context, call.tool):
            return build_tool_reply(context, call)
        case Question():
            return _ask_question(context, request, interpretation)
        case Choices() | NoTool() | Referral() if not _is_addressed_directly(context, message):
            return None
        case Referral():
            name = interpretation.operator.capitalize()
            chip = SuggestionSchema(label=f"Ask {name}", text=f"@{name} {interpretation.text}")
            return Reply(f"{name} handles that.", [chip], interpretation=interpretation)
        case Choices():
            return _offer_choices(context, interpretation.choices)
        case NoTool():
            return _explain_no_tool(context, request, interpretation.reason)
        case _:
            assert_never(interpretation)


def _interpret_message(
    context: ToolContext, message: Message
) -> tuple[InterpreterRequest, Interpretation]:
    """Requests about loads still work while the accounting data is unavailable."""
    accounting_error = None
    try:
        is_office_user = context.asker.role != Role.DRIVER
        request = build_interpreter_request(context, message, includes_accounting=is_office_user)
    except PlatformError as error:
        accounting_error = error
        request = build_interpreter_request(context, message, includes_accounting=False)
    result = load_interpreter().interpret_request(request)
    # Otherwise the operator would say that an existing bill cannot be found.
    if accounting_error and isinstance(result, Question) and is_money_tool(result.call.tool):
        raise accounting_error
    return request, result


def _is_addressed_directly(context: ToolContext, message: Message) -> bool:
    return context.operator.id in message.mention_ids or is_operator_dm(context.conversation)


def _suggest_choices(context: ToolContext, choices: list[Choice]) -> list[SuggestionSchema]:
    return [build_suggestion(context, choice.label, choice.text) for choice in choices]


def _ask_question(context: ToolContext, request: InterpreterRequest, question: Question) -> Reply:
    choices = question.choices or list_likely_choices(context, request, question)
    question = question.model_copy(update={"choices": choices})
    reference = question.call.arguments.get("load_reference")
    body = f"{reference}: {question.prompt}" if reference else question.prompt
    return Reply(body, _suggest_choices(context, choices), interpretation=question)


def _offer_choices(context: ToolContext, choices: list[Choice]) -> Reply:
    permitted = [choice for choice in choices if not find_refusal(context, choice.call.tool)]
    if not permitted:
        return build_tool_reply(context, choices[0].call)
    return Reply(
        f"Do you want me to {' or '.join(choice.label.lower() for choice in permitted)}?",
        _suggest_choices(context, permitted),
        interpretation=Choices(choices=permitted),
    )


def _explain_no_tool(
    context: ToolContext, request: InterpreterRequest, reason: NoToolReason
) -> Reply:
    # The thread keeps its subject, but "never mind" ends an open question.
    is_cancelled = reason == NoToolReason.NEGATED and not isinstance(request.previous, ToolCall)
    subject = None if is_cancelled else request.previous
    if isinstance(subject, Question):
        # `prompt` can quote the earlier request, whose deletion would not erase this copy.
        subject = subject.model_copy(update={"prompt": ""})
    profile = get_profile(request.operator, context.asker.role)
    if not request.text:
        body = "I have the file. What should I do next?"
    elif reason == NoToolReason.OUT_OF_SCOPE:
        body = f"I don't know how to do that. {profile.introduction}"
    elif reason == NoToolReason.GREETING:
        body = f"Hello. {profile.introduction}"
    else:
        return Reply(NO_TOOL_BODIES[reason], interpretation=subject)
    has_load = request.conversation_load_reference
    examples = profile.load_requests if has_load else profile.example_requests
    suggestions = [build_suggestion(context, example, example) for example in examples]
    return Reply(body, suggestions, interpretation=subject)
