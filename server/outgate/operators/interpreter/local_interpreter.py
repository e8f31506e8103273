"""The `Interpreter` that runs in process, on a classifier trained from the example phrases."""

import re
from functools import cache

from outgate.operators.catalog import TOOLS, WRITE_TOOLS, ToolDefinition, ToolName
from outgate.operators.interpreter import guards
from outgate.operators.interpreter.calls import complete_call
from outgate.operators.interpreter.classifier import ToolClassifier
from outgate.operators.interpreter.entities import EntityKind
from outgate.operators.interpreter.follow_ups import interpret_follow_up
from outgate.operators.interpreter.free_text import split_free_text
from outgate.operators.interpreter.imperatives import has_imperative
from outgate.operators.interpreter.interface import (
    Choice,
    Choices,
    Interpretation,
    Interpreter,
    InterpreterRequest,
    NoTool,
    NoToolReason,
    Question,
    QuestionReason,
    Referral,
    ToolCall,
)
from outgate.operators.interpreter.parser import ParsedText, parse_text
from outgate.operators.interpreter.ranking import Ranking, is_confident, rank_tools
from outgate.operators.interpreter.sentences import find_sentence_tool, format_sentence
from outgate.operators.models import OperatorDomain

MIN_CHOICE_PROBABILITY = 0.08
MAX_CHOICES = 3
# The tool for a message that is only a load's reference.
LOAD_LOOKUPS = {
    OperatorDomain.COMMAND: ToolName.GET_LOAD_STATUS,
    OperatorDomain.BILLING: ToolName.GET_INVOICE_STATUS,
    OperatorDomain.PAYABLES: ToolName.CALCULATE_EQUIPMENT_CHARGES,
    OperatorDomain.COLLECTIONS: ToolName.GET_PAYMENT_STATUS,
}
# These would bill a requested credit, or pay all of a bill that should be paid in part.
FULL_AMOUNT_TOOLS = {ToolName.ADD_CHARGE, ToolName.APPROVE_VENDOR_BILL}

# One clause of several that rules out an action or a record: "don't pay it, dispute it".
EXCLUSION_CLAUSE = re.compile(
    r"(?:^|,? but |[,;.] | and )(?:do ?n[o']?t|dnt|no need to) (?!forget)"
    r"(?P<action>[^,;.]+?)(?:[,;.] | (?=just )|\.?$)"
    r"|,? (?:not|instead of) (?:(?:this|that) (?:one|load)|\S*\d{3}\S*)\.?$",
    re.IGNORECASE,
)


