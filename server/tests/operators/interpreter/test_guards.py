import pytest


@pytest.mark.parametrize(
    ("text", "expected_reason"),
    [
        ("please don’t send the invoice for 1004", "negated"),
        ("dnt approve tc5521", "negated"),
        ("send the invoice, actually don't", "negated"),
        ("approve TC-5521 if Tom agrees", "conditional"),
        ("dispute TC-5521, but only if they refuse a credit", "conditional"),
        ("send bluefin a reminder tomorrow", "postponed"),
        ("escalate 1004 in an hour", "postponed"),
        ("we already approved TC-5521", "not_a_command"),
        ("Thanks so much!", "acknowledgement"),
        ("what's the weather in Newark", "out_of_scope"),
        ("@billing", "out_of_scope"),
    ],
)
def test_request_calls_no_tool(interpret_thread, text, expected_reason):
    assert interpret_thread(text, load="DR-1001").reason == expected_reason


@pytest.mark.parametrize(
    ("text", "expected_tool"),
    [
        ("could you send the invoice today?", "send_invoice"),
        ("they did not pay, send them a reminder", "send_payment_reminder"),
        ("tell Luis not to leave until tomorrow", "send_team_message"),
        ("don't approve OX-207, audit it", "audit_vendor_bill"),
        ("did we send that invoice", "get_invoice_status"),
    ],
)
def test_guard_word_outside_the_order_does_not_block_it(interpret_thread, text, expected_tool):
    assert interpret_thread(text, load="DR-1001").tool == expected_tool
