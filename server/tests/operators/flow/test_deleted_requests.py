import pytest
from sqlalchemy import Text, cast, func, select

from outgate.database import get_utc_now
from outgate.extensions import db
from outgate.jobs.models import Job
from outgate.jobs.queues import QueueName
from outgate.jobs.service import MAX_JOB_ATTEMPTS, enqueue_due_jobs
from outgate.messages.models import Message
from outgate.operators.models import OperatorAction, OperatorTurn
from outgate.operators.tasks import ERASURE_RETRY_DELAY
from outgate.transaction import commit_transaction
from tests.support.factories import create_dm
from tests.support.jobs import run_pending_jobs
from tests.support.operators import list_detention_amounts

KEYWORD = "padlock"
TEAM_MESSAGE = "tell Luis the padlock is open"


def list_stored_copies(client):
    """Return the conversation's messages, actions and turns that have KEYWORD in any column."""
    tables = (Message.__table__, OperatorAction.__table__, OperatorTurn.__table__)
    row_text = func.concat(*(cast(table.table_valued(), Text) for table in tables))
    return db.session.scalars(
        select(row_text)
        .select_from(Message)
        .outerjoin(OperatorAction)
        .outerjoin(OperatorTurn, OperatorTurn.message_id == Message.id)
        .where(Message.conversation_id == client.conversation.id, row_text.icontains(KEYWORD))
    ).all()


def send_proposal_request(client, text):
    request = client.send_request(text)
    [action] = client.list_replies()[-1]["operatorActions"]
    return request, action


def exhaust_action_job(action):
    job = db.session.scalars(select(Job).filter_by(arguments={"action_id": action["id"]})).one()
    job.attempt_count = MAX_JOB_ATTEMPTS
    enqueue_due_jobs(QueueName.DEFAULT, due_at=job.next_enqueue_at)
    commit_transaction()


def create_exhausted_action(client, text):
    request, action = send_proposal_request(client, text)
    client.post_decision(action)
    exhaust_action_job(action)
    return request, action


@pytest.mark.parametrize(
    "text",
    [
        TEAM_MESSAGE,
        "escalate 1002 because the padlock is broken",
        "escalate this load because the padlock is broken",
        "update the customer on 1002: the padlock is broken",
        "dispute TC-88213 because the padlock was broken",
        "search padlock",
        "search status:padlock",
        "how much does Padlock owe?",
        "@billing tell Luis the padlock is open",
    ],
)
def test_no_copy_of_a_deleted_request_remains(dm, text):
    request = dm.send_request(text)
    run_pending_jobs()
    assert len(list_stored_copies(dm)) == 2

    dm.delete_message(request)

    assert list_stored_copies(dm) == []


@pytest.mark.parametrize(
    ("text", "follow_up"),
    [
        ("escalate this load because the padlock is broken", "1002"),
        ("search padlock", "try again"),
        (TEAM_MESSAGE, "thanks"),
        ("how much does Padlock owe?", "thanks"),
    ],
)
def test_text_is_erased_from_the_reply_to_a_follow_up(dm, text, follow_up):
    request = dm.send_request(text)
    dm.request_reply(follow_up)

    dm.delete_message(request)

    assert list_stored_copies(dm) == []


def test_text_is_erased_from_a_thread_under_the_reply(dm):
    request = dm.send_request("escalate this load because the padlock is broken")
    dm.request_action("1002", parentId=dm.list_replies()[-1]["id"])

    dm.delete_message(request)

    assert list_stored_copies(dm) == []


def test_try_again_chip_is_erased(mock_platform, dm):
    mock_platform.stop_serving()
    request = dm.send_request("dispute TC-88213 because the padlock was broken")
    assert dm.list_replies()[-1]["suggestions"][0]["label"] == "Try again"

    dm.delete_message(request)

    assert list_stored_copies(dm) == []


@pytest.mark.parametrize("search_type", ["messages", "actions"])
def test_search_does_not_find_the_reply_by_the_erased_text(dm, search_type):
    request = dm.send_request("search padlock")
    run_pending_jobs()

    dm.delete_message(request)

    assert dm.get_json(f"/search?type={search_type}&q=padlock")["items"] == []


def test_text_is_erased_from_a_search_card_that_lists_the_action(dm):
    request = dm.send_request("search padlock")
    action = dm.request_action("Search records (actions): searched")
    assert KEYWORD in str(action["card"])

    dm.delete_message(request)

    assert list_stored_copies(dm) == []


def test_waiting_approval_is_withdrawn(channel):
    request, _ = send_proposal_request(channel, "@billing add detention")

    channel.delete_message(request)

    assert channel.get_json("/operator-actions/waiting")["items"] == []
    assert channel.get_json("/loads/L1")["needsUserIds"] == []


