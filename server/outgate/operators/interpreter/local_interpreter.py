"""The `Interpreter` that runs in process, on a classifier trained from the example phrases."""

from functools import cache

from outgate.operators.catalog import TOOLS, WRITE_TOOLS, ToolDefinition, ToolName
from outgate.operators.interpreter import guards
from outgate.operators.interpreter.calls import complete_call
from outgate.operators.interpreter.classifier import Ranking, ToolClassifier
from outgate.operators.interpreter.follow_ups import interpret_follow_up
from outgate.operators.interpreter.free_text import split_free_text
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
from outgate.operators.interpreter.sentences import find_sentence_tool, format_sentence

MIN_CALL_PROBABILITY = 0.5
MIN_READ_PROBABILITY = 0.25
# The ratio of the highest probability to the second highest.
MIN_READ_LEAD = 1.5
MIN_NO_TOOL_PROBABILITY = 0.5
MIN_CHOICE_PROBABILITY = 0.08
# The prior of a colleague's tool, relative to one of the addressed operator's own.
COLLEAGUE_TOOL_WEIGHT = 0.3
MAX_CHOICES = 3


class LocalInterpreter:
    def __init__(self, classifier: ToolClassifier) -> None:
        self._classifier = classifier

    def interpret_request(self, request: InterpreterRequest) -> Interpretation:
        parsed = parse_text(request.text, request.entities, request.today)
        if guards.CANCELLATION.match(parsed.template):
            return NoTool(reason=NoToolReason.NEGATED)
        result = interpret_follow_up(parsed, request) or self._interpret_text(parsed, request)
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
        ranking = self._rank_tools(parsed.template, request)
        name, probability = ranking[0]
        if name is None:
            if probability >= MIN_NO_TOOL_PROBABILITY:
                return _explain_no_tool(parsed)
        elif objection := _find_objection(TOOLS[name], parsed):
            if not guards.QUESTION.match(parsed.template):
                return NoTool(reason=objection)
        elif _is_confident(ranking):
            return complete_call(ToolCall(tool=name), parsed, request)
        return _offer_choices(ranking, parsed, request)

    def _rank_tools(self, template: str, request: InterpreterRequest) -> Ranking:
        if sentence_tool := find_sentence_tool(template):
            return [(sentence_tool, 1.0)]
        weights: dict[ToolName | None, float] = {}
        for name, probability in self._classifier.rank_tools(template):
            is_colleague_tool = name and not TOOLS[name].is_available_to(request.operator)
            weights[name] = probability * (COLLEAGUE_TOOL_WEIGHT if is_colleague_tool else 1)
        total = sum(weights.values())
        ranking = [(name, weight / total) for name, weight in weights.items()]
        return sorted(ranking, key=lambda pair: -pair[1])


@cache
def get_interpreter() -> Interpreter:
    """Return the process's interpreter. The first call trains the classifier."""
    return LocalInterpreter(ToolClassifier())


def _is_confident(ranking: Ranking) -> bool:
    name, probability = ranking[0]
    if probability >= MIN_CALL_PROBABILITY:
        return True
    # A wrong read changes nothing, so a clear lead is enough.
    has_lead = probability >= max(MIN_READ_PROBABILITY, MIN_READ_LEAD * ranking[1][1])
    return has_lead and name not in WRITE_TOOLS


def _find_objection(tool: ToolDefinition, parsed: ParsedText) -> NoToolReason | None:
    if not tool.is_write:
        return guards.find_read_objection(parsed.template)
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
    names_write = guards.WRITE_WORD.search(parsed.template)
    objection = guards.find_write_objection(parsed.template) if names_write else None
    return NoTool(reason=objection or NoToolReason.OUT_OF_SCOPE)
