from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import select

from outgate.conversations.access import Identity
from outgate.conversations.audience import list_member_user_ids
from outgate.extensions import db
from outgate.jobs.models import Job
from outgate.messages.schemas import MessageSendRequest
from outgate.messages.send import send_user_message
from outgate.transaction import commit_transaction
from tests.support.factories import create_channel, create_load, create_message, create_user


@pytest.fixture
def socket(user, channel, connect_socket):
    return connect_socket(user)


def send_concurrently(app, user, channel, client_ids):
    sender, conversation_id = Identity(user.id, user.org_id), channel.id

    def send_in_new_session(client_id):
        request = MessageSendRequest(client_id=client_id, conversation_id=conversation_id, body="x")
        with app.app_context():
            message = send_user_message(sender, request)
            commit_transaction()
            return message.sequence

    with ThreadPoolExecutor(8) as executor:
        return list(executor.map(send_in_new_session, client_ids))


def test_reader_receives_the_acknowledged_message(org, channel, socket, connect_socket):
    reader_socket = connect_socket(create_user(org))

    ack = socket.send_message(channel)

    assert reader_socket.list_payloads("message:new") == [ack["message"]]


def test_ack_precedes_the_broadcast(channel, socket):
    socket.send_message(channel)

    assert socket.list_event_names() == ["message:ack", "message:new"]


def test_retry_after_a_lost_ack_stores_one_message(channel, socket):
    first_ack = socket.send_message(channel, clientId="retried")

    second_ack = socket.send_message(channel, clientId="retried")

    assert second_ack == first_ack
    assert len(socket.list_payloads("message:new")) == 1


def test_retry_is_acknowledged_after_the_channel_was_archived(channel, socket):
    first_ack = socket.send_message(channel, clientId="retried")
    channel.archived = True

    assert socket.send_message(channel, clientId="retried") == first_ack


def test_retry_schedules_no_second_job(channel, socket):
    for _ in range(2):
        socket.send_message(channel, "@billing send invoice", clientId="retried")

    task_names = db.session.scalars(select(Job.task_name).order_by(Job.task_name)).all()
    assert task_names == ["alerts.notify_message", "operators.answer_request"]


def test_concurrent_retries_store_one_message(app, user, channel):
    assert set(send_concurrently(app, user, channel, ["retried"] * 8)) == {1}


def test_concurrent_sends_get_contiguous_sequences(app, user, channel):
    sequences = send_concurrently(app, user, channel, map(str, range(20)))

    assert sorted(sequences) == list(range(1, 21))


def test_posting_joins_a_public_channel(org, channel, connect_socket):
    driver = create_user(org, role="driver")

    connect_socket(driver).send_message(channel)

    assert driver.id in list_member_user_ids(channel.id)


def test_body_limit_counts_characters(channel, socket):
    assert socket.send_message(channel, "🚛" * 4000)["message"]["body"] == "🚛" * 4000


@pytest.mark.parametrize(
    ("body", "expected_code"),
    [
        pytest.param("", "body_empty", id="empty"),
        pytest.param(" \n ", "body_empty", id="blank"),
        pytest.param("x" * 4001, "body_too_long", id="too_long"),
        pytest.param("a\x00b", "invalid_character", id="nul"),
        pytest.param("a\ud83d", "invalid_character", id="unpaired_surrogate"),
    ],
)
def test_invalid_body_is_refused(channel, socket, body, expected_code):
    ack = socket.send_message(channel, body, clientId="refused")

    assert (ack["clientId"], ack["error"]["code"]) == ("refused", expected_code)


@pytest.mark.parametrize("arguments", [(), (None,), ("text",), ([1],), ({"clientId": 5},), (1, 2)])
def test_malformed_event_is_answered_with_an_error(socket, arguments):
    socket.emit_event("message:send", *arguments)

    assert socket.list_payloads("message:ack")[0]["error"]["code"] == "invalid_request"


def test_reply_updates_the_parents_reply_count(user, channel, socket):
    parent = create_message(channel, user)

    socket.send_message(channel, parentId=str(parent.id))

    [updated_parent] = socket.list_payloads("message:update")
    assert (updated_parent["id"], updated_parent["replyCount"]) == (str(parent.id), 1)


def test_reply_to_a_reply_is_refused(user, channel, socket):
    reply = create_message(channel, user, parent_id=create_message(channel, user).id)

    assert socket.send_message(channel, parentId=str(reply.id))["error"]["code"] == "nested_reply"


def test_message_in_a_load_channel_is_linked_to_the_load(org, user, socket):
    load = create_load(org)

    ack = socket.send_message(create_channel(user, link_type="load", link_id=load.id))

    assert ack["message"]["loadId"] == load.id


def test_link_to_an_unknown_load_is_refused(channel, socket):
    assert socket.send_message(channel, loadId="missing")["error"]["code"] == "unknown_link"
