from datetime import timedelta
from unittest.mock import Mock

import time_machine

from outgate.alerts.message_alerts import notify_message
from outgate.conversations.user_state import set_notify_level
from outgate.database import get_utc_now
from outgate.extensions import celery
from outgate.transaction import commit_transaction
from tests.support.alerts import deliver_escalation, deliver_message, list_alerts, list_push_kinds
from tests.support.factories import build_auth_headers, create_channel, create_user


def test_message_is_pushed_to_members_without_an_alert(
    client, connect_socket, channel, user, driver
):
    socket = connect_socket(user)

    message = deliver_message(channel, driver, "Empty is in")

    assert socket.list_payloads("push:message") == [
        {
            "title": "Darnell Price in dispatch",
            "body": "Empty is in",
            "deepLinkUrl": f"outgate://conversations/{channel.id}?messageId={message.id}",
            "kind": "message",
            "conversationId": str(channel.id),
            "isOperatorAnswer": False,
        }
    ]
    assert list_alerts(client, user) == []


def test_mention_gives_one_alert_and_one_push(connect_socket, channel, user, driver):
    socket = connect_socket(user)

    message = deliver_message(channel, driver, "@Maria call me")

    assert [alert["refId"] for alert in socket.list_payloads("alert:new")] == [str(message.id)]
    assert list_push_kinds(socket) == ["mention"]


def test_mention_alerts_a_non_member_of_a_public_channel(client, user, driver):
    deliver_message(create_channel(user), user, "@Darnell call me")

    assert len(list_alerts(client, driver)) == 1


def test_mention_in_muted_channel_is_stored_without_a_push(
    client, connect_socket, channel, user, driver
):
    set_notify_level(user, channel.id, "muted")
    socket = connect_socket(user)

    deliver_message(channel, driver, "@Maria call me")

    assert len(list_alerts(client, user)) == 1
    assert list_push_kinds(socket) == []


def test_mute_outlasts_a_restart_and_only_an_escalation_is_pushed(
    connect_socket, channel, user, driver
):
    set_notify_level(user, channel.id, "muted")
    connect_socket(user).close_connection()
    socket = connect_socket(user)

    deliver_message(channel, driver)
    deliver_escalation(channel, driver)

    assert list_push_kinds(socket) == ["escalation"]


def test_global_switch_silences_its_kind(client, connect_socket, channel, user, driver):
    switch = {"kind": "message", "enabled": False}
    response = client.put("/notification-switches", json=switch, headers=build_auth_headers(user))
    socket = connect_socket(user)

    deliver_message(channel, driver)
    deliver_message(channel, driver, "@Maria call me")

    assert response.json == {"silencedKinds": ["message"]}
    assert list_push_kinds(socket) == ["mention"]


def test_reply_is_pushed_only_to_thread_participants(connect_socket, org, user, driver):
    other_member = create_user(org)
    channel = create_channel(user, [driver, other_member])
    parent = deliver_message(channel, user)
    socket, other_socket = connect_socket(user), connect_socket(other_member)

    reply = deliver_message(channel, driver, parent_id=parent.id)

    [push] = socket.list_payloads("push:message")
    assert push["deepLinkUrl"].endswith(f"/threads/{parent.id}?messageId={reply.id}")
    assert list_push_kinds(other_socket) == []


def test_repeated_task_creates_one_alert(client, channel, user, driver):
    message = deliver_message(channel, driver, "@Maria call me")

    notify_message(message.id)
    commit_transaction()

    assert len(list_alerts(client, user)) == 1


def test_alert_raised_while_redis_is_down_arrives_afterwards(
    connect_socket, monkeypatch, channel, user, driver
):
    socket = connect_socket(user)
    monkeypatch.setattr(celery, "send_task", Mock(side_effect=ConnectionError))
    connect_socket(driver).send_message(channel, "@Maria call me")

    monkeypatch.setattr(celery, "send_task", lambda name, args, **_: celery.tasks[name](*args))
    with time_machine.travel(get_utc_now() + timedelta(minutes=1)):
        celery.tasks["jobs.enqueue_due_jobs"]("default", get_utc_now())

    assert [alert["body"] for alert in socket.list_payloads("alert:new")] == ["@Maria call me"]
