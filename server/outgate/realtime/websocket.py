"""Bounds the memory that one WebSocket connection can hold."""

from collections.abc import Callable
from wsgiref.types import StartResponse, WSGIEnvironment

import gevent
import simple_websocket
from engineio import Server
from engineio.async_drivers.gevent import WebSocketWSGI

from outgate.realtime.frames import FrameWriter, encode_frame

MAX_FRAME_BYTES = 256 * 1024
MAX_UNHANDLED_FRAMES = 16
READ_PAUSE_SECONDS = 0.01
# The key of a connection's FrameWriter in its WSGI environment.
FRAME_WRITER_KEY = "outgate.frame_writer"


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
        super().__init__(self._run_handler, server)
        self._handler = handler
        # Engine.IO checks its own limit only after it has buffered the whole frame.
        self.server_args["max_message_size"] = MAX_FRAME_BYTES

    def __call__(self, environ: WSGIEnvironment, start_response: StartResponse) -> object:
        # Declines compression, because a frame would be inflated before its size is checked.
        environ.pop("HTTP_SEC_WEBSOCKET_EXTENSIONS", None)
        self._environ = environ
        return super().__call__(environ, start_response)

    def _run_handler(self, websocket: WebSocketWSGI) -> object:
        self.ws.input_buffer = FrameBuffer(self.ws)
        self._writer = self._environ[FRAME_WRITER_KEY] = FrameWriter(self.ws.sock)
        return self._handler(websocket)

    def send(self, text: str) -> None:
        self._writer.write_frame(encode_frame(text))

    def close(self) -> None:
        self._writer.wait_for_backlog()
        super().close()


def install_bounded_websocket(server: Server) -> None:
    # python-engineio has no option for its WebSocket class or for that class's arguments.
    server._async = server._async | {"websocket": BoundedWebSocket}
