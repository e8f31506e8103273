import pytest

from outgate.alerts.message_alerts import notify_message
from outgate.conversations.members import remove_member
from outgate.conversations.user_state import set_notify_level
from outgate.home.unread_threads import MAX_SCANNED_POSITION_COUNT, MAX_THREAD_COUNT
from outgate.messages.service import delete_message
from outgate.transaction import commit_transaction
from tests.support.alerts import deliver_message, fetch_json, get_unread_count, list_alerts
from tests.support.factories import build_auth_headers, create_channel, create_message, get_operator
from tests.support.jobs import run_pending_jobs


@pytest.fixture
def parent(channel, driver):
    return deliver_message(channel, driver, "Where do I drop?")


def list_unread_threads(client, user):
    threads = fetch_json(client, user, "/home")["unreadThreads"]
    return [(thread["body"], thread["unreadCount"]) for thread in threads]


def mark_thread_read(client, user, parent, sequence):
    return client.put(
        f"/messages/{parent.id}/read-position",
        json={"sequence": sequence},
        headers=build_auth_headers(user),
    )


def test_reply_is_listed_for_a_disconnected_participant(client, channel, parent, user, driver):
    reply = deliver_message(channel, user, "Door 12", parent.id)

    [thread] = fetch_json(client, driver, "/home")["unreadThreads"]

    assert thread == {
        "conversationId": str(channel.id),
        "conversationName": "dispatch",
        "parentId": str(parent.id),
        "messageId": str(reply.id),
        "sequence": reply.sequence,
        "authorId": user.id,
        "body": "Door 12",
        "createdAt": fetch_json(client, driver, f"/messages/{reply.id}")["createdAt"],
        "unreadCount": 1,
    }


def test_reply_stores_no_alert(client, channel, parent, user, driver):
    deliver_message(channel, user, "Door 12", parent.id)

    assert list_alerts(client, driver) == []


def test_operator_reply_is_unread(client, org, channel, parent, driver):
    create_message(channel, get_operator(org, "command"), "Door 12", parent_id=parent.id)

    run_pending_jobs()

    assert list_unread_threads(client, driver) == [("Door 12", 1)]


def test_reply_is_not_unread_for_its_author(client, channel, parent, driver):
    deliver_message(channel, driver, "Anyone?", parent.id)

    assert list_unread_threads(client, driver) == []


def test_reply_is_not_unread_for_a_non_participant(client, channel, parent, user, driver):
    deliver_message(channel, driver, "Anyone?", parent.id)

    assert list_unread_threads(client, user) == []


@pytest.mark.parametrize(("level", "expected"), [("muted", []), ("mentions", [("Door 12", 1)])])
def test_only_muting_stops_unread_replies(client, channel, parent, user, driver, level, expected):
    set_notify_level(driver, channel.id, level)

    deliver_message(channel, user, "Door 12", parent.id)

    assert list_unread_threads(client, driver) == expected


def test_read_leaves_later_replies_unread(client, channel, parent, user, driver):
    replies = [deliver_message(channel, user, body, parent.id) for body in "abc"]

    mark_thread_read(client, driver, parent, replies[0].sequence)

    assert list_unread_threads(client, driver) == [("c", 2)]


def test_read_position_never_decreases(client, channel, parent, user, driver):
    reply = deliver_message(channel, user, "Door 12", parent.id)
    mark_thread_read(client, driver, parent, reply.sequence)

    mark_thread_read(client, driver, parent, 0)

    assert list_unread_threads(client, driver) == []


def test_read_position_cannot_cover_future_replies(client, channel, parent, user, driver):
    mark_thread_read(client, driver, parent, 1_000_000)

    deliver_message(channel, user, "Door 12", parent.id)

    assert list_unread_threads(client, driver) == [("Door 12", 1)]


def test_job_that_runs_after_the_read_leaves_nothing_unread(client, channel, parent, user, driver):
    reply = create_message(channel, user, parent_id=parent.id, mention_ids=[driver.id])
    mark_thread_read(client, driver, parent, reply.sequence)

    run_pending_jobs()

    assert list_unread_threads(client, driver) == []
    assert get_unread_count(client, driver) == 0


