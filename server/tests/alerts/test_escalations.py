from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import update

from outgate.accounts.models import Role
from outgate.alerts.escalations import escalate_load
from outgate.conversations.service import get_or_create_load_channel
from outgate.database import get_utc_now
from outgate.extensions import db
from outgate.realtime.models import SocketLease
from tests.support.alerts import (
    deliver_escalation,
    deliver_message,
    fetch_json,
    get_unread_count,
    list_alert_titles,
    list_alerts,
    post_json,
)
from tests.support.factories import (
    create_channel,
    create_dm,
    create_load,
    create_user,
    get_operator,
    save_record,
)
from tests.support.jobs import run_pending_jobs


@pytest.fixture
def load(org, user, driver):
    return create_load(org, dispatcher_id=user.id, driver_id=driver.id)


@pytest.fixture
def load_channel(load):
    return save_record(get_or_create_load_channel(load))


@pytest.fixture
def private_channel(user, driver):
    return create_channel(user, [driver], visibility="private")


@pytest.fixture
def admin(org):
    return create_user(org, role=Role.ADMIN)


def change_state(client, user, message, action):
    return post_json(client, user, f"/messages/{message.id}/escalation/{action}")


def run_jobs_after(**duration):
    with time_machine.travel(get_utc_now() + timedelta(**duration)):
        run_pending_jobs()


def count_needed_loads(client, user):
    return fetch_json(client, user, "/home")["needsMeCount"]


def test_escalation_alerts_and_needs_the_dispatcher(client, load_channel, user, driver):
    deliver_escalation(load_channel, driver)

    assert list_alert_titles(client, user) == ["Darnell Price escalated DR-1001"]
    assert count_needed_loads(client, user) == 1


def test_escalating_a_load_twice_with_one_client_id_posts_once(load, driver):
    arguments = {"reason": "No chassis", "assignee_id": None, "client_id": "first"}
    message = save_record(escalate_load(driver, load, **arguments))

    assert escalate_load(driver, load, **arguments).id == message.id


def test_escalated_private_message_stays_private(client, org, load, private_channel, driver):
    outside_dispatcher = create_user(org)
    source = deliver_message(private_channel, driver, load_id=load.id)

    message = deliver_escalation(private_channel, driver, source_message_id=source.id)

    assert (message.conversation_id, message.load_id) == (private_channel.id, load.id)
    assert list_alerts(client, outside_dispatcher) == []
    assert change_state(client, outside_dispatcher, message, "resolve").status_code == 404


def test_assignee_must_be_able_to_read(connect_socket, private_channel, driver, admin):
    ack = connect_socket(driver).send_message(private_channel, escalation={"assigneeId": admin.id})

    assert ack["error"]["code"] == "assignee_invalid"


def test_first_acknowledgement_owns_the_escalation(client, load_channel, user, driver, admin):
    message = deliver_escalation(load_channel, driver)
    change_state(client, admin, message, "acknowledge")

    response = change_state(client, user, message, "acknowledge")

    assert response.json["escalation"]["acknowledgedBy"] == admin.id
    assert (count_needed_loads(client, admin), count_needed_loads(client, user)) == (1, 0)


def test_acknowledgement_is_pushed_to_the_author(client, connect_socket, channel, user, driver):
    message = deliver_escalation(channel, driver)
    socket = connect_socket(driver)

    change_state(client, user, message, "acknowledge")

    assert socket.list_payloads("push:message")[0]["title"] == "Maria Chen is on it"


def test_resolving_releases_everyone(client, load_channel, user, driver):
    message = deliver_escalation(load_channel, driver)

    response = change_state(client, driver, message, "resolve")

    assert response.json["escalation"]["state"] == "resolved"
    assert (count_needed_loads(client, user), get_unread_count(client, user)) == (0, 0)


def test_only_recipients_without_a_socket_are_emailed(
    connect_socket, mail_sink, org, channel, user, driver
):
    connect_socket(create_user(org))

    deliver_escalation(channel, driver, "Turned away")
    run_jobs_after(minutes=2)

    [email] = mail_sink.messages
    assert (email["To"], email["Subject"]) == (user.email, "Darnell Price escalated in dispatch")
    assert email.get_body().get_content().startswith("Turned away")


def test_recipient_whose_process_died_is_emailed(connect_socket, mail_sink, channel, user, driver):
    connect_socket(user)
    expired_at = get_utc_now() - timedelta(minutes=1)
    db.session.execute(update(SocketLease).values(expires_at=expired_at))

    deliver_escalation(channel, driver)

    assert [email["To"] for email in mail_sink.messages] == [user.email]


def test_recipient_who_disconnects_before_reading_is_emailed(
    connect_socket, mail_sink, channel, user, driver
):
    socket = connect_socket(user)
    deliver_escalation(channel, driver)

    socket.close_connection()
    run_jobs_after(minutes=2)

    assert [email["To"] for email in mail_sink.messages] == [user.email]


@pytest.mark.parametrize(("minutes", "expected_count"), [(14, 0), (15, 1)])
def test_admins_are_alerted_after_15_minutes(
    client, channel, driver, admin, minutes, expected_count
):
    deliver_escalation(channel, driver)

    run_jobs_after(minutes=minutes)

    assert get_unread_count(client, admin) == expected_count


def test_acknowledged_escalation_does_not_reach_admins(client, channel, user, driver, admin):
    change_state(client, user, deliver_escalation(channel, driver), "acknowledge")

    run_jobs_after(minutes=15)

    assert list_alerts(client, admin) == []


def test_private_escalation_is_not_emailed_to_outside_admins(
    mail_sink, private_channel, driver, admin
):
    deliver_escalation(private_channel, driver)

    run_jobs_after(minutes=15)

    assert admin.email not in [email["To"] for email in mail_sink.messages]


def test_mention_in_an_escalation_starts_no_operator(load_channel, user):
    message = deliver_escalation(load_channel, user, "@billing send invoice")

    assert (message.pending_operator_ids, message.reply_count) == ([], 0)


def test_escalation_resolved_before_its_job_alerts_nobody(client, load_channel, load, user, driver):
    message = escalate_load(driver, load, reason="No chassis", assignee_id=None, client_id="1")
    post_json(client, driver, f"/messages/{save_record(message).id}/escalation/resolve")

    run_pending_jobs()

    assert get_unread_count(client, user) == 0


def test_escalation_is_refused_in_an_operator_dm(connect_socket, org, user):
    conversation = create_dm(user, get_operator(org, "billing"))

    ack = connect_socket(user).send_message(conversation, escalation={})

    assert ack["error"]["code"] == "escalation_recipient_required"


def test_escalation_is_refused_when_the_other_members_are_inactive(
    connect_socket, private_channel, user, driver
):
    driver.active = False
    save_record(driver)

    ack = connect_socket(user).send_message(private_channel, escalation={})

    assert ack["error"]["code"] == "escalation_recipient_required"
