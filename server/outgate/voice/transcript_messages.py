"""Saves a finished session's transcript in its conversation."""

import textwrap
from collections.abc import Iterable
from uuid import uuid4

from outgate.conversations.access import lock_conversation
from outgate.messages.models import AuthorKind, Message
from outgate.messages.schemas import MAX_BODY_LENGTH
from outgate.messages.send import post_message
from outgate.voice.models import Speaker, VoiceSession

HEADING = "Voice transcript"
CONTINUATION_HEADING = "Voice transcript, continued"
MAX_LINE_LENGTH = MAX_BODY_LENGTH - len(f"{CONTINUATION_HEADING}\n")
SPEAKER_LABELS = {Speaker.USER: "You", Speaker.OPERATOR: "Command"}


def save_transcript(session: VoiceSession) -> None:
    """Unlike `send_user_message`, `post_message` starts no operator."""
    conversation = lock_conversation(session.conversation_id)
    lines = [f"{SPEAKER_LABELS[entry.speaker]}: {entry.text}" for entry in session.transcript]
    for body in build_message_bodies(lines):
        message = Message(
            author_id=session.user_id, author_kind=AuthorKind.USER, client_id=uuid4().hex, body=body
        )
        post_message(conversation, message)


def build_message_bodies(lines: Iterable[str]) -> list[str]:
    """Fill each body up to MAX_BODY_LENGTH. Only a line that fits in no body is split."""
    bodies: list[str] = []
    for line in lines:
        for part in textwrap.wrap(
            line, MAX_LINE_LENGTH, replace_whitespace=False, break_on_hyphens=False
        ):
            if not bodies or len(f"{bodies[-1]}\n{part}") > MAX_BODY_LENGTH:
                bodies.append(CONTINUATION_HEADING if bodies else HEADING)
            bodies[-1] += f"\n{part}"
    return bodies
