import subprocess
import sys

import pytest
from sqlalchemy import select

from dev.database import SERVER_DIRECTORY
from outgate.extensions import db
from outgate.jobs.models import Job
from outgate.operators.catalog import ToolName
from outgate.operators.profiles import PROFILES
from outgate.operators.tools.registry import TOOL_FUNCTIONS
from tests.support.alerts import deliver_customer_reply
from tests.support.factories import create_channel, create_dm, get_operator
from tests.support.jobs import run_job


def test_mention_is_answered_in_its_thread_with_an_action(channel):
    request = channel.send_request("@billing send invoice")

    [reply] = channel.list_replies()

    assert reply["parentId"] == request["id"]
    assert [action["loadId"] for action in reply["operatorActions"]] == ["L1"]


def test_request_names_the_operator_until_it_is_answered(dm, org):
    request = dm.send_request("what's stuck?")

    assert request["pendingOperatorIds"] == [get_operator(org, "command").id]
    assert dm.get_updated_message(request["id"])["pendingOperatorIds"] == []


def test_dm_is_answered_in_the_main_list(dm):
    assert dm.request_reply("what's stuck?")["parentId"] is None


def test_thread_reply_in_a_dm_is_answered_in_its_thread(dm):
    parent = dm.request_reply("status of 1002")

    assert dm.request_reply("what about 1001?", parentId=parent["id"])["parentId"] == parent["id"]


def test_group_dm_needs_a_mention(open_conversation, org, user, teammate):
    group = open_conversation(user, create_dm(user, teammate, get_operator(org, "command")))

    assert group.send_request("what's stuck?")["pendingOperatorIds"] == []


def test_each_mentioned_operator_answers(channel, org):
    channel.send_request("@billing @command invoice status")

    author_ids = {reply["authorId"] for reply in channel.list_replies()}

    assert author_ids == {get_operator(org, domain).id for domain in ("billing", "command")}


def test_send_it_continues_a_status_answer_without_a_mention(channel):
    channel.send_file()
    status = channel.request_reply("@billing is this ready to bill?")

    action = channel.request_action("send it", parentId=status["parentId"])

    assert action["summary"] == "Send the $650.00 invoice for DR-1001 to Bluefin Foods"


def test_unrelated_reply_after_an_answer_is_ignored(channel):
    status = channel.request_reply("@billing invoice status")

    channel.send_request("anyone want lunch?", parentId=status["parentId"])

    assert channel.list_replies() == [status]


def test_answer_to_which_load_completes_the_request(dm):
    assert dm.request_reply("calculate detention")["body"] == "Which load?"

    assert dm.request_action("1001")["card"]["amountCents"] == 17000


def test_load_named_by_the_thread_parent_is_the_subject(open_conversation, user):
    dispatch = open_conversation(user, create_channel(user))
    parent = dispatch.send_request("Luis sat forever on DR-1001.")

    action = dispatch.request_action("@billing calculate detention", parentId=parent["id"])

    assert action["loadId"] == "L1"


def test_linked_load_replaces_the_earlier_subject(dm):
    dm.request_reply("status of 1002")

    assert dm.request_action("where is this load?", loadId="L1")["loadId"] == "L1"


def test_changed_container_is_recognized_by_the_next_request(mock_platform, org, dm):
    dm.request_reply("status of 1001")

    mock_platform.put_load(org.id, "L2", container="TGHU6627490")

    assert dm.request_action("where is TGHU6627490?")["loadId"] == "L2"


def test_requests_are_answered_in_order_when_jobs_run_in_reverse(dm):
    dm.send_request("status of 1001")
    dm.send_request("what about 1002?")
    jobs = select(Job).filter_by(task_name="operators.answer_request")

    for job in db.session.scalars(jobs.order_by(Job.created_at.desc())).all():
        run_job(job)

    assert [reply["loadId"] for reply in dm.list_replies()] == ["L1", "L2"]


def test_request_resent_after_a_lost_ack_gets_one_action(channel):
    channel.request_reply("@billing add detention", clientId="first")

    channel.send_request("@billing add detention", clientId="first")

    assert len(channel.list_replies()) == 1


def test_deleted_request_is_not_answered(channel):
    request = channel.send_request("@billing add detention")

    channel.send_http_request("DELETE", f"/messages/{request['id']}")

    assert channel.list_replies() == []


def test_edit_does_not_run_an_operator(channel):
    path = f"/messages/{channel.send_request('add detention')['id']}"

    edit = channel.send_http_request("PATCH", path, json={"body": "@billing add detention"})

    assert (edit.status_code, channel.list_replies()) == (200, [])


def test_crash_in_a_tool_gives_a_failed_action(dm, monkeypatch):
    def run_invalid_query(*_arguments):
        db.session.execute(select(db.text("1 / 0")))

    monkeypatch.setitem(TOOL_FUNCTIONS, ToolName.LIST_LOADS, run_invalid_query)

    action = dm.request_action("what's stuck?")

    assert (action["result"], action["canRetry"]) == ("failed", True)


def test_referral_chip_reaches_the_other_operator(open_conversation, org, user):
    billing = open_conversation(user, create_dm(user, get_operator(org, "billing")))
    [chip] = billing.request_reply("show the aging report")["suggestions"]

    billing.send_request(chip["text"])

    [_, reply] = billing.list_replies()
    assert reply["authorId"] == get_operator(org, "collections").id


def test_out_of_scope_request_gets_the_introduction(dm):
    assert PROFILES["command"].introduction in dm.request_reply("tell me a joke")["body"]


@pytest.mark.parametrize("domain", PROFILES)
def test_load_examples_call_a_tool(channel, domain):
    for text in PROFILES[domain].load_requests:
        assert channel.request_reply(f"@{domain} {text}")["operatorActions"], text


@pytest.mark.parametrize("domain", PROFILES)
def test_general_examples_call_a_tool_or_ask_for_a_record(open_conversation, user, domain):
    office = open_conversation(user, create_channel(user, visibility="private"))

    for text in PROFILES[domain].example_requests:
        reply = office.request_reply(f"@{domain} {text}")
        assert reply["operatorActions"] or reply["body"].startswith("Which"), text


def test_api_process_does_not_import_the_classifier():
    code = "import sys, outgate.app; sys.exit('sklearn' in sys.modules)"

    assert subprocess.run([sys.executable, "-c", code], cwd=SERVER_DIRECTORY).returncode == 0


def test_escalation_after_an_operators_answer_is_not_a_follow_up(channel):
    answer = channel.request_reply("@command load status")

    escalation = channel.send_request("Escalate this", parentId=answer["parentId"], escalation={})

    assert escalation["pendingOperatorIds"] == []


def test_email_to_a_customer_starts_no_operator(channel, org):
    email = deliver_customer_reply(org, loadId="L1")
    channel.request_reply("@billing invoice status", parentId=str(email.id))
    body = {"clientId": "answer", "body": "Please send the invoice back with your PO."}

    response = channel.send_http_request("POST", f"/messages/{email.id}/email/answers", json=body)

    assert response.json["pendingOperatorIds"] == []
