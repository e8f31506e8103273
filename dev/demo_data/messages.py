"""Posts backdated messages through the server's services."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from dev.demo_data.clock import resolve_time
from dev.demo_data.loads import get_load_id
from dev.demo_data.paperwork import store_paperwork
from dev.demo_data.people import get_user
from dev.demo_data.transcript import TranscriptFile, TranscriptMessage
from outgate.conversations.models import Conversation
from outgate.conversations.user_state import mark_read
from outgate.messages.mentions import resolve_mention_ids
from outgate.messages.models import AuthorKind, Message
from outgate.messages.schemas import MessageEditRequest, ReactionRequest
from outgate.messages.send import post_message
from outgate.messages.service import delete_message, edit_message, set_reaction

EDIT_DELAY = timedelta(minutes=1)


def post_backdated_message(
    conversation: Conversation,
    author_id: str,
    body: str,
    created_at: datetime,
    *,
    parent_id: UUID | None = None,
    load_id: str | None = None,
    files: Sequence[TranscriptFile] = (),
) -> Message:
    message = Message(
        author_id=author_id,
        author_kind=AuthorKind.USER,
        client_id=str(uuid4()),
        body=body,
        mention_ids=resolve_mention_ids(conversation, body, picked_ids=[]),
        parent_id=parent_id,
        load_id=load_id,
        files=[store_paperwork(file, author_id, created_at) for file in files],
        created_at=created_at,
    )
    post_message(conversation, message)
    if parent_id is None:
        mark_read(get_user(author_id), conversation.id, message.sequence)
    return message


def post_transcript_messages(
    conversation: Conversation, entries: list[TranscriptMessage]
) -> list[Message]:
    """Post `entries` in order and return the top-level messages."""
    top_level_messages: list[Message] = []
    for entry in entries:
        message = post_backdated_message(
            conversation,
            entry.author,
            entry.body,
            resolve_time(entry.day, entry.time),
            parent_id=top_level_messages[-1].id if entry.is_reply else None,
            load_id=get_load_id(entry.load) if entry.load else None,
            files=entry.files,
        )
        _apply_changes(message, entry)
        if not entry.is_reply:
            top_level_messages.append(message)
    return top_level_messages


def _apply_changes(message: Message, entry: TranscriptMessage) -> None:
    for kind, user_ids in entry.reactions.items():
        for user_id in user_ids:
            set_reaction(get_user(user_id), message.id, ReactionRequest(kind=kind, selected=True))
    if entry.edited_body:
        edit_message(get_user(entry.author), message.id, MessageEditRequest(body=entry.edited_body))
        message.edited_at = message.created_at + EDIT_DELAY
    if entry.is_deleted:
        delete_message(get_user(entry.author), message.id)
