"""A list reads rows, and a single message an ORM object. Both must give the same JSON."""

import pytest

from outgate.messages.models import ReactionKind
from outgate.messages.schemas import ReactionRequest
from outgate.messages.service import set_reaction
from tests.support.alerts import deliver_customer_reply, deliver_escalation, fetch_json
from tests.support.factories import create_customer, create_message, save_record
from tests.support.search import create_indexed_action, create_indexed_file


def create_file_message(channel, user):
    return create_indexed_file(channel, user, "POD.pdf").message_id


def create_action_message(channel, user):
    card_fields = {"amount_cents": 125_000, "steps": [{"title": "POD is on file"}]}
    return create_indexed_action(channel, user, "Sent", card_fields=card_fields).message_id


def create_titled_action_message(channel, user):
    return create_indexed_action(channel, user, "Sent", card_fields={"title": "INV-1"}).message_id


def create_reaction_message(channel, user):
    message = create_message(channel, user)
    for kind in (ReactionKind.THANKS, ReactionKind.EYES, ReactionKind.HEART):
        save_record(set_reaction(user, message.id, ReactionRequest(kind=kind, selected=True)))
    return message.id


def create_escalation_message(channel, user):
    return deliver_escalation(channel, user).id


def create_email_message(_channel, user):
    return deliver_customer_reply(user.org, customerId=create_customer(user.org).id).id


@pytest.mark.parametrize(
    "create_record",
    [
        create_file_message,
        create_action_message,
        create_titled_action_message,
        create_reaction_message,
        create_escalation_message,
        create_email_message,
    ],
)
def test_listed_message_equals_the_single_message(client, channel, user, create_record):
    message = fetch_json(client, user, f"/messages/{create_record(channel, user)}")

    page = fetch_json(client, user, f"/conversations/{message['conversationId']}/messages")

    assert page["items"] == [message]
