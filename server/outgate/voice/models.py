from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, ForeignKeyConstraint, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from outgate.database import CreatedAt, Model


class Speaker(StrEnum):
    USER = auto()
    OPERATOR = auto()


class VoiceState(StrEnum):
    CONNECTING = auto()
    LIVE = auto()
    MUTED = auto()
    ENDED = auto()
    FAILED = auto()


class VoiceEndReason(StrEnum):
    USER_REQUEST = auto()
    TIME_LIMIT = auto()
    # The user started another session.
    REPLACED = auto()
    CONNECTION_LOST = auto()
    RECOGNIZER_FAILED = auto()


class TranscriptEntry(Model):
    __tablename__ = "voice_transcript_entries"
    __table_args__ = (
        ForeignKeyConstraint(
            ["user_id", "session_id"], ["voice_sessions.user_id", "voice_sessions.id"]
        ),
    )

    user_id: Mapped[str] = mapped_column(primary_key=True)
    session_id: Mapped[str] = mapped_column(primary_key=True)
    index: Mapped[int] = mapped_column(primary_key=True)
    speaker: Mapped[Speaker]
    text: Mapped[str]
    at: Mapped[datetime]
    message_id: Mapped[UUID] = mapped_column(ForeignKey("messages.id"))


class VoiceSession(Model):
    """The app chooses `id`, which is unique for its user."""

    __tablename__ = "voice_sessions"
    __table_args__ = (
        Index(
            "uq_voice_sessions_active",
            "conversation_id",
            unique=True,
            postgresql_where=text("ended_at IS NULL"),
        ),
    )

    user_id: Mapped[str] = mapped_column(ForeignKey("users.id"), primary_key=True)
    id: Mapped[str] = mapped_column(primary_key=True)
    conversation_id: Mapped[UUID] = mapped_column(ForeignKey("conversations.id"))
    state: Mapped[VoiceState]
    end_reason: Mapped[VoiceEndReason | None]
    started_at: Mapped[CreatedAt]
    ended_at: Mapped[datetime | None]
    # The socket that started or last resumed the session.
    socket_id: Mapped[str]
    # Renewed by that socket's API process while the socket is connected.
    last_activity_at: Mapped[datetime]
    # Whether the operator's latest reply asks for a load.
    is_load_expected: Mapped[bool] = mapped_column(default=False)
    entry_count: Mapped[int] = mapped_column(default=0)

    transcript: Mapped[list[TranscriptEntry]] = relationship(order_by=TranscriptEntry.index)
