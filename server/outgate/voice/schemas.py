from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Base64Bytes, Field

from outgate.schemas import Identifier, InputSchema, OutputSchema
from outgate.voice.models import Speaker, VoiceEndReason, VoiceState
from outgate.voice.recognition.interface import BYTES_PER_SECOND

MAX_CHUNK_BYTES = 2 * BYTES_PER_SECOND


def validate_chunk(pcm: bytes) -> bytes:
    if len(pcm) % 2 or len(pcm) > MAX_CHUNK_BYTES:
        raise ValueError(f"length={len(pcm)} is odd or exceeds MAX_CHUNK_BYTES={MAX_CHUNK_BYTES}")
    return pcm


class VoiceRequest(InputSchema):
    session_id: Identifier


class VoiceStartRequest(VoiceRequest):
    """Starts a session. Repeated with the same `sessionId`, it resumes the session."""

    conversation_id: UUID
    muted: bool = False


class VoiceAudioRequest(VoiceRequest):
    pcm: Annotated[Base64Bytes, AfterValidator(validate_chunk)] = Field(
        alias="pcmBase64", description="Up to 2 seconds of 16 kHz mono 16-bit little-endian PCM"
    )


class VoiceMuteRequest(VoiceRequest):
    muted: bool


class VoiceEndRequest(VoiceRequest):
    is_connection_lost: bool = Field(default=False, description="The app's heartbeat timed out")


class TranscriptEntrySchema(OutputSchema):
    index: int
    speaker: Speaker
    text: str
    at: datetime
    message_id: UUID


class VoiceSessionSchema(OutputSchema):
    id: str
    user_id: str
    conversation_id: UUID
    state: VoiceState
    end_reason: VoiceEndReason | None
    transcript: list[TranscriptEntrySchema]
    started_at: datetime
    ended_at: datetime | None


class VoiceEventSchema(OutputSchema):
    session_id: str


class PartialTranscriptSchema(VoiceEventSchema):
    """Replaces the previous partial text. It is empty when an utterance ends without words."""

    speaker: Speaker = Speaker.USER
    text: str
    at: datetime
    is_final: Literal[False] = False


class FinalTranscriptSchema(VoiceEventSchema, TranscriptEntrySchema):
    is_final: Literal[True] = True


class VoiceHeartbeatSchema(VoiceEventSchema):
    is_ready: bool = Field(description="Whether the session is live or muted")
    entry_count: int = Field(description="The length of the stored transcript")
