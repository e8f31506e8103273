"""Appends to a session's transcript. Callers hold the lock on its conversation."""

from uuid import UUID

from sqlalchemy import select

from outgate.extensions import db
from outgate.messages.models import Message
from outgate.operators.interpreter.interface import Interpretation, Question
from outgate.realtime.publish import get_user_room, publish_event
from outgate.voice.models import Speaker, TranscriptEntry, VoiceSession
from outgate.voice.schemas import FinalTranscriptSchema


def find_active_session(conversation_id: UUID) -> VoiceSession | None:
    statement = select(VoiceSession).where(
        VoiceSession.conversation_id == conversation_id, VoiceSession.ended_at.is_(None)
    )
    return db.session.scalar(statement, execution_options={"populate_existing": True})


def record_operator_reply(message: Message, interpretation: Interpretation | None) -> None:
    """Add a posted reply to its conversation's voice session, if one is active."""
    if message.parent_id is None and (session := find_active_session(message.conversation_id)):
        session.is_load_expected = (
            isinstance(interpretation, Question) and interpretation.argument == "load_reference"
        )
        append_entry(session, message)


def append_entry(session: VoiceSession, message: Message) -> TranscriptEntry:
    entry = TranscriptEntry(
        user_id=session.user_id,
        session_id=session.id,
        index=session.entry_count,
        speaker=Speaker(message.author_kind),
        text=message.body,
        at=message.created_at,
        message_id=message.id,
    )
    db.session.add(entry)
    session.entry_count += 1
    payload = FinalTranscriptSchema.model_validate(entry)
    publish_event("voice:transcript", payload, [get_user_room(session.user_id)])
    return entry
