"""The socket events and their payloads, as published in openapi.json."""

from pydantic import BaseModel, Field

from outgate.alerts.schemas import (
    AlertSchema,
    AlertsReadSchema,
    PushMessageSchema,
    ThreadChangeSchema,
)
from outgate.conversations.schemas import (
    ConversationChangeSchema,
    ReadMarkRequest,
    ReadPositionSchema,
)
from outgate.loads.schemas import LoadSchema, LoadsRefreshSchema
from outgate.messages.schemas import (
    MessageAckSchema,
    MessageSchema,
    MessageSendRequest,
    ThreadReplyRequest,
)
from outgate.realtime.schemas import EventErrorSchema
from outgate.voice import schemas as voice


class ClientEventsSchema(BaseModel):
    """Events that the app emits, by name."""

    message_send: MessageSendRequest = Field(alias="message:send")
    thread_reply: ThreadReplyRequest = Field(alias="thread:reply")
    read_mark: ReadMarkRequest = Field(alias="read:mark")
    voice_start: voice.VoiceStartRequest = Field(alias="voice:start")
    voice_audio: voice.VoiceAudioRequest = Field(alias="voice:audio")
    voice_mute: voice.VoiceMuteRequest = Field(alias="voice:mute")
    voice_heartbeat: voice.VoiceRequest = Field(alias="voice:heartbeat")
    voice_end: voice.VoiceEndRequest = Field(alias="voice:end")


class ServerEventsSchema(BaseModel):
    """Events that the server emits, by name."""

    message_ack: MessageAckSchema | EventErrorSchema = Field(alias="message:ack")
    message_new: MessageSchema = Field(alias="message:new")
    message_update: MessageSchema = Field(alias="message:update")
    operator_reply: MessageSchema = Field(alias="operator:reply")
    conversation_update: ConversationChangeSchema = Field(alias="conversation:update")
    read_update: ReadPositionSchema = Field(alias="read:update")
    thread_update: ThreadChangeSchema = Field(alias="thread:update")
    load_update: LoadSchema = Field(alias="load:update")
    loads_refresh: LoadsRefreshSchema = Field(alias="loads:refresh")
    alert_new: AlertSchema = Field(alias="alert:new")
    alert_read: AlertsReadSchema = Field(alias="alert:read")
    push_message: PushMessageSchema = Field(alias="push:message")
    voice_state: voice.VoiceSessionSchema = Field(alias="voice:state")
    voice_transcript: voice.PartialTranscriptSchema | voice.FinalTranscriptSchema = Field(
        alias="voice:transcript"
    )
    voice_heartbeat: voice.VoiceHeartbeatSchema = Field(alias="voice:heartbeat")
    voice_noise: voice.VoiceEventSchema = Field(alias="voice:noise")
    event_error: EventErrorSchema = Field(alias="event:error")
