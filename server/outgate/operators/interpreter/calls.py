"""Builds a tool's call from a request, or the question that the call still needs answered."""

import re

from outgate.operators.catalog import TOOLS, ToolDefinition
from outgate.operators.interpreter.entities import EntityKind, Mention
from outgate.operators.interpreter.free_text import FREE_TEXT_ARGUMENTS, split_free_text
from outgate.operators.interpreter.interface import InterpreterRequest, Question, ToolCall
from outgate.operators.interpreter.parser import ParsedText
from outgate.operators.interpreter.record_arguments import (
    RECORD_ARGUMENTS,
    RecordResolver,
    Resolution,
)
from outgate.operators.interpreter.sentences import build_question
from outgate.operators.interpreter.value_arguments import extract_values, has_unresolved_amount

MEASUREMENT_UNIT = re.compile(
    r" ?(?:'|(?:lbs?|pounds|kgs?|tons?|ft|foot|feet|hc|miles?)\b)", re.IGNORECASE
)


def complete_call(
    partial_call: ToolCall,
    parsed: ParsedText,
    request: InterpreterRequest,
    *,
    has_free_text: bool = True,
) -> ToolCall | Question:
    """Add the arguments found in `parsed` and the context to those of `partial_call`."""
    tool = TOOLS[partial_call.tool]
    if tool.accepts_argument("amount_cents"):
        parsed = ParsedText(
            parsed.text, [_classify_charge_number(parsed.text, item) for item in parsed.mentions]
        )
    command, free_text = split_free_text(tool, parsed) if has_free_text else (parsed, "")
    arguments = extract_values(tool, command, request.today)
    if free_text:
        arguments |= dict.fromkeys(filter(tool.accepts_argument, FREE_TEXT_ARGUMENTS), free_text)
    arguments = partial_call.arguments | arguments

    resolver = RecordResolver(tool, request, parsed, command, partial_call.arguments)
    unresolved: dict[str, Resolution] = {}
    for name in RECORD_ARGUMENTS:
        if tool.accepts_argument(name) and name not in arguments:
            resolution = resolver.resolve_argument(name)
            if len(resolution.candidates) == 1:
                arguments[name] = resolution.candidates[0]
            elif not resolution.is_empty:
                unresolved[name] = resolution
    if tool.accepts_argument("amount_cents") and has_unresolved_amount(command, arguments):
        unresolved["amount_cents"] = Resolution()
    for name in _list_required_arguments(tool):
        if name not in arguments:
            unresolved.setdefault(name, Resolution())

    call = ToolCall(tool=tool.name, arguments=arguments)
    if not unresolved:
        return call
    name, resolution = next(iter(unresolved.items()))
    return build_question(call, name, resolution.candidates, resolution.unknown_text)


def _list_required_arguments(tool: ToolDefinition) -> list[str]:
    return list(filter(tool.requires_argument, tool.arguments_model.model_fields))


def _classify_charge_number(text: str, mention: Mention) -> Mention:
    """In a charge, digits that match no load are an unknown load after "to", else a value."""
    if mention.kind is EntityKind.NUMBER and MEASUREMENT_UNIT.match(text, mention.end):
        return mention._replace(values=())
    digits = text[mention.start : mention.end]
    preceding_text = text[: mention.start].lower()
    is_added_number = not mention.values and preceding_text.endswith(("add ", " of "))
    may_be_value = is_added_number or mention.kind in (EntityKind.NUMBER, EntityKind.BILL)
    if not may_be_value or not digits.isdecimal():
        return mention
    if preceding_text.endswith((" to ", " on ", " onto ")) and not preceding_text.endswith(
        ("tack on ", "add on ")
    ):
        return mention._replace(kind=EntityKind.LOAD, values=())
    return mention._replace(kind=EntityKind.NUMBER, values=(digits,))
