import pytest

from outgate.operators.interpreter.interface import ToolCall

SEND_INVOICE = ToolCall(tool="send_invoice", arguments={"load_reference": "DR-1004"})


@pytest.mark.parametrize("text", ["send it", "ok, send it please", "go ahead"])
def test_invoice_is_sent_after_its_status(interpret_thread, text):
    assert interpret_thread("invoice status 1004", text, load="DR-1001") == SEND_INVOICE


@pytest.mark.parametrize("text", ["don't send it", "send it tomorrow", "ok", "did you send it?"])
def test_invoice_is_not_sent_without_an_order(interpret_thread, text):
    assert interpret_thread("invoice status 1004", text) != SEND_INVOICE


@pytest.mark.parametrize("answer", ["1004", "it's DR-1004", "ten oh four"])
def test_answer_supplies_missing_load(interpret_thread, answer):
    assert interpret_thread("send the invoice", answer) == SEND_INVOICE


def test_ambiguous_customer_offers_each_match(interpret_thread):
    result = interpret_thread("what does northgate owe")

    assert [choice.label for choice in result.choices] == [
        "Northgate Apparel",
        "Northgate Auto Parts",
    ]


@pytest.mark.parametrize("answer", ["auto parts", "the second one", "northgate auto"])
def test_answer_selects_ambiguous_customer(interpret_thread, answer):
    result = interpret_thread("what does northgate owe", answer)

    assert result.arguments == {"customer": "Northgate Auto Parts"}


def test_partial_call_survives_two_questions(interpret_thread):
    result = interpret_thread("add a $170 charge", "1004", "lumper")

    assert result.arguments == {
        "amount_cents": 17000,
        "load_reference": "DR-1004",
        "charge_type": "lumper",
    }


def test_answer_supplies_message_text(interpret_thread):
    result = interpret_thread("message Aisha", "Send the invoice for 1004")

    assert result.arguments == {"recipient": "Aisha Bello", "message": "Send the invoice for 1004"}


def test_new_request_replaces_open_question(interpret_thread):
    assert interpret_thread("send the invoice", "where is 1004").tool == "get_load_status"


def test_cancellation_closes_open_question(interpret_thread):
    assert interpret_thread("message Aisha", "never mind").reason == "negated"


def test_pronoun_after_unknown_load_does_not_use_channel_load(interpret_thread):
    assert interpret_thread("where is 9999", "invoice it", load="DR-1001").prompt == "Which load?"


def test_pronoun_refers_to_previous_bill(interpret_thread):
    result = interpret_thread("audit bw88213", "dispute it")

    assert result == ToolCall(tool="dispute_vendor_bill", arguments={"bill_number": "BW-88213"})


def test_pronoun_refers_to_previous_customer_in_load_channel(interpret_thread):
    result = interpret_thread("what does marlow owe", "remind them", load="DR-1001")

    assert result.arguments == {"customer": "Marlow Tile"}


def test_calculated_detention_is_added(interpret_thread):
    result = interpret_thread("detention on 1004?", "add it")

    assert result.arguments == {"charge_type": "detention", "load_reference": "DR-1004"}


def test_read_is_repeated_for_another_load(interpret_thread):
    result = interpret_thread("is 1004 paid", "what about 1005?")

    assert result == ToolCall(tool="get_payment_status", arguments={"load_reference": "DR-1005"})


@pytest.mark.parametrize("text", ["yes", "Approve it"])
def test_typed_approval_calls_no_tool(interpret_thread, text):
    assert interpret_thread("send the invoice", text, load="DR-1001").reason == "typed_approval"


def test_selected_customer_excludes_channel_load(interpret_thread):
    result = interpret_thread("remind northgate to pay", "apparel", load="DR-1001")

    assert result.arguments == {"customer": "Northgate Apparel"}
