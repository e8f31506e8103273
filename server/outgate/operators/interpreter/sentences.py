"""Writes the text of questions and chips, and recognizes a chip's sentence."""

import re
from collections.abc import Sequence
from datetime import date

from outgate.operators.catalog import TOOLS, ToolName
from outgate.operators.interpreter.free_text import FREE_TEXT_ARGUMENTS
from outgate.operators.interpreter.interface import Choice, Question, QuestionReason, ToolCall
from outgate.operators.interpreter.keywords import KEYWORD_PATTERNS

MAX_QUESTION_CHOICES = 4

RECORD_PHRASES = {
    "bill_number": " {}",
    "vendor": " from {}",
    "load_reference": " for {}",
    "customer": " for {}",
    "driver": " with {}",
    "recipient": " to {}",
    "assignee": " to {}",
}
SENTENCE = re.compile(
    r"(?P<label>[a-z ]+?)(?:(?: for| from| to| with)? \{(?:load|bill|vendor|customer|person)\})*"
    r"(?: \([^)]*\))?(?::.*)?"
)
TOOLS_BY_LABEL = {tool.label.lower(): tool.name for tool in TOOLS.values()}
KEYWORD_LABELS = {"pod": "POD", "bol": "BOL"}

PROMPTS = {
    "load_reference": "Which load?",
    "bill_number": "Which bill?",
    "customer": "Which customer?",
    "vendor": "Which vendor?",
    "driver": "Which driver?",
    "recipient": "Who should get the message?",
    "assignee": "Who should it go to?",
    "charge_type": "What is the charge for?",
    "amount_cents": "What is the total amount?",
    "document_kind": "Which document?",
    "message": "What should the message say?",
    "query": "What should I search for?",
}


def format_sentence(call: ToolCall) -> str:
    """Write `call` as a request: "Add a charge for DR-1004 (detention, 2 hours)"."""
    sentence = TOOLS[call.tool].label
    for name, phrase in RECORD_PHRASES.items():
        if name in call.arguments:
            sentence += phrase.format(call.arguments[name])
    if details := [detail for name in call.arguments if (detail := _format_detail(call, name))]:
        sentence += f" ({', '.join(details)})"
    for name in FREE_TEXT_ARGUMENTS:
        if name in call.arguments:
            sentence += f": {call.arguments[name]}"
    return sentence


def find_sentence_tool(template: str) -> ToolName | None:
    """Return the tool of a sentence from `format_sentence`, without the classifier."""
    match = SENTENCE.fullmatch(template)
    return TOOLS_BY_LABEL.get(match["label"]) if match else None


def build_question(
    call: ToolCall, argument: str, candidates: Sequence[str] = (), unknown_text: str | None = None
) -> Question:
    prompt = PROMPTS[argument]
    reason = QuestionReason.AMBIGUOUS if candidates else QuestionReason.MISSING
    if unknown_text:
        prompt, reason = f"I can't find {unknown_text}. {prompt}", QuestionReason.UNKNOWN
    values = candidates or list(KEYWORD_PATTERNS.get(argument, ()))
    choices = [build_choice(call, argument, str(value)) for value in values[:MAX_QUESTION_CHOICES]]
    return Question(reason=reason, argument=argument, prompt=prompt, call=call, choices=choices)


def build_choice(partial_call: ToolCall, argument: str, value: str) -> Choice:
    call = ToolCall(tool=partial_call.tool, arguments={**partial_call.arguments, argument: value})
    label = _format_detail(call, argument) or value
    return Choice(label=label[0].upper() + label[1:], text=format_sentence(call), call=call)


def _format_detail(call: ToolCall, name: str) -> str | None:
    value = call.arguments[name]
    if name in KEYWORD_PATTERNS:
        return KEYWORD_LABELS.get(str(value), str(value).replace("_", " "))
    if name in ("amount_cents", "stated_cents"):
        return f"${int(value) / 100:,.2f}"
    if name in ("quantity", "overdue_days"):
        unit = "hour" if call.arguments.get("charge_type") == "detention" else "day"
        return f"{value:g} {unit}{'' if value == 1 else 's'}"
    if name == "is_whole_wait":
        return "on site"
    if name == "due_by":
        due_date = date.fromisoformat(str(value))
        return f"by {due_date:%b} {due_date.day}"
    return None
