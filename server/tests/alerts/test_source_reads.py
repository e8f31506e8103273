from outgate.alerts.load_alerts import notify_load
from outgate.alerts.models import LoadAlertReason
from outgate.transaction import commit_transaction
from tests.support.alerts import deliver_message, list_alerts, post_json
from tests.support.factories import create_load


def mark_source_read(client, user, source, alert_index=0):
    created_until = list_alerts(client, user)[alert_index]["createdAt"]
    sources = [{"sourceId": str(source.id), "createdUntil": created_until}]
    post_json(client, user, "/alerts/read", alertIds=[], sources=sources)


def list_unread_ref_ids(client, user):
    return [alert["refId"] for alert in list_alerts(client, user, unreadOnly=True)]


def test_thread_covers_its_parent_and_replies(client, channel, user, driver):
    other_message = deliver_message(channel, driver, "@Maria other")
    parent = deliver_message(channel, driver, "@Maria parent")
    deliver_message(channel, driver, "@Maria reply", parent.id)

    mark_source_read(client, user, parent)

    assert list_unread_ref_ids(client, user) == [str(other_message.id)]


def test_conversation_does_not_cover_replies(client, channel, user, driver):
    parent = deliver_message(channel, driver, "@Maria parent")
    reply = deliver_message(channel, driver, "@Maria reply", parent.id)

    mark_source_read(client, user, channel)

    assert list_unread_ref_ids(client, user) == [str(reply.id)]


def test_load_covers_only_its_own_alerts(client, org, user):
    loads = [create_load(org), create_load(org)]
    for load in loads:
        notify_load(org.id, load.id, LoadAlertReason.STUCK, occurrence_key="1")
    commit_transaction()

    mark_source_read(client, user, loads[0])

    assert list_unread_ref_ids(client, user) == [loads[1].id]


def test_alert_after_created_until_stays_unread(client, channel, user, driver):
    deliver_message(channel, driver, "@Maria earlier")
    later_message = deliver_message(channel, driver, "@Maria later")

    mark_source_read(client, user, channel, alert_index=1)

    assert list_unread_ref_ids(client, user) == [str(later_message.id)]


def test_alert_of_another_user_stays_unread(client, channel, user, driver):
    message = deliver_message(channel, user, "@Darnell call me")
    deliver_message(channel, driver, "@Maria calling")

    mark_source_read(client, user, channel)

    assert list_unread_ref_ids(client, driver) == [str(message.id)]
