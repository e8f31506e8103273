"""An approved action takes effect once, whatever is repeated or interrupted."""

from concurrent.futures import ThreadPoolExecutor

import pytest
import requests
from sqlalchemy import select, text

from outgate.carrier_platform.accounting import AccountingClient
from outgate.extensions import celery, db
from outgate.jobs.models import Job
from outgate.operators import execution
from outgate.operators.tools import emails
from tests.support.factories import build_auth_headers
from tests.support.jobs import run_pending_jobs
from tests.support.operators import list_detention_amounts
from tests.support.polling import wait_until

IS_BLOCKING_QUERY = text(
    "SELECT true FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
)


@pytest.fixture
def action(channel):
    return channel.request_action("@billing add detention")


def kill_worker_at(module, function_name):
    """Run the jobs until they reach the function, then abandon the transaction."""

    def exit_process(*_arguments):
        raise SystemExit

    with pytest.MonkeyPatch.context() as monkeypatch:
        monkeypatch.setattr(module, function_name, exit_process)
        with pytest.raises(SystemExit):
            run_pending_jobs()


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


def test_concurrent_approvals_of_a_repeated_request_add_one_charge(
    channel, action, ledger, monkeypatch
):
    channel.post_decision(channel.request_action("@billing add detention"))
    channel.post_decision(action)
    job_ids = db.session.scalars(select(Job.id).filter_by(task_name="operators.run_action")).all()
    add_charge, writing_clients = AccountingClient.add_charge, []

    def add_charge_after_other_worker(client, *arguments):
        """Wait until the other worker is about to write too, or is blocked."""
        writing_clients.append(client)
        wait_until(lambda: len(writing_clients) == 2 or db.session.scalar(IS_BLOCKING_QUERY))
        return add_charge(client, *arguments)

    monkeypatch.setattr(AccountingClient, "add_charge", add_charge_after_other_worker)

    with ThreadPoolExecutor() as executor:
        list(executor.map(celery.tasks["operators.run_action"], map(str, job_ids)))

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
