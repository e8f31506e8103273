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


@pytest.mark.parametrize(
    "amount", ["-$50", "$1.5k", "$12,34", "$0", "$50 or $60", "$80/hr", "15%", "8 percent"]
)
def test_unclear_amount_is_asked_for(interpret_thread, amount):
    result = interpret_thread(f"add {amount} detention", load="DR-1001")

    assert result.argument == "amount_cents"


@pytest.mark.parametrize(
    ("text", "expected_cents"),
    [
        ("add 3 days storage at $50", 15000),
        ("add 2 hrs detention @ 85", 17000),
        ("add 3 days storage at $150 total", 15000),
        ("add 3 days storage for $150", 15000),
        ("add a chassis split at $95", 9500),
        ("add 1.5 hrs detention at $85.15/hr", 12773),
        ("add tolls 8.50", 850),
        ("1034 lumper 220, put it on the invoice", 22000),
    ],
)
def test_charge_amount_is_the_total(interpret_thread, text, expected_cents):
    assert interpret_thread(text, load="DR-1001").arguments["amount_cents"] == expected_cents


@pytest.mark.parametrize("text", ["add 48 hours storage", "add 2 days detention"])
def test_duration_in_another_unit_than_the_rate_is_no_quantity(interpret_thread, text):
    assert "quantity" not in interpret_thread(text, load="DR-1001").arguments


@pytest.mark.parametrize(
    "text",
    [
        "add overweight, box was 46000 lbs",
        "add overweight 46,000 lbs",
        "add a prepull for the 40 ft box",
    ],
)
def test_weight_or_size_is_no_amount(interpret_thread, text):
    assert interpret_thread(text, load="DR-1001").arguments.keys() == {
        "charge_type",
        "load_reference",
    }


@pytest.mark.parametrize(
    ("text", "expected_type", "expected_quantity"),
    [
        ("add 2 chassis splits", "chassis_split", 2),
        ("add 2 stop offs", "stop_off", 2),
        ("add 14 nights storage", "storage", 14),
        ("add detention 1.25", "detention", 1.25),
    ],
)
def test_charge_has_its_type_and_quantity(interpret_thread, text, expected_type, expected_quantity):
    assert interpret_thread(text, load="DR-1001").arguments == {
        "charge_type": expected_type,
        "quantity": expected_quantity,
        "load_reference": "DR-1001",
    }


@pytest.mark.parametrize(
    "text", ["add a $50 credit", "add a $50 discount on the detention", "short pay TC-5521"]
)
def test_reduction_proposes_no_charge_or_payment(interpret_thread, text):
    assert interpret_thread(text, load="DR-1001").reason == "reduction"


@pytest.mark.parametrize(
    ("text", "expected_prompt"),
    [
        ("what do we owe Zenith?", "I can't find Zenith. Which vendor?"),
        ("show Zenith's bills", "I can't find Zenith. Which vendor?"),
        ("show Zenith\u2019s open bills", "I can't find Zenith. Which vendor?"),
        ("open bills from acme", "I can't find Acme. Which vendor?"),
        ("aging for Zenith Foods", "I can't find Zenith. Which customer?"),
        ("what's unbilled for Zenith", "I can't find Zenith. Which customer?"),
    ],
)
def test_unknown_name_does_not_widen_a_report_to_the_org(interpret_thread, text, expected_prompt):
    assert interpret_thread(text).prompt == expected_prompt


@pytest.mark.parametrize(
    "text",
    ["what's unbilled for December", "show the aging for everyone", "what do we owe overall"],
)
def test_report_without_a_name_covers_the_org(interpret_thread, text):
    assert interpret_thread(text).arguments == {}


@pytest.mark.parametrize(
    ("operator", "text", "expected_tool"),
    [
        ("command", "status of INV-20005", "get_invoice_status"),
        ("command", "INV-20005", "get_invoice_status"),
        ("collections", "status of INV-20005", "get_payment_status"),
        ("billing", "whats holding up 1013", "get_invoice_status"),
        ("billing", "status on 1013", "get_invoice_status"),
        ("command", "whats holding up 1013", "get_load_status"),
    ],
)
def test_status_question_follows_its_record_and_operator(
    interpret_thread, operator, text, expected_tool
):
    assert interpret_thread(text, operator=operator).tool == expected_tool


@pytest.mark.parametrize("text", ["where is the driver on 1013", "eta on 1013"])
def test_billing_refers_a_question_about_a_loads_movement(interpret_thread, text):
    assert interpret_thread(text, operator="billing").operator == "command"


def test_tool_of_another_operator_is_referred(interpret_thread):
    result = interpret_thread("approve tc5521", operator="billing")

    assert (result.operator, result.text) == ("payables", "Approve vendor bill TC-5521")


@settings(derandomize=True, deadline=None, database=None, max_examples=200)
@given(st.lists(st.sampled_from(FRAGMENTS) | st.text(max_size=8), max_size=7).map(" ".join))
def test_any_text_gives_valid_arguments_or_no_call(interpret_thread, text):
    result = interpret_thread(text, load="DR-1001")

    assert result.kind != "tool_call" or TOOLS[result.tool].arguments_model(**result.arguments)


@pytest.mark.parametrize("possessive", ["this week's", "tomorrow's", "Friday's", "everyone's"])
def test_possessive_of_a_common_word_is_not_a_vendor(interpret_thread, possessive):
    assert interpret_thread(f"show {possessive} open bills").tool == "list_vendor_bills"
