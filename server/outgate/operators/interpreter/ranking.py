"""Adjusts the classifier's probabilities for the addressed operator and the sentence's form."""

import re

from outgate.operators.catalog import TOOLS, WRITE_TOOLS, ToolName
from outgate.operators.interpreter.classifier import ToolClassifier
from outgate.operators.interpreter.entities import EntityKind
from outgate.operators.interpreter.guards import is_question, list_command_clauses
from outgate.operators.interpreter.parser import ParsedText
from outgate.operators.models import OperatorDomain

MIN_CONFIDENT_PROBABILITY = 0.5
MIN_READ_PROBABILITY = 0.25
# The ratio of the highest probability to the second highest.
MIN_READ_LEAD = 1.5
# The prior of a colleague's tool, relative to one of the addressed operator's own.
COLLEAGUE_TOOL_WEIGHT = 0.3
# The prior of a tool that acts on a load when the request names a vendor bill.
OTHER_RECORD_WEIGHT = 0.3

DICTATION_OPENING = re.compile(
    r"\b(?:tell|message|msg|text|dm|notify) (?:\{person\}|dispatch\b)|\blet \{person\} know"
)
# Unlike "where is" or "ETA", these ask about an invoice as well as about a load.
GENERAL_STATUS = re.compile(
    r"\b(?:(?<!load )status|hold(?:ing)?(?: \S+)? ?up|blocking|update on)\b"
)

Ranking = list[tuple[ToolName | None, float]]


def rank_tools(classifier: ToolClassifier, parsed: ParsedText, operator: OperatorDomain) -> Ranking:
    """Return tools with their probabilities, highest first. None stands for no tool."""
    weights = classifier.predict_probabilities(parsed.template)
    # A dictated message may be about any tool, so its opening is weighed separately.
    if opening := DICTATION_OPENING.search(parsed.template):
        for name, probability in classifier.predict_probabilities(opening[0]).items():
            weights[name] *= probability
    elif (command := ", ".join(list_command_clauses(parsed.template))) != parsed.template:
        for name, probability in classifier.predict_probabilities(command).items():
            weights[name] += probability
    if _implies_invoice(parsed, operator):
        is_collections = operator == OperatorDomain.COLLECTIONS
        status_tool = ToolName.GET_PAYMENT_STATUS if is_collections else ToolName.GET_INVOICE_STATUS
        weights[status_tool] += weights[ToolName.GET_LOAD_STATUS]
        weights[ToolName.GET_LOAD_STATUS] = 0
    excludes_writes = is_question(parsed.template)
    for tool in TOOLS.values():
        if tool.is_write and excludes_writes:
            weights[tool.name] = 0
        elif not tool.is_available_to(operator):
            weights[tool.name] *= COLLEAGUE_TOOL_WEIGHT
        if "{bill}" in parsed.template and tool.requires_argument("load_reference"):
            weights[tool.name] *= OTHER_RECORD_WEIGHT
    total = sum(weights.values())
    ranking = [(name, weight / total) for name, weight in weights.items()]
    return sorted(ranking, key=lambda pair: -pair[1])


def is_confident(ranking: Ranking) -> bool:
    name, probability = ranking[0]
    if probability >= MIN_CONFIDENT_PROBABILITY:
        return True
    # A wrong read changes nothing, so a clear lead is enough.
    has_lead = probability >= max(MIN_READ_PROBABILITY, MIN_READ_LEAD * ranking[1][1])
    return has_lead and name is not None and name not in WRITE_TOOLS


def _implies_invoice(parsed: ParsedText, operator: OperatorDomain) -> bool:
    """Whether a question about a status means the invoice's instead of the load's."""
    if parsed.list_mentions(EntityKind.INVOICE) and not parsed.list_values(EntityKind.LOAD):
        return True
    return operator == OperatorDomain.BILLING and bool(GENERAL_STATUS.search(parsed.template))
