from types import SimpleNamespace
from uuid import uuid4

import pytest
from socketio import Server

from outgate.realtime.fan_out import FanOutManager
from outgate.realtime.frames import encode_frame
from outgate.realtime.websocket import FRAME_WRITER_KEY

EXPECTED_FRAME = encode_frame('42["message:new",{"body":"Empty is in"}]')


@pytest.fixture
def server():
    return Server(client_manager=FanOutManager())


def connect_client(server, *rooms):
    """Return the socket's id and the list that receives its frames."""
    frames, engine_id = [], uuid4().hex
    server.environ[engine_id] = {FRAME_WRITER_KEY: SimpleNamespace(write_frame=frames.append)}
    socket_id = server.manager.pre_connect(engine_id, "/")
    for room in rooms:
        server.enter_room(socket_id, room)
    return socket_id, frames


def emit_message(server, recipients):
    server.emit("message:new", {"body": "Empty is in"}, to=recipients)


def test_event_reaches_only_its_rooms(server):
    _, member_frames = connect_client(server, "user:1")
    _, other_frames = connect_client(server, "user:2")

    emit_message(server, ["user:1", "user:3"])

    assert (member_frames, other_frames) == ([EXPECTED_FRAME], [])


def test_socket_in_two_of_the_rooms_gets_one_frame(server):
    _, frames = connect_client(server, "user:1", "org:1")

    emit_message(server, ["user:1", "org:1"])

    assert frames == [EXPECTED_FRAME]


def test_event_for_one_socket_skips_the_users_other_device(server):
    socket_id, frames = connect_client(server, "user:1")
    _, other_frames = connect_client(server, "user:1")

    emit_message(server, socket_id)

    assert (frames, other_frames) == ([EXPECTED_FRAME], [])


def test_disconnection_removes_only_that_socket_from_its_rooms(server):
    socket_id, frames = connect_client(server, "user:1")
    _, other_frames = connect_client(server, "user:1")
    server.manager.disconnect(socket_id, "/")

    emit_message(server, ["user:1"])

    assert (frames, other_frames) == ([], [EXPECTED_FRAME])
