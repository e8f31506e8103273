from outgate.conversations.members import remove_member
from outgate.messages.service import delete_message
from tests.support.alerts import (
    deliver_escalation,
    deliver_message,
    fetch_json,
    get_unread_count,
    list_alerts,
    post_json,
)
from tests.support.factories import create_channel
from tests.support.jobs import run_pending_jobs

EMPTY_PAGE = {"items": [], "nextCursor": None, "unreadCount": 0}


def emit_read_mark(socket, channel, sequence):
    socket.emit_event("read:mark", {"conversationId": str(channel.id), "sequence": sequence})


def test_pages_run_from_newest_to_oldest(client, channel, user, driver):
    for number in range(3):
        deliver_message(channel, driver, f"@Maria {number}")

    first_page = fetch_json(client, user, "/alerts", limit=2)
    alerts = first_page["items"] + list_alerts(client, user, cursor=first_page["nextCursor"])

    assert [alert["body"] for alert in alerts] == ["@Maria 2", "@Maria 1", "@Maria 0"]


def test_kind_filter_leaves_the_unread_count_whole(client, channel, user, driver):
    deliver_message(channel, driver, "@Maria call me")
    deliver_escalation(channel, driver)

    page = fetch_json(client, user, "/alerts", kind="mention")

    assert [alert["kind"] for alert in page["items"]] == ["mention"]
    assert page["unreadCount"] == 2


def test_user_removed_from_private_channel_loses_its_alerts(client, user, driver):
    channel = create_channel(user, [driver], visibility="private")
    deliver_message(channel, user, "@Darnell call me")

    remove_member(user, channel.id, driver.id)

    assert fetch_json(client, driver, "/alerts") == EMPTY_PAGE


def test_deleting_a_message_removes_its_alerts(client, channel, user, driver):
    message = deliver_escalation(channel, driver)

    delete_message(driver, message.id)

    assert fetch_json(client, user, "/alerts") == EMPTY_PAGE


def test_marking_an_alert_read_tells_other_devices(client, connect_socket, channel, user, driver):
    deliver_message(channel, driver, "@Maria call me")
    [alert] = list_alerts(client, user)
    socket = connect_socket(user)

    post_json(client, user, "/alerts/read", alertIds=[alert["id"]])

    assert socket.list_payloads("alert:read") == [{"alertIds": [alert["id"]]}]
    assert list_alerts(client, user, unreadOnly="true") == []


def test_user_cannot_mark_the_alert_of_another_read(client, channel, user, driver):
    deliver_message(channel, driver, "@Maria call me")
    [alert] = list_alerts(client, user)

    post_json(client, driver, "/alerts/read", alertIds=[alert["id"]])

    assert get_unread_count(client, user) == 1


def test_mark_all_read_affects_only_the_caller(client, channel, user, driver):
    deliver_message(channel, driver, "@Maria call me")
    deliver_message(channel, user, "@Darnell calling")

    post_json(client, user, "/alerts/read-all")

    assert (get_unread_count(client, user), get_unread_count(client, driver)) == (0, 1)


def test_reading_a_conversation_reads_its_alerts_but_not_those_of_replies(
    client, connect_socket, channel, user, driver
):
    parent = deliver_message(channel, driver, "@Maria parent")
    reply = deliver_message(channel, driver, "@Maria reply", parent_id=parent.id)

    emit_read_mark(connect_socket(user), channel, reply.sequence)

    unread_alerts = list_alerts(client, user, unreadOnly="true")
    assert [alert["body"] for alert in unread_alerts] == ["@Maria reply"]


def test_alert_for_a_message_read_before_its_job_starts_read(
    client, connect_socket, channel, user, driver
):
    ack = connect_socket(driver).send_message(channel, "@Maria call me")
    emit_read_mark(connect_socket(user), channel, ack["message"]["sequence"])

    run_pending_jobs()

    assert [alert["read"] for alert in list_alerts(client, user)] == [True]
