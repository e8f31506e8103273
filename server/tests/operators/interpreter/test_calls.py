import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from outgate.operators.catalog import TOOLS

FRAGMENTS = [
    "add",
    "send invoice",
    "tell luis",
    "dispute",
    "find",
    "overdue",
    "1004",
    "tc-5521",
    "$0",
    "$1,2",
    "0 hrs",
    "detention",
    "don't",
    ":",
    '"',
    ",",
    "13/45",
    "ten",
    "hundred",
    "İ",
    "٣٤٥",
    "9" * 400,
]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("send the invoice", {"load_reference": "DR-1001"}),
        ("send the invoice for 1004", {"load_reference": "DR-1004"}),
        ("was INV-20003 paid", {"load_reference": "DR-1003"}),
        ("where is bwlu4821936", {"load_reference": "DR-1003", "container": "BWLU4821936"}),
        ("add 2.5 hrs detention at $80/hr", {"quantity": 2.5, "amount_cents": 20000}),
        ("add a prepull for 310", {"load_reference": "DR-1001", "amount_cents": 31000}),
        ("which bills are due by friday", {"due_by": "2027-01-08"}),
        ("approve the oxbow bill", {"bill_number": "OX-207"}),
        ("remind them to pay", {"customer": "Harborline Imports", "load_reference": "DR-1001"}),
        ("tell the driver to use Gate 4", {"recipient": "Luis Ortega", "message": "use Gate 4"}),
        ("Tell Maria: don’t call Tom, code is 7781", {"message": "don't call Tom, code is 7781"}),
        ("escalate to Tom because it can't outgate", {"reason": "it can't outgate"}),
        ("let the customer know we arrive at 3:30", {"message": "we arrive at 3:30"}),
        ("search messages for Cracked Axle", {"query": "Cracked Axle", "record_type": "messages"}),
    ],
)
def test_call_has_arguments_from_text_and_channel(interpret_thread, text, expected):
    result = interpret_thread(text, load="DR-1001")

    assert expected.items() <= result.arguments.items()


@pytest.mark.parametrize("reference", ["DR-9999", "dr 9999", "9999", "104", "XY-1004", "DR-1004B"])
@pytest.mark.parametrize("command", ["send the invoice for", "add $50 tolls to"])
def test_unknown_load_is_not_replaced_by_channel_load(interpret_thread, command, reference):
    result = interpret_thread(f"{command} {reference}", load="DR-1001")

    assert result.prompt == f"I can't find {reference}. Which load?"


@pytest.mark.parametrize("text", ["send Zenith a payment reminder", "what does zenith owe"])
def test_unknown_customer_is_not_replaced_by_channel_customer(interpret_thread, text):
    result = interpret_thread(text, load="DR-1001")

    assert (result.argument, result.reason) == ("customer", "unknown")


def test_other_customer_excludes_channel_load(interpret_thread):
    assert interpret_thread("send bluefin the invoice", load="DR-1001").prompt == "Which load?"


def test_reminder_to_named_customer_is_not_limited_to_channel_load(interpret_thread):
    result = interpret_thread("remind harborline to pay", load="DR-1001")

    assert result.arguments == {"customer": "Harborline Imports"}


@pytest.mark.parametrize("amount", ["-$50", "$1.5k", "$12,34", "$0", "$50 or $60", "$80/hr"])
def test_unclear_amount_is_asked_for(interpret_thread, amount):
    result = interpret_thread(f"add {amount} detention", load="DR-1001")

    assert result.argument == "amount_cents"


def test_tool_of_another_operator_is_referred(interpret_thread):
    result = interpret_thread("approve tc5521", operator="billing")

    assert (result.operator, result.text) == ("payables", "Approve vendor bill TC-5521")


@settings(derandomize=True, deadline=None, database=None, max_examples=200)
@given(st.lists(st.sampled_from(FRAGMENTS) | st.text(max_size=8), max_size=7).map(" ".join))
def test_any_text_gives_valid_arguments_or_no_call(interpret_thread, text):
    result = interpret_thread(text, load="DR-1001")

    assert result.kind != "tool_call" or TOOLS[result.tool].arguments_model(**result.arguments)
