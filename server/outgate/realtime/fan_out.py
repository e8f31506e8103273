"""Delivers an event to the sockets of this process."""

from engineio.packet import MESSAGE
from engineio.packet import Packet as EnginePacket
from socketio import Manager
from socketio.packet import EVENT, Packet

from outgate.realtime.frames import FrameWriter, encode_frame
from outgate.realtime.websocket import FRAME_WRITER_KEY


class FanOutManager(Manager):  # type: ignore[misc]  # python-socketio has no types.
    """Replaces an `emit` that wakes a greenlet and encodes a frame for each recipient.

    It supports what `publish.py` sends: one JSON payload, to named rooms of the only namespace.
    """

    def __init__(self) -> None:
        super().__init__()
        # Each room's writers, by socket id.
        self._writers_by_room: dict[str, dict[str, FrameWriter]] = {}

    def basic_enter_room(
        self, sid: str, namespace: str, room: str, eio_sid: str | None = None
    ) -> None:
        super().basic_enter_room(sid, namespace, room, eio_sid)
        # A socket that closed during its connect handler has no environment.
        if environ := self.server.get_environ(sid):
            self._writers_by_room.setdefault(room, {})[sid] = environ[FRAME_WRITER_KEY]

    def basic_leave_room(self, sid: str, namespace: str, room: str) -> None:
        super().basic_leave_room(sid, namespace, room)
        writers = self._writers_by_room.get(room, {})
        if writers.pop(sid, None) and not writers:
            del self._writers_by_room[room]

    def emit(
        self, event: str, data: object, namespace: str, room: str | list[str], **_options: object
    ) -> None:
        packet = Packet(EVENT, [event, data], namespace, binary=False)
        frame = encode_frame(EnginePacket(MESSAGE, packet.encode()).encode())
        # A socket that is in several of the rooms gets one frame.
        writers: dict[str, FrameWriter] = {}
        for name in [room] if isinstance(room, str) else room:
            writers.update(self._writers_by_room.get(name, {}))
        for writer in writers.values():
            writer.write_frame(frame)
