"""Erases the copies that operators and voice sessions made of a deleted message's text."""

from uuid import UUID

from outgate.conversations.models import Conversation
from outgate.extensions import db
from outgate.loads.attention import clear_attention_requests
from outgate.messages.access import lock_message
from outgate.messages.models import Message
from outgate.messages.service import record_message_change
from outgate.operators.answering import lock_requests
from outgate.operators.catalog import TOOLS
from outgate.operators.directory import list_operators
from outgate.operators.exhausted_actions import fail_action_if_exhausted
from outgate.operators.interpreter.interface import Choices, Question, Referral, ToolCall
from outgate.operators.models import ActionResult, Decision, OperatorAction, OperatorTurn
from outgate.operators.quotes import DELETED_MESSAGE_TEXT, remove_quotes
from outgate.operators.turns import get_free_texts, list_derived_turns, read_interpretation
from outgate.search.index import index_message
from outgate.voice.transcript_messages import replace_transcript_text

ERASED_REPLY_BODY = "The request was deleted."
# Stored in `failure_reason`. The app's actionStatus.ts matches it to show "Withdrawn".
WITHDRAWN_REASON = "The request was deleted."


class ActionRunningError(Exception):
    """An approved action still needs the request's text. Nothing was erased."""


def erase_copies(message_id: UUID) -> None:
    message = db.session.get_one(Message, message_id)
    replacements = {message: DELETED_MESSAGE_TEXT}
    if list_derived_turns(message):
        replacements |= dict.fromkeys(_erase_replies(message), ERASED_REPLY_BODY)
    transcripts = [replace_transcript_text(*item) for item in replacements.items()]
    remove_quotes({item.id for item in [*replacements, *transcripts] if item})


def _erase_replies(request: Message) -> list[Message]:
    """Return the replies whose body was replaced."""
    conversation = db.session.get_one(Conversation, request.conversation_id)
    # A follow-up that is being answered may have read the text already.
    for operator in list_operators(conversation.org_id):
        lock_requests(conversation.id, operator.id)
    lock_message(request)
    turns = list_derived_turns(request)
    replies = [
        db.session.get_one(Message, turn.message_id, populate_existing=True) for turn in turns
    ]
    for reply in replies:
        for action in reply.operator_actions:
            fail_action_if_exhausted(reply, action)
    if any(action.is_running for reply in replies for action in reply.operator_actions):
        raise ActionRunningError(f"An action of message_id={request.id} is running")

    for reply, turn in zip(replies, turns, strict=True):
        if not _is_record_without_text(reply, turn):
            _erase_reply(conversation, reply, turn)
    return [reply for reply in replies if reply.body == ERASED_REPLY_BODY]


def _is_record_without_text(reply: Message, turn: OperatorTurn) -> bool:
    return any(map(_has_run, reply.operator_actions)) and not get_free_texts(turn)


def _has_run(action: OperatorAction) -> bool:
    return action.decision == Decision.APPROVED or action.result == ActionResult.DONE


def _erase_reply(conversation: Conversation, reply: Message, turn: OperatorTurn) -> None:
    """The body of an outcome, an error or a greeting never quotes the request, so it stays."""
    is_question = isinstance(read_interpretation(turn), Question | Choices | Referral)
    if reply.operator_actions or is_question:
        reply.body = ERASED_REPLY_BODY
    for action in reply.operator_actions:
        _erase_action(action)
    reply.suggestions = []
    turn.interpretation = {}
    clear_attention_requests(reply)
    record_message_change(conversation, reply)
    index_message(conversation.org_id, reply)


def _erase_action(action: OperatorAction) -> None:
    """An approved action keeps its summary, result, recipient and steps."""
    tool = TOOLS[action.call["tool"]]
    action.call = ToolCall(tool=tool.name).model_dump(mode="json")
    action.can_retry = False
    if action.decision == Decision.APPROVED:
        action.card_fields = action.card_fields | {"text": None}
    else:
        action.summary = tool.label
        action.card_fields = {}
    if not _has_run(action):
        action.set_result(ActionResult.FAILED, WITHDRAWN_REASON)
