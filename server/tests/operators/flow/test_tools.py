from datetime import timedelta

import pytest

from outgate.operators.catalog import ToolName
from outgate.operators.tools.registry import TOOL_FUNCTIONS
from tests.support.factories import create_dm

EXPECTED_ANSWERS = {
    "invoice status for 1001": "DR-1001 has $650.00 to bill, but it has no POD.",
    "list unbilled loads": "1 unbilled load, $650.00 in all. Ready to bill: none.",
    "calculate detention for 1001": "That makes 2 hours billable, $170.00.",
    "calculate detention for 1003": "DR-1003 has no appointment or arrival or departure time.",
    "list vendor bills": "1 open bill, $224.00 in all.",
    "list disputed bills": "There are no disputed bills.",
    "show bill TC-88213": "on DR-1001 is for $224.00. It is open and 2 days overdue.",
    "per diem on 1001": "DR-1001 was out 4 days: $128.00 chassis and $150.00 per diem.",
    "audit TC-88213": "is $96.00 too high. Billed 7 days; the gate times give 4.",
    "aging report": "Customers owe $1,100.00. $700.00 is past due.",
    "what does Bluefin owe?": "Bluefin Foods owes $1,100.00 on 3 invoices. $700.00 is past due.",
    "list overdue invoices": "2 overdue invoices, $700.00 in all. The oldest is INV-2003",
    "has 1003 been paid?": "DR-1003 is short-paid: $500.00 of $800.00 is left, 45 days overdue.",
    "where is BWLU4821936?": "DR-1002 is stuck: Customs hold.",
    "what's stuck?": "1 load stuck: DR-1002.",
    "which loads have their last free day today?": "the last free day today: DR-1002.",
    "which empties are due back?": "There are no loads with an empty to return.",
    "daily summary": "0 loads moving, 1 stuck, 0 at risk and 0 waiting for you.",
    "search for customs": 'I found 1 load for "customs".',
}


def test_every_tool_has_a_function():
    assert set(TOOL_FUNCTIONS) == set(ToolName)


@pytest.mark.parametrize(("text", "expected"), EXPECTED_ANSWERS.items())
def test_answer_is_computed_from_the_platforms_data(dm, text, expected):
    assert expected in dm.request_reply(text)["body"]


def test_stale_load_data_is_mentioned(dm, org):
    org.synced_at -= timedelta(hours=3)

    assert "Load data is 3 hours" in dm.request_reply("what's stuck?")["body"]


@pytest.mark.parametrize(
    ("text", "expected_cents"),
    [
        ("add detention, driver sat 4 hrs", 17000),
        ("add detention, driver sat 3 hrs", 8500),
        ("add 1.5 hrs detention", 12750),
        ("add $200 detention", 20000),
        ("add a chassis split", 9500),
        ("add 3 days storage", 15000),
    ],
)
def test_charge_is_priced_from_the_request_or_the_terms(channel, text, expected_cents):
    assert channel.request_action(f"@billing {text}")["card"]["amountCents"] == expected_cents


@pytest.mark.parametrize(
    ("text", "answer", "expected_cents"),
    [("add a lumper fee to 1001", "$120", 12000), ("add storage to 1001", "3 days", 15000)],
)
def test_missing_amount_or_day_count_is_asked_for(dm, text, answer, expected_cents):
    assert dm.request_reply(text)["operatorActions"] == []

    assert dm.request_action(answer)["card"]["amountCents"] == expected_cents


def test_hours_that_differ_from_the_recorded_times_are_flagged(channel):
    reply = channel.request_reply("@billing add 4 hrs detention")

    assert "The recorded times come to $170.00. Add $340.00 detention" in reply["body"]


def test_search_finds_a_loads_file_whatever_its_name(channel, dm):
    channel.send_file("scan.pdf")

    assert dm.request_reply("find the pod for DR-1001")["body"] == 'I found 1 file for "DR-1001".'


def test_second_charge_of_one_type_is_flagged(channel):
    channel.approve_action(channel.request_action("@billing add detention"))

    assert (
        "already has $170.00 detention" in channel.request_reply("@billing add detention")["body"]
    )


def test_suggested_chip_proposes_the_next_step(channel):
    reply = channel.request_reply("@billing calculate detention")

    action = channel.request_action(reply["suggestions"][0]["text"], parentId=reply["parentId"])

    assert action["summary"] == "Add $170.00 detention to DR-1001"


