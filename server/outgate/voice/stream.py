"""Connects one socket's audio to a recognizer, and the recognizer's results to the session."""

import logging
from collections.abc import Callable
from datetime import datetime

from flask import Flask

from outgate.database import get_utc_now
from outgate.realtime.connections import Connection, connections_by_socket_id
from outgate.realtime.publish import emit_to_socket
from outgate.schemas import OutputSchema
from outgate.transaction import commit_transaction
from outgate.voice import service
from outgate.voice.models import VoiceEndReason, VoiceSession
from outgate.voice.recognition.interface import RecognitionResult, RecognizerFactory, ResultKind
from outgate.voice.schemas import PartialTranscriptSchema, VoiceEventSchema, VoiceHeartbeatSchema
from outgate.voice.vendors import start_loading_vendors
from outgate.voice.vocabulary import build_vocabulary

logger = logging.getLogger(__name__)


class VoiceStream:
    def __init__(
        self,
        app: Flask,
        create_recognizer: RecognizerFactory,
        connection: Connection,
        session_id: str,
        on_closed: Callable[[], object],
    ) -> None:
        self.connection = connection
        self._app = app
        self._session_id = session_id
        self._on_closed = on_closed
        self._is_ready = False
        self._is_muted = False
        self._is_closing = False
        self._heartbeat_confirmed_at: datetime | None = None
        # Ends the session once the recognizer has closed. None leaves it open for a resume.
        self._end_reason: VoiceEndReason | None = VoiceEndReason.RECOGNIZER_FAILED
        self._recognizer = create_recognizer(
            build_vocabulary(connection.user.org_id), self._handle_result
        )
        start_loading_vendors(app, connection.user, self._recognizer)

    def add_audio(self, pcm: bytes) -> None:
        if not self._is_muted and not self._is_closing:
            self._recognizer.add_audio(pcm)

    def set_muted(self, is_muted: bool) -> None:
        if is_muted == self._is_muted:
            return
        self._is_muted = is_muted
        if is_muted:
            self._recognizer.finish_utterance()
        if self._is_ready:
            service.set_muted(self.connection, self._lock_session(), is_muted)

    def close(self, end_reason: VoiceEndReason | None) -> None:
        if not self._is_closing:
            self._is_closing = True
            self._end_reason = end_reason
            self._recognizer.close()

    def confirm_heartbeat(self) -> None:
        """The app's answers reveal a connection that dropped without closing its socket."""
        self._heartbeat_confirmed_at = get_utc_now()

    def send_heartbeat(self) -> None:
        """Keep the session alive, and apply the changes that other processes made to it."""
        if self.connection.socket_id not in connections_by_socket_id:
            self.close(None)
            return
        last_activity_at = self._heartbeat_confirmed_at or get_utc_now()
        session = service.record_heartbeat(self.connection, self._session_id, last_activity_at)
        if session is None:
            # Until READY, the transaction that opened the session may be uncommitted.
            if self._is_ready:
                self.close(None)
            return
        self._recognizer.set_load_expected(session.is_load_expected)
        heartbeat = VoiceHeartbeatSchema(
            session_id=session.id, is_ready=self._is_ready, entry_count=session.entry_count
        )
        self._emit_event("voice:heartbeat", heartbeat)
        if get_utc_now() - session.started_at >= service.MAX_SESSION_DURATION:
            self.close(VoiceEndReason.TIME_LIMIT)

    def _handle_result(self, result: RecognitionResult) -> None:
        try:
            with self._app.app_context():
                self._apply_result(result)
                commit_transaction()
        except Exception:
            logger.exception("Handling of recognition result kind=%s failed", result.kind)
            self.close(VoiceEndReason.RECOGNIZER_FAILED)

    def _apply_result(self, result: RecognitionResult) -> None:
        match result.kind:
            case ResultKind.READY:
                self._is_ready = True
                service.set_muted(self.connection, self._lock_session(), self._is_muted)
            case ResultKind.FINAL if result.text:
                service.post_utterance(self.connection.user, self._lock_session(), result.text)
            case ResultKind.PARTIAL | ResultKind.FINAL:
                self._emit_partial_text(result.text)
            case ResultKind.TOO_NOISY:
                self._emit_event("voice:noise", VoiceEventSchema(session_id=self._session_id))
            case ResultKind.CLOSED:
                self._on_closed()
                if self._end_reason:
                    service.end_session(self._lock_session(), self._end_reason)

    def _emit_partial_text(self, text: str) -> None:
        payload = PartialTranscriptSchema(session_id=self._session_id, text=text, at=get_utc_now())
        self._emit_event("voice:transcript", payload)

    def _emit_event(self, event_name: str, payload: OutputSchema) -> None:
        emit_to_socket(event_name, payload, self.connection.socket_id)

    def _lock_session(self) -> VoiceSession:
        return service.lock_session(self.connection.user.id, self._session_id)
