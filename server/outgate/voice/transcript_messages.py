"""Saves a finished session's transcript in its conversation, and erases lines from it."""

import textwrap
from collections.abc import Iterable, Sequence
from uuid import uuid4

from sqlalchemy import select

from outgate.conversations.access import lock_conversation
from outgate.extensions import db
from outgate.messages.models import AuthorKind, Message
from outgate.messages.schemas import MAX_BODY_LENGTH
from outgate.messages.send import post_message
from outgate.messages.service import record_message_change
from outgate.search.index import index_message
from outgate.voice.models import Speaker, TranscriptEntry, VoiceSession

HEADING = "Voice transcript"
CONTINUATION_HEADING = "Voice transcript, continued"
MAX_LINE_LENGTH = MAX_BODY_LENGTH - len(f"{CONTINUATION_HEADING}\n")
SPEAKER_LABELS = {Speaker.USER: "You", Speaker.OPERATOR: "Command"}


def save_transcript(session: VoiceSession, entries: Sequence[TranscriptEntry]) -> None:
    """Unlike `send_user_message`, `post_message` starts no operator."""
    conversation = lock_conversation(session.conversation_id)
    heading = CONTINUATION_HEADING if entries and entries[0].index > 0 else HEADING
    for body in build_message_bodies(map(_format_line, entries), heading):
        message = Message(
            author_id=session.user_id, author_kind=AuthorKind.USER, client_id=uuid4().hex, body=body
        )
        post_message(conversation, message)


def replace_transcript_text(message: Message, text: str) -> Message | None:
    """Replace the text of the message's entry. Return the saved transcript, if one changed."""
    entry = db.session.scalar(
        select(TranscriptEntry)
        .join(VoiceSession)
        .where(
            VoiceSession.conversation_id == message.conversation_id,
            TranscriptEntry.message_id == message.id,
        )
    )
    if entry is None:
        return None
    conversation = lock_conversation(message.conversation_id)
    old_line = f"\n{_format_line(entry)}\n"
    entry.text = text
    new_line = f"\n{_format_line(entry)}\n"
    if transcript := _find_next_transcript(message, old_line):
        transcript.body = f"{transcript.body}\n".replace(old_line, new_line, 1).removesuffix("\n")
        record_message_change(conversation, transcript)
        index_message(conversation.org_id, transcript)
    return transcript


def build_message_bodies(lines: Iterable[str], first_heading: str) -> list[str]:
    """Fill each body up to MAX_BODY_LENGTH. Only a line that fits in no body is split."""
    bodies: list[str] = []
    for line in lines:
        for part in textwrap.wrap(
            line, MAX_LINE_LENGTH, replace_whitespace=False, break_on_hyphens=False
        ):
            if not bodies or len(f"{bodies[-1]}\n{part}") > MAX_BODY_LENGTH:
                bodies.append(CONTINUATION_HEADING if bodies else first_heading)
            bodies[-1] += f"\n{part}"
    return bodies


def _format_line(entry: TranscriptEntry) -> str:
    return f"{SPEAKER_LABELS[entry.speaker]}: {entry.text}"


def _find_next_transcript(message: Message, delimited_line: str) -> Message | None:
    statement = select(Message).where(
        Message.conversation_id == message.conversation_id,
        Message.parent_id.is_(None),
        Message.sequence > message.sequence,
        Message.body.startswith(HEADING),
        Message.body.concat("\n").contains(delimited_line, autoescape=True),
    )
    return db.session.scalar(statement.order_by(Message.sequence).limit(1))