def test_document_request_waits_for_the_driver_until_that_kind_is_uploaded(
    open_conversation, channel, driver
):
    as_driver = open_conversation(driver, channel.conversation)
    channel.approve_action(channel.request_action("@billing ask the driver for the POD"))
    as_driver.send_file("BOL.pdf")
    channel.list_replies()
    assert as_driver.get_json("/loads/L1")["needsUserIds"] == [driver.id]

    as_driver.send_file("POD.pdf")

    assert channel.list_replies()[-1]["body"] == "@Maria Chen the POD for DR-1001 is in."
    assert as_driver.get_json("/loads/L1")["needsUserIds"] == []


def test_correcting_a_files_kind_closes_the_document_request(channel):
    channel.approve_action(channel.request_action("@billing ask the driver for the POD"))
    file = channel.send_file("scan.pdf")

    channel.send_http_request("PUT", f"/files/{file['id']}/kind", json={"kind": "pod"})

    assert channel.list_replies()[-1]["body"].endswith("is in.")


@pytest.mark.parametrize(
    ("text", "answer", "expected_cents"),
    [("add storage to 1001", "14", 70000), ("add tolls to 1001", "8.50", 850)],
)
def test_bare_number_has_the_unit_that_the_question_asked_for(dm, text, answer, expected_cents):
    dm.request_reply(text)

    assert dm.request_action(answer)["card"]["amountCents"] == expected_cents


def test_approving_a_bill_changes_it_on_the_platform(dm, ledger):
    dm.approve_action(dm.request_action("approve bill TC-88213"))

    assert ledger.vendor_bills[0].status == "approved"


def test_request_to_pay_part_of_a_bill_does_not_propose_all_of_it(dm):
    action = dm.request_action("pay $128 on TC-88213")

    assert action["result"] == "failed"
    assert "is for $224.00, not $128.00" in action["failureReason"]


def test_request_with_the_bills_own_amount_is_proposed(dm):
    assert dm.request_action("approve TC-88213 for $224")["result"] == "needs_approval"


def test_listed_bill_of_an_unknown_load_opens_no_load(dm, ledger):
    ledger.vendor_bills[0].load_id = "archived"

    [row] = dm.request_action("show open bills")["card"]["table"]["rows"]

    assert row["loadId"] is None


def test_approved_bill_is_not_approved_again(dm):
    dm.approve_action(dm.request_action("approve bill TC-88213"))

    assert "already approved" in dm.request_action("approve bill TC-88213")["failureReason"]


def test_dispute_holds_the_bill_and_emails_the_evidence(dm, ledger, mail_sink):
    dm.approve_action(dm.request_action("dispute TC-88213"))

    [email] = mail_sink.messages
    assert (ledger.vendor_bills[0].status, email["To"]) == ("disputed", "billing@tidewell.example")
    assert "Out-gate Mar 3 at 3:20 PM, in-gate Mar 6 at 2:10 PM" in email.get_content()


def test_dispute_can_be_retried_after_a_mail_failure(dm, mail_sink):
    mail_sink.is_rejecting = True
    action = dm.approve_action(dm.request_action("dispute TC-88213"))
    mail_sink.is_rejecting = False

    assert dm.retry_action(action)["result"] == "done"


def test_reminder_lists_only_undisputed_overdue_invoices(dm, mail_sink):
    dm.approve_action(dm.request_action("send Bluefin a payment reminder"))

    lines = mail_sink.messages[0].get_content().splitlines()
    assert [line.split(",")[0] for line in lines if "INV-" in line] == ["- INV-2003: $500.00"]


def test_second_reminder_says_when_the_last_one_went(dm, mail_sink):
    dm.approve_action(dm.request_action("send Bluefin a payment reminder"))

    assert "The last reminder went" in dm.request_reply("send Bluefin a payment reminder")["body"]


def test_team_message_arrives_marked_as_sent_for_the_asker(open_conversation, dm, user, driver):
    as_driver = open_conversation(driver, create_dm(user, driver))

    dm.approve_action(dm.request_action("tell Luis: grab the empty first"))

    [message] = as_driver.list_replies()
    assert message["body"] == "Sent for Maria Chen: Grab the empty first"


def test_customer_update_emails_the_text_on_the_card(dm, mail_sink):
    action = dm.approve_action(dm.request_action("send the customer an update on 1002"))

    [email] = mail_sink.messages
    assert email["To"] == "logistics@bluefin.example"
    assert email.get_content().splitlines() == action["card"]["text"].splitlines()


def test_escalation_alerts_its_assignee(open_conversation, dm, teammate):
    dm.approve_action(dm.request_action("escalate 1002 to Aisha"))

    alerts = open_conversation(teammate, dm.conversation).get_json("/alerts")["items"]
    assert [alert["kind"] for alert in alerts] == ["escalation"]