def test_reordered_and_repeated_jobs_count_each_reply_once(client, channel, parent, user, driver):
    first, second = (create_message(channel, user, body, parent_id=parent.id) for body in "ab")

    for reply in (second, first, first):
        notify_message(reply.id)
    commit_transaction()

    assert list_unread_threads(client, driver) == [("b", 2)]


def test_replies_before_a_user_joined_the_thread_are_read(client, channel, parent, user, driver):
    deliver_message(channel, driver, "Anyone?", parent.id)

    deliver_message(channel, driver, "@Maria?", parent.id)

    assert list_unread_threads(client, user) == [("@Maria?", 1)]


def test_queued_reply_leaves_an_unseen_reply_unread(client, channel, parent, user, driver):
    deliver_message(channel, user, "Door 12", parent.id)

    deliver_message(channel, driver, "Anyone?", parent.id)

    assert list_unread_threads(client, driver) == [("Door 12", 1)]


def test_own_reply_is_not_counted(client, channel, parent, user, driver):
    for author, body in [(user, "a"), (driver, "b"), (user, "c")]:
        deliver_message(channel, author, body, parent.id)

    assert list_unread_threads(client, driver) == [("c", 2)]


@pytest.mark.parametrize(("bodies", "expected"), [("a", []), ("ab", [("a", 1)])])
def test_deleted_reply_is_omitted(client, channel, parent, user, driver, bodies, expected):
    replies = [deliver_message(channel, user, body, parent.id) for body in bodies]

    delete_message(user, replies[-1].id)
    commit_transaction()

    assert list_unread_threads(client, driver) == expected


def test_thread_is_hidden_from_a_removed_member(client, user, driver):
    channel = create_channel(user, [driver], visibility="private")
    deliver_message(channel, user, "Door 12", deliver_message(channel, driver).id)

    client.delete(
        f"/conversations/{channel.id}/members/{driver.id}", headers=build_auth_headers(user)
    )

    assert list_unread_threads(client, driver) == []


def test_unreadable_threads_do_not_hide_an_older_one(client, channel, parent, user, driver):
    deliver_message(channel, user, "Door 12", parent.id)
    private_channel = create_channel(user, [driver], visibility="private")
    for _ in range(MAX_SCANNED_POSITION_COUNT):
        deliver_message(private_channel, user, "x", create_message(private_channel, driver).id)

    remove_member(user, private_channel.id, driver.id)
    commit_transaction()

    assert list_unread_threads(client, driver) == [("Door 12", 1)]


def test_home_lists_only_the_latest_threads(client, channel, user, driver):
    for index in range(MAX_THREAD_COUNT + 1):
        deliver_message(channel, user, str(index), deliver_message(channel, driver).id)

    expected = [(str(index), 1) for index in range(MAX_THREAD_COUNT, 0, -1)]
    assert list_unread_threads(client, driver) == expected


def test_reply_publishes_a_thread_update(connect_socket, channel, parent, user, driver):
    socket = connect_socket(driver)

    deliver_message(channel, user, "Door 12", parent.id)

    assert socket.list_payloads("thread:update") == [
        {"conversationId": str(channel.id), "parentId": str(parent.id), "hasUnread": True}
    ]


def test_repeated_read_publishes_one_thread_update(
    client, connect_socket, channel, parent, user, driver
):
    reply = deliver_message(channel, user, "Door 12", parent.id)
    socket = connect_socket(driver)

    for _ in range(2):
        mark_thread_read(client, driver, parent, reply.sequence)

    assert [payload["hasUnread"] for payload in socket.list_payloads("thread:update")] == [False]


def test_push_flags_only_the_answer_of_an_operator_that_the_parent_mentions(
    connect_socket, org, channel, user, driver
):
    billing = get_operator(org, "billing")
    request = create_message(channel, user, mention_ids=[billing.id])
    socket = connect_socket(user)

    for author in (billing, get_operator(org, "command"), driver):
        create_message(channel, author, parent_id=request.id)
    run_pending_jobs()

    pushes = socket.list_payloads("push:message")
    assert [push["isOperatorAnswer"] for push in pushes] == [True, False, False]
