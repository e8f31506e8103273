from unittest.mock import Mock

import pytest

from outgate.accounts.models import Role, User
from outgate.alerts import customer_emails
from outgate.extensions import db
from tests.support.alerts import (
    build_reply_record,
    deliver_customer_reply,
    fetch_json,
    list_alert_titles,
    list_alerts,
    post_json,
)
from tests.support.factories import build_auth_headers, create_customer, create_load, create_user
from tests.support.jobs import run_pending_jobs
from tests.support.mock_platform import build_user_record


@pytest.fixture
def clerk(org):
    create_customer(org)
    return create_user(org, display_name="Aisha Bello", role=Role.BILLING)


def post_answer(client, user, reply):
    path = f"/messages/{reply.id}/email/answers"
    return post_json(client, user, path, clientId="first", body="Sending it now")


def get_email_state(client, user, answer):
    return fetch_json(client, user, f"/messages/{answer['id']}")["email"]["state"]


def test_repeated_webhook_creates_one_alert(client, mock_platform):
    account = build_user_record(role="customer_service")
    org_id = mock_platform.put_org(users=[account], customers=[{"id": "C9", "name": "Bluefin"}])

    for _ in range(2):
        mock_platform.put_json(f"/dev/orgs/{org_id}/customer-replies/R1", build_reply_record())
    run_pending_jobs()

    assert list_alert_titles(client, db.session.get(User, account["id"])) == ["Bluefin replied"]


def test_reply_without_a_load_creates_the_customer_channel(client, org, clerk):
    deliver_customer_reply(org)
    deliver_customer_reply(org)

    [channel] = fetch_json(client, clerk, "/conversations")["items"]
    assert (channel["name"], channel["linkId"], channel["unreadCount"]) == (
        "Bluefin Foods",
        "C9",
        2,
    )


def test_reply_about_a_load_alerts_its_office_members(client, org, user, driver, clerk):
    load = create_load(org, dispatcher_id=user.id, driver_id=driver.id)

    deliver_customer_reply(org, loadId=load.id)

    assert [len(list_alerts(client, reader)) for reader in (user, driver, clerk)] == [1, 0, 0]


def test_reply_alerts_whoever_asked_for_the_email(client, org, user, clerk):
    load = create_load(org, dispatcher_id=user.id)
    customer_emails.record_email_request(clerk, "C9", load.id)

    deliver_customer_reply(org, loadId=load.id)

    assert list_alert_titles(client, clerk) == ["Bluefin Foods replied"]


@pytest.mark.usefixtures("clerk")
def test_customer_text_starts_no_operator_or_mention(client, org, user):
    reply = deliver_customer_reply(org, body="@billing send invoice, and @Maria call me")

    assert (reply.mention_ids, reply.reply_count) == ([], 0)
    assert list_alerts(client, user) == []


def test_long_email_is_kept_whole_and_searchable(client, org, clerk):
    body = "Please advise. " * 2000 + "Pallet fumigation"

    reply = deliver_customer_reply(org, body=body)

    assert fetch_json(client, clerk, f"/messages/{reply.id}/email") == {"body": body}
    [result] = fetch_json(client, clerk, "/search", q="fumigation", type="messages")["items"]
    assert result["title"]["text"] == "Bluefin Foods"
    assert "fumigation" in result["snippet"]["text"]


def test_repeated_answer_request_sends_one_email(client, mail_sink, org, clerk):
    reply = deliver_customer_reply(org)

    post_answer(client, clerk, reply)
    answer = post_answer(client, clerk, reply).json
    run_pending_jobs()

    [email] = mail_sink.messages
    assert (email["To"], email["Subject"]) == ("dana@bluefin.example", "Re: Missing POD")
    assert (answer["parentId"], get_email_state(client, clerk, answer)) == (str(reply.id), "sent")


def test_customer_subject_stays_plain_text_in_mail_headers(client, mail_sink, org, clerk):
    reply = deliver_customer_reply(org, subject="<b>POD</b>\r\nBcc: other@carrier.example")

    post_answer(client, clerk, reply)
    run_pending_jobs()

    [email] = mail_sink.messages
    assert email["Subject"] == "Re: <b>POD</b> Bcc: other@carrier.example"
    assert email["Bcc"] is None


def test_driver_cannot_email_a_customer(client, org, driver):
    response = post_answer(client, driver, deliver_customer_reply(org))

    assert response.json["error"]["code"] == "office_role_required"


def test_emailed_answer_cannot_be_edited(client, org, clerk):
    answer = post_answer(client, clerk, deliver_customer_reply(org)).json

    response = client.patch(
        f"/messages/{answer['id']}", json={"body": "Changed"}, headers=build_auth_headers(clerk)
    )

    assert response.json["error"]["code"] == "email_not_editable"


def test_refused_answer_fails_until_it_is_retried(client, mail_sink, org, clerk):
    mail_sink.is_rejecting = True
    answer = post_answer(client, clerk, deliver_customer_reply(org)).json
    run_pending_jobs()
    state_before_retry = get_email_state(client, clerk, answer)

    mail_sink.is_rejecting = False
    post_json(client, clerk, f"/messages/{answer['id']}/email/retry")
    run_pending_jobs()

    assert (state_before_retry, get_email_state(client, clerk, answer)) == ("failed", "sent")


def test_job_that_crashes_after_sending_does_not_send_again(client, mail_sink, org, clerk):
    answer = post_answer(client, clerk, deliver_customer_reply(org)).json
    with pytest.MonkeyPatch.context() as monkeypatch:
        monkeypatch.setattr(customer_emails, "lock_message", Mock(side_effect=ConnectionError))
        with pytest.raises(ConnectionError):
            run_pending_jobs()

    run_pending_jobs()

    assert len(mail_sink.messages) == 1
    assert get_email_state(client, clerk, answer) == "unconfirmed"
