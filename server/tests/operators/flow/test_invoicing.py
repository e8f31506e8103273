import pypdfium2
import pytest
from werkzeug import Response

from outgate.accounts.models import User
from outgate.extensions import db
from tests.support.factories import create_channel
from tests.support.mock_platform import build_load_record, build_user_record


@pytest.fixture
def action(channel, mail_sink):
    channel.send_file()
    return channel.request_action("@billing send invoice")


def list_invoice_numbers(ledger):
    return [invoice.number for invoice in ledger.invoices if invoice.load_id == "L1"]


def test_proposal_shows_the_amount_recipient_and_attachments(action):
    card = action["card"]

    assert (card["amountCents"], card["recipient"]) == (65000, "ap@bluefin.example")
    assert [attachment["name"] for attachment in card["attachments"]] == ["Invoice.pdf", "POD.pdf"]


def test_proposal_warns_of_detention_that_was_not_added(action):
    warnings = [step["title"] for step in action["card"]["steps"] if step["state"] == "warning"]

    assert warnings == ["$170.00 of billable detention isn't added yet"]


def test_approval_emails_the_invoice_and_the_pod(channel, action, mail_sink):
    channel.approve_action(action)

    [email] = mail_sink.messages
    assert email["To"] == "ap@bluefin.example"
    assert email.get_body().get_content().splitlines() == action["card"]["text"].splitlines()
    assert [part.get_filename() for part in email.iter_attachments()] == ["INV-3004.pdf", "POD.pdf"]


def test_invoice_pdf_has_a_text_layer(channel, action, mail_sink):
    channel.approve_action(action)

    pdf = pypdfium2.PdfDocument(next(mail_sink.messages[0].iter_attachments()).get_content())
    assert "Total due $650.00" in pdf[0].get_textpage().get_text_range()


def test_invoice_is_filed_on_the_load_once(channel, action):
    channel.approve_action(action)
    channel.approve_action(channel.request_action("@billing send invoice"))

    assert [file["kind"] for file in channel.get_json("/loads/L1")["files"]] == ["invoice", "pod"]


def test_repeated_request_resends_the_same_invoice(channel, action, ledger, mail_sink):
    channel.approve_action(action)

    channel.approve_action(channel.request_action("@billing send invoice"))

    assert (list_invoice_numbers(ledger), len(mail_sink.messages)) == (["INV-3004"], 2)


def test_later_charge_gets_its_own_invoice(channel, action):
    channel.approve_action(action)
    channel.approve_action(channel.request_action("@billing add detention"))

    assert channel.request_action("@billing send invoice")["card"]["amountCents"] == 17000


def test_missing_pod_fails_the_action(channel):
    action = channel.request_action("@billing send invoice")

    assert action["failureReason"] == "I can't send the invoice: DR-1001 has no POD."


def test_retry_after_the_pod_arrives_asks_for_approval(channel, ledger):
    action = channel.request_action("@billing send invoice")
    channel.send_file()

    assert channel.retry_action(action)["result"] == "needs_approval"
    assert list_invoice_numbers(ledger) == []


def test_load_cancelled_before_approval_is_not_invoiced(
    mock_platform, org, channel, action, ledger
):
    mock_platform.put_load(org.id, "L1", status="cancelled")

    assert "DR-1001 is cancelled" in channel.approve_action(action)["failureReason"]
    assert list_invoice_numbers(ledger) == []


def test_mail_failure_says_that_the_invoice_is_issued(channel, action, mail_sink):
    mail_sink.is_rejecting = True

    failed = channel.approve_action(action)

    assert (failed["result"], failed["canRetry"]) == ("failed", True)
    assert failed["failureReason"].startswith("Invoice INV-3004 for DR-1001 is issued. The mail")


def test_retry_after_a_mail_failure_does_not_issue_twice(channel, action, ledger, mail_sink):
    mail_sink.is_rejecting = True
    channel.approve_action(action)
    mail_sink.is_rejecting = False

    assert channel.retry_action(action)["result"] == "done"
    assert (list_invoice_numbers(ledger), len(mail_sink.messages)) == (["INV-3004"], 1)


def test_retry_after_a_lost_platform_response_does_not_issue_twice(
    mock_platform, org, channel, action, ledger
):
    def apply_then_fail(environ, start_response):
        Response.from_app(mock_platform.app, environ)
        return Response(status=502)(environ, start_response)

    path = f"/v1/orgs/{org.id}/accounting/invoices"
    mock_platform.queue_responses(path, mock_platform.app, apply_then_fail)
    failed = channel.approve_action(action)

    retried = channel.retry_action(action)

    assert failed["failureReason"] == "The platform isn't answering right now."
    assert (retried["result"], list_invoice_numbers(ledger)) == ("done", ["INV-3004"])


def test_platform_without_accounting_is_named_as_the_reason(platform_org, channel):
    platform_org.accounting = None

    action = channel.request_action("@billing send invoice")

    assert action["failureReason"] == "Your platform doesn't provide that accounting data."


def test_bill_is_not_called_unknown_while_the_platform_is_down(mock_platform, dm):
    mock_platform.stop_serving()

    assert dm.request_reply("audit TC-88213")["body"] == "The platform isn't answering right now."


def test_load_questions_are_answered_while_the_platform_is_down(mock_platform, dm):
    mock_platform.stop_serving()

    assert dm.request_action("what's stuck?")["result"] == "done"


def test_org_without_seeded_accounting_can_invoice(mock_platform, open_conversation, mail_sink):
    record = build_user_record()
    mock_platform.put_org(users=[record], loads=[build_load_record(status="delivered")])
    user = db.session.get_one(User, record["id"])
    channel = open_conversation(user, create_channel(user, link_type="load", link_id="L1"))
    channel.send_file()

    action = channel.approve_action(channel.request_action("@billing send invoice"))

    assert (action["result"], mail_sink.messages[0]["To"]) == ("done", "ap@c9.example")


def test_unusable_pdf_fails_the_action_and_says_that_the_invoice_is_issued(
    channel, action, monkeypatch
):
    monkeypatch.setattr("dev.mock_platform.accounting.render_invoice", lambda *_arguments: b"")

    reason = channel.approve_action(action)["failureReason"]

    assert reason.startswith("Invoice INV-3004 for DR-1001 is issued.")