class LocalInterpreter:
    def __init__(self, classifier: ToolClassifier) -> None:
        self._classifier = classifier

    def interpret_request(self, request: InterpreterRequest) -> Interpretation:
        parsed = parse_text(request.text, request.entities, request.today)
        if guards.CANCELLATION.match(parsed.template):
            return NoTool(reason=NoToolReason.NEGATED)
        previous = request.previous
        follows_proposal = isinstance(previous, ToolCall) and previous.tool in WRITE_TOOLS
        if follows_proposal and guards.TYPED_APPROVAL.match(parsed.template):
            return NoTool(reason=NoToolReason.TYPED_APPROVAL)
        result = interpret_follow_up(parsed, request) or self._interpret_text(parsed, request)
        if result == NoTool(reason=NoToolReason.NEGATED) and guards.REVERSAL.match(parsed.template):
            return NoTool(reason=NoToolReason.REVERSAL)
        if isinstance(result, ToolCall | Question):
            call = result.call if isinstance(result, Question) else result
            tool = TOOLS[call.tool]
            if not tool.is_available_to(request.operator):
                # A partial call omits an unknown or ambiguous record, which the typed text keeps.
                text = parsed.text if isinstance(result, Question) else format_sentence(call)
                return Referral(operator=tool.operator, text=text, call=call)
        return result

    def _interpret_text(self, parsed: ParsedText, request: InterpreterRequest) -> Interpretation:
        if guards.ACKNOWLEDGEMENT.match(parsed.template):
            return NoTool(reason=NoToolReason.ACKNOWLEDGEMENT)
        if guards.GREETING.match(parsed.template):
            return NoTool(reason=NoToolReason.GREETING)
        if parsed.template == "{load}" and not parsed.list_mentions(EntityKind.INVOICE):
            return complete_call(ToolCall(tool=LOAD_LOOKUPS[request.operator]), parsed, request)
        if sentence_tool := find_sentence_tool(parsed.template):
            return complete_call(ToolCall(tool=sentence_tool), parsed, request)
        parsed = self._remove_exclusion(parsed, request)
        ranking = rank_tools(self._classifier, parsed, request.operator)
        name = ranking[0][0]
        if name is None:
            return (
                _explain_no_tool(parsed)
                if is_confident(ranking)
                else _offer_choices(ranking, parsed, request)
            )
        if objection := _find_objection(TOOLS[name], parsed):
            return NoTool(reason=objection)
        command, _ = split_free_text(TOOLS[name], parsed)
        is_ordered = name not in WRITE_TOOLS or has_imperative(name, command.template)
        if is_confident(ranking) and is_ordered:
            return complete_call(ToolCall(tool=name), parsed, request)
        return _offer_choices(ranking, parsed, request)

    def _remove_exclusion(self, parsed: ParsedText, request: InterpreterRequest) -> ParsedText:
        """Drop a negated clause when the remainder clearly asks for a different action."""
        match = EXCLUSION_CLAUSE.search(parsed.text)
        if not match or match[0] == parsed.text:
            return parsed
        text = f"{parsed.text[: match.start()]} {parsed.text[match.end() :]}"
        remainder = parse_text(text, request.entities, request.today)
        if match["action"] and not remainder.mentions:
            # "it" refers to the records of the dropped clause.
            records = [parsed.text[mention.start : mention.end] for mention in parsed.mentions]
            remainder = parse_text(" ".join([*records, text]), request.entities, request.today)
        ranking = rank_tools(self._classifier, remainder, request.operator)
        name = ranking[0][0]
        if name is None or not is_confident(ranking) or TOOLS[name].accepts_argument("message"):
            return parsed
        if not match["action"]:
            return remainder if remainder.mentions else parsed
        action = match["action"].lower()
        is_other_action = name not in WRITE_TOOLS or (
            guards.WRITE_WORD.match(action) and not has_imperative(name, action)
        )
        return remainder if is_other_action else parsed


@cache
def get_interpreter() -> Interpreter:
    """Return the process's interpreter. The first call trains the classifier."""
    return LocalInterpreter(ToolClassifier())


def _find_objection(tool: ToolDefinition, parsed: ParsedText) -> NoToolReason | None:
    if not tool.is_write:
        return guards.find_read_objection(parsed.template)
    if tool.name in FULL_AMOUNT_TOOLS and guards.is_reduction(parsed.template):
        return NoToolReason.REDUCTION
    # "today" does not postpone a command, so it stays a word instead of becoming {date}.
    mentions = [
        item for item in parsed.mentions if parsed.text[item.start : item.end].lower() != "today"
    ]
    parsed = ParsedText(parsed.text, mentions)
    command, _ = split_free_text(tool, parsed)
    objection = guards.find_write_objection(command.template)
    if not objection and tool.accepts_argument("reason"):
        return guards.find_retraction(parsed.template.removeprefix(command.template).strip())
    return objection


def _offer_choices(
    ranking: Ranking, parsed: ParsedText, request: InterpreterRequest
) -> Interpretation:
    choices = []
    for name, probability in ranking:
        if name is None or probability < MIN_CHOICE_PROBABILITY:
            continue
        tool = TOOLS[name]
        if not tool.is_available_to(request.operator) or _find_objection(tool, parsed):
            continue
        result = complete_call(ToolCall(tool=name), parsed, request)
        if isinstance(result, Question) and result.reason is not QuestionReason.MISSING:
            # A chip without the record would fall back to the conversation's load.
            return result
        call = result.call if isinstance(result, Question) else result
        choices.append(Choice(label=tool.label, text=format_sentence(call), call=call))
    return Choices(choices=choices[:MAX_CHOICES]) if choices else _explain_no_tool(parsed)


def _explain_no_tool(parsed: ParsedText) -> NoTool:
    if parsed.template.startswith("thank"):
        return NoTool(reason=NoToolReason.ACKNOWLEDGEMENT)
    names_write = guards.WRITE_WORD.search(parsed.template)
    objection = guards.find_write_objection(parsed.template) if names_write else None
    return NoTool(reason=objection or NoToolReason.OUT_OF_SCOPE)
