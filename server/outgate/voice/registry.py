"""This process's voice streams. Each one holds a recognizer, so their number is capped."""

import logging
import time
from functools import partial
from threading import Lock

from flask import Flask

from outgate.config import get_settings
from outgate.errors import ErrorCode, UnavailableError
from outgate.realtime.connections import Connection
from outgate.transaction import commit_transaction
from outgate.voice.recognition.interface import RecognizerFactory
from outgate.voice.recognition.process import ProcessRecognizer
from outgate.voice.service import HEARTBEAT_INTERVAL
from outgate.voice.stream import VoiceStream

logger = logging.getLogger(__name__)

MAX_STREAMS_PER_USER = 3


class StreamRegistry:
    def __init__(self) -> None:
        # By socket id and session id.
        self._streams: dict[tuple[str, str], VoiceStream] = {}
        self._opening_lock = Lock()

    def init_app(
        self, app: Flask, create_recognizer: RecognizerFactory = ProcessRecognizer
    ) -> None:
        self._app = app
        self._create_recognizer = create_recognizer

    def find_stream(self, connection: Connection, session_id: str) -> VoiceStream | None:
        return self._streams.get((connection.socket_id, session_id))

    def open_stream(self, connection: Connection, session_id: str) -> VoiceStream:
        key = (connection.socket_id, session_id)
        remove_stream = partial(self._streams.pop, key)
        # Creating a stream yields to other sockets' events.
        with self._opening_lock:
            self._require_capacity(connection)
            self._streams[key] = VoiceStream(
                self._app, self._create_recognizer, connection, session_id, remove_stream
            )
            return self._streams[key]

    def send_heartbeats(self) -> None:
        for stream in list(self._streams.values()):
            try:
                with self._app.app_context():
                    stream.send_heartbeat()
                    commit_transaction()
            except Exception:
                logger.exception("Voice heartbeat failed")

    def monitor_streams(self) -> None:
        while True:
            time.sleep(HEARTBEAT_INTERVAL.total_seconds())
            self.send_heartbeats()

    def _require_capacity(self, connection: Connection) -> None:
        """A user's streams share one slot, because all but the newest are about to close."""
        users = [stream.connection.user for stream in self._streams.values()]
        max_sessions = get_settings().voice_max_sessions
        if len({*users, connection.user}) > max_sessions:
            raise UnavailableError(
                ErrorCode.VOICE_BUSY,
                f"This process runs VOICE_MAX_SESSIONS={max_sessions} sessions",
            )
        if users.count(connection.user) >= MAX_STREAMS_PER_USER:
            raise UnavailableError(
                ErrorCode.VOICE_BUSY,
                f"The user has MAX_STREAMS_PER_USER={MAX_STREAMS_PER_USER} unclosed streams",
            )


stream_registry = StreamRegistry()
