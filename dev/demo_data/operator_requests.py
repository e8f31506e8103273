"""Sends past requests to the operators, which answer them as they would in a worker."""

from typing import NamedTuple
from uuid import uuid4

import time_machine

from dev.demo_data.clock import resolve_time
from dev.demo_data.conversations import get_load_channel
from dev.demo_data.orgs import ORG_ID
from dev.demo_data.people import get_user
from outgate.conversations.models import Conversation
from outgate.conversations.service import get_or_create_dm
from outgate.conversations.user_state import mark_read
from outgate.messages.schemas import MessageSendRequest
from outgate.messages.send import send_user_message
from outgate.operators.answering import answer_oldest_request
from outgate.operators.decisions import decide_action
from outgate.operators.directory import list_operators
from outgate.operators.execution import run_action
from outgate.operators.models import Decision


class DemoRequest(NamedTuple):
    day: int
    time: str
    author: str
    # A load's reference for its channel, or an operator's name for its DM.
    destination: str
    body: str
    decision: Decision | None = None


# None of these sends email, so the mail sink starts empty.
REQUESTS = [
    DemoRequest(-2, "10:05", "tom", "Payables", "Audit TC-88240"),
    DemoRequest(-2, "10:06", "tom", "Payables", "Approve TC-88240", Decision.APPROVED),
    DemoRequest(-1, "15:10", "aisha", "Collections", "Which invoices are overdue?"),
    DemoRequest(-1, "15:12", "aisha", "Collections", "Remind Marlow Tile", Decision.REJECTED),
    DemoRequest(-1, "15:30", "aisha", "Payables", "Audit TC-88213"),
    DemoRequest(0, "08:40", "aisha", "Billing", "Add overweight to DR-1011", Decision.APPROVED),
    DemoRequest(0, "08:42", "aisha", "Billing", "What's ready to bill?"),
    DemoRequest(0, "08:44", "aisha", "Billing", "Request the POD for DR-1013", Decision.APPROVED),
    DemoRequest(0, "09:12", "maria", "Command", "What's stuck?"),
    DemoRequest(0, "09:30", "maria", "DR-1012", "@Billing add detention, driver sat 4 hrs"),
]


def create_operator_requests() -> None:
    for request in REQUESTS:
        with time_machine.travel(resolve_time(request.day, request.time).timestamp()):
            _send_request(request)


def _send_request(request: DemoRequest) -> None:
    user, conversation = get_user(request.author), _get_conversation(request)
    message = send_user_message(
        user,
        MessageSendRequest(
            client_id=str(uuid4()), conversation_id=conversation.id, body=request.body
        ),
    )
    reply = answer_oldest_request(conversation.id, message.pending_operator_ids[0])
    if reply and request.decision:
        run_action(decide_action(user, reply.operator_actions[0].id, request.decision).id)
    mark_read(user, conversation.id, conversation.revision)


def _get_conversation(request: DemoRequest) -> Conversation:
    for operator in list_operators(ORG_ID):
        if operator.name == request.destination:
            return get_or_create_dm(get_user(request.author), {operator.id})
    return get_load_channel(request.destination, [request.author])
