"""Raises events, runs their jobs, and reads the resulting alerts."""

from uuid import uuid4

from outgate.alerts.customer_replies import post_customer_reply
from outgate.carrier_platform.records import CustomerReplyRecord
from outgate.messages.schemas import MessageSendRequest
from outgate.messages.send import send_user_message
from tests.support.factories import build_auth_headers, save_record
from tests.support.jobs import run_pending_jobs


def deliver_message(conversation, author, body="Empty is in", parent_id=None, **fields):
    request = MessageSendRequest(
        client_id=uuid4().hex, conversation_id=conversation.id, body=body, **fields
    )
    message = save_record(send_user_message(author, request, parent_id))
    run_pending_jobs()
    return message


def deliver_escalation(conversation, author, reason="Turned away at the gate", **fields):
    return deliver_message(conversation, author, reason, escalation=fields)


def build_reply_record(**fields):
    defaults = {
        "id": uuid4().hex,
        "customerId": "C9",
        "fromEmail": "dana@bluefin.example",
        "subject": "Missing POD",
        "body": "Can you resend the POD?",
    }
    return defaults | fields


def deliver_customer_reply(org, **fields):
    record = CustomerReplyRecord.model_validate(build_reply_record(**fields))
    message = save_record(post_customer_reply(org.id, record))
    run_pending_jobs()
    return message


def fetch_json(client, user, path, **query):
    return client.get(path, query_string=query, headers=build_auth_headers(user)).json


def post_json(client, user, path, **body):
    return client.post(path, json=body, headers=build_auth_headers(user))


def list_alerts(client, user, **query):
    return fetch_json(client, user, "/alerts", **query)["items"]


def list_alert_titles(client, user):
    return [alert["title"] for alert in list_alerts(client, user)]


def get_unread_count(client, user):
    return fetch_json(client, user, "/alerts")["unreadCount"]


def list_push_kinds(socket):
    return [push["kind"] for push in socket.list_payloads("push:message")]
