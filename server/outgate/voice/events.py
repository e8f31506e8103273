from outgate.errors import ErrorCode, NotFoundError, RateLimitError
from outgate.realtime.connections import Connection
from outgate.realtime.handlers import register_event_handler
from outgate.voice import service
from outgate.voice.models import VoiceEndReason
from outgate.voice.recognition.interface import RecognizerOverloadError
from outgate.voice.registry import stream_registry
from outgate.voice.schemas import (
    VoiceAudioRequest,
    VoiceEndRequest,
    VoiceMuteRequest,
    VoiceRequest,
    VoiceStartRequest,
)
from outgate.voice.stream import VoiceStream


@register_event_handler("voice:start", VoiceStartRequest)
def start_session(connection: Connection, request: VoiceStartRequest) -> None:
    session = service.open_session(connection, request)
    if not session.ended_at:
        stream = stream_registry.find_stream(connection, session.id)
        stream = stream or stream_registry.open_stream(connection, session.id)
        stream.set_muted(request.muted)


@register_event_handler("voice:audio", VoiceAudioRequest)
def add_audio(connection: Connection, request: VoiceAudioRequest) -> None:
    """Runs ten times a second for each session, so it makes no query."""
    try:
        _get_stream(connection, request.session_id).add_audio(request.pcm)
    except RecognizerOverloadError as error:
        raise RateLimitError(ErrorCode.RATE_LIMITED, str(error)) from error


@register_event_handler("voice:mute", VoiceMuteRequest)
def set_muted(connection: Connection, request: VoiceMuteRequest) -> None:
    _get_stream(connection, request.session_id).set_muted(request.muted)


@register_event_handler("voice:heartbeat", VoiceRequest)
def confirm_heartbeat(connection: Connection, request: VoiceRequest) -> None:
    _get_stream(connection, request.session_id).confirm_heartbeat()


@register_event_handler("voice:end", VoiceEndRequest)
def end_session(connection: Connection, request: VoiceEndRequest) -> None:
    is_failure = request.is_connection_lost
    reason = VoiceEndReason.CONNECTION_LOST if is_failure else VoiceEndReason.USER_REQUEST
    if stream := stream_registry.find_stream(connection, request.session_id):
        stream.close(reason)
    else:
        service.end_session(service.lock_session(connection.user.id, request.session_id), reason)


def _get_stream(connection: Connection, session_id: str) -> VoiceStream:
    if stream := stream_registry.find_stream(connection, session_id):
        return stream
    raise NotFoundError(f"session_id={session_id} is not active on this socket")
