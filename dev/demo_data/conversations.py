"""Creates the conversations of the transcripts, with their messages and read positions."""

from datetime import datetime

from dev.demo_data.clock import resolve_time
from dev.demo_data.loads import get_load_id
from dev.demo_data.messages import post_transcript_messages
from dev.demo_data.orgs import ORG_ID
from dev.demo_data.people import get_user
from dev.demo_data.transcript import Transcript, read_transcripts
from outgate.conversations import service
from outgate.conversations.members import join_if_public
from outgate.conversations.models import Conversation, ConversationKind
from outgate.conversations.schemas import ConversationCreateRequest
from outgate.conversations.user_state import mark_read, set_notify_level
from outgate.extensions import db
from outgate.loads.models import Load
from outgate.messages.models import Message


def create_conversations() -> None:
    for transcript in read_transcripts():
        conversation = create_conversation(transcript)
        messages = post_transcript_messages(conversation, transcript.messages)
        conversation.created_at = messages[0].created_at
        mark_messages_read(transcript.members, messages, resolve_time(0, transcript.read_until))
        for user_id, level in transcript.notify_levels.items():
            set_notify_level(get_user(user_id), conversation.id, level)


def create_conversation(transcript: Transcript) -> Conversation:
    if transcript.load:
        return get_load_channel(transcript.load, transcript.members)
    request = ConversationCreateRequest(
        kind=ConversationKind.CHANNEL if transcript.name else ConversationKind.DM,
        name=transcript.name,
        visibility=transcript.visibility,
        link_type=transcript.link_type,
        link_id=transcript.link_id,
        member_ids=transcript.members,
    )
    return service.create_conversation(get_user(transcript.members[0]), request)


def get_load_channel(reference: str, member_ids: list[str]) -> Conversation:
    """Return the load's channel, created if necessary, after `member_ids` have joined it."""
    load = db.session.get_one(Load, (ORG_ID, get_load_id(reference)))
    channel = service.get_or_create_load_channel(load)
    for user_id in member_ids:
        join_if_public(get_user(user_id), channel)
    return channel


def mark_messages_read(user_ids: list[str], messages: list[Message], read_until: datetime) -> None:
    last_read_message = [message for message in messages if message.created_at <= read_until][-1]
    for user_id in user_ids:
        mark_read(get_user(user_id), last_read_message.conversation_id, last_read_message.sequence)
