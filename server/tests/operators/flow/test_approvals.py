from concurrent.futures import ThreadPoolExecutor

import pytest
import requests
from sqlalchemy import select

from outgate.carrier_platform.accounting import AccountingClient
from outgate.extensions import celery, db
from outgate.jobs.models import Job
from outgate.operators import execution
from outgate.operators.tools import emails
from tests.support.factories import build_auth_headers
from tests.support.jobs import run_pending_jobs


@pytest.fixture
def action(channel):
    return channel.request_action("@billing add detention")


def list_detention_amounts(ledger):
    return [charge.amount_cents for charge in ledger.charges if charge.type == "detention"]


def kill_worker_at(module, function_name):
    """Run the jobs until they reach the function, then abandon the transaction."""

    def exit_process(*_arguments):
        raise SystemExit

    with pytest.MonkeyPatch.context() as monkeypatch:
        monkeypatch.setattr(module, function_name, exit_process)
        with pytest.raises(SystemExit):
            run_pending_jobs()


def test_write_waits_for_approval(action, ledger):
    assert (action["result"], list_detention_amounts(ledger)) == ("needs_approval", [])


def test_approved_action_is_running_until_the_platform_confirms(channel, action):
    response = channel.post_decision(action).json

    assert (response["result"], response["isRunning"]) == ("needs_approval", True)
    assert channel.get_updated_action(action)["result"] == "done"


def test_rejected_action_fails_without_running(channel, action, ledger):
    channel.post_decision(action, "rejected")

    rejected = channel.get_updated_action(action)
    assert (rejected["result"], rejected["decision"]) == ("failed", "rejected")
    assert list_detention_amounts(ledger) == []


def test_rejected_action_cannot_be_approved(channel, action):
    channel.post_decision(action, "rejected")

    assert channel.post_decision(action).json["error"]["code"] == "action_already_decided"


def test_rejected_action_cannot_be_retried(channel, action):
    channel.post_decision(action, "rejected")

    response = channel.send_http_request("POST", f"/operator-actions/{action['id']}/retry")

    assert response.json["error"]["code"] == "action_not_retryable"


def test_typed_yes_does_not_approve(dm, ledger):
    dm.request_action("add detention to 1001")

    assert "tap Approve" in dm.request_reply("yes")["body"]
    assert list_detention_amounts(ledger) == []


def test_double_tap_adds_one_charge(channel, action, ledger):
    channel.post_decision(action)
    channel.approve_action(action)
    channel.approve_action(action)

    assert list_detention_amounts(ledger) == [17000]


def test_two_devices_add_one_charge(mock_platform, channel, action, user, ledger):
    url = f"{mock_platform.api_url}/operator-actions/{action['id']}/decision"

    def post_approval(headers):
        return requests.post(url, json={"decision": "approved"}, headers=headers).status_code

    with ThreadPoolExecutor() as executor:
        statuses = list(executor.map(post_approval, [build_auth_headers(user) for _ in range(2)]))

    assert statuses == [200, 200]
    assert len(channel.list_replies()) == 2
    assert list_detention_amounts(ledger) == [17000]


def test_redelivered_task_adds_one_charge(channel, action, ledger):
    channel.post_decision(action)
    job_id = db.session.scalar(select(Job.id).filter_by(task_name="operators.run_action"))

    with ThreadPoolExecutor() as executor:
        list(executor.map(celery.tasks["operators.run_action"], [str(job_id)] * 3))

    assert len(channel.list_replies()) == 2
    assert list_detention_amounts(ledger) == [17000]


def test_worker_killed_after_the_platform_write_adds_one_charge(channel, action, ledger):
    channel.post_decision(action)

    kill_worker_at(execution, "lock_message")

    assert list_detention_amounts(ledger) == [17000]
    assert channel.get_updated_action(action)["result"] == "done"
    assert list_detention_amounts(ledger) == [17000]


@pytest.mark.parametrize(
    "step",
    [
        (AccountingClient, "download_invoice_pdf"),
        (emails, "record_email_request"),
        (execution, "lock_message"),
    ],
)
def test_worker_killed_while_invoicing_issues_and_emails_once(channel, ledger, mail_sink, step):
    channel.send_file()
    action = channel.request_action("@billing send invoice")
    channel.post_decision(action)

    kill_worker_at(*step)

    assert channel.get_updated_action(action)["result"] == "done"
    assert [invoice.load_id for invoice in ledger.invoices].count("L1") == 1
    assert len(mail_sink.messages) == 1


def test_worker_killed_during_an_email_leaves_the_retry_to_the_asker(dm, mail_sink):
    action = dm.request_action("send the customer an update on 1002")
    dm.post_decision(action)

    kill_worker_at(emails, "send_email")

    assert "may or may not have gone out" in dm.get_updated_action(action)["failureReason"]
    assert (dm.retry_action(action)["result"], len(mail_sink.messages)) == ("done", 1)


@pytest.mark.parametrize(
    "text", ["send Bluefin a payment reminder", "dispute TC-88213", "update the customer on 1002"]
)
def test_worker_killed_after_an_email_does_not_send_it_again(dm, mail_sink, text):
    action = dm.request_action(text)
    dm.post_decision(action)

    kill_worker_at(execution, "lock_message")

    assert (dm.get_updated_action(action)["result"], len(mail_sink.messages)) == ("done", 1)


def test_changed_amount_is_proposed_again_instead_of_executed(
    mock_platform, org, channel, action, ledger
):
    mock_platform.put_load(org.id, "L1", departedAt="2025-03-04T11:10:00-05:00")

    stopped = channel.approve_action(action)

    [proposal] = channel.list_replies()[-1]["operatorActions"]
    assert "from $170.00 to $255.00" in stopped["failureReason"]
    assert (proposal["result"], proposal["card"]["amountCents"]) == ("needs_approval", 25500)
    assert list_detention_amounts(ledger) == []


def test_duplicate_that_appears_before_approval_stops_the_action(channel, action, ledger):
    channel.approve_action(channel.request_action("@billing add detention"))

    assert channel.approve_action(action)["result"] == "failed"
    assert list_detention_amounts(ledger) == [17000]


def test_waiting_approval_is_listed_with_its_location(channel, action):
    [waiting] = channel.get_json("/operator-actions/waiting")["items"]

    assert (waiting["id"], waiting["loadReference"]) == (action["id"], "DR-1001")
    assert waiting["parentId"] == channel.list_replies()[0]["parentId"]


def test_decided_action_is_no_longer_waiting(channel, action):
    channel.post_decision(action)

    assert channel.get_json("/operator-actions/waiting")["items"] == []


def test_load_needs_the_asker_until_they_decide(channel, action, user):
    assert channel.get_json("/loads/L1")["needsUserIds"] == [user.id]

    channel.post_decision(action, "rejected")

    assert channel.get_json("/loads/L1")["needsUserIds"] == []


def test_search_follows_the_result_of_an_action(channel, action):
    def search_actions(query):
        return [item["id"] for item in channel.get_json(f"/search?type=actions&q={query}")["items"]]

    assert search_actions("detention status:pending") == [action["id"]]

    channel.approve_action(action)

    assert search_actions("detention status:done") == [action["id"]]
