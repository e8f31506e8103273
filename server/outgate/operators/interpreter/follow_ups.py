"""Interprets a message that only has a meaning after the thread's previous result."""

import re

from outgate.operators.catalog import TOOLS, ChargeType, ToolName
from outgate.operators.interpreter.calls import complete_call
from outgate.operators.interpreter.entities import EntityKind
from outgate.operators.interpreter.free_text import FREE_TEXT_ARGUMENTS
from outgate.operators.interpreter.identifiers import WORD
from outgate.operators.interpreter.interface import (
    Choice,
    Choices,
    InterpreterRequest,
    Question,
    ToolCall,
)
from outgate.operators.interpreter.keywords import KEYWORD_PATTERNS, remove_keywords
from outgate.operators.interpreter.parser import (
    PLACEHOLDER_KINDS,
    ParsedText,
    normalize_text,
    parse_text,
)
from outgate.operators.interpreter.value_arguments import PLAIN_NUMBER
from outgate.text import fold_text

FILLER = re.compile(
    r"\b(?:the|its?|is|that|this|them|one|for|on|to|a|and|about|what|how|same|i|meant?|sorry|oh|ok|okay|yes|yeah|yep|sure|great"
    r"|good|looks|then|now|please|pls|thanks|can you|load|number|container)\b"
)
PLACEHOLDER = re.compile(r"(?:\b(?:bill|invoice) (?=\{bill))?\{\w+\}")
ORDINALS = {
    word: index
    for index, words in enumerate(["first 1st 1", "second 2nd 2", "third 3rd 3", "fourth 4th 4"])
    for word in words.split()
}
# The unit of a bare number that answers the question for each argument.
ANSWER_UNITS = {"amount_cents": "dollars", "quantity": "days"}
SUBJECT_ARGUMENTS = {
    EntityKind.LOAD: "load_reference",
    EntityKind.BILL: "bill_number",
    EntityKind.CUSTOMER: "customer",
    EntityKind.VENDOR: "vendor",
}

SEND_VERBS = {"send", "send out", "send over", "send again", "resend", "email", "go ahead send"}
ADD_VERBS = {"add", "bill", "charge", "apply", "add invoice", "go ahead add"}
PROCEED_VERBS = {"go ahead", "do"}
SEND_INVOICE = ToolCall(tool=ToolName.SEND_INVOICE)
SEND_REMINDER = ToolCall(tool=ToolName.SEND_PAYMENT_REMINDER)
ADD_DETENTION = ToolCall(
    tool=ToolName.ADD_CHARGE, arguments={"charge_type": ChargeType.DETENTION.value}
)
# By the previous tool: the verbs that continue it without an object, and the call that they mean.
NEXT_STEPS = {
    ToolName.GET_INVOICE_STATUS: (SEND_VERBS | PROCEED_VERBS, SEND_INVOICE),
    ToolName.ADD_CHARGE: (SEND_VERBS, SEND_INVOICE),
    ToolName.SEND_INVOICE: (SEND_VERBS, SEND_INVOICE),
    ToolName.CALCULATE_DETENTION: (ADD_VERBS | PROCEED_VERBS, ADD_DETENTION),
    ToolName.GET_CUSTOMER_BALANCE: (SEND_VERBS | PROCEED_VERBS, SEND_REMINDER),
    ToolName.LIST_OVERDUE_INVOICES: (SEND_VERBS | PROCEED_VERBS, SEND_REMINDER),
    ToolName.GET_PAYMENT_STATUS: (SEND_VERBS | PROCEED_VERBS, SEND_REMINDER),
    ToolName.GET_LOAD_STATUS: (SEND_VERBS, ToolCall(tool=ToolName.SEND_CUSTOMER_UPDATE)),
}
RETRY_VERBS = {"try again", "retry", "again", "check again", "refresh"}
EMPTY_TEXT = ParsedText("", [])


def interpret_follow_up(
    parsed: ParsedText, request: InterpreterRequest
) -> ToolCall | Question | None:
    """Return None when the message is a new request."""
    previous = request.previous
    if isinstance(previous, Question | Choices) and (
        choice := _find_choice(parsed.text, previous.choices)
    ):
        return complete_call(choice.call, EMPTY_TEXT, request)
    if isinstance(previous, Question):
        return _answer_question(previous, parsed, request)
    if isinstance(previous, ToolCall):
        return _continue_call(previous, parsed, request)
    return None


def _find_choice(text: str, choices: list[Choice]) -> Choice | None:
    """Match a chip's sentence, an ordinal, or words that only one chip's label contains."""
    content = _extract_content(text)
    if content in ORDINALS and ORDINALS[content] < len(choices):
        return choices[ORDINALS[content]]
    matches = [choice for choice in choices if normalize_text(choice.text) == text] or [
        choice
        for choice in choices
        if content and set(content.split()) <= set(_extract_content(choice.label).split())
    ]
    return matches[0] if len(matches) == 1 else None


def _answer_question(
    question: Question, parsed: ParsedText, request: InterpreterRequest
) -> ToolCall | Question | None:
    if question.argument in FREE_TEXT_ARGUMENTS and parsed.text:
        arguments = question.call.arguments | {question.argument: parsed.text}
        return complete_call(
            ToolCall(tool=question.call.tool, arguments=arguments), EMPTY_TEXT, request
        )
    if question.argument in ANSWER_UNITS and PLAIN_NUMBER.fullmatch(parsed.text):
        text = f"{parsed.text.rstrip('.')} {ANSWER_UNITS[question.argument]}"
        parsed = parse_text(text, request.entities, request.today)
    remainder = remove_keywords(question.argument, PLACEHOLDER.sub("", parsed.template))
    if remainder == parsed.template or _extract_content(remainder):
        return None
    return complete_call(question.call, parsed, request, has_free_text=False)


def _continue_call(
    previous: ToolCall, parsed: ParsedText, request: InterpreterRequest
) -> ToolCall | Question | None:
    tool = TOOLS[previous.tool]
    content = _extract_content(parsed.text)
    if content in RETRY_VERBS:
        return previous
    if previous.tool in NEXT_STEPS:
        verbs, next_call = NEXT_STEPS[previous.tool]
        if content in verbs:
            return complete_call(next_call, EMPTY_TEXT, request)
    # "what about 1005?" repeats a read for another record.
    subjects = [
        SUBJECT_ARGUMENTS.get(PLACEHOLDER_KINDS.get(item.kind, item.kind), "")
        for item in parsed.mentions
    ]
    has_other_words = _extract_content(PLACEHOLDER.sub("", parsed.template))
    if tool.is_write or has_other_words or not any(map(tool.accepts_argument, subjects)):
        return None
    filter_names = {*KEYWORD_PATTERNS, "overdue_days", "due_by"}
    filters = {name: value for name, value in previous.arguments.items() if name in filter_names}
    return complete_call(ToolCall(tool=tool.name, arguments=filters), parsed, request)


def _extract_content(text: str) -> str:
    """Return the folded words of `text` without filler words."""
    return " ".join(WORD.findall(FILLER.sub("", fold_text(text).replace("'", ""))))
