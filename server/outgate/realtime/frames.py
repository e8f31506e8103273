"""Writes WebSocket frames without making the sender wait for any recipient."""

import logging
from collections import deque
from contextlib import suppress
from socket import SHUT_RDWR

import gevent
from gevent.exceptions import ConcurrentObjectUseError
from gevent.socket import socket
from wsproto.frame_protocol import FrameProtocol

logger = logging.getLogger(__name__)

SEND_TIMEOUT_SECONDS = 10


def encode_frame(text: str) -> bytes:
    """A server's frames are neither masked nor compressed, so all recipients get the same bytes."""
    return bytes(FrameProtocol(client=False, extensions=[]).send_data(text))


class FrameWriter:
    """Sends one socket's frames in order. Those that its buffer cannot take wait in a backlog."""

    def __init__(self, client_socket: socket) -> None:
        self._socket = client_socket
        # While it is not empty, `_backlog_greenlet` is running.
        self.pending_frames: deque[bytes] = deque()
        self._backlog_greenlet: gevent.Greenlet[[], None] | None = None

    def write_frame(self, frame: bytes) -> None:
        if self.pending_frames:
            self.pending_frames.append(frame)
            return
        try:
            sent_bytes = self._socket.send(frame, timeout=0)  # type: ignore[call-arg]  # The stubs omit `timeout`.
        except OSError:
            # The buffer is full or the socket has closed. `_write_backlog` handles both.
            sent_bytes = 0
        if sent_bytes < len(frame):
            self.pending_frames.append(frame[sent_bytes:])
            self._backlog_greenlet = gevent.spawn(self._write_backlog)

    def wait_for_backlog(self) -> None:
        if self._backlog_greenlet is not None:
            self._backlog_greenlet.join()

    def _write_backlog(self) -> None:
        """Disconnect a client that has stopped reading, and discard its frames."""
        try:
            while self.pending_frames:
                with gevent.Timeout(SEND_TIMEOUT_SECONDS, TimeoutError):
                    self._socket.sendall(self.pending_frames[0])
                self.pending_frames.popleft()
        except TimeoutError:
            logger.warning("Closed a socket that accepted no frame for %s s", SEND_TIMEOUT_SECONDS)
            self._abort_connection()
        except (OSError, ConcurrentObjectUseError):
            # The socket has closed, or simple-websocket is also waiting to write to it.
            self._abort_connection()

    def _abort_connection(self) -> None:
        self.pending_frames.clear()
        with suppress(OSError):
            self._socket.shutdown(SHUT_RDWR)