def test_withdrawn_action_has_the_reason_that_the_app_matches(channel):
    request, action = send_proposal_request(channel, "@billing add detention")

    channel.delete_message(request)

    assert channel.get_updated_action(action)["failureReason"] == "The request was deleted."


def test_withdrawn_action_cannot_be_approved(channel, ledger):
    request, action = send_proposal_request(channel, "@billing add detention")
    channel.delete_message(request)

    assert channel.approve_action(action)["result"] == "failed"
    assert list_detention_amounts(ledger) == []


def test_proposal_that_replaced_a_stopped_action_is_withdrawn(mock_platform, org, channel):
    request, action = send_proposal_request(channel, "@billing add detention")
    mock_platform.put_load(org.id, "L1", departedAt="2025-03-04T11:10:00-05:00")
    channel.approve_action(action)

    channel.delete_message(request)

    assert channel.get_json("/operator-actions/waiting")["items"] == []


def test_finished_action_keeps_its_record_without_the_text(dm):
    request, action = send_proposal_request(dm, TEAM_MESSAGE)
    dm.approve_action(action)

    dm.delete_message(request)

    record = dm.get_updated_action(action)
    assert (record["result"], record["summary"]) == ("done", "Messaged Luis Ortega")
    assert list_stored_copies(dm) == []


def test_approved_action_finishes_before_its_text_is_erased(
    open_conversation, dm, user, driver, time_machine
):
    recipient = open_conversation(driver, create_dm(user, driver))
    request, action = send_proposal_request(dm, TEAM_MESSAGE)
    dm.send_http_request("DELETE", f"/messages/{request['id']}")

    # The deletion's job runs first, while the action is running.
    dm.approve_action(action)
    time_machine.move_to(get_utc_now() + ERASURE_RETRY_DELAY)
    run_pending_jobs()

    assert KEYWORD in recipient.list_replies()[-1]["body"]
    assert list_stored_copies(dm) == []


def test_text_of_an_exhausted_action_is_erased(dm):
    request, _ = create_exhausted_action(dm, TEAM_MESSAGE)

    dm.delete_message(request)

    assert list_stored_copies(dm) == []


@pytest.mark.parametrize("text", [TEAM_MESSAGE, "add detention to 1001"])
def test_erasing_an_exhausted_action_leaves_no_job(dm, text):
    request, _ = create_exhausted_action(dm, text)

    dm.delete_message(request)

    assert db.session.scalars(select(Job.task_name)).all() == []


def test_exhausted_action_fails_without_a_retry_once_its_text_is_erased(dm):
    request, action = create_exhausted_action(dm, TEAM_MESSAGE)

    dm.delete_message(request)

    record = dm.get_updated_action(action)
    assert (record["result"], record["isRunning"], record["canRetry"]) == ("failed", False, False)


def test_exhausted_action_without_text_can_be_retried(channel, ledger):
    request, action = create_exhausted_action(channel, "@billing add detention")
    channel.delete_message(request)

    channel.retry_action(action)

    assert list_detention_amounts(ledger) == [17000]


def test_exhausted_retry_before_approval_is_withdrawn(channel):
    request, action = send_proposal_request(channel, "@billing send invoice")
    channel.send_http_request("POST", f"/operator-actions/{action['id']}/retry")
    exhaust_action_job(action)

    channel.delete_message(request)

    record = channel.get_updated_action(action)
    assert (record["isRunning"], record["failureReason"]) == (False, "The request was deleted.")


def test_exhausted_job_of_another_request_is_kept(dm):
    request, _ = create_exhausted_action(dm, TEAM_MESSAGE)
    _, other_action = create_exhausted_action(dm, "add detention to 1001")

    dm.delete_message(request)

    assert db.session.scalars(select(Job.arguments)).all() == [{"action_id": other_action["id"]}]


def test_answer_without_the_requests_text_is_kept(dm):
    request = dm.send_request("status of 1002")
    [reply] = dm.list_replies()

    dm.delete_message(request)

    assert dm.get_json(f"/messages/{reply['id']}") == reply


def test_repeated_request_keeps_its_own_proposal(dm):
    request = dm.send_request(TEAM_MESSAGE)
    action = dm.request_action(TEAM_MESSAGE)

    dm.delete_message(request)

    [waiting] = dm.get_json("/operator-actions/waiting")["items"]
    assert (waiting["id"], waiting["card"]) == (action["id"], action["card"])


def test_deleting_a_remark_keeps_the_proposal_of_an_earlier_request(dm):
    dm.send_request("escalate this load because the padlock is broken")
    remark = dm.send_request("hello")
    action = dm.request_action("1002")

    dm.delete_message(remark)

    [waiting] = dm.get_json("/operator-actions/waiting")["items"]
    assert waiting["card"] == action["card"]
