import pytest

from outgate.operators.catalog import TOOLS
from outgate.operators.interpreter.interface import ToolCall
from outgate.operators.interpreter.keywords import KEYWORD_PATTERNS
from outgate.operators.interpreter.sentences import format_sentence

ARGUMENTS = {
    "load_reference": "DR-1005",
    "customer": "Peña Produce",
    "bill_number": "TC-5521",
    "vendor": "Tidewell Chassis",
    "driver": "Luis Ortega",
    "recipient": "Darnell Price",
    "assignee": "Tom Novak",
    "charge_type": "detention",
    "quantity": 2.5,
    "amount_cents": 123456,
    "document_kind": "pod",
    "overdue_days": 45,
    "message": "don't wait, ask Maria: DR-1009 is next",
    "reason": "not out if it rains tomorrow",
    "query": "bol 4471",
}


def build_call(tool, **overrides):
    arguments = {name: value for name, value in ARGUMENTS.items() if tool.accepts_argument(name)}
    return ToolCall(tool=tool.name, arguments=arguments | overrides)


CALLS = [build_call(tool) for tool in TOOLS.values()] + [
    build_call(tool, **{name: value})
    for tool in TOOLS.values()
    for name in filter(tool.accepts_argument, KEYWORD_PATTERNS)
    for value in KEYWORD_PATTERNS[name]
]


@pytest.mark.parametrize("call", CALLS, ids=format_sentence)
def test_chip_sentence_gives_its_call_without_context(interpret_thread, call):
    assert interpret_thread(format_sentence(call), operator=TOOLS[call.tool].operator) == call


@pytest.mark.parametrize("tool", TOOLS.values(), ids=list(TOOLS))
def test_label_selects_its_tool(interpret_thread, tool):
    result = interpret_thread(tool.label, operator=tool.operator)

    assert getattr(result, "call", result).tool == tool.name


def test_write_without_a_verb_is_offered_as_a_choice(interpret_thread):
    result = interpret_thread("payment reminder for bluefin", operator="collections")

    assert result.choices[0].text == "Send a payment reminder for Bluefin Foods"
