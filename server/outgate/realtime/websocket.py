"""Bounds the memory that one WebSocket connection can hold, and shares encoded frames."""

import logging
import socket
from collections.abc import Callable
from functools import lru_cache
from wsgiref.types import StartResponse, WSGIEnvironment

import gevent
import simple_websocket
from engineio import Server
from engineio.async_drivers.gevent import WebSocketWSGI
from wsproto.connection import Connection, ConnectionType
from wsproto.events import BytesMessage, TextMessage

logger = logging.getLogger(__name__)

MAX_FRAME_BYTES = 256 * 1024
MAX_UNHANDLED_FRAMES = 16
READ_PAUSE_SECONDS = 0.01
SEND_TIMEOUT_SECONDS = 10


@lru_cache(maxsize=128)
def _encode_frame(frame: str | bytes) -> bytes:
    """A server's frames are neither masked nor compressed, so all recipients get the same bytes."""
    message = TextMessage(frame) if isinstance(frame, str) else BytesMessage(frame)
    return Connection(ConnectionType.SERVER).send(message)


class FrameBuffer(list[str | bytes]):
    """Pauses simple-websocket's reader while a client sends faster than its events are handled."""

    def __init__(self, websocket: simple_websocket.Server) -> None:
        super().__init__(websocket.input_buffer)
        self._websocket = websocket

    def append(self, frame: str | bytes) -> None:
        while len(self) >= MAX_UNHANDLED_FRAMES and self._websocket.connected:
            gevent.sleep(READ_PAUSE_SECONDS)
        super().append(frame)


class BoundedWebSocket(WebSocketWSGI):  # type: ignore[misc]  # python-engineio has no types.
    def __init__(self, handler: Callable[[WebSocketWSGI], object], server: Server) -> None:
        def run_handler(websocket: WebSocketWSGI) -> object:
            self.ws.input_buffer = FrameBuffer(self.ws)
            return handler(websocket)

        super().__init__(run_handler, server)
        # Engine.IO checks its own limit only after it has buffered the whole frame.
        self.server_args["max_message_size"] = MAX_FRAME_BYTES

    def __call__(self, environ: WSGIEnvironment, start_response: StartResponse) -> object:
        # Declines compression, because a frame would be inflated before its size is checked.
        environ.pop("HTTP_SEC_WEBSOCKET_EXTENSIONS", None)
        return super().__call__(environ, start_response)

    def send(self, frame: str | bytes) -> None:
        """Disconnect a client that has stopped reading, which discards its queued events."""
        if not self.ws.connected:
            raise ConnectionError("The WebSocket is closed")
        try:
            with gevent.Timeout(SEND_TIMEOUT_SECONDS, TimeoutError):
                self.ws.sock.sendall(_encode_frame(frame))
        except TimeoutError:
            logger.warning("Closed a socket that accepted no frame for %s s", SEND_TIMEOUT_SECONDS)
            self.ws.sock.shutdown(socket.SHUT_RDWR)
            raise


def install_bounded_websocket(server: Server) -> None:
    # python-engineio has no option for its WebSocket class or for that class's arguments.
    server._async = server._async | {"websocket": BoundedWebSocket}
