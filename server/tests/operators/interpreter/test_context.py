import pytest

from outgate.operators.interpreter.interface import NoTool


def test_unrelated_team_message_does_not_inherit_the_previous_load(interpret_thread):
    result = interpret_thread("where is 1004", "tell Aisha to call me")

    assert "load_reference" not in result.arguments


def test_team_message_with_a_pronoun_inherits_the_previous_load(interpret_thread):
    result = interpret_thread("where is 1004", "tell Aisha it is delivered")

    assert result.arguments["load_reference"] == "DR-1004"


def test_dispatch_means_the_dispatcher_of_the_load(interpret_thread):
    expected = interpret_thread("tell the dispatcher I have a flat", load="DR-1004")

    assert interpret_thread("tell dispatch I have a flat", load="DR-1004") == expected
    assert expected.arguments["message"] == "I have a flat"


@pytest.mark.parametrize(
    ("previous_text", "text", "expected"),
    [
        ("invoice status 1004", "Send an invoice", "Which load?"),
        ("show TC-88213", "Audit a bill", "Which bill?"),
    ],
)
def test_indefinite_record_is_asked_for(interpret_thread, previous_text, text, expected):
    assert interpret_thread(previous_text, text).prompt == expected


@pytest.mark.parametrize(
    ("operator", "expected"), [("command", "get_load_status"), ("billing", "get_invoice_status")]
)
def test_reference_alone_calls_the_operators_lookup(interpret_thread, operator, expected):
    assert interpret_thread("1011", operator=operator).tool == expected


@pytest.mark.parametrize(
    ("text", "reason"), [("morning", "greeting"), ("void the invoice on 1008", "reversal")]
)
def test_reason_for_calling_no_tool(interpret_thread, text, reason):
    assert interpret_thread(text, operator="billing") == NoTool(reason=reason)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("whats my next load", {"filter": "mine"}),
        ("any loads without a driver", {"filter": "no_driver"}),
        ("what does luis have today", {"driver": "Luis Ortega"}),
        ("did kestrel pay", {"customer": "Kestrel Home Goods"}),
    ],
)
def test_arguments_of_an_informal_request(interpret_thread, text, expected):
    assert interpret_thread(text).arguments == expected
